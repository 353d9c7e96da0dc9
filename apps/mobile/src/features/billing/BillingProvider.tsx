import type { PropsWithChildren } from 'react';

export function BillingProvider({ children }: PropsWithChildren) {
  return children;
}
