import type { rules as english } from '../../en/geometry/rules';
import type { Translation } from '../../types';

export const rules: Translation<typeof english> = {
  'geometry.rule.triangleInequality': 'Con estas longitudes no se puede formar un triángulo.',
  'geometry.rule.angleSum': 'Dos ángulos de un triángulo deben sumar menos que un ángulo llano.',
  'geometry.rule.oppositeSideTooShort':
    'Ningún triángulo tiene estos valores: el lado opuesto al ángulo conocido es demasiado corto.',
  'geometry.rule.hypotenuse': 'La hipotenusa debe ser mayor que cada cateto.',
  'geometry.rule.perimeterTooShort': 'El perímetro es demasiado pequeño para las demás longitudes.',
  'geometry.rule.heightOverSide':
    'Una altura no puede ser mayor que un lado que sale de su mismo vértice.',
  'geometry.rule.heightOverLeg': 'La altura sobre la hipotenusa debe ser menor que cada cateto.',
  'geometry.rule.heightOverHypotenuse':
    'La altura sobre la hipotenusa mide como máximo la mitad de esta, y estos valores exigen más.',
  'geometry.rule.heightOverSlantedSide': 'La altura debe ser menor que el lado oblicuo.',
  'geometry.rule.heightOverDiagonal': 'La altura debe ser menor que cada diagonal.',
  'geometry.rule.sideOverDiameter':
    'Un lado no puede ser mayor que el diámetro de la circunferencia circunscrita.',
  'geometry.rule.inradiusTooLarge':
    'El inradio de un triángulo mide como máximo la mitad de su circunradio.',
  'geometry.rule.diagonalOverSide':
    'La diagonal de un rectángulo debe ser mayor que cada uno de sus lados.',
  'geometry.rule.diagonalTriangle': 'Esta diagonal no puede formar un triángulo con los dos lados.',
  'geometry.rule.areaOverSquare':
    'El área es demasiado grande. Ni siquiera un cuadrado con el otro dato la alcanza.',
  'geometry.rule.areaOverEquilateral':
    'El área del triángulo es demasiado grande. Ni siquiera un triángulo equilátero con ese perímetro la alcanza.',
  'geometry.rule.concaveKite':
    'Con estos valores las diagonales no se cortan dentro de la figura, así que no es un deltoide convexo.',
  'geometry.rule.basesOfParallelogram':
    'Las bases de un trapecio deben ser distintas. Si son iguales, usa «Paralelogramo».',
  'geometry.rule.basesOfRectangle':
    'Las bases de un trapecio deben ser distintas. Si son iguales, usa «Rectángulo».',
  'geometry.rule.rightAngleOfRectangle':
    'Si este ángulo es recto, las bases son iguales, así que es un rectángulo y no un trapecio.',
  'geometry.rule.baseAngleKind':
    'El ángulo debe ser agudo en la base mayor y obtuso en la menor. Intenta intercambiar las bases.',
  'geometry.rule.legsTooShort':
    'Los lados no paralelos son demasiado cortos para cubrir la diferencia entre las bases.',
  'geometry.rule.legsTooUnequal':
    'La diferencia de los lados no paralelos debe ser menor que la de las bases; si no, no pueden unirlas.',
  'geometry.rule.sideCount': 'Un polígono tiene al menos 3 lados.',
  'geometry.rule.arcOverCircle': 'El arco debe ser menor que la circunferencia completa.',
  'geometry.rule.chordOverDiameter': 'Una cuerda no puede ser mayor que el diámetro.',
  'geometry.rule.chordUnderDiameter': 'La cuerda debe ser menor que el diámetro.',
  'geometry.rule.chordOverArc': 'La cuerda debe ser menor que su arco.',
  'geometry.rule.partOverWhole':
    'El área o el volumen es demasiado grande para una parte de una figura con este radio.',
  'geometry.rule.eccentricity': 'La excentricidad de una elipse debe ser menor que 1.',
  'geometry.rule.innerRadius': 'El radio interior debe ser menor que el exterior.',
  'geometry.rule.innerArc': 'El arco interior debe ser menor que el exterior.',
  'geometry.rule.ringWidth': 'El ancho debe ser menor que el radio exterior.',
  'geometry.rule.surfaceTooSmall': 'El área total debe ser mayor que el doble del área de la base.',
  'geometry.rule.lateralOverSurface': 'El área total debe ser mayor que el área lateral.',
  'geometry.rule.lateralUnderBase': 'El área lateral debe ser mayor que la de la base que cubre.',
  'geometry.rule.slantOverRadius': 'La generatriz debe ser mayor que el radio.',
  'geometry.rule.slantOverHeight': 'La generatriz debe ser mayor que la altura.',
  'geometry.rule.slantOverRadii': 'La generatriz debe ser mayor que la diferencia de los radios.',
  'geometry.rule.radiiOfCylinder': 'Con radios iguales es un cilindro; usa «Cilindro».',
  'geometry.rule.topRadius': 'El radio superior debe ser menor que el inferior.',
  'geometry.rule.topRadiusOfSegment':
    'El radio superior no puede ser mayor que el inferior. Intercámbialos.',
  'geometry.rule.barrelDiameters':
    'Un barril no puede ser más ancho en los extremos que en el centro.',
  'geometry.rule.heightOverSphere': 'La altura no puede ser mayor que el diámetro de la esfera.',
  'geometry.rule.radiusOverSphere': 'El radio de una sección es demasiado grande para esta esfera.',
  'geometry.rule.spaceDiagonal':
    'La diagonal del cuerpo debe ser mayor que la diagonal de la base y que la altura.',
  'geometry.rule.facesTooShort':
    'La altura de las caras es demasiado pequeña para que se unan sobre esta base.',
  'geometry.rule.edgesTooShort':
    'Las aristas laterales son demasiado cortas para unirse sobre esta base.',
  'geometry.rule.pyramidLengths':
    'La altura debe ser menor que la altura de la cara, y ambas deben ser menores que la arista lateral.',
};
