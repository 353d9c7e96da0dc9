export const sharing = {
  sheet: {
    title: 'Share “{{name}}”',
    toggle: 'Share with a link',
    on: {
      help: 'Anyone with the link sees the shelves, titles and authors. Switch off to end the link.',
      switching: 'Ending the link…',
      switchFailed: "Couldn't stop sharing, so the link may still work. Try again.",
    },
    off: {
      help: "Let others browse the shelves, titles and authors. They can't change anything.",
      switching: 'Creating the link…',
      switchFailed: "Couldn't start sharing. Check your connection and try again.",
    },
    qrCode: 'QR code of the link',
    loadingLink: 'Getting the link',
    copy: 'Copy link',
    copied: 'Link copied',
    copyFailed: "Couldn't copy the link. Select it and copy it yourself.",
    send: 'Send link',
    sendFailed: "Couldn't open the share menu. Copy the link instead.",
    offline: 'Sharing needs a connection',
    offlineHelp: 'Connect to see the link, or to switch sharing on or off.',
    linkFailed: "Couldn't get the link.",
  },
  view: {
    subtitle: 'Shared · {{summary}}',
    openApp: 'Open Spinehound',
    empty: { title: 'Nothing here yet', message: 'Its owner has not added any shelves.' },
    notShared: {
      title: 'This library is no longer shared',
      message: 'Ask its owner for a new link.',
    },
    offline: {
      title: 'Shared libraries need a connection',
      message: 'This one opens as soon as you are back online.',
    },
    failed: {
      title: "Couldn't open this library",
      message: 'Check your connection and try again.',
    },
  },
} as const;
