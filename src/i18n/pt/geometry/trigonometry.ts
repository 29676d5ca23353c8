import type { trigonometry as english } from '../../en/geometry/trigonometry';
import type { Translation } from '../../types';

export const trigonometry: Translation<typeof english> = {
  'trigonometry.ratio.sin': 'Seno',
  'trigonometry.ratio.cos': 'Cosseno',
  'trigonometry.ratio.tan': 'Tangente',
  'trigonometry.ratio.cot': 'Cotangente',
  'trigonometry.quadrant': 'Quadrante',
  'trigonometry.quadrantName': 'quadrante {{numeral}}',
  'trigonometry.legs': 'Dois catetos',
  'trigonometry.oppositeLeg': 'Cateto oposto',
  'trigonometry.adjacentLeg': 'Cateto adjacente',
  'trigonometry.undefined': 'não existe',
  'trigonometry.why.wholeTurns':
    'Voltas completas não mudam nada, então reduza o ângulo à primeira volta.',
  'trigonometry.why.referenceAngle':
    'O ângulo termina no quadrante {{numeral}}. Encontre o ângulo agudo que ele forma com o eixo x.',
  'trigonometry.why.compoundAngle':
    'Escreva {{split}} e use a fórmula da soma ou da diferença de arcos.',
  'trigonometry.why.sin':
    'O seno é a ordenada do ponto do ângulo no ciclo trigonométrico: positivo acima do eixo x e negativo abaixo dele.',
  'trigonometry.why.cos':
    'O cosseno é a abscissa desse ponto: positivo à direita do eixo y e negativo à esquerda.',
  'trigonometry.why.tan': 'A tangente é o seno dividido pelo cosseno.',
  'trigonometry.why.cot': 'A cotangente é o cosseno dividido pelo seno.',
  'trigonometry.why.undefined': 'Aqui {{zero}}, então esse quociente não está definido.',
  'trigonometry.why.identity':
    'O ponto do ângulo está no ciclo trigonométrico, então o teorema de Pitágoras dá a relação fundamental.',
  'trigonometry.why.positiveRoot':
    'Isole {{ratio}}. No quadrante {{numeral}}, use a raiz positiva.',
  'trigonometry.why.negativeRoot':
    'Isole {{ratio}}. No quadrante {{numeral}}, use a raiz negativa.',
  'trigonometry.why.acuteAngle':
    'A função inversa, aplicada ao valor sem sinal, dá o ângulo com o eixo x.',
  'trigonometry.why.placeInQuadrant':
    'Meça esse ângulo a partir do eixo x, em direção ao quadrante {{numeral}}.',
  'trigonometry.error.range': 'O seno e o cosseno devem ficar entre −1 e 1.',
  'trigonometry.error.notNegative':
    'No quadrante {{numeral}}, o valor de {{ratio}} não pode ser negativo.',
  'trigonometry.error.notPositive':
    'No quadrante {{numeral}}, o valor de {{ratio}} não pode ser positivo.',
};
