import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { AdChoicesSection } from '../../src/features/ads/AdChoicesSection';
import { useAdConsent } from '../../src/features/ads/adConsent';
import { AdOffer } from '../../src/features/ads/AdOffer';
import { BookCountdown } from '../../src/features/capacity/BookCountdown';
import { i18n } from '../../src/i18n/i18n';
import { ServicesContext } from '../../src/services/useServices';
import { SessionContext } from '../../src/session/contexts';
import { useCapacity } from '../../src/session/useCapacity';

const capacity = {
  tier: 'free',
  activeBooks: [{ id: 'dune' }, { id: 'emma' }, { id: 'beloved' }, { id: 'middlemarch' }],
  bonuses: [{ expiresAt: '2027-01-02T00:00:00.000Z' }],
};
const session = { state: createStore(() => ({ capacity })), clock: { now: () => Date.now() } };
const network = { isOnline: () => true, subscribe: () => () => {} };

function renderWithAds(element, ads) {
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={{ ads, network }}>
        <SessionContext value={session}>{element}</SessionContext>
      </ServicesContext>
    </I18nextProvider>,
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00.500Z') }));

describe('BookCountdown', () => {
  it('ticks without re-rendering its row', () => {
    const onRowRender = jest.fn();
    function Row() {
      onRowRender(useCapacity());
      return <BookCountdown wantedBookId="middlemarch" />;
    }
    renderWithAds(<Row />, undefined);
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByRole('timer')).toHaveTextContent('23:59:56');
    expect(onRowRender).toHaveBeenCalledTimes(1);
  });
});

describe('AdOffer without an ad service', () => {
  it.each([
    ['web', 'Ads are in the phone app'],
    ['ios', 'No ad available right now'],
  ])('on %s says "%s"', (platform, expectedMessage) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    renderWithAds(<AdOffer phase="idle" onWatch={jest.fn()} />, undefined);
    replacedPlatform.restore();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('AdChoicesSection', () => {
  it('hides the privacy options where they are not required', () => {
    useAdConsent.setState({ requiresPrivacyOptions: false });
    renderWithAds(<AdChoicesSection />, {});
    expect(screen.queryByRole('button', { name: 'Ad privacy options' })).toBeNull();
  });

  it('applies the choice made in the privacy options', async () => {
    useAdConsent.setState({ canRequestAds: true, requiresPrivacyOptions: true });
    const showPrivacyOptions = async () => ({ canRequestAds: false, requiresPrivacyOptions: true });
    renderWithAds(<AdChoicesSection />, { showPrivacyOptions });
    const button = screen.getByRole('button', { name: 'Ad privacy options' });
    await act(async () => fireEvent.press(button));

    expect(useAdConsent.getState().canRequestAds).toBe(false);
  });

  it('addresses a report to the configured e-mail', () => {
    renderWithAds(<AdChoicesSection />, { reportEmail: 'ads@example.com' });
    fireEvent.press(screen.getByRole('button', { name: /Report an ad/ }));

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:ads@example.com\?/),
    );
  });
});
