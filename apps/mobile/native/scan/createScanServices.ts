import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { ScanServices } from '../../src/services/Services';
import { PhoneCameraView } from './PhoneCameraView';

export function createScanServices(): ScanServices {
  return {
    CameraView: PhoneCameraView,
    openCameraSettings: () => Linking.openSettings(),
    // Importing ONNX Runtime installs its native bindings, which is slow and can throw.
    loadScanner: async () => (await import('./loadPhoneScanner')).loadPhoneScanner(),
    loadSkia: () => Promise.resolve(true),
    vibrate: () =>
      // A match is an alert, so it ignores Android's switch for touch feedback.
      trigger('notificationSuccess', {
        enableVibrateFallback: true,
        ignoreAndroidSystemSettings: true,
      }),
    keepScreenAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
  };
}
