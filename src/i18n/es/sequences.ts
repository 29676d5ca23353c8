import type { sequences as english } from '../en/sequences';
import type { Translation } from '../types';

export const sequences: Translation<typeof english> = {
  'sequences.firstTerm': 'Primer término',
  'sequences.difference': 'Diferencia',
  'sequences.ratio': 'Razón',
  'sequences.position': 'Posición',
  'sequences.extraPosition': 'Otra posición',
  'sequences.term': 'Término',
  'sequences.sum': 'Suma',
  'sequences.firstTerms': 'Primeros términos',
  'sequences.generalFormula': 'Término general',
  'sequences.why.difference': 'La diferencia es un término menos el anterior.',
  'sequences.why.ratio': 'La razón es un término dividido entre el anterior.',
  'sequences.why.sameDifference':
    'La diferencia entre cada término y el anterior es siempre la misma, así que la progresión es aritmética.',
  'sequences.why.sameRatio':
    'Cada término es el anterior multiplicado por un mismo número, así que la progresión es geométrica.',
  'sequences.why.arithmeticTerm':
    'Por cada posición después de la primera se suma una vez la diferencia.',
  'sequences.why.arithmeticGap':
    'De un término a otro, la diferencia se suma una vez por cada posición.',
  'sequences.why.arithmeticSum':
    'La suma es el número de términos por la media del primero y el último.',
  'sequences.why.geometricTerm':
    'En cada posición después de la primera se multiplica una vez por la razón.',
  'sequences.why.geometricGap':
    'De un término a otro posterior, se multiplica por la razón una vez en cada posición.',
  'sequences.why.geometricSum':
    'La razón no es 1, así que usa la fórmula de la suma de una progresión geométrica.',
  'sequences.why.constantSum': 'Con razón 1, todos los términos son iguales al primero.',
  'sequences.why.seriesSum':
    'Con una razón entre −1 y 1, los términos se acercan a 0 y la serie converge a esta suma.',
  'sequences.why.generalFormula': 'Para el término general, deja {{symbol}} como letra.',
  'sequences.error.zero': 'En una progresión geométrica, ni los términos ni la razón pueden ser 0.',
  'sequences.error.zeroSum':
    'La suma de una serie geométrica no puede ser 0, porque su primer término no es 0.',
  'sequences.error.diverges':
    'La razón no está estrictamente entre −1 y 1, así que la serie diverge y no tiene suma.',
  'sequences.error.noRatio':
    'Ninguna razón real sirve: dos términos separados por un número par de posiciones deben tener el mismo signo.',
  'sequences.error.notATerm':
    'Este valor no es un término de la progresión: no aparece en ninguna posición.',
  'sequences.error.noPosition':
    'La posición debe ser un número entero mayor o igual que 1 que dé exactamente este valor, con su signo. No hay ninguno.',
  'sequences.error.repeatedTerm':
    'Esta progresión repite ese valor sin fin, así que no tiene una posición única.',
  'sequences.error.samePosition':
    'Un solo término no determina una progresión. Indica dos posiciones distintas.',
  'sequences.error.cancellingTerms':
    'Con razón −1, un número par de términos siempre suma 0, así que la suma no permite hallar el primer término.',
  'sequences.error.positionLimit': 'La posición puede ser como máximo 10^15.',
  'sequences.error.notArithmetic':
    'Estos términos no forman una progresión aritmética. Con la misma diferencia, sería {{term}}.',
  'sequences.error.notGeometric':
    'Estos términos no forman una progresión geométrica. Con la misma razón, sería {{term}}.',
};
