import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand';
import { TierList } from '../../src/features/billing/TierList';
import { i18n } from '../../src/i18n/i18n';
import { ServicesContext } from '../../src/services/useServices';
import { SessionContext } from '../../src/session/contexts';

const BILLING = { platform: 'ios', getTiers: async () => [{ tier: 't10', displayPrice: '€2' }] };

function renderTierList({ billing, isOnline = true, platforms = ['ios'] }) {
  const network = { isOnline: () => isOnline, subscribe: () => () => undefined };
  const session = {
    api: { get: async () => ({ data: { platforms, termsUrl: null, subscription: null } }) },
    state: createStore(() => ({ account: { tier: 'free' }, capacity: { tier: 'free' } })),
  };
  render(
    <ServicesContext value={{ billing, network }}>
      <SessionContext value={session}>
        <I18nextProvider i18n={i18n}>
          <TierList onNavigate={jest.fn()} />
        </I18nextProvider>
      </SessionContext>
    </ServicesContext>,
  );
}

jest.mock('../../src/navigation/useRootNavigation', () => ({ useRootNavigation: jest.fn() }));

it.each([
  ['Plans are available in the phone app.', { billing: undefined }],
  ['Connect to the internet to change your plan.', { billing: BILLING, isOnline: false }],
  ["Plans aren't on sale right now. Check back later.", { billing: BILLING, platforms: [] }],
])('lists the tiers without prices under the notice "%s"', async (notice, options) => {
  renderTierList(options);
  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByText('10 books at once')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
});
