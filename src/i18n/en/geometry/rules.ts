export const rules = {
  'geometry.rule.triangleInequality': 'These lengths cannot form a triangle.',
  'geometry.rule.angleSum': 'Two angles of a triangle must add up to less than a straight angle.',
  'geometry.rule.oppositeSideTooShort':
    'No triangle has these values: the side opposite the known angle is too short.',
  'geometry.rule.hypotenuse': 'The hypotenuse must be longer than each leg.',
  'geometry.rule.perimeterTooShort': 'The perimeter is too short for the other lengths.',
  'geometry.rule.heightOverSide': 'A height cannot be longer than a side that it starts from.',
  'geometry.rule.heightOverLeg': 'The height onto the hypotenuse must be shorter than each leg.',
  'geometry.rule.heightOverHypotenuse':
    'The height onto the hypotenuse can be at most half of it, and these values need more.',
  'geometry.rule.heightOverSlantedSide': 'The height must be shorter than the slanted leg.',
  'geometry.rule.heightOverDiagonal': 'The height must be shorter than each diagonal.',
  'geometry.rule.sideOverDiameter':
    'A side cannot be longer than the diameter of the circumscribed circle.',
  'geometry.rule.inradiusTooLarge':
    'The inradius of a triangle can be at most half its circumradius.',
  'geometry.rule.diagonalOverSide':
    'The diagonal of a rectangle must be longer than each of its sides.',
  'geometry.rule.diagonalTriangle': 'This diagonal cannot form a triangle with the two sides.',
  'geometry.rule.areaOverSquare':
    'The area is too large. Even a square with the other value has less.',
  'geometry.rule.areaOverEquilateral':
    'The triangle’s area is too large. Even an equilateral triangle with its perimeter has less.',
  'geometry.rule.concaveKite':
    'With these values the diagonals do not cross inside the figure, so it is not a kite.',
  'geometry.rule.basesOfParallelogram':
    'The bases of a trapezoid must differ. With equal bases, use Parallelogram.',
  'geometry.rule.basesOfRectangle':
    'The bases of a trapezoid must differ. With equal bases, use Rectangle.',
  'geometry.rule.rightAngleOfRectangle':
    'With a right angle here the bases are equal, so this is a rectangle and not a trapezoid.',
  'geometry.rule.baseAngleKind':
    'The angle must be acute at the longer base and obtuse at the shorter one. Try swapping the bases.',
  'geometry.rule.legsTooShort':
    'The legs are too short to bridge the difference between the bases.',
  'geometry.rule.legsTooUnequal':
    'The legs must differ by less than the bases do, or they cannot meet both bases.',
  'geometry.rule.sideCount': 'A polygon has at least 3 sides.',
  'geometry.rule.arcOverCircle': 'The arc must be shorter than the whole circle.',
  'geometry.rule.chordOverDiameter': 'A chord cannot be longer than the diameter.',
  'geometry.rule.chordUnderDiameter': 'The chord must be shorter than the diameter.',
  'geometry.rule.chordOverArc': 'The chord must be shorter than its arc.',
  'geometry.rule.partOverWhole':
    'This area or volume is too large for a part of a figure with this radius.',
  'geometry.rule.eccentricity': 'The eccentricity of an ellipse must be less than 1.',
  'geometry.rule.innerRadius': 'The inner radius must be smaller than the outer radius.',
  'geometry.rule.innerArc': 'The inner arc must be shorter than the outer arc.',
  'geometry.rule.ringWidth': 'The width must be smaller than the outer radius.',
  'geometry.rule.surfaceTooSmall': 'The surface area must be more than twice the area of the base.',
  'geometry.rule.lateralOverSurface':
    'The whole surface area must be larger than the lateral area.',
  'geometry.rule.lateralUnderBase': 'The lateral area must be larger than the base that it covers.',
  'geometry.rule.slantOverRadius': 'The slant height must be longer than the radius.',
  'geometry.rule.slantOverHeight': 'The slant height must be longer than the height.',
  'geometry.rule.slantOverRadii':
    'The slant height must be longer than the difference of the radii.',
  'geometry.rule.radiiOfCylinder': 'With equal radii this is a cylinder; use Cylinder.',
  'geometry.rule.topRadius': 'The top radius must be smaller than the bottom radius.',
  'geometry.rule.topRadiusOfSegment':
    'The top radius cannot be larger than the bottom radius. Swap the two.',
  'geometry.rule.barrelDiameters': 'A barrel cannot be wider at its ends than in the middle.',
  'geometry.rule.heightOverSphere': 'The height cannot be more than the diameter of the sphere.',
  'geometry.rule.radiusOverSphere': 'The radius of a cut is too large for this sphere.',
  'geometry.rule.spaceDiagonal':
    'The diagonal of the solid must be longer than both the base diagonal and the height.',
  'geometry.rule.facesTooShort':
    'The face height is too short for the faces to meet above this base.',
  'geometry.rule.edgesTooShort': 'The lateral edges are too short to meet above this base.',
  'geometry.rule.pyramidLengths':
    'The height must be shorter than the face height, and both must be shorter than the lateral edge.',
};
