import type { analytic as english } from '../en/analytic';
import type { Translation } from '../types';

export const analytic: Translation<typeof english> = {
  'analytic.mode.coordinates': 'Coordenadas',
  'analytic.mode.bothEnds': 'Los dos extremos',
  'analytic.mode.endpoint': 'Extremo y punto medio',
  'analytic.mode.general': 'Forma general',
  'analytic.mode.text': 'Ecuación escrita',
  'analytic.mode.slope': 'Pendiente y ordenada',
  'analytic.mode.points': 'Dos puntos',

  'analytic.label.line': 'Recta',
  'analytic.label.circle': 'Circunferencia',
  'analytic.label.firstCircle': 'Primera circunferencia',
  'analytic.label.secondCircle': 'Segunda circunferencia',
  'analytic.label.midpoint': 'Punto medio',
  'analytic.label.center': 'Centro',
  'analytic.label.radius': 'Radio',
  'analytic.label.vertex': 'Vértice',
  'analytic.label.symmetryCenter': 'Centro de simetría',
  'analytic.label.image': 'Imagen',
  'analytic.label.intersection': 'Intersección',
  'analytic.label.distance': 'Distancia',
  'analytic.label.distanceFromCenter': 'Distancia al centro',
  'analytic.label.distanceOfCenters': 'Distancia entre los centros',
  'analytic.label.foot': 'Punto más cercano de la recta',
  'analytic.label.position': 'Posición relativa',
  'analytic.label.area': 'Área',
  'analytic.label.commonPoints': 'Puntos comunes',
  'analytic.label.standardForm': 'Forma ordinaria',
  'analytic.label.tangent': 'Tangente',
  'analytic.label.contactPoint': 'Punto de tangencia',

  'analytic.answer.none': 'Ninguno',
  'analytic.answer.all': 'Todos los puntos de la circunferencia',

  'analytic.error.samePoints':
    '{{first}} y {{second}} son el mismo punto. Escribe puntos distintos.',
  'analytic.error.samePointsOfLine': 'Los dos puntos coinciden, así que no determinan una recta.',
  'analytic.error.pointAtVertex': 'Este punto coincide con el vértice, así que no hay ángulo.',
  'analytic.error.pointAtCenter': 'Este punto coincide con el centro, así que el radio sería 0.',
  'analytic.error.zeroCoefficients':
    'A y B no pueden ser 0 a la vez, porque una recta necesita x o y.',
  'analytic.error.notLinear':
    'No es una recta, porque tiene una potencia o un producto de las incógnitas.',
  'analytic.error.noUnknown': 'No es una recta, porque no queda ni x ni y.',
  'analytic.error.radiusNotPositive': 'El radio debe ser mayor que cero.',
  'analytic.error.noSquares':
    'No es una circunferencia. Su ecuación necesita x² e y², y ninguna potencia mayor.',
  'analytic.error.mixedTerm': 'No es una circunferencia, porque tiene un término en xy.',
  'analytic.error.unequalSquares':
    'No es una circunferencia, porque x² e y² tienen coeficientes distintos.',
  'analytic.error.singlePoint': 'Es un solo punto, no una circunferencia: su radio sería 0.',
  'analytic.error.noPoints':
    'No es una circunferencia: ningún punto cumple la ecuación, porque r² sería negativo.',

  'analytic.message.parallelLines': 'Las rectas son paralelas, así que nunca se cortan.',
  'analytic.message.identicalLines':
    'Las dos ecuaciones describen la misma recta, así que todos sus puntos son comunes.',
  'analytic.message.noAngle':
    'Las rectas tienen la misma dirección, así que no hay ángulo que dividir.',
  'analytic.message.collinear': 'Los puntos están alineados; no existe la circunferencia.',
  'analytic.message.tooFarApart':
    'Los puntos distan más de un diámetro; no existe esa circunferencia.',
  'analytic.message.noTangent':
    'El punto es interior a la circunferencia, así que ninguna tangente pasa por él.',
  'analytic.note.ownParallel':
    'El punto está en la recta dada, así que la paralela es esa misma recta.',
  'analytic.note.sameDirection': 'Las rectas tienen la misma dirección.',

  'analytic.position.pointLine.on': 'El punto pertenece a la recta.',
  'analytic.position.pointLine.above': 'El punto está por encima de la recta.',
  'analytic.position.pointLine.below': 'El punto está por debajo de la recta.',
  'analytic.position.pointLine.left': 'El punto está a la izquierda de la recta.',
  'analytic.position.pointLine.right': 'El punto está a la derecha de la recta.',
  'analytic.position.twoLines.intersecting': 'Las rectas son secantes, no perpendiculares.',
  'analytic.position.twoLines.perpendicular': 'Las rectas son perpendiculares.',
  'analytic.position.twoLines.parallel': 'Las rectas son paralelas.',
  'analytic.position.twoLines.identical': 'Las rectas son coincidentes.',
  'analytic.position.threePoints.collinear': 'Los puntos están alineados.',
  'analytic.position.threePoints.triangle': 'Los puntos forman un triángulo.',
  'analytic.position.twoCircles.disjoint': 'Las circunferencias son exteriores.',
  'analytic.position.twoCircles.externalTangent': 'Las circunferencias son tangentes exteriores.',
  'analytic.position.twoCircles.intersecting': 'Las circunferencias son secantes.',
  'analytic.position.twoCircles.internalTangent': 'Las circunferencias son tangentes interiores.',
  'analytic.position.twoCircles.contained': 'Una circunferencia es interior a la otra.',
  'analytic.position.twoCircles.concentric': 'Las circunferencias son concéntricas.',
  'analytic.position.twoCircles.identical': 'Las circunferencias son coincidentes.',
  'analytic.position.circleLine.disjoint': 'La recta es exterior.',
  'analytic.position.circleLine.tangent': 'La recta es tangente.',
  'analytic.position.circleLine.secant': 'La recta es secante.',
  'analytic.position.circlePoint.inside': 'El punto es interior a la circunferencia.',
  'analytic.position.circlePoint.on': 'El punto pertenece a la circunferencia.',
  'analytic.position.circlePoint.outside': 'El punto es exterior a la circunferencia.',

  'analytic.reason.pointLine.on':
    'El punto tiene justo esta coordenada, así que pertenece a la recta.',
  'analytic.reason.pointLine.above':
    'El punto tiene una ordenada mayor, así que está por encima de la recta.',
  'analytic.reason.pointLine.below':
    'El punto tiene una ordenada menor, así que está por debajo de la recta.',
  'analytic.reason.pointLine.left':
    'El punto tiene una abscisa menor, así que está a la izquierda de la recta.',
  'analytic.reason.pointLine.right':
    'El punto tiene una abscisa mayor, así que está a la derecha de la recta.',
  'analytic.reason.twoLines.intersecting':
    'Las pendientes son distintas, así que las rectas se cortan. Su producto no es −1, por lo que el ángulo no es recto.',
  'analytic.reason.twoLines.perpendicular':
    'El producto de las pendientes es −1, así que las rectas se cortan en ángulo recto.',
  'analytic.reason.twoLines.parallel':
    'Las rectas tienen la misma dirección pero cortan el eje en puntos distintos, así que son paralelas.',
  'analytic.reason.twoLines.identical':
    'Las rectas tienen la misma dirección y cortan el eje en el mismo punto, así que coinciden.',
  'analytic.reason.threePoints.collinear':
    'El determinante es cero, así que los tres puntos están alineados.',
  'analytic.reason.threePoints.triangle':
    'El determinante no es cero, así que los tres puntos forman un triángulo.',
  'analytic.reason.twoCircles.disjoint':
    'La distancia entre los centros es mayor que la suma de los radios, así que las circunferencias son exteriores.',
  'analytic.reason.twoCircles.externalTangent':
    'La distancia entre los centros es igual a la suma de los radios, así que las circunferencias son tangentes exteriores.',
  'analytic.reason.twoCircles.intersecting':
    'La distancia entre los centros es mayor que la diferencia de los radios y menor que su suma, así que las circunferencias se cortan en dos puntos.',
  'analytic.reason.twoCircles.internalTangent':
    'La distancia entre los centros es igual a la diferencia de los radios, así que las circunferencias son tangentes interiores.',
  'analytic.reason.twoCircles.contained':
    'La distancia entre los centros es menor que la diferencia de los radios, así que una circunferencia es interior a la otra.',
  'analytic.reason.twoCircles.concentric':
    'Las circunferencias tienen el mismo centro y radios distintos, así que son concéntricas.',
  'analytic.reason.twoCircles.identical':
    'Las circunferencias tienen el mismo centro y el mismo radio, así que coinciden.',
  'analytic.reason.circleLine.disjoint':
    'La distancia es mayor que el radio, así que la recta es exterior a la circunferencia.',
  'analytic.reason.circleLine.tangent':
    'La distancia es igual al radio, así que la recta toca la circunferencia en un punto.',
  'analytic.reason.circleLine.secant':
    'La distancia es menor que el radio, así que la recta corta la circunferencia en dos puntos.',
  'analytic.reason.circlePoint.inside':
    'La distancia es menor que el radio, así que el punto es interior a la circunferencia.',
  'analytic.reason.circlePoint.on':
    'La distancia es igual al radio, así que el punto pertenece a la circunferencia.',
  'analytic.reason.circlePoint.outside':
    'La distancia es mayor que el radio, así que el punto es exterior a la circunferencia.',

  'analytic.step.distance':
    'El teorema de Pitágoras da la distancia entre {{start}} y {{end}}. Los catetos son las diferencias de sus coordenadas.',
  'analytic.step.midpoint':
    'El punto medio de {{segment}} está a mitad de camino entre sus extremos, así que calcula la media de sus coordenadas.',
  'analytic.step.halfway': '{{center}} está a mitad de camino de {{point}} a {{image}}.',
  'analytic.step.solveForPoint': 'Despeja las coordenadas de {{image}}.',
  'analytic.step.translate':
    'Para trasladar {{point}} según {{vector}}, suma a sus coordenadas las componentes del vector.',
  'analytic.step.areaDeterminant':
    'Calcula el determinante de los dos vectores. Solo es cero si están sobre una misma recta.',
  'analytic.step.triangleArea':
    'El área que encierran los tres puntos es la mitad del valor absoluto del determinante.',

  'analytic.step.slope':
    'La pendiente es la variación vertical dividida entre la horizontal al ir desde {{start}} hasta {{end}}.',
  'analytic.step.sameX':
    '{{start}} y {{end}} tienen la misma abscisa, así que la recta que los une es vertical y no tiene pendiente.',
  'analytic.step.readSlope': 'Con y despejada, la pendiente de {{line}} es el coeficiente de x.',
  'analytic.step.noSlope':
    'En la ecuación de {{line}} no aparece y, así que la recta es vertical y no tiene pendiente.',
  'analytic.step.solveForY':
    'Despeja y en la ecuación de {{line}} para obtener su forma explícita.',
  'analytic.step.solveForX': 'Despeja x en la ecuación de {{line}}.',
  'analytic.step.generalForm':
    'Pasa todos los términos a un lado para obtener la forma general de {{line}}.',
  'analytic.step.scaledGeneralForm':
    'Multiplica ambos lados por {{factor}} y pasa todos los términos a un lado para obtener la forma general de {{line}}.',
  'analytic.step.divideLine':
    'Divide ambos lados entre {{divisor}} para obtener la forma general más simple.',
  'analytic.step.multiplyLine':
    'Multiplica ambos lados por {{factor}} para obtener la forma general más simple.',
  'analytic.step.readCoefficients': 'Identifica los coeficientes de la forma general de {{line}}.',
  'analytic.step.vertical':
    'En la recta vertical {{line}}, todos los puntos tienen la abscisa de {{point}}.',
  'analytic.step.horizontal':
    'En la recta horizontal {{line}}, todos los puntos tienen la ordenada de {{point}}.',
  'analytic.step.pointSlope':
    'La recta {{line}} tiene esta pendiente y pasa por {{point}}, así que usa la forma punto-pendiente.',
  'analytic.step.expandPointSlope':
    'Desarrolla el paréntesis y despeja y para obtener la forma explícita.',
  'analytic.step.parallelSlope': 'Las rectas paralelas tienen la misma pendiente.',
  'analytic.step.alsoVertical':
    'La recta {{line}} es paralela a {{base}}, así que también es vertical.',
  'analytic.step.perpendicularSlope':
    'La recta {{line}} es perpendicular a {{base}}, así que su pendiente es la inversa cambiada de signo.',
  'analytic.step.perpendicularToVertical':
    'Como {{base}} es vertical, la perpendicular {{line}} es horizontal.',
  'analytic.step.perpendicularToHorizontal':
    'Como {{base}} es horizontal, la perpendicular {{line}} es vertical.',

  'analytic.step.distanceToLine':
    'La distancia de {{point}} a {{line}} se mide en perpendicular. Sustituye las coordenadas y los coeficientes en su fórmula.',
  'analytic.step.intersection':
    'Estas coordenadas cumplen las dos ecuaciones, así que {{first}} y {{second}} se cortan en {{point}}.',
  'analytic.step.foot': 'La perpendicular {{first}} corta a {{second}} en su pie, {{point}}.',
  'analytic.step.ownFoot':
    '{{point}} cumple la ecuación de {{line}}, así que él mismo es el punto más cercano de la recta.',
  'analytic.step.heightOfLine':
    'Sustituye la abscisa de {{point}} en la ecuación de {{line}} para ver a qué altura pasa por ahí la recta.',
  'analytic.step.constantX': 'La recta {{line}} es vertical, así que compara las abscisas.',
  'analytic.step.verticalAndHorizontal':
    'Una recta es vertical y la otra horizontal, así que se cortan en ángulo recto.',
  'analytic.step.verticalAndSlanted':
    'Una recta es vertical y la otra oblicua, así que se cortan, pero no en ángulo recto.',
  'analytic.step.pointOfParallel':
    'Dos paralelas están siempre a la misma distancia, así que mide desde el punto donde {{line}} corta un eje.',

  'analytic.step.perpendicularTest':
    'Dos rectas son perpendiculares si y solo si esta expresión es cero.',
  'analytic.step.parallelTest':
    'Dos rectas tienen la misma dirección si y solo si esta expresión es cero.',
  'analytic.step.rightAngle': 'Es cero, así que las rectas se cortan en ángulo recto.',
  'analytic.step.angleTangent':
    'Usa la fórmula de la tangente del ángulo entre dos rectas. Con el valor absoluto se obtiene el ángulo agudo.',
  'analytic.step.arctangent': 'El arcotangente da el ángulo.',
  'analytic.step.norm': 'Calcula el denominador de la fórmula de la distancia a {{line}}.',
  'analytic.step.equalDistances':
    'Cada punto de una bisectriz está a la misma distancia de las dos rectas.',
  'analytic.step.sameSigns':
    'En la bisectriz {{line}}, las dos expresiones tienen el mismo signo. Quita las barras y los denominadores.',
  'analytic.step.oppositeSigns':
    'En la bisectriz {{line}}, las expresiones tienen signos opuestos. Quita las barras, pon un signo menos en un lado y elimina los denominadores.',
  'analytic.step.collectTerms':
    'Desarrolla los paréntesis que haya, pasa todo a la izquierda y reduce los términos semejantes.',
  'analytic.step.bisectorDirection':
    'Suma los dos vectores unitarios. Su suma es la diagonal de un rombo, así que divide el ángulo por la mitad.',
  'analytic.step.directionSlope':
    'La bisectriz sigue este vector, así que su pendiente es la componente vertical dividida entre la horizontal.',
  'analytic.step.bisectorNormal':
    'Resta los dos vectores unitarios. Miden lo mismo, así que su diferencia es perpendicular a la bisectriz.',
  'analytic.step.normalSlope':
    'Gira este vector un ángulo recto para obtener la dirección de la bisectriz y su pendiente.',
  'analytic.step.verticalBisector': 'Esta componente es cero, así que la bisectriz es vertical.',

  'analytic.step.readCircle':
    'Lee el centro y el radio en la forma ordinaria. El centro anula los dos cuadrados, y el lado derecho es el radio al cuadrado.',
  'analytic.step.standardForm':
    'Cada punto de la circunferencia dista un radio del centro. Eso es justo lo que dice la forma ordinaria.',
  'analytic.step.simplifyStandardForm': 'Eleva el radio al cuadrado y simplifica.',
  'analytic.step.expandSquares': 'Para la forma general, desarrolla primero los cuadrados.',
  'analytic.step.circleGeneralForm':
    'Agrupa los números en el lado izquierdo para obtener la forma general.',
  'analytic.step.divideCircle':
    'Divide ambos lados entre {{divisor}} para que x² e y² tengan coeficiente 1.',
  'analytic.step.groupTerms':
    'Agrupa a la izquierda los términos en x y los términos en y, con el número a la derecha.',
  'analytic.step.completeSquares':
    'Completa los cuadrados: toma la mitad de los coeficientes de x e y, eleva cada mitad al cuadrado y suma los resultados a ambos lados.',
  'analytic.step.factorSquares':
    'Ahora cada grupo es un trinomio cuadrado perfecto. Escríbelo como un cuadrado.',
  'analytic.step.rightSideNotPositive':
    'El lado derecho sería el radio al cuadrado, que debe ser positivo. Aquí no lo es.',
  'analytic.step.sameRadius':
    'La imagen es una circunferencia del mismo radio, así que basta hallar la imagen del centro {{center}}.',
  'analytic.step.radiusToPoint':
    '{{point}} está en la circunferencia, así que su distancia al centro es el radio.',
  'analytic.step.centerOnBisectors':
    'El centro equidista de los tres puntos, así que está en la mediatriz de cada cuerda. Halla dos mediatrices.',
  'analytic.step.centerAtIntersection':
    'Las mediatrices {{first}} y {{second}} se cortan en el centro {{point}}.',
  'analytic.step.chordShorter':
    'Los puntos distan menos de un diámetro, así que por ellos pasan dos circunferencias.',
  'analytic.step.chordIsDiameter':
    'Los puntos son los extremos de un diámetro, así que hay una sola circunferencia, con centro en su punto medio.',
  'analytic.step.chordLonger':
    'Ninguna cuerda es más larga que el diámetro, y esta tendría que serlo.',
  'analytic.step.centerHeight':
    'La mitad de {{chord}}, un radio y el segmento de {{midpoint}} a un centro forman un triángulo rectángulo. Halla la longitud de ese segmento.',
  'analytic.step.chordNormal':
    'Los centros están en la mediatriz. Para hallar su dirección, gira {{chord}} un ángulo recto: intercambia las componentes y cambia un signo.',
  'analytic.step.normalFactor':
    '{{vector}} mide lo mismo que la cuerda. Halla el factor por el que hay que multiplicarlo para que mida {{length}}.',
  'analytic.step.firstCenter':
    'Desde {{midpoint}}, avanza según el vector multiplicado por ese factor para llegar a un centro.',
  'analytic.step.secondCenter':
    'Desde {{midpoint}}, avanza en sentido contrario para llegar al otro centro.',
  'analytic.step.radiusSum':
    'Las circunferencias serían tangentes exteriores si sus centros estuvieran a esta distancia.',
  'analytic.step.radiusDifference':
    'Las circunferencias serían tangentes interiores si sus centros estuvieran a esta distancia.',
  'analytic.step.steepLine':
    'La recta es casi vertical, así que conviene despejar x en su ecuación.',
  'analytic.step.substituteLine':
    'Un punto común cumple las dos ecuaciones, así que sustituye {{equation}} en la ecuación de la circunferencia de centro {{center}}.',
  'analytic.step.combineInBracket': 'Opera con los números del paréntesis.',
  'analytic.step.isolateSquare': 'Solo un cuadrado tiene incógnita. Resta el otro en ambos lados.',
  'analytic.step.zeroSquare': 'Un cuadrado solo es cero si su base es cero.',
  'analytic.step.squareRoot':
    'Saca la raíz cuadrada. Un número y su opuesto tienen el mismo cuadrado.',
  'analytic.step.pairCoordinates':
    'Así se obtiene {{unknown}}, y la ecuación de {{line}} da la otra coordenada.',
  'analytic.step.otherCoordinate':
    'Sustituye {{root}} en la ecuación de {{line}} para obtener la otra coordenada.',
  'analytic.step.circleSystem':
    'Un punto común cumple las ecuaciones de las dos circunferencias. Escríbelas en forma general.',
  'analytic.step.subtractCircles':
    'Resta la segunda ecuación de la primera. Los cuadrados se cancelan y queda una recta {{line}} que pasa por todos los puntos comunes.',
  'analytic.step.tangentLength':
    'Una tangente es perpendicular al radio en su punto de tangencia {{contact}}. El teorema de Pitágoras da la distancia de {{point}} a {{contact}}.',
  'analytic.step.contactCircle':
    'Los dos puntos de tangencia están a esa distancia de {{point}}, así que también están en esta circunferencia de centro {{point}}.',
  'analytic.step.tangentAndRadius':
    'La tangente {{line}} es perpendicular al radio que llega a {{contact}}.',
};
