import type { planeFigures as english } from '../../en/geometry/planeFigures';
import type { Translation } from '../../types';

export const planeFigures: Translation<typeof english> = {
  'geometry.define.run':
    'Soit {{symbol}} la projection du côté {{side}}\u00a0: la partie de la base entre ce côté et le pied de la hauteur. Elle est négative si le côté penche vers l’extérieur.',
  'geometry.define.axisPart':
    'Soit {{symbol}} la partie de l’axe entre la diagonale transversale et le sommet commun aux côtés {{side}}.',
  'geometry.why.perimeter': 'Le périmètre est la somme des longueurs des côtés.',
  'geometry.why.equalSidesPerimeter':
    'Tous les côtés sont égaux, donc le périmètre est leur nombre multiplié par la longueur d’un côté.',
  'geometry.why.pairedSidesPerimeter': 'Dans le périmètre, chacun des deux côtés compte deux fois.',
  'geometry.why.semiperimeter': 'Le demi-périmètre est la moitié du périmètre du triangle.',
  'geometry.why.angleSum': 'La somme des angles d’un triangle est un angle plat.',
  'geometry.why.equalSides': 'Dans un triangle, des côtés égaux sont opposés à des angles égaux.',
  'geometry.why.lawOfSines':
    'D’après la loi des sinus, chaque côté divisé par le sinus de l’angle opposé donne le même nombre.',
  'geometry.why.lawOfCosines':
    'Le théorème d’Al-Kashi (loi des cosinus) relie les trois côtés et un angle.',
  'geometry.why.halfAngleLaw':
    'Écris le théorème d’Al-Kashi avec l’angle moitié. Cette forme reste précise pour un triangle très aplati.',
  'geometry.why.projections': 'Un côté est la somme des projections des deux autres côtés sur lui.',
  'geometry.why.equalHeights':
    'Deux triangles rectangles ont la même hauteur, donc le théorème de Pythagore donne {{equation}}. Développe la parenthèse et simplifie.',
  'geometry.why.heron':
    'La formule de Héron donne l’aire d’un triangle à partir de ses trois côtés.',
  'geometry.why.triangleArea':
    'L’aire d’un triangle est la moitié du produit d’un côté par la hauteur relative à ce côté.',
  'geometry.why.triangleAreaBySine':
    'L’aire d’un triangle est la moitié du produit de deux côtés par le sinus de l’angle qu’ils forment.',
  'geometry.why.heightBySine':
    'La hauteur est le côté opposé à l’angle dans un triangle rectangle dont l’hypoténuse est un côté de la figure.',
  'geometry.why.triangleInradius':
    'L’aire d’un triangle est le produit du rayon du cercle inscrit par le demi-périmètre.',
  'geometry.why.triangleCircumradius':
    'Le rayon du cercle circonscrit est le produit des côtés divisé par quatre fois l’aire.',
  'geometry.why.circumdiameter':
    'Un côté divisé par le sinus de l’angle opposé donne le diamètre du cercle circonscrit.',
  'geometry.why.incenter': 'Le centre du cercle inscrit est sur la bissectrice de chaque angle.',
  'geometry.why.pythagoras':
    'D’après le théorème de Pythagore, le carré de l’hypoténuse est égal à la somme des carrés des deux autres côtés.',
  'geometry.why.inversePythagoras':
    'En écrivant l’aire de deux façons et en utilisant le théorème de Pythagore, tu obtiens cette relation pour la hauteur.',
  'geometry.why.acuteAngles': 'Les deux angles aigus d’un triangle rectangle sont complémentaires.',
  'geometry.why.sine': 'Dans un triangle rectangle, le sinus est le côté opposé sur l’hypoténuse.',
  'geometry.why.cosine':
    'Dans un triangle rectangle, le cosinus est le côté adjacent sur l’hypoténuse.',
  'geometry.why.tangent':
    'Dans un triangle rectangle, la tangente est le côté opposé sur le côté adjacent.',
  'geometry.why.cotangent':
    'Dans un triangle rectangle, la cotangente est le côté adjacent sur le côté opposé.',
  'geometry.why.rightTriangleArea':
    'Un triangle rectangle est la moitié du rectangle construit sur les côtés de l’angle droit.',
  'geometry.why.rightTriangleInradius':
    'La somme des côtés de l’angle droit est égale à l’hypoténuse plus le diamètre du cercle inscrit.',
  'geometry.why.rightTriangleCircumradius': 'L’hypoténuse est un diamètre du cercle circonscrit.',
  'geometry.why.isoscelesHeight':
    'La hauteur partage le triangle en deux triangles rectangles, qui ont chacun la moitié de la base.',
  'geometry.why.isoscelesCircumradius':
    'Un des côtés égaux et le diamètre issu du sommet principal forment un triangle rectangle, semblable à celui que découpe la hauteur.',
  'geometry.why.isoscelesInradius':
    'Le rayon mené à l’un des côtés égaux découpe un triangle rectangle semblable à la moitié du triangle entier.',
  'geometry.why.halfEquilateralHypotenuse':
    'C’est la moitié d’un triangle équilatéral, donc l’hypoténuse est le double du petit côté.',
  'geometry.why.halfEquilateralLeg':
    'Le côté moyen est la hauteur d’un triangle équilatéral dont le côté est le double du petit côté.',
  'geometry.why.equilateralHeight':
    'La hauteur d’un triangle équilatéral coupe un côté en son milieu, donc le théorème de Pythagore permet de la calculer.',
  'geometry.why.equilateralArea':
    'L’aire d’un triangle équilatéral est la moitié du produit du côté par la hauteur, d’où cette formule.',
  'geometry.why.equilateralInradius':
    'La distance du centre d’un triangle équilatéral à chaque côté vaut un tiers de la hauteur.',
  'geometry.why.equilateralCircumradius':
    'La distance du centre d’un triangle équilatéral à chaque sommet vaut deux tiers de la hauteur.',
  'geometry.why.squareArea': 'L’aire d’un carré est le côté multiplié par lui-même.',
  'geometry.why.squareDiagonal':
    'La diagonale d’un carré est l’hypoténuse d’un triangle rectangle isocèle.',
  'geometry.why.squareInradius':
    'La distance du centre d’un carré à chaque côté vaut la moitié du côté.',
  'geometry.why.halfDiagonal':
    'La distance du centre à chaque sommet vaut la moitié de la diagonale.',
  'geometry.why.rectangleArea':
    'L’aire d’un rectangle est le produit de sa longueur par sa largeur.',
  'geometry.why.rectangleDiagonal':
    'La diagonale d’un rectangle forme un triangle rectangle avec deux côtés.',
  'geometry.why.adjacentAngles':
    'Les côtés opposés sont parallèles, donc deux angles consécutifs sont supplémentaires.',
  'geometry.why.parallelogramArea':
    'L’aire est le produit d’un côté par la hauteur relative à ce côté.',
  'geometry.why.doubleTriangleArea':
    'Une diagonale partage la figure en deux triangles égaux, donc l’aire est le produit de deux côtés par le sinus de l’angle qu’ils forment.',
  'geometry.why.diagonalByCosines':
    'La diagonale forme un triangle avec deux côtés, donc le théorème d’Al-Kashi s’applique.',
  'geometry.why.parallelogramRun':
    'Le côté oblique, la hauteur et la projection de ce côté sur la base forment un triangle rectangle.',
  'geometry.why.parallelogramLaw':
    'La somme des carrés des deux diagonales est égale à la somme des carrés des quatre côtés.',
  'geometry.why.areaByDiagonals':
    'Les diagonales sont perpendiculaires, donc l’aire est la moitié de leur produit.',
  'geometry.why.rhombusDiagonals':
    'Les diagonales se coupent à angle droit en leur milieu, donc leurs moitiés forment un triangle rectangle avec un côté.',
  'geometry.why.rhombusHalfAngle':
    'Les diagonales sont les bissectrices des angles et partagent le losange en quatre triangles rectangles.',
  'geometry.why.rhombusInradius':
    'Le cercle inscrit touche deux côtés opposés, donc son diamètre est la hauteur.',
  'geometry.why.quadrilateralAngleSum':
    'La somme des angles d’un quadrilatère est un tour complet.',
  'geometry.why.kiteAxis': 'La diagonale transversale coupe l’axe en deux parties.',
  'geometry.why.kiteTriangle':
    'Un côté, la moitié de la diagonale transversale et une partie de l’axe forment un triangle rectangle.',
  'geometry.why.kiteHalfAngle':
    'L’axe partage l’angle et la diagonale transversale en deux parties égales.',
  'geometry.why.trapezoidArea':
    'L’aire d’un trapèze est la moyenne de ses bases multipliée par sa hauteur.',
  'geometry.why.midline': 'La base moyenne est la demi-somme des deux bases.',
  'geometry.why.perimeterByMidline':
    'Dans le périmètre, la somme des deux bases est le double de la base moyenne.',
  'geometry.why.trapezoidBase':
    'La différence des bases est la somme des projections des côtés obliques. Une projection est négative si son côté penche vers l’extérieur.',
  'geometry.why.trapezoidLeg':
    'Un côté oblique, la hauteur et la projection de ce côté sur la base forment un triangle rectangle.',
  'geometry.why.diagonalByHeight':
    'Une diagonale est l’hypoténuse d’un triangle rectangle formé avec la hauteur et un segment le long de la base.',
  'geometry.why.rightTrapezoidLeg':
    'Le côté oblique, la hauteur et la différence des bases forment un triangle rectangle.',
  'geometry.why.isoscelesTrapezoidLeg':
    'Un côté oblique, la hauteur et la moitié de la différence des bases forment un triangle rectangle.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'Une diagonale forme un triangle rectangle avec la hauteur et une partie de la base égale à la base moyenne.',
  'geometry.why.polygonArea':
    'Un polygone régulier est formé de triangles égaux qui se rejoignent en son centre, un par côté.',
  'geometry.why.polygonRadii':
    'L’apothème (le rayon du cercle inscrit), le rayon du cercle circonscrit et un demi-côté forment un triangle rectangle, dont un angle est la moitié de l’angle au centre.',
  'geometry.why.interiorAngle':
    'Un polygone se découpe en autant de triangles qu’il a de côtés, moins deux, et la somme de leurs angles se répartit également entre ses sommets.',
  'geometry.why.evenDiagonal':
    'Avec un nombre pair de côtés, la plus grande diagonale passe par le centre.',
  'geometry.why.oddDiagonal':
    'Avec un nombre impair de côtés, la plus grande diagonale joint un sommet à une extrémité du côté opposé.',
  'geometry.why.triangleDiagonal':
    'Un triangle n’a pas de diagonale, donc la plus grande distance entre ses sommets est un côté.',
  'geometry.why.pentagonDiagonal':
    'Dans un pentagone régulier, le rapport de la diagonale au côté est le nombre d’or.',
  'geometry.why.hexagonArea': 'Un hexagone régulier est formé de six triangles équilatéraux.',
  'geometry.why.hexagonInradius':
    'La distance du centre d’un hexagone régulier à un côté est la hauteur d’un triangle équilatéral.',
  'geometry.why.hexagonCircumradius':
    'La distance du centre d’un hexagone régulier à un sommet est égale au côté.',
  'geometry.why.diameter': 'Le diamètre est le double du rayon.',
  'geometry.why.circleArea': 'L’aire d’un disque est pi multiplié par le carré du rayon.',
  'geometry.why.circumference':
    'La circonférence est pi multiplié par le diamètre, qui vaut deux rayons.',
  'geometry.why.arc':
    'La longueur de l’arc est proportionnelle à son angle\u00a0: un tour complet donne le cercle entier.',
  'geometry.why.sectorArea':
    'L’aire du secteur est proportionnelle à son angle\u00a0: un tour complet donne le disque entier.',
  'geometry.why.sectorAreaByArc':
    'L’aire d’un secteur est la moitié du produit de son arc par son rayon.',
  'geometry.why.sectorPerimeter': 'Le secteur est délimité par deux rayons et par l’arc.',
  'geometry.why.chord': 'La bissectrice de l’angle coupe la corde à angle droit en son milieu.',
  'geometry.why.segmentArea':
    'Le segment circulaire diffère du secteur par le triangle que forment la corde et le centre.',
  'geometry.why.ellipseArea':
    'Une ellipse est un cercle étiré\u00a0: dans l’aire, ses deux demi-axes remplacent le rayon.',
  'geometry.why.ellipseFocus':
    'La distance d’un foyer à une extrémité du petit axe est égale au demi-grand axe, ce qui donne un triangle rectangle.',
  'geometry.why.eccentricity':
    'L’excentricité est la distance du centre à un foyer divisée par le demi-grand axe.',
  'geometry.why.ellipseFlatness':
    'Le périmètre d’une ellipse n’a pas de formule simple. Il s’obtient par une série qui dépend de cette mesure de l’aplatissement.',
  'geometry.why.ellipseSeries':
    'Calcule numériquement la somme de la série, avec toute la précision possible.',
  'geometry.why.ellipsePerimeter':
    'Le périmètre est celui du cercle qui a pour rayon la moyenne des demi-axes, multiplié par la somme de la série.',
  'geometry.why.ringWidth': 'La largeur est la différence des deux rayons.',
  'geometry.why.ringArea': 'La couronne est le grand disque privé du petit.',
  'geometry.why.ringPerimeter':
    'La couronne est délimitée par le cercle extérieur et par le cercle intérieur.',
  'geometry.why.ringSectorArea':
    'L’aire du secteur est proportionnelle à son angle\u00a0: un tour complet donne la couronne entière.',
  'geometry.why.similarArcs':
    'Les deux arcs ont le même angle, donc ils sont proportionnels à leurs rayons.',
  'geometry.why.ringSectorPerimeter': 'La figure est délimitée par deux arcs et deux segments.',
  'geometry.why.ringSectorAreaByArcs':
    'Comme pour un trapèze, l’aire est la moyenne des deux arcs multipliée par la largeur.',
  'geometry.why.interceptTheorem':
    'Des droites parallèles découpent des segments proportionnels sur les deux côtés d’un angle.',
  'geometry.why.thalesCircle':
    'Un triangle inscrit dans un cercle et dont un côté est un diamètre est rectangle, donc le théorème de Pythagore s’applique.',
};
