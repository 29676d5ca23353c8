export const solids = {
  'geometry.define.baseInradius':
    'Let {{symbol}} be the distance from the center of the base to a side.',
  'geometry.define.baseCircumradius':
    'Let {{symbol}} be the distance from the center of the base to a corner.',
  'geometry.define.cutOffset':
    'Let {{symbol}} be the distance from the center of the sphere to the cut with radius {{side}}. It is negative if the cut lies below the center.',
  'geometry.define.meanRadius': 'Let {{symbol}} be the mean of the two radii.',
  'geometry.define.radiusDifference': 'Let {{symbol}} be the difference of the two radii.',
  'geometry.why.circularBase': 'The base is a circle.',
  'geometry.why.surfaceWithOneBase': 'The whole surface is the base and the lateral area together.',
  'geometry.why.surfaceWithTwoBases':
    'The whole surface is the two bases and the lateral area together.',
  'geometry.why.sphereVolume': 'A sphere fills two thirds of the cylinder around it.',
  'geometry.why.sphereSurface':
    'The surface of a sphere is four times the area of a circle with its radius.',
  'geometry.why.cylinderLateral':
    'The side unrolls into a rectangle, as long as the circumference and as tall as the cylinder.',
  'geometry.why.coneTriangle': 'The radius, the height and the slant form a right triangle.',
  'geometry.why.coneVolume': 'A cone fills a third of the cylinder around it.',
  'geometry.why.coneLateral':
    'The side unrolls into a sector whose radius is the slant and whose arc is the circumference of the base.',
  'geometry.why.frustumSlant':
    'The difference of the radii, the height and the slant form a right triangle.',
  'geometry.why.frustumVolume':
    'A truncated cone is a whole cone without its tip. Subtracting their volumes gives this formula.',
  'geometry.why.frustumLateral':
    'The lateral area is the mean of the two circumferences times the slant.',
  'geometry.why.frustumMeanRadius': 'The mean radius lies halfway between the two radii.',
  'geometry.why.frustumRadiusDifference':
    'Find how much longer the bottom radius is than the top radius.',
  'geometry.why.frustumByMeanRadius':
    'Write the formula with the mean and the difference of the two radii.',
  'geometry.why.ellipticBarrel':
    'With staves curved like an ellipse, the middle cross-section counts twice as much as the end one.',
  'geometry.why.parabolicBarrel':
    'With staves curved like a parabola, adding up the circular cross-sections gives this formula.',
  'geometry.why.capTriangle':
    'The sphere’s radius, the cap’s radius and the distance from the center to the cut form a right triangle.',
  'geometry.why.capOffset':
    'From the center to the cut is the radius less the height. It counts as negative if the cap holds the center.',
  'geometry.why.capChords':
    'The cut divides a diameter into two parts whose product is the square of the cap’s radius.',
  'geometry.why.capSphereRadius':
    'The sphere’s radius is the hypotenuse over the cap’s radius. Multiplying out the Pythagorean theorem gives this.',
  'geometry.why.capVolume':
    'A cap is a spherical sector without its cone. Subtracting their volumes gives this formula.',
  'geometry.why.zoneArea':
    'A band of a sphere has the same area as a band of equal height on the cylinder around it.',
  'geometry.why.sphericalSectorVolume':
    'As in a cone, the volume is a third of the cap’s curved area times the radius.',
  'geometry.why.sphericalSectorSurface':
    'The surface is the curved area of the cap and the side of the cone together.',
  'geometry.why.wedgeVolume':
    'The wedge is the same share of the sphere as its angle is of a full turn.',
  'geometry.why.luneArea':
    'The curved face is the same share of the sphere’s surface as its angle is of a full turn.',
  'geometry.why.wedgeSurface': 'The two flat faces are half circles, so they add one whole circle.',
  'geometry.why.sphericalSegmentVolume':
    'A segment is the difference of two caps. Subtracting their volumes gives this formula.',
  'geometry.why.sphericalSegmentByBases':
    'The volume is the mean of the two bases times the height, plus a sphere with the height as its diameter.',
  'geometry.why.sphericalSegmentHeight': 'The height is the distance between the two cuts.',
  'geometry.why.sphericalSegmentOffset':
    'Both rims lie on one sphere. Comparing the Pythagorean theorem for each gives the distance from its center to the top cut.',
  'geometry.why.sphereCut':
    'The sphere’s radius, the top radius and the distance from the center to the top cut form a right triangle.',
  'geometry.why.sphereCutSigned':
    'The sphere’s radius, the bottom radius and the distance from the center to the bottom cut form a right triangle. Below the center, that distance counts as negative.',
  'geometry.why.prismVolume': 'The volume is the area of the base times the height.',
  'geometry.why.prismLateral':
    'The side faces unfold into one rectangle, as long as the perimeter of the base and as tall as the prism.',
  'geometry.why.boxVolume': 'The volume is length times width times height.',
  'geometry.why.cuboidSurface': 'A cuboid has three pairs of equal rectangular faces.',
  'geometry.why.cuboidDiagonal':
    'Use the Pythagorean theorem twice: first across the base, then up the height.',
  'geometry.why.cuboidEdgeSum':
    'Half the perimeter of the base is the sum of its two edges. Squaring that sum gives the square of the base diagonal plus twice the base area.',
  'geometry.why.cubeSurface': 'A cube has six equal square faces.',
  'geometry.why.cubeInsphere':
    'The inscribed sphere touches opposite faces, so its diameter is one edge.',
  'geometry.why.spaceDiagonal':
    'The diagonal of the solid forms a right triangle with the base diagonal and the height.',
  'geometry.why.pyramidVolume':
    'A pyramid fills a third of the prism with the same base and height.',
  'geometry.why.pyramidLateral': 'The side faces are equal triangles, one on each base edge.',
  'geometry.why.pyramidFaceHeight':
    'The face height forms a right triangle with the height and the distance from the center of the base to a side.',
  'geometry.why.pyramidEdge':
    'An edge to the apex forms a right triangle with the height and the distance from the center of the base to a corner.',
  'geometry.why.pyramidFace':
    'In a side face, the lateral edge forms a right triangle with the face height and half a base edge.',
  'geometry.why.tetrahedronSurface': 'The surface is four equilateral triangles.',
  'geometry.why.tetrahedronCenter':
    'The center lies on the height, a quarter of the way from the base to the apex.',
};
