import type { planeFigures as english } from '../../en/geometry/planeFigures';
import type { Translation } from '../../types';

export const planeFigures: Translation<typeof english> = {
  'geometry.define.run':
    'Sei {{symbol}} die Projektion der Seite {{side}}: das Stück der Grundseite von dieser Seite bis zum Fußpunkt der Höhe. Sie ist negativ, wenn die Seite nach außen geneigt ist.',
  'geometry.define.axisPart':
    'Sei {{symbol}} der Teil der Längsdiagonale von der Querdiagonale bis zur Ecke zwischen den Seiten {{side}}.',
  'geometry.why.perimeter': 'Der Umfang ist die Summe aller Seitenlängen.',
  'geometry.why.equalSidesPerimeter':
    'Alle Seiten sind gleich lang, also ist der Umfang ihre Anzahl mal die Seitenlänge.',
  'geometry.why.pairedSidesPerimeter': 'Im Umfang kommt jede der beiden Seitenlängen zweimal vor.',
  'geometry.why.semiperimeter': 'Als Hilfsgröße dient der halbe Umfang des Dreiecks.',
  'geometry.why.angleSum':
    'Nach dem Winkelsummensatz ergeben die Winkel eines Dreiecks zusammen einen gestreckten Winkel.',
  'geometry.why.equalSides':
    'Im Dreieck liegen gleich langen Seiten gleich große Winkel gegenüber.',
  'geometry.why.lawOfSines':
    'Nach dem Sinussatz ergibt jede Seite, geteilt durch den Sinus ihres Gegenwinkels, dieselbe Zahl.',
  'geometry.why.lawOfCosines': 'Der Kosinussatz verknüpft die drei Seiten mit einem Winkel.',
  'geometry.why.halfAngleLaw':
    'Schreibe den Kosinussatz mit dem halben Winkel. Diese Form bleibt auch bei sehr schmalen Dreiecken genau.',
  'geometry.why.projections':
    'Eine Seite ist die Summe der Projektionen der beiden anderen Seiten auf sie.',
  'geometry.why.equalHeights':
    'Zwei rechtwinklige Dreiecke haben dieselbe Höhe. Der Satz des Pythagoras liefert deshalb {{equation}}. Multipliziere die Klammer aus und vereinfache.',
  'geometry.why.heron':
    'Die Formel von Heron liefert den Flächeninhalt eines Dreiecks aus seinen drei Seiten.',
  'geometry.why.triangleArea':
    'Der Flächeninhalt eines Dreiecks ist die halbe Grundseite mal die zugehörige Höhe.',
  'geometry.why.triangleAreaBySine':
    'Der Flächeninhalt eines Dreiecks ist das halbe Produkt aus zwei Seiten und dem Sinus des eingeschlossenen Winkels.',
  'geometry.why.heightBySine':
    'Die Höhe ist die Gegenkathete des Winkels in einem rechtwinkligen Dreieck, dessen Hypotenuse eine Seite ist.',
  'geometry.why.triangleInradius':
    'Der Flächeninhalt eines Dreiecks ist Inkreisradius mal halber Umfang.',
  'geometry.why.triangleCircumradius':
    'Der Umkreisradius ist das Produkt der Seiten, geteilt durch den vierfachen Flächeninhalt.',
  'geometry.why.circumdiameter':
    'Eine Seite, geteilt durch den Sinus ihres Gegenwinkels, ergibt den Durchmesser des Umkreises.',
  'geometry.why.incenter': 'Der Mittelpunkt des Inkreises liegt auf jeder Winkelhalbierenden.',
  'geometry.why.pythagoras':
    'Nach dem Satz des Pythagoras ist das Quadrat der Hypotenuse gleich der Summe der Kathetenquadrate.',
  'geometry.why.inversePythagoras':
    'Schreibe den Flächeninhalt auf zwei Arten. Mit dem Satz des Pythagoras folgt diese Formel für die Höhe.',
  'geometry.why.acuteAngles':
    'Die beiden spitzen Winkel eines rechtwinkligen Dreiecks ergeben zusammen einen rechten Winkel.',
  'geometry.why.sine': 'Im rechtwinkligen Dreieck ist der Sinus Gegenkathete durch Hypotenuse.',
  'geometry.why.cosine': 'Im rechtwinkligen Dreieck ist der Kosinus Ankathete durch Hypotenuse.',
  'geometry.why.tangent': 'Im rechtwinkligen Dreieck ist der Tangens Gegenkathete durch Ankathete.',
  'geometry.why.cotangent':
    'Im rechtwinkligen Dreieck ist der Kotangens Ankathete durch Gegenkathete.',
  'geometry.why.rightTriangleArea':
    'Ein rechtwinkliges Dreieck ist die Hälfte des Rechtecks aus seinen Katheten.',
  'geometry.why.rightTriangleInradius':
    'Beide Katheten zusammen sind um den Durchmesser des Inkreises länger als die Hypotenuse.',
  'geometry.why.rightTriangleCircumradius': 'Die Hypotenuse ist ein Durchmesser des Umkreises.',
  'geometry.why.isoscelesHeight':
    'Die Höhe teilt das Dreieck in zwei rechtwinklige Dreiecke mit je einer halben Grundseite.',
  'geometry.why.isoscelesCircumradius':
    'Ein Schenkel und der Durchmesser durch die Spitze bilden ein rechtwinkliges Dreieck. Es ist ähnlich zu dem, das die Höhe abtrennt.',
  'geometry.why.isoscelesInradius':
    'Der Radius zu einem Schenkel trennt ein rechtwinkliges Dreieck ab, das zur Hälfte des ganzen Dreiecks ähnlich ist.',
  'geometry.why.halfEquilateralHypotenuse':
    'Das ist ein halbes gleichseitiges Dreieck, also ist die Hypotenuse doppelt so lang wie die kurze Kathete.',
  'geometry.why.halfEquilateralLeg':
    'Die lange Kathete ist die Höhe eines gleichseitigen Dreiecks, dessen Seite doppelt so lang ist wie die kurze Kathete.',
  'geometry.why.equilateralHeight':
    'Im gleichseitigen Dreieck halbiert die Höhe eine Seite. Sie folgt also aus dem Satz des Pythagoras.',
  'geometry.why.equilateralArea':
    'Der Flächeninhalt eines gleichseitigen Dreiecks ist halbe Seite mal Höhe. Das ergibt diese Formel.',
  'geometry.why.equilateralInradius':
    'Im gleichseitigen Dreieck ist der Mittelpunkt ein Drittel der Höhe von jeder Seite entfernt.',
  'geometry.why.equilateralCircumradius':
    'Im gleichseitigen Dreieck ist der Mittelpunkt zwei Drittel der Höhe von jeder Ecke entfernt.',
  'geometry.why.squareArea': 'Der Flächeninhalt eines Quadrats ist Seite mal Seite.',
  'geometry.why.squareDiagonal':
    'Die Diagonale eines Quadrats ist die Hypotenuse eines rechtwinkligen Dreiecks mit zwei gleich langen Katheten.',
  'geometry.why.squareInradius':
    'Der Mittelpunkt eines Quadrats ist eine halbe Seitenlänge von jeder Seite entfernt.',
  'geometry.why.halfDiagonal': 'Der Mittelpunkt ist eine halbe Diagonale von jeder Ecke entfernt.',
  'geometry.why.rectangleArea': 'Der Flächeninhalt eines Rechtecks ist Länge mal Breite.',
  'geometry.why.rectangleDiagonal':
    'Die Diagonale eines Rechtecks bildet mit zwei Seiten ein rechtwinkliges Dreieck.',
  'geometry.why.adjacentAngles':
    'Gegenüberliegende Seiten sind parallel, also ergänzen sich benachbarte Winkel zu einem gestreckten Winkel.',
  'geometry.why.parallelogramArea': 'Der Flächeninhalt ist Grundseite mal zugehörige Höhe.',
  'geometry.why.doubleTriangleArea':
    'Eine Diagonale teilt die Figur in zwei kongruente Dreiecke. Der Flächeninhalt ist also das Produkt aus zwei Seiten und dem Sinus des eingeschlossenen Winkels.',
  'geometry.why.diagonalByCosines':
    'Die Diagonale bildet mit zwei Seiten ein Dreieck, also gilt der Kosinussatz.',
  'geometry.why.parallelogramRun':
    'Die schräge Seite, ihre Projektion auf die Grundseite und die Höhe bilden ein rechtwinkliges Dreieck.',
  'geometry.why.parallelogramLaw':
    'Die Quadrate der beiden Diagonalen ergeben zusammen so viel wie die Quadrate aller vier Seiten.',
  'geometry.why.areaByDiagonals':
    'Die Diagonalen stehen senkrecht aufeinander, also ist der Flächeninhalt die Hälfte ihres Produkts.',
  'geometry.why.rhombusDiagonals':
    'Die Diagonalen halbieren einander im rechten Winkel. Ihre Hälften bilden also mit einer Seite ein rechtwinkliges Dreieck.',
  'geometry.why.rhombusHalfAngle':
    'Die Diagonalen halbieren die Winkel und teilen die Raute in vier rechtwinklige Dreiecke.',
  'geometry.why.rhombusInradius':
    'Der Inkreis berührt zwei gegenüberliegende Seiten, also ist sein Durchmesser die Höhe.',
  'geometry.why.quadrilateralAngleSum':
    'Die Winkel eines Vierecks ergeben zusammen einen Vollwinkel.',
  'geometry.why.kiteAxis': 'Die Querdiagonale teilt die Längsdiagonale in zwei Teile.',
  'geometry.why.kiteTriangle':
    'Eine Seite, die halbe Querdiagonale und ein Teil der Längsdiagonale bilden ein rechtwinkliges Dreieck.',
  'geometry.why.kiteHalfAngle': 'Die Symmetrieachse halbiert den Winkel und die Querdiagonale.',
  'geometry.why.trapezoidArea':
    'Der Flächeninhalt eines Trapezes ist der Mittelwert der Grundseiten mal die Höhe.',
  'geometry.why.midline': 'Die Mittellinie ist der Mittelwert der beiden Grundseiten.',
  'geometry.why.perimeterByMidline':
    'Im Umfang ergeben die beiden Grundseiten zusammen die doppelte Mittellinie.',
  'geometry.why.trapezoidBase':
    'Die Grundseiten unterscheiden sich um die Projektionen der beiden Schenkel. Eine Projektion zählt negativ, wenn ihr Schenkel nach außen geneigt ist.',
  'geometry.why.trapezoidLeg':
    'Ein Schenkel, seine Projektion auf die Grundseite und die Höhe bilden ein rechtwinkliges Dreieck.',
  'geometry.why.diagonalByHeight':
    'Eine Diagonale ist die Hypotenuse eines rechtwinkligen Dreiecks. Die Katheten sind die Höhe und eine Strecke entlang der Grundseite.',
  'geometry.why.rightTrapezoidLeg':
    'Der schräge Schenkel, die Höhe und die Differenz der Grundseiten bilden ein rechtwinkliges Dreieck.',
  'geometry.why.isoscelesTrapezoidLeg':
    'Ein Schenkel, die Höhe und die halbe Differenz der Grundseiten bilden ein rechtwinkliges Dreieck.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'Eine Diagonale bildet ein rechtwinkliges Dreieck mit der Höhe und einem Stück der Grundseite, das so lang ist wie die Mittellinie.',
  'geometry.why.polygonArea':
    'Ein regelmäßiges Vieleck besteht aus kongruenten Dreiecken, die sich im Mittelpunkt treffen, eines für jede Seite.',
  'geometry.why.polygonRadii':
    'Inkreisradius, Umkreisradius und eine halbe Seite bilden ein rechtwinkliges Dreieck mit dem halben Mittelpunktswinkel.',
  'geometry.why.interiorAngle':
    'Ein Vieleck zerfällt in zwei Dreiecke weniger, als es Seiten hat. Deren Winkelsumme verteilt sich gleichmäßig auf die Ecken.',
  'geometry.why.evenDiagonal':
    'Bei gerader Seitenzahl geht die längste Diagonale durch den Mittelpunkt.',
  'geometry.why.oddDiagonal':
    'Bei ungerader Seitenzahl führt die längste Diagonale von einer Ecke zu einem Endpunkt der gegenüberliegenden Seite.',
  'geometry.why.triangleDiagonal':
    'Ein Dreieck hat keine Diagonale. Der größte Abstand seiner Ecken ist also eine Seite.',
  'geometry.why.pentagonDiagonal':
    'Diagonale und Seite eines regelmäßigen Fünfecks stehen im Verhältnis des Goldenen Schnitts.',
  'geometry.why.hexagonArea':
    'Ein regelmäßiges Sechseck besteht aus sechs gleichseitigen Dreiecken.',
  'geometry.why.hexagonInradius':
    'Im regelmäßigen Sechseck ist der Abstand vom Mittelpunkt zu einer Seite die Höhe eines gleichseitigen Dreiecks.',
  'geometry.why.hexagonCircumradius':
    'Im regelmäßigen Sechseck ist der Abstand vom Mittelpunkt zu einer Ecke gleich der Seitenlänge.',
  'geometry.why.diameter': 'Der Durchmesser ist das Doppelte des Radius.',
  'geometry.why.circleArea': 'Der Flächeninhalt eines Kreises ist Pi mal Radius zum Quadrat.',
  'geometry.why.circumference':
    'Der Umfang ist Pi mal Durchmesser, und der Durchmesser ist der doppelte Radius.',
  'geometry.why.arc':
    'Der Bogen hat denselben Anteil am Kreisumfang wie sein Winkel am Vollwinkel.',
  'geometry.why.sectorArea':
    'Der Kreisausschnitt hat denselben Anteil an der Kreisfläche wie sein Winkel am Vollwinkel.',
  'geometry.why.sectorAreaByArc':
    'Der Flächeninhalt eines Kreisausschnitts ist halbe Bogenlänge mal Radius.',
  'geometry.why.sectorPerimeter': 'Zwei Radien und der Bogen begrenzen den Kreisausschnitt.',
  'geometry.why.chord': 'Die Winkelhalbierende halbiert die Sehne und steht senkrecht auf ihr.',
  'geometry.why.segmentArea':
    'Kreissegment und Kreisausschnitt unterscheiden sich um das Dreieck zwischen Sehne und Mittelpunkt.',
  'geometry.why.ellipseArea':
    'Eine Ellipse ist ein gestreckter Kreis. In der Flächenformel ersetzen deshalb die beiden Halbachsen den Radius.',
  'geometry.why.ellipseFocus':
    'Der Abstand von einem Brennpunkt zu einem Nebenscheitel ist gleich der großen Halbachse. So entsteht ein rechtwinkliges Dreieck.',
  'geometry.why.eccentricity':
    'Die numerische Exzentrizität ist der Abstand vom Mittelpunkt zu einem Brennpunkt, geteilt durch die große Halbachse.',
  'geometry.why.ellipseFlatness':
    'Für den Umfang einer Ellipse gibt es keine einfache Formel. Er folgt aus einer Reihe mit diesem Maß für die Abplattung.',
  'geometry.why.ellipseSeries': 'Summiere die Reihe numerisch bis zur vollen Genauigkeit.',
  'geometry.why.ellipsePerimeter':
    'Nimm den Umfang des Kreises, dessen Radius der Mittelwert der Halbachsen ist, und multipliziere ihn mit der Summe der Reihe.',
  'geometry.why.ringWidth': 'Die Breite ist die Differenz der beiden Radien.',
  'geometry.why.ringArea': 'Der Kreisring ist der äußere Kreis ohne den inneren.',
  'geometry.why.ringPerimeter': 'Der äußere und der innere Kreis begrenzen zusammen den Kreisring.',
  'geometry.why.ringSectorArea':
    'Der Sektor hat denselben Anteil am Kreisring wie sein Winkel am Vollwinkel.',
  'geometry.why.similarArcs':
    'Beide Bögen gehören zum selben Winkel, also verhalten sie sich wie ihre Radien.',
  'geometry.why.ringSectorPerimeter': 'Zwei Bögen und zwei Strecken begrenzen die Figur.',
  'geometry.why.ringSectorAreaByArcs':
    'Wie beim Trapez ist der Flächeninhalt der Mittelwert der beiden Bögen mal die Breite.',
  'geometry.why.interceptTheorem':
    'Nach dem Strahlensatz teilen Parallelen die beiden Schenkel eines Winkels im selben Verhältnis.',
  'geometry.why.thalesCircle':
    'Nach dem Satz des Thales ist der Winkel über einem Durchmesser ein rechter. Also gilt der Satz des Pythagoras.',
};
