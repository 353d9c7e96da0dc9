import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { SharingServices } from '../../src/services/Services';

export function createSharingServices(): SharingServices {
  return {
    copyText: (text) => Promise.resolve(Clipboard.setString(text)),
    async sendLink({ title, url }) {
      await Share.open({ title, subject: title, url, failOnCancel: false });
    },
  };
}
