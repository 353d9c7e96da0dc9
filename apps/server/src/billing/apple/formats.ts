import { findProductTier } from '@spinehound/types';
import { z } from 'zod';
import type { Entitlement } from '../Store';

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
const AUTO_RENEW_ON = 1;

export const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  // App Review and TestFlight buy in the sandbox against the production server.
  environment: z.enum(['Production', 'Sandbox']),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});
export type AppleTransaction = z.infer<typeof transactionSchema>;

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  gracePeriodExpiresDate: z.number().optional(),
  signedDate: z.number(),
});

export const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

export const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
  signedDate: z.number(),
});

export function getEntitlement(
  status: number,
  transaction: AppleTransaction,
  renewalInfo: z.infer<typeof renewalInfoSchema>,
): Entitlement | null {
  const tier = findProductTier(transaction.productId);
  if (!tier || transaction.revocationDate !== undefined) return null;
  const { autoRenewStatus, autoRenewProductId, gracePeriodExpiresDate } = renewalInfo;
  const renewalTier =
    autoRenewStatus === AUTO_RENEW_ON ? findProductTier(autoRenewProductId) : null;

  if (status === ACTIVE_STATUS) {
    return { tier, renewalTier, expiresAt: new Date(transaction.expiresDate) };
  }
  if (status === GRACE_PERIOD_STATUS && gracePeriodExpiresDate !== undefined) {
    return { tier, renewalTier, expiresAt: new Date(gracePeriodExpiresDate) };
  }
  return null;
}
