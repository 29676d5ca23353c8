import type { vectors as english } from '../en/vectors';
import type { Translation } from '../types';

export const vectors: Translation<typeof english> = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Punto',
  'vectors.label.startPoint': 'Origen',
  'vectors.label.endPoint': 'Extremo',
  'vectors.label.vector': 'Vector',
  'vectors.label.multiplier': 'Escalar',
  'vectors.label.length': 'Módulo',
  'vectors.label.unitVector': 'Vector unitario',
  'vectors.label.direction': 'Dirección',
  'vectors.label.sum': 'Suma',
  'vectors.label.difference': 'Diferencia',
  'vectors.label.angle': 'Ángulo',
  'vectors.label.projection': 'Proyección de u sobre v',

  'vectors.answer.noDirection': 'No existe: el vector nulo no tiene dirección',
  'vectors.error.lengthNotPositive': 'El módulo debe ser mayor que cero.',

  'vectors.step.sum': 'Para sumar dos vectores, suma sus componentes correspondientes.',
  'vectors.step.difference': 'Para restar dos vectores, resta sus componentes correspondientes.',
  'vectors.step.multiple': 'Multiplica cada componente de {{vector}} por el escalar {{factor}}.',
  'vectors.step.between':
    'Para hallar el vector que va desde {{start}} hasta {{end}}, resta a las coordenadas del extremo las del origen.',
  'vectors.step.length':
    'Las componentes de {{vector}} son perpendiculares, así que el teorema de Pitágoras da su módulo.',
  'vectors.step.unitVector':
    'Divide cada componente de {{vector}} entre su módulo. Así obtienes un vector unitario con la misma dirección y el mismo sentido.',
  'vectors.step.alongX':
    'El vector está sobre el eje x. Su dirección se mide en sentido antihorario desde el semieje x positivo.',
  'vectors.step.alongY':
    'El vector está sobre el eje y. Su dirección se mide en sentido antihorario desde el semieje x positivo.',
  'vectors.step.directionUpRight':
    'La dirección es el ángulo desde el semieje x positivo. Su tangente es la componente y dividida entre la componente x.',
  'vectors.step.directionLeft':
    'La dirección es el ángulo desde el semieje x positivo. El vector apunta a la izquierda, así que suma {{offset}} al arcotangente.',
  'vectors.step.directionDownRight':
    'La dirección es el ángulo desde el semieje x positivo. Aquí el arcotangente es negativo, así que suma {{offset}}.',
  'vectors.step.horizontalComponent':
    'El coseno de la dirección indica qué parte del módulo corresponde al eje x.',
  'vectors.step.verticalComponent':
    'El seno de la dirección indica qué parte del módulo corresponde al eje y.',
  'vectors.step.dotProduct':
    'Para el producto escalar, multiplica las componentes correspondientes y suma los productos.',
  'vectors.step.perpendicular':
    'El producto escalar es cero, así que los vectores son perpendiculares.',
  'vectors.step.cosine':
    'El producto escalar dividido entre el producto de los módulos es el coseno del ángulo que forman los vectores.',
  'vectors.step.arccosine': 'El arcocoseno da el ángulo.',
  'vectors.step.projectionFactor':
    'La proyección de {{first}} sobre {{second}} es un múltiplo de {{second}}. El factor es el producto escalar dividido entre el cuadrado del módulo de {{second}}.',
  'vectors.step.projection': 'Multiplica {{second}} por este factor para obtener la proyección.',
  'vectors.step.determinant':
    'Escribe el producto vectorial como un determinante: primero los vectores unitarios de los ejes y después una fila por cada vector.',
  'vectors.step.minor':
    'Tapa la fila y la columna de {{unit}}. El determinante que queda da su componente.',
  'vectors.step.negatedMinor':
    'Tapa la fila y la columna de {{unit}}. Los signos se alternan, así que este determinante lleva un signo menos.',
  'vectors.step.crossProduct':
    'Reúne las tres componentes. El resultado es perpendicular a los dos vectores.',
  'vectors.step.zeroCrossProduct':
    'Las tres componentes son cero, así que uno de los vectores es múltiplo del otro.',
  'vectors.step.noUnitVector':
    'No se puede dividir entre un módulo cero, así que el vector nulo no tiene vector unitario.',
  'vectors.step.noDirection':
    'El vector nulo no apunta a ninguna parte, así que no tiene dirección.',
  'vectors.step.noAngle':
    'El vector nulo no tiene dirección, así que no forma ángulo con otro vector.',
  'vectors.step.noProjection':
    'El vector nulo no tiene dirección, así que no se puede proyectar nada sobre él.',
};
