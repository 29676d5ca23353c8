import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  'settings.calculation': 'Rechnen',
  'settings.decimals': 'Nachkommastellen',
  'settings.decimals.count_one': '{{count}} Stelle',
  'settings.decimals.count_other': '{{count}} Stellen',
  'settings.decimals.fewer': 'Weniger Nachkommastellen',
  'settings.decimals.more': 'Mehr Nachkommastellen',
  'settings.angleUnit': 'Winkelmaß',
  'settings.angleUnit.degrees': 'Grad',
  'settings.angleUnit.radians': 'Bogenmaß',
  'settings.pi': 'Wert von π',
  'settings.pi.description':
    'Für Längen, Flächen und Volumen. Wähle den Wert, mit dem dein Buch rechnet.',
  'settings.pi.exact': 'Exakt',
  'settings.display': 'Anzeige',
  'settings.language': 'Sprache',
  'settings.language.system': 'Wie das Gerät',
  'settings.theme': 'Design',
  'settings.theme.system': 'System',
  'settings.theme.light': 'Hell',
  'settings.theme.dark': 'Dunkel',
  'settings.data': 'Deine Daten',
  'settings.deleteAll': 'Alle Daten löschen',
  'settings.deleteAll.question': 'Alle Daten löschen?',
  'settings.deleteAll.warning':
    'Deine gespeicherten Lösungen, der Verlauf, die Favoriten, die letzten Eingaben und die Einstellungen werden von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  'settings.deleteAll.confirm': 'Alles löschen',
  'settings.deleteAll.done': 'Alle Daten gelöscht',
  'settings.about': 'Über die App',
  'settings.about.version': 'Chalkstep, Version {{version}}',
  'settings.about.privacy':
    'Nichts verlässt dein Gerät. Chalkstep funktioniert offline, braucht kein Konto und sammelt keine Daten.',
  'settings.licenses': 'Lizenzen für Schriften und Symbole',
};
