import type { topics as english } from '../en/topics';
import type { Translation } from '../types';

export const topics: Translation<typeof english> = {
  'topics.favorites': 'Ulubione',
  'topics.favorite': 'Ulubione: {{name}}',
  'topics.solverCount_one': '{{count}} kalkulator',
  'topics.solverCount_few': '{{count}} kalkulatory',
  'topics.solverCount_many': '{{count}} kalkulatorów',
  'topics.solverCount_other': '{{count}} kalkulatora',
  'search.label': 'Szukaj lub wpisz równanie',
  'search.resultCount_one': '{{count}} wynik',
  'search.resultCount_few': '{{count}} wyniki',
  'search.resultCount_many': '{{count}} wyników',
  'search.resultCount_other': '{{count}} wyniku',
  'search.noResults.title': 'Nie znaleziono kalkulatora',
  'search.noResults.text': 'Wpisz nazwę figury lub tematu, np. stożek, delta albo NWD.',
  'search.browseTopics': 'Wszystkie tematy',
  'search.convertUnits': 'Przelicz jednostki',
  'search.severalUnknowns':
    'Żaden kalkulator nie rozwiązuje tego zadania z kilkoma niewiadomymi: {{letters}}.',
  'search.solve': 'Rozwiąż krok po kroku',
  'search.equationHint':
    'Wpisz całe równanie lub nierówność pierwszego albo drugiego stopnia, np. 2x\u00a0+\u00a03\u00a0=\u00a07. Dwa równania układu oddziel średnikiem.',
  'search.planeFigureKeywords': 'pole, obwód',
  'search.converterKeywords':
    'jednostki, jednostek, przelicz, przelicznik, przeliczanie, zamień, zamiana',
  'search.solidKeywords': 'objętość, pole powierzchni, bryła',
  'search.stopWords':
    'jak, co, to, ile, jest, wynosi, na, w, z, się, wzór, oblicz, obliczyć, policzyć, wyznacz, wyznaczyć, znajdź, kalkulator',
  'search.conversionStopWords': 'do, ma',
};
