import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  'common.appName': 'Chalkstep',
  'common.back': 'Wstecz',
  'common.cancel': 'Anuluj',
  'common.close': 'Zamknij',
  'common.copied': 'Skopiowano',
  'common.copyFailed': 'Nie udało się skopiować',
  'common.dismissDialog': 'Zamknij okno',
  'common.clearSearch': 'Wyczyść wyszukiwanie',
  'screenError.title': 'Nie udało się wyświetlić tego ekranu',
  'screenError.text':
    'Twoje zapisane rozwiązania są bezpieczne. Spróbuj ponownie lub otwórz inny ekran.',
  'screenError.retry': 'Spróbuj ponownie',
  'tab.topics': 'Tematy',
  'tab.units': 'Jednostki',
  'tab.saved': 'Zapisane',
  'tab.settings': 'Ustawienia',
};
