import type { SignInServices } from '@spinehound/mobile/Services';

const SECRET_KEY = 'spinehound.signInSecret';

export function createSignInServices(): SignInServices {
  return {
    signInBrowser: {
      client: 'web',
      // A redirect, because cross-origin isolation disconnects a popup from its opener.
      open(authorizationUrl) {
        location.assign(authorizationUrl);
        return Promise.resolve(null);
      },
      saveSecret: (secret) => Promise.resolve(sessionStorage.setItem(SECRET_KEY, secret)),
      loadSecret: () => Promise.resolve(sessionStorage.getItem(SECRET_KEY)),
    },
  };
}
