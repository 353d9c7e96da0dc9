import { getApiErrorCode, type Session } from '@spinehound/sync';
import { ticketResponseSchema } from '@spinehound/types';
import type { Ads } from '../../services/ads';
import { ensureAdConsent } from './adConsent';
import { BonusFlow, type LoadFailure } from './BonusFlow';

function classifyTicketError(error: unknown): LoadFailure {
  switch (getApiErrorCode(error)) {
    case 'below_base':
    case 'too_many_bonuses':
      return 'refused';
    case 'ads_not_configured':
    case 'ad_keys_unavailable':
    case 'rate_limited':
      return 'noAd';
    default:
      return 'requestFailed';
  }
}

async function requestTicket(session: Session, wantedBookId: string | undefined): Promise<string> {
  // The server checks the limits against its own rows, which must include the queued edits.
  await session.flush();
  const response = await session.api.post('/ads/tickets', { wantedBookId });
  return ticketResponseSchema.parse(response.data).ticket;
}

export function createBonusFlow(session: Session, ads: Ads | undefined): BonusFlow {
  return new BonusFlow({
    async loadAd(wantedBookId, signal) {
      if (!ads || !(await ensureAdConsent(ads))) return 'noAd';
      try {
        const ticket = await requestTicket(session, wantedBookId);
        // A cancelled attempt must not replace the ad that a later attempt is loading.
        return !signal.aborted && (await ads.load(ticket)) ? 'loaded' : 'noAd';
      } catch (error) {
        return classifyTicketError(error);
      }
    },
    showAd: async () => (await ads?.show()) ?? 'failed',
    async refreshAccount() {
      await session.refreshAccount();
      // Pulls the activated book, in case the long poll is in its retry backoff.
      await session.flush();
    },
  });
}
