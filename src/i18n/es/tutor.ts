import type { tutor as english } from '../en/tutor';
import type { Translation } from '../types';

export const tutor: Translation<typeof english> = {
  'check.title': 'Revisar mi respuesta',
  'check.whichAnswer': '¿Qué calculaste?',
  'check.answerName': '{{label}} {{symbol}}',
  'check.yourAnswer': 'Tu respuesta',
  'check.submit': 'Revisar',
  'check.claim.noSolution': 'No hay solución',
  'check.claim.infinite': 'Hay infinitas',
  'check.heading.correct': '¡Correcto!',
  'check.heading.incorrect': 'Todavía no',
  'check.walkThrough': 'Guíame paso a paso',
  'check.showSolution': 'Ver la solución',
  'check.format.number': 'Escribe el valor exacto o un decimal redondeado.',
  'check.format.roots':
    'Escribe todas las soluciones, en cualquier orden, separadas por punto y coma.',
  'check.format.tuple': 'Escribe las coordenadas así: {{example}}.',
  'check.format.points': 'Escribe cada punto como {{example}}, en cualquier orden.',
  'check.format.equation':
    'Escribe una ecuación con las variables {{x}}, {{y}}, en cualquier forma.',
  'check.format.template': 'Escribe tu respuesta en la forma {{example}}.',
  'check.format.set': 'Escribe intervalos o una desigualdad con la incógnita despejada.',
  'check.format.factors': 'Escribe un producto de primos.',
  'check.format.expression': 'Escribe una expresión cuya única letra sea {{variable}}.',
  'check.issue.unsolved': 'Sigue hasta que la incógnita quede despejada.',
  'check.issue.endOrder':
    'El extremo inferior debe ser menor que el superior. Revisa el orden y los signos.',
  'check.issue.closedInfinity':
    'El infinito no es un número, así que ese extremo siempre es abierto.',
  'check.match.exact': 'Tu respuesta coincide exactamente. ¡Muy bien!',
  'check.match.rounded': 'Tu respuesta es correcta con las cifras que escribiste.',
  'check.match.wrongForm':
    'Es equivalente a la respuesta, pero aún no está en esta forma. Sigue transformando.',
  'check.match.wrongUnit':
    'El número parece correcto, pero la unidad no le corresponde. Revisa la unidad.',
  'check.match.overRounded': 'Muy cerca, pero redondeaste demasiado. Escribe el valor exacto.',
  'check.match.nearMiss': 'Muy cerca. Calcula el valor exacto.',
  'check.match.roundingError': 'Muy cerca. Fíjate en cómo redondeaste la última cifra.',
  'check.match.wrongSign':
    'Casi: los números están bien, pero un signo no. Revisa cada signo menos.',
  'check.match.swappedOrder': 'Tienes los números correctos, pero en otro orden.',
  'check.match.wrongConjunction':
    'Cada parte está bien. ¿Una solución debe cumplir las dos condiciones («y») o basta con una («o»)?',
  'check.match.wrongEnds': 'Ya casi. Revisa qué extremos pertenecen al conjunto.',
  'check.match.oppositeSet':
    'Los extremos están bien, pero tomaste el lado contrario. Revisa el sentido de la desigualdad.',
  'check.match.notPrime':
    'El producto está bien, pero no todos los factores son primos. Sigue descomponiendo.',
  'check.match.parallelLine':
    'La dirección está bien, pero tu recta es paralela a la correcta. Revisa el término independiente.',
  'check.match.wrongRadius': 'El centro está bien. Revisa el radio y recuerda que va al cuadrado.',
  'check.match.missingItem': 'Ya tienes una de las dos respuestas. ¿Encuentras la otra?',
  'check.match.extraItem':
    'Tienes la respuesta correcta y algo más que sobra. Sustituye cada valor para ver cuál es.',
  'check.match.partlyRight': 'Una parte está bien. Vuelve a mirar el resto.',
  'check.match.wrong': 'A todos nos pasa. Inténtalo de nuevo o repásalo paso a paso.',
  'check.otherSolution': 'Este problema tiene otra solución más. ¿La encuentras?',
  'check.otherPi':
    'Usaste {{typedPi}}. Chalkstep está configurado con {{settingPi}}, por eso su respuesta es algo distinta. Puedes cambiarlo en Ajustes.',
};
