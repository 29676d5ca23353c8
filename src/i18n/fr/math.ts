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
  'math.or': 'ou',
  'math.and': 'et',
  'math.error.divisionByZero': 'Il y a une division par zéro, ce qui est impossible.',
  'math.error.negativeRadicand': 'Un nombre négatif n’a pas de racine carrée réelle.',
  'math.error.outOfDomain': 'Ceci n’est pas défini dans les nombres réels.',
  'math.error.cancellation':
    'Ces valeurs sont de tailles trop différentes, ou trop proches, pour calculer le résultat de façon fiable. Les nombres arrondis sont limités à environ 15 chiffres.',
  'math.error.overflow': 'Un nombre est trop grand. La limite est d’environ 10^308.',
  'reader.empty': 'Saisis une valeur.',
  'reader.tooLong': 'C’est trop long. La limite est de {{limit}} caractères.',
  'reader.tooDeep': 'Il peut y avoir au plus {{limit}} niveaux de parenthèses.',
  'reader.tooSmall': 'Un nombre est trop proche de zéro. La limite est d’environ 10^−308.',
  'reader.malformedNumber':
    '«\u00a0{{text}}\u00a0» n’est pas un nombre. Vérifie les virgules et les points.',
  'reader.ambiguousNumber':
    '«\u00a0{{text}}\u00a0» signifie-t-il {{grouped}} ou {{decimal}}\u00a0?',
  'reader.unknownCharacter':
    'Impossible d’utiliser «\u00a0{{text}}\u00a0» ici (position {{position}}).',
  'reader.lettersInNumber': 'Ce champ attend un nombre. Enlève «\u00a0{{text}}\u00a0».',
  'reader.unsupportedFunction':
    'Impossible d’utiliser ici des fonctions comme «\u00a0{{text}}\u00a0».',
  'reader.absoluteValue': 'Impossible d’utiliser ici des valeurs absolues.',
  'reader.missingOperator':
    'Il manque un signe comme +, · ou ^ avant «\u00a0{{text}}\u00a0», à la position {{position}}.',
  'reader.missingBefore':
    'Il manque quelque chose avant «\u00a0{{text}}\u00a0», à la position {{position}}.',
  'reader.missingAfter': 'Il manque quelque chose à la fin, après «\u00a0{{text}}\u00a0».',
  'reader.unclosedBracket':
    'La parenthèse «\u00a0{{text}}\u00a0» à la position {{position}} n’est pas fermée.',
  'reader.unopenedBracket':
    'La parenthèse «\u00a0{{text}}\u00a0» à la position {{position}} n’a pas été ouverte.',
  'field.notInteger': 'Saisis un nombre entier.',
  'field.wrongCount_one': 'Saisis {{count}} nombre.',
  'field.wrongCount_many': 'Saisis {{count}} nombres.',
  'field.wrongCount_other': 'Saisis {{count}} nombres.',
  'field.listLength': 'Saisis de {{min}} à {{max}} nombres.',
  'field.unknownChoice': 'Choisis l’une des options.',
  'solve.branchHeading': 'Solution {{number}}',
  'solve.unknownRequest': 'Cette version de Chalkstep ne propose pas ce type de problème.',
  'solve.internalError':
    'Chalkstep n’a pas pu résoudre ce problème. Vérifie les valeurs et réessaie.',
};
