import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** Whether the user's region requires a control that reopens the consent form. */
  requiresPrivacyOptions: boolean;
}

/** The device's view of how an ad ended. Only the server grants a bonus. */
export type AdOutcome = 'rewarded' | 'closedEarly' | 'failed';

export interface BannerProps {
  width: number;
  onLoad: () => void;
}

export interface Ads {
  /** Shows the consent form where one is due. Never rejects. */
  gatherConsent(): Promise<AdConsent>;
  showPrivacyOptions(): Promise<AdConsent>;
  /** Loads a reward ad whose callback will carry `ticket`. Resolves to false when none loads. */
  load(ticket: string): Promise<boolean>;
  /** Presents the loaded reward ad and resolves after it has closed. Never rejects. */
  show(): Promise<AdOutcome>;
  /** Has no height until it calls `onLoad`. */
  Banner: ComponentType<BannerProps>;
  /** The address that receives reports of unsuitable ads. */
  reportEmail: string;
}

export interface AdsServices {
  /** Absent in the browser, and on a phone whose ad units are not configured. */
  ads?: Ads;
}
