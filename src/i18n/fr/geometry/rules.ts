import type { rules as english } from '../../en/geometry/rules';
import type { Translation } from '../../types';

export const rules: Translation<typeof english> = {
  'geometry.rule.triangleInequality': 'Ces longueurs ne permettent pas de construire un triangle.',
  'geometry.rule.angleSum':
    'La somme de deux angles d’un triangle doit être inférieure à un angle plat.',
  'geometry.rule.oppositeSideTooShort':
    'Aucun triangle n’a ces valeurs\u00a0: le côté opposé à l’angle connu est trop court.',
  'geometry.rule.hypotenuse':
    'L’hypoténuse doit être plus longue que chacun des deux autres côtés.',
  'geometry.rule.perimeterTooShort': 'Le périmètre est trop petit pour les autres longueurs.',
  'geometry.rule.heightOverSide':
    'Une hauteur ne peut pas être plus longue qu’un côté issu du même sommet.',
  'geometry.rule.heightOverLeg':
    'La hauteur relative à l’hypoténuse doit être plus courte que chaque côté de l’angle droit.',
  'geometry.rule.heightOverHypotenuse':
    'La hauteur relative à l’hypoténuse vaut au plus la moitié de celle-ci, et ces valeurs demandent davantage.',
  'geometry.rule.heightOverSlantedSide': 'La hauteur doit être plus courte que le côté oblique.',
  'geometry.rule.heightOverDiagonal': 'La hauteur doit être plus courte que chaque diagonale.',
  'geometry.rule.sideOverDiameter':
    'Un côté ne peut pas être plus long que le diamètre du cercle circonscrit.',
  'geometry.rule.inradiusTooLarge':
    'Dans un triangle, le rayon du cercle inscrit vaut au plus la moitié de celui du cercle circonscrit.',
  'geometry.rule.diagonalOverSide':
    'La diagonale d’un rectangle doit être plus longue que chacun de ses côtés.',
  'geometry.rule.diagonalTriangle':
    'Cette diagonale ne peut pas former un triangle avec les deux côtés.',
  'geometry.rule.areaOverSquare':
    'L’aire est trop grande. Avec l’autre donnée, même un carré a une aire plus petite.',
  'geometry.rule.areaOverEquilateral':
    'L’aire du triangle est trop grande. Avec ce périmètre, même un triangle équilatéral a une aire plus petite.',
  'geometry.rule.concaveKite':
    'Avec ces valeurs, les diagonales ne se coupent pas à l’intérieur de la figure, donc ce n’est pas un cerf-volant convexe.',
  'geometry.rule.basesOfParallelogram':
    'Les bases d’un trapèze doivent être différentes. Si elles sont égales, utilise «\u00a0Parallélogramme\u00a0».',
  'geometry.rule.basesOfRectangle':
    'Les bases d’un trapèze doivent être différentes. Si elles sont égales, utilise «\u00a0Rectangle\u00a0».',
  'geometry.rule.rightAngleOfRectangle':
    'Si cet angle est droit, les bases sont égales\u00a0: c’est un rectangle et non un trapèze.',
  'geometry.rule.baseAngleKind':
    'L’angle doit être aigu sur la grande base et obtus sur la petite. Essaie d’échanger les bases.',
  'geometry.rule.legsTooShort':
    'Les côtés obliques sont trop courts pour combler la différence entre les bases.',
  'geometry.rule.legsTooUnequal':
    'La différence des côtés obliques doit être inférieure à celle des bases, sinon ils ne peuvent pas les relier.',
  'geometry.rule.sideCount': 'Un polygone a au moins 3 côtés.',
  'geometry.rule.arcOverCircle': 'L’arc doit être plus court que le cercle entier.',
  'geometry.rule.chordOverDiameter': 'Une corde ne peut pas être plus longue que le diamètre.',
  'geometry.rule.chordUnderDiameter': 'La corde doit être plus courte que le diamètre.',
  'geometry.rule.chordOverArc': 'La corde doit être plus courte que son arc.',
  'geometry.rule.partOverWhole':
    'Cette aire ou ce volume est trop grand pour une partie d’une figure de ce rayon.',
  'geometry.rule.eccentricity':
    'L’excentricité d’une ellipse doit être strictement inférieure à 1.',
  'geometry.rule.innerRadius': 'Le rayon intérieur doit être plus petit que le rayon extérieur.',
  'geometry.rule.innerArc': 'L’arc intérieur doit être plus court que l’arc extérieur.',
  'geometry.rule.ringWidth': 'La largeur doit être plus petite que le rayon extérieur.',
  'geometry.rule.surfaceTooSmall': 'L’aire totale doit dépasser le double de l’aire de la base.',
  'geometry.rule.lateralOverSurface': 'L’aire totale doit être plus grande que l’aire latérale.',
  'geometry.rule.lateralUnderBase':
    'L’aire latérale doit être plus grande que celle de la base qu’elle recouvre.',
  'geometry.rule.slantOverRadius': 'La génératrice doit être plus longue que le rayon.',
  'geometry.rule.slantOverHeight': 'La génératrice doit être plus longue que la hauteur.',
  'geometry.rule.slantOverRadii':
    'La génératrice doit être plus longue que la différence des rayons.',
  'geometry.rule.radiiOfCylinder':
    'Avec des rayons égaux, c’est un cylindre\u00a0; utilise «\u00a0Cylindre\u00a0».',
  'geometry.rule.topRadius': 'Le rayon supérieur doit être plus petit que le rayon inférieur.',
  'geometry.rule.topRadiusOfSegment':
    'Le rayon supérieur ne peut pas être plus grand que le rayon inférieur. Échange-les.',
  'geometry.rule.barrelDiameters':
    'Un tonneau ne peut pas être plus large aux extrémités qu’au milieu.',
  'geometry.rule.heightOverSphere': 'La hauteur ne peut pas dépasser le diamètre de la sphère.',
  'geometry.rule.radiusOverSphere': 'Le rayon d’une section est trop grand pour cette sphère.',
  'geometry.rule.spaceDiagonal':
    'La diagonale du solide doit être plus longue que la diagonale de la base et que la hauteur.',
  'geometry.rule.facesTooShort':
    'L’apothème est trop court pour que les faces se rejoignent au-dessus de cette base.',
  'geometry.rule.edgesTooShort':
    'Les arêtes latérales sont trop courtes pour se rejoindre au-dessus de cette base.',
  'geometry.rule.pyramidLengths':
    'La hauteur doit être plus courte que l’apothème, et tous deux plus courts que l’arête latérale.',
};
