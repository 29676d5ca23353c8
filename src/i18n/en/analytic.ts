export const analytic = {
  'analytic.mode.coordinates': 'Coordinates',
  'analytic.mode.bothEnds': 'Both ends',
  'analytic.mode.endpoint': 'One end and the midpoint',
  'analytic.mode.general': 'General form',
  'analytic.mode.text': 'Typed equation',
  'analytic.mode.slope': 'Slope and intercept',
  'analytic.mode.points': 'Two points',

  'analytic.label.line': 'Line',
  'analytic.label.circle': 'Circle',
  'analytic.label.firstCircle': 'First circle',
  'analytic.label.secondCircle': 'Second circle',
  'analytic.label.midpoint': 'Midpoint',
  'analytic.label.center': 'Center',
  'analytic.label.radius': 'Radius',
  'analytic.label.vertex': 'Vertex',
  'analytic.label.symmetryCenter': 'Center of symmetry',
  'analytic.label.image': 'Image',
  'analytic.label.intersection': 'Intersection',
  'analytic.label.distance': 'Distance',
  'analytic.label.distanceFromCenter': 'Distance from the center',
  'analytic.label.distanceOfCenters': 'Distance of the centers',
  'analytic.label.foot': 'Nearest point of the line',
  'analytic.label.position': 'Position',
  'analytic.label.area': 'Area',
  'analytic.label.commonPoints': 'Common points',
  'analytic.label.standardForm': 'Standard form',
  'analytic.label.tangent': 'Tangent',
  'analytic.label.contactPoint': 'Point of contact',

  'analytic.answer.none': 'None',
  'analytic.answer.all': 'Every point of the circle',

  'analytic.error.samePoints':
    '{{first}} and {{second}} are the same point. Enter different points.',
  'analytic.error.samePointsOfLine': 'The two points are the same, so they do not fix a line.',
  'analytic.error.pointAtVertex': 'This point is the same as the vertex, so there is no angle.',
  'analytic.error.pointAtCenter': 'This point is the same as the center, so the radius would be 0.',
  'analytic.error.zeroCoefficients': 'A and B cannot both be 0, because a line needs x or y.',
  'analytic.error.notLinear':
    'This is not a line, because it has a power or a product of the unknowns.',
  'analytic.error.noUnknown': 'This is not a line, because neither x nor y is left in it.',
  'analytic.error.radiusNotPositive': 'The radius must be greater than zero.',
  'analytic.error.noSquares':
    'This is not a circle. A circle needs both x² and y², and no higher power.',
  'analytic.error.mixedTerm': 'This is not a circle, because it has a term with xy.',
  'analytic.error.unequalSquares':
    'This is not a circle, because x² and y² have different coefficients.',
  'analytic.error.singlePoint': 'This is a single point, not a circle: its radius would be 0.',
  'analytic.error.noPoints':
    'This is not a circle: no point satisfies it, because r² would be negative.',

  'analytic.message.parallelLines': 'The lines are parallel, so they never meet.',
  'analytic.message.identicalLines':
    'Both equations describe the same line, so all its points are common.',
  'analytic.message.noAngle': 'The lines have the same direction, so there is no angle to bisect.',
  'analytic.message.collinear': 'Points are collinear; no circle exists.',
  'analytic.message.tooFarApart':
    'The points are more than a diameter apart; no such circle exists.',
  'analytic.message.noTangent':
    'The point lies inside the circle, so no tangent passes through it.',
  'analytic.note.ownParallel':
    'The point lies on the given line, so the parallel is that line itself.',
  'analytic.note.sameDirection': 'The lines have the same direction.',

  'analytic.position.pointLine.on': 'The point lies on the line.',
  'analytic.position.pointLine.above': 'The point lies above the line.',
  'analytic.position.pointLine.below': 'The point lies below the line.',
  'analytic.position.pointLine.left': 'The point lies left of the line.',
  'analytic.position.pointLine.right': 'The point lies right of the line.',
  'analytic.position.twoLines.intersecting': 'The lines cross, not at a right angle.',
  'analytic.position.twoLines.perpendicular': 'The lines are perpendicular.',
  'analytic.position.twoLines.parallel': 'The lines are parallel.',
  'analytic.position.twoLines.identical': 'The lines are identical.',
  'analytic.position.threePoints.collinear': 'The points are collinear.',
  'analytic.position.threePoints.triangle': 'The points form a triangle.',
  'analytic.position.twoCircles.disjoint': 'The circles lie apart.',
  'analytic.position.twoCircles.externalTangent': 'The circles touch from outside.',
  'analytic.position.twoCircles.intersecting': 'The circles cross at two points.',
  'analytic.position.twoCircles.internalTangent': 'The circles touch from inside.',
  'analytic.position.twoCircles.contained': 'One circle lies inside the other.',
  'analytic.position.twoCircles.concentric': 'The circles are concentric.',
  'analytic.position.twoCircles.identical': 'The circles are identical.',
  'analytic.position.circleLine.disjoint': 'The line misses the circle.',
  'analytic.position.circleLine.tangent': 'The line is a tangent.',
  'analytic.position.circleLine.secant': 'The line is a secant.',
  'analytic.position.circlePoint.inside': 'The point lies inside the circle.',
  'analytic.position.circlePoint.on': 'The point lies on the circle.',
  'analytic.position.circlePoint.outside': 'The point lies outside the circle.',

  'analytic.reason.pointLine.on': 'The point has exactly this coordinate, so it lies on the line.',
  'analytic.reason.pointLine.above':
    'The point has a greater y-coordinate, so it lies above the line.',
  'analytic.reason.pointLine.below':
    'The point has a smaller y-coordinate, so it lies below the line.',
  'analytic.reason.pointLine.left':
    'The point has a smaller x-coordinate, so it lies left of the line.',
  'analytic.reason.pointLine.right':
    'The point has a greater x-coordinate, so it lies right of the line.',
  'analytic.reason.twoLines.intersecting':
    'The slopes differ, so the lines cross. Their product is not −1, so the angle is not a right angle.',
  'analytic.reason.twoLines.perpendicular':
    'The product of the slopes is −1, so the lines cross at a right angle.',
  'analytic.reason.twoLines.parallel':
    'The lines have the same direction but different intercepts, so they are parallel.',
  'analytic.reason.twoLines.identical':
    'The lines have the same direction and the same intercept, so they are one line.',
  'analytic.reason.threePoints.collinear':
    'The determinant is zero, so the three points lie on one line.',
  'analytic.reason.threePoints.triangle':
    'The determinant is not zero, so the three points form a triangle.',
  'analytic.reason.twoCircles.disjoint':
    'The centers are farther apart than the sum of the radii, so the circles lie apart.',
  'analytic.reason.twoCircles.externalTangent':
    'The distance of the centers equals the sum of the radii, so the circles touch from outside.',
  'analytic.reason.twoCircles.intersecting':
    'The distance of the centers lies between the difference and the sum of the radii, so the circles cross at two points.',
  'analytic.reason.twoCircles.internalTangent':
    'The distance of the centers equals the difference of the radii, so the circles touch from inside.',
  'analytic.reason.twoCircles.contained':
    'The centers are closer than the difference of the radii, so one circle lies inside the other.',
  'analytic.reason.twoCircles.concentric':
    'The circles have the same center but different radii, so they are concentric.',
  'analytic.reason.twoCircles.identical':
    'The circles have the same center and the same radius, so they are one circle.',
  'analytic.reason.circleLine.disjoint':
    'The distance is greater than the radius, so the line misses the circle.',
  'analytic.reason.circleLine.tangent':
    'The distance equals the radius, so the line touches the circle at one point.',
  'analytic.reason.circleLine.secant':
    'The distance is less than the radius, so the line cuts the circle at two points.',
  'analytic.reason.circlePoint.inside':
    'The distance is less than the radius, so the point lies inside the circle.',
  'analytic.reason.circlePoint.on':
    'The distance equals the radius, so the point lies on the circle.',
  'analytic.reason.circlePoint.outside':
    'The distance is greater than the radius, so the point lies outside the circle.',

  'analytic.step.distance':
    'The Pythagorean theorem gives the distance from {{start}} to {{end}}. The legs are the differences of their coordinates.',
  'analytic.step.midpoint':
    'The midpoint of {{segment}} lies halfway between its ends, so average their coordinates.',
  'analytic.step.halfway': '{{center}} lies halfway between {{point}} and {{image}}.',
  'analytic.step.solveForPoint': 'Solve that for the coordinates of {{image}}.',
  'analytic.step.translate':
    'To move {{point}} by {{vector}}, add the components of the vector to its coordinates.',
  'analytic.step.areaDeterminant':
    'Work out the determinant of the two vectors. It is zero only if they lie along one line.',
  'analytic.step.triangleArea':
    'The area between the three points is half the absolute value of the determinant.',

  'analytic.step.slope': 'The slope is the rise divided by the run from {{start}} to {{end}}.',
  'analytic.step.sameX':
    '{{start}} and {{end}} have the same x-coordinate, so the line through them is vertical and has no slope.',
  'analytic.step.readSlope':
    'With y alone on one side, the slope of {{line}} is the coefficient of x.',
  'analytic.step.noSlope':
    'The equation of {{line}} has no y, so the line is vertical and has no slope.',
  'analytic.step.solveForY': 'Solve the equation of {{line}} for y to get its slope form.',
  'analytic.step.solveForX': 'Solve the equation of {{line}} for x.',
  'analytic.step.generalForm': 'Move every term to one side to get the general form of {{line}}.',
  'analytic.step.scaledGeneralForm':
    'Multiply both sides by {{factor}}, then move every term to one side to get the general form of {{line}}.',
  'analytic.step.divideLine': 'Divide both sides by {{divisor}} to get the simplest general form.',
  'analytic.step.multiplyLine':
    'Multiply both sides by {{factor}} to get the simplest general form.',
  'analytic.step.readCoefficients': 'Read off the coefficients of the general form of {{line}}.',
  'analytic.step.vertical':
    'On the vertical line {{line}}, every point has the x-coordinate of {{point}}.',
  'analytic.step.horizontal':
    'On the horizontal line {{line}}, every point has the y-coordinate of {{point}}.',
  'analytic.step.pointSlope':
    'The line {{line}} has this slope and passes through {{point}}, so use the point-slope form.',
  'analytic.step.expandPointSlope':
    'Multiply out the bracket and solve for y to get the slope form.',
  'analytic.step.parallelSlope': 'Parallel lines have the same slope.',
  'analytic.step.alsoVertical': 'The line {{line}} is parallel to {{base}}, so it is vertical too.',
  'analytic.step.perpendicularSlope':
    'The line {{line}} is perpendicular to {{base}}, so its slope is the negative reciprocal.',
  'analytic.step.perpendicularToVertical':
    'Since {{base}} is vertical, the perpendicular line {{line}} is horizontal.',
  'analytic.step.perpendicularToHorizontal':
    'Since {{base}} is horizontal, the perpendicular line {{line}} is vertical.',

  'analytic.step.distanceToLine':
    'The distance from {{point}} to {{line}} is measured at a right angle. Put the coordinates and the coefficients into its formula.',
  'analytic.step.intersection':
    'These coordinates satisfy both equations, so {{first}} and {{second}} meet at {{point}}.',
  'analytic.step.foot': 'The perpendicular {{first}} meets {{second}} at its foot {{point}}.',
  'analytic.step.ownFoot':
    '{{point}} satisfies the equation of {{line}}, so it is itself the nearest point of the line.',
  'analytic.step.heightOfLine':
    'Put the x-coordinate of {{point}} into the equation of {{line}} to see how high the line is there.',
  'analytic.step.constantX': 'The line {{line}} is vertical, so compare x-coordinates.',
  'analytic.step.verticalAndHorizontal':
    'One line is vertical and the other is horizontal, so they cross at a right angle.',
  'analytic.step.verticalAndSlanted':
    'One line is vertical and the other is slanted, so they cross, but not at a right angle.',
  'analytic.step.pointOfParallel':
    'Parallel lines are equally far apart everywhere, so measure from the point where {{line}} crosses an axis.',

  'analytic.step.perpendicularTest':
    'Two lines are perpendicular exactly if this expression is zero.',
  'analytic.step.parallelTest':
    'Two lines have the same direction exactly if this expression is zero.',
  'analytic.step.rightAngle': 'It is zero, so the lines cross at a right angle.',
  'analytic.step.angleTangent':
    'Use the formula for the tangent of the angle between two lines. The absolute value picks the acute angle.',
  'analytic.step.arctangent': 'The inverse tangent gives the angle.',
  'analytic.step.norm': 'Work out the denominator of the formula for the distance to {{line}}.',
  'analytic.step.equalDistances': 'Every point of a bisector is equally far from both lines.',
  'analytic.step.sameSigns':
    'On the bisector {{line}}, both expressions have the same sign. Drop the bars and clear the denominators.',
  'analytic.step.oppositeSigns':
    'On the bisector {{line}}, the expressions have opposite signs. Drop the bars, put a minus on one side and clear the denominators.',
  'analytic.step.collectTerms':
    'Multiply out any brackets, bring every term to the left and combine like terms.',
  'analytic.step.bisectorDirection':
    'Add the two unit vectors. Their sum is the diagonal of a rhombus, so it halves the angle.',
  'analytic.step.directionSlope':
    'The bisector runs along this vector, so its slope is the rise of the vector divided by the run.',
  'analytic.step.bisectorNormal':
    'Subtract the two unit vectors. They are equally long, so their difference is perpendicular to the bisector.',
  'analytic.step.normalSlope':
    'Turn this vector by a right angle to get the rise and the run of the bisector.',
  'analytic.step.verticalBisector': 'This component is zero, so the bisector is vertical.',

  'analytic.step.readCircle':
    'Read the center and the radius from the standard form. The center makes both squares zero, and the right side is the radius squared.',
  'analytic.step.standardForm':
    'Every point of the circle is one radius away from the center. The standard form says just that.',
  'analytic.step.simplifyStandardForm': 'Square the radius and simplify.',
  'analytic.step.expandSquares': 'For the general form, first multiply out the squares.',
  'analytic.step.circleGeneralForm':
    'Collect the numbers on the left side to get the general form.',
  'analytic.step.divideCircle':
    'Divide both sides by {{divisor}}, so that x² and y² have no number before them.',
  'analytic.step.groupTerms':
    'Group the x terms and the y terms on the left, with the number on the right.',
  'analytic.step.completeSquares':
    'Complete the squares: halve the coefficients of x and y, square the halves, and add them to both sides.',
  'analytic.step.factorSquares': 'Each group is now a perfect square. Write it as one.',
  'analytic.step.rightSideNotPositive':
    'The right side would be the radius squared, which must be positive. Here it is not.',
  'analytic.step.sameRadius':
    'The image is a circle with the same radius, so only the image of the center {{center}} is needed.',
  'analytic.step.radiusToPoint':
    '{{point}} lies on the circle, so its distance from the center is the radius.',
  'analytic.step.centerOnBisectors':
    'The center is equally far from all three points, so it lies on the perpendicular bisector of each chord. Find two of them.',
  'analytic.step.centerAtIntersection':
    'The bisectors {{first}} and {{second}} meet at the center {{point}}.',
  'analytic.step.chordShorter':
    'The points are less than a diameter apart, so two circles pass through them.',
  'analytic.step.chordIsDiameter':
    'The points are the ends of a diameter, so there is one circle, and its center is their midpoint.',
  'analytic.step.chordLonger':
    'No chord is longer than the diameter, but this one would have to be.',
  'analytic.step.centerHeight':
    'Half of {{chord}}, a radius and the segment from {{midpoint}} to a center form a right triangle. Find the length of that segment.',
  'analytic.step.chordNormal':
    'The centers lie on the perpendicular bisector. For its direction, turn {{chord}} by a right angle: swap the components and change one sign.',
  'analytic.step.normalFactor':
    '{{vector}} is as long as the chord. Find the factor that scales it to the length {{length}}.',
  'analytic.step.firstCenter': 'Go from {{midpoint}} along the scaled vector to reach one center.',
  'analytic.step.secondCenter': 'Go from {{midpoint}} the opposite way to reach the other center.',
  'analytic.step.radiusSum':
    'The circles would touch from outside if their centers were this far apart.',
  'analytic.step.radiusDifference':
    'The circles would touch from inside if their centers were this far apart.',
  'analytic.step.steepLine': 'The line is very steep, so solve its equation for x instead.',
  'analytic.step.substituteLine':
    'A common point satisfies both equations, so put {{equation}} into the equation of the circle around {{center}}.',
  'analytic.step.combineInBracket': 'Combine the numbers inside the bracket.',
  'analytic.step.isolateSquare':
    'Only one square has an unknown. Subtract the other from both sides.',
  'analytic.step.zeroSquare': 'A square is zero only if the number that is squared is zero.',
  'analytic.step.squareRoot':
    'Take the square root. A number and its opposite have the same square.',
  'analytic.step.pairCoordinates':
    'This gives {{unknown}}, and the equation of {{line}} gives the other coordinate.',
  'analytic.step.otherCoordinate':
    'Put {{root}} into the equation of {{line}} to get the other coordinate.',
  'analytic.step.circleSystem':
    'A common point satisfies the equations of both circles. Write them in general form.',
  'analytic.step.subtractCircles':
    'Subtract the second equation from the first. The squares cancel, which leaves a line {{line}} through every common point.',
  'analytic.step.tangentLength':
    'A tangent meets the radius at a right angle at its point of contact {{contact}}. The Pythagorean theorem gives the distance from {{point}} to {{contact}}.',
  'analytic.step.contactCircle':
    'Both points of contact are that far from {{point}}, so they also lie on this circle around {{point}}.',
  'analytic.step.tangentAndRadius':
    'The tangent {{line}} is perpendicular to the radius that ends at {{contact}}.',
};
