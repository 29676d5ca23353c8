import type { algebra as english } from '../en/algebra';
import type { Translation } from '../types';

export const algebra: Translation<typeof english> = {
  'algebra.field.number': 'Ganze Zahl',
  'algebra.field.numbers': 'Ganze Zahlen',
  'algebra.answer.gcd': 'Größter gemeinsamer Teiler',
  'algebra.answer.lcm': 'Kleinstes gemeinsames Vielfaches',
  'algebra.answer.factors': 'Primfaktoren',
  'algebra.answer.divisorCount': 'Anzahl der Teiler',
  'algebra.error.tooLarge': 'Der Betrag einer Zahl darf höchstens {{limit}} sein.',
  'algebra.error.allZero': 'Mindestens eine der Zahlen muss ungleich 0 sein.',
  'algebra.error.belowTwo': 'Nur ganze Zahlen ab 2 haben Primfaktoren.',
  'algebra.factor.one': 'Die Zahl 1 hat keine Primfaktoren.',
  'algebra.factor.prime':
    '{{integer}} ist eine Primzahl: Sie ist nur durch 1 und sich selbst teilbar.',
  'algebra.factor.product': 'Schreibe {{integer}} als Produkt von Primzahlen.',
  'algebra.factor.ladder':
    'Teile durch die kleinste Primzahl, bei der kein Rest bleibt. Wiederhole das, bis 1 übrig ist.',
  'algebra.factor.collect':
    'Die Zahl ist das Produkt der Primzahlen auf der rechten Seite. Schreibe gleiche Faktoren als Potenz.',
  'algebra.factor.countDivisors':
    'In einem Teiler kann jede Primzahl von 0-mal bis so oft vorkommen, wie ihr Exponent angibt. Addiere also 1 zu jedem Exponenten und multipliziere.',
  'algebra.gcd.symbol': 'ggT',
  'algebra.gcd.dropSigns':
    'Das Vorzeichen ändert weder Teiler noch Vielfache. Rechne also mit den Beträgen.',
  'algebra.gcd.skipZero':
    'Jede Zahl ist ein Teiler von 0, also bestimmen nur die anderen Zahlen den ggT.',
  'algebra.gcd.coprime': 'Kein Primfaktor kommt in allen Zahlen vor, also ist der ggT 1.',
  'algebra.gcd.lowestPowers':
    'Nimm für den ggT die Primfaktoren, die in allen Zahlen vorkommen, jeweils in der niedrigsten Potenz.',
  'algebra.lcm.symbol': 'kgV',
  'algebra.lcm.zero': 'Das einzige Vielfache von 0 ist 0, also ist das kgV 0.',
  'algebra.lcm.one': 'Es gibt keine Primfaktoren, also ist das kgV 1.',
  'algebra.lcm.highestPowers':
    'Nimm für das kgV jeden vorkommenden Primfaktor, jeweils in der höchsten Potenz.',
  'algebra.euclid.start':
    'Prüfe mit dem euklidischen Algorithmus. Teile {{larger}} durch {{smaller}}, dann jeden Divisor durch seinen Rest. Der Divisor, bei dem kein Rest bleibt, ist der ggT.',
  'algebra.euclid.continue':
    'Verfahre genauso mit diesem Ergebnis und der nächsten Zahl: {{larger}} und {{smaller}}.',
};
