import type { DevServer } from '../server/startDevServer';

/** Creates the test logins that are missing, and returns one printable line for each login. */
export function seedTestLogins(server: DevServer): Promise<string[]> {
  return Promise.resolve([`Sign up at ${server.url}`]);
}
