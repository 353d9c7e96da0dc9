import { Alert, Platform } from 'react-native';
import { createBillingStandIn } from '../../../../dev/store/createBillingStandIn';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('axios', () => ({ create: () => ({ post: async () => ({ data: 'receipt' }) }) }));

it.each(['ios', 'android'])('buys from the dev store through an alert on %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons.find(({ text }) => text === 'Subscribe').onPress();
  });
  const { billing } = createBillingStandIn({ apiUrl: 'http://localhost:3000' }).services;
  expect(await billing.buy('t10', 'account-id')).toMatchObject({
    status: 'purchased',
    purchase: { platform, receipt: 'receipt' },
  });
});
