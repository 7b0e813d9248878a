export const common = {
  back: 'Back',
  close: 'Close',
  notNow: 'Not now',
  retry: 'Retry',
  loading: 'Loading…',
  yourTurn: 'Your turn',
  tellPartner: 'Tell your partner',
  copied: 'Copied. Paste it into a message.',
  showOlder: 'Show older',
  offline: "You're offline. You can still read and edit drafts.",
  syncFailed: "We couldn't get the latest changes, so this may be out of date.",
  needsConnection: 'This needs a connection',
  needsConnectionHelp: "It isn't stored on this device. It will appear when you're back online.",
  olderNeedsConnection: 'Older entries need a connection.',
  loadFailed: "We couldn't load this",
  loadFailedHelp: 'Nothing is lost. Please try again.',
  notFound: "There's nothing here",
  notFoundHelp: 'The link may be mistyped, or what it led to may have been deleted.',
  languages: {
    en: 'English',
    ja: 'Japanese',
  },
  draftFaults: {
    unsaved:
      "Your draft couldn't be saved on this device. Free up some space, or submit it before you close the app.",
    unreadable: "An earlier draft on this device couldn't be opened. Editing now will replace it.",
  },
};
