import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  'settings.calculation': 'Obliczenia',
  'settings.decimals': 'Miejsca po przecinku',
  'settings.decimals.count_one': '{{count}} miejsce',
  'settings.decimals.count_few': '{{count}} miejsca',
  'settings.decimals.count_many': '{{count}} miejsc',
  'settings.decimals.count_other': '{{count}} miejsca',
  'settings.decimals.fewer': 'Mniej miejsc po przecinku',
  'settings.decimals.more': 'Więcej miejsc po przecinku',
  'settings.angleUnit': 'Miara kąta',
  'settings.angleUnit.degrees': 'Stopnie',
  'settings.angleUnit.radians': 'Radiany',
  'settings.pi': 'Wartość π',
  'settings.pi.description': 'Do długości, pól i objętości. Wybierz taką jak w twoim podręczniku.',
  'settings.pi.exact': 'Dokładna',
  'settings.display': 'Wygląd',
  'settings.language': 'Język',
  'settings.language.system': 'Jak w urządzeniu',
  'settings.theme': 'Motyw',
  'settings.theme.system': 'System',
  'settings.theme.light': 'Jasny',
  'settings.theme.dark': 'Ciemny',
  'settings.data': 'Twoje dane',
  'settings.deleteAll': 'Usuń wszystkie dane',
  'settings.deleteAll.question': 'Usunąć wszystkie dane?',
  'settings.deleteAll.warning':
    'Z tego urządzenia znikną zapisane rozwiązania, historia, ulubione, ostatnio wpisane dane i ustawienia. Tego nie można cofnąć.',
  'settings.deleteAll.confirm': 'Usuń wszystko',
  'settings.deleteAll.done': 'Usunięto wszystkie dane',
  'settings.about': 'O aplikacji',
  'settings.about.version': 'Chalkstep, wersja {{version}}',
  'settings.about.privacy':
    'Nic nie opuszcza twojego urządzenia. Chalkstep działa bez internetu, nie wymaga konta i nie zbiera danych.',
  'settings.licenses': 'Licencje czcionek i ikon',
};
