import type { planeFigures as english } from '../../en/geometry/planeFigures';
import type { Translation } from '../../types';

export const planeFigures: Translation<typeof english> = {
  'geometry.define.run':
    'Seja {{symbol}} a projeção do lado {{side}}: o trecho da base desse lado até o pé da altura. Ela é negativa se o lado se inclina para fora.',
  'geometry.define.axisPart':
    'Seja {{symbol}} a parte do eixo que vai da diagonal transversal até o vértice entre os lados {{side}}.',
  'geometry.why.perimeter': 'O perímetro é a soma de todos os lados.',
  'geometry.why.equalSidesPerimeter':
    'Todos os lados são iguais, então o perímetro é o número de lados vezes a medida de um deles.',
  'geometry.why.pairedSidesPerimeter': 'No perímetro, cada um dos dois lados aparece duas vezes.',
  'geometry.why.semiperimeter': 'O semiperímetro é a metade do perímetro do triângulo.',
  'geometry.why.angleSum': 'A soma dos ângulos de um triângulo é um ângulo raso.',
  'geometry.why.equalSides': 'Em um triângulo, lados iguais se opõem a ângulos iguais.',
  'geometry.why.lawOfSines':
    'Pela lei dos senos, cada lado dividido pelo seno do ângulo oposto dá o mesmo número.',
  'geometry.why.lawOfCosines': 'A lei dos cossenos relaciona os três lados com um ângulo.',
  'geometry.why.halfAngleLaw':
    'Escreva a lei dos cossenos com a metade do ângulo. Assim ela não perde precisão em um triângulo muito estreito.',
  'geometry.why.projections': 'Um lado é a soma das projeções dos outros dois sobre ele.',
  'geometry.why.equalHeights':
    'Dois triângulos retângulos têm a mesma altura, então o teorema de Pitágoras dá {{equation}}. Desenvolva os parênteses e simplifique.',
  'geometry.why.heron': 'A fórmula de Heron dá a área de um triângulo a partir dos três lados.',
  'geometry.why.triangleArea':
    'A área de um triângulo é a metade de um lado vezes a altura relativa a ele.',
  'geometry.why.triangleAreaBySine':
    'A área de um triângulo é a metade do produto de dois lados pelo seno do ângulo entre eles.',
  'geometry.why.heightBySine':
    'A altura é o cateto oposto ao ângulo em um triângulo retângulo cuja hipotenusa é um lado.',
  'geometry.why.triangleInradius':
    'A área de um triângulo é o raio da circunferência inscrita vezes o semiperímetro.',
  'geometry.why.triangleCircumradius':
    'O raio da circunferência circunscrita é o produto dos lados dividido pelo quádruplo da área.',
  'geometry.why.circumdiameter':
    'Um lado dividido pelo seno do ângulo oposto é o diâmetro da circunferência circunscrita.',
  'geometry.why.incenter': 'O centro da circunferência inscrita fica na bissetriz de cada ângulo.',
  'geometry.why.pythagoras':
    'Pelo teorema de Pitágoras, o quadrado da hipotenusa é a soma dos quadrados dos catetos.',
  'geometry.why.inversePythagoras':
    'Escrevendo a área de duas maneiras e usando o teorema de Pitágoras, você obtém esta relação para a altura.',
  'geometry.why.acuteAngles':
    'Os dois ângulos agudos de um triângulo retângulo somam um ângulo reto.',
  'geometry.why.sine': 'No triângulo retângulo, o seno é o cateto oposto sobre a hipotenusa.',
  'geometry.why.cosine':
    'No triângulo retângulo, o cosseno é o cateto adjacente sobre a hipotenusa.',
  'geometry.why.tangent':
    'No triângulo retângulo, a tangente é o cateto oposto sobre o cateto adjacente.',
  'geometry.why.cotangent':
    'No triângulo retângulo, a cotangente é o cateto adjacente sobre o cateto oposto.',
  'geometry.why.rightTriangleArea':
    'Um triângulo retângulo é a metade do retângulo construído sobre seus catetos.',
  'geometry.why.rightTriangleInradius':
    'A soma dos catetos é a hipotenusa mais o diâmetro da circunferência inscrita.',
  'geometry.why.rightTriangleCircumradius':
    'A hipotenusa é um diâmetro da circunferência circunscrita.',
  'geometry.why.isoscelesHeight':
    'A altura divide o triângulo em dois triângulos retângulos, cada um com metade da base.',
  'geometry.why.isoscelesCircumradius':
    'Um dos lados iguais e o diâmetro que passa pelo vértice formam um triângulo retângulo, semelhante ao que a altura determina.',
  'geometry.why.isoscelesInradius':
    'O raio traçado até um dos lados iguais determina um triângulo retângulo semelhante à metade do triângulo inteiro.',
  'geometry.why.halfEquilateralHypotenuse':
    'É a metade de um triângulo equilátero, então a hipotenusa é o dobro do cateto menor.',
  'geometry.why.halfEquilateralLeg':
    'O cateto maior é a altura de um triângulo equilátero cujo lado é o dobro do cateto menor.',
  'geometry.why.equilateralHeight':
    'A altura de um triângulo equilátero divide um lado ao meio, então sai do teorema de Pitágoras.',
  'geometry.why.equilateralArea':
    'A área de um triângulo equilátero é a metade do lado vezes a altura, o que dá esta fórmula.',
  'geometry.why.equilateralInradius':
    'A distância do centro de um triângulo equilátero a cada lado é um terço da altura.',
  'geometry.why.equilateralCircumradius':
    'A distância do centro de um triângulo equilátero a cada vértice é dois terços da altura.',
  'geometry.why.squareArea': 'A área de um quadrado é lado vezes lado.',
  'geometry.why.squareDiagonal':
    'A diagonal de um quadrado é a hipotenusa de um triângulo retângulo de catetos iguais.',
  'geometry.why.squareInradius':
    'A distância do centro de um quadrado a cada lado é a metade do lado.',
  'geometry.why.halfDiagonal': 'A distância do centro a cada vértice é a metade da diagonal.',
  'geometry.why.rectangleArea': 'A área de um retângulo é o comprimento vezes a largura.',
  'geometry.why.rectangleDiagonal':
    'A diagonal de um retângulo forma um triângulo retângulo com dois lados.',
  'geometry.why.adjacentAngles':
    'Os lados opostos são paralelos, então dois ângulos consecutivos são suplementares.',
  'geometry.why.parallelogramArea': 'A área é um lado vezes a altura relativa a ele.',
  'geometry.why.doubleTriangleArea':
    'Uma diagonal divide a figura em dois triângulos congruentes, então a área é o produto de dois lados pelo seno do ângulo entre eles.',
  'geometry.why.diagonalByCosines':
    'A diagonal forma um triângulo com dois lados, então vale a lei dos cossenos.',
  'geometry.why.parallelogramRun':
    'O lado oblíquo, a altura e a projeção desse lado sobre a base formam um triângulo retângulo.',
  'geometry.why.parallelogramLaw':
    'A soma dos quadrados das duas diagonais é a soma dos quadrados dos quatro lados.',
  'geometry.why.areaByDiagonals':
    'As diagonais são perpendiculares, então a área é a metade do produto delas.',
  'geometry.why.rhombusDiagonals':
    'As diagonais se cortam ao meio em ângulo reto, então suas metades formam um triângulo retângulo com um lado.',
  'geometry.why.rhombusHalfAngle':
    'As diagonais dividem os ângulos ao meio e repartem o losango em quatro triângulos retângulos.',
  'geometry.why.rhombusInradius':
    'A circunferência inscrita toca dois lados opostos, então seu diâmetro é a altura.',
  'geometry.why.quadrilateralAngleSum':
    'A soma dos ângulos de um quadrilátero é uma volta completa.',
  'geometry.why.kiteAxis': 'A diagonal transversal divide o eixo em duas partes.',
  'geometry.why.kiteTriangle':
    'Um lado, metade da diagonal transversal e uma parte do eixo formam um triângulo retângulo.',
  'geometry.why.kiteHalfAngle': 'O eixo divide ao meio o ângulo e a diagonal transversal.',
  'geometry.why.trapezoidArea': 'A área de um trapézio é a média das bases vezes a altura.',
  'geometry.why.midline': 'A base média é a média das duas bases.',
  'geometry.why.perimeterByMidline': 'No perímetro, as duas bases somam o dobro da base média.',
  'geometry.why.trapezoidBase':
    'A diferença das bases é a soma das projeções dos lados não paralelos. Uma projeção é negativa se o lado se inclina para fora.',
  'geometry.why.trapezoidLeg':
    'Um lado oblíquo, a altura e a projeção desse lado sobre a base formam um triângulo retângulo.',
  'geometry.why.diagonalByHeight':
    'Uma diagonal é a hipotenusa de um triângulo retângulo cujos catetos são a altura e um trecho ao longo da base.',
  'geometry.why.rightTrapezoidLeg':
    'O lado oblíquo, a altura e a diferença das bases formam um triângulo retângulo.',
  'geometry.why.isoscelesTrapezoidLeg':
    'Um lado oblíquo, a altura e metade da diferença das bases formam um triângulo retângulo.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'Uma diagonal forma um triângulo retângulo com a altura e um trecho da base igual à base média.',
  'geometry.why.polygonArea':
    'Um polígono regular é formado por triângulos congruentes que se encontram no centro, um para cada lado.',
  'geometry.why.polygonRadii':
    'O apótema (raio da inscrita), o raio da circunscrita e metade do lado formam um triângulo retângulo, com metade do ângulo central no centro.',
  'geometry.why.interiorAngle':
    'Um polígono se divide em tantos triângulos quantos são seus lados, menos dois, e a soma dos ângulos se reparte igualmente entre os vértices.',
  'geometry.why.evenDiagonal': 'Com um número par de lados, a diagonal maior passa pelo centro.',
  'geometry.why.oddDiagonal':
    'Com um número ímpar de lados, a diagonal maior vai de um vértice a um extremo do lado oposto.',
  'geometry.why.triangleDiagonal':
    'Um triângulo não tem diagonais, então a maior distância entre seus vértices é um lado.',
  'geometry.why.pentagonDiagonal':
    'A diagonal e o lado de um pentágono regular estão na razão áurea.',
  'geometry.why.hexagonArea': 'Um hexágono regular é formado por seis triângulos equiláteros.',
  'geometry.why.hexagonInradius':
    'A distância do centro de um hexágono regular a um lado, o apótema, é a altura de um triângulo equilátero.',
  'geometry.why.hexagonCircumradius':
    'A distância do centro de um hexágono regular a um vértice é igual ao lado.',
  'geometry.why.diameter': 'O diâmetro é o dobro do raio.',
  'geometry.why.circleArea': 'A área de um círculo é pi vezes o raio ao quadrado.',
  'geometry.why.circumference':
    'O comprimento da circunferência é pi vezes o diâmetro, que mede dois raios.',
  'geometry.why.arc':
    'O arco está para a circunferência assim como seu ângulo está para uma volta completa.',
  'geometry.why.sectorArea':
    'A área do setor está para a do círculo assim como seu ângulo está para uma volta completa.',
  'geometry.why.sectorAreaByArc': 'A área de um setor é a metade do arco vezes o raio.',
  'geometry.why.sectorPerimeter': 'O setor é limitado por dois raios e pelo arco.',
  'geometry.why.chord': 'A bissetriz do ângulo corta a corda ao meio, em ângulo reto.',
  'geometry.why.segmentArea':
    'A diferença entre o segmento circular e o setor é o triângulo formado pela corda e pelo centro.',
  'geometry.why.ellipseArea':
    'Uma elipse é um círculo esticado, então na área os dois semieixos substituem o raio.',
  'geometry.why.ellipseFocus':
    'A distância de um foco a um extremo do eixo menor é igual ao semieixo maior, o que forma um triângulo retângulo.',
  'geometry.why.eccentricity':
    'A excentricidade é a distância do centro a um foco dividida pelo semieixo maior.',
  'geometry.why.ellipseFlatness':
    'O perímetro de uma elipse não tem fórmula simples. Ele vem de uma série que depende desta medida de achatamento.',
  'geometry.why.ellipseSeries': 'Some a série numericamente, com toda a precisão.',
  'geometry.why.ellipsePerimeter':
    'O perímetro é o do círculo cujo raio é a média dos semieixos, vezes a soma da série.',
  'geometry.why.ringWidth': 'A largura é a diferença entre os dois raios.',
  'geometry.why.ringArea': 'A coroa é o círculo externo menos o interno.',
  'geometry.why.ringPerimeter': 'A coroa é limitada pela circunferência externa e pela interna.',
  'geometry.why.ringSectorArea':
    'O setor está para a coroa assim como seu ângulo está para uma volta completa.',
  'geometry.why.similarArcs':
    'Os dois arcos têm o mesmo ângulo, então são proporcionais aos raios.',
  'geometry.why.ringSectorPerimeter': 'A figura é limitada por dois arcos e dois segmentos.',
  'geometry.why.ringSectorAreaByArcs':
    'Como no trapézio, a área é a média dos dois arcos vezes a largura.',
  'geometry.why.interceptTheorem':
    'Retas paralelas determinam segmentos proporcionais nos dois lados de um ângulo.',
  'geometry.why.thalesCircle':
    'As cordas que ligam um ponto da circunferência aos extremos de um diâmetro formam um ângulo reto, então vale o teorema de Pitágoras.',
};
