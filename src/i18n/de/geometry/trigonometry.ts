import type { trigonometry as english } from '../../en/geometry/trigonometry';
import type { Translation } from '../../types';

export const trigonometry: Translation<typeof english> = {
  'trigonometry.ratio.sin': 'Sinus',
  'trigonometry.ratio.cos': 'Kosinus',
  'trigonometry.ratio.tan': 'Tangens',
  'trigonometry.ratio.cot': 'Kotangens',
  'trigonometry.quadrant': 'Quadrant',
  'trigonometry.quadrantName': 'Quadrant {{numeral}}',
  'trigonometry.legs': 'Zwei Katheten',
  'trigonometry.oppositeLeg': 'Gegenkathete',
  'trigonometry.adjacentLeg': 'Ankathete',
  'trigonometry.undefined': 'nicht definiert',
  'trigonometry.why.wholeTurns':
    'Volle Umdrehungen ändern nichts. Führe den Winkel also auf eine Umdrehung zurück.',
  'trigonometry.why.referenceAngle':
    'Der Winkel endet im {{numeral}}.\u00a0Quadranten. Bestimme den spitzen Winkel zur x-Achse.',
  'trigonometry.why.compoundAngle': 'Schreibe {{split}} und wende das Additionstheorem an.',
  'trigonometry.why.sin':
    'Der Sinus ist die y-Koordinate des zugehörigen Punkts auf dem Einheitskreis: oberhalb der x-Achse positiv, unterhalb negativ.',
  'trigonometry.why.cos':
    'Der Kosinus ist die x-Koordinate dieses Punkts: rechts der y-Achse positiv, links negativ.',
  'trigonometry.why.tan': 'Der Tangens ist Sinus geteilt durch Kosinus.',
  'trigonometry.why.cot': 'Der Kotangens ist Kosinus geteilt durch Sinus.',
  'trigonometry.why.undefined': 'Hier gilt {{zero}}, also ist dieser Quotient nicht definiert.',
  'trigonometry.why.identity':
    'Der zugehörige Punkt liegt auf dem Einheitskreis. Der Satz des Pythagoras liefert deshalb diese Beziehung.',
  'trigonometry.why.positiveRoot':
    'Löse nach {{ratio}} auf. Im {{numeral}}.\u00a0Quadranten gilt das positive Vorzeichen.',
  'trigonometry.why.negativeRoot':
    'Löse nach {{ratio}} auf. Im {{numeral}}.\u00a0Quadranten gilt das negative Vorzeichen.',
  'trigonometry.why.acuteAngle':
    'Wende die Umkehrfunktion auf den Betrag des Werts an. Das ergibt den Winkel zur x-Achse.',
  'trigonometry.why.placeInQuadrant':
    'Trage diesen Winkel von der x-Achse aus im {{numeral}}.\u00a0Quadranten ab.',
  'trigonometry.error.range': 'Sinus und Kosinus liegen immer zwischen −1 und 1.',
  'trigonometry.error.notNegative':
    'Im {{numeral}}.\u00a0Quadranten kann {{ratio}} nicht negativ sein.',
  'trigonometry.error.notPositive':
    'Im {{numeral}}.\u00a0Quadranten kann {{ratio}} nicht positiv sein.',
};
