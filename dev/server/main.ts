import { describeStartupError } from '@spinehound/server/describeStartupError';
import { seedTestLogins } from '../logins/seedTestLogins';
import { createViteRoutes } from './createViteRoutes';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { startDevServer } from './startDevServer';

try {
  await createDatabaseIfMissing();
  const server = await startDevServer({
    environment: { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL },
    port: Number(process.env.PORT || 3000),
    createWebAppRoutes: createViteRoutes,
  });
  const loginLines = await seedTestLogins(server);
  console.log(`\nSpinehound   ${server.url}\nDev tools    ${server.url}/dev\n\nTest logins`);
  for (const line of loginLines) console.log(`  ${line}`);
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
