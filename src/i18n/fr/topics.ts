import type { topics as english } from '../en/topics';
import type { Translation } from '../types';

export const topics: Translation<typeof english> = {
  'topics.favorites': 'Favoris',
  'topics.favorite': 'Favori\u00a0: {{name}}',
  'topics.solverCount_one': '{{count}} outil',
  'topics.solverCount_many': '{{count}} outils',
  'topics.solverCount_other': '{{count}} outils',
  'search.label': 'Mot-clé ou équation',
  'search.resultCount_one': '{{count}} résultat',
  'search.resultCount_many': '{{count}} résultats',
  'search.resultCount_other': '{{count}} résultats',
  'search.noResults.title': 'Aucun outil trouvé',
  'search.noResults.text': 'Essaie le nom d’une figure ou d’une notion, comme cône, pente ou PGCD.',
  'search.browseTopics': 'Voir tous les chapitres',
  'search.convertUnits': 'Convertir des unités',
  'search.severalUnknowns':
    'Chalkstep ne résout pas ce problème à plusieurs inconnues\u00a0: {{letters}}.',
  'search.solve': 'Résoudre pas à pas',
  'search.equationHint':
    'Saisis une équation ou une inéquation complète, du premier ou du second degré, comme 2x\u00a0+\u00a03\u00a0=\u00a07. Pour un système, sépare ses deux équations par un point-virgule.',
  'search.planeFigureKeywords': 'aire, périmètre, surface',
  'search.converterKeywords': 'unités, convertir, convertisseur, conversion',
  'search.solidKeywords': 'volume, aire, surface',
  'search.stopWords':
    'le, la, les, l, un, une, de, du, des, d, comment, quel, quelle, est, on, trouver, calculer, calcul, calculatrice',
  'search.conversionStopWords': 'en, à, vers, dans, combien, font',
};
