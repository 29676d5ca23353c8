export const common = {
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.copied': 'Copied',
  'common.copyFailed': 'Could not copy',
  'common.dismissDialog': 'Dismiss',
  'common.search': 'Search',
  'common.clearSearch': 'Clear search',
  'tab.topics': 'Topics',
  'tab.units': 'Units',
  'tab.saved': 'Saved',
  'tab.settings': 'Settings',
};
