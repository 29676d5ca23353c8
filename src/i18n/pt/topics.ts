import type { topics as english } from '../en/topics';
import type { Translation } from '../types';

export const topics: Translation<typeof english> = {
  'topics.favorites': 'Favoritos',
  'topics.favorite': 'Favorito: {{name}}',
  'topics.solverCount_one': '{{count}} calculadora',
  'topics.solverCount_many': '{{count}} calculadoras',
  'topics.solverCount_other': '{{count}} calculadoras',
  'search.label': 'Busque tópico ou equação',
  'search.resultCount_one': '{{count}} resultado',
  'search.resultCount_many': '{{count}} resultados',
  'search.resultCount_other': '{{count}} resultados',
  'search.noResults.title': 'Nada encontrado',
  'search.noResults.text':
    'Tente o nome de uma figura ou de um tópico, como cone, Bhaskara ou MDC.',
  'search.browseTopics': 'Ver todos os tópicos',
  'search.convertUnits': 'Converter unidades',
  'search.severalUnknowns':
    'Nenhuma calculadora aceita este problema com várias incógnitas: {{letters}}.',
  'search.solve': 'Resolver passo a passo',
  'search.equationHint':
    'Digite uma equação ou inequação inteira, do 1º ou do 2º grau, como 2x\u00a0+\u00a03\u00a0=\u00a07. Para um sistema, separe as duas equações com ponto e vírgula.',
  'search.planeFigureKeywords': 'área, perímetro',
  'search.converterKeywords': 'unidades, converter, conversor, conversão, transformar',
  'search.solidKeywords': 'volume, área total, superfície',
  'search.stopWords':
    'o, a, os, as, um, uma, de, do, da, dos, das, como, qual, que, é, se, achar, encontrar, calcular, calcule, calculadora',
  'search.conversionStopWords': 'para, em, quantos, quantas, são, tem',
};
