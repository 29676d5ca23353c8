import type { algebra as english } from '../en/algebra';
import type { Translation } from '../types';

export const algebra: Translation<typeof english> = {
  'algebra.field.number': 'Liczba całkowita',
  'algebra.field.numbers': 'Liczby całkowite',
  'algebra.answer.gcd': 'Największy wspólny dzielnik',
  'algebra.answer.lcm': 'Najmniejsza wspólna wielokrotność',
  'algebra.answer.factors': 'Czynniki pierwsze',
  'algebra.answer.divisorCount': 'Liczba dzielników',
  'algebra.error.tooLarge': 'Wartość bezwzględna liczby nie może przekraczać {{limit}}.',
  'algebra.error.allZero': 'Co najmniej jedna z liczb musi być różna od 0.',
  'algebra.error.belowTwo':
    'Na czynniki pierwsze można rozłożyć tylko liczby całkowite od 2 wzwyż.',
  'algebra.factor.one': 'Liczba 1 nie ma czynników pierwszych.',
  'algebra.factor.prime':
    '{{integer}} to liczba pierwsza: dzieli się tylko przez 1 i przez samą siebie.',
  'algebra.factor.product': 'Zapisz {{integer}} jako iloczyn liczb pierwszych.',
  'algebra.factor.ladder':
    'Podziel przez najmniejszą liczbę pierwszą, która dzieli bez reszty. Powtarzaj, aż zostanie 1.',
  'algebra.factor.collect':
    'Dana liczba to iloczyn liczb pierwszych po prawej stronie kreski. Jednakowe czynniki zapisz jako potęgę.',
  'algebra.factor.countDivisors':
    'W dzielniku każdy czynnik pierwszy może mieć wykładnik od 0 aż do tego z rozkładu. Dodaj więc 1 do każdego wykładnika i pomnóż wyniki.',
  'algebra.gcd.symbol': 'NWD',
  'algebra.gcd.dropSigns':
    'Znak nie zmienia dzielników ani wielokrotności, więc licz na wartościach bezwzględnych.',
  'algebra.gcd.skipZero':
    'Każda z pozostałych liczb jest dzielnikiem 0, więc tylko one decydują o NWD.',
  'algebra.gcd.coprime':
    'Żaden czynnik pierwszy nie występuje we wszystkich liczbach, więc NWD wynosi 1.',
  'algebra.gcd.lowestPowers':
    'Aby obliczyć NWD, weź czynniki pierwsze wspólne dla wszystkich liczb, każdy w najniższej potędze.',
  'algebra.lcm.symbol': 'NWW',
  'algebra.lcm.zero': 'Jedyną wielokrotnością 0 jest 0, więc NWW wynosi 0.',
  'algebra.lcm.one': 'Nie ma żadnych czynników pierwszych, więc NWW wynosi 1.',
  'algebra.lcm.highestPowers':
    'Aby obliczyć NWW, weź wszystkie występujące czynniki pierwsze, każdy w najwyższej potędze.',
  'algebra.euclid.start':
    'Sprawdź algorytmem Euklidesa. Podziel {{larger}} przez {{smaller}}, a potem każdy dzielnik przez otrzymaną resztę. Dzielnik, który nie zostawia reszty, to NWD.',
  'algebra.euclid.continue':
    'Zrób to samo z tym wynikiem i następną liczbą: {{larger}} i {{smaller}}.',
};
