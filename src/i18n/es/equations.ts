import type { equations as english } from '../en/equations';
import type { Translation } from '../types';

export const equations: Translation<typeof english> = {
  'polynomial.unknownInDenominator': 'Esta calculadora no admite incógnitas en un denominador.',
  'polynomial.unknownUnderRoot':
    'Esta calculadora no admite incógnitas bajo una raíz ni con exponente fraccionario.',
  'polynomial.unknownInExponent': 'Esta calculadora no admite incógnitas en un exponente.',
  'polynomial.zeroExponent': 'El exponente de una incógnita debe ser un entero positivo.',
  'polynomial.tooManyTerms':
    'Al desarrollar quedan demasiados términos. El límite es de {{limit}} en cada lado.',
  'polynomial.degreeTooHigh':
    'Una potencia de la incógnita es demasiado alta. Chalkstep resuelve problemas de primer y segundo grado.',

  'equations.refusal.noEqualsSign': 'Una ecuación necesita un signo igual entre sus dos lados.',
  'equations.refusal.severalSigns':
    'Una ecuación tiene un solo signo igual y ningún signo de desigualdad.',
  'equations.refusal.noInequalitySign': 'Una inecuación necesita uno de los signos <, ≤, > o ≥.',
  'equations.refusal.inequalitySigns':
    'Una inecuación tiene uno o dos de los signos <, ≤, > y ≥, y ningún signo igual.',
  'equations.refusal.noUnknown': 'No hay ninguna incógnita que despejar. Usa una letra, como x.',
  'equations.refusal.severalUnknowns':
    'Esta calculadora admite una sola incógnita, y aquí hay varias: {{letters}}.',
  'equations.refusal.notInXAndY': 'Escribe la ecuación solo con x e y, sin {{letters}}.',
  'equations.refusal.degree':
    'Esto es de grado {{degree}}. Chalkstep resuelve problemas de primer y segundo grado.',
  'equations.refusal.doubleNotLinear':
    'Una inecuación doble debe ser lineal. Resuelve sus dos partes por separado.',
  'equations.refusal.parameterLetters':
    'Escribe la ecuación con la incógnita x y otra letra como parámetro.',
  'equations.refusal.caseDegree':
    'Los casos dependen de una ecuación de grado {{degree}} en el parámetro, y esta calculadora no la resuelve.',
  'equations.refusal.notParabola':
    'No es una función cuadrática. Escribe una como y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'Con a = 0 la función es constante, así que su gráfica no es una parábola.',
  'equations.refusal.sameX':
    'Los puntos {{first}} y {{second}} tienen la misma x. Cada punto necesita una x distinta.',
  'equations.refusal.notLine': 'No es la ecuación de una recta. Escribe una como 2x − 3y = 6.',
  'equations.refusal.zeroLine': 'Si A y B son cero, no es la ecuación de una recta.',
  'equations.refusal.notLinear':
    'Esta ecuación no es lineal: tiene una potencia o un producto de incógnitas.',
  'equations.refusal.tooManyInSystem':
    'Esta calculadora admite dos incógnitas, y aquí hay más: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'Un sistema necesita dos incógnitas, como x e y.',

  'equations.redirect.linear-equation': 'Es lineal; usa «Ecuación lineal».',
  'equations.redirect.quadratic-equation': 'Es cuadrática; usa «Ecuación cuadrática».',
  'equations.redirect.linear-inequality': 'Es una inecuación lineal; usa «Inecuación lineal».',
  'equations.redirect.quadratic-inequality':
    'Es una inecuación cuadrática; usa «Inecuación cuadrática».',
  'equations.redirect.linear-parameter':
    'Es lineal en x y tiene otra letra; usa «Ecuación lineal con parámetro».',
  'equations.redirect.quadratic-parameter':
    'Es cuadrática en x y tiene otra letra; usa «Ecuación cuadrática con parámetro».',
  'equations.redirect.linear-standard-form':
    'Tiene dos incógnitas y describe una recta; usa «Recta en forma general».',
  'equations.redirect.linear-slope-intercept':
    'Esta función es lineal; usa «Recta en forma explícita».',
  'equations.redirect.quadratic-standard-form':
    'Tiene dos incógnitas y describe una parábola; usa «Parábola en forma general».',
  'equations.redirect.circle-general-form':
    'Tiene dos incógnitas y la forma de la ecuación de una circunferencia; usa «Circunferencia en forma general».',

  'equations.status.noSolution': 'No hay solución.',
  'equations.status.allReals': 'Todo número real es solución.',
  'equations.status.inconsistentSystem': 'Este sistema no tiene solución.',
  'equations.status.dependentSystem':
    'Este sistema tiene infinitas soluciones: todos los puntos de una recta.',
  'equations.status.everyPair': 'Cualquier par de números es solución de este sistema.',
  'equations.status.collinearPoints': 'Los puntos están alineados; no existe la parábola.',
  'equations.status.levelWithVertex':
    'El punto está a la altura del vértice; no existe la parábola.',
  'equations.status.noRealRoots': 'Esta ecuación no tiene raíces reales.',

  'equations.mode.coefficients': 'Coeficientes',
  'equations.mode.text': 'Escribir',
  'equations.mode.bothSides': 'Ambos lados',
  'equations.mode.vertexPoint': 'Vértice y punto',
  'equations.mode.threePoints': 'Tres puntos',
  'equations.mode.pointSlope': 'Punto y pendiente',
  'equations.method.substitution': 'Sustitución',
  'equations.method.elimination': 'Reducción',
  'equations.method.graph': 'Gráfico',
  'equations.method.determinants': 'Determinantes',
  'equations.method.completingSquare': 'Completar el cuadrado',
  'equations.method.factoring': 'Factorización',
  'equations.relation.less': 'Menor que',
  'equations.relation.lessOrEqual': 'Menor o igual que',
  'equations.relation.greater': 'Mayor que',
  'equations.relation.greaterOrEqual': 'Mayor o igual que',

  'equations.label.coefficient': 'Coeficiente',
  'equations.label.relation': 'Signo de desigualdad',
  'equations.label.equation': 'Ecuación',
  'equations.label.inequality': 'Inecuación',
  'equations.label.parameterEquation': 'Ecuación en x con un parámetro',
  'equations.label.function': 'Función',
  'equations.label.firstEquation': 'Primera ecuación',
  'equations.label.secondEquation': 'Segunda ecuación',
  'equations.label.firstUnknown': 'Primera incógnita',
  'equations.label.secondUnknown': 'Segunda incógnita',
  'equations.label.point': 'Punto',
  'equations.label.vertexCoordinate': 'Coordenada del vértice',
  'equations.label.solution': 'Solución',
  'equations.label.root': 'Raíz',
  'equations.label.solutions': 'Soluciones',
  'equations.label.zeros': 'Ceros',
  'equations.label.standardForm': 'Forma general',
  'equations.label.vertexForm': 'Forma canónica',
  'equations.label.factoredForm': 'Forma factorizada',
  'equations.label.line': 'Recta',
  'equations.label.xIntercept': 'Corte con el eje x',
  'equations.label.yIntercept': 'Corte con el eje y',
  'equations.label.monotonicity': 'Monotonía',
  'equations.label.increasing': 'Creciente',
  'equations.label.decreasing': 'Decreciente',
  'equations.label.constant': 'Constante',
  'equations.label.positive': 'Valores positivos',
  'equations.label.negative': 'Valores negativos',
  'equations.label.range': 'Rango',
  'equations.label.discriminant': 'Discriminante',
  'equations.label.vertex': 'Vértice',
  'equations.label.slope': 'Pendiente',

  'equations.case.two': 'Dos soluciones',
  'equations.case.one': 'Una solución',
  'equations.case.none': 'Sin solución',
  'equations.case.infinite': 'Infinitas soluciones',
  'equations.where.positive': 'positiva para',
  'equations.where.negative': 'negativa para',
  'equations.where.increasing': 'creciente para',
  'equations.where.decreasing': 'decreciente para',
  'equations.value.noFactoredForm': 'no existe, porque no hay raíces reales',
  'equations.value.alongAxis': 'todos los puntos, porque la recta es este eje',
  'equations.value.parallelToAxis': 'no hay, porque la recta es paralela a este eje',
  'equations.value.verticalSlope': 'no tiene, porque la recta es vertical',

  'equations.move.simplifyTerms': 'Opera con los números y los signos de cada término.',
  'equations.move.clearFractions':
    'Multiplica ambos lados por {{factor}} para quitar los denominadores.',
  'equations.move.expandSquare_one':
    'Desarrolla el cuadrado: el cuadrado del primer término, el doble producto de los dos y el cuadrado del segundo.',
  'equations.move.expandSquare_many':
    'Desarrolla cada cuadrado: el cuadrado del primer término, el doble producto de los dos y el cuadrado del segundo.',
  'equations.move.expandSquare_other':
    'Desarrolla cada cuadrado: el cuadrado del primer término, el doble producto de los dos y el cuadrado del segundo.',
  'equations.move.expandPower':
    'La potencia de un paréntesis es el paréntesis multiplicado por sí mismo. Desarróllala.',
  'equations.move.multiplyBrackets':
    'Multiplica los paréntesis: cada término de un factor por cada término del otro.',
  'equations.move.multiplyOut_one': 'Quita el paréntesis con la propiedad distributiva.',
  'equations.move.multiplyOut_many': 'Quita los paréntesis con la propiedad distributiva.',
  'equations.move.multiplyOut_other': 'Quita los paréntesis con la propiedad distributiva.',
  'equations.move.dropAfterMinus_one':
    'Quita el paréntesis. El signo menos que lleva delante cambia todos los signos de dentro.',
  'equations.move.dropAfterMinus_many':
    'Quita los paréntesis. Un signo menos delante de un paréntesis cambia todos los signos de dentro.',
  'equations.move.dropAfterMinus_other':
    'Quita los paréntesis. Un signo menos delante de un paréntesis cambia todos los signos de dentro.',
  'equations.move.dropBracket_one': 'Nada multiplica al paréntesis, así que puedes quitarlo.',
  'equations.move.dropBracket_many': 'Nada multiplica a los paréntesis, así que puedes quitarlos.',
  'equations.move.dropBracket_other': 'Nada multiplica a los paréntesis, así que puedes quitarlos.',
  'equations.move.combine': 'Reduce los términos semejantes.',
  'equations.move.combineInBrackets': 'Reduce los términos semejantes dentro de los paréntesis.',
  'equations.move.simplifyInner':
    'Trabaja de dentro hacia fuera. Primero simplifica aparte el contenido de un paréntesis interior.',
  'equations.move.simplifyNext': 'Simplifica del mismo modo el contenido del siguiente paréntesis.',
  'equations.move.putInnerBack': 'Vuelve a poner el contenido simplificado en su lugar.',
  'equations.move.sort': 'Escribe los términos en el orden habitual.',
  'equations.move.swap': 'Intercambia los lados para tener {{term}} a la izquierda.',
  'equations.move.swapInequality':
    'Intercambia los lados para tener {{term}} a la izquierda. El signo de desigualdad se invierte con ellos.',
  'equations.move.separate':
    'Pasa los términos con {{unknown}} a la izquierda y los números a la derecha. El término que cambia de lado cambia de signo.',
  'equations.move.separateFromOthers':
    'Agrupa los términos con {{unknown}} a la izquierda y los demás a la derecha. El término que cambia de lado cambia de signo.',
  'equations.move.lettersLeft':
    'Pasa las incógnitas a la izquierda y los números a la derecha. El término que cambia de lado cambia de signo.',
  'equations.move.allLeft':
    'Pasa todos los términos a la izquierda para que a la derecha quede cero. El término que cambia de lado cambia de signo.',
  'equations.move.divide': 'Divide ambos lados entre {{divisor}}, el coeficiente de {{term}}.',
  'equations.move.divideByPositive':
    'Divide ambos lados entre {{divisor}}. Al dividir entre un positivo, la desigualdad mantiene su sentido.',
  'equations.move.divideByNegative':
    'Divide ambos lados entre {{divisor}}. Al dividir entre un negativo, la desigualdad cambia de sentido.',
  'equations.move.multiplyToWhole':
    'Multiplica ambos lados por {{factor}} para obtener los coeficientes más simples.',
  'equations.move.reduce': 'Divide ambos lados entre el factor común {{divisor}}.',
  'equations.move.negate':
    'Cambia el signo de todos los términos para que el primero sea positivo.',
  'equations.move.alreadySolved': 'La incógnita {{unknown}} ya está despejada.',
  'equations.cancel.add.left': 'Suma {{term}} en ambos lados para que se cancele a la izquierda.',
  'equations.cancel.add.right': 'Suma {{term}} en ambos lados para que se cancele a la derecha.',
  'equations.cancel.add.middle':
    'Suma {{term}} en las tres partes para que se cancele en el centro.',
  'equations.cancel.subtract.left':
    'Resta {{term}} en ambos lados para que se cancele a la izquierda.',
  'equations.cancel.subtract.right':
    'Resta {{term}} en ambos lados para que se cancele a la derecha.',
  'equations.cancel.subtract.middle':
    'Resta {{term}} en las tres partes para que se cancele en el centro.',
  'equations.double.clearFractions':
    'Multiplica las tres partes por {{factor}} para quitar los denominadores.',
  'equations.double.divideByPositive':
    'Divide las tres partes entre {{divisor}}. Al dividir entre un positivo, las dos desigualdades mantienen su sentido.',
  'equations.double.divideByNegative':
    'Divide las tres partes entre {{divisor}}. Al dividir entre un negativo, las dos desigualdades cambian de sentido.',
  'equations.double.reverse': 'Léela de derecha a izquierda, de menor a mayor.',
  'equations.double.split':
    'Una inecuación doble son dos inecuaciones que deben cumplirse a la vez. Resuélvelas por separado.',
  'equations.double.inFirst': 'Primera inecuación. {{sentence}}',
  'equations.double.inSecond': 'Segunda inecuación. {{sentence}}',
  'equations.double.overlap':
    'Escribe como intervalo los números que cumplen las dos condiciones. El corchete incluye el extremo y el paréntesis lo excluye.',
  'equations.double.noOverlap': 'Ningún número cumple las dos condiciones a la vez.',
  'equations.linear.interval':
    'Escribe estos números como intervalo. El corchete incluye el extremo y el paréntesis lo excluye.',
  'equations.linear.alwaysTrue':
    'Ya no queda {{unknown}}, y lo que se obtiene es verdadero. Por tanto, se cumple para cualquier valor de {{unknown}}.',
  'equations.linear.neverTrue':
    'Ya no queda {{unknown}}, y lo que se obtiene es falso. Por tanto, no se cumple para ningún valor de {{unknown}}.',
  'equations.check': 'Comprueba: sustituye {{unknown}} por {{value}}. Los dos lados dan lo mismo.',

  'equations.discriminant.coefficients': 'Identifica los coeficientes, cada uno con su signo.',
  'equations.discriminant.compute': 'El discriminante indica cuántas raíces reales hay.',
  'equations.discriminant.negative':
    'El discriminante es negativo y no tiene raíz cuadrada real, así que no hay raíces reales.',
  'equations.discriminant.zero': 'El discriminante es cero, así que hay una raíz doble.',
  'equations.discriminant.firstRoot':
    'El discriminante es positivo, así que hay dos raíces. La fórmula general da la primera.',
  'equations.discriminant.secondRoot':
    'El otro signo delante de la raíz cuadrada da la segunda raíz.',
  'equations.discriminant.stableRoot':
    'Para esta raíz, la fórmula habitual resta números casi iguales y pierde cifras. Escrita así, no las pierde.',
  'equations.discriminant.vertex': 'Los mismos números dan el vértice de la parábola.',
  'equations.discriminant.complexPair':
    'En los números complejos, donde {{rule}}, la ecuación tiene este par de raíces.',
  'equations.square.alreadyPerfect':
    'El lado izquierdo es un trinomio cuadrado perfecto: los términos de los extremos son cuadrados, y el del medio es el doble producto de sus bases.',
  'equations.square.complete':
    'La mitad del coeficiente de {{unknown}} es {{half}}. Suma {{square}} en ambos lados para completar el cuadrado.',
  'equations.square.write':
    'Ahora el lado izquierdo es un trinomio cuadrado perfecto. Escríbelo como un cuadrado.',
  'equations.square.negative':
    'El cuadrado de un número real nunca es negativo, así que no hay raíces reales.',
  'equations.square.unstable':
    'Con estos números, al completar el cuadrado se pierden demasiadas cifras por redondeo. Sigue con el discriminante.',
  'equations.square.zero': 'Un cuadrado solo es cero si su base es cero.',
  'equations.square.takeRoot':
    'Saca la raíz cuadrada en ambos lados. Un número y su opuesto tienen el mismo cuadrado, así que valen los dos signos.',
  'equations.alternatives.move':
    'En cada ecuación, pasa el número a la derecha y cámbiale el signo.',
  'equations.alternatives.divide': 'Divide cada ecuación entre el coeficiente de {{unknown}}.',
  'equations.factoring.impossible':
    'El lado izquierdo no se puede factorizar con números racionales, así que sigue con el discriminante.',
  'equations.factoring.commonUnknown':
    'Los dos términos contienen {{unknown}}, así que saca factor común.',
  'equations.factoring.differenceOfSquares':
    'Una diferencia de cuadrados es la suma de sus bases por la diferencia de sus bases.',
  'equations.factoring.findPair':
    'Busca dos números cuyo producto sea {{product}} y cuya suma sea {{sum}}. Son {{first}} y {{second}}, y cada uno va en un factor.',
  'equations.factoring.split':
    'El producto de los coeficientes de los extremos es {{product}}. Dos números con ese producto y con suma {{sum}} son {{first}} y {{second}}. Úsalos para descomponer el término del medio.',
  'equations.factoring.group':
    'Saca un factor común de los dos primeros términos y otro de los dos últimos.',
  'equations.factoring.commonBracket':
    'Las dos partes contienen el mismo paréntesis, así que sácalo como factor común.',
  'equations.factoring.zeroProduct': 'Un producto solo es cero si alguno de sus factores es cero.',

  'equations.opening.upward.crosses':
    'El coeficiente de {{square}} es positivo, así que la parábola se abre hacia arriba. Está por debajo del eje entre sus ceros y por encima fuera de ellos.',
  'equations.opening.upward.touches':
    'El coeficiente de {{square}} es positivo, así que la parábola se abre hacia arriba. Toca el eje en su cero y está por encima en los demás puntos.',
  'equations.opening.upward.misses':
    'El coeficiente de {{square}} es positivo, así que la parábola se abre hacia arriba. Como no tiene ceros, siempre está por encima del eje.',
  'equations.opening.downward.crosses':
    'El coeficiente de {{square}} es negativo, así que la parábola se abre hacia abajo. Está por encima del eje entre sus ceros y por debajo fuera de ellos.',
  'equations.opening.downward.touches':
    'El coeficiente de {{square}} es negativo, así que la parábola se abre hacia abajo. Toca el eje en su cero y está por debajo en los demás puntos.',
  'equations.opening.downward.misses':
    'El coeficiente de {{square}} es negativo, así que la parábola se abre hacia abajo. Como no tiene ceros, siempre está por debajo del eje.',
  'equations.inequality.findZeros':
    'El lado izquierdo solo puede cambiar de signo donde vale cero, así que halla primero sus ceros.',
  'equations.inequality.above':
    'El lado izquierdo debe ser positivo, así que toma los números donde la parábola está por encima del eje.',
  'equations.inequality.onOrAbove':
    'El lado izquierdo debe ser positivo o cero, así que toma los números donde la parábola está por encima del eje o lo toca.',
  'equations.inequality.below':
    'El lado izquierdo debe ser negativo, así que toma los números donde la parábola está por debajo del eje.',
  'equations.inequality.onOrBelow':
    'El lado izquierdo debe ser negativo o cero, así que toma los números donde la parábola está por debajo del eje o lo toca.',

  'equations.parameter.factorOut': 'Saca {{x}} como factor común para ver su coeficiente.',
  'equations.parameter.factorOutPowers':
    'Saca cada potencia de {{x}} como factor común para ver su coeficiente.',
  'equations.parameter.coefficientZeros':
    'No se puede dividir entre cero, así que halla primero los valores de {{parameter}} que anulan el coeficiente de {{x}}.',
  'equations.parameter.divide':
    'Para cualquier otro valor de {{parameter}}, divide entre el coeficiente de {{x}}. Se obtiene una única solución.',
  'equations.parameter.neverZero':
    'Ningún valor de {{parameter}} anula el coeficiente de {{x}}, así que al dividir entre él siempre se obtiene una única solución.',
  'equations.parameter.alreadySolved': 'Hay una única solución para cada valor de {{parameter}}.',
  'equations.parameter.withoutX':
    'La ecuación no depende de {{x}}. Con estos valores de {{parameter}} se cumple para cualquier {{x}}, y con los demás es falsa.',
  'equations.parameter.linearCase.one':
    'Si {{condition}}, la ecuación es lineal y tiene una solución.',
  'equations.parameter.linearCase.none':
    'Si {{condition}}, la ecuación es falsa para cualquier {{x}}, así que no tiene solución.',
  'equations.parameter.linearCase.infinite':
    'Si {{condition}}, la ecuación se cumple para cualquier {{x}}, así que tiene infinitas soluciones.',
  'equations.parameter.leadingZeros':
    'Cuando el coeficiente de {{square}} es cero, la ecuación no es cuadrática. Halla primero esos valores de {{parameter}}.',
  'equations.parameter.discriminantZeros':
    'El discriminante solo puede cambiar de signo donde vale cero. Halla esos valores de {{parameter}}. En cada intervalo que determinan, basta probar un valor para conocer el signo.',
  'equations.parameter.twoRoots':
    'Cuando la ecuación es cuadrática y el discriminante es positivo, la fórmula general da dos soluciones.',
  'equations.parameter.doubleRoot':
    'Cuando la ecuación es cuadrática y el discriminante es cero, la fórmula general da una solución.',
  'equations.parameter.noRoots': 'Cuando el discriminante es negativo, no hay solución real.',

  'equations.function.toStandardForm': 'Pasa a la forma general. {{sentence}}',
  'equations.function.toSlopeForm': 'Pasa a la forma explícita. {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'Las raíces son los valores donde la función vale cero. Se leen en su forma factorizada.',
  'equations.parabola.factoredForm': 'Las raíces dan la forma factorizada.',
  'equations.parabola.readVertex':
    'La función está en la forma canónica {{pattern}}, así que puedes leer en ella el vértice.',
  'equations.parabola.vertexX':
    'El vértice está en el eje de simetría de la parábola, que da su primera coordenada.',
  'equations.parabola.vertexY': 'Su segunda coordenada es el valor de la función en ese punto.',
  'equations.parabola.vertexForm': 'El vértice da la forma canónica.',
  'equations.parabola.yIntercept':
    'La gráfica corta el eje vertical donde {{variable}} vale cero. Ahí solo queda el término independiente de la forma general.',
  'equations.parabola.fromVertex':
    'Las coordenadas del vértice son {{p}} y {{q}}. El punto {{P}} está en la parábola, así que cumple la forma canónica.',
  'equations.parabola.solveForA': 'Despeja {{a}}.',
  'equations.parabola.threeConditions':
    'Cada punto está en la parábola, así que sustituye sus coordenadas en {{pattern}}.',
  'equations.parabola.eliminateConstant':
    'Resta la primera ecuación de las otras dos. Quedan dos ecuaciones sin {{c}}.',
  'equations.parabola.findConstant':
    'Ya conoces {{a}} y {{b}}, así que la ecuación del punto {{A}} da {{c}}.',
  'equations.parabola.writeEquation': 'Escribe la ecuación de la parábola con estos valores.',
  'equations.monotonicity.upward':
    'Una parábola que se abre hacia arriba decrece hasta el vértice y después crece.',
  'equations.monotonicity.downward':
    'Una parábola que se abre hacia abajo crece hasta el vértice y después decrece.',
  'equations.range.upward':
    'El vértice es el punto más bajo, así que la función toma todos los valores de ahí hacia arriba.',
  'equations.range.downward':
    'El vértice es el punto más alto, así que la función toma todos los valores de ahí hacia abajo.',
  'equations.line.pointSlope':
    'De {{P}} a cualquier otro punto de la recta, la variación vertical es la pendiente por la variación horizontal. Sustituye el punto y la pendiente.',
  'equations.line.readSlope':
    'En la forma explícita, el coeficiente de {{variable}} es la pendiente {{m}}. La ordenada en el origen, {{b}}, indica dónde corta la recta el eje vertical.',
  'equations.line.increasing':
    'La pendiente es positiva, así que la recta sube de izquierda a derecha: la función es creciente.',
  'equations.line.decreasing':
    'La pendiente es negativa, así que la recta baja de izquierda a derecha: la función es decreciente.',
  'equations.line.constant':
    'La pendiente es cero, así que la recta es horizontal: la función es constante.',
  'equations.line.vertical':
    'Todos los puntos de esta recta tienen el mismo valor de {{variable}}, así que es vertical. No tiene pendiente ni es la gráfica de una función.',
  'equations.line.xIntercept': 'La recta corta el eje horizontal donde {{output}} vale cero.',

  'equations.system.inFirst': 'Primera ecuación. {{sentence}}',
  'equations.system.inSecond': 'Segunda ecuación. {{sentence}}',
  'equations.system.fromLines':
    'Un punto de las dos rectas cumple las dos ecuaciones, así que resuélvelas como un sistema.',
  'equations.system.putIntoFirst':
    'Sustituye {{letter}} por {{value}} en la primera ecuación para hallar {{unknown}}.',
  'equations.system.putIntoSecond':
    'Sustituye {{letter}} por {{value}} en la segunda ecuación para hallar {{unknown}}.',
  'equations.system.alwaysTrue':
    'No queda ninguna incógnita y la igualdad es verdadera. Las dos ecuaciones dicen lo mismo, y toda solución de una lo es de la otra.',
  'equations.system.neverTrue':
    'No queda ninguna incógnita y la igualdad es falsa. Por tanto, las ecuaciones se contradicen.',
  'equations.system.falseEquation':
    'Una ecuación no tiene incógnitas y es falsa, así que ningún par de números la cumple.',
  'equations.system.trueEquation':
    'Una ecuación verdadera y sin incógnitas se cumple para cualquier par de números, así que no descarta ninguno.',
  'equations.system.unstable':
    'Con estos números, el método elegido pierde demasiadas cifras por redondeo. Con determinantes no ocurre.',
  'equations.system.checkFirst':
    'Comprueba: sustituye los dos valores en la primera ecuación. Los dos lados dan lo mismo.',
  'equations.system.checkSecond': 'Comprueba la segunda ecuación de la misma manera.',
  'equations.substitution.choose':
    'Aquí es donde resulta más fácil despejar una incógnita: {{unknown}}.',
  'equations.substitution.putBack':
    'Sustituye {{unknown}} por {{value}} en la expresión de {{letter}}.',
  'equations.graph.plot':
    'Estos dos puntos la cumplen. Márcalos y traza la recta que pasa por ellos.',
  'equations.graph.read':
    'El punto de corte está en las dos rectas, así que cumple las dos ecuaciones. Léelo en la gráfica.',
  'equations.graph.offGrid':
    'El punto de corte de las rectas cumple las dos ecuaciones. Cae entre las líneas de la cuadrícula, así que calcúlalo para tener los valores exactos.',
  'equations.graph.parallel': 'Las rectas son paralelas, así que no tienen ningún punto en común.',
  'equations.graph.identical':
    'Las dos ecuaciones dan la misma recta, así que todos sus puntos son solución del sistema.',
  'equations.determinants.main':
    'Los coeficientes de las incógnitas forman el determinante del sistema. Multiplica en cada diagonal y resta.',
  'equations.determinants.replace':
    'Cambia la columna de {{unknown}} por los términos independientes.',
  'equations.determinants.divide':
    'El determinante del sistema no es cero, así que la regla de Cramer da {{unknown}}.',
  'equations.determinants.allZero':
    'Los tres determinantes son cero, así que las dos ecuaciones dicen lo mismo.',
  'equations.determinants.onlyMainZero':
    'El determinante del sistema es cero, pero otro no lo es, así que las ecuaciones se contradicen.',
  'equations.elimination.notNeeded':
    'Una ecuación tiene una sola incógnita, así que no hay nada que eliminar. Empieza por ella.',
  'equations.elimination.scaleFirst':
    'Multiplica la primera ecuación por {{first}} para que los coeficientes de {{letter}} sean iguales u opuestos.',
  'equations.elimination.scaleSecond':
    'Multiplica la segunda ecuación por {{second}} para que los coeficientes de {{letter}} sean iguales u opuestos.',
  'equations.elimination.scaleBoth':
    'Multiplica la primera ecuación por {{first}} y la segunda por {{second}} para que los coeficientes de {{letter}} sean iguales u opuestos.',
  'equations.elimination.add':
    'Los términos con {{letter}} son opuestos, así que suma las ecuaciones para eliminarlos.',
  'equations.elimination.subtract':
    'Los términos con {{letter}} son iguales, así que resta la segunda ecuación de la primera para eliminarlos.',
};
