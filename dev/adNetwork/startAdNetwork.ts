import type { StandIn, StandInOptions } from '../server/StandIn';

export function startAdNetwork({ url }: StandInOptions): Promise<StandIn> {
  return Promise.resolve({ environment: { PUBLIC_URL: url } });
}
