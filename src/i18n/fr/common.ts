import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  'common.appName': 'Chalkstep',
  'common.back': 'Retour',
  'common.cancel': 'Annuler',
  'common.close': 'Fermer',
  'common.copied': 'Copié',
  'common.copyFailed': 'Copie impossible',
  'common.dismissDialog': 'Fermer la fenêtre',
  'common.clearSearch': 'Effacer la recherche',
  'screenError.title': 'Impossible d’afficher cet écran',
  'screenError.text': 'Tes solutions enregistrées sont intactes. Réessaie ou ouvre un autre écran.',
  'screenError.retry': 'Réessayer',
  'tab.topics': 'Chapitres',
  'tab.units': 'Unités',
  'tab.saved': 'Carnet',
  'tab.settings': 'Réglages',
};
