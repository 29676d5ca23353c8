import type { sequences as english } from '../en/sequences';
import type { Translation } from '../types';

export const sequences: Translation<typeof english> = {
  'sequences.firstTerm': 'Premier terme',
  'sequences.difference': 'Raison',
  'sequences.ratio': 'Raison',
  'sequences.position': 'Rang',
  'sequences.extraPosition': 'Autre rang',
  'sequences.term': 'Terme',
  'sequences.sum': 'Somme',
  'sequences.firstTerms': 'Premiers termes',
  'sequences.generalFormula': 'Terme général',
  'sequences.why.difference': 'La raison est la différence entre un terme et le précédent.',
  'sequences.why.ratio': 'La raison est le quotient d’un terme par le précédent.',
  'sequences.why.sameDifference':
    'On passe d’un terme au suivant en ajoutant toujours le même nombre, donc la suite est arithmétique.',
  'sequences.why.sameRatio':
    'On passe d’un terme au suivant en multipliant toujours par le même nombre, donc la suite est géométrique.',
  'sequences.why.arithmeticTerm': 'À chaque rang après le premier, on ajoute une fois la raison.',
  'sequences.why.arithmeticGap': 'D’un terme à un autre, on ajoute la raison une fois par rang.',
  'sequences.why.arithmeticSum':
    'La somme est le nombre de termes multiplié par la moyenne du premier et du dernier.',
  'sequences.why.geometricTerm':
    'À chaque rang après le premier, on multiplie une fois par la raison.',
  'sequences.why.geometricGap':
    'D’un terme à un terme plus éloigné, on multiplie par la raison une fois par rang.',
  'sequences.why.geometricSum':
    'La raison est différente de 1\u00a0: utilise la formule de la somme des termes d’une suite géométrique.',
  'sequences.why.constantSum': 'Avec une raison égale à 1, tous les termes sont égaux au premier.',
  'sequences.why.seriesSum':
    'Avec une raison comprise entre −1 et 1, les termes tendent vers 0, et la série converge vers cette somme.',
  'sequences.why.generalFormula': 'Pour le terme général, garde la lettre {{symbol}}.',
  'sequences.error.zero':
    'Dans une suite géométrique, ni un terme ni la raison ne peuvent être nuls.',
  'sequences.error.zeroSum':
    'La somme d’une série géométrique ne peut pas être nulle, car son premier terme n’est pas nul.',
  'sequences.error.diverges':
    'La raison n’est pas strictement comprise entre −1 et 1, donc la série diverge et n’a pas de somme.',
  'sequences.error.noRatio':
    'Aucune raison réelle ne convient\u00a0: deux termes dont les rangs diffèrent d’un nombre pair doivent avoir le même signe.',
  'sequences.error.notATerm':
    'Cette valeur n’est pas un terme de la suite\u00a0: aucun rang ne la donne.',
  'sequences.error.noPosition':
    'Le rang doit être un entier supérieur ou égal à 1 qui donne exactement cette valeur, avec son signe. Il n’y en a aucun.',
  'sequences.error.repeatedTerm':
    'Cette suite répète cette valeur indéfiniment, donc son rang n’est pas unique.',
  'sequences.error.samePosition':
    'Un seul terme ne détermine pas une suite. Donne deux rangs différents.',
  'sequences.error.cancellingTerms':
    'Avec une raison égale à −1, la somme d’un nombre pair de termes est toujours nulle, donc elle ne permet pas de trouver le premier terme.',
  'sequences.error.positionLimit': 'Le rang ne peut pas dépasser 10^15.',
  'sequences.error.notArithmetic':
    'Ces termes ne forment pas une suite arithmétique. Avec la même raison, on aurait {{term}}.',
  'sequences.error.notGeometric':
    'Ces termes ne forment pas une suite géométrique. Avec la même raison, on aurait {{term}}.',
};
