export const privacy = {
  summary:
    'Spinehound stores your e-mail address and your books so that it can sync them. Live scanning never sends a picture anywhere.',
  topics: {
    account: {
      title: 'Your account',
      paragraphs: [
        'We store your e-mail address, the date you signed up, and a scrambled form (a hash) of your password and of each sign-in. We e-mail you only the codes that you ask for.',
        'If you continue with Apple or Google, they tell us your address and an id for you, and they learn that you use Spinehound. For Apple we also keep an encrypted token, used only to disconnect Spinehound when you delete your account.',
        'To limit abuse, we count requests under a hash of your network address, e-mail address or account. These counts are erased within a few hours.',
      ],
    },
    books: {
      title: 'Your books',
      paragraphs: [
        'Your Book List, libraries and shelves are stored on our server and on each device where you sign in, with the times that you added, changed or found each book. Choosing Sign out erases the copy on that device.',
        'An item that you delete is hidden but stays stored until you delete your account, so that Undo works and your other devices learn of it.',
      ],
    },
    scanning: {
      title: 'Camera and photos',
      paragraphs: [
        'Live scanning runs on your device. Camera pictures are never saved or sent.',
        'Photo Scan sends the photos that you pick to our own server, which reads them and keeps no copy. They go to no other company.',
      ],
    },
    sharing: {
      title: 'Shared libraries',
      paragraphs: [
        "Anyone with a library's link can see its name, its shelves, and their titles and authors, but not your e-mail address. Turning sharing off ends the link at once.",
      ],
    },
    subscriptions: {
      title: 'Subscriptions',
      paragraphs: [
        "The App Store or Google Play takes the payment, and receives your account's random id with the purchase. We keep the subscription's id, plan and dates. We never see your payment details.",
      ],
    },
    ads: {
      title: 'Ads',
      paragraphs: [
        "Ads in the phone app come from Google AdMob, which receives your network address, details of your device, what you do with ads and, if your settings allow it, your device's advertising id. It never receives your e-mail address or your books from us. The web app has no ads.",
        'An ad that you watch for a bonus carries a random ticket, so that we know whom to reward. We keep the time of each bonus and the id that AdMob gives it.',
      ],
    },
    crashReports: {
      title: 'Crash reports',
      paragraphs: [
        "If the app fails, it may send Bugsnag a report: the kind of error, where in our code it happened, the app's version, and technical details of your device or browser. The phone app also reports that it was opened, under an id for your device that is not tied to your account.",
        'Reports hold no e-mail address, sign-in tokens, book titles or share links. Your device sends them directly, so Bugsnag sees your network address.',
      ],
    },
    deletion: {
      title: 'Deleting your account',
      paragraphs: [
        'Sign in, in the app or at {{webUrl}}, open Account and choose Delete account.',
        "This erases your account, books and share links from our database at once. Your other devices erase their copies when the app is next open and online. So that they can, we keep a hash of the account's random id, with no name, address or date.",
        "It doesn't cancel a subscription. Do that in the App Store or Google Play.",
      ],
    },
  },
  openAccount: 'Open Account',
  signInToDelete: 'Sign in to delete your account',
} as const;
