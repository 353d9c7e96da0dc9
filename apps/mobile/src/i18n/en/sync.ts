export const sync = {
  title: 'Sync',
  statusLabel: 'Sync status: {{status}}',
  status: {
    synced: 'Synced',
    syncing: 'Syncing…',
    offline: 'Offline',
    unreachable: "Can't reach Spinehound",
    timeout: 'Weak connection',
    rateLimited: 'Sync slowed down',
    server: 'Server problem',
    storage: 'Storage problem',
  },
  waiting_one: '{{status}} · {{count, number}} edit waiting',
  waiting_other: '{{status}} · {{count, number}} edits waiting',
  explanation: {
    synced: 'Your books and libraries are backed up, and the same on every device you sign in on.',
    syncing: 'Your edits are saved on this device and are being backed up.',
    offline:
      'You can keep scanning and editing. Your edits are saved on this device and will sync when you are back online.',
    unreachable:
      'Check your connection. Your edits are saved on this device, and Spinehound keeps trying.',
    timeout:
      'Spinehound took too long to answer. Your edits are saved on this device, and it keeps trying.',
    rateLimited:
      'A lot of edits arrived at once. The rest are saved on this device and will sync in a minute.',
    server:
      'Something went wrong on our side. Your edits are saved on this device, and Spinehound keeps trying.',
    storage: "Spinehound can't write to this device. Free some space, then try again.",
  },
  syncNow: 'Sync now',
  rejected: {
    summary_one: "{{count, number}} edit wasn't accepted",
    summary_other: "{{count, number}} edits weren't accepted",
    toast: "An edit wasn't accepted.",
    review: 'Review',
    help: 'What you typed stays here, so that you can copy it, until you clear it.',
    more: 'Show more',
    clear: 'Clear this list',
    clearFailed: "The list couldn't be cleared. Try again.",
    entity: {
      wantedBook: 'Book List',
      library: 'Library',
      shelf: 'Shelf',
      ownedBook: 'Library book',
    },
    reason: {
      row_limit:
        'Your account has reached its limit of {{limit, number}} items. Delete some books to make room.',
      missing_parent: "Its library or shelf couldn't be found.",
      missing_fields: "The item that you edited couldn't be found.",
      other: "It contains something that can't be stored. Try typing it again.",
    },
  },
  storageFailure: {
    title: "Couldn't open your books",
    message:
      "Spinehound can't read what it saved on this device. Try again, and check that the app is up to date.",
    signOut: 'Sign out',
    confirmTitle: 'Sign out?',
    confirmMessage:
      "Your synced books come back when you sign in again. Edits that haven't synced yet will be lost.",
    signOutFailed: "Couldn't sign out. Restart the app and try again.",
  },
} as const;
