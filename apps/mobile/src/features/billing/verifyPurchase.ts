import { getApiErrorCode, type Session } from '@spinehound/sync';
import type { Account } from '@spinehound/types';
import type { StorePurchase } from '../../services/billing';

export type VerificationProblem = 'inactive' | 'otherAccount' | 'invalid' | 'unconfirmed';
type Verification = { status: 'verified'; account: Account } | { status: VerificationProblem };

function classifyError(error: unknown): VerificationProblem {
  switch (getApiErrorCode(error)) {
    case 'subscription_inactive':
      return 'inactive';
    case 'subscription_owned':
      return 'otherAccount';
    case 'invalid_receipt':
      return 'invalid';
    default:
      return 'unconfirmed';
  }
}

async function sendReceipt(
  { api }: Session,
  { platform, receipt }: StorePurchase,
): Promise<Verification> {
  try {
    const response = await api.post<Account>('/billing/verify', { platform, receipt });
    return { status: 'verified', account: response.data };
  } catch (error) {
    return { status: classifyError(error) };
  }
}

/** Sends `purchase` to the server, and finishes it once the server has recorded it. Never rejects. */
export async function verifyPurchase(
  session: Session,
  purchase: StorePurchase,
): Promise<Verification> {
  const verification = await sendReceipt(session, purchase);
  const isRecorded = verification.status !== 'unconfirmed' && verification.status !== 'invalid';
  // Either step can fail harmlessly: the store redelivers, and sync refreshes the account.
  if (isRecorded) await Promise.allSettled([purchase.finish(), session.refreshAccount()]);
  return verification;
}
