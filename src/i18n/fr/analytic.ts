import type { analytic as english } from '../en/analytic';
import type { Translation } from '../types';

export const analytic: Translation<typeof english> = {
  'analytic.mode.coordinates': 'Coordonnées',
  'analytic.mode.bothEnds': 'Deux extrémités',
  'analytic.mode.endpoint': 'Extrémité et milieu',
  'analytic.mode.general': 'Équation cartésienne',
  'analytic.mode.text': 'Équation à saisir',
  'analytic.mode.slope': 'Équation réduite',
  'analytic.mode.points': 'Deux points',

  'analytic.label.line': 'Droite',
  'analytic.label.circle': 'Cercle',
  'analytic.label.firstCircle': 'Premier cercle',
  'analytic.label.secondCircle': 'Second cercle',
  'analytic.label.midpoint': 'Milieu',
  'analytic.label.center': 'Centre',
  'analytic.label.radius': 'Rayon',
  'analytic.label.vertex': 'Sommet',
  'analytic.label.symmetryCenter': 'Centre de symétrie',
  'analytic.label.image': 'Image',
  'analytic.label.intersection': 'Intersection',
  'analytic.label.distance': 'Distance',
  'analytic.label.distanceFromCenter': 'Distance au centre',
  'analytic.label.distanceOfCenters': 'Distance entre les centres',
  'analytic.label.foot': 'Projeté orthogonal',
  'analytic.label.position': 'Position relative',
  'analytic.label.area': 'Aire',
  'analytic.label.commonPoints': 'Points communs',
  'analytic.label.standardForm': 'Forme canonique',
  'analytic.label.tangent': 'Tangente',
  'analytic.label.contactPoint': 'Point de contact',

  'analytic.answer.none': 'Aucun',
  'analytic.answer.all': 'Tous les points du cercle',

  'analytic.error.samePoints':
    '{{first}} et {{second}} sont confondus. Saisis des points distincts.',
  'analytic.error.samePointsOfLine':
    'Les deux points sont confondus, donc ils ne définissent pas une droite.',
  'analytic.error.pointAtVertex':
    'Ce point est confondu avec le sommet, donc il n’y a pas d’angle.',
  'analytic.error.pointAtCenter': 'Ce point est confondu avec le centre, donc le rayon serait nul.',
  'analytic.error.zeroCoefficients':
    'A et B ne peuvent pas être tous les deux nuls, car il faut x ou y pour une droite.',
  'analytic.error.notLinear':
    'Ce n’est pas une droite, car il y a une puissance ou un produit des inconnues.',
  'analytic.error.noUnknown': 'Ce n’est pas une droite, car il ne reste ni x ni y.',
  'analytic.error.radiusNotPositive': 'Le rayon doit être strictement positif.',
  'analytic.error.noSquares':
    'Ce n’est pas un cercle. Il faut à la fois x² et y², et aucune puissance plus grande.',
  'analytic.error.mixedTerm': 'Ce n’est pas un cercle, car il y a un terme en xy.',
  'analytic.error.unequalSquares':
    'Ce n’est pas un cercle, car x² et y² ont des coefficients différents.',
  'analytic.error.singlePoint': 'C’est un seul point et non un cercle\u00a0: son rayon serait nul.',
  'analytic.error.noPoints':
    'Ce n’est pas un cercle\u00a0: aucun point ne vérifie l’équation, car r² serait négatif.',

  'analytic.message.parallelLines': 'Les droites sont parallèles, donc elles ne se coupent jamais.',
  'analytic.message.identicalLines':
    'Les deux équations décrivent la même droite, donc tous ses points sont communs.',
  'analytic.message.noAngle':
    'Les droites ont la même direction, donc il n’y a pas d’angle à partager.',
  'analytic.message.collinear': 'Les points sont alignés\u00a0; aucun cercle ne passe par eux.',
  'analytic.message.tooFarApart':
    'La distance entre les points dépasse le diamètre\u00a0; un tel cercle n’existe pas.',
  'analytic.message.noTangent':
    'Le point est à l’intérieur du cercle, donc aucune tangente ne passe par lui.',
  'analytic.note.ownParallel':
    'Le point appartient à la droite donnée, donc la parallèle est cette droite elle-même.',
  'analytic.note.sameDirection': 'Les droites ont la même direction.',

  'analytic.position.pointLine.on': 'Le point appartient à la droite.',
  'analytic.position.pointLine.above': 'Le point est au-dessus de la droite.',
  'analytic.position.pointLine.below': 'Le point est au-dessous de la droite.',
  'analytic.position.pointLine.left': 'Le point est à gauche de la droite.',
  'analytic.position.pointLine.right': 'Le point est à droite de la droite.',
  'analytic.position.twoLines.intersecting': 'Les droites sont sécantes, non perpendiculaires.',
  'analytic.position.twoLines.perpendicular': 'Les droites sont perpendiculaires.',
  'analytic.position.twoLines.parallel': 'Les droites sont strictement parallèles.',
  'analytic.position.twoLines.identical': 'Les droites sont confondues.',
  'analytic.position.threePoints.collinear': 'Les points sont alignés.',
  'analytic.position.threePoints.triangle': 'Les points forment un triangle.',
  'analytic.position.twoCircles.disjoint': 'Les cercles sont extérieurs l’un à l’autre.',
  'analytic.position.twoCircles.externalTangent': 'Les cercles sont tangents extérieurement.',
  'analytic.position.twoCircles.intersecting': 'Les cercles sont sécants.',
  'analytic.position.twoCircles.internalTangent': 'Les cercles sont tangents intérieurement.',
  'analytic.position.twoCircles.contained': 'Un cercle est à l’intérieur de l’autre.',
  'analytic.position.twoCircles.concentric': 'Les cercles sont concentriques.',
  'analytic.position.twoCircles.identical': 'Les cercles sont confondus.',
  'analytic.position.circleLine.disjoint': 'La droite est extérieure au cercle.',
  'analytic.position.circleLine.tangent': 'La droite est tangente au cercle.',
  'analytic.position.circleLine.secant': 'La droite est sécante au cercle.',
  'analytic.position.circlePoint.inside': 'Le point est à l’intérieur du cercle.',
  'analytic.position.circlePoint.on': 'Le point appartient au cercle.',
  'analytic.position.circlePoint.outside': 'Le point est à l’extérieur du cercle.',

  'analytic.reason.pointLine.on':
    'Le point a exactement cette coordonnée, donc il appartient à la droite.',
  'analytic.reason.pointLine.above':
    'Le point a une ordonnée plus grande, donc il est au-dessus de la droite.',
  'analytic.reason.pointLine.below':
    'Le point a une ordonnée plus petite, donc il est au-dessous de la droite.',
  'analytic.reason.pointLine.left':
    'Le point a une abscisse plus petite, donc il est à gauche de la droite.',
  'analytic.reason.pointLine.right':
    'Le point a une abscisse plus grande, donc il est à droite de la droite.',
  'analytic.reason.twoLines.intersecting':
    'Les coefficients directeurs sont différents, donc les droites sont sécantes. Leur produit n’est pas −1, donc l’angle n’est pas droit.',
  'analytic.reason.twoLines.perpendicular':
    'Le produit des coefficients directeurs est −1, donc les droites se coupent à angle droit.',
  'analytic.reason.twoLines.parallel':
    'Les droites ont la même direction, mais coupent l’axe en des points différents\u00a0: elles sont strictement parallèles.',
  'analytic.reason.twoLines.identical':
    'Les droites ont la même direction et coupent l’axe au même point\u00a0: elles sont confondues.',
  'analytic.reason.threePoints.collinear':
    'Le déterminant est nul, donc les trois points sont alignés.',
  'analytic.reason.threePoints.triangle':
    'Le déterminant n’est pas nul, donc les trois points forment un triangle.',
  'analytic.reason.twoCircles.disjoint':
    'La distance entre les centres est supérieure à la somme des rayons, donc les cercles sont extérieurs l’un à l’autre.',
  'analytic.reason.twoCircles.externalTangent':
    'La distance entre les centres est égale à la somme des rayons, donc les cercles sont tangents extérieurement.',
  'analytic.reason.twoCircles.intersecting':
    'La distance entre les centres est comprise entre la différence et la somme des rayons, donc les cercles se coupent en deux points.',
  'analytic.reason.twoCircles.internalTangent':
    'La distance entre les centres est égale à la différence des rayons, donc les cercles sont tangents intérieurement.',
  'analytic.reason.twoCircles.contained':
    'La distance entre les centres est inférieure à la différence des rayons, donc un cercle est à l’intérieur de l’autre.',
  'analytic.reason.twoCircles.concentric':
    'Les cercles ont le même centre et des rayons différents, donc ils sont concentriques.',
  'analytic.reason.twoCircles.identical':
    'Les cercles ont le même centre et le même rayon, donc ils sont confondus.',
  'analytic.reason.circleLine.disjoint':
    'La distance est supérieure au rayon, donc la droite ne coupe pas le cercle.',
  'analytic.reason.circleLine.tangent':
    'La distance est égale au rayon, donc la droite touche le cercle en un seul point.',
  'analytic.reason.circleLine.secant':
    'La distance est inférieure au rayon, donc la droite coupe le cercle en deux points.',
  'analytic.reason.circlePoint.inside':
    'La distance est inférieure au rayon, donc le point est à l’intérieur du cercle.',
  'analytic.reason.circlePoint.on':
    'La distance est égale au rayon, donc le point appartient au cercle.',
  'analytic.reason.circlePoint.outside':
    'La distance est supérieure au rayon, donc le point est à l’extérieur du cercle.',

  'analytic.step.distance':
    'Le théorème de Pythagore donne la distance entre {{start}} et {{end}}. Les côtés de l’angle droit sont les différences de leurs coordonnées.',
  'analytic.step.midpoint':
    'Le milieu du segment {{segment}} est à mi-chemin de ses extrémités\u00a0: calcule la moyenne de leurs coordonnées.',
  'analytic.step.halfway': '{{center}} est le milieu du segment qui joint {{point}} et {{image}}.',
  'analytic.step.solveForPoint': 'Isole les coordonnées de {{image}}.',
  'analytic.step.translate':
    'Pour obtenir l’image de {{point}} par la translation de vecteur {{vector}}, ajoute les coordonnées du vecteur à celles du point.',
  'analytic.step.areaDeterminant':
    'Calcule le déterminant des deux vecteurs. Il n’est nul que s’ils sont colinéaires.',
  'analytic.step.triangleArea':
    'L’aire délimitée par les trois points est la moitié de la valeur absolue du déterminant.',

  'analytic.step.slope':
    'Le coefficient directeur est la variation des ordonnées divisée par celle des abscisses, entre {{start}} et {{end}}.',
  'analytic.step.sameX':
    '{{start}} et {{end}} ont la même abscisse, donc la droite qui les joint est verticale et n’a pas de coefficient directeur.',
  'analytic.step.readSlope':
    'Quand y est isolé, le coefficient directeur de {{line}} est le nombre qui multiplie x.',
  'analytic.step.noSlope':
    'L’équation de {{line}} ne contient pas y, donc la droite est verticale et n’a pas de coefficient directeur.',
  'analytic.step.solveForY':
    'Isole y dans l’équation de {{line}} pour obtenir son équation réduite.',
  'analytic.step.solveForX': 'Isole x dans l’équation de {{line}}.',
  'analytic.step.generalForm':
    'Passe tous les termes dans un même membre pour obtenir une équation cartésienne de {{line}}.',
  'analytic.step.scaledGeneralForm':
    'Multiplie les deux membres par {{factor}}, puis passe tous les termes du même côté pour obtenir une équation cartésienne de {{line}}.',
  'analytic.step.divideLine':
    'Divise les deux membres par {{divisor}} pour obtenir l’équation cartésienne la plus simple.',
  'analytic.step.multiplyLine':
    'Multiplie les deux membres par {{factor}} pour obtenir l’équation cartésienne la plus simple.',
  'analytic.step.readCoefficients':
    'Relève les coefficients de l’équation cartésienne de {{line}}.',
  'analytic.step.vertical':
    'Sur la droite verticale {{line}}, tous les points ont l’abscisse de {{point}}.',
  'analytic.step.horizontal':
    'Sur la droite horizontale {{line}}, tous les points ont l’ordonnée de {{point}}.',
  'analytic.step.pointSlope':
    'La droite {{line}} a ce coefficient directeur et passe par {{point}}\u00a0: écris son équation à partir de ces deux données.',
  'analytic.step.expandPointSlope': 'Développe, puis isole y pour obtenir l’équation réduite.',
  'analytic.step.parallelSlope': 'Des droites parallèles ont le même coefficient directeur.',
  'analytic.step.alsoVertical':
    'La droite {{line}} est parallèle à {{base}}, donc elle est aussi verticale.',
  'analytic.step.perpendicularSlope':
    'La droite {{line}} est perpendiculaire à {{base}}, donc son coefficient directeur est l’opposé de l’inverse de celui de {{base}}.',
  'analytic.step.perpendicularToVertical':
    'Comme {{base}} est verticale, la perpendiculaire {{line}} est horizontale.',
  'analytic.step.perpendicularToHorizontal':
    'Comme {{base}} est horizontale, la perpendiculaire {{line}} est verticale.',

  'analytic.step.distanceToLine':
    'La distance de {{point}} à {{line}} se mesure perpendiculairement. Reporte les coordonnées et les coefficients dans la formule.',
  'analytic.step.intersection':
    'Ces coordonnées vérifient les deux équations, donc {{first}} et {{second}} se coupent en {{point}}.',
  'analytic.step.foot':
    'La perpendiculaire {{first}} coupe {{second}} en {{point}}, le projeté orthogonal.',
  'analytic.step.ownFoot':
    '{{point}} vérifie l’équation de {{line}}, donc il est son propre projeté orthogonal sur la droite.',
  'analytic.step.heightOfLine':
    'Reporte l’abscisse de {{point}} dans l’équation de {{line}} pour savoir à quelle hauteur passe la droite.',
  'analytic.step.constantX': 'La droite {{line}} est verticale\u00a0: compare les abscisses.',
  'analytic.step.verticalAndHorizontal':
    'Une droite est verticale et l’autre horizontale, donc elles se coupent à angle droit.',
  'analytic.step.verticalAndSlanted':
    'Une droite est verticale et l’autre oblique, donc elles se coupent, mais pas à angle droit.',
  'analytic.step.pointOfParallel':
    'L’écart entre deux parallèles est partout le même\u00a0: mesure-le depuis le point où {{line}} coupe un axe.',

  'analytic.step.perpendicularTest':
    'Deux droites sont perpendiculaires si et seulement si cette expression est nulle.',
  'analytic.step.parallelTest':
    'Deux droites ont la même direction si et seulement si cette expression est nulle.',
  'analytic.step.rightAngle': 'Elle est nulle, donc les droites se coupent à angle droit.',
  'analytic.step.angleTangent':
    'Utilise la formule de la tangente de l’angle entre deux droites. La valeur absolue donne l’angle aigu.',
  'analytic.step.arctangent': 'La fonction arc tangente donne l’angle.',
  'analytic.step.norm': 'Calcule le dénominateur de la formule de la distance à {{line}}.',
  'analytic.step.equalDistances':
    'Tout point d’une bissectrice est à égale distance des deux droites.',
  'analytic.step.sameSigns':
    'Sur la bissectrice {{line}}, les deux expressions ont le même signe. Enlève les valeurs absolues et chasse les dénominateurs.',
  'analytic.step.oppositeSigns':
    'Sur la bissectrice {{line}}, les expressions sont de signes contraires. Enlève les valeurs absolues, mets un signe moins d’un côté et chasse les dénominateurs.',
  'analytic.step.collectTerms':
    'Développe s’il le faut, passe tous les termes à gauche, puis réduis.',
  'analytic.step.bisectorDirection':
    'Additionne les deux vecteurs unitaires. Leur somme est la diagonale d’un losange, donc elle partage l’angle en deux angles égaux.',
  'analytic.step.directionSlope':
    'Ce vecteur dirige la bissectrice, donc le coefficient directeur est son ordonnée divisée par son abscisse.',
  'analytic.step.bisectorNormal':
    'Soustrais les deux vecteurs unitaires. Ils ont la même norme, donc leur différence est un vecteur normal à la bissectrice.',
  'analytic.step.normalSlope':
    'Fais tourner ce vecteur d’un quart de tour pour obtenir un vecteur directeur de la bissectrice.',
  'analytic.step.verticalBisector':
    'Cette coordonnée est nulle, donc la bissectrice est verticale.',

  'analytic.step.readCircle':
    'Lis le centre et le rayon dans la forme canonique. Le centre annule les deux carrés, et le membre de droite est le carré du rayon.',
  'analytic.step.standardForm':
    'La distance de chaque point du cercle au centre est égale au rayon. C’est ce que dit la forme canonique.',
  'analytic.step.simplifyStandardForm': 'Élève le rayon au carré et simplifie.',
  'analytic.step.expandSquares': 'Pour la forme développée, commence par développer les carrés.',
  'analytic.step.circleGeneralForm':
    'Regroupe les nombres à gauche pour obtenir la forme développée.',
  'analytic.step.divideCircle':
    'Divise les deux membres par {{divisor}} pour que x² et y² aient pour coefficient 1.',
  'analytic.step.groupTerms':
    'Regroupe à gauche les termes en x et les termes en y, et place le nombre à droite.',
  'analytic.step.completeSquares':
    'Complète les carrés\u00a0: prends la moitié des coefficients de x et de y, élève chaque moitié au carré et ajoute les résultats aux deux membres.',
  'analytic.step.factorSquares':
    'Chaque groupe est maintenant une identité remarquable. Écris-le sous forme de carré.',
  'analytic.step.rightSideNotPositive':
    'Le membre de droite serait le carré du rayon, qui doit être strictement positif. Ce n’est pas le cas ici.',
  'analytic.step.sameRadius':
    'L’image est un cercle de même rayon\u00a0: il suffit de trouver l’image du centre {{center}}.',
  'analytic.step.radiusToPoint':
    '{{point}} appartient au cercle, donc sa distance au centre est le rayon.',
  'analytic.step.centerOnBisectors':
    'Le centre est à égale distance des trois points, donc il appartient à la médiatrice de chaque corde. Détermine deux médiatrices.',
  'analytic.step.centerAtIntersection':
    'Les médiatrices {{first}} et {{second}} se coupent au centre {{point}}.',
  'analytic.step.chordShorter':
    'La distance entre les points est inférieure au diamètre, donc deux cercles passent par eux.',
  'analytic.step.chordIsDiameter':
    'Les points sont les extrémités d’un diamètre\u00a0: il y a un seul cercle, et son centre est leur milieu.',
  'analytic.step.chordLonger':
    'Aucune corde n’est plus longue que le diamètre\u00a0; or celle-ci devrait l’être.',
  'analytic.step.centerHeight':
    'La moitié de la corde {{chord}}, un rayon et le segment qui joint {{midpoint}} à un centre forment un triangle rectangle. Calcule la longueur de ce segment.',
  'analytic.step.chordNormal':
    'Les centres sont sur la médiatrice. Pour avoir sa direction, fais tourner {{chord}} d’un quart de tour\u00a0: échange les coordonnées et change un signe.',
  'analytic.step.normalFactor':
    '{{vector}} a la longueur de la corde. Cherche par quel nombre le multiplier pour que sa norme soit {{length}}.',
  'analytic.step.firstCenter':
    'Depuis {{midpoint}}, suis le vecteur multiplié par ce nombre pour atteindre un centre.',
  'analytic.step.secondCenter':
    'Depuis {{midpoint}}, pars dans le sens opposé pour atteindre l’autre centre.',
  'analytic.step.radiusSum':
    'Les cercles seraient tangents extérieurement si leurs centres étaient à cette distance.',
  'analytic.step.radiusDifference':
    'Les cercles seraient tangents intérieurement si leurs centres étaient à cette distance.',
  'analytic.step.steepLine':
    'La droite est presque verticale\u00a0: isole plutôt x dans son équation.',
  'analytic.step.substituteLine':
    'Un point commun vérifie les deux équations\u00a0: reporte {{equation}} dans l’équation du cercle de centre {{center}}.',
  'analytic.step.combineInBracket': 'Regroupe les nombres entre parenthèses.',
  'analytic.step.isolateSquare':
    'Un seul carré contient une inconnue. Soustrais l’autre aux deux membres.',
  'analytic.step.zeroSquare': 'Le carré d’un nombre n’est nul que si ce nombre est nul.',
  'analytic.step.squareRoot': 'Prends la racine carrée. Un nombre et son opposé ont le même carré.',
  'analytic.step.pairCoordinates':
    'Tu obtiens {{unknown}}, et l’équation de {{line}} donne l’autre coordonnée.',
  'analytic.step.otherCoordinate':
    'Reporte {{root}} dans l’équation de {{line}} pour obtenir l’autre coordonnée.',
  'analytic.step.circleSystem':
    'Un point commun vérifie les équations des deux cercles. Écris-les sous forme développée.',
  'analytic.step.subtractCircles':
    'Soustrais la seconde équation à la première. Les carrés s’éliminent, et il reste une droite {{line}} qui passe par tous les points communs.',
  'analytic.step.tangentLength':
    'Une tangente est perpendiculaire au rayon en son point de contact {{contact}}. Le théorème de Pythagore donne la distance de {{point}} à {{contact}}.',
  'analytic.step.contactCircle':
    'Les deux points de contact sont à cette distance de {{point}}, donc ils appartiennent aussi à ce cercle de centre {{point}}.',
  'analytic.step.tangentAndRadius':
    'La tangente {{line}} est perpendiculaire au rayon qui aboutit en {{contact}}.',
};
