import type { algebra as english } from '../en/algebra';
import type { Translation } from '../types';

export const algebra: Translation<typeof english> = {
  'algebra.field.number': 'Número entero',
  'algebra.field.numbers': 'Números enteros',
  'algebra.answer.gcd': 'Máximo común divisor',
  'algebra.answer.lcm': 'Mínimo común múltiplo',
  'algebra.answer.factors': 'Factores primos',
  'algebra.answer.divisorCount': 'Número de divisores',
  'algebra.error.tooLarge': 'El valor absoluto de un número no puede superar {{limit}}.',
  'algebra.error.allZero': 'Al menos uno de los números debe ser distinto de 0.',
  'algebra.error.belowTwo': 'Solo los enteros a partir de 2 tienen factores primos.',
  'algebra.factor.one': 'El número 1 no tiene factores primos.',
  'algebra.factor.prime': '{{integer}} es primo: solo es divisible por 1 y por sí mismo.',
  'algebra.factor.product': 'Escribe {{integer}} como producto de primos.',
  'algebra.factor.ladder':
    'Divide entre el menor primo que dé una división exacta. Repite hasta llegar a 1.',
  'algebra.factor.collect':
    'El número es el producto de los primos de la derecha. Escribe los primos repetidos como potencia.',
  'algebra.factor.countDivisors':
    'En un divisor, cada primo aparece desde 0 veces hasta tantas como indica su exponente. Por eso, suma 1 a cada exponente y multiplica.',
  'algebra.gcd.symbol': 'MCD',
  'algebra.gcd.dropSigns':
    'El signo no cambia los divisores ni los múltiplos, así que trabaja con los valores absolutos.',
  'algebra.gcd.skipZero':
    'Todo número divide a 0, así que el MCD solo depende de los demás números.',
  'algebra.gcd.coprime': 'Ningún primo aparece en todos los números, así que el MCD es 1.',
  'algebra.gcd.lowestPowers':
    'Para el MCD, toma los factores primos comunes con su menor exponente.',
  'algebra.lcm.symbol': 'mcm',
  'algebra.lcm.zero': 'El único múltiplo de 0 es 0, así que el mcm es 0.',
  'algebra.lcm.one': 'No hay factores primos que tomar, así que el mcm es 1.',
  'algebra.lcm.highestPowers':
    'Para el mcm, toma los factores primos comunes y no comunes con su mayor exponente.',
  'algebra.euclid.start':
    'Comprueba con el algoritmo de Euclides. Divide {{larger}} entre {{smaller}} y, después, cada divisor entre su resto. El divisor que da resto 0 es su MCD.',
  'algebra.euclid.continue':
    'Haz lo mismo con ese resultado y el número siguiente: {{larger}} y {{smaller}}.',
};
