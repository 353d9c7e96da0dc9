export const account = {
  signedInAs: 'Signed in as',
  section: 'Your account',
  privacyDetail: 'What Spinehound stores and sends',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your books are backed up. They will be removed from this device, and come back when you sign in again.',
    unsentMessage: 'Signing out removes your books from this device.',
    unsent_one: "{{count, number}} edit hasn't synced and will be lost",
    unsent_other: "{{count, number}} edits haven't synced and will be lost",
    unsentDetail: 'To lose nothing, stay signed in until Spinehound shows "Synced".',
    confirmUnsent: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  delete: {
    label: 'Delete account',
    title: 'Delete your account?',
    message: "This erases {{email}} and everything in it, on every device. It can't be undone.",
    wantedBooks_one: '{{count, number}} book on your Book List',
    wantedBooks_other: '{{count, number}} books on your Book List',
    libraries_one: '{{count, number}} library, with its books and share link',
    libraries_other: '{{count, number}} libraries, with their books and share links',
    billing: "This doesn't cancel a subscription",
    billingDetail:
      'If you have one, cancel it in the App Store or Google Play, or the store will keep billing you.',
    confirm: 'Delete my account',
  },
} as const;
