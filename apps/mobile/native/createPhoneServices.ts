import BootSplash from 'react-native-bootsplash';
import type { Services } from '../src/services/Services';
import { createAdsServices } from './ads/createAdsServices';
import { createBillingServices } from './billing/createBillingServices';
import { startCrashReporting } from './crashReports/startCrashReporting';
import { createListFileServices } from './listFile/createListFileServices';
import { createPhotoServices } from './photo/createPhotoServices';
import { createScanServices } from './scan/createScanServices';
import { createSessionServices } from './session/createSessionServices';
import { createSharingServices } from './sharing/createSharingServices';
import { createSignInServices } from './signIn/createSignInServices';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    reportError: startCrashReporting(),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    ...createAdsServices(),
    ...createBillingServices(),
    ...createListFileServices(),
    ...createPhotoServices(),
    ...createScanServices(),
    ...createSessionServices(apiUrl),
    ...createSharingServices(),
    ...createSignInServices(),
  };
}
