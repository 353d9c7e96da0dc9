import type { AdsServices } from './ads';
import type { BillingServices } from './billing';
import type { ListFileServices } from './listFile';
import type { PhotoServices } from './photo';
import type { ScanServices } from './scan';
import type { SessionServices } from './session';
import type { SharingServices } from './sharing';
import type { SignInServices } from './signIn';

export type * from './ads';
export type * from './billing';
export type * from './listFile';
export type * from './photo';
export type * from './scan';
export type * from './session';
export type * from './sharing';
export type * from './signIn';

/** Everything platform-specific. Each entry point hands in its own implementations. */
export interface Services
  extends
    AdsServices,
    BillingServices,
    ListFileServices,
    PhotoServices,
    ScanServices,
    SessionServices,
    SharingServices,
    SignInServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  hideSplashScreen: () => void;
  /** Asks before a reload or close, until the returned function is called. Absent on the phone. */
  guardPageUnload?: () => () => void;
  /** Does nothing when crash reporting is off or unreachable. */
  reportError: (error: Error) => void;
}
