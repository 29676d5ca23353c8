import type { algebra as english } from '../en/algebra';
import type { Translation } from '../types';

export const algebra: Translation<typeof english> = {
  'algebra.field.number': 'Nombre entier',
  'algebra.field.numbers': 'Nombres entiers',
  'algebra.answer.gcd': 'Plus grand commun diviseur',
  'algebra.answer.lcm': 'Plus petit commun multiple',
  'algebra.answer.factors': 'Facteurs premiers',
  'algebra.answer.divisorCount': 'Nombre de diviseurs',
  'algebra.error.tooLarge': 'La valeur absolue d’un nombre ne peut pas dépasser {{limit}}.',
  'algebra.error.allZero': 'Au moins un des nombres doit être différent de 0.',
  'algebra.error.belowTwo': 'Seuls les entiers à partir de 2 ont des facteurs premiers.',
  'algebra.factor.one': 'Le nombre 1 n’a pas de facteur premier.',
  'algebra.factor.prime':
    '{{integer}} est premier\u00a0: il n’est divisible que par 1 et par lui-même.',
  'algebra.factor.product': 'Décompose {{integer}} en produit de facteurs premiers.',
  'algebra.factor.ladder':
    'Divise par le plus petit nombre premier qui ne laisse pas de reste. Recommence jusqu’à obtenir 1.',
  'algebra.factor.collect':
    'Le nombre est le produit des nombres premiers de droite. Écris les facteurs égaux sous forme de puissance.',
  'algebra.factor.countDivisors':
    'Dans un diviseur, chaque facteur premier a un exposant compris entre 0 et celui de la décomposition. Ajoute donc 1 à chaque exposant, puis multiplie.',
  'algebra.gcd.symbol': 'PGCD',
  'algebra.gcd.dropSigns':
    'Le signe ne change ni les diviseurs ni les multiples\u00a0: travaille avec les valeurs absolues.',
  'algebra.gcd.skipZero': 'Tout nombre divise 0, donc le PGCD ne dépend que des autres nombres.',
  'algebra.gcd.coprime':
    'Aucun facteur premier n’est commun à tous les nombres, donc le PGCD est 1.',
  'algebra.gcd.lowestPowers':
    'Pour le PGCD, prends les facteurs premiers communs, chacun avec son plus petit exposant.',
  'algebra.lcm.symbol': 'PPCM',
  'algebra.lcm.zero': 'Le seul multiple de 0 est 0, donc le PPCM est 0.',
  'algebra.lcm.one': 'Il n’y a aucun facteur premier à prendre, donc le PPCM est 1.',
  'algebra.lcm.highestPowers':
    'Pour le PPCM, prends tous les facteurs premiers qui apparaissent, chacun avec son plus grand exposant.',
  'algebra.euclid.start':
    'Vérifie avec l’algorithme d’Euclide. Divise {{larger}} par {{smaller}}, puis chaque diviseur par le reste obtenu. Le diviseur qui donne un reste nul est leur PGCD.',
  'algebra.euclid.continue':
    'Fais de même avec ce résultat et le nombre suivant\u00a0: {{larger}} et {{smaller}}.',
};
