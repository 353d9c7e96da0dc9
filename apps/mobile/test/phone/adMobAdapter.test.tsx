import mobileAds, {
  AdEventType,
  AdsConsent,
  RewardedAd,
  RewardedAdEventType,
} from 'react-native-google-mobile-ads';
import { createAdsServices } from '../../native/ads/createAdsServices';

jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { initialize: jest.fn() };
  return {
    __esModule: true,
    default: () => sdk,
    AdEventType: { CLOSED: 'closed', ERROR: 'error' },
    RewardedAdEventType: { LOADED: 'rewarded_loaded', EARNED_REWARD: 'rewarded_earned_reward' },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
    RewardedAd: { createForAdRequest: jest.fn() },
  };
});

const { CLOSED, ERROR } = AdEventType;
const { LOADED, EARNED_REWARD } = RewardedAdEventType;
const CONFIG = {
  adReportEmail: 'ads@example.com',
  adUnits: { ios: { banner: 'ca-app-pub-1/1', rewarded: 'ca-app-pub-1/2' } },
};

function createMockAd() {
  const listeners = [];
  return {
    loaded: true,
    load: jest.fn(),
    show: jest.fn().mockResolvedValue(undefined),
    destroy: jest.fn(),
    addAdEventListener: (type, callback) => listeners.push({ type, callback }),
    emitEvent(eventType) {
      for (const { type, callback } of listeners) if (type === eventType) callback();
    },
  };
}

let ads, mockAd;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockAd = createMockAd();
  RewardedAd.createForAdRequest.mockReturnValue(mockAd);
  ads = createAdsServices(CONFIG).ads;
});

async function loadAd() {
  const isLoaded = ads.load('ticket');
  mockAd.emitEvent(LOADED);
  return isLoaded;
}

it('is off while the ad units are empty', () => {
  const adUnits = { ios: { banner: '', rewarded: '' } };
  expect(createAdsServices({ ...CONFIG, adUnits })).toEqual({});
});

describe('load', () => {
  it('passes the ticket as custom data', async () => {
    expect(await loadAd()).toBe(true);
    expect(RewardedAd.createForAdRequest).toHaveBeenCalledWith('ca-app-pub-1/2', {
      serverSideVerificationOptions: { customData: 'ticket' },
    });
  });

  it('resolves to false on a load error', async () => {
    const isLoaded = ads.load('ticket');
    mockAd.emitEvent(ERROR);
    expect(await isLoaded).toBe(false);
  });

  it('resolves to false when the SDK never answers', async () => {
    const isLoaded = ads.load('ticket');
    jest.runOnlyPendingTimers();
    expect(await isLoaded).toBe(false);
  });
});

describe('show', () => {
  it.each([
    [[EARNED_REWARD, CLOSED], 'rewarded'],
    [[CLOSED, EARNED_REWARD], 'rewarded'],
    [[EARNED_REWARD, ERROR], 'rewarded'],
    [[CLOSED], 'closedEarly'],
    [[ERROR], 'failed'],
  ])('resolves the events %j to %s', async (events, expectedOutcome) => {
    await loadAd();
    const outcome = ads.show();
    for (const event of events) {
      mockAd.emitEvent(event);
      await jest.advanceTimersByTimeAsync(500);
    }
    jest.runOnlyPendingTimers();

    expect(await outcome).toBe(expectedOutcome);
    expect(mockAd.destroy).toHaveBeenCalledTimes(1);
  });

  it('fails when the SDK declines to present the ad', async () => {
    await loadAd();
    mockAd.show.mockRejectedValue(new Error('null-activity'));
    expect(await ads.show()).toBe('failed');
  });

  it('fails without a loaded ad', async () => {
    expect(await ads.show()).toBe('failed');
  });
});

describe('gatherConsent', () => {
  it('does not initialise the SDK without consent', async () => {
    AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: false });
    await ads.gatherConsent();
    expect(mobileAds().initialize).not.toHaveBeenCalled();
  });

  it('uses the stored consent when the consent service is unreachable', async () => {
    AdsConsent.gatherConsent.mockRejectedValue(new Error('consent-update-failed'));
    AdsConsent.getConsentInfo.mockResolvedValue({
      canRequestAds: true,
      privacyOptionsRequirementStatus: 'REQUIRED',
    });

    expect(await ads.gatherConsent()).toEqual({
      canRequestAds: true,
      requiresPrivacyOptions: true,
    });
    expect(mobileAds().initialize).toHaveBeenCalledTimes(1);
  });
});
