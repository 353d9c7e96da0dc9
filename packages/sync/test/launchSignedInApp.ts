import { onTestFinished } from 'vitest';
import { MemoryDevice } from '../../../dev/simulation/MemoryDevice';
import { InMemoryApi } from '../../../test/support/InMemoryApi';

/** Signs a new device in to an in-memory API. The sync loop is not started. */
export async function launchSignedInApp(accountOverrides: object = {}) {
  const api = new InMemoryApi();
  Object.assign(api.account, accountOverrides);
  const device = new MemoryDevice();

  async function launchApp() {
    const app = await device.launchApp({ adapter: api.adapter });
    onTestFinished(() => app.kill());
    return app;
  }

  const app = await launchApp();
  await app.manager.signIn(api.issueTokens());
  return { api, device, app, launchApp };
}
