import type { planner as english } from '../../en/geometry/planner';
import type { Translation } from '../../types';

export const planner: Translation<typeof english> = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Despeja {{symbol}}.',
  'planner.step.positiveRoot':
    'Despeja {{symbol}}. La raíz puede tener cualquiera de los dos signos; toma la positiva.',
  'planner.step.negativeRoot':
    'Despeja {{symbol}}. La raíz puede tener cualquiera de los dos signos; toma la negativa.',
  'planner.step.angleFromRatio': 'Halla el ángulo a partir del valor de {{ratio}}.',
  'planner.step.obtuseSine': 'Un ángulo y su suplementario tienen el mismo seno. Toma el obtuso.',
  'planner.step.obtuseTangent': 'La tangente es negativa, así que el ángulo es obtuso.',
  'planner.step.cofunction':
    'Los cuadrados del seno y del coseno suman 1. Úsalo para mantener el valor exacto.',
  'planner.step.obtuseCosine':
    'Los cuadrados del seno y del coseno suman 1. El ángulo es obtuso, así que su coseno es negativo.',
  'planner.step.putInValues': 'Sustituye los valores conocidos. Solo falta hallar {{symbol}}.',
  'planner.step.putInAll': 'Sustituye lo que ya tienes, de modo que solo falte hallar {{symbol}}.',
  'planner.step.isolate': 'Simplifica la ecuación hasta despejar {{symbol}}.',
  'planner.step.squareAndIsolate':
    'Eleva ambos lados al cuadrado y simplifica hasta despejar {{symbol}}.',
  'planner.step.collect':
    'Quita los paréntesis y denominadores que haya, y pasa todos los términos a un lado.',
  'planner.step.squareAndCollect':
    'Eleva ambos lados al cuadrado, desarrolla y pasa todos los términos a un lado.',
  'planner.step.discriminant': 'Es una ecuación cuadrática en {{symbol}}. Halla su discriminante.',
  'planner.step.quadraticPlus': 'Usa la fórmula general con el signo más.',
  'planner.step.quadraticMinus': 'Usa la fórmula general con el signo menos.',
  'planner.step.takeRoot': 'Saca la raíz. Una longitud es positiva.',
  'planner.step.numeric':
    'Las fórmulas habituales no resuelven esta ecuación, así que resuélvela numéricamente: ajusta el valor hasta que los dos lados coincidan.',
  'planner.step.numericExact':
    'Las fórmulas habituales no resuelven esta ecuación, así que resuélvela numéricamente. Al sustituir el valor se ve que es exacto.',
  'planner.step.roundCount':
    'Los datos están redondeados, así que toma el número entero más cercano.',
  'planner.step.drop':
    'El otro valor, {{result}}, no tiene sentido en el problema, así que descártalo.',
  'planner.step.dropByRule': 'Descarta el otro valor, {{result}}. {{reason}}',
  'planner.step.dropSwapped':
    'El otro valor, {{result}}, da la misma figura con los nombres intercambiados.',
  'planner.error.positive': 'Escribe un valor mayor que 0.',
  'planner.error.count': 'Escribe un número entero mayor o igual que 1.',
  'planner.error.angle': 'Escribe un ángulo mayor que {{min}} y menor que {{max}}.',
  'planner.error.derivedPositive':
    'No existe esa figura. Estos valores dan {{result}}, pero debe ser mayor que 0.',
  'planner.error.derivedCount':
    'No existe esa figura. Estos valores dan {{result}}, pero debe ser un número entero.',
  'planner.error.derivedAngle':
    'No existe esa figura. Estos valores dan {{result}}, pero ese ángulo debe estar entre {{min}} y {{max}}.',
  'planner.error.ratio':
    'Estos valores dan {{result}}, pero ningún ángulo tiene un seno o un coseno mayor que 1 o menor que −1.',
  'planner.error.noRoot':
    'No existe esa figura. Con estos datos, ningún valor posible de {{symbol}} cumple {{formula}}.',
  'planner.error.tooThin':
    'Estos valores dan {{result}}, así que la figura queda aplastada o es demasiado estrecha para calcularla.',
  'planner.error.contradiction': 'Estos valores se contradicen: no cumplen {{formula}}.',
  'planner.error.clash': 'No concuerda con los demás valores, que dan {{result}}.',
  'figure.error.addOneOf': 'Faltan datos. Añade uno de estos: {{symbols}}.',
  'figure.error.addMore': 'Faltan datos. Completa más valores.',
  'figure.note.addOneOf':
    'Estos valores no determinan toda la figura. Bastaría con uno de estos: {{symbols}}.',
  'figure.note.addMore':
    'Estos valores no determinan toda la figura. Para el resto hacen falta más datos.',
  'figure.note.agrees': 'Los demás valores dan {{result}}, que coincide con lo que escribiste.',
  'figure.note.pi': 'Calculado con {{value}} en lugar de {{pi}}, como elegiste en Ajustes.',
};
