import type { vectors as english } from '../en/vectors';
import type { Translation } from '../types';

export const vectors: Translation<typeof english> = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Ponto',
  'vectors.label.startPoint': 'Origem',
  'vectors.label.endPoint': 'Extremidade',
  'vectors.label.vector': 'Vetor',
  'vectors.label.multiplier': 'Escalar',
  'vectors.label.length': 'Módulo',
  'vectors.label.unitVector': 'Vetor unitário',
  'vectors.label.direction': 'Direção',
  'vectors.label.sum': 'Soma',
  'vectors.label.difference': 'Diferença',
  'vectors.label.angle': 'Ângulo',
  'vectors.label.projection': 'Projeção de u sobre v',

  'vectors.answer.noDirection': 'Não existe: o vetor nulo não tem direção',
  'vectors.error.lengthNotPositive': 'O módulo deve ser maior que zero.',

  'vectors.step.sum': 'Para somar dois vetores, some as componentes correspondentes.',
  'vectors.step.difference': 'Para subtrair dois vetores, subtraia as componentes correspondentes.',
  'vectors.step.multiple': 'Multiplique cada componente de {{vector}} pelo escalar {{factor}}.',
  'vectors.step.between':
    'Para o vetor de {{start}} até {{end}}, subtraia as coordenadas da origem das coordenadas da extremidade.',
  'vectors.step.length':
    'As componentes de {{vector}} são perpendiculares, então o teorema de Pitágoras dá o módulo.',
  'vectors.step.unitVector':
    'Divida cada componente de {{vector}} pelo módulo. Assim você obtém um vetor unitário de mesma direção e mesmo sentido.',
  'vectors.step.alongX':
    'O vetor está sobre o eixo x. Sua direção é medida no sentido anti-horário, a partir do semieixo x positivo.',
  'vectors.step.alongY':
    'O vetor está sobre o eixo y. Sua direção é medida no sentido anti-horário, a partir do semieixo x positivo.',
  'vectors.step.directionUpRight':
    'A direção é o ângulo a partir do semieixo x positivo. A tangente dele é a componente y sobre a componente x.',
  'vectors.step.directionLeft':
    'A direção é o ângulo a partir do semieixo x positivo. O vetor aponta para a esquerda, então some {{offset}} ao arco tangente.',
  'vectors.step.directionDownRight':
    'A direção é o ângulo a partir do semieixo x positivo. Aqui o arco tangente é negativo, então some {{offset}}.',
  'vectors.step.horizontalComponent':
    'O cosseno da direção indica que parte do módulo corresponde ao eixo x.',
  'vectors.step.verticalComponent':
    'O seno da direção indica que parte do módulo corresponde ao eixo y.',
  'vectors.step.dotProduct':
    'Para o produto escalar, multiplique as componentes correspondentes e some os produtos.',
  'vectors.step.perpendicular': 'O produto escalar é zero, então os vetores são perpendiculares.',
  'vectors.step.cosine':
    'O produto escalar dividido pelo produto dos módulos é o cosseno do ângulo entre os vetores.',
  'vectors.step.arccosine': 'O arco cosseno dá o ângulo.',
  'vectors.step.projectionFactor':
    'A projeção de {{first}} sobre {{second}} é um múltiplo de {{second}}. O fator é o produto escalar dividido pelo quadrado do módulo de {{second}}.',
  'vectors.step.projection': 'Multiplique {{second}} por esse fator para obter a projeção.',
  'vectors.step.determinant':
    'Escreva o produto vetorial como um determinante: primeiro os vetores unitários dos eixos, depois uma linha para cada vetor.',
  'vectors.step.minor':
    'Cubra a linha e a coluna de {{unit}}. O determinante que sobra dá essa componente.',
  'vectors.step.negatedMinor':
    'Cubra a linha e a coluna de {{unit}}. Os sinais se alternam, então este determinante leva um sinal de menos.',
  'vectors.step.crossProduct':
    'Junte as três componentes. O resultado é perpendicular aos dois vetores.',
  'vectors.step.zeroCrossProduct':
    'As três componentes são zero, então um dos vetores é múltiplo do outro.',
  'vectors.step.noUnitVector':
    'Não se pode dividir por um módulo zero, então o vetor nulo não tem vetor unitário.',
  'vectors.step.noDirection': 'O vetor nulo não aponta para lugar nenhum, então não tem direção.',
  'vectors.step.noAngle': 'O vetor nulo não tem direção, então não forma ângulo com outro vetor.',
  'vectors.step.noProjection':
    'O vetor nulo não tem direção, então nada pode ser projetado sobre ele.',
};
