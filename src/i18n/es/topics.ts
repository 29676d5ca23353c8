import type { topics as english } from '../en/topics';
import type { Translation } from '../types';

export const topics: Translation<typeof english> = {
  'topics.favorites': 'Favoritos',
  'topics.favorite': 'Favorito: {{name}}',
  'topics.solverCount_one': '{{count}} calculadora',
  'topics.solverCount_many': '{{count}} calculadoras',
  'topics.solverCount_other': '{{count}} calculadoras',
  'search.label': 'Busca un tema o ecuación',
  'search.resultCount_one': '{{count}} resultado',
  'search.resultCount_many': '{{count}} resultados',
  'search.resultCount_other': '{{count}} resultados',
  'search.noResults.title': 'Sin resultados',
  'search.noResults.text':
    'Prueba con el nombre de una figura o un tema, como cono, pendiente o MCD.',
  'search.browseTopics': 'Ver todos los temas',
  'search.convertUnits': 'Convertir unidades',
  'search.severalUnknowns':
    'Ninguna calculadora admite este problema con varias incógnitas: {{letters}}.',
  'search.solve': 'Resolver paso a paso',
  'search.equationHint':
    'Escribe una ecuación o inecuación completa, lineal o cuadrática, como 2x\u00a0+\u00a03\u00a0=\u00a07. Para un sistema, separa sus dos ecuaciones con punto y coma.',
  'search.planeFigureKeywords': 'área, perímetro, superficie',
  'search.converterKeywords': 'unidades, convertir, conversor, conversión, pasar',
  'search.solidKeywords': 'volumen, área total, superficie',
  'search.stopWords':
    'el, la, los, las, un, una, de, del, cómo, qué, cuál, es, se, hallar, sacar, calcular, calcula, calculadora',
  'search.conversionStopWords': 'a, en, cuántos, cuántas, son, hay, tiene',
};
