import type { analytic as english } from '../en/analytic';
import type { Translation } from '../types';

export const analytic: Translation<typeof english> = {
  'analytic.mode.coordinates': 'Koordinaten',
  'analytic.mode.bothEnds': 'Beide Endpunkte',
  'analytic.mode.endpoint': 'End- und Mittelpunkt',
  'analytic.mode.general': 'Allgemeine Form',
  'analytic.mode.text': 'Gleichung eingeben',
  'analytic.mode.slope': 'Steigung, Achsenabschnitt',
  'analytic.mode.points': 'Zwei Punkte',

  'analytic.label.line': 'Gerade',
  'analytic.label.circle': 'Kreis',
  'analytic.label.firstCircle': 'Erster Kreis',
  'analytic.label.secondCircle': 'Zweiter Kreis',
  'analytic.label.midpoint': 'Mittelpunkt',
  'analytic.label.center': 'Mittelpunkt',
  'analytic.label.radius': 'Radius',
  'analytic.label.vertex': 'Scheitel',
  'analytic.label.symmetryCenter': 'Spiegelzentrum',
  'analytic.label.image': 'Bild',
  'analytic.label.intersection': 'Schnittpunkt',
  'analytic.label.distance': 'Abstand',
  'analytic.label.distanceFromCenter': 'Abstand vom Mittelpunkt',
  'analytic.label.distanceOfCenters': 'Abstand der Mittelpunkte',
  'analytic.label.foot': 'Lotfußpunkt',
  'analytic.label.position': 'Lage',
  'analytic.label.area': 'Flächeninhalt',
  'analytic.label.commonPoints': 'Gemeinsame Punkte',
  'analytic.label.standardForm': 'Mittelpunktsform',
  'analytic.label.tangent': 'Tangente',
  'analytic.label.contactPoint': 'Berührpunkt',

  'analytic.answer.none': 'Keine',
  'analytic.answer.all': 'Alle Punkte des Kreises',

  'analytic.error.samePoints':
    '{{first}} und {{second}} sind derselbe Punkt. Gib verschiedene Punkte ein.',
  'analytic.error.samePointsOfLine':
    'Die beiden Punkte sind gleich und legen deshalb keine Gerade fest.',
  'analytic.error.pointAtVertex':
    'Dieser Punkt fällt mit dem Scheitel zusammen, also gibt es keinen Winkel.',
  'analytic.error.pointAtCenter':
    'Dieser Punkt fällt mit dem Mittelpunkt zusammen, der Radius wäre also 0.',
  'analytic.error.zeroCoefficients':
    'A und B dürfen nicht beide 0 sein, denn eine Geradengleichung braucht x oder y.',
  'analytic.error.notLinear':
    'Das ist keine Gerade, denn die Gleichung enthält eine Potenz oder ein Produkt der Variablen.',
  'analytic.error.noUnknown': 'Das ist keine Gerade, denn es bleibt weder x noch y übrig.',
  'analytic.error.radiusNotPositive': 'Der Radius muss größer als null sein.',
  'analytic.error.noSquares':
    'Das ist kein Kreis. Eine Kreisgleichung enthält x² und y², aber keine höhere Potenz.',
  'analytic.error.mixedTerm': 'Das ist kein Kreis, denn die Gleichung enthält einen Term mit xy.',
  'analytic.error.unequalSquares':
    'Das ist kein Kreis, denn x² und y² haben verschiedene Koeffizienten.',
  'analytic.error.singlePoint':
    'Das ist kein Kreis, sondern ein einzelner Punkt: Der Radius wäre 0.',
  'analytic.error.noPoints':
    'Das ist kein Kreis: Kein Punkt erfüllt die Gleichung, denn r² wäre negativ.',

  'analytic.message.parallelLines': 'Die Geraden sind parallel und schneiden sich deshalb nicht.',
  'analytic.message.identicalLines':
    'Beide Gleichungen beschreiben dieselbe Gerade, also sind alle ihre Punkte gemeinsam.',
  'analytic.message.noAngle':
    'Die Geraden haben dieselbe Richtung, also gibt es keinen Winkel zu halbieren.',
  'analytic.message.collinear':
    'Die Punkte liegen auf einer Geraden; es gibt keinen solchen Kreis.',
  'analytic.message.tooFarApart':
    'Der Abstand der Punkte ist größer als der Durchmesser; es gibt keinen solchen Kreis.',
  'analytic.message.noTangent':
    'Der Punkt liegt innerhalb des Kreises, also geht keine Tangente durch ihn.',
  'analytic.note.ownParallel':
    'Der Punkt liegt auf der gegebenen Geraden, also ist die Parallele diese Gerade selbst.',
  'analytic.note.sameDirection': 'Die Geraden haben dieselbe Richtung.',

  'analytic.position.pointLine.on': 'Der Punkt liegt auf der Geraden.',
  'analytic.position.pointLine.above': 'Der Punkt liegt oberhalb der Geraden.',
  'analytic.position.pointLine.below': 'Der Punkt liegt unterhalb der Geraden.',
  'analytic.position.pointLine.left': 'Der Punkt liegt links von der Geraden.',
  'analytic.position.pointLine.right': 'Der Punkt liegt rechts von der Geraden.',
  'analytic.position.twoLines.intersecting': 'Die Geraden schneiden sich, aber nicht senkrecht.',
  'analytic.position.twoLines.perpendicular': 'Die Geraden stehen senkrecht aufeinander.',
  'analytic.position.twoLines.parallel': 'Die Geraden sind parallel.',
  'analytic.position.twoLines.identical': 'Die Geraden sind identisch.',
  'analytic.position.threePoints.collinear': 'Die Punkte liegen auf einer Geraden.',
  'analytic.position.threePoints.triangle': 'Die Punkte bilden ein Dreieck.',
  'analytic.position.twoCircles.disjoint': 'Die Kreise liegen getrennt voneinander.',
  'analytic.position.twoCircles.externalTangent': 'Die Kreise berühren sich von außen.',
  'analytic.position.twoCircles.intersecting': 'Die Kreise schneiden sich in zwei Punkten.',
  'analytic.position.twoCircles.internalTangent': 'Die Kreise berühren sich von innen.',
  'analytic.position.twoCircles.contained': 'Ein Kreis liegt innerhalb des anderen.',
  'analytic.position.twoCircles.concentric': 'Die Kreise sind konzentrisch.',
  'analytic.position.twoCircles.identical': 'Die Kreise sind identisch.',
  'analytic.position.circleLine.disjoint': 'Die Gerade ist eine Passante.',
  'analytic.position.circleLine.tangent': 'Die Gerade ist eine Tangente.',
  'analytic.position.circleLine.secant': 'Die Gerade ist eine Sekante.',
  'analytic.position.circlePoint.inside': 'Der Punkt liegt innerhalb des Kreises.',
  'analytic.position.circlePoint.on': 'Der Punkt liegt auf dem Kreis.',
  'analytic.position.circlePoint.outside': 'Der Punkt liegt außerhalb des Kreises.',

  'analytic.reason.pointLine.on':
    'Der Punkt hat genau diese Koordinate, also liegt er auf der Geraden.',
  'analytic.reason.pointLine.above':
    'Der Punkt hat eine größere y-Koordinate, also liegt er oberhalb der Geraden.',
  'analytic.reason.pointLine.below':
    'Der Punkt hat eine kleinere y-Koordinate, also liegt er unterhalb der Geraden.',
  'analytic.reason.pointLine.left':
    'Der Punkt hat eine kleinere x-Koordinate, also liegt er links von der Geraden.',
  'analytic.reason.pointLine.right':
    'Der Punkt hat eine größere x-Koordinate, also liegt er rechts von der Geraden.',
  'analytic.reason.twoLines.intersecting':
    'Die Steigungen sind verschieden, also schneiden sich die Geraden. Das Produkt der Steigungen ist nicht −1, also entsteht kein rechter Winkel.',
  'analytic.reason.twoLines.perpendicular':
    'Das Produkt der Steigungen ist −1, also schneiden sich die Geraden im rechten Winkel.',
  'analytic.reason.twoLines.parallel':
    'Die Geraden haben dieselbe Richtung, aber verschiedene Achsenabschnitte. Sie sind also parallel.',
  'analytic.reason.twoLines.identical':
    'Die Geraden haben dieselbe Richtung und denselben Achsenabschnitt. Sie sind also identisch.',
  'analytic.reason.threePoints.collinear':
    'Die Determinante ist null, also liegen die drei Punkte auf einer Geraden.',
  'analytic.reason.threePoints.triangle':
    'Die Determinante ist nicht null, also bilden die drei Punkte ein Dreieck.',
  'analytic.reason.twoCircles.disjoint':
    'Der Abstand der Mittelpunkte ist größer als die Summe der Radien, also liegen die Kreise getrennt voneinander.',
  'analytic.reason.twoCircles.externalTangent':
    'Der Abstand der Mittelpunkte ist gleich der Summe der Radien, also berühren sich die Kreise von außen.',
  'analytic.reason.twoCircles.intersecting':
    'Der Abstand der Mittelpunkte liegt zwischen der Differenz und der Summe der Radien, also schneiden sich die Kreise in zwei Punkten.',
  'analytic.reason.twoCircles.internalTangent':
    'Der Abstand der Mittelpunkte ist gleich der Differenz der Radien, also berühren sich die Kreise von innen.',
  'analytic.reason.twoCircles.contained':
    'Der Abstand der Mittelpunkte ist kleiner als die Differenz der Radien, also liegt ein Kreis innerhalb des anderen.',
  'analytic.reason.twoCircles.concentric':
    'Die Kreise haben denselben Mittelpunkt, aber verschiedene Radien. Sie sind also konzentrisch.',
  'analytic.reason.twoCircles.identical':
    'Die Kreise haben denselben Mittelpunkt und denselben Radius. Sie sind also identisch.',
  'analytic.reason.circleLine.disjoint':
    'Der Abstand ist größer als der Radius, also geht die Gerade am Kreis vorbei.',
  'analytic.reason.circleLine.tangent':
    'Der Abstand ist gleich dem Radius, also berührt die Gerade den Kreis in einem Punkt.',
  'analytic.reason.circleLine.secant':
    'Der Abstand ist kleiner als der Radius, also schneidet die Gerade den Kreis in zwei Punkten.',
  'analytic.reason.circlePoint.inside':
    'Der Abstand ist kleiner als der Radius, also liegt der Punkt innerhalb des Kreises.',
  'analytic.reason.circlePoint.on':
    'Der Abstand ist gleich dem Radius, also liegt der Punkt auf dem Kreis.',
  'analytic.reason.circlePoint.outside':
    'Der Abstand ist größer als der Radius, also liegt der Punkt außerhalb des Kreises.',

  'analytic.step.distance':
    'Der Satz des Pythagoras liefert den Abstand von {{start}} und {{end}}. Die Katheten sind die Differenzen ihrer Koordinaten.',
  'analytic.step.midpoint':
    'Der Mittelpunkt von {{segment}} liegt genau zwischen den Endpunkten. Bilde also die Mittelwerte ihrer Koordinaten.',
  'analytic.step.halfway': '{{center}} liegt in der Mitte zwischen {{point}} und {{image}}.',
  'analytic.step.solveForPoint': 'Löse nach den Koordinaten von {{image}} auf.',
  'analytic.step.translate':
    'Verschiebe {{point}} um {{vector}}: Addiere die Komponenten des Vektors zu den Koordinaten des Punkts.',
  'analytic.step.areaDeterminant':
    'Berechne die Determinante der beiden Vektoren. Sie ist nur dann null, wenn beide auf einer Geraden liegen.',
  'analytic.step.triangleArea':
    'Der Flächeninhalt zwischen den drei Punkten ist der halbe Betrag der Determinante.',

  'analytic.step.slope':
    'Die Steigung ist die Änderung von y geteilt durch die Änderung von x auf dem Weg von {{start}} nach {{end}}.',
  'analytic.step.sameX':
    '{{start}} und {{end}} haben dieselbe x-Koordinate. Die Gerade durch sie ist also parallel zur y-Achse, ihre Steigung ist nicht definiert.',
  'analytic.step.readSlope':
    'Steht y allein auf einer Seite, ist der Koeffizient von x die Steigung von {{line}}.',
  'analytic.step.noSlope':
    'Die Gleichung von {{line}} enthält kein y. Die Gerade ist also parallel zur y-Achse, ihre Steigung ist nicht definiert.',
  'analytic.step.solveForY':
    'Löse die Gleichung von {{line}} nach y auf, um die Normalform zu erhalten.',
  'analytic.step.solveForX': 'Löse die Gleichung von {{line}} nach x auf.',
  'analytic.step.generalForm':
    'Bringe alle Terme auf eine Seite, um die allgemeine Form von {{line}} zu erhalten.',
  'analytic.step.scaledGeneralForm':
    'Multipliziere beide Seiten mit {{factor}} und bringe alle Terme auf eine Seite. Das ergibt die allgemeine Form von {{line}}.',
  'analytic.step.divideLine':
    'Teile beide Seiten durch {{divisor}}, um die einfachste allgemeine Form zu erhalten.',
  'analytic.step.multiplyLine':
    'Multipliziere beide Seiten mit {{factor}}, um die einfachste allgemeine Form zu erhalten.',
  'analytic.step.readCoefficients':
    'Lies die Koeffizienten aus der allgemeinen Form von {{line}} ab.',
  'analytic.step.vertical':
    'Die Gerade {{line}} ist parallel zur y-Achse. Jeder ihrer Punkte hat die x-Koordinate von {{point}}.',
  'analytic.step.horizontal':
    'Die Gerade {{line}} ist parallel zur x-Achse. Jeder ihrer Punkte hat die y-Koordinate von {{point}}.',
  'analytic.step.pointSlope':
    'Die Gerade {{line}} hat diese Steigung und geht durch {{point}}. Verwende also die Punkt-Steigungs-Form.',
  'analytic.step.expandPointSlope':
    'Multipliziere die Klammer aus und löse nach y auf, um die Normalform zu erhalten.',
  'analytic.step.parallelSlope': 'Parallele Geraden haben dieselbe Steigung.',
  'analytic.step.alsoVertical':
    'Die Gerade {{line}} ist parallel zu {{base}}, also auch parallel zur y-Achse.',
  'analytic.step.perpendicularSlope':
    'Die Gerade {{line}} steht senkrecht auf {{base}}, also ist ihre Steigung der negative Kehrwert.',
  'analytic.step.perpendicularToVertical':
    'Weil {{base}} parallel zur y-Achse ist, ist die Senkrechte {{line}} parallel zur x-Achse.',
  'analytic.step.perpendicularToHorizontal':
    'Weil {{base}} parallel zur x-Achse ist, ist die Senkrechte {{line}} parallel zur y-Achse.',

  'analytic.step.distanceToLine':
    'Der Abstand von {{point}} zu {{line}} wird entlang des Lots gemessen. Setze die Koordinaten und die Koeffizienten in die Abstandsformel ein.',
  'analytic.step.intersection':
    'Diese Koordinaten erfüllen beide Gleichungen, also schneiden sich {{first}} und {{second}} in {{point}}.',
  'analytic.step.foot': 'Das Lot {{first}} schneidet {{second}} im Lotfußpunkt {{point}}.',
  'analytic.step.ownFoot':
    '{{point}} erfüllt die Gleichung von {{line}} und ist deshalb selbst der Lotfußpunkt.',
  'analytic.step.heightOfLine':
    'Setze die x-Koordinate von {{point}} in die Gleichung von {{line}} ein. So siehst du, wie hoch die Gerade dort verläuft.',
  'analytic.step.constantX':
    'Die Gerade {{line}} ist parallel zur y-Achse. Vergleiche also die x-Koordinaten.',
  'analytic.step.verticalAndHorizontal':
    'Eine Gerade ist parallel zur y-Achse, die andere zur x-Achse. Sie schneiden sich also im rechten Winkel.',
  'analytic.step.verticalAndSlanted':
    'Eine Gerade ist parallel zur y-Achse, die andere verläuft schräg. Sie schneiden sich also, aber nicht im rechten Winkel.',
  'analytic.step.pointOfParallel':
    'Parallelen haben überall denselben Abstand. Miss ihn von dem Punkt aus, in dem {{line}} eine Achse schneidet.',

  'analytic.step.perpendicularTest':
    'Zwei Geraden stehen genau dann senkrecht aufeinander, wenn dieser Term null ist.',
  'analytic.step.parallelTest':
    'Zwei Geraden haben genau dann dieselbe Richtung, wenn dieser Term null ist.',
  'analytic.step.rightAngle':
    'Der Term ist null, also schneiden sich die Geraden im rechten Winkel.',
  'analytic.step.angleTangent':
    'Verwende die Formel für den Tangens des Schnittwinkels. Der Betrag sorgt dafür, dass du den spitzen Winkel erhältst.',
  'analytic.step.arctangent': 'Der Arkustangens liefert den Winkel.',
  'analytic.step.norm': 'Berechne den Nenner der Formel für den Abstand zu {{line}}.',
  'analytic.step.equalDistances':
    'Jeder Punkt einer Winkelhalbierenden hat von beiden Geraden denselben Abstand.',
  'analytic.step.sameSigns':
    'Auf der Winkelhalbierenden {{line}} haben beide Terme dasselbe Vorzeichen. Lass die Betragsstriche weg und beseitige die Nenner.',
  'analytic.step.oppositeSigns':
    'Auf der Winkelhalbierenden {{line}} haben die Terme verschiedene Vorzeichen. Lass die Betragsstriche weg, setze vor eine Seite ein Minus und beseitige die Nenner.',
  'analytic.step.collectTerms':
    'Löse alle Klammern auf, bringe alles nach links und fasse gleichartige Terme zusammen.',
  'analytic.step.bisectorDirection':
    'Addiere die beiden Einheitsvektoren. Ihre Summe ist die Diagonale einer Raute und halbiert deshalb den Winkel.',
  'analytic.step.directionSlope':
    'Die Winkelhalbierende verläuft entlang dieses Vektors. Ihre Steigung ist also seine y-Komponente geteilt durch seine x-Komponente.',
  'analytic.step.bisectorNormal':
    'Subtrahiere die beiden Einheitsvektoren. Sie sind gleich lang, also steht ihre Differenz senkrecht auf der Winkelhalbierenden.',
  'analytic.step.normalSlope':
    'Drehe diesen Vektor um einen rechten Winkel. So erhältst du das Steigungsdreieck der Winkelhalbierenden.',
  'analytic.step.verticalBisector':
    'Diese Komponente ist null, also ist die Winkelhalbierende parallel zur y-Achse.',

  'analytic.step.readCircle':
    'Lies Mittelpunkt und Radius aus der Mittelpunktsform ab. Im Mittelpunkt sind beide Quadrate null, und rechts steht das Quadrat des Radius.',
  'analytic.step.standardForm':
    'Jeder Punkt des Kreises ist genau einen Radius vom Mittelpunkt entfernt. Das drückt die Mittelpunktsform aus.',
  'analytic.step.simplifyStandardForm': 'Quadriere den Radius und vereinfache.',
  'analytic.step.expandSquares': 'Multipliziere für die allgemeine Form zuerst die Quadrate aus.',
  'analytic.step.circleGeneralForm':
    'Fasse die Zahlen auf der linken Seite zusammen, um die allgemeine Form zu erhalten.',
  'analytic.step.divideCircle':
    'Teile beide Seiten durch {{divisor}}, damit vor x² und y² keine Zahl mehr steht.',
  'analytic.step.groupTerms':
    'Ordne links die x-Terme und die y-Terme und bringe die Zahl nach rechts.',
  'analytic.step.completeSquares':
    'Ergänze quadratisch: Halbiere die Koeffizienten von x und y, quadriere die Hälften und addiere die Ergebnisse auf beiden Seiten.',
  'analytic.step.factorSquares': 'Schreibe jede Gruppe mit einer binomischen Formel als Quadrat.',
  'analytic.step.rightSideNotPositive':
    'Rechts müsste das Quadrat des Radius stehen, also eine positive Zahl. Das ist hier nicht der Fall.',
  'analytic.step.sameRadius':
    'Das Bild ist ein Kreis mit demselben Radius. Du brauchst also nur das Bild des Mittelpunkts {{center}}.',
  'analytic.step.radiusToPoint':
    '{{point}} liegt auf dem Kreis, also ist sein Abstand vom Mittelpunkt der Radius.',
  'analytic.step.centerOnBisectors':
    'Der Mittelpunkt ist von allen drei Punkten gleich weit entfernt und liegt deshalb auf der Mittelsenkrechten jeder Sehne. Bestimme zwei davon.',
  'analytic.step.centerAtIntersection':
    'Die Mittelsenkrechten {{first}} und {{second}} schneiden sich im Mittelpunkt {{point}}.',
  'analytic.step.chordShorter':
    'Der Abstand der Punkte ist kleiner als der Durchmesser, also gehen zwei Kreise durch sie.',
  'analytic.step.chordIsDiameter':
    'Die Punkte sind die Enden eines Durchmessers. Es gibt also genau einen Kreis, und sein Mittelpunkt liegt in ihrer Mitte.',
  'analytic.step.chordLonger':
    'Keine Sehne ist länger als der Durchmesser, diese müsste es aber sein.',
  'analytic.step.centerHeight':
    'Die Hälfte von {{chord}}, ein Radius und die Strecke von {{midpoint}} zu einem Kreismittelpunkt bilden ein rechtwinkliges Dreieck. Berechne die Länge dieser Strecke.',
  'analytic.step.chordNormal':
    'Die Mittelpunkte liegen auf der Mittelsenkrechten. Ihre Richtung erhältst du, wenn du {{chord}} um einen rechten Winkel drehst: Vertausche die Komponenten und ändere ein Vorzeichen.',
  'analytic.step.normalFactor':
    'Der Vektor {{vector}} ist so lang wie die Sehne. Bestimme den Faktor, der ihn auf die Länge {{length}} bringt.',
  'analytic.step.firstCenter':
    'Verschiebe {{midpoint}} um dieses Vielfache des Vektors. So erhältst du den einen Mittelpunkt.',
  'analytic.step.secondCenter':
    'Verschiebe {{midpoint}} in die Gegenrichtung. So erhältst du den anderen Mittelpunkt.',
  'analytic.step.radiusSum':
    'Bei diesem Abstand der Mittelpunkte würden sich die Kreise von außen berühren.',
  'analytic.step.radiusDifference':
    'Bei diesem Abstand der Mittelpunkte würden sich die Kreise von innen berühren.',
  'analytic.step.steepLine': 'Die Gerade ist sehr steil. Löse ihre Gleichung deshalb nach x auf.',
  'analytic.step.substituteLine':
    'Ein gemeinsamer Punkt erfüllt beide Gleichungen. Setze also {{equation}} in die Gleichung des Kreises um {{center}} ein.',
  'analytic.step.combineInBracket': 'Fasse die Zahlen in der Klammer zusammen.',
  'analytic.step.isolateSquare':
    'Nur ein Quadrat enthält eine Variable. Subtrahiere das andere auf beiden Seiten.',
  'analytic.step.zeroSquare': 'Ein Quadrat ist nur dann null, wenn die quadrierte Zahl null ist.',
  'analytic.step.squareRoot':
    'Ziehe die Wurzel. Eine Zahl und ihre Gegenzahl haben dasselbe Quadrat.',
  'analytic.step.pairCoordinates':
    'Daraus folgt {{unknown}}, und die Gleichung von {{line}} liefert die andere Koordinate.',
  'analytic.step.otherCoordinate':
    'Setze {{root}} in die Gleichung von {{line}} ein, um die andere Koordinate zu erhalten.',
  'analytic.step.circleSystem':
    'Ein gemeinsamer Punkt erfüllt beide Kreisgleichungen. Schreibe sie in allgemeiner Form.',
  'analytic.step.subtractCircles':
    'Subtrahiere die zweite Gleichung von der ersten. Die Quadrate fallen weg. Übrig bleibt eine Gerade {{line}} durch alle gemeinsamen Punkte.',
  'analytic.step.tangentLength':
    'Eine Tangente steht im Berührpunkt {{contact}} senkrecht auf dem Radius. Der Satz des Pythagoras liefert den Abstand von {{point}} und {{contact}}.',
  'analytic.step.contactCircle':
    'Beide Berührpunkte haben diesen Abstand von {{point}}, also liegen sie auch auf diesem Kreis um {{point}}.',
  'analytic.step.tangentAndRadius':
    'Die Tangente {{line}} steht senkrecht auf dem Radius, der in {{contact}} endet.',
};
