import type { Keychain } from '@spinehound/sync';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.spinehound.session';

export const keychain: Keychain = {
  async readSecret() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword('session', secret, {
      service,
      // Readable while the phone is locked, so that a push can finish, and absent from backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain did not store the secret.');
  },

  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
