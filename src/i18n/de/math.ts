import type { math as english } from '../en/math';
import type { Translation } from '../types';

export const math: Translation<typeof english> = {
  'math.function.sin': 'sin',
  'math.function.cos': 'cos',
  'math.function.tan': 'tan',
  'math.function.cot': 'cot',
  'math.function.arcsin': 'arcsin',
  'math.function.arccos': 'arccos',
  'math.function.arctan': 'arctan',
  'math.function.log': 'log',
  'math.or': 'oder',
  'math.and': 'und',
  'math.error.divisionByZero': 'Hier wird durch null geteilt. Das ist nicht definiert.',
  'math.error.negativeRadicand': 'Eine negative Zahl hat keine reelle Quadratwurzel.',
  'math.error.outOfDomain': 'Das ist in den reellen Zahlen nicht definiert.',
  'math.error.cancellation':
    'Diese Werte sind zu verschieden groß oder liegen zu nah beieinander, um das Ergebnis zuverlässig zu berechnen. Gerundete Zahlen sind auf etwa 15 Stellen begrenzt.',
  'math.error.overflow': 'Eine Zahl ist hier zu groß. Die Grenze liegt bei etwa 10^308.',
  'reader.empty': 'Gib einen Wert ein.',
  'reader.tooLong': 'Das ist zu lang. Erlaubt sind höchstens {{limit}} Zeichen.',
  'reader.tooDeep': 'Höchstens {{limit}} Klammern dürfen ineinanderstehen.',
  'reader.tooSmall': 'Eine Zahl liegt hier zu nah bei null. Die Grenze liegt bei etwa 10^−308.',
  'reader.malformedNumber': '„{{text}}“ ist keine Zahl. Prüfe Kommas und Punkte.',
  'reader.ambiguousNumber': 'Bedeutet „{{text}}“ {{grouped}} oder {{decimal}}?',
  'reader.unknownCharacter': '„{{text}}“ an Stelle {{position}} ist hier nicht erlaubt.',
  'reader.lettersInNumber': 'In dieses Feld gehört eine Zahl. Entferne „{{text}}“.',
  'reader.unsupportedFunction': 'Funktionen wie „{{text}}“ sind hier nicht möglich.',
  'reader.absoluteValue': 'Beträge sind hier nicht möglich.',
  'reader.missingOperator':
    'Vor „{{text}}“ an Stelle {{position}} fehlt ein Rechenzeichen wie +, · oder ^.',
  'reader.missingBefore': 'Vor „{{text}}“ an Stelle {{position}} fehlt etwas.',
  'reader.missingAfter': 'Am Ende fehlt etwas nach „{{text}}“.',
  'reader.unclosedBracket': 'Die Klammer „{{text}}“ an Stelle {{position}} wird nicht geschlossen.',
  'reader.unopenedBracket':
    'Zur Klammer „{{text}}“ an Stelle {{position}} fehlt die öffnende Klammer.',
  'field.notInteger': 'Gib eine ganze Zahl ein.',
  'field.wrongCount_one': 'Gib {{count}} Zahl ein.',
  'field.wrongCount_other': 'Gib {{count}} Zahlen ein.',
  'field.listLength': 'Gib {{min}} bis {{max}} Zahlen ein.',
  'field.unknownChoice': 'Wähle eine der Möglichkeiten.',
  'solve.branchHeading': 'Lösung {{number}}',
  'solve.unknownRequest': 'Diese Art von Aufgabe gibt es in dieser Version von Chalkstep nicht.',
  'solve.internalError':
    'Chalkstep konnte diese Aufgabe nicht lösen. Prüfe die Werte und versuche es noch einmal.',
};
