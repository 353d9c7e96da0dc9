import { connectDatabase } from '../db/database';
import { describeStartupError } from '../describeStartupError';
import { createLogger } from '../logger';
import { parseSettings } from '../settings';
import { startNewEpoch } from './epoch';

try {
  const settings = parseSettings(process.env);
  const db = connectDatabase(settings, createLogger(settings));
  const epoch = await startNewEpoch(db);
  await db.$client.end();
  console.log(`Started sync epoch ${epoch}. Each device resends its rows at its next sync.`);
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
