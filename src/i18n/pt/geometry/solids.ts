import type { solids as english } from '../../en/geometry/solids';
import type { Translation } from '../../types';

export const solids: Translation<typeof english> = {
  'geometry.define.baseInradius': 'Seja {{symbol}} a distância do centro da base a um lado.',
  'geometry.define.baseCircumradius': 'Seja {{symbol}} a distância do centro da base a um vértice.',
  'geometry.define.cutOffset':
    'Seja {{symbol}} a distância do centro da esfera ao corte de raio {{side}}. Ela é negativa se o corte fica abaixo do centro.',
  'geometry.define.meanRadius': 'Seja {{symbol}} a média dos dois raios.',
  'geometry.define.radiusDifference': 'Seja {{symbol}} a diferença dos dois raios.',
  'geometry.why.circularBase': 'A base é um círculo.',
  'geometry.why.surfaceWithOneBase': 'A área total é a área da base mais a área lateral.',
  'geometry.why.surfaceWithTwoBases': 'A área total é a área das duas bases mais a área lateral.',
  'geometry.why.sphereVolume': 'Uma esfera ocupa dois terços do cilindro que a envolve.',
  'geometry.why.sphereSurface':
    'A área de uma esfera é quatro vezes a de um círculo de mesmo raio.',
  'geometry.why.cylinderLateral':
    'Planificada, a superfície lateral é um retângulo com o comprimento da circunferência e a altura do cilindro.',
  'geometry.why.coneTriangle': 'O raio, a altura e a geratriz formam um triângulo retângulo.',
  'geometry.why.coneVolume': 'Um cone ocupa um terço do cilindro que o envolve.',
  'geometry.why.coneLateral':
    'Planificada, a superfície lateral é um setor cujo raio é a geratriz e cujo arco é a circunferência da base.',
  'geometry.why.frustumSlant':
    'A diferença dos raios, a altura e a geratriz formam um triângulo retângulo.',
  'geometry.why.frustumVolume':
    'Um tronco de cone é um cone sem a ponta. Subtraindo os volumes, você obtém esta fórmula.',
  'geometry.why.frustumLateral':
    'A área lateral é a média das duas circunferências vezes a geratriz.',
  'geometry.why.frustumMeanRadius': 'O raio médio fica a meio caminho entre os dois raios.',
  'geometry.why.frustumRadiusDifference': 'Calcule quanto o raio inferior é maior que o superior.',
  'geometry.why.frustumByMeanRadius': 'Escreva a fórmula com a média e a diferença dos dois raios.',
  'geometry.why.ellipticBarrel':
    'Com aduelas (as tábuas) em forma de elipse, a seção do meio conta o dobro da seção da ponta.',
  'geometry.why.parabolicBarrel':
    'Com aduelas (as tábuas) em forma de parábola, a soma das seções circulares dá esta fórmula.',
  'geometry.why.capTriangle':
    'O raio da esfera, o raio da calota e a distância do centro à seção formam um triângulo retângulo.',
  'geometry.why.capOffset':
    'A distância do centro à seção é o raio menos a altura. Ela conta como negativa se a calota contém o centro.',
  'geometry.why.capChords':
    'A seção divide um diâmetro em duas partes cujo produto é o quadrado do raio da calota.',
  'geometry.why.capSphereRadius':
    'O raio da esfera é a hipotenusa, e o da calota é um cateto. Desenvolvendo o teorema de Pitágoras, você obtém isto.',
  'geometry.why.capVolume':
    'Uma calota é um setor esférico sem o cone. Subtraindo os volumes, você obtém esta fórmula.',
  'geometry.why.zoneArea':
    'Uma faixa da esfera tem a mesma área que uma faixa de mesma altura do cilindro que a envolve.',
  'geometry.why.sphericalSectorVolume':
    'Como no cone, o volume é um terço da área curva da calota vezes o raio.',
  'geometry.why.sphericalSectorSurface':
    'A área total é a área curva da calota mais a área lateral do cone.',
  'geometry.why.wedgeVolume':
    'A cunha está para a esfera assim como seu ângulo está para uma volta completa.',
  'geometry.why.luneArea':
    'A face curva está para a superfície da esfera assim como seu ângulo está para uma volta completa.',
  'geometry.why.wedgeSurface':
    'As duas faces planas são semicírculos, então juntas acrescentam um círculo inteiro.',
  'geometry.why.sphericalSegmentVolume':
    'Um segmento esférico é a diferença de duas calotas. Subtraindo os volumes, você obtém esta fórmula.',
  'geometry.why.sphericalSegmentByBases':
    'O volume é a média das duas bases vezes a altura, mais uma esfera cujo diâmetro é a altura.',
  'geometry.why.sphericalSegmentHeight': 'A altura é a distância entre as duas seções.',
  'geometry.why.sphericalSegmentOffset':
    'As duas bordas estão na mesma esfera. Aplicando o teorema de Pitágoras a cada uma e comparando, você obtém a distância do centro à seção superior.',
  'geometry.why.sphereCut':
    'O raio da esfera, o raio superior e a distância do centro à seção superior formam um triângulo retângulo.',
  'geometry.why.sphereCutSigned':
    'O raio da esfera, o raio inferior e a distância do centro à seção inferior formam um triângulo retângulo. Abaixo do centro, essa distância conta como negativa.',
  'geometry.why.prismVolume': 'O volume é a área da base vezes a altura.',
  'geometry.why.prismLateral':
    'Planificadas, as faces laterais formam um retângulo cujos lados são o perímetro da base e a altura do prisma.',
  'geometry.why.boxVolume': 'O volume é comprimento vezes largura vezes altura.',
  'geometry.why.cuboidSurface':
    'Um paralelepípedo tem três pares de faces retangulares congruentes.',
  'geometry.why.cuboidDiagonal':
    'Use o teorema de Pitágoras duas vezes: primeiro na base, depois com a altura.',
  'geometry.why.cuboidEdgeSum':
    'Metade do perímetro da base é a soma das suas duas arestas. O quadrado dessa soma é o quadrado da diagonal da base mais o dobro da área da base.',
  'geometry.why.cubeSurface': 'Um cubo tem seis faces quadradas congruentes.',
  'geometry.why.cubeInsphere':
    'A esfera inscrita toca faces opostas, então seu diâmetro é igual à aresta.',
  'geometry.why.spaceDiagonal':
    'A diagonal do sólido forma um triângulo retângulo com a diagonal da base e a altura.',
  'geometry.why.pyramidVolume':
    'Uma pirâmide ocupa um terço do prisma de mesma base e mesma altura.',
  'geometry.why.pyramidLateral':
    'As faces laterais são triângulos congruentes, um sobre cada aresta da base.',
  'geometry.why.pyramidFaceHeight':
    'A altura da face (o apótema da pirâmide) forma um triângulo retângulo com a altura e o apótema da base.',
  'geometry.why.pyramidEdge':
    'Uma aresta lateral forma um triângulo retângulo com a altura e a distância do centro da base a um dos vértices dela.',
  'geometry.why.pyramidFace':
    'Em uma face lateral, a aresta lateral forma um triângulo retângulo com a altura da face e metade da aresta da base.',
  'geometry.why.tetrahedronSurface': 'A superfície é formada por quatro triângulos equiláteros.',
  'geometry.why.tetrahedronCenter':
    'O centro fica sobre a altura, a um quarto do caminho da base ao vértice.',
};
