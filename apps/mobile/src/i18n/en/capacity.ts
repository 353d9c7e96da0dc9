export const capacity = {
  sheet: {
    title: "You're at your limit",
    titleWithRoom: 'You have room for more',
    plan: '{{tier}} · {{base, number}} books at once',
    planWithBonuses: '{{tier}} · {{base, number}} books + {{bonusCount}} bonus at once',
    pendingBook: 'Saved to your list, but paused',
    activeBook: 'Now searching',
    activate: 'Search for this book',
  },
  ad: {
    watch: 'Watch an ad for +1 book (24 h)',
    loading: 'Loading an ad…',
    showing: 'Playing the ad…',
    confirming: 'Confirming your bonus…',
    delayed: 'Still confirming…',
  },
  notices: {
    noAd: { message: 'No ad available right now', detail: 'Try again in a few minutes.' },
    closedEarly: {
      message: 'The ad was closed early',
      detail: 'Watch it to the end to get the extra book.',
    },
    delayed: {
      message: 'This is taking longer than usual',
      detail: "You can close this. We'll tell you when the bonus arrives.",
    },
    unconfirmed: {
      message: "We couldn't confirm that ad",
      detail: 'Your book is still saved. If the bonus arrives later, it switches on by itself.',
    },
    refused: {
      message: 'Your list or plan just changed',
      detail: "An ad wouldn't have added a book, so none was shown.",
    },
    requestFailed: {
      message: "Couldn't reach Spinehound",
      detail: 'No ad was shown. Check your connection and try again.',
    },
    offline: { message: "You're offline", detail: 'Watching an ad needs a connection.' },
    phoneOnly: {
      message: 'Ads are in the phone app',
      detail: 'Watch one there for +1 book for 24 hours. It counts here too.',
    },
  },
  bonusLimit: {
    message: 'You already have {{max}} bonuses',
    detail: 'You can watch another ad when the first one ends.',
  },
  confirmed: {
    title: 'Bonus added',
    message: 'One more book for 24 hours',
    done: 'Done',
  },
  swap: {
    open: 'Pause another book instead',
    title: 'Pause another book',
    subtitle: 'It stays on your list, and “{{title}}” takes its place.',
    pause: 'Pause',
    done: 'Paused “{{pausedTitle}}”. Now searching for “{{title}}”.',
  },
  toasts: {
    bonusAdded: 'Bonus added: one more book for 24 hours.',
    unconfirmed: "We couldn't confirm that ad. Your book is still saved.",
    paused: 'Your limit is now {{capacity, number}} books. Paused {{titles}}.',
    pausedEarlier: 'Paused {{titles}} when a bonus or plan ended.',
  },
  titleList: {
    title: '“{{title}}”',
    separator: ', ',
    pair: '{{first}} and {{last}}',
    more: '{{count, number}} more',
  },
  countdown: { book: 'Bonus book, searched for another {{time}}', generic: '{{time}} left' },
  bonuses: {
    title: 'Bonuses',
    row: '+1 book',
    until: 'Until {{time}}',
    empty: 'No bonuses right now',
    emptyDetail: 'At your limit, a short ad adds one more book for 24 hours.',
    add: 'Get a bonus book',
  },
  banner: 'Advertisement',
  choices: {
    title: 'Ads',
    privacy: 'Ad privacy options',
    privacyFailed: "Couldn't open the privacy options. Check your connection and try again.",
    report: 'Report an ad',
    reportDetail: 'Tell us if one was unsuitable',
    reportSubject: 'Report of an ad in Spinehound',
    reportBody: 'What did the ad show, and roughly when did you see it?',
    reportFailed: "Couldn't open your mail app. Write to {{email}}.",
  },
} as const;
