import type { rules as english } from '../../en/geometry/rules';
import type { Translation } from '../../types';

export const rules: Translation<typeof english> = {
  'geometry.rule.triangleInequality': 'Aus diesen Längen lässt sich kein Dreieck bilden.',
  'geometry.rule.angleSum':
    'Zwei Winkel eines Dreiecks müssen zusammen kleiner sein als ein gestreckter Winkel.',
  'geometry.rule.oppositeSideTooShort':
    'Kein Dreieck hat diese Werte: Die Seite gegenüber dem gegebenen Winkel ist zu kurz.',
  'geometry.rule.hypotenuse': 'Die Hypotenuse muss länger sein als jede Kathete.',
  'geometry.rule.perimeterTooShort': 'Der Umfang ist für die anderen Längen zu klein.',
  'geometry.rule.heightOverSide':
    'Eine Höhe kann nicht länger sein als eine Seite, die von derselben Ecke ausgeht.',
  'geometry.rule.heightOverLeg': 'Die Höhe auf die Hypotenuse muss kürzer sein als jede Kathete.',
  'geometry.rule.heightOverHypotenuse':
    'Die Höhe auf die Hypotenuse ist höchstens halb so lang wie diese. Bei diesen Werten müsste sie länger sein.',
  'geometry.rule.heightOverSlantedSide': 'Die Höhe muss kürzer sein als der schräge Schenkel.',
  'geometry.rule.heightOverDiagonal': 'Die Höhe muss kürzer sein als jede Diagonale.',
  'geometry.rule.sideOverDiameter':
    'Eine Seite kann nicht länger sein als der Durchmesser des Umkreises.',
  'geometry.rule.inradiusTooLarge':
    'Der Inkreisradius eines Dreiecks ist höchstens halb so groß wie der Umkreisradius.',
  'geometry.rule.diagonalOverSide':
    'Die Diagonale eines Rechtecks muss länger sein als jede Seite.',
  'geometry.rule.diagonalTriangle':
    'Diese Diagonale kann mit den beiden Seiten kein Dreieck bilden.',
  'geometry.rule.areaOverSquare':
    'Der Flächeninhalt ist zu groß. Selbst ein Quadrat mit dem anderen Wert ist kleiner.',
  'geometry.rule.areaOverEquilateral':
    'Der Flächeninhalt des Dreiecks ist zu groß. Selbst ein gleichseitiges Dreieck mit diesem Umfang ist kleiner.',
  'geometry.rule.concaveKite':
    'Bei diesen Werten schneiden sich die Diagonalen nicht innerhalb der Figur. Sie ist also kein Drachenviereck.',
  'geometry.rule.basesOfParallelogram':
    'Die Grundseiten müssen hier verschieden lang sein. Sind sie gleich, nutze „Parallelogramm“.',
  'geometry.rule.basesOfRectangle':
    'Die Grundseiten müssen hier verschieden lang sein. Sind sie gleich, nutze „Rechteck“.',
  'geometry.rule.rightAngleOfRectangle':
    'Mit einem rechten Winkel an dieser Stelle sind die Grundseiten gleich lang. Die Figur ist dann ein Rechteck.',
  'geometry.rule.baseAngleKind':
    'Der Winkel muss an der längeren Grundseite spitz und an der kürzeren stumpf sein. Versuche, die Grundseiten zu tauschen.',
  'geometry.rule.legsTooShort':
    'Die Schenkel sind zu kurz, um den Unterschied der Grundseiten zu überbrücken.',
  'geometry.rule.legsTooUnequal':
    'Die Schenkel müssen sich weniger unterscheiden als die Grundseiten, sonst erreichen sie nicht beide Grundseiten.',
  'geometry.rule.sideCount': 'Ein Vieleck hat mindestens 3 Seiten.',
  'geometry.rule.arcOverCircle': 'Der Bogen muss kürzer sein als der Kreisumfang.',
  'geometry.rule.chordOverDiameter': 'Eine Sehne kann nicht länger sein als der Durchmesser.',
  'geometry.rule.chordUnderDiameter': 'Die Sehne muss kürzer sein als der Durchmesser.',
  'geometry.rule.chordOverArc': 'Die Sehne muss kürzer sein als ihr Bogen.',
  'geometry.rule.partOverWhole':
    'Dieser Flächeninhalt oder dieses Volumen ist für einen Teil einer Figur mit diesem Radius zu groß.',
  'geometry.rule.eccentricity':
    'Die numerische Exzentrizität einer Ellipse muss kleiner als 1 sein.',
  'geometry.rule.innerRadius': 'Der Innenradius muss kleiner sein als der Außenradius.',
  'geometry.rule.innerArc': 'Der Innenbogen muss kürzer sein als der Außenbogen.',
  'geometry.rule.ringWidth': 'Die Breite muss kleiner sein als der Außenradius.',
  'geometry.rule.surfaceTooSmall':
    'Die Oberfläche muss mehr als doppelt so groß sein wie die Grundfläche.',
  'geometry.rule.lateralOverSurface': 'Die Oberfläche muss größer sein als die Mantelfläche.',
  'geometry.rule.lateralUnderBase':
    'Die Mantelfläche muss größer sein als die Grundfläche darunter.',
  'geometry.rule.slantOverRadius': 'Die Mantellinie muss länger sein als der Radius.',
  'geometry.rule.slantOverHeight': 'Die Mantellinie muss länger sein als die Höhe.',
  'geometry.rule.slantOverRadii': 'Die Mantellinie muss länger sein als die Differenz der Radien.',
  'geometry.rule.radiiOfCylinder': 'Bei gleichen Radien ist das ein Zylinder. Nutze „Zylinder“.',
  'geometry.rule.topRadius': 'Der obere Radius muss kleiner sein als der untere.',
  'geometry.rule.topRadiusOfSegment':
    'Der obere Radius darf nicht größer sein als der untere. Tausche die beiden.',
  'geometry.rule.barrelDiameters':
    'Ein Fass kann an den Enden nicht breiter sein als in der Mitte.',
  'geometry.rule.heightOverSphere':
    'Die Höhe kann nicht größer sein als der Durchmesser der Kugel.',
  'geometry.rule.radiusOverSphere': 'Der Radius eines Schnittkreises ist für diese Kugel zu groß.',
  'geometry.rule.spaceDiagonal':
    'Die Raumdiagonale muss länger sein als die Diagonale der Grundfläche und als die Höhe.',
  'geometry.rule.facesTooShort':
    'Die Seitenhöhe ist zu kurz: Die Seitenflächen treffen sich nicht über dieser Grundfläche.',
  'geometry.rule.edgesTooShort':
    'Die Seitenkanten sind zu kurz, um sich über dieser Grundfläche zu treffen.',
  'geometry.rule.pyramidLengths':
    'Die Höhe muss kürzer sein als die Seitenhöhe, und beide müssen kürzer sein als die Seitenkante.',
};
