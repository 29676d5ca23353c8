import type { planner as english } from '../../en/geometry/planner';
import type { Translation } from '../../types';

export const planner: Translation<typeof english> = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Löse nach {{symbol}} auf.',
  'planner.step.positiveRoot':
    'Löse nach {{symbol}} auf. Vor der Wurzel sind beide Vorzeichen möglich; nimm das Plus.',
  'planner.step.negativeRoot':
    'Löse nach {{symbol}} auf. Vor der Wurzel sind beide Vorzeichen möglich; nimm das Minus.',
  'planner.step.angleFromRatio': 'Bestimme den Winkel aus dem Wert von {{ratio}}.',
  'planner.step.obtuseSine':
    'Ein Winkel und sein Nebenwinkel haben denselben Sinus. Nimm den stumpfen.',
  'planner.step.obtuseTangent': 'Der Tangens ist negativ, also ist der Winkel stumpf.',
  'planner.step.cofunction':
    'Die Quadrate von Sinus und Kosinus ergeben zusammen 1. Damit bleibt der Wert exakt.',
  'planner.step.obtuseCosine':
    'Die Quadrate von Sinus und Kosinus ergeben zusammen 1. Der Winkel ist stumpf, also ist sein Kosinus negativ.',
  'planner.step.putInValues': 'Setze die bekannten Werte ein. Unbekannt ist nur noch {{symbol}}.',
  'planner.step.putInAll':
    'Setze alles ein, was du schon hast, sodass nur noch {{symbol}} unbekannt ist.',
  'planner.step.isolate': 'Forme die Gleichung um, bis {{symbol}} allein steht.',
  'planner.step.squareAndIsolate':
    'Quadriere beide Seiten und forme um, bis {{symbol}} allein steht.',
  'planner.step.collect': 'Beseitige Klammern und Brüche und bringe alle Terme auf eine Seite.',
  'planner.step.squareAndCollect':
    'Quadriere beide Seiten, multipliziere aus und bringe alle Terme auf eine Seite.',
  'planner.step.discriminant':
    'Das ist eine quadratische Gleichung für {{symbol}}. Berechne ihre Diskriminante.',
  'planner.step.quadraticPlus': 'Verwende die Lösungsformel mit dem Pluszeichen.',
  'planner.step.quadraticMinus': 'Verwende die Lösungsformel mit dem Minuszeichen.',
  'planner.step.takeRoot': 'Ziehe die Wurzel. Eine Länge ist positiv.',
  'planner.step.numeric':
    'Mit den üblichen Formeln lässt sich diese Gleichung nicht lösen. Löse sie näherungsweise: Grenze den Wert ein, bis beide Seiten übereinstimmen.',
  'planner.step.numericExact':
    'Mit den üblichen Formeln lässt sich diese Gleichung nicht lösen. Löse sie näherungsweise. Die Probe zeigt, dass der Wert sogar exakt ist.',
  'planner.step.roundCount':
    'Die gegebenen Werte sind gerundet. Nimm deshalb die nächstliegende ganze Zahl.',
  'planner.step.drop': 'Der andere Wert, {{result}}, passt nicht zur Aufgabe und entfällt.',
  'planner.step.dropByRule': 'Der andere Wert, {{result}}, entfällt. {{reason}}',
  'planner.step.dropSwapped':
    'Der andere Wert, {{result}}, ergibt dieselbe Figur mit vertauschten Bezeichnungen.',
  'planner.error.positive': 'Gib einen Wert größer als 0 ein.',
  'planner.error.count': 'Gib eine ganze Zahl ab 1 ein.',
  'planner.error.angle':
    'Gib einen Winkel ein, der größer als {{min}} und kleiner als {{max}} ist.',
  'planner.error.derivedPositive':
    'Eine solche Figur gibt es nicht. Aus den Angaben folgt {{result}}, der Wert muss aber größer als 0 sein.',
  'planner.error.derivedCount':
    'Eine solche Figur gibt es nicht. Aus den Angaben folgt {{result}}, der Wert muss aber eine ganze Zahl sein.',
  'planner.error.derivedAngle':
    'Eine solche Figur gibt es nicht. Aus den Angaben folgt {{result}}, der Winkel muss aber zwischen {{min}} und {{max}} liegen.',
  'planner.error.ratio':
    'Aus den Angaben folgt {{result}}, aber Sinus und Kosinus sind nie größer als 1 oder kleiner als −1.',
  'planner.error.noRoot':
    'Eine solche Figur gibt es nicht. Bei diesen Angaben erfüllt kein möglicher Wert von {{symbol}} die Gleichung {{formula}}.',
  'planner.error.tooThin':
    'Aus den Angaben folgt {{result}}. Die Figur ist also flach oder zu schmal, um sie zu berechnen.',
  'planner.error.contradiction':
    'Diese Werte widersprechen einander: Sie erfüllen {{formula}} nicht.',
  'planner.error.clash': 'Das passt nicht zu den anderen Werten. Aus ihnen folgt {{result}}.',
  'figure.error.addOneOf': 'Die Angaben reichen nicht. Ergänze eine dieser Größen: {{symbols}}.',
  'figure.error.addMore': 'Die Angaben reichen nicht. Trage weitere Werte ein.',
  'figure.note.addOneOf':
    'Diese Werte legen nicht die ganze Figur fest. Eine dieser Größen würde noch genügen: {{symbols}}.',
  'figure.note.addMore':
    'Diese Werte legen nicht die ganze Figur fest. Für den Rest brauchst du weitere Angaben.',
  'figure.note.agrees': 'Aus den anderen Werten folgt {{result}}. Das passt zu deiner Eingabe.',
  'figure.note.pi': 'Gerechnet mit {{value}} statt {{pi}}, wie in den Einstellungen gewählt.',
};
