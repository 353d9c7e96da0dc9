import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { createStore } from 'zustand';
import * as signInSheetModule from '../../modules/sign-in-sheet/src/NativeSignInSheet';
import { createSignInServices } from '../../native/signIn/createSignInServices';
import { i18n } from '../../src/i18n/i18n';
import { authPaths, AuthStack } from '../../src/navigation/AuthStack';
import { ServicesContext } from '../../src/services/useServices';
import { SessionManagerContext } from '../../src/session/contexts';

jest.mock('../../modules/sign-in-sheet/src/NativeSignInSheet', () => ({
  __esModule: true,
  default: null,
}));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: async (_name, password, { service }) => entries.set(service, { password }),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
  };
});

const AUTHORIZATION_URL = 'https://provider.example/authorize';
const RETURN_LINK = 'spinehound://sign-in/complete?code=grant-code';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const RESPONSES = {
  '/auth/providers': { providers: ['apple'] },
  '/auth/platform/start': { authorizationUrl: AUTHORIZATION_URL, secret: 'attempt-secret' },
  '/auth/platform': { ...TOKENS, isPasswordRemoved: false },
};
const LINKING = { prefixes: ['spinehound://'], config: { screens: authPaths } };
const WAIT_OPTIONS = { timeout: 30_000 };

/** `signInSheet` is the native module, which is null on Android. */
async function startAppleSignIn(signInSheet) {
  jest.replaceProperty(signInSheetModule, 'default', signInSheet);
  const sendRequest = jest.fn(async (path) => ({ status: 200, data: RESPONSES[path] }));
  const sessionManager = {
    publicApi: { get: sendRequest, post: sendRequest },
    signIn: jest.fn(),
    state: createStore(() => ({ signOutReason: null })),
  };
  const network = { isOnline: () => true, subscribe: () => () => {} };
  render(
    <ServicesContext value={{ ...createSignInServices(), network }}>
      <SessionManagerContext value={sessionManager}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer linking={LINKING}>
            <AuthStack />
          </NavigationContainer>
        </I18nextProvider>
      </SessionManagerContext>
    </ServicesContext>,
  );
  const name = 'Continue with Apple';
  await userEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  return sessionManager;
}

async function expectSignedIn({ signIn, publicApi }) {
  await waitFor(() => expect(signIn).toHaveBeenCalledWith(TOKENS), WAIT_OPTIONS);
  expect(publicApi.post).toHaveBeenLastCalledWith('/auth/platform', {
    code: 'grant-code',
    secret: 'attempt-secret',
  });
}

it('signs in through the system sheet on iOS', async () => {
  const present = jest.fn().mockResolvedValue(RETURN_LINK);
  await expectSignedIn(await startAppleSignIn({ present }));
  expect(present).toHaveBeenCalledWith(AUTHORIZATION_URL, 'spinehound');
});

it('signs in through the browser and the app link on Android', async () => {
  const sessionManager = await startAppleSignIn(null);
  await waitFor(
    () => expect(Linking.openURL).toHaveBeenCalledWith(AUTHORIZATION_URL),
    WAIT_OPTIONS,
  );

  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => handleLink({ url: RETURN_LINK }));

  await expectSignedIn(sessionManager);
});
