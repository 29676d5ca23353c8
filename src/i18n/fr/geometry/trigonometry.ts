import type { trigonometry as english } from '../../en/geometry/trigonometry';
import type { Translation } from '../../types';

export const trigonometry: Translation<typeof english> = {
  'trigonometry.ratio.sin': 'Sinus',
  'trigonometry.ratio.cos': 'Cosinus',
  'trigonometry.ratio.tan': 'Tangente',
  'trigonometry.ratio.cot': 'Cotangente',
  'trigonometry.quadrant': 'Quadrant',
  'trigonometry.quadrantName': 'quadrant {{numeral}}',
  'trigonometry.legs': 'Côtés de l’angle droit',
  'trigonometry.oppositeLeg': 'Côté opposé',
  'trigonometry.adjacentLeg': 'Côté adjacent',
  'trigonometry.undefined': 'non définie',
  'trigonometry.why.wholeTurns':
    'Les tours complets ne changent rien\u00a0: ramène l’angle à moins d’un tour.',
  'trigonometry.why.referenceAngle':
    'L’angle aboutit dans le quadrant {{numeral}}. Trouve l’angle aigu qu’il forme avec l’axe des abscisses.',
  'trigonometry.why.compoundAngle': 'Écris {{split}}, puis utilise une formule d’addition.',
  'trigonometry.why.sin':
    'Le sinus est l’ordonnée du point associé à l’angle sur le cercle trigonométrique\u00a0: positif au-dessus de l’axe des abscisses, négatif au-dessous.',
  'trigonometry.why.cos':
    'Le cosinus est l’abscisse de ce point\u00a0: positif à droite de l’axe des ordonnées, négatif à gauche.',
  'trigonometry.why.tan': 'La tangente est le sinus divisé par le cosinus.',
  'trigonometry.why.cot': 'La cotangente est le cosinus divisé par le sinus.',
  'trigonometry.why.undefined': 'Ici {{zero}}, donc ce quotient n’est pas défini.',
  'trigonometry.why.identity':
    'Le point associé à l’angle est sur le cercle trigonométrique, donc le théorème de Pythagore donne cette relation.',
  'trigonometry.why.positiveRoot':
    'Isole {{ratio}}. Dans le quadrant {{numeral}}, prends la valeur positive.',
  'trigonometry.why.negativeRoot':
    'Isole {{ratio}}. Dans le quadrant {{numeral}}, prends la valeur négative.',
  'trigonometry.why.acuteAngle':
    'La fonction réciproque, appliquée à la valeur sans son signe, donne l’angle avec l’axe des abscisses.',
  'trigonometry.why.placeInQuadrant':
    'Reporte cet angle dans le quadrant {{numeral}}, à partir de l’axe des abscisses.',
  'trigonometry.error.range': 'Un sinus ou un cosinus doit être compris entre −1 et 1.',
  'trigonometry.error.notNegative':
    'Dans le quadrant {{numeral}}, la valeur de {{ratio}} ne peut pas être négative.',
  'trigonometry.error.notPositive':
    'Dans le quadrant {{numeral}}, la valeur de {{ratio}} ne peut pas être positive.',
};
