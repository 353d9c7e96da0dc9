import type { Services } from '@spinehound/mobile/Services';
import { createAdsServices } from './ads/createAdsServices';
import { createBillingServices } from './billing/createBillingServices';
import { startCrashReporting } from './crashReports/startCrashReporting';
import { guardPageUnload } from './guardPageUnload';
import { createListFileServices } from './listFile/createListFileServices';
import { createPhotoServices } from './photo/createPhotoServices';
import { createScanServices } from './scan/createScanServices';
import { createSessionServices } from './session/createSessionServices';
import { createSharingServices } from './sharing/createSharingServices';
import { createSignInServices } from './signIn/createSignInServices';

export function createWebServices(): Services {
  return {
    apiUrl: location.origin,
    reportError: startCrashReporting(),
    guardPageUnload,
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
    ...createAdsServices(),
    ...createBillingServices(),
    ...createListFileServices(),
    ...createPhotoServices(),
    ...createScanServices(),
    ...createSessionServices(),
    ...createSharingServices(),
    ...createSignInServices(),
  };
}
