import type { trigonometry as english } from '../../en/geometry/trigonometry';
import type { Translation } from '../../types';

export const trigonometry: Translation<typeof english> = {
  'trigonometry.ratio.sin': 'Seno',
  'trigonometry.ratio.cos': 'Coseno',
  'trigonometry.ratio.tan': 'Tangente',
  'trigonometry.ratio.cot': 'Cotangente',
  'trigonometry.quadrant': 'Cuadrante',
  'trigonometry.quadrantName': 'cuadrante {{numeral}}',
  'trigonometry.legs': 'Dos catetos',
  'trigonometry.oppositeLeg': 'Cateto opuesto',
  'trigonometry.adjacentLeg': 'Cateto adyacente',
  'trigonometry.undefined': 'no está definida',
  'trigonometry.why.wholeTurns':
    'Las vueltas completas no cambian nada, así que reduce el ángulo a la primera vuelta.',
  'trigonometry.why.referenceAngle':
    'El ángulo termina en el cuadrante {{numeral}}. Halla el ángulo agudo que forma con el eje x.',
  'trigonometry.why.compoundAngle':
    'Escribe {{split}} y usa la fórmula de la suma o la diferencia de ángulos.',
  'trigonometry.why.sin':
    'El seno es la ordenada del punto del ángulo en la circunferencia unitaria: es positivo por encima del eje x y negativo por debajo.',
  'trigonometry.why.cos':
    'El coseno es la abscisa de ese punto: es positivo a la derecha del eje y, y negativo a la izquierda.',
  'trigonometry.why.tan': 'La tangente es el seno dividido entre el coseno.',
  'trigonometry.why.cot': 'La cotangente es el coseno dividido entre el seno.',
  'trigonometry.why.undefined': 'Aquí {{zero}}, así que este cociente no está definido.',
  'trigonometry.why.identity':
    'El punto del ángulo está en la circunferencia unitaria, así que el teorema de Pitágoras da esta identidad.',
  'trigonometry.why.positiveRoot':
    'Despeja {{ratio}}. En el cuadrante {{numeral}}, toma la raíz positiva.',
  'trigonometry.why.negativeRoot':
    'Despeja {{ratio}}. En el cuadrante {{numeral}}, toma la raíz negativa.',
  'trigonometry.why.acuteAngle':
    'La función inversa, aplicada al valor sin signo, da el ángulo con el eje x.',
  'trigonometry.why.placeInQuadrant':
    'Mide ese ángulo desde el eje x hacia el cuadrante {{numeral}}.',
  'trigonometry.error.range': 'El seno y el coseno deben estar entre −1 y 1.',
  'trigonometry.error.notNegative':
    'En el cuadrante {{numeral}}, el valor de {{ratio}} no puede ser negativo.',
  'trigonometry.error.notPositive':
    'En el cuadrante {{numeral}}, el valor de {{ratio}} no puede ser positivo.',
};
