import type { ProviderName, SignInClient } from '@spinehound/types';
import { request } from 'playwright-core';
import { sendRequest } from '../../dev/logins/TestAccount';
import type { AccountForm } from '../../dev/signInProvider/createProviderListener';

const HIDDEN_INPUT = /<input type="hidden" name="(\w+)" value="([^"]*)"/g;

export async function startPlatformSignIn(
  serverUrl: string,
  provider: ProviderName,
  client: SignInClient = 'phone',
) {
  const response = await sendRequest('POST', `${serverUrl}/auth/platform/start`, {
    provider,
    client,
  });
  return response.json();
}

/** Submits the provider's account page, and returns the callback that a browser would send next. */
export async function submitAccountForm(
  authorizationUrl: string,
  form: AccountForm,
): Promise<Request> {
  const browser = await request.newContext();
  try {
    const accountPage = await browser.get(authorizationUrl);
    const formResponse = await browser.post(accountPage.url(), {
      form: { verified: 'true', ...form },
      maxRedirects: 0,
    });
    const result = await browser.get(formResponse.headers().location, { maxRedirects: 0 });
    const { location } = result.headers();
    if (location) return new Request(location, { redirect: 'manual' });

    const inputs = [...(await result.text()).matchAll(HIDDEN_INPUT)];
    const body = new URLSearchParams(inputs.map(([, name, value]) => [name, value]));
    const redirectUri = new URL(authorizationUrl).searchParams.get('redirect_uri');
    return new Request(redirectUri, { method: 'POST', body, redirect: 'manual' });
  } finally {
    await browser.dispose();
  }
}

/** Returns the app link to which the server redirects `callback`. */
export async function sendCallback(callback: Request): Promise<URL> {
  const response = await fetch(callback.clone());
  return new URL(response.headers.get('Location'));
}

/** Runs a sign-in up to the return link, and returns the body for `POST /auth/platform`. */
export async function authorizeWithProvider(
  serverUrl: string,
  provider: ProviderName,
  form: AccountForm,
) {
  const { authorizationUrl, secret } = await startPlatformSignIn(serverUrl, provider);
  const returnLink = await sendCallback(await submitAccountForm(authorizationUrl, form));
  return { code: returnLink.searchParams.get('code'), secret };
}
