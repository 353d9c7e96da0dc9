export const scan = {
  searching: 'Searching {{activeCount, number}}',
  searchingWithPaused: 'Searching {{activeCount, number}}, {{pausedCount, number}} paused',
  spinesRead_one: '{{count, number}} spine read',
  spinesRead_other: '{{count, number}} spines read',
  openBookList: 'Open Book List',
  torch: 'Torch',
  zoom: 'Zoom, {{zoom, number(maximumFractionDigits: 1)}}×',
  zoomFactor: '{{zoom, number(maximumFractionDigits: 1)}}×',
  newScan: 'Start a new scan',
  box: { sure: 'Match: {{title}}', doubtful: 'Possible match: {{title}}' },
  hints: {
    start: 'Point at a shelf and move slowly',
    'move-closer': 'Move closer',
    'slow-down': 'Slow down',
    'too-dark': 'Too dark',
    turnOnTorch: 'Turn on torch',
  },
  matches: {
    title: 'Matches',
    markFound: 'Tap to mark found',
    found: 'Found',
    markedFound: 'Marked as found',
    moveToLibrary: 'Move to library',
    moveToLibraryHelp: 'You own it now, so it leaves your Book List',
    unmark: 'Not this book',
    unmarkHelp: 'Remove the found mark and keep searching',
  },
  noActiveBooks: {
    title: 'No books are being searched',
    empty: 'Add the books you want, and they light up green here.',
    paused_one: 'Your book is paused. Switch it on, and it lights up green here.',
    paused_other: 'Your {{count, number}} books are paused. Switch on the ones to search for.',
  },
  camera: {
    starting: 'Starting the camera…',
    openSettings: 'Open settings',
    browserSettings: 'Tap the icon beside the address, open the site settings and allow Camera.',
    torchFailed: "Couldn't switch the torch. Your phone may be too warm or low on battery.",
    denied: {
      title: 'Camera access is off',
      message:
        'Spinehound needs the camera to read book spines. What it sees never leaves this device.',
    },
    missing: {
      title: 'No camera found',
      message: 'Connect a camera, or scan photos of a shelf instead.',
    },
    unavailable: {
      title: "Couldn't start the camera",
      message: 'Another app may be using it. Close that app, then try again.',
    },
  },
  reader: {
    loading: 'Getting ready to read…',
    failed: {
      title: "Couldn't start the scanner",
      message: 'Try again. If it keeps happening, close Spinehound and open it again.',
    },
    offline: {
      title: "The scanner isn't downloaded",
      message: 'Connect once to download it. After that, scanning works with no signal.',
    },
  },
  offline: {
    title: 'Offline scanning',
    download: 'Download for offline scanning',
    downloadHelp: '{{megabytes, number}} MB. Scan in shops with no signal.',
    downloading: 'Downloading…',
    percent: '{{fraction, number(style: percent)}}',
    ready: 'Ready for offline scanning',
    readyHelp: 'Spinehound opens and scans in this browser with no signal.',
    failed: "Couldn't finish the download. Check your connection and free space, then try again.",
    unsupported:
      "Offline use isn't available here. It needs the released app, at a secure address, in a window that isn't private.",
  },
} as const;
