export const planeFigures = {
  'geometry.define.run':
    'Let {{symbol}} be the run of the side {{side}}: the stretch of the base from that side to the foot of the height. It is negative if the side leans outward.',
  'geometry.define.axisPart':
    'Let {{symbol}} be the part of the axis from the cross diagonal to the corner between the sides {{side}}.',
  'geometry.why.perimeter': 'The perimeter is the sum of all the sides.',
  'geometry.why.equalSidesPerimeter':
    'All sides are equal, so the perimeter is their number times one side.',
  'geometry.why.pairedSidesPerimeter': 'The perimeter has each of the two sides twice.',
  'geometry.why.semiperimeter': 'The semiperimeter is half the perimeter of the triangle.',
  'geometry.why.angleSum': 'The angles of a triangle add up to a straight angle.',
  'geometry.why.equalSides': 'Equal sides of a triangle lie opposite equal angles.',
  'geometry.why.lawOfSines':
    'By the law of sines, each side divided by the sine of the opposite angle gives the same number.',
  'geometry.why.lawOfCosines': 'The law of cosines links the three sides with one angle.',
  'geometry.why.halfAngleLaw':
    'Write the law of cosines with half the angle. This form stays accurate for a very thin triangle.',
  'geometry.why.projections':
    'A side is the sum of the projections of the other two sides onto it.',
  'geometry.why.equalHeights':
    'Two right triangles have the same height, so the Pythagorean theorem gives {{equation}}. Multiply out the bracket and simplify.',
  'geometry.why.heron': 'Heron’s formula gives the area of a triangle from its three sides.',
  'geometry.why.triangleArea': 'The area of a triangle is half a side times the height onto it.',
  'geometry.why.triangleAreaBySine':
    'The area of a triangle is half the product of two sides and the sine of the angle between them.',
  'geometry.why.heightBySine':
    'The height lies opposite the angle in a right triangle whose hypotenuse is a side.',
  'geometry.why.triangleInradius':
    'The area of a triangle is its inradius times half its perimeter.',
  'geometry.why.triangleCircumradius':
    'The circumradius is the product of the sides divided by four times the area.',
  'geometry.why.circumdiameter':
    'A side divided by the sine of the opposite angle is the diameter of the circumscribed circle.',
  'geometry.why.incenter': 'The center of the inscribed circle lies on the bisector of each angle.',
  'geometry.why.pythagoras':
    'By the Pythagorean theorem, the square of the hypotenuse is the sum of the squares of the legs.',
  'geometry.why.inversePythagoras':
    'Writing the area in two ways and using the Pythagorean theorem gives this rule for the height.',
  'geometry.why.acuteAngles': 'The two acute angles of a right triangle add up to a right angle.',
  'geometry.why.sine': 'In a right triangle, the sine is the opposite leg over the hypotenuse.',
  'geometry.why.cosine': 'In a right triangle, the cosine is the adjacent leg over the hypotenuse.',
  'geometry.why.tangent':
    'In a right triangle, the tangent is the opposite leg over the adjacent leg.',
  'geometry.why.cotangent':
    'In a right triangle, the cotangent is the adjacent leg over the opposite leg.',
  'geometry.why.rightTriangleArea': 'A right triangle is half of the rectangle on its legs.',
  'geometry.why.rightTriangleInradius':
    'The two legs together exceed the hypotenuse by the diameter of the inscribed circle.',
  'geometry.why.rightTriangleCircumradius':
    'The hypotenuse is a diameter of the circumscribed circle.',
  'geometry.why.isoscelesHeight':
    'The height cuts the triangle into two right triangles, each with half the base.',
  'geometry.why.isoscelesCircumradius':
    'A leg and the diameter through the apex form a right triangle, similar to the one that the height cuts off.',
  'geometry.why.isoscelesInradius':
    'The radius to a leg cuts off a right triangle that is similar to half of the whole triangle.',
  'geometry.why.halfEquilateralHypotenuse':
    'This is half of an equilateral triangle, so the hypotenuse is twice the short leg.',
  'geometry.why.halfEquilateralLeg':
    'The long leg is the height of an equilateral triangle whose side is twice the short leg.',
  'geometry.why.equilateralHeight':
    'The height of an equilateral triangle halves a side, so the Pythagorean theorem gives it.',
  'geometry.why.equilateralArea':
    'The area of an equilateral triangle is half its side times its height, which gives this formula.',
  'geometry.why.equilateralInradius':
    'The center of an equilateral triangle is a third of its height away from each side.',
  'geometry.why.equilateralCircumradius':
    'The center of an equilateral triangle is two thirds of its height away from each corner.',
  'geometry.why.squareArea': 'The area of a square is its side times itself.',
  'geometry.why.squareDiagonal':
    'The diagonal of a square is the hypotenuse of a right triangle with two equal legs.',
  'geometry.why.squareInradius': 'The center of a square is half a side away from each side.',
  'geometry.why.halfDiagonal': 'The center is half a diagonal away from each corner.',
  'geometry.why.rectangleArea': 'The area of a rectangle is its length times its width.',
  'geometry.why.rectangleDiagonal':
    'The diagonal of a rectangle forms a right triangle with two sides.',
  'geometry.why.adjacentAngles':
    'Opposite sides are parallel, so neighboring angles add up to a straight angle.',
  'geometry.why.parallelogramArea': 'The area is a side times the height onto it.',
  'geometry.why.doubleTriangleArea':
    'A diagonal cuts the figure into two equal triangles, so the area is two sides times the sine of the angle between them.',
  'geometry.why.diagonalByCosines':
    'The diagonal forms a triangle with two sides, so the law of cosines applies.',
  'geometry.why.parallelogramRun':
    'The slanted side, the height and that side’s run along the base form a right triangle.',
  'geometry.why.parallelogramLaw':
    'The squares of the two diagonals add up to the squares of all four sides.',
  'geometry.why.areaByDiagonals':
    'The diagonals are perpendicular, so the area is half their product.',
  'geometry.why.rhombusDiagonals':
    'The diagonals halve each other at a right angle, so their halves form a right triangle with a side.',
  'geometry.why.rhombusHalfAngle':
    'The diagonals halve the angles and cut the rhombus into four right triangles.',
  'geometry.why.rhombusInradius':
    'The inscribed circle touches two opposite sides, so its diameter is the height.',
  'geometry.why.quadrilateralAngleSum': 'The angles of a quadrilateral add up to a full turn.',
  'geometry.why.kiteAxis': 'The cross diagonal cuts the axis into two parts.',
  'geometry.why.kiteTriangle':
    'A side, half the cross diagonal and one part of the axis form a right triangle.',
  'geometry.why.kiteHalfAngle': 'The axis halves both the angle and the cross diagonal.',
  'geometry.why.trapezoidArea':
    'The area of a trapezoid is the mean of its bases times its height.',
  'geometry.why.midline': 'The midline is the mean of the two bases.',
  'geometry.why.perimeterByMidline': 'In the perimeter, the two bases add up to twice the midline.',
  'geometry.why.trapezoidBase':
    'The bases differ by the runs of the two legs. A run is negative if its leg leans outward.',
  'geometry.why.trapezoidLeg':
    'A leg, the height and the leg’s run along the base form a right triangle.',
  'geometry.why.diagonalByHeight':
    'A diagonal is the hypotenuse of a right triangle with the height and a stretch along the base.',
  'geometry.why.rightTrapezoidLeg':
    'The slanted leg, the height and the difference of the bases form a right triangle.',
  'geometry.why.isoscelesTrapezoidLeg':
    'A leg, the height and half the difference of the bases form a right triangle.',
  'geometry.why.isoscelesTrapezoidDiagonal':
    'A diagonal forms a right triangle with the height and a stretch of the base as long as the midline.',
  'geometry.why.polygonArea':
    'A regular polygon is made of equal triangles that meet at its center, one for each side.',
  'geometry.why.polygonRadii':
    'The inradius, the circumradius and half a side form a right triangle, with half the central angle at the center.',
  'geometry.why.interiorAngle':
    'A polygon splits into two triangles fewer than it has sides, and its corners share their angles equally.',
  'geometry.why.evenDiagonal':
    'With an even number of sides, the longest diagonal passes through the center.',
  'geometry.why.oddDiagonal':
    'With an odd number of sides, the longest diagonal runs from a corner to an end of the opposite side.',
  'geometry.why.triangleDiagonal':
    'A triangle has no diagonal, so the longest distance between its corners is a side.',
  'geometry.why.pentagonDiagonal':
    'The diagonal and the side of a regular pentagon are in the golden ratio.',
  'geometry.why.hexagonArea': 'A regular hexagon is made of six equilateral triangles.',
  'geometry.why.hexagonInradius':
    'From the center of a regular hexagon to a side is the height of an equilateral triangle.',
  'geometry.why.hexagonCircumradius':
    'From the center of a regular hexagon to a corner is as far as one side.',
  'geometry.why.diameter': 'The diameter is twice the radius.',
  'geometry.why.circleArea': 'The area of a circle is pi times the square of its radius.',
  'geometry.why.circumference': 'The circumference is pi times the diameter, which is two radii.',
  'geometry.why.arc': 'The arc is the same share of the circle as its angle is of a full turn.',
  'geometry.why.sectorArea':
    'The sector is the same share of the circle’s area as its angle is of a full turn.',
  'geometry.why.sectorAreaByArc': 'The area of a sector is half its arc times its radius.',
  'geometry.why.sectorPerimeter': 'Two radii and the arc enclose the sector.',
  'geometry.why.chord': 'The bisector of the angle halves the chord at a right angle.',
  'geometry.why.segmentArea':
    'The segment differs from the sector by the triangle between the chord and the center.',
  'geometry.why.ellipseArea':
    'An ellipse is a stretched circle, so its two semi-axes replace the radius in the area.',
  'geometry.why.ellipseFocus':
    'From a focus to an end of the shorter axis is as far as the longer semi-axis, which gives a right triangle.',
  'geometry.why.eccentricity':
    'The eccentricity is the distance from the center to a focus over the longer semi-axis.',
  'geometry.why.ellipseFlatness':
    'The perimeter of an ellipse has no simple formula. It comes from a series in this measure of flatness.',
  'geometry.why.ellipseSeries': 'Sum the series numerically, to full accuracy.',
  'geometry.why.ellipsePerimeter':
    'The perimeter is that of the circle with the mean semi-axis as radius, times the sum of the series.',
  'geometry.why.ringWidth': 'The width is the difference of the two radii.',
  'geometry.why.ringArea': 'The ring is the outer circle without the inner one.',
  'geometry.why.ringPerimeter': 'The outer and the inner circle both bound the ring.',
  'geometry.why.ringSectorArea':
    'The sector is the same share of the ring as its angle is of a full turn.',
  'geometry.why.similarArcs':
    'Both arcs have the same angle, so they are in the ratio of their radii.',
  'geometry.why.ringSectorPerimeter': 'Two arcs and two straight edges enclose the figure.',
  'geometry.why.ringSectorAreaByArcs':
    'As in a trapezoid, the area is the mean of the two arcs times the width.',
  'geometry.why.interceptTheorem': 'Parallel lines cut the two arms of an angle in the same ratio.',
  'geometry.why.thalesCircle':
    'Chords from the ends of a diameter meet on the circle at a right angle, so the Pythagorean theorem applies.',
};
