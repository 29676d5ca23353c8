import type { sequences as english } from '../en/sequences';
import type { Translation } from '../types';

export const sequences: Translation<typeof english> = {
  'sequences.firstTerm': 'Pierwszy wyraz',
  'sequences.difference': 'Różnica',
  'sequences.ratio': 'Iloraz',
  'sequences.position': 'Numer wyrazu',
  'sequences.extraPosition': 'Numer innego wyrazu',
  'sequences.term': 'Wyraz',
  'sequences.sum': 'Suma',
  'sequences.firstTerms': 'Początkowe wyrazy',
  'sequences.generalFormula': 'Wzór ogólny',
  'sequences.why.difference': 'Różnica ciągu to dowolny wyraz minus wyraz poprzedni.',
  'sequences.why.ratio': 'Iloraz ciągu to dowolny wyraz podzielony przez wyraz poprzedni.',
  'sequences.why.sameDifference':
    'Każdy wyraz różni się od poprzedniego o tyle samo, więc ciąg jest arytmetyczny.',
  'sequences.why.sameRatio':
    'Każdy wyraz to poprzedni pomnożony przez tę samą liczbę, więc ciąg jest geometryczny.',
  'sequences.why.arithmeticTerm':
    'Każdy wyraz po pierwszym powstaje przez dodanie różnicy do poprzedniego.',
  'sequences.why.arithmeticGap':
    'Od jednego wyrazu do drugiego różnicę dodaje się tyle razy, o ile różnią się ich numery.',
  'sequences.why.arithmeticSum':
    'Suma to liczba wyrazów razy średnia pierwszego i ostatniego wyrazu.',
  'sequences.why.geometricTerm':
    'Każdy wyraz po pierwszym to poprzedni wyraz pomnożony przez iloraz.',
  'sequences.why.geometricGap':
    'Od jednego wyrazu do dalszego mnoży się przez iloraz tyle razy, o ile różnią się ich numery.',
  'sequences.why.geometricSum':
    'Iloraz jest różny od 1, więc skorzystaj ze wzoru na sumę wyrazów ciągu geometrycznego.',
  'sequences.why.constantSum': 'Gdy iloraz wynosi 1, każdy wyraz jest równy pierwszemu.',
  'sequences.why.seriesSum':
    'Gdy iloraz leży między −1 a 1, wyrazy dążą do 0, a szereg jest zbieżny do tej sumy.',
  'sequences.why.generalFormula': 'We wzorze ogólnym zostaw {{symbol}} jako literę.',
  'sequences.error.zero': 'Wyrazy i iloraz ciągu geometrycznego muszą tu być różne od 0.',
  'sequences.error.zeroSum':
    'Suma szeregu geometrycznego nie może być równa 0, bo jego pierwszy wyraz jest różny od 0.',
  'sequences.error.diverges':
    'Wartość bezwzględna ilorazu nie jest mniejsza od 1, więc szereg jest rozbieżny i nie ma sumy.',
  'sequences.error.noRatio':
    'Żaden rzeczywisty iloraz nie pasuje: wyrazy, których numery różnią się o liczbę parzystą, muszą mieć ten sam znak.',
  'sequences.error.notATerm': 'Ta liczba nie jest wyrazem ciągu: nie odpowiada jej żaden numer.',
  'sequences.error.noPosition':
    'Numer wyrazu musi być liczbą całkowitą nie mniejszą niż 1, która daje dokładnie tę wartość wraz z jej znakiem. Takiej liczby nie ma.',
  'sequences.error.repeatedTerm':
    'Ta wartość powtarza się w ciągu bez końca, więc nie ma jednego numeru.',
  'sequences.error.samePosition': 'Jeden wyraz nie wyznacza ciągu. Podaj dwa różne numery wyrazów.',
  'sequences.error.cancellingTerms':
    'Gdy iloraz wynosi −1, suma parzystej liczby wyrazów jest zawsze równa 0, więc nie da się z niej wyznaczyć pierwszego wyrazu.',
  'sequences.error.positionLimit': 'Numer wyrazu nie może przekraczać 10^15.',
  'sequences.error.notArithmetic':
    'Te wyrazy nie tworzą ciągu arytmetycznego. Przy stałej różnicy byłoby {{term}}.',
  'sequences.error.notGeometric':
    'Te wyrazy nie tworzą ciągu geometrycznego. Przy stałym ilorazie byłoby {{term}}.',
};
