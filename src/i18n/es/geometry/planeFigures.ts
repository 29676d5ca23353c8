import type { planeFigures as english } from '../../en/geometry/planeFigures';
import type { Translation } from '../../types';

export const planeFigures: Translation<typeof english> = {
  'geometry.define.run':
    'Sea {{symbol}} la proyección del lado {{side}}: el tramo de la base desde ese lado hasta el pie de la altura. Es negativa si el lado se inclina hacia fuera.',
  'geometry.define.axisPart':
    'Sea {{symbol}} la parte del eje desde la diagonal transversal hasta el vértice entre los lados {{side}}.',
  'geometry.why.perimeter': 'El perímetro es la suma de todos los lados.',
  'geometry.why.equalSidesPerimeter':
    'Todos los lados son iguales, así que el perímetro es el número de lados por la longitud de uno.',
  'geometry.why.pairedSidesPerimeter':
    'En el perímetro, cada uno de los dos lados aparece dos veces.',
  'geometry.why.semiperimeter': 'El semiperímetro es la mitad del perímetro del triángulo.',
  'geometry.why.angleSum': 'Los ángulos de un triángulo suman un ángulo llano.',
  'geometry.why.equalSides': 'En un triángulo, a lados iguales se oponen ángulos iguales.',
  'geometry.why.lawOfSines':
    'Por la ley de los senos, al dividir cada lado entre el seno del ángulo opuesto se obtiene el mismo número.',
  'geometry.why.lawOfCosines': 'La ley de los cosenos relaciona los tres lados con un ángulo.',
  'geometry.why.halfAngleLaw':
    'Escribe la ley de los cosenos con el ángulo mitad. Así no se pierde precisión en un triángulo muy estrecho.',
  'geometry.why.projections': 'Un lado es la suma de las proyecciones de los otros dos sobre él.',
  'geometry.why.equalHeights':
    'Dos triángulos rectángulos tienen la misma altura, así que el teorema de Pitágoras da {{equation}}. Desarrolla el paréntesis y simplifica.',
  'geometry.why.heron':
    'La fórmula de Herón da el área de un triángulo a partir de sus tres lados.',
  'geometry.why.triangleArea':
    'El área de un triángulo es la mitad de un lado por la altura sobre ese lado.',
  'geometry.why.triangleAreaBySine':
    'El área de un triángulo es la mitad del producto de dos lados por el seno del ángulo que forman.',
  'geometry.why.heightBySine':
    'La altura es el cateto opuesto al ángulo en un triángulo rectángulo cuya hipotenusa es un lado.',
  'geometry.why.triangleInradius': 'El área de un triángulo es el inradio por el semiperímetro.',
  'geometry.why.triangleCircumradius':
    'El circunradio es el producto de los lados dividido entre cuatro veces el área.',
  'geometry.why.circumdiameter':
    'Un lado dividido entre el seno del ángulo opuesto es el diámetro de la circunferencia circunscrita.',
  'geometry.why.incenter':
    'El centro de la circunferencia inscrita está en la bisectriz de cada ángulo.',
  'geometry.why.pythagoras':
    'Por el teorema de Pitágoras, el cuadrado de la hipotenusa es la suma de los cuadrados de los catetos.',
  'geometry.why.inversePythagoras':
    'Al escribir el área de dos maneras y aplicar el teorema de Pitágoras, se obtiene esta relación para la altura.',
  'geometry.why.acuteAngles':
    'Los dos ángulos agudos de un triángulo rectángulo suman un ángulo recto.',
  'geometry.why.sine':
    'En un triángulo rectángulo, el seno es el cateto opuesto entre la hipotenusa.',
  'geometry.why.cosine':
    'En un triángulo rectángulo, el coseno es el cateto adyacente entre la hipotenusa.',
  'geometry.why.tangent':
    'En un triángulo rectángulo, la tangente es el cateto opuesto entre el cateto adyacente.',
  'geometry.why.cotangent':
    'En un triángulo rectángulo, la cotangente es el cateto adyacente entre el cateto opuesto.',
  'geometry.why.rightTriangleArea':
    'Un triángulo rectángulo es la mitad del rectángulo construido sobre sus catetos.',
  'geometry.why.rightTriangleInradius':
    'La suma de los catetos supera a la hipotenusa en el diámetro de la circunferencia inscrita.',
  'geometry.why.rightTriangleCircumradius':
    'La hipotenusa es un diámetro de la circunferencia circunscrita.',
  'geometry.why.isoscelesHeight':
    'La altura divide el triángulo en dos triángulos rectángulos, cada uno con la mitad de la base.',
  'geometry.why.isoscelesCircumradius':
    'Uno de los lados iguales y el diámetro que pasa por el vértice forman un triángulo rectángulo, semejante al que determina la altura.',
  'geometry.why.isoscelesInradius':
    'El radio trazado a uno de los lados iguales determina un triángulo rectángulo semejante a la mitad del triángulo completo.',
  'geometry.why.halfEquilateralHypotenuse':
    'Es la mitad de un triángulo equilátero, así que la hipotenusa es el doble del cateto menor.',
  'geometry.why.halfEquilateralLeg':
    'El cateto mayor es la altura de un triángulo equilátero cuyo lado es el doble del cateto menor.',
  'geometry.why.equilateralHeight':
    'La altura de un triángulo equilátero divide un lado por la mitad, así que se obtiene con el teorema de Pitágoras.',
  'geometry.why.equilateralArea':
    'El área de un triángulo equilátero es la mitad del lado por la altura, y de ahí sale esta fórmula.',
  'geometry.why.equilateralInradius':
    'El centro de un triángulo equilátero dista de cada lado un tercio de la altura.',
  'geometry.why.equilateralCircumradius':
    'El centro de un triángulo equilátero dista de cada vértice dos tercios de la altura.',
  'geometry.why.squareArea': 'El área de un cuadrado es lado por lado.',
  'geometry.why.squareDiagonal':
    'La diagonal de un cuadrado es la hipotenusa de un triángulo rectángulo de catetos iguales.',
  'geometry.why.squareInradius': 'El centro de un cuadrado dista medio lado de cada lado.',
  'geometry.why.halfDiagonal': 'El centro dista media diagonal de cada vértice.',
  'geometry.why.rectangleArea': 'El área de un rectángulo es el largo por el ancho.',
  'geometry.why.rectangleDiagonal':
    'La diagonal de un rectángulo forma un triángulo rectángulo con dos lados.',
  'geometry.why.adjacentAngles':
    'Los lados opuestos son paralelos, así que dos ángulos consecutivos suman un ángulo llano.',
  'geometry.why.parallelogramArea': 'El área es un lado por la altura sobre ese lado.',
  'geometry.why.doubleTriangleArea':
    'Una diagonal divide la figura en dos triángulos iguales, así que el área es el producto de dos lados por el seno del ángulo que forman.',
  'geometry.why.diagonalByCosines':
    'La diagonal forma un triángulo con dos lados, así que se aplica la ley de los cosenos.',
  'geometry.why.parallelogramRun':
    'El lado oblicuo, la altura y la proyección de ese lado sobre la base forman un triángulo rectángulo.',
  'geometry.why.parallelogramLaw':
    'Los cuadrados de las dos diagonales suman lo mismo que los cuadrados de los cuatro lados.',
  'geometry.why.areaByDiagonals':
    'Las diagonales son perpendiculares, así que el área es la mitad de su producto.',
  'geometry.why.rhombusDiagonals':
    'Las diagonales se cortan en ángulo recto en su punto medio, así que sus mitades forman un triángulo rectángulo con un lado.',
  'geometry.why.rhombusHalfAngle':
    'Las diagonales dividen los ángulos por la mitad y parten el rombo en cuatro triángulos rectángulos.',
  'geometry.why.rhombusInradius':
    'La circunferencia inscrita toca dos lados opuestos, así que su diámetro es la altura.',
  'geometry.why.quadrilateralAngleSum': 'Los ángulos de un cuadrilátero suman una vuelta completa.',
  'geometry.why.kiteAxis': 'La diagonal transversal divide el eje en dos partes.',
  'geometry.why.kiteTriangle':
    'Un lado, la mitad de la diagonal transversal y una parte del eje forman un triángulo rectángulo.',
  'geometry.why.kiteHalfAngle': 'El eje divide por la mitad el ángulo y la diagonal transversal.',
  'geometry.why.trapezoidArea': 'El área de un trapecio es la semisuma de las bases por la altura.',
  'geometry.why.midline': 'La base media es la semisuma de las dos bases.',
  'geometry.why.perimeterByMidline':
    'En el perímetro, las dos bases suman el doble de la base media.',
  'geometry.why.trapezoidBase':
    'La diferencia de las bases es la suma de las proyecciones de los lados no paralelos. Una proyección es negativa si su lado se inclina hacia fuera.',
  'geometry.why.trapezoidLeg':
    'Un lado oblicuo, la altura y la proyección de ese lado sobre la base forman un triángulo rectángulo.',
  'geometry.why.diagonalByHeight':
    'Una diagonal es la hipotenusa de un triángulo rectángulo cuyos catetos son la altura y un tramo sobre la base.',
  'geometry.why.rightTrapezoidLeg':
    'El lado oblicuo, la altura y la diferencia de las bases forman un triángulo rectángulo.',
  'geometry.why.isoscelesTrapezoidLeg':
    'Un lado oblicuo, la altura y la mitad de la diferencia de las bases forman un triángulo rectángulo.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'Una diagonal forma un triángulo rectángulo con la altura y un tramo de la base igual a la base media.',
  'geometry.why.polygonArea':
    'Un polígono regular se compone de triángulos iguales que se unen en su centro, uno por cada lado.',
  'geometry.why.polygonRadii':
    'La apotema (el inradio), el circunradio y medio lado forman un triángulo rectángulo, con la mitad del ángulo central en el centro.',
  'geometry.why.interiorAngle':
    'Un polígono se divide en tantos triángulos como lados tiene, menos dos, y la suma de sus ángulos se reparte por igual entre los vértices.',
  'geometry.why.evenDiagonal': 'Con un número par de lados, la diagonal mayor pasa por el centro.',
  'geometry.why.oddDiagonal':
    'Con un número impar de lados, la diagonal mayor va de un vértice a un extremo del lado opuesto.',
  'geometry.why.triangleDiagonal':
    'Un triángulo no tiene diagonales, así que la mayor distancia entre sus vértices es un lado.',
  'geometry.why.pentagonDiagonal':
    'La diagonal y el lado de un pentágono regular están en proporción áurea.',
  'geometry.why.hexagonArea': 'Un hexágono regular se compone de seis triángulos equiláteros.',
  'geometry.why.hexagonInradius':
    'La distancia del centro de un hexágono regular a un lado, su apotema, es la altura de un triángulo equilátero.',
  'geometry.why.hexagonCircumradius':
    'La distancia del centro de un hexágono regular a un vértice es igual al lado.',
  'geometry.why.diameter': 'El diámetro es el doble del radio.',
  'geometry.why.circleArea': 'El área de un círculo es pi por el radio al cuadrado.',
  'geometry.why.circumference':
    'La longitud de la circunferencia es pi por el diámetro, que mide dos radios.',
  'geometry.why.arc': 'El arco es a la circunferencia lo que su ángulo es a una vuelta completa.',
  'geometry.why.sectorArea':
    'El área del sector es a la del círculo lo que su ángulo es a una vuelta completa.',
  'geometry.why.sectorAreaByArc': 'El área de un sector es la mitad del arco por el radio.',
  'geometry.why.sectorPerimeter': 'El sector está limitado por dos radios y el arco.',
  'geometry.why.chord':
    'La bisectriz del ángulo corta la cuerda en ángulo recto por su punto medio.',
  'geometry.why.segmentArea':
    'El segmento circular se diferencia del sector en el triángulo que forman la cuerda y el centro.',
  'geometry.why.ellipseArea':
    'Una elipse es un círculo estirado, así que en el área sus dos semiejes sustituyen al radio.',
  'geometry.why.ellipseFocus':
    'La distancia de un foco a un extremo del eje menor es igual al semieje mayor, y así se forma un triángulo rectángulo.',
  'geometry.why.eccentricity':
    'La excentricidad es la distancia del centro a un foco dividida entre el semieje mayor.',
  'geometry.why.ellipseFlatness':
    'El perímetro de una elipse no tiene una fórmula sencilla. Se obtiene de una serie que depende de esta medida del achatamiento.',
  'geometry.why.ellipseSeries': 'Suma la serie numéricamente, con toda la precisión.',
  'geometry.why.ellipsePerimeter':
    'El perímetro es el del círculo cuyo radio es la media de los semiejes, multiplicado por la suma de la serie.',
  'geometry.why.ringWidth': 'El ancho es la diferencia de los dos radios.',
  'geometry.why.ringArea': 'La corona es el círculo exterior menos el interior.',
  'geometry.why.ringPerimeter':
    'La corona está limitada por la circunferencia exterior y la interior.',
  'geometry.why.ringSectorArea':
    'El trapecio circular es a la corona lo que su ángulo es a una vuelta completa.',
  'geometry.why.similarArcs':
    'Los dos arcos tienen el mismo ángulo, así que son proporcionales a sus radios.',
  'geometry.why.ringSectorPerimeter': 'La figura está limitada por dos arcos y dos segmentos.',
  'geometry.why.ringSectorAreaByArcs':
    'Como en un trapecio, el área es la semisuma de los dos arcos por el ancho.',
  'geometry.why.interceptTheorem':
    'Las rectas paralelas determinan segmentos proporcionales en los dos lados de un ángulo.',
  'geometry.why.thalesCircle':
    'Las cuerdas que unen un punto de la circunferencia con los extremos de un diámetro forman un ángulo recto, así que se aplica el teorema de Pitágoras.',
};
