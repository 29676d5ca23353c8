import type { solids as english } from '../../en/geometry/solids';
import type { Translation } from '../../types';

export const solids: Translation<typeof english> = {
  'geometry.define.baseInradius': 'Sea {{symbol}} la distancia del centro de la base a un lado.',
  'geometry.define.baseCircumradius':
    'Sea {{symbol}} la distancia del centro de la base a un vértice.',
  'geometry.define.cutOffset':
    'Sea {{symbol}} la distancia del centro de la esfera al corte de radio {{side}}. Es negativa si el corte queda por debajo del centro.',
  'geometry.define.meanRadius': 'Sea {{symbol}} la media de los dos radios.',
  'geometry.define.radiusDifference': 'Sea {{symbol}} la diferencia de los dos radios.',
  'geometry.why.circularBase': 'La base es un círculo.',
  'geometry.why.surfaceWithOneBase': 'El área total es el área de la base más el área lateral.',
  'geometry.why.surfaceWithTwoBases':
    'El área total es el área de las dos bases más el área lateral.',
  'geometry.why.sphereVolume': 'Una esfera ocupa dos tercios del cilindro que la rodea.',
  'geometry.why.sphereSurface':
    'El área de una esfera es cuatro veces la de un círculo del mismo radio.',
  'geometry.why.cylinderLateral':
    'La superficie lateral se desarrolla en un rectángulo tan largo como la circunferencia y tan alto como el cilindro.',
  'geometry.why.coneTriangle':
    'El radio, la altura y la generatriz forman un triángulo rectángulo.',
  'geometry.why.coneVolume': 'Un cono ocupa un tercio del cilindro que lo rodea.',
  'geometry.why.coneLateral':
    'La superficie lateral se desarrolla en un sector cuyo radio es la generatriz y cuyo arco es la circunferencia de la base.',
  'geometry.why.frustumSlant':
    'La diferencia de los radios, la altura y la generatriz forman un triángulo rectángulo.',
  'geometry.why.frustumVolume':
    'Un tronco de cono es un cono sin su punta. Al restar sus volúmenes se obtiene esta fórmula.',
  'geometry.why.frustumLateral':
    'El área lateral es la semisuma de las dos circunferencias por la generatriz.',
  'geometry.why.frustumMeanRadius': 'El radio medio está a medio camino entre los dos radios.',
  'geometry.why.frustumRadiusDifference':
    'Halla cuánto más largo es el radio inferior que el superior.',
  'geometry.why.frustumByMeanRadius':
    'Escribe la fórmula con la media y la diferencia de los dos radios.',
  'geometry.why.ellipticBarrel':
    'Con duelas en forma de elipse, la sección central cuenta el doble que la del extremo.',
  'geometry.why.parabolicBarrel':
    'Con duelas en forma de parábola, al sumar las secciones circulares se obtiene esta fórmula.',
  'geometry.why.capTriangle':
    'El radio de la esfera, el radio del casquete y la distancia del centro a la sección forman un triángulo rectángulo.',
  'geometry.why.capOffset':
    'La distancia del centro a la sección es el radio menos la altura. Se toma negativa si el casquete contiene el centro.',
  'geometry.why.capChords':
    'La sección divide un diámetro en dos partes cuyo producto es el cuadrado del radio del casquete.',
  'geometry.why.capSphereRadius':
    'El radio de la esfera es la hipotenusa, y el del casquete, un cateto. Al desarrollar el teorema de Pitágoras se obtiene esto.',
  'geometry.why.capVolume':
    'Un casquete es un sector esférico sin su cono. Al restar sus volúmenes se obtiene esta fórmula.',
  'geometry.why.zoneArea':
    'Una franja de una esfera tiene la misma área que una franja de igual altura del cilindro que la rodea.',
  'geometry.why.sphericalSectorVolume':
    'Como en un cono, el volumen es un tercio del área curva del casquete por el radio.',
  'geometry.why.sphericalSectorSurface':
    'El área total es el área curva del casquete más el área lateral del cono.',
  'geometry.why.wedgeVolume': 'La cuña es a la esfera lo que su ángulo es a una vuelta completa.',
  'geometry.why.luneArea':
    'La cara curva es a la superficie de la esfera lo que su ángulo es a una vuelta completa.',
  'geometry.why.wedgeSurface':
    'Las dos caras planas son semicírculos, así que juntas añaden un círculo completo.',
  'geometry.why.sphericalSegmentVolume':
    'Un segmento esférico es la diferencia de dos casquetes. Al restar sus volúmenes se obtiene esta fórmula.',
  'geometry.why.sphericalSegmentByBases':
    'El volumen es la media de las dos bases por la altura, más una esfera cuyo diámetro es la altura.',
  'geometry.why.sphericalSegmentHeight': 'La altura es la distancia entre las dos secciones.',
  'geometry.why.sphericalSegmentOffset':
    'Los dos bordes están en una misma esfera. Al aplicar el teorema de Pitágoras a cada uno y comparar, se obtiene la distancia del centro a la sección superior.',
  'geometry.why.sphereCut':
    'El radio de la esfera, el radio superior y la distancia del centro a la sección superior forman un triángulo rectángulo.',
  'geometry.why.sphereCutSigned':
    'El radio de la esfera, el radio inferior y la distancia del centro a la sección inferior forman un triángulo rectángulo. Por debajo del centro, esa distancia se toma negativa.',
  'geometry.why.prismVolume': 'El volumen es el área de la base por la altura.',
  'geometry.why.prismLateral':
    'Las caras laterales se desarrollan en un rectángulo tan largo como el perímetro de la base y tan alto como el prisma.',
  'geometry.why.boxVolume': 'El volumen es largo por ancho por alto.',
  'geometry.why.cuboidSurface': 'Un ortoedro tiene tres pares de caras rectangulares iguales.',
  'geometry.why.cuboidDiagonal':
    'Aplica dos veces el teorema de Pitágoras: primero en la base y después con la altura.',
  'geometry.why.cuboidEdgeSum':
    'La mitad del perímetro de la base es la suma de sus dos aristas. El cuadrado de esa suma es el cuadrado de la diagonal de la base más el doble del área de la base.',
  'geometry.why.cubeSurface': 'Un cubo tiene seis caras cuadradas iguales.',
  'geometry.why.cubeInsphere':
    'La esfera inscrita toca caras opuestas, así que su diámetro es igual a la arista.',
  'geometry.why.spaceDiagonal':
    'La diagonal del cuerpo forma un triángulo rectángulo con la diagonal de la base y la altura.',
  'geometry.why.pyramidVolume': 'Una pirámide ocupa un tercio del prisma de igual base y altura.',
  'geometry.why.pyramidLateral':
    'Las caras laterales son triángulos iguales, uno sobre cada arista de la base.',
  'geometry.why.pyramidFaceHeight':
    'La altura de la cara (la apotema de la pirámide) forma un triángulo rectángulo con la altura y la apotema de la base.',
  'geometry.why.pyramidEdge':
    'Una arista lateral forma un triángulo rectángulo con la altura y la distancia del centro de la base a uno de sus vértices.',
  'geometry.why.pyramidFace':
    'En una cara lateral, la arista lateral forma un triángulo rectángulo con la altura de la cara y media arista de la base.',
  'geometry.why.tetrahedronSurface':
    'La superficie está formada por cuatro triángulos equiláteros.',
  'geometry.why.tetrahedronCenter':
    'El centro está sobre la altura, a un cuarto del camino de la base al vértice.',
};
