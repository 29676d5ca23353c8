import type { solids as english } from '../../en/geometry/solids';
import type { Translation } from '../../types';

export const solids: Translation<typeof english> = {
  'geometry.define.baseInradius': 'Soit {{symbol}} la distance du centre de la base à un côté.',
  'geometry.define.baseCircumradius':
    'Soit {{symbol}} la distance du centre de la base à un sommet.',
  'geometry.define.cutOffset':
    'Soit {{symbol}} la distance du centre de la sphère à la section de rayon {{side}}. Elle est négative si la section est sous le centre.',
  'geometry.define.meanRadius': 'Soit {{symbol}} la moyenne des deux rayons.',
  'geometry.define.radiusDifference': 'Soit {{symbol}} la différence des deux rayons.',
  'geometry.why.circularBase': 'La base est un disque.',
  'geometry.why.surfaceWithOneBase':
    'L’aire totale est la somme de l’aire de la base et de l’aire latérale.',
  'geometry.why.surfaceWithTwoBases':
    'L’aire totale est la somme des aires des deux bases et de l’aire latérale.',
  'geometry.why.sphereVolume': 'Une boule occupe les deux tiers du cylindre qui l’entoure.',
  'geometry.why.sphereSurface':
    'L’aire d’une sphère vaut quatre fois celle d’un disque de même rayon.',
  'geometry.why.cylinderLateral':
    'La surface latérale se déroule en un rectangle, aussi long que la circonférence et aussi haut que le cylindre.',
  'geometry.why.coneTriangle':
    'Le rayon, la hauteur et la génératrice forment un triangle rectangle.',
  'geometry.why.coneVolume': 'Un cône occupe un tiers du cylindre qui l’entoure.',
  'geometry.why.coneLateral':
    'La surface latérale se déroule en un secteur dont le rayon est la génératrice et dont l’arc est la circonférence de la base.',
  'geometry.why.frustumSlant':
    'La différence des rayons, la hauteur et la génératrice forment un triangle rectangle.',
  'geometry.why.frustumVolume':
    'Un tronc de cône est un cône privé de sa pointe. La différence de leurs volumes donne cette formule.',
  'geometry.why.frustumLateral':
    'L’aire latérale est la moyenne des deux circonférences multipliée par la génératrice.',
  'geometry.why.frustumMeanRadius': 'Le rayon moyen est à mi-chemin entre les deux rayons.',
  'geometry.why.frustumRadiusDifference':
    'Cherche de combien le rayon inférieur dépasse le rayon supérieur.',
  'geometry.why.frustumByMeanRadius':
    'Écris la formule avec la moyenne et la différence des deux rayons.',
  'geometry.why.ellipticBarrel':
    'Avec un profil en arc d’ellipse, la section du milieu compte deux fois plus que celle du fond.',
  'geometry.why.parabolicBarrel':
    'Avec un profil en arc de parabole, la somme des sections circulaires donne cette formule.',
  'geometry.why.capTriangle':
    'Le rayon de la sphère, le rayon de la calotte et la distance du centre à la section forment un triangle rectangle.',
  'geometry.why.capOffset':
    'La distance du centre à la section est le rayon moins la hauteur. Elle est comptée négativement si la calotte contient le centre.',
  'geometry.why.capChords':
    'La section partage un diamètre en deux parties dont le produit est le carré du rayon de la calotte.',
  'geometry.why.capSphereRadius':
    'Le rayon de la sphère est l’hypoténuse, et celui de la calotte un côté de l’angle droit. Développe l’égalité de Pythagore pour obtenir ceci.',
  'geometry.why.capVolume':
    'Une calotte est un secteur sphérique privé de son cône. La différence de leurs volumes donne cette formule.',
  'geometry.why.zoneArea':
    'Une bande de sphère a la même aire qu’une bande de même hauteur sur le cylindre qui l’entoure.',
  'geometry.why.sphericalSectorVolume':
    'Comme pour un cône, le volume est le tiers de l’aire courbe de la calotte multiplié par le rayon.',
  'geometry.why.sphericalSectorSurface':
    'L’aire totale est la somme de l’aire courbe de la calotte et de l’aire latérale du cône.',
  'geometry.why.wedgeVolume':
    'Le volume de l’onglet est proportionnel à son angle\u00a0: un tour complet donne la boule entière.',
  'geometry.why.luneArea':
    'L’aire de la face courbe est proportionnelle à son angle\u00a0: un tour complet donne la sphère entière.',
  'geometry.why.wedgeSurface':
    'Les deux faces planes sont des demi-disques\u00a0: ensemble, elles ajoutent un disque entier.',
  'geometry.why.sphericalSegmentVolume':
    'Un segment sphérique est la différence de deux calottes. La différence de leurs volumes donne cette formule.',
  'geometry.why.sphericalSegmentByBases':
    'Le volume est la moyenne des deux bases multipliée par la hauteur, plus une boule dont le diamètre est la hauteur.',
  'geometry.why.sphericalSegmentHeight': 'La hauteur est la distance entre les deux sections.',
  'geometry.why.sphericalSegmentOffset':
    'Les deux bords sont sur une même sphère. Compare leurs égalités de Pythagore pour obtenir la distance du centre à la section supérieure.',
  'geometry.why.sphereCut':
    'Le rayon de la sphère, le rayon supérieur et la distance du centre à la section supérieure forment un triangle rectangle.',
  'geometry.why.sphereCutSigned':
    'Le rayon de la sphère, le rayon inférieur et la distance du centre à la section inférieure forment un triangle rectangle. Au-dessous du centre, cette distance est comptée négativement.',
  'geometry.why.prismVolume': 'Le volume est l’aire de la base multipliée par la hauteur.',
  'geometry.why.prismLateral':
    'Les faces latérales se déplient en un rectangle, aussi long que le périmètre de la base et aussi haut que le prisme.',
  'geometry.why.boxVolume':
    'Le volume est le produit de la longueur, de la largeur et de la hauteur.',
  'geometry.why.cuboidSurface': 'Un pavé droit a trois paires de faces rectangulaires identiques.',
  'geometry.why.cuboidDiagonal':
    'Utilise deux fois le théorème de Pythagore\u00a0: d’abord dans la base, puis avec la hauteur.',
  'geometry.why.cuboidEdgeSum':
    'Le demi-périmètre de la base est la somme de ses deux arêtes. Le carré de cette somme est le carré de la diagonale de la base plus le double de l’aire de la base.',
  'geometry.why.cubeSurface': 'Un cube a six faces carrées identiques.',
  'geometry.why.cubeInsphere':
    'La sphère inscrite touche des faces opposées, donc son diamètre est égal à l’arête.',
  'geometry.why.spaceDiagonal':
    'La diagonale du solide forme un triangle rectangle avec la diagonale de la base et la hauteur.',
  'geometry.why.pyramidVolume':
    'Une pyramide occupe un tiers du prisme de même base et de même hauteur.',
  'geometry.why.pyramidLateral':
    'Les faces latérales sont des triangles égaux, un sur chaque côté de la base.',
  'geometry.why.pyramidFaceHeight':
    'L’apothème (la hauteur d’une face) forme un triangle rectangle avec la hauteur et la distance du centre de la base à un côté.',
  'geometry.why.pyramidEdge':
    'Une arête latérale forme un triangle rectangle avec la hauteur et la distance du centre de la base à l’un de ses sommets.',
  'geometry.why.pyramidFace':
    'Dans une face latérale, l’arête latérale forme un triangle rectangle avec l’apothème et la moitié d’un côté de la base.',
  'geometry.why.tetrahedronSurface': 'La surface est formée de quatre triangles équilatéraux.',
  'geometry.why.tetrahedronCenter':
    'Le centre est sur la hauteur, au quart de celle-ci en partant de la base.',
};
