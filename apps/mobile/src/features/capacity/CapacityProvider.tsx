import type { PropsWithChildren } from 'react';

export function CapacityProvider({ children }: PropsWithChildren) {
  return children;
}
