import type { vectors as english } from '../en/vectors';
import type { Translation } from '../types';

export const vectors: Translation<typeof english> = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Punkt',
  'vectors.label.startPoint': 'Anfangspunkt',
  'vectors.label.endPoint': 'Endpunkt',
  'vectors.label.vector': 'Vektor',
  'vectors.label.multiplier': 'Faktor',
  'vectors.label.length': 'Länge',
  'vectors.label.unitVector': 'Einheitsvektor',
  'vectors.label.direction': 'Richtung',
  'vectors.label.sum': 'Summe',
  'vectors.label.difference': 'Differenz',
  'vectors.label.angle': 'Winkel',
  'vectors.label.projection': 'Projektion von u auf v',

  'vectors.answer.noDirection': 'Nicht definiert: Der Nullvektor hat keine Richtung',
  'vectors.error.lengthNotPositive': 'Die Länge muss größer als null sein.',

  'vectors.step.sum': 'Zwei Vektoren addierst du komponentenweise.',
  'vectors.step.difference': 'Zwei Vektoren subtrahierst du komponentenweise.',
  'vectors.step.multiple': 'Multipliziere jede Komponente von {{vector}} mit {{factor}}.',
  'vectors.step.between':
    'Für den Vektor von {{start}} nach {{end}} rechnest du Endpunkt minus Anfangspunkt, Koordinate für Koordinate.',
  'vectors.step.length':
    'Die Komponenten von {{vector}} stehen senkrecht aufeinander, also liefert der Satz des Pythagoras die Länge.',
  'vectors.step.unitVector':
    'Teile jede Komponente von {{vector}} durch die Länge des Vektors. Die Richtung bleibt, und du erhältst einen Einheitsvektor.',
  'vectors.step.alongX':
    'Der Vektor liegt auf der x-Achse. Seine Richtung wird von der positiven x-Achse aus gegen den Uhrzeigersinn gemessen.',
  'vectors.step.alongY':
    'Der Vektor liegt auf der y-Achse. Seine Richtung wird von der positiven x-Achse aus gegen den Uhrzeigersinn gemessen.',
  'vectors.step.directionUpRight':
    'Die Richtung ist der Winkel zur positiven x-Achse. Sein Tangens ist y-Komponente durch x-Komponente.',
  'vectors.step.directionLeft':
    'Die Richtung ist der Winkel zur positiven x-Achse. Der Vektor zeigt nach links, addiere also {{offset}} zum Arkustangens.',
  'vectors.step.directionDownRight':
    'Die Richtung ist der Winkel zur positiven x-Achse. Der Arkustangens ist hier negativ, addiere also {{offset}}.',
  'vectors.step.horizontalComponent':
    'Der Kosinus des Richtungswinkels gibt an, welcher Anteil der Länge auf die x-Richtung entfällt.',
  'vectors.step.verticalComponent':
    'Der Sinus des Richtungswinkels gibt an, welcher Anteil der Länge auf die y-Richtung entfällt.',
  'vectors.step.dotProduct':
    'Multipliziere für das Skalarprodukt die entsprechenden Komponenten und addiere die Produkte.',
  'vectors.step.perpendicular':
    'Das Skalarprodukt ist null, also stehen die Vektoren senkrecht aufeinander.',
  'vectors.step.cosine':
    'Das Skalarprodukt, geteilt durch beide Längen, ist der Kosinus des Winkels zwischen den Vektoren.',
  'vectors.step.arccosine': 'Der Arkuskosinus liefert den Winkel.',
  'vectors.step.projectionFactor':
    'Die Projektion von {{first}} auf {{second}} ist ein Vielfaches von {{second}}. Der Faktor ist das Skalarprodukt geteilt durch das Quadrat der Länge von {{second}}.',
  'vectors.step.projection':
    'Multipliziere {{second}} mit diesem Faktor, um die Projektion zu erhalten.',
  'vectors.step.determinant':
    'Schreibe das Kreuzprodukt als Determinante: oben die Einheitsvektoren der Achsen, darunter eine Zeile für jeden Vektor.',
  'vectors.step.minor':
    'Decke die Zeile und die Spalte von {{unit}} ab. Die übrige Determinante liefert die zugehörige Komponente.',
  'vectors.step.negatedMinor':
    'Decke die Zeile und die Spalte von {{unit}} ab. Die Vorzeichen wechseln sich ab, also bekommt diese Determinante ein Minus.',
  'vectors.step.crossProduct':
    'Setze die drei Komponenten zusammen. Das Ergebnis steht senkrecht auf beiden Vektoren.',
  'vectors.step.zeroCrossProduct':
    'Alle drei Komponenten sind null, also ist einer der Vektoren ein Vielfaches des anderen.',
  'vectors.step.noUnitVector':
    'Durch die Länge null kann man nicht teilen, also gibt es zum Nullvektor keinen Einheitsvektor.',
  'vectors.step.noDirection': 'Der Nullvektor zeigt nirgendwohin und hat deshalb keine Richtung.',
  'vectors.step.noAngle':
    'Der Nullvektor hat keine Richtung und bildet deshalb keinen Winkel mit einem anderen Vektor.',
  'vectors.step.noProjection':
    'Der Nullvektor hat keine Richtung, also lässt sich nichts auf ihn projizieren.',
};
