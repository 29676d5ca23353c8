import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  'common.appName': 'Chalkstep',
  'common.back': 'Zurück',
  'common.cancel': 'Abbrechen',
  'common.close': 'Schließen',
  'common.copied': 'Kopiert',
  'common.copyFailed': 'Kopieren fehlgeschlagen',
  'common.dismissDialog': 'Dialog schließen',
  'common.clearSearch': 'Suche löschen',
  'screenError.title': 'Diese Seite konnte nicht angezeigt werden',
  'screenError.text':
    'Deine gespeicherten Lösungen sind sicher. Versuche es noch einmal oder öffne eine andere Seite.',
  'screenError.retry': 'Erneut versuchen',
  'tab.topics': 'Themen',
  'tab.units': 'Einheiten',
  'tab.saved': 'Gespeichert',
  'tab.settings': 'Einstellungen',
};
