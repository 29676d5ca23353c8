export const common = {
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.copied': 'Copied',
  'tab.topics': 'Topics',
  'tab.units': 'Units',
  'tab.saved': 'Saved',
  'tab.settings': 'Settings',
};
