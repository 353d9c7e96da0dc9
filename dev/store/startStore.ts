import type { StandIn, StandInOptions } from '../server/StandIn';

export function startStore({ url }: StandInOptions): Promise<StandIn> {
  return Promise.resolve({ environment: { PUBLIC_URL: url } });
}
