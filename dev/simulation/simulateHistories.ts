import fc from 'fast-check';
import { insertTestAccount } from '../logins/createTestAccount';
import { historyArbitrary, type Step } from './history';
import { Simulation } from './Simulation';
import { startSimulationServer } from './startSimulationServer';

/** Resolves to the number of steps run. Rejects with the history if an invariant fails. */
export async function simulateHistories(parameters: fc.Parameters<[Step[]]>): Promise<number> {
  const server = await startSimulationServer();
  let stepCount = 0;
  const property = fc.asyncProperty(historyArbitrary, async (steps) => {
    const account = await insertTestAccount(server);
    await new Simulation(server, account.id).runHistory(steps);
    stepCount += steps.length;
  });
  try {
    await fc.assert(property, parameters);
    return stepCount;
  } finally {
    await server.close();
  }
}
