import type { equations as english } from '../en/equations';
import type { Translation } from '../types';

export const equations: Translation<typeof english> = {
  'polynomial.unknownInDenominator': 'Cet outil n’accepte pas d’inconnue au dénominateur.',
  'polynomial.unknownUnderRoot':
    'Cet outil n’accepte pas d’inconnue sous une racine ou avec un exposant fractionnaire.',
  'polynomial.unknownInExponent': 'Cet outil n’accepte pas d’inconnue en exposant.',
  'polynomial.zeroExponent': 'L’exposant d’une inconnue doit être un entier strictement positif.',
  'polynomial.tooManyTerms':
    'Une fois développée, l’expression a trop de termes. La limite est de {{limit}} par membre.',
  'polynomial.degreeTooHigh':
    'Une puissance de l’inconnue est trop élevée. Chalkstep résout les problèmes du premier et du second degré.',

  'equations.refusal.noEqualsSign': 'Il faut un signe égal entre les deux membres d’une équation.',
  'equations.refusal.severalSigns': 'Une équation a un seul signe égal et aucun signe d’inégalité.',
  'equations.refusal.noInequalitySign':
    'Une inéquation doit contenir l’un des signes <, ≤, > ou ≥.',
  'equations.refusal.inequalitySigns':
    'Une inéquation a un ou deux des signes <, ≤, > et ≥, et aucun signe égal.',
  'equations.refusal.noUnknown':
    'Il n’y a pas d’inconnue à trouver. Utilise une lettre, par exemple x.',
  'equations.refusal.severalUnknowns':
    'Cet outil accepte une seule inconnue, mais il y en a plusieurs\u00a0: {{letters}}.',
  'equations.refusal.notInXAndY': 'Écris l’équation avec x et y seulement, sans {{letters}}.',
  'equations.refusal.degree':
    'Ceci est de degré {{degree}}. Chalkstep résout les problèmes du premier et du second degré.',
  'equations.refusal.doubleNotLinear':
    'Une double inéquation doit être du premier degré. Résous ses deux parties l’une après l’autre.',
  'equations.refusal.parameterLetters':
    'Écris l’équation avec l’inconnue x et une autre lettre comme paramètre.',
  'equations.refusal.caseDegree':
    'Les cas dépendent d’une équation de degré {{degree}} portant sur le paramètre, que cet outil ne résout pas.',
  'equations.refusal.notParabola':
    'Ce n’est pas une fonction du second degré. Écris par exemple y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'Avec a = 0, la fonction est constante, donc sa courbe n’est pas une parabole.',
  'equations.refusal.sameX':
    'Les points {{first}} et {{second}} ont la même abscisse. Chaque point doit avoir une abscisse différente.',
  'equations.refusal.notLine':
    'Ce n’est pas une équation de droite. Écris par exemple 2x − 3y = 6.',
  'equations.refusal.zeroLine':
    'Si A et B sont tous les deux nuls, ce n’est pas une équation de droite.',
  'equations.refusal.notLinear':
    'Cette équation n’est pas linéaire\u00a0: elle contient une puissance ou un produit d’inconnues.',
  'equations.refusal.tooManyInSystem':
    'Cet outil accepte deux inconnues, mais il y en a davantage\u00a0: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'Un système doit avoir deux inconnues, par exemple x et y.',

  'equations.redirect.linear-equation':
    'C’est du premier degré\u00a0; utilise «\u00a0Équation du premier degré\u00a0».',
  'equations.redirect.quadratic-equation':
    'C’est du second degré\u00a0; utilise «\u00a0Équation du second degré\u00a0».',
  'equations.redirect.linear-inequality':
    'C’est une inéquation du premier degré\u00a0; utilise «\u00a0Inéquation du premier degré\u00a0».',
  'equations.redirect.quadratic-inequality':
    'C’est une inéquation du second degré\u00a0; utilise «\u00a0Inéquation du second degré\u00a0».',
  'equations.redirect.linear-parameter':
    'C’est du premier degré en x, avec une autre lettre\u00a0; utilise «\u00a0Équation du premier degré avec paramètre\u00a0».',
  'equations.redirect.quadratic-parameter':
    'C’est du second degré en x, avec une autre lettre\u00a0; utilise «\u00a0Équation du second degré avec paramètre\u00a0».',
  'equations.redirect.linear-standard-form':
    'Cette équation a deux inconnues et décrit une droite\u00a0; utilise «\u00a0Équation cartésienne de droite\u00a0».',
  'equations.redirect.linear-slope-intercept':
    'Cette fonction est affine\u00a0; utilise «\u00a0Équation réduite de droite\u00a0».',
  'equations.redirect.quadratic-standard-form':
    'Cette équation a deux inconnues et décrit une parabole\u00a0; utilise «\u00a0Parabole\u00a0: forme développée\u00a0».',
  'equations.redirect.circle-general-form':
    'Cette équation a deux inconnues et la forme d’une équation de cercle\u00a0; utilise «\u00a0Cercle\u00a0: forme développée\u00a0».',

  'equations.status.noSolution': 'Il n’y a pas de solution.',
  'equations.status.allReals': 'Tout nombre réel est solution.',
  'equations.status.inconsistentSystem': 'Ce système n’a pas de solution.',
  'equations.status.dependentSystem':
    'Ce système a une infinité de solutions\u00a0: tous les points d’une droite.',
  'equations.status.everyPair': 'Tout couple de nombres est solution de ce système.',
  'equations.status.collinearPoints':
    'Les points sont alignés\u00a0; aucune parabole ne passe par eux.',
  'equations.status.levelWithVertex':
    'Le point est à la hauteur du sommet\u00a0; une telle parabole n’existe pas.',
  'equations.status.noRealRoots': 'Cette équation n’a pas de racine réelle.',

  'equations.mode.coefficients': 'Coefficients',
  'equations.mode.text': 'Saisie libre',
  'equations.mode.bothSides': 'Deux membres',
  'equations.mode.vertexPoint': 'Sommet et point',
  'equations.mode.threePoints': 'Trois points',
  'equations.mode.pointSlope': 'Point et pente',
  'equations.method.substitution': 'Substitution',
  'equations.method.elimination': 'Combinaison',
  'equations.method.graph': 'Graphique',
  'equations.method.determinants': 'Déterminants',
  'equations.method.completingSquare': 'Forme canonique',
  'equations.method.factoring': 'Factorisation',
  'equations.relation.less': 'Strictement inférieur à',
  'equations.relation.lessOrEqual': 'Inférieur ou égal à',
  'equations.relation.greater': 'Strictement supérieur à',
  'equations.relation.greaterOrEqual': 'Supérieur ou égal à',

  'equations.label.coefficient': 'Coefficient',
  'equations.label.relation': 'Signe d’inégalité',
  'equations.label.equation': 'Équation',
  'equations.label.inequality': 'Inéquation',
  'equations.label.parameterEquation': 'Équation en x avec un paramètre',
  'equations.label.function': 'Fonction',
  'equations.label.firstEquation': 'Première équation',
  'equations.label.secondEquation': 'Seconde équation',
  'equations.label.firstUnknown': 'Première inconnue',
  'equations.label.secondUnknown': 'Seconde inconnue',
  'equations.label.point': 'Point',
  'equations.label.vertexCoordinate': 'Coordonnée du sommet',
  'equations.label.solution': 'Solution',
  'equations.label.root': 'Racine',
  'equations.label.solutions': 'Solutions',
  'equations.label.zeros': 'Racines',
  'equations.label.standardForm': 'Forme développée',
  'equations.label.vertexForm': 'Forme canonique',
  'equations.label.factoredForm': 'Forme factorisée',
  'equations.label.line': 'Droite',
  'equations.label.xIntercept': 'Abscisse à l’origine',
  'equations.label.yIntercept': 'Ordonnée à l’origine',
  'equations.label.monotonicity': 'Sens de variation',
  'equations.label.increasing': 'Croissante',
  'equations.label.decreasing': 'Décroissante',
  'equations.label.constant': 'Constante',
  'equations.label.positive': 'Valeurs positives',
  'equations.label.negative': 'Valeurs négatives',
  'equations.label.range': 'Ensemble image',
  'equations.label.discriminant': 'Discriminant',
  'equations.label.vertex': 'Sommet',
  'equations.label.slope': 'Coefficient directeur',

  'equations.case.two': 'Deux solutions',
  'equations.case.one': 'Une solution',
  'equations.case.none': 'Aucune solution',
  'equations.case.infinite': 'Une infinité de solutions',
  'equations.where.positive': 'positive pour',
  'equations.where.negative': 'négative pour',
  'equations.where.increasing': 'croissante pour',
  'equations.where.decreasing': 'décroissante pour',
  'equations.value.noFactoredForm': 'aucune, car il n’y a pas de racine réelle',
  'equations.value.alongAxis': 'tous les points, car la droite est cet axe',
  'equations.value.parallelToAxis': 'aucune, car la droite est parallèle à cet axe',
  'equations.value.verticalSlope': 'aucun, car la droite est verticale',

  'equations.move.simplifyTerms': 'Effectue les calculs et simplifie les signes dans chaque terme.',
  'equations.move.clearFractions':
    'Multiplie les deux membres par {{factor}} pour chasser les dénominateurs.',
  'equations.move.expandSquare_one':
    'Développe le carré\u00a0: le carré du premier terme, le double produit et le carré du second terme.',
  'equations.move.expandSquare_many':
    'Développe chaque carré\u00a0: le carré du premier terme, le double produit et le carré du second terme.',
  'equations.move.expandSquare_other':
    'Développe chaque carré\u00a0: le carré du premier terme, le double produit et le carré du second terme.',
  'equations.move.expandPower':
    'Une puissance d’une expression est le produit de cette expression par elle-même. Développe-le.',
  'equations.move.multiplyBrackets':
    'Développe\u00a0: multiplie chaque terme d’un facteur par chaque terme de l’autre.',
  'equations.move.multiplyOut_one': 'Développe le produit par distributivité.',
  'equations.move.multiplyOut_many': 'Développe les produits par distributivité.',
  'equations.move.multiplyOut_other': 'Développe les produits par distributivité.',
  'equations.move.dropAfterMinus_one':
    'Enlève les parenthèses. Le signe moins qui les précède change tous les signes à l’intérieur.',
  'equations.move.dropAfterMinus_many':
    'Enlève les parenthèses. Un signe moins devant des parenthèses change tous les signes à l’intérieur.',
  'equations.move.dropAfterMinus_other':
    'Enlève les parenthèses. Un signe moins devant des parenthèses change tous les signes à l’intérieur.',
  'equations.move.dropBracket_one': 'Rien ne multiplie la parenthèse\u00a0: tu peux l’enlever.',
  'equations.move.dropBracket_many':
    'Rien ne multiplie les parenthèses\u00a0: tu peux les enlever.',
  'equations.move.dropBracket_other':
    'Rien ne multiplie les parenthèses\u00a0: tu peux les enlever.',
  'equations.move.combine': 'Réduis les termes semblables.',
  'equations.move.combineInBrackets': 'Réduis les termes semblables entre parenthèses.',
  'equations.move.simplifyInner':
    'Calcule de l’intérieur vers l’extérieur. Simplifie d’abord à part le contenu d’une parenthèse intérieure.',
  'equations.move.simplifyNext': 'Simplifie de même le contenu de la parenthèse suivante.',
  'equations.move.putInnerBack': 'Remets le contenu simplifié à sa place.',
  'equations.move.sort': 'Range les termes dans l’ordre habituel.',
  'equations.move.swap': 'Échange les deux membres pour avoir {{term}} à gauche.',
  'equations.move.swapInequality':
    'Échange les deux membres pour avoir {{term}} à gauche. Le signe d’inégalité se retourne avec eux.',
  'equations.move.separate':
    'Passe les termes en {{unknown}} à gauche et les nombres à droite. Un terme qui change de membre change de signe.',
  'equations.move.separateFromOthers':
    'Regroupe les termes en {{unknown}} à gauche et tous les autres à droite. Un terme qui change de membre change de signe.',
  'equations.move.lettersLeft':
    'Passe les inconnues à gauche et les nombres à droite. Un terme qui change de membre change de signe.',
  'equations.move.allLeft':
    'Passe tous les termes à gauche pour avoir zéro à droite. Un terme qui change de membre change de signe.',
  'equations.move.divide': 'Divise les deux membres par {{divisor}}, le coefficient de {{term}}.',
  'equations.move.divideByPositive':
    'Divise les deux membres par {{divisor}}. Diviser par un nombre positif conserve le sens de l’inégalité.',
  'equations.move.divideByNegative':
    'Divise les deux membres par {{divisor}}. Diviser par un nombre négatif change le sens de l’inégalité.',
  'equations.move.multiplyToWhole':
    'Multiplie les deux membres par {{factor}} pour obtenir les coefficients les plus simples.',
  'equations.move.reduce': 'Divise les deux membres par le facteur commun {{divisor}}.',
  'equations.move.negate': 'Change le signe de chaque terme pour que le premier soit positif.',
  'equations.move.alreadySolved': 'L’inconnue {{unknown}} est déjà isolée.',
  'equations.cancel.add.left': 'Ajoute {{term}} aux deux membres pour éliminer ce terme à gauche.',
  'equations.cancel.add.right': 'Ajoute {{term}} aux deux membres pour éliminer ce terme à droite.',
  'equations.cancel.add.middle':
    'Ajoute {{term}} aux trois membres pour éliminer ce terme au milieu.',
  'equations.cancel.subtract.left':
    'Soustrais {{term}} aux deux membres pour éliminer ce terme à gauche.',
  'equations.cancel.subtract.right':
    'Soustrais {{term}} aux deux membres pour éliminer ce terme à droite.',
  'equations.cancel.subtract.middle':
    'Soustrais {{term}} aux trois membres pour éliminer ce terme au milieu.',
  'equations.double.clearFractions':
    'Multiplie les trois membres par {{factor}} pour chasser les dénominateurs.',
  'equations.double.divideByPositive':
    'Divise les trois membres par {{divisor}}. Diviser par un nombre positif conserve le sens des deux inégalités.',
  'equations.double.divideByNegative':
    'Divise les trois membres par {{divisor}}. Diviser par un nombre négatif change le sens des deux inégalités.',
  'equations.double.reverse': 'Lis l’encadrement de droite à gauche, dans l’ordre croissant.',
  'equations.double.split':
    'Une double inéquation réunit deux inéquations qui doivent être vraies en même temps. Résous-les l’une après l’autre.',
  'equations.double.inFirst': 'Première inéquation. {{sentence}}',
  'equations.double.inSecond': 'Seconde inéquation. {{sentence}}',
  'equations.double.overlap':
    'Écris sous forme d’intervalle les nombres qui vérifient les deux conditions. Un crochet fermé inclut la borne, un crochet ouvert l’exclut.',
  'equations.double.noOverlap': 'Aucun nombre ne vérifie les deux conditions à la fois.',
  'equations.linear.interval':
    'Écris ces nombres sous forme d’intervalle. Un crochet fermé inclut la borne, un crochet ouvert l’exclut.',
  'equations.linear.alwaysTrue':
    'Il ne reste plus de {{unknown}}, et l’affirmation est vraie. Elle l’est donc pour toute valeur de {{unknown}}.',
  'equations.linear.neverTrue':
    'Il ne reste plus de {{unknown}}, et l’affirmation est fausse. Aucune valeur de {{unknown}} ne peut donc la rendre vraie.',
  'equations.check':
    'Vérifie\u00a0: remplace {{unknown}} par {{value}}. Les deux membres sont égaux.',

  'equations.discriminant.coefficients': 'Relève les coefficients, chacun avec son signe.',
  'equations.discriminant.compute': 'Le discriminant indique le nombre de racines réelles.',
  'equations.discriminant.negative':
    'Le discriminant est strictement négatif et n’a pas de racine carrée réelle, donc il n’y a pas de racine réelle.',
  'equations.discriminant.zero': 'Le discriminant est nul, donc il y a une racine double.',
  'equations.discriminant.firstRoot':
    'Le discriminant est strictement positif, donc il y a deux racines. La formule donne la première.',
  'equations.discriminant.secondRoot':
    'L’autre signe devant la racine carrée donne la seconde racine.',
  'equations.discriminant.stableRoot':
    'Pour cette racine, la formule habituelle soustrait des nombres presque égaux et perd des chiffres. Sous cette forme, elle n’en perd pas.',
  'equations.discriminant.vertex': 'Les mêmes nombres donnent le sommet de la parabole.',
  'equations.discriminant.complexPair':
    'Dans les nombres complexes, où {{rule}}, l’équation a ces deux racines.',
  'equations.square.alreadyPerfect':
    'Le membre de gauche est une identité remarquable\u00a0: ses termes extrêmes sont des carrés, et celui du milieu est le double produit.',
  'equations.square.complete':
    'La moitié du coefficient de {{unknown}} est {{half}}. Ajoute {{square}} aux deux membres pour compléter le carré.',
  'equations.square.write':
    'Le membre de gauche est maintenant une identité remarquable. Écris-le sous forme de carré.',
  'equations.square.negative':
    'Le carré d’un nombre réel est toujours positif ou nul, donc il n’y a pas de racine réelle.',
  'equations.square.unstable':
    'Avec ces nombres, la forme canonique perd trop de chiffres dans les arrondis. Continue avec le discriminant.',
  'equations.square.zero': 'Le carré d’un nombre n’est nul que si ce nombre est nul.',
  'equations.square.takeRoot':
    'Prends la racine carrée des deux membres. Un nombre et son opposé ont le même carré, donc les deux signes conviennent.',
  'equations.alternatives.move':
    'Dans chaque équation, passe le nombre à droite en changeant son signe.',
  'equations.alternatives.divide': 'Divise chaque équation par le coefficient de {{unknown}}.',
  'equations.factoring.impossible':
    'Le membre de gauche ne se factorise pas avec des nombres rationnels\u00a0: continue avec le discriminant.',
  'equations.factoring.commonUnknown':
    'Les deux termes contiennent {{unknown}}\u00a0: mets-le en facteur.',
  'equations.factoring.differenceOfSquares':
    'La différence des carrés de deux nombres est le produit de leur somme par leur différence.',
  'equations.factoring.findPair':
    'Cherche deux nombres de produit {{product}} et de somme {{sum}}. Ce sont {{first}} et {{second}}, et chacun entre dans un facteur.',
  'equations.factoring.split':
    'Le produit des coefficients extrêmes est {{product}}. Les nombres {{first}} et {{second}} ont ce produit, et leur somme est {{sum}}. Utilise-les pour décomposer le terme du milieu.',
  'equations.factoring.group': 'Factorise les deux premiers termes, puis les deux derniers.',
  'equations.factoring.commonBracket':
    'Les deux parties contiennent la même parenthèse\u00a0: mets-la en facteur.',
  'equations.factoring.zeroProduct':
    'Un produit est nul si et seulement si l’un de ses facteurs est nul.',

  'equations.opening.upward.crosses':
    'Le coefficient de {{square}} est positif, donc la parabole est tournée vers le haut. Elle est au-dessous de l’axe entre les racines, et au-dessus à l’extérieur.',
  'equations.opening.upward.touches':
    'Le coefficient de {{square}} est positif, donc la parabole est tournée vers le haut. Elle touche l’axe à la racine double et reste au-dessus partout ailleurs.',
  'equations.opening.upward.misses':
    'Le coefficient de {{square}} est positif, donc la parabole est tournée vers le haut. Comme il n’y a pas de racine, elle est toujours au-dessus de l’axe.',
  'equations.opening.downward.crosses':
    'Le coefficient de {{square}} est négatif, donc la parabole est tournée vers le bas. Elle est au-dessus de l’axe entre les racines, et au-dessous à l’extérieur.',
  'equations.opening.downward.touches':
    'Le coefficient de {{square}} est négatif, donc la parabole est tournée vers le bas. Elle touche l’axe à la racine double et reste au-dessous partout ailleurs.',
  'equations.opening.downward.misses':
    'Le coefficient de {{square}} est négatif, donc la parabole est tournée vers le bas. Comme il n’y a pas de racine, elle est toujours au-dessous de l’axe.',
  'equations.inequality.findZeros':
    'Le membre de gauche ne peut changer de signe que là où il s’annule\u00a0: cherche d’abord ses racines.',
  'equations.inequality.above':
    'Le membre de gauche doit être strictement positif\u00a0: prends les nombres pour lesquels la parabole est au-dessus de l’axe.',
  'equations.inequality.onOrAbove':
    'Le membre de gauche doit être positif ou nul\u00a0: prends les nombres pour lesquels la parabole est au-dessus de l’axe ou le touche.',
  'equations.inequality.below':
    'Le membre de gauche doit être strictement négatif\u00a0: prends les nombres pour lesquels la parabole est au-dessous de l’axe.',
  'equations.inequality.onOrBelow':
    'Le membre de gauche doit être négatif ou nul\u00a0: prends les nombres pour lesquels la parabole est au-dessous de l’axe ou le touche.',

  'equations.parameter.factorOut': 'Mets {{x}} en facteur pour faire apparaître son coefficient.',
  'equations.parameter.factorOutPowers':
    'Mets chaque puissance de {{x}} en facteur pour faire apparaître son coefficient.',
  'equations.parameter.coefficientZeros':
    'On ne peut pas diviser par zéro\u00a0: cherche d’abord les valeurs de {{parameter}} qui annulent le coefficient de {{x}}.',
  'equations.parameter.divide':
    'Pour toute autre valeur de {{parameter}}, divise par le coefficient de {{x}}. Tu obtiens une solution unique.',
  'equations.parameter.neverZero':
    'Aucune valeur de {{parameter}} n’annule le coefficient de {{x}}, donc la division donne toujours une solution unique.',
  'equations.parameter.alreadySolved':
    'Il y a une solution unique pour chaque valeur de {{parameter}}.',
  'equations.parameter.withoutX':
    'L’équation ne dépend pas de {{x}}. Pour ces valeurs de {{parameter}}, elle est vraie quel que soit {{x}}\u00a0; pour toutes les autres, elle est fausse.',
  'equations.parameter.linearCase.one':
    'Pour {{condition}}, l’équation est du premier degré et a une solution.',
  'equations.parameter.linearCase.none':
    'Pour {{condition}}, l’équation est fausse quel que soit {{x}}, donc elle n’a pas de solution.',
  'equations.parameter.linearCase.infinite':
    'Pour {{condition}}, l’équation est vraie quel que soit {{x}}, donc elle a une infinité de solutions.',
  'equations.parameter.leadingZeros':
    'Quand le coefficient de {{square}} est nul, l’équation n’est pas du second degré. Cherche d’abord ces valeurs de {{parameter}}.',
  'equations.parameter.discriminantZeros':
    'Le discriminant ne peut changer de signe que là où il s’annule. Cherche ces valeurs de {{parameter}}. Dans chaque intervalle qu’elles délimitent, une valeur test donne son signe.',
  'equations.parameter.twoRoots':
    'Quand l’équation est du second degré et que le discriminant est strictement positif, la formule donne deux solutions.',
  'equations.parameter.doubleRoot':
    'Quand l’équation est du second degré et que le discriminant est nul, la formule donne une solution.',
  'equations.parameter.noRoots':
    'Quand le discriminant est strictement négatif, il n’y a pas de solution réelle.',

  'equations.function.toStandardForm': 'Passe à la forme développée. {{sentence}}',
  'equations.function.toSlopeForm': 'Passe à l’équation réduite. {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'Les racines sont les valeurs qui annulent la fonction. Elles se lisent dans sa forme factorisée.',
  'equations.parabola.factoredForm': 'Les racines donnent la forme factorisée.',
  'equations.parabola.readVertex':
    'La fonction est donnée sous la forme canonique {{pattern}}\u00a0: tu peux y lire le sommet.',
  'equations.parabola.vertexX':
    'Le sommet est sur l’axe de symétrie de la parabole, ce qui donne son abscisse.',
  'equations.parabola.vertexY': 'Son ordonnée est l’image de cette abscisse par la fonction.',
  'equations.parabola.vertexForm': 'Le sommet donne la forme canonique.',
  'equations.parabola.yIntercept':
    'La courbe coupe l’axe des ordonnées quand {{variable}} vaut zéro. Il ne reste alors que le terme constant de la forme développée.',
  'equations.parabola.fromVertex':
    'Les coordonnées du sommet sont {{p}} et {{q}}. Le point {{P}} est sur la parabole, donc ses coordonnées vérifient la forme canonique.',
  'equations.parabola.solveForA': 'Isole {{a}}.',
  'equations.parabola.threeConditions':
    'Chaque point est sur la parabole\u00a0: reporte ses coordonnées dans {{pattern}}.',
  'equations.parabola.eliminateConstant':
    'Soustrais la première équation aux deux autres. Il reste deux équations sans {{c}}.',
  'equations.parabola.findConstant':
    'Tu connais {{a}} et {{b}}, donc l’équation du point {{A}} donne {{c}}.',
  'equations.parabola.writeEquation': 'Écris l’équation de la parabole avec ces valeurs.',
  'equations.monotonicity.upward':
    'La parabole est tournée vers le haut\u00a0: la fonction décroît jusqu’au sommet, puis elle croît.',
  'equations.monotonicity.downward':
    'La parabole est tournée vers le bas\u00a0: la fonction croît jusqu’au sommet, puis elle décroît.',
  'equations.range.upward':
    'Le sommet est le point le plus bas, donc la fonction prend toutes les valeurs à partir de ce minimum.',
  'equations.range.downward':
    'Le sommet est le point le plus haut, donc la fonction prend toutes les valeurs jusqu’à ce maximum.',
  'equations.line.pointSlope':
    'De {{P}} à tout autre point de la droite, la variation des ordonnées est la pente multipliée par celle des abscisses. Reporte le point et la pente.',
  'equations.line.readSlope':
    'Dans l’équation réduite, le nombre qui multiplie {{variable}} est le coefficient directeur {{m}}. L’ordonnée à l’origine {{b}} indique où la droite coupe l’axe vertical.',
  'equations.line.increasing':
    'Le coefficient directeur est positif, donc la droite monte de gauche à droite\u00a0: la fonction est croissante.',
  'equations.line.decreasing':
    'Le coefficient directeur est négatif, donc la droite descend de gauche à droite\u00a0: la fonction est décroissante.',
  'equations.line.constant':
    'Le coefficient directeur est nul, donc la droite est horizontale\u00a0: la fonction est constante.',
  'equations.line.vertical':
    'Tous les points de cette droite ont la même valeur de {{variable}}, donc elle est verticale. Elle n’a pas de coefficient directeur et ne représente pas une fonction.',
  'equations.line.xIntercept': 'La droite coupe l’axe des abscisses quand {{output}} vaut zéro.',

  'equations.system.inFirst': 'Première équation. {{sentence}}',
  'equations.system.inSecond': 'Seconde équation. {{sentence}}',
  'equations.system.fromLines':
    'Un point commun aux deux droites vérifie les deux équations\u00a0: résous le système qu’elles forment.',
  'equations.system.putIntoFirst':
    'Remplace {{letter}} par {{value}} dans la première équation pour trouver {{unknown}}.',
  'equations.system.putIntoSecond':
    'Remplace {{letter}} par {{value}} dans la seconde équation pour trouver {{unknown}}.',
  'equations.system.alwaysTrue':
    'Il ne reste aucune inconnue, et l’égalité est vraie. Les deux équations sont donc équivalentes\u00a0: toute solution de l’une est solution de l’autre.',
  'equations.system.neverTrue':
    'Il ne reste aucune inconnue, et l’égalité est fausse. Les équations se contredisent donc.',
  'equations.system.falseEquation':
    'Une équation n’a pas d’inconnue et elle est fausse, donc aucun couple de nombres ne la vérifie.',
  'equations.system.trueEquation':
    'Une équation vraie et sans inconnue est vérifiée par tout couple de nombres, donc elle n’en exclut aucun.',
  'equations.system.unstable':
    'Avec ces nombres, la méthode choisie perd trop de chiffres dans les arrondis. Les déterminants évitent ce problème.',
  'equations.system.checkFirst':
    'Vérifie\u00a0: reporte les deux valeurs dans la première équation. Les deux membres sont égaux.',
  'equations.system.checkSecond': 'Vérifie la seconde équation de la même façon.',
  'equations.substitution.choose':
    'C’est ici qu’il est le plus simple d’isoler une inconnue\u00a0: {{unknown}}.',
  'equations.substitution.putBack':
    'Remplace {{unknown}} par {{value}} dans l’expression de {{letter}}.',
  'equations.graph.plot':
    'Ces deux points la vérifient. Place-les, puis trace la droite qui passe par eux.',
  'equations.graph.read':
    'Le point d’intersection appartient aux deux droites, donc il vérifie les deux équations. Lis ses coordonnées sur le graphique.',
  'equations.graph.offGrid':
    'Le point d’intersection des droites vérifie les deux équations. Il tombe entre les lignes du quadrillage\u00a0: calcule ses coordonnées exactes.',
  'equations.graph.parallel':
    'Les droites sont strictement parallèles, donc elles n’ont aucun point commun.',
  'equations.graph.identical':
    'Les deux équations donnent la même droite, donc chacun de ses points est solution du système.',
  'equations.determinants.main':
    'Les coefficients des inconnues forment le déterminant du système. Multiplie le long de chaque diagonale, puis soustrais.',
  'equations.determinants.replace': 'Remplace la colonne de {{unknown}} par les seconds membres.',
  'equations.determinants.divide':
    'Le déterminant du système n’est pas nul, donc la règle de Cramer donne {{unknown}}.',
  'equations.determinants.allZero':
    'Les trois déterminants sont nuls, donc les deux équations sont équivalentes.',
  'equations.determinants.onlyMainZero':
    'Le déterminant du système est nul, mais un autre ne l’est pas, donc les équations se contredisent.',
  'equations.elimination.notNeeded':
    'Une équation n’a qu’une inconnue, donc il n’y a rien à éliminer. Commence par celle-ci.',
  'equations.elimination.scaleFirst':
    'Multiplie la première équation par {{first}} pour que les coefficients de {{letter}} soient égaux ou opposés.',
  'equations.elimination.scaleSecond':
    'Multiplie la seconde équation par {{second}} pour que les coefficients de {{letter}} soient égaux ou opposés.',
  'equations.elimination.scaleBoth':
    'Multiplie la première équation par {{first}} et la seconde par {{second}} pour que les coefficients de {{letter}} soient égaux ou opposés.',
  'equations.elimination.add':
    'Les termes en {{letter}} sont opposés\u00a0: additionne les équations membre à membre pour les éliminer.',
  'equations.elimination.subtract':
    'Les termes en {{letter}} sont égaux\u00a0: soustrais la seconde équation à la première pour les éliminer.',
};
