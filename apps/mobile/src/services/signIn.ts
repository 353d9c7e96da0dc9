import type { SignInClient } from '@spinehound/types';

/** Shows Apple's or Google's sign-in page in the system's browser. */
export interface SignInBrowser {
  client: SignInClient;
  /**
   * Resolves with the return link where the platform gives it to the caller (iOS). Resolves with
   * null when the user cancels, and where the platform opens the link itself (Android, web).
   */
  open(authorizationUrl: string): Promise<string | null>;
  /** The secret must outlive the app, which can be unloaded while the browser is showing. */
  saveSecret(secret: string): Promise<void>;
  loadSecret(): Promise<string | null>;
}

export interface SignInServices {
  signInBrowser: SignInBrowser;
}
