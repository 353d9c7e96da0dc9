export const auth = {
  pitch: {
    headline: 'Spot the books you want on any shelf',
    detail: 'Point your camera along the spines and your books light up, even with no signal.',
    illustration: 'A shelf seen through the camera, with Dune outlined in green',
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{minLength}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    code: 'Code',
  },
  fieldErrors: {
    email: 'Enter an e-mail address like name@example.com.',
    code: 'Enter the {{length}} digits from the e-mail.',
    passwordMissing: 'Enter a password.',
    passwordTooShort: 'Use at least {{minLength}} characters.',
    passwordTooLong: 'Use at most {{maxLength}} characters.',
  },
  requestErrors: {
    email_missing: "That account didn't share an e-mail address. Sign in another way.",
    email_taken: 'This e-mail already has an account. Go back to sign in or reset its password.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    invalid_credentials: "That e-mail and password don't match. Try again or reset your password.",
    invalid_grant: 'This sign-in has expired. Please start again.',
    mail_unavailable: "Spinehound can't send e-mail right now. Try again later.",
    rate_limited_one: 'Too many tries. Try again in a minute.',
    rate_limited_other: 'Too many tries. Try again in {{count}} minutes.',
    unreachable: "Couldn't reach Spinehound. Check your connection and try again.",
    unknown: 'Something went wrong. Please try again.',
  },
  signOutReasons: {
    expired: "You've been signed out. Sign in again to carry on; any unsent edits are safe.",
    accountDeleted: 'Your account was deleted, and its books were removed from this device.',
    accountMissing:
      'We no longer have the account that was used here, but its books are safe on this device. Create an account with the same e-mail to get them back.',
    accountMissingNeedsProof:
      'We no longer have the account that was used here, but its books are safe on this device. To get them back, create an account with the same e-mail, sign out, and use "Forgot password?" to confirm that it is yours.',
  },
  removeBooks: {
    label: 'Remove these books from this device',
    title: 'Remove these books?',
    message:
      "This device may hold the only copy of these books and libraries. You can't undo this.",
    confirm: 'Remove books',
    cancel: 'Keep books',
  },
  signIn: {
    title: 'Sign in',
    forgotPassword: 'Forgot password?',
    offline: "You're offline. Signing in needs a connection.",
    divider: 'or',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
  signUp: {
    title: 'Create account',
    detail: 'Your Book List and libraries are backed up, and are the same on every device.',
  },
  reset: {
    title: 'Reset password',
    detail: "Enter your account's e-mail and we'll send you a code.",
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    codeSent:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes. Check your spam folder too.',
    otherDevices: 'This signs you out on your other devices.',
    submit: 'Set new password',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way.',
  },
  complete: {
    title: 'Finish signing in',
    pending: 'Signing you in…',
    failed: "Sign-in didn't finish",
    backToSignIn: 'Back to Sign in',
    codeSent:
      '{{email}} already has a Spinehound account. Enter the code we sent there to confirm that it is yours.',
    confirm: 'Confirm and sign in',
    passwordRemoved:
      'For your safety, we removed the old password and signed out other devices. Use "Forgot password?" to set a new one.',
  },
} as const;
