import type { planner as english } from '../../en/geometry/planner';
import type { Translation } from '../../types';

export const planner: Translation<typeof english> = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Isole {{symbol}}.',
  'planner.step.positiveRoot':
    'Isole {{symbol}}. Deux signes sont possibles devant la racine\u00a0; prends le signe plus.',
  'planner.step.negativeRoot':
    'Isole {{symbol}}. Deux signes sont possibles devant la racine\u00a0; prends le signe moins.',
  'planner.step.angleFromRatio': 'Trouve l’angle à partir de la valeur de {{ratio}}.',
  'planner.step.obtuseSine':
    'Un angle et son supplémentaire ont le même sinus. Prends l’angle obtus.',
  'planner.step.obtuseTangent': 'La tangente est négative, donc l’angle est obtus.',
  'planner.step.cofunction':
    'La somme des carrés du sinus et du cosinus vaut 1. Utilise-la pour garder la valeur exacte.',
  'planner.step.obtuseCosine':
    'La somme des carrés du sinus et du cosinus vaut 1. L’angle est obtus, donc son cosinus est négatif.',
  'planner.step.putInValues': 'Reporte les valeurs connues. Il ne reste que {{symbol}} à trouver.',
  'planner.step.putInAll':
    'Reporte ce que tu as déjà obtenu, pour qu’il ne reste que {{symbol}} à trouver.',
  'planner.step.isolate': 'Simplifie l’équation jusqu’à isoler {{symbol}}.',
  'planner.step.squareAndIsolate':
    'Élève les deux membres au carré, puis simplifie jusqu’à isoler {{symbol}}.',
  'planner.step.collect':
    'Supprime les parenthèses et les dénominateurs, puis regroupe tous les termes dans un même membre.',
  'planner.step.squareAndCollect':
    'Élève les deux membres au carré, développe, puis regroupe tous les termes du même côté.',
  'planner.step.discriminant':
    'C’est une équation du second degré en {{symbol}}. Calcule son discriminant.',
  'planner.step.quadraticPlus': 'Utilise la formule des racines avec le signe plus.',
  'planner.step.quadraticMinus': 'Utilise la formule des racines avec le signe moins.',
  'planner.step.takeRoot': 'Prends la racine. Une longueur est positive.',
  'planner.step.numeric':
    'Les formules habituelles ne résolvent pas cette équation. Résous-la numériquement\u00a0: affine la valeur jusqu’à ce que les deux membres soient égaux.',
  'planner.step.numericExact':
    'Les formules habituelles ne résolvent pas cette équation. Résous-la numériquement\u00a0: en reportant la valeur, tu vois qu’elle est exacte.',
  'planner.step.roundCount': 'Les données sont arrondies, donc prends l’entier le plus proche.',
  'planner.step.drop': 'L’autre valeur, {{result}}, ne convient pas au problème\u00a0: écarte-la.',
  'planner.step.dropByRule': 'Écarte l’autre valeur, {{result}}. {{reason}}',
  'planner.step.dropSwapped':
    'L’autre valeur, {{result}}, donne la même figure avec les noms échangés.',
  'planner.error.positive': 'Saisis une valeur strictement positive.',
  'planner.error.count': 'Saisis un entier supérieur ou égal à 1.',
  'planner.error.angle': 'Saisis un angle strictement compris entre {{min}} et {{max}}.',
  'planner.error.derivedPositive':
    'Cette figure n’existe pas. Ces valeurs donnent {{result}}, mais il faut un résultat strictement positif.',
  'planner.error.derivedCount':
    'Cette figure n’existe pas. Ces valeurs donnent {{result}}, mais il faut un nombre entier.',
  'planner.error.derivedAngle':
    'Cette figure n’existe pas. Ces valeurs donnent {{result}}, mais cet angle doit être compris entre {{min}} et {{max}}.',
  'planner.error.ratio':
    'Ces valeurs donnent {{result}}, mais aucun angle n’a un sinus ou un cosinus supérieur à 1 ou inférieur à −1.',
  'planner.error.noRoot':
    'Cette figure n’existe pas. Avec ces données, aucune valeur possible de {{symbol}} ne vérifie {{formula}}.',
  'planner.error.tooThin':
    'Ces valeurs donnent {{result}}, donc la figure est aplatie, ou trop fine pour être calculée.',
  'planner.error.contradiction':
    'Ces valeurs se contredisent\u00a0: elles ne vérifient pas {{formula}}.',
  'planner.error.clash': 'Cette valeur ne s’accorde pas avec les autres, qui donnent {{result}}.',
  'figure.error.addOneOf': 'Il manque des données. Ajoute l’une de celles-ci\u00a0: {{symbols}}.',
  'figure.error.addMore': 'Il manque des données. Remplis d’autres valeurs.',
  'figure.note.addOneOf':
    'Ces valeurs ne déterminent pas toute la figure. L’une de celles-ci suffirait\u00a0: {{symbols}}.',
  'figure.note.addMore':
    'Ces valeurs ne déterminent pas toute la figure. Il en faut d’autres pour le reste.',
  'figure.note.agrees': 'Les autres valeurs donnent {{result}}, ce qui correspond à ta saisie.',
  'figure.note.pi':
    'Calculé avec {{value}} à la place de {{pi}}, selon ton choix dans les Réglages.',
};
