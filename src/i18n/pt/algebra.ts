import type { algebra as english } from '../en/algebra';
import type { Translation } from '../types';

export const algebra: Translation<typeof english> = {
  'algebra.field.number': 'Número inteiro',
  'algebra.field.numbers': 'Números inteiros',
  'algebra.answer.gcd': 'Máximo divisor comum',
  'algebra.answer.lcm': 'Mínimo múltiplo comum',
  'algebra.answer.factors': 'Fatores primos',
  'algebra.answer.divisorCount': 'Número de divisores',
  'algebra.error.tooLarge': 'O valor absoluto de um número pode ser no máximo {{limit}}.',
  'algebra.error.allZero': 'Pelo menos um dos números deve ser diferente de 0.',
  'algebra.error.belowTwo': 'Só os inteiros a partir de 2 têm fatores primos.',
  'algebra.factor.one': 'O número 1 não tem fatores primos.',
  'algebra.factor.prime': '{{integer}} é primo: só é divisível por 1 e por ele mesmo.',
  'algebra.factor.product': 'Escreva {{integer}} como produto de primos.',
  'algebra.factor.ladder': 'Divida pelo menor primo que dê divisão exata. Repita até chegar a 1.',
  'algebra.factor.collect':
    'O número é o produto dos primos da direita. Escreva os primos repetidos como potência.',
  'algebra.factor.countDivisors':
    'Em um divisor, cada primo aparece de 0 vezes até o número de vezes do seu expoente. Por isso, some 1 a cada expoente e multiplique.',
  'algebra.gcd.symbol': 'MDC',
  'algebra.gcd.dropSigns':
    'O sinal não muda os divisores nem os múltiplos, então use os valores absolutos.',
  'algebra.gcd.skipZero': 'Todo número divide 0, então o MDC depende só dos outros números.',
  'algebra.gcd.coprime': 'Nenhum primo aparece em todos os números, então o MDC é 1.',
  'algebra.gcd.lowestPowers':
    'Para o MDC, use os fatores primos comuns, cada um com o menor expoente.',
  'algebra.lcm.symbol': 'MMC',
  'algebra.lcm.zero': 'O único múltiplo de 0 é 0, então o MMC é 0.',
  'algebra.lcm.one': 'Não há fatores primos, então o MMC é 1.',
  'algebra.lcm.highestPowers':
    'Para o MMC, use os fatores primos comuns e não comuns, cada um com o maior expoente.',
  'algebra.euclid.start':
    'Confira com o algoritmo de Euclides. Divida {{larger}} por {{smaller}} e, depois, cada divisor pelo seu resto. O divisor que deixa resto 0 é o MDC deles.',
  'algebra.euclid.continue':
    'Faça o mesmo com esse resultado e o próximo número: {{larger}} e {{smaller}}.',
};
