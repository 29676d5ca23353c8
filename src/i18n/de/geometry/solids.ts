import type { solids as english } from '../../en/geometry/solids';
import type { Translation } from '../../types';

export const solids: Translation<typeof english> = {
  'geometry.define.baseInradius':
    'Sei {{symbol}} der Abstand vom Mittelpunkt der Grundfläche zu einer Seite.',
  'geometry.define.baseCircumradius':
    'Sei {{symbol}} der Abstand vom Mittelpunkt der Grundfläche zu einer Ecke.',
  'geometry.define.cutOffset':
    'Sei {{symbol}} der Abstand vom Kugelmittelpunkt zum Schnitt mit dem Radius {{side}}. Er ist negativ, wenn der Schnitt unter dem Mittelpunkt liegt.',
  'geometry.define.meanRadius': 'Sei {{symbol}} der Mittelwert der beiden Radien.',
  'geometry.define.radiusDifference': 'Sei {{symbol}} die Differenz der beiden Radien.',
  'geometry.why.circularBase': 'Die Grundfläche ist ein Kreis.',
  'geometry.why.surfaceWithOneBase': 'Die Oberfläche besteht aus Grundfläche und Mantelfläche.',
  'geometry.why.surfaceWithTwoBases':
    'Die Oberfläche besteht aus den beiden Grundflächen und der Mantelfläche.',
  'geometry.why.sphereVolume': 'Eine Kugel füllt zwei Drittel des Zylinders, der sie umschließt.',
  'geometry.why.sphereSurface':
    'Die Oberfläche einer Kugel ist viermal so groß wie ein Kreis mit demselben Radius.',
  'geometry.why.cylinderLateral':
    'Abgerollt ist der Mantel ein Rechteck, so lang wie der Kreisumfang und so hoch wie der Zylinder.',
  'geometry.why.coneTriangle': 'Radius, Höhe und Mantellinie bilden ein rechtwinkliges Dreieck.',
  'geometry.why.coneVolume':
    'Ein Kegel füllt ein Drittel des Zylinders mit gleicher Grundfläche und Höhe.',
  'geometry.why.coneLateral':
    'Abgerollt ist der Mantel ein Kreisausschnitt. Sein Radius ist die Mantellinie, sein Bogen der Umfang der Grundfläche.',
  'geometry.why.frustumSlant':
    'Die Differenz der Radien, die Höhe und die Mantellinie bilden ein rechtwinkliges Dreieck.',
  'geometry.why.frustumVolume':
    'Ein Kegelstumpf ist ein Kegel ohne Spitze. Die Differenz der Volumen ergibt diese Formel.',
  'geometry.why.frustumLateral':
    'Die Mantelfläche ist der Mittelwert der beiden Umfänge mal die Mantellinie.',
  'geometry.why.frustumMeanRadius':
    'Der mittlere Radius liegt in der Mitte zwischen den beiden Radien.',
  'geometry.why.frustumRadiusDifference':
    'Bestimme, um wie viel der untere Radius länger ist als der obere.',
  'geometry.why.frustumByMeanRadius':
    'Schreibe die Formel mit dem Mittelwert und der Differenz der beiden Radien.',
  'geometry.why.ellipticBarrel':
    'Bei elliptisch gebogenen Dauben zählt der Querschnitt in der Mitte doppelt so viel wie der am Boden.',
  'geometry.why.parabolicBarrel':
    'Bei parabolisch gebogenen Dauben ergibt die Summe der kreisförmigen Querschnitte diese Formel.',
  'geometry.why.capTriangle':
    'Der Kugelradius, der Radius des Schnittkreises und der Abstand vom Mittelpunkt zum Schnitt bilden ein rechtwinkliges Dreieck.',
  'geometry.why.capOffset':
    'Der Abstand vom Mittelpunkt zum Schnitt ist Radius minus Höhe. Er zählt negativ, wenn der Mittelpunkt im Kugelabschnitt liegt.',
  'geometry.why.capChords':
    'Der Schnitt teilt einen Durchmesser in zwei Teile. Nach dem Höhensatz ist ihr Produkt das Quadrat des Schnittkreisradius.',
  'geometry.why.capSphereRadius':
    'Der Kugelradius ist die Hypotenuse, der Radius des Schnittkreises eine Kathete. Ausmultipliziert ergibt der Satz des Pythagoras diese Formel.',
  'geometry.why.capVolume':
    'Ein Kugelabschnitt ist ein Kugelausschnitt ohne seinen Kegel. Die Differenz der Volumen ergibt diese Formel.',
  'geometry.why.zoneArea':
    'Eine Kugelzone hat denselben Flächeninhalt wie ein gleich hoher Streifen des Zylinders, der die Kugel umschließt.',
  'geometry.why.sphericalSectorVolume':
    'Wie beim Kegel ist das Volumen ein Drittel der gewölbten Fläche mal der Radius.',
  'geometry.why.sphericalSectorSurface':
    'Die Oberfläche besteht aus der Kugelkappe und dem Kegelmantel.',
  'geometry.why.wedgeVolume':
    'Der Keil hat denselben Anteil an der Kugel wie sein Winkel am Vollwinkel.',
  'geometry.why.luneArea':
    'Die gewölbte Fläche hat denselben Anteil an der Kugeloberfläche wie ihr Winkel am Vollwinkel.',
  'geometry.why.wedgeSurface':
    'Die beiden ebenen Flächen sind Halbkreise. Zusammen kommt also ein ganzer Kreis hinzu.',
  'geometry.why.sphericalSegmentVolume':
    'Eine Kugelschicht ist ein Kugelabschnitt ohne einen kleineren. Die Differenz der Volumen ergibt diese Formel.',
  'geometry.why.sphericalSegmentByBases':
    'Das Volumen ist der Mittelwert der beiden Grundflächen mal die Höhe, plus eine Kugel mit der Höhe als Durchmesser.',
  'geometry.why.sphericalSegmentHeight': 'Die Höhe ist der Abstand der beiden Schnitte.',
  'geometry.why.sphericalSegmentOffset':
    'Beide Schnittkreise liegen auf derselben Kugel. Stelle für jeden den Satz des Pythagoras auf und setze gleich. Das ergibt den Abstand vom Mittelpunkt zum oberen Schnitt.',
  'geometry.why.sphereCut':
    'Der Kugelradius, der obere Radius und der Abstand vom Mittelpunkt zum oberen Schnitt bilden ein rechtwinkliges Dreieck.',
  'geometry.why.sphereCutSigned':
    'Der Kugelradius, der untere Radius und der Abstand vom Mittelpunkt zum unteren Schnitt bilden ein rechtwinkliges Dreieck. Unterhalb des Mittelpunkts zählt dieser Abstand negativ.',
  'geometry.why.prismVolume': 'Das Volumen ist Grundfläche mal Höhe.',
  'geometry.why.prismLateral':
    'Aufgeklappt bilden die Seitenflächen ein Rechteck, so lang wie der Umfang der Grundfläche und so hoch wie das Prisma.',
  'geometry.why.boxVolume': 'Das Volumen ist Länge mal Breite mal Höhe.',
  'geometry.why.cuboidSurface': 'Ein Quader hat drei Paare gleicher Rechtecke als Flächen.',
  'geometry.why.cuboidDiagonal':
    'Wende den Satz des Pythagoras zweimal an: erst in der Grundfläche, dann mit der Höhe.',
  'geometry.why.cuboidEdgeSum':
    'Der halbe Umfang der Grundfläche ist die Summe ihrer beiden Kanten. Das Quadrat dieser Summe ist das Quadrat der Grundflächendiagonale plus die doppelte Grundfläche.',
  'geometry.why.cubeSurface': 'Ein Würfel hat sechs gleiche Quadrate als Flächen.',
  'geometry.why.cubeInsphere':
    'Die Inkugel berührt gegenüberliegende Flächen, also ist ihr Durchmesser so lang wie eine Kante.',
  'geometry.why.spaceDiagonal':
    'Die Raumdiagonale bildet mit der Diagonale der Grundfläche und der Höhe ein rechtwinkliges Dreieck.',
  'geometry.why.pyramidVolume':
    'Eine Pyramide füllt ein Drittel des Prismas mit gleicher Grundfläche und Höhe.',
  'geometry.why.pyramidLateral':
    'Die Seitenflächen sind kongruente Dreiecke, eines über jeder Grundkante.',
  'geometry.why.pyramidFaceHeight':
    'Die Seitenhöhe, die Höhe und der Abstand von der Mitte der Grundfläche zu einer Grundkante bilden ein rechtwinkliges Dreieck.',
  'geometry.why.pyramidEdge':
    'Eine Seitenkante, die Höhe und der Abstand von der Mitte der Grundfläche zu einer Ecke bilden ein rechtwinkliges Dreieck.',
  'geometry.why.pyramidFace':
    'In einer Seitenfläche bilden die Seitenkante, die Seitenhöhe und die halbe Grundkante ein rechtwinkliges Dreieck.',
  'geometry.why.tetrahedronSurface': 'Die Oberfläche besteht aus vier gleichseitigen Dreiecken.',
  'geometry.why.tetrahedronCenter':
    'Der Mittelpunkt liegt auf der Höhe, bei einem Viertel des Wegs von der Grundfläche zur Spitze.',
};
