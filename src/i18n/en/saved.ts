export const saved = {
  'storage.failure.failed': 'Could not save',
  'storage.failure.tooLarge':
    'Could not save. Saved solutions have reached the limit of 1.5 MB. Delete some to make room.',
  'storage.failure.clearFailed': 'Could not delete your data. Try again.',
  'saved.save': 'Save',
  'saved.saved': 'Saved',
  'saved.savedRename': 'Saved. Change the title',
  'saved.saveTitle': 'Save solution',
  'saved.saveDone': 'Solution saved',
  'saved.titleLabel': 'Title (optional)',
  'saved.titleTooLong': 'The limit is {{limit}} characters. This title has {{length}}.',
  'saved.rename': 'Rename',
  'saved.renameTitle': 'Rename solution',
};
