import type { topics as english } from '../en/topics';
import type { Translation } from '../types';

export const topics: Translation<typeof english> = {
  'topics.favorites': 'Favoriten',
  'topics.favorite': 'Favorit: {{name}}',
  'topics.solverCount_one': '{{count}} Rechner',
  'topics.solverCount_other': '{{count}} Rechner',
  'search.label': 'Thema oder Gleichung',
  'search.resultCount_one': '{{count}} Treffer',
  'search.resultCount_other': '{{count}} Treffer',
  'search.noResults.title': 'Kein Rechner gefunden',
  'search.noResults.text':
    'Suche nach einer Figur oder einem Thema, zum Beispiel Kegel, Steigung oder ggT.',
  'search.browseTopics': 'Alle Themen ansehen',
  'search.convertUnits': 'Einheiten umrechnen',
  'search.severalUnknowns':
    'Für diese Aufgabe mit mehreren Unbekannten gibt es keinen Rechner: {{letters}}.',
  'search.solve': 'Schritt für Schritt lösen',
  'search.equationHint':
    'Gib eine vollständige lineare oder quadratische Gleichung oder Ungleichung ein, etwa 2x\u00a0+\u00a03\u00a0=\u00a07. Trenne die beiden Gleichungen eines Systems mit einem Semikolon.',
  'search.planeFigureKeywords': 'Fläche, Flächeninhalt, Umfang',
  'search.converterKeywords':
    'Einheiten, Maßeinheiten, umrechnen, Umrechnung, Umrechner, umwandeln',
  'search.solidKeywords': 'Volumen, Rauminhalt, Oberfläche, Oberflächeninhalt, Körper',
  'search.stopWords':
    'der, die, das, den, dem, des, ein, eine, einer, eines, einem, einen, von, vom, wie, was, ist, man, ich, berechne, berechnen, berechnet, bestimme, bestimmen, ausrechnen, Rechner',
  'search.conversionStopWords': 'in, zu, nach, viel, viele, sind, hat',
};
