export const equations = {
  'polynomial.unknownInDenominator': 'An unknown in a denominator is beyond this solver.',
  'polynomial.unknownUnderRoot': 'An unknown under a root is beyond this solver.',
  'polynomial.unknownInExponent': 'An unknown in an exponent is beyond this solver.',
  'polynomial.exponentNotNatural': 'The exponent of an unknown must be a positive whole number.',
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

  'equations.status.noRealRoots': 'This equation has no real roots.',

  'equations.mode.coefficients': 'Coefficients',
  'equations.mode.text': 'Type it in',
  'equations.method.completingSquare': 'Completing the square',
  'equations.method.factoring': 'Factoring',
  'equations.relation.less': 'Less than',
  'equations.relation.lessOrEqual': 'Less than or equal to',
  'equations.relation.greater': 'Greater than',
  'equations.relation.greaterOrEqual': 'Greater than or equal to',

  'equations.label.coefficient': 'Coefficient',
  'equations.label.relation': 'Inequality sign',
  'equations.label.equation': 'Equation',
  'equations.label.roots_one': 'Root',
  'equations.label.roots_other': 'Roots',
  'equations.label.discriminant': 'Discriminant',
  'equations.label.vertex': 'Vertex',
  'equations.label.slope': 'Slope',

  'equations.value.verticalSlope': 'none: the line is vertical',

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
  'equations.move.sort': 'Order the terms from the highest power down.',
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
  'equations.move.divide':
    'Divide both sides by {{divisor}} to leave {{term}} with no number before it.',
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
