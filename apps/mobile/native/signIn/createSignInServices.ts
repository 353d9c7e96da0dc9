import { APP_LINK_SCHEME } from '@spinehound/types';
import { Linking } from 'react-native';
import * as Keychain from 'react-native-keychain';
import NativeSignInSheet from '../../modules/sign-in-sheet/src/NativeSignInSheet';
import type { SignInServices } from '../../src/services/Services';

const KEYCHAIN_SERVICE = 'app.spinehound.sign-in-secret';

export function createSignInServices(): SignInServices {
  return {
    signInBrowser: {
      client: 'phone',
      async open(authorizationUrl) {
        // The sheet exists only on iOS, where App Review rejects sign-in in the default browser.
        if (NativeSignInSheet) return NativeSignInSheet.present(authorizationUrl, APP_LINK_SCHEME);
        await Linking.openURL(authorizationUrl);
        return null;
      },
      async saveSecret(secret) {
        await Keychain.setGenericPassword('secret', secret, {
          service: KEYCHAIN_SERVICE,
          accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      },
      async loadSecret() {
        const entry = await Keychain.getGenericPassword({ service: KEYCHAIN_SERVICE });
        return entry ? entry.password : null;
      },
    },
  };
}
