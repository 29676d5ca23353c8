import type { vectors as english } from '../en/vectors';
import type { Translation } from '../types';

export const vectors: Translation<typeof english> = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Point',
  'vectors.label.startPoint': 'Origine',
  'vectors.label.endPoint': 'Extrémité',
  'vectors.label.vector': 'Vecteur',
  'vectors.label.multiplier': 'Coefficient',
  'vectors.label.length': 'Norme',
  'vectors.label.unitVector': 'Vecteur unitaire',
  'vectors.label.direction': 'Direction',
  'vectors.label.sum': 'Somme',
  'vectors.label.difference': 'Différence',
  'vectors.label.angle': 'Angle',
  'vectors.label.projection': 'Projeté de u sur v',

  'vectors.answer.noDirection': 'Aucun résultat\u00a0: le vecteur nul n’a pas de direction',
  'vectors.error.lengthNotPositive': 'La norme doit être strictement positive.',

  'vectors.step.sum': 'Pour additionner deux vecteurs, additionne leurs coordonnées une à une.',
  'vectors.step.difference':
    'Pour soustraire deux vecteurs, soustrais leurs coordonnées une à une.',
  'vectors.step.multiple': 'Multiplie chaque coordonnée de {{vector}} par le nombre {{factor}}.',
  'vectors.step.between':
    'Pour le vecteur qui va de {{start}} à {{end}}, soustrais les coordonnées de l’origine à celles de l’extrémité.',
  'vectors.step.length':
    'Les composantes de {{vector}} sont perpendiculaires, donc le théorème de Pythagore donne sa norme.',
  'vectors.step.unitVector':
    'Divise chaque coordonnée de {{vector}} par sa norme. Tu obtiens un vecteur unitaire de même direction et de même sens.',
  'vectors.step.alongX':
    'Le vecteur est porté par l’axe des abscisses. Son angle se mesure dans le sens direct, à partir du demi-axe des x positifs.',
  'vectors.step.alongY':
    'Le vecteur est porté par l’axe des ordonnées. Son angle se mesure dans le sens direct, à partir du demi-axe des x positifs.',
  'vectors.step.directionUpRight':
    'La direction est donnée par l’angle avec le demi-axe des x positifs. Sa tangente est l’ordonnée du vecteur divisée par son abscisse.',
  'vectors.step.directionLeft':
    'La direction est donnée par l’angle avec le demi-axe des x positifs. Le vecteur pointe vers la gauche\u00a0: ajoute {{offset}} à l’arc tangente.',
  'vectors.step.directionDownRight':
    'La direction est donnée par l’angle avec le demi-axe des x positifs. Ici, l’arc tangente est négatif\u00a0: ajoute {{offset}}.',
  'vectors.step.horizontalComponent':
    'Le cosinus de l’angle indique quelle part de la norme est portée par l’axe des abscisses.',
  'vectors.step.verticalComponent':
    'Le sinus de l’angle indique quelle part de la norme est portée par l’axe des ordonnées.',
  'vectors.step.dotProduct':
    'Pour le produit scalaire, multiplie les coordonnées correspondantes, puis additionne les produits.',
  'vectors.step.perpendicular': 'Le produit scalaire est nul, donc les vecteurs sont orthogonaux.',
  'vectors.step.cosine':
    'Le produit scalaire divisé par le produit des normes est le cosinus de l’angle entre les vecteurs.',
  'vectors.step.arccosine': 'La fonction arc cosinus donne l’angle.',
  'vectors.step.projectionFactor':
    'Le projeté de {{first}} sur {{second}} est colinéaire à {{second}}. Le coefficient est le produit scalaire divisé par le carré de la norme de {{second}}.',
  'vectors.step.projection': 'Multiplie {{second}} par ce coefficient pour obtenir le projeté.',
  'vectors.step.determinant':
    'Écris le produit vectoriel sous forme de déterminant\u00a0: les vecteurs unitaires des axes, puis une ligne par vecteur.',
  'vectors.step.minor':
    'Cache la ligne et la colonne de {{unit}}. Le déterminant qui reste donne cette coordonnée.',
  'vectors.step.negatedMinor':
    'Cache la ligne et la colonne de {{unit}}. Les signes alternent, donc ce déterminant prend un signe moins.',
  'vectors.step.crossProduct':
    'Rassemble les trois coordonnées. Le résultat est orthogonal aux deux vecteurs.',
  'vectors.step.zeroCrossProduct':
    'Les trois coordonnées sont nulles, donc les vecteurs sont colinéaires.',
  'vectors.step.noUnitVector':
    'On ne peut pas diviser par une norme nulle, donc le vecteur nul n’a pas de vecteur unitaire.',
  'vectors.step.noDirection': 'Le vecteur nul ne pointe nulle part, donc il n’a pas de direction.',
  'vectors.step.noAngle':
    'Le vecteur nul n’a pas de direction, donc il ne forme pas d’angle avec un autre vecteur.',
  'vectors.step.noProjection':
    'Le vecteur nul n’a pas de direction, donc on ne peut rien projeter sur lui.',
};
