import type { rules as english } from '../../en/geometry/rules';
import type { Translation } from '../../types';

export const rules: Translation<typeof english> = {
  'geometry.rule.triangleInequality': 'Estas medidas não formam um triângulo.',
  'geometry.rule.angleSum':
    'A soma de dois ângulos de um triângulo deve ser menor que um ângulo raso.',
  'geometry.rule.oppositeSideTooShort':
    'Nenhum triângulo tem estes valores: o lado oposto ao ângulo conhecido é curto demais.',
  'geometry.rule.hypotenuse': 'A hipotenusa deve ser maior que cada cateto.',
  'geometry.rule.perimeterTooShort': 'O perímetro é pequeno demais para as outras medidas.',
  'geometry.rule.heightOverSide':
    'Uma altura não pode ser maior que um lado que parte do mesmo vértice.',
  'geometry.rule.heightOverLeg': 'A altura relativa à hipotenusa deve ser menor que cada cateto.',
  'geometry.rule.heightOverHypotenuse':
    'A altura relativa à hipotenusa mede no máximo a metade dela, e estes valores exigem mais.',
  'geometry.rule.heightOverSlantedSide': 'A altura deve ser menor que o lado oblíquo.',
  'geometry.rule.heightOverDiagonal': 'A altura deve ser menor que cada diagonal.',
  'geometry.rule.sideOverDiameter':
    'Um lado não pode ser maior que o diâmetro da circunferência circunscrita.',
  'geometry.rule.inradiusTooLarge':
    'Em um triângulo, o raio da circunferência inscrita é no máximo a metade do raio da circunscrita.',
  'geometry.rule.diagonalOverSide':
    'A diagonal de um retângulo deve ser maior que cada um dos lados.',
  'geometry.rule.diagonalTriangle': 'Esta diagonal não forma um triângulo com os dois lados.',
  'geometry.rule.areaOverSquare':
    'A área é grande demais. Nem um quadrado com o outro dado chega a tanto.',
  'geometry.rule.areaOverEquilateral':
    'A área do triângulo é grande demais. Nem um triângulo equilátero com esse perímetro chega a tanto.',
  'geometry.rule.concaveKite':
    'Com estes valores, as diagonais não se cruzam dentro da figura, então ela não é uma pipa.',
  'geometry.rule.basesOfParallelogram':
    'As bases de um trapézio devem ser diferentes. Se forem iguais, use “Paralelogramo”.',
  'geometry.rule.basesOfRectangle':
    'As bases de um trapézio devem ser diferentes. Se forem iguais, use “Retângulo”.',
  'geometry.rule.rightAngleOfRectangle':
    'Se este ângulo é reto, as bases são iguais, então é um retângulo, e não um trapézio.',
  'geometry.rule.baseAngleKind':
    'O ângulo deve ser agudo na base maior e obtuso na menor. Tente trocar as bases.',
  'geometry.rule.legsTooShort':
    'Os lados não paralelos são curtos demais para cobrir a diferença entre as bases.',
  'geometry.rule.legsTooUnequal':
    'A diferença entre os lados não paralelos deve ser menor que a diferença entre as bases; senão, eles não as ligam.',
  'geometry.rule.sideCount': 'Um polígono tem pelo menos 3 lados.',
  'geometry.rule.arcOverCircle': 'O arco deve ser menor que a circunferência inteira.',
  'geometry.rule.chordOverDiameter': 'Uma corda não pode ser maior que o diâmetro.',
  'geometry.rule.chordUnderDiameter': 'A corda deve ser menor que o diâmetro.',
  'geometry.rule.chordOverArc': 'A corda deve ser menor que seu arco.',
  'geometry.rule.partOverWhole':
    'A área ou o volume é grande demais para uma parte de uma figura com este raio.',
  'geometry.rule.eccentricity': 'A excentricidade de uma elipse deve ser menor que 1.',
  'geometry.rule.innerRadius': 'O raio interno deve ser menor que o externo.',
  'geometry.rule.innerArc': 'O arco interno deve ser menor que o externo.',
  'geometry.rule.ringWidth': 'A largura deve ser menor que o raio externo.',
  'geometry.rule.surfaceTooSmall': 'A área total deve ser maior que o dobro da área da base.',
  'geometry.rule.lateralOverSurface': 'A área total deve ser maior que a área lateral.',
  'geometry.rule.lateralUnderBase': 'A área lateral deve ser maior que a da base que ela cobre.',
  'geometry.rule.slantOverRadius': 'A geratriz deve ser maior que o raio.',
  'geometry.rule.slantOverHeight': 'A geratriz deve ser maior que a altura.',
  'geometry.rule.slantOverRadii': 'A geratriz deve ser maior que a diferença dos raios.',
  'geometry.rule.radiiOfCylinder': 'Com raios iguais, é um cilindro; use “Cilindro”.',
  'geometry.rule.topRadius': 'O raio superior deve ser menor que o inferior.',
  'geometry.rule.topRadiusOfSegment':
    'O raio superior não pode ser maior que o inferior. Troque um pelo outro.',
  'geometry.rule.barrelDiameters': 'Um barril não pode ser mais largo nas pontas do que no meio.',
  'geometry.rule.heightOverSphere': 'A altura não pode ser maior que o diâmetro da esfera.',
  'geometry.rule.radiusOverSphere': 'O raio de uma seção é grande demais para esta esfera.',
  'geometry.rule.spaceDiagonal':
    'A diagonal do sólido deve ser maior que a diagonal da base e que a altura.',
  'geometry.rule.facesTooShort':
    'A altura das faces é pequena demais para que elas se encontrem acima desta base.',
  'geometry.rule.edgesTooShort':
    'As arestas laterais são curtas demais para se encontrarem acima desta base.',
  'geometry.rule.pyramidLengths':
    'A altura deve ser menor que a altura da face, e as duas devem ser menores que a aresta lateral.',
};
