export const equations = {
  'polynomial.unknownInDenominator': 'An unknown in a denominator is beyond this solver.',
  'polynomial.unknownUnderRoot':
    'An unknown under a root, or with a fractional exponent, is beyond this solver.',
  'polynomial.unknownInExponent': 'An unknown in an exponent is beyond this solver.',
  'polynomial.zeroExponent': 'The exponent of an unknown must be a positive whole number.',
  'polynomial.tooManyTerms':
    'Multiplied out, this has too many terms. The limit is {{limit}} on each side.',
  'polynomial.degreeTooHigh':
    'A power of the unknown is too high. Chalkstep solves first and second degree problems.',

  'equations.refusal.noEqualsSign': 'An equation needs an equals sign between its two sides.',
  'equations.refusal.severalSigns': 'An equation has one equals sign and no inequality sign.',
  'equations.refusal.noInequalitySign': 'An inequality needs one of the signs <, ≤, > or ≥.',
  'equations.refusal.inequalitySigns':
    'An inequality has one or two of the signs <, ≤, > and ≥, and no equals sign.',
  'equations.refusal.noUnknown': 'There is no unknown to solve for. Use a letter, such as x.',
  'equations.refusal.severalUnknowns':
    'This solver takes one unknown, but here are several: {{letters}}.',
  'equations.refusal.notInXAndY': 'Write the equation in x and y only, without {{letters}}.',
  'equations.refusal.degree':
    'This is of degree {{degree}}. Chalkstep solves first and second degree problems.',
  'equations.refusal.doubleNotLinear':
    'A double inequality must be linear. Solve its two halves one at a time.',
  'equations.refusal.parameterLetters':
    'Write the equation with the unknown x and one other letter as the parameter.',
  'equations.refusal.caseDegree':
    'The cases depend on an equation of degree {{degree}} in the parameter, which is beyond this solver.',
  'equations.refusal.notParabola':
    'This is not a quadratic function. Write one such as y = x² − 2x − 3.',
  'equations.refusal.flatParabola':
    'With a = 0 the function is constant, so its graph is not a parabola.',
  'equations.refusal.sameX':
    'Points {{first}} and {{second}} have the same x. Each point needs an x of its own.',
  'equations.refusal.notLine': 'This is not the equation of a line. Write one such as 2x − 3y = 6.',
  'equations.refusal.zeroLine': 'With A and B both zero, this is not the equation of a line.',
  'equations.refusal.notLinear':
    'This equation is not linear: it has a power or a product of unknowns.',
  'equations.refusal.tooManyInSystem':
    'This solver takes two unknowns, but here are more: {{letters}}.',
  'equations.refusal.tooFewInSystem': 'A system needs two unknowns, such as x and y.',

  'equations.redirect.linear-equation': 'This is linear; use Linear equation.',
  'equations.redirect.quadratic-equation': 'This is quadratic; use Quadratic equation.',
  'equations.redirect.linear-inequality': 'This is a linear inequality; use Linear inequality.',
  'equations.redirect.quadratic-inequality':
    'This is a quadratic inequality; use Quadratic inequality.',
  'equations.redirect.linear-parameter':
    'This is linear in x and has a second letter; use Linear equation with a parameter.',
  'equations.redirect.quadratic-parameter':
    'This is quadratic in x and has a second letter; use Quadratic equation with a parameter.',
  'equations.redirect.linear-standard-form':
    'This has two unknowns and describes a line; use Line in standard form.',
  'equations.redirect.linear-slope-intercept':
    'This function is linear; use Line in slope-intercept form.',
  'equations.redirect.quadratic-standard-form':
    'This has two unknowns and describes a parabola; use Parabola in standard form.',
  'equations.redirect.circle-general-form':
    'This has two unknowns and the form of a circle’s equation; use Circle in general form.',

  'equations.status.noSolution': 'There is no solution.',
  'equations.status.allReals': 'Every real number is a solution.',
  'equations.status.inconsistentSystem': 'This system has no solution.',
  'equations.status.dependentSystem':
    'This system has infinitely many solutions: every point of one line.',
  'equations.status.everyPair': 'Every pair of numbers solves this system.',
  'equations.status.collinearPoints': 'Points are collinear; no parabola exists.',
  'equations.status.levelWithVertex': 'The point is level with the vertex; no parabola exists.',
  'equations.status.noRealRoots': 'This equation has no real roots.',

  'equations.mode.coefficients': 'Coefficients',
  'equations.mode.text': 'Type it in',
  'equations.mode.bothSides': 'Both sides',
  'equations.mode.vertexPoint': 'Vertex and point',
  'equations.mode.threePoints': 'Three points',
  'equations.mode.pointSlope': 'Point and slope',
  'equations.method.substitution': 'Substitution',
  'equations.method.elimination': 'Elimination',
  'equations.method.graph': 'Graph',
  'equations.method.determinants': 'Determinants',
  'equations.method.completingSquare': 'Completing the square',
  'equations.method.factoring': 'Factoring',
  'equations.relation.less': 'Less than',
  'equations.relation.lessOrEqual': 'Less than or equal to',
  'equations.relation.greater': 'Greater than',
  'equations.relation.greaterOrEqual': 'Greater than or equal to',

  'equations.label.coefficient': 'Coefficient',
  'equations.label.relation': 'Inequality sign',
  'equations.label.equation': 'Equation',
  'equations.label.inequality': 'Inequality',
  'equations.label.parameterEquation': 'Equation in x and a parameter',
  'equations.label.function': 'Function',
  'equations.label.firstEquation': 'First equation',
  'equations.label.secondEquation': 'Second equation',
  'equations.label.firstUnknown': 'First unknown',
  'equations.label.secondUnknown': 'Second unknown',
  'equations.label.point': 'Point',
  'equations.label.vertexCoordinate': 'Vertex coordinate',
  'equations.label.solution': 'Solution',
  'equations.label.root': 'Root',
  'equations.label.solutions': 'Solutions',
  'equations.label.zeros': 'Zeros',
  'equations.label.standardForm': 'Standard form',
  'equations.label.vertexForm': 'Vertex form',
  'equations.label.factoredForm': 'Factored form',
  'equations.label.line': 'Line',
  'equations.label.xIntercept': 'x-intercept',
  'equations.label.yIntercept': 'y-intercept',
  'equations.label.monotonicity': 'Monotonicity',
  'equations.label.increasing': 'Increasing',
  'equations.label.decreasing': 'Decreasing',
  'equations.label.constant': 'Constant',
  'equations.label.positive': 'Positive values',
  'equations.label.negative': 'Negative values',
  'equations.label.range': 'Range',
  'equations.label.discriminant': 'Discriminant',
  'equations.label.vertex': 'Vertex',
  'equations.label.slope': 'Slope',

  'equations.case.two': 'Two solutions',
  'equations.case.one': 'One solution',
  'equations.case.none': 'No solution',
  'equations.case.infinite': 'Infinitely many solutions',
  'equations.where.positive': 'positive for',
  'equations.where.negative': 'negative for',
  'equations.where.increasing': 'increasing for',
  'equations.where.decreasing': 'decreasing for',
  'equations.value.noFactoredForm': 'none, as there are no real roots',
  'equations.value.alongAxis': 'every point, as the line is this axis',
  'equations.value.parallelToAxis': 'none, as the line is parallel to this axis',
  'equations.value.verticalSlope': 'none, as the line is vertical',

  'equations.move.simplifyTerms': 'Work out the numbers and signs in each term.',
  'equations.move.clearFractions': 'Multiply both sides by {{factor}} to clear the fractions.',
  'equations.move.expandSquare_one':
    'Multiply out the square: the first term squared, twice the product of both terms, and the second term squared.',
  'equations.move.expandSquare_other':
    'Multiply out each square: the first term squared, twice the product of both terms, and the second term squared.',
  'equations.move.expandPower':
    'A power of a bracket is the bracket multiplied by itself. Multiply it out.',
  'equations.move.multiplyBrackets':
    'Multiply out the brackets: each term of one factor times each term of the other.',
  'equations.move.multiplyOut_one': 'Multiply out the bracket.',
  'equations.move.multiplyOut_other': 'Multiply out the brackets.',
  'equations.move.dropAfterMinus_one':
    'Remove the bracket. The minus before it changes every sign inside.',
  'equations.move.dropAfterMinus_other':
    'Remove the brackets. A minus before a bracket changes every sign inside.',
  'equations.move.dropBracket_one': 'Nothing multiplies the bracket, so leave it out.',
  'equations.move.dropBracket_other': 'Nothing multiplies the brackets, so leave them out.',
  'equations.move.combine': 'Combine like terms.',
  'equations.move.combineInBrackets': 'Combine like terms inside the brackets.',
  'equations.move.simplifyInner':
    'Work from the inside out. First simplify the contents of an inner bracket on their own.',
  'equations.move.simplifyNext': 'Simplify the contents of the next bracket in the same way.',
  'equations.move.putInnerBack': 'Put the simplified contents back in their place.',
  'equations.move.sort': 'Put the terms in their usual order.',
  'equations.move.swap': 'Swap the sides to have {{term}} on the left.',
  'equations.move.swapInequality':
    'Swap the sides to have {{term}} on the left. The inequality sign turns around with them.',
  'equations.move.separate':
    'Move the {{unknown}} terms left and the numbers right. A term that changes sides changes its sign.',
  'equations.move.separateFromOthers':
    'Gather the {{unknown}} terms on the left and all others on the right. A term that changes sides changes its sign.',
  'equations.move.lettersLeft':
    'Move the unknowns left and the numbers right. A term that changes sides changes its sign.',
  'equations.move.allLeft':
    'Move every term to the left, so that the right side is zero. A term that changes sides changes its sign.',
  'equations.move.divide': 'Divide both sides by {{divisor}}, the coefficient of {{term}}.',
  'equations.move.divideByPositive':
    'Divide both sides by {{divisor}}. A positive divisor keeps the inequality sign.',
  'equations.move.divideByNegative':
    'Divide both sides by {{divisor}}. A negative divisor turns the inequality sign around.',
  'equations.move.multiplyToWhole':
    'Multiply both sides by {{factor}} to get the simplest coefficients.',
  'equations.move.reduce': 'Divide both sides by the common factor {{divisor}}.',
  'equations.move.negate': 'Change the sign of every term, so that the first one is positive.',
  'equations.move.alreadySolved': 'The unknown {{unknown}} already stands alone.',
  'equations.cancel.add.left': 'Add {{term}} to both sides, so that it cancels on the left.',
  'equations.cancel.add.right': 'Add {{term}} to both sides, so that it cancels on the right.',
  'equations.cancel.add.middle':
    'Add {{term}} to all three parts, so that it cancels in the middle.',
  'equations.cancel.subtract.left':
    'Subtract {{term}} from both sides, so that it cancels on the left.',
  'equations.cancel.subtract.right':
    'Subtract {{term}} from both sides, so that it cancels on the right.',
  'equations.cancel.subtract.middle':
    'Subtract {{term}} from all three parts, so that it cancels in the middle.',
  'equations.double.clearFractions':
    'Multiply all three parts by {{factor}} to clear the fractions.',
  'equations.double.divideByPositive':
    'Divide all three parts by {{divisor}}. A positive divisor keeps both inequality signs.',
  'equations.double.divideByNegative':
    'Divide all three parts by {{divisor}}. A negative divisor turns both inequality signs around.',
  'equations.double.reverse': 'Read it from right to left, in increasing order.',
  'equations.double.split':
    'A double inequality is two inequalities that must both hold. Solve them one at a time.',
  'equations.double.inFirst': 'First inequality: {{sentence}}',
  'equations.double.inSecond': 'Second inequality: {{sentence}}',
  'equations.double.overlap':
    'Write the numbers that meet both conditions as an interval. A square bracket includes its end, and a round one leaves it out.',
  'equations.double.noOverlap': 'No number meets both conditions at once.',
  'equations.linear.interval':
    'Write these numbers as an interval. A square bracket includes its end, and a round one leaves it out.',
  'equations.linear.alwaysTrue':
    'No {{unknown}} is left, and the statement is true. So it holds for every value of {{unknown}}.',
  'equations.linear.neverTrue':
    'No {{unknown}} is left, and the statement is false. So no value of {{unknown}} can make it true.',
  'equations.check': 'Check: put {{value}} in for {{unknown}}. Both sides come out equal.',

  'equations.discriminant.coefficients': 'Read off the coefficients, each with its sign.',
  'equations.discriminant.compute': 'The discriminant tells how many real roots there are.',
  'equations.discriminant.negative':
    'The discriminant is negative and has no real square root, so there are no real roots.',
  'equations.discriminant.zero': 'The discriminant is zero, so there is one double root.',
  'equations.discriminant.firstRoot':
    'The discriminant is positive, so there are two roots. The quadratic formula gives the first.',
  'equations.discriminant.secondRoot':
    'The other sign before the square root gives the second root.',
  'equations.discriminant.stableRoot':
    'For this one of the two roots, the usual formula subtracts almost equal numbers and loses digits. This form of it does not.',
  'equations.discriminant.vertex': 'The same numbers give the vertex of the parabola.',
  'equations.discriminant.complexPair':
    'Among the complex numbers, where {{rule}}, the equation has this pair of roots.',
  'equations.square.alreadyPerfect':
    'The left side is a perfect square: its outer terms are squares, and the middle one is twice the product of their bases.',
  'equations.square.complete':
    'Half of the coefficient of {{unknown}} is {{half}}. Add {{square}} to both sides to complete the square.',
  'equations.square.write': 'The left side is now a perfect square. Write it as one.',
  'equations.square.negative':
    'The square of a real number is never negative, so there are no real roots.',
  'equations.square.unstable':
    'With these numbers, completing the square loses too many digits to rounding. Go on with the discriminant.',
  'equations.square.zero': 'A square is zero only when its base is zero.',
  'equations.square.takeRoot':
    'Take the square root of both sides. A number and its opposite have the same square, so both signs count.',
  'equations.alternatives.move':
    'In each equation, move the number to the right and change its sign.',
  'equations.alternatives.divide': 'Divide each equation by the coefficient of {{unknown}}.',
  'equations.factoring.impossible':
    'The left side has no factors with rational numbers, so go on with the discriminant.',
  'equations.factoring.commonUnknown': 'Both terms contain {{unknown}}, so factor it out.',
  'equations.factoring.differenceOfSquares':
    'A difference of two squares is the sum of their bases times the difference of their bases.',
  'equations.factoring.findPair':
    'Look for two numbers with the product {{product}} and the sum {{sum}}. They are {{first}} and {{second}}, and each goes into one factor.',
  'equations.factoring.split':
    'The outer coefficients multiply to {{product}}. Two numbers with that product and the sum {{sum}} are {{first}} and {{second}}. Split the middle term with them.',
  'equations.factoring.group':
    'Take a common factor out of the first two terms, and one out of the last two.',
  'equations.factoring.commonBracket': 'Both parts contain the same bracket, so factor it out.',
  'equations.factoring.zeroProduct': 'A product is zero only when one of its factors is zero.',

  'equations.opening.upward.crosses':
    'The coefficient of {{square}} is positive, so the parabola opens upward. It is below the axis between its zeros, and above it outside them.',
  'equations.opening.upward.touches':
    'The coefficient of {{square}} is positive, so the parabola opens upward. It touches the axis at its zero, and is above it everywhere else.',
  'equations.opening.upward.misses':
    'The coefficient of {{square}} is positive, so the parabola opens upward. With no zeros, it is above the axis everywhere.',
  'equations.opening.downward.crosses':
    'The coefficient of {{square}} is negative, so the parabola opens downward. It is above the axis between its zeros, and below it outside them.',
  'equations.opening.downward.touches':
    'The coefficient of {{square}} is negative, so the parabola opens downward. It touches the axis at its zero, and is below it everywhere else.',
  'equations.opening.downward.misses':
    'The coefficient of {{square}} is negative, so the parabola opens downward. With no zeros, it is below the axis everywhere.',
  'equations.inequality.findZeros':
    'The left side can change its sign only where it is zero, so find its zeros first.',
  'equations.inequality.above':
    'The left side must be positive, so take the numbers where the parabola is above the axis.',
  'equations.inequality.onOrAbove':
    'The left side must be positive or zero, so take the numbers where the parabola is above or on the axis.',
  'equations.inequality.below':
    'The left side must be negative, so take the numbers where the parabola is below the axis.',
  'equations.inequality.onOrBelow':
    'The left side must be negative or zero, so take the numbers where the parabola is below or on the axis.',

  'equations.parameter.factorOut': 'Factor out {{x}}, to see its coefficient.',
  'equations.parameter.factorOutPowers': 'Factor out each power of {{x}}, to see its coefficient.',
  'equations.parameter.coefficientZeros':
    'Dividing by zero is not allowed, so first find the values of {{parameter}} that make the coefficient of {{x}} zero.',
  'equations.parameter.divide':
    'For every other {{parameter}}, divide by the coefficient of {{x}}. That gives exactly one solution.',
  'equations.parameter.neverZero':
    'No value of {{parameter}} makes the coefficient of {{x}} zero, so dividing by it always gives exactly one solution.',
  'equations.parameter.alreadySolved':
    'This gives exactly one solution for every value of {{parameter}}.',
  'equations.parameter.withoutX':
    'The equation does not depend on {{x}}. For these values of {{parameter}} it is true for every {{x}}, and for all others it is false.',
  'equations.parameter.linearCase.one':
    'For {{condition}} the equation is linear, and has one solution.',
  'equations.parameter.linearCase.none':
    'For {{condition}} the equation is false for every {{x}}, so it has no solution.',
  'equations.parameter.linearCase.infinite':
    'For {{condition}} the equation is true for every {{x}}, so it has infinitely many solutions.',
  'equations.parameter.leadingZeros':
    'Where the coefficient of {{square}} is zero, the equation is not quadratic. Find those values of {{parameter}} first.',
  'equations.parameter.discriminantZeros':
    'The discriminant can change its sign only where it is zero. Find those values of {{parameter}}. In each interval that they leave, one test value shows its sign.',
  'equations.parameter.twoRoots':
    'Where the equation is quadratic and the discriminant is positive, the quadratic formula gives two solutions.',
  'equations.parameter.doubleRoot':
    'Where the equation is quadratic and the discriminant is zero, the quadratic formula gives one solution.',
  'equations.parameter.noRoots': 'Where the discriminant is negative, there is no real solution.',

  'equations.function.toStandardForm': 'Toward the standard form: {{sentence}}',
  'equations.function.toSlopeForm': 'Toward the slope-intercept form: {{sentence}}',
  'equations.parabola.zerosFromFactors':
    'The roots are where the function is zero. Its factored form shows them.',
  'equations.parabola.factoredForm': 'The roots give the factored form.',
  'equations.parabola.readVertex':
    'The function is given in the vertex form {{pattern}}, so read off its vertex.',
  'equations.parabola.vertexX':
    'The vertex lies on the axis of symmetry of the parabola, which gives its first coordinate.',
  'equations.parabola.vertexY': 'Its second coordinate is the value of the function there.',
  'equations.parabola.vertexForm': 'The vertex gives the vertex form.',
  'equations.parabola.yIntercept':
    'The graph crosses the vertical axis where {{variable}} is zero. There only the constant term of the standard form is left.',
  'equations.parabola.fromVertex':
    'The coordinates of the vertex are {{p}} and {{q}}. The point {{P}} is on the parabola, so it satisfies the vertex form.',
  'equations.parabola.solveForA': 'Solve that for {{a}}.',
  'equations.parabola.threeConditions':
    'Each point is on the parabola, so put its coordinates into {{pattern}}.',
  'equations.parabola.eliminateConstant':
    'Subtract the first equation from the other two. That leaves two equations without {{c}}.',
  'equations.parabola.findConstant':
    'With {{a}} and {{b}} known, the equation of point {{A}} gives {{c}}.',
  'equations.parabola.writeEquation': 'Write the equation of the parabola with these values.',
  'equations.monotonicity.upward':
    'A parabola that opens upward falls until its vertex, and rises after it.',
  'equations.monotonicity.downward':
    'A parabola that opens downward rises until its vertex, and falls after it.',
  'equations.range.upward':
    'The vertex is the lowest point, so the function takes every value from there upward.',
  'equations.range.downward':
    'The vertex is the highest point, so the function takes every value from there downward.',
  'equations.line.pointSlope':
    'From {{P}} to any other point of the line, the rise is the slope times the run. Put in the point and the slope.',
  'equations.line.readSlope':
    'In the slope-intercept form, the coefficient of {{variable}} is the slope {{m}}. The constant {{b}} is where the line crosses the vertical axis.',
  'equations.line.increasing':
    'The slope is positive, so the line rises from left to right: the function is increasing.',
  'equations.line.decreasing':
    'The slope is negative, so the line falls from left to right: the function is decreasing.',
  'equations.line.constant':
    'The slope is zero, so the line is horizontal: the function is constant.',
  'equations.line.vertical':
    'Every point of this line has the same {{variable}}, so it is vertical. It has no slope, and is not the graph of a function.',
  'equations.line.xIntercept': 'The line crosses the horizontal axis where {{output}} is zero.',

  'equations.system.inFirst': 'First equation: {{sentence}}',
  'equations.system.inSecond': 'Second equation: {{sentence}}',
  'equations.system.fromLines':
    'A point on both lines satisfies both equations, so solve them as a system.',
  'equations.system.putIntoFirst':
    'Put {{value}} in for {{letter}} in the first equation, to find {{unknown}}.',
  'equations.system.putIntoSecond':
    'Put {{value}} in for {{letter}} in the second equation, to find {{unknown}}.',
  'equations.system.alwaysTrue':
    'No unknown is left, and the statement is true. So both equations say the same, and every solution of one solves the other.',
  'equations.system.neverTrue':
    'No unknown is left, and the statement is false. So the equations contradict each other.',
  'equations.system.falseEquation':
    'One equation has no unknown and is false, so no pair of numbers can satisfy it.',
  'equations.system.trueEquation':
    'An equation that has no unknown and is true holds for every pair of numbers, so it rules nothing out.',
  'equations.system.unstable':
    'With these numbers, the chosen method loses too many digits to rounding. Determinants do not.',
  'equations.system.checkFirst':
    'Check: put both values into the first equation. Both sides come out equal.',
  'equations.system.checkSecond': 'Check the second equation in the same way.',
  'equations.substitution.choose':
    'This one is the easiest to solve for an unknown, namely {{unknown}}.',
  'equations.substitution.putBack':
    'Put {{value}} in for {{unknown}} in the expression for {{letter}}.',
  'equations.graph.plot': 'These two points satisfy it. Plot them, and draw the line through them.',
  'equations.graph.read':
    'The point where the lines cross is on both, so it solves both equations. Read it from the graph.',
  'equations.graph.offGrid':
    'The point where the lines cross solves both equations. It lies between the grid lines, so calculate it to get exact values.',
  'equations.graph.parallel': 'The lines are parallel, so they have no point in common.',
  'equations.graph.identical':
    'Both equations give the same line, so each of its points solves the system.',
  'equations.determinants.main':
    'The coefficients of the unknowns form the main determinant. Multiply along each diagonal, and subtract.',
  'equations.determinants.replace': 'Replace the column of {{unknown}} with the right sides.',
  'equations.determinants.divide':
    'The main determinant is not zero, so Cramer’s rule gives {{unknown}}.',
  'equations.determinants.allZero':
    'All three determinants are zero, so both equations say the same.',
  'equations.determinants.onlyMainZero':
    'The main determinant is zero but another one is not, so the equations contradict each other.',
  'equations.elimination.notNeeded':
    'One equation has only one unknown, so there is nothing to eliminate. Start with that equation.',
  'equations.elimination.scaleFirst':
    'Multiply the first equation by {{first}}, so that the coefficients of {{letter}} have the same size.',
  'equations.elimination.scaleSecond':
    'Multiply the second equation by {{second}}, so that the coefficients of {{letter}} have the same size.',
  'equations.elimination.scaleBoth':
    'Multiply the first equation by {{first}} and the second by {{second}}, so that the coefficients of {{letter}} have the same size.',
  'equations.elimination.add':
    'The {{letter}} terms are opposites, so add the equations to eliminate them.',
  'equations.elimination.subtract':
    'The {{letter}} terms are equal, so subtract the second equation from the first to eliminate them.',
};
