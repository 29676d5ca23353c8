export const planner = {
  'planner.mode.symbols': '{{symbols}}',
  'planner.step.solveFor': 'Solve that for {{symbol}}.',
  'planner.step.positiveRoot':
    'Solve that for {{symbol}}. The root can have either sign; take the positive one.',
  'planner.step.negativeRoot':
    'Solve that for {{symbol}}. The root can have either sign; take the negative one.',
  'planner.step.angleFromRatio': 'Find the angle from the value of {{ratio}}.',
  'planner.step.obtuseSine': 'An angle and its supplement have the same sine. Take the obtuse one.',
  'planner.step.obtuseTangent': 'The tangent is negative, so the angle is obtuse.',
  'planner.step.cofunction':
    'The squares of the sine and the cosine add up to 1. Use that to keep the value exact.',
  'planner.step.obtuseCosine':
    'The squares of the sine and the cosine add up to 1. The angle is obtuse, so its cosine is negative.',
  'planner.step.putInValues': 'Put in the known values. Only {{symbol}} is left to find.',
  'planner.step.putInAll': 'Put in what you have so far, so that only {{symbol}} is left to find.',
  'planner.step.isolate': 'Simplify the equation until {{symbol}} stands alone.',
  'planner.step.squareAndIsolate': 'Square both sides, and simplify until {{symbol}} stands alone.',
  'planner.step.collect': 'Clear any brackets and fractions, and collect all terms on one side.',
  'planner.step.squareAndCollect':
    'Square both sides, multiply out, and collect all terms on one side.',
  'planner.step.discriminant': 'This is a quadratic equation in {{symbol}}. Find its discriminant.',
  'planner.step.quadraticPlus': 'Use the quadratic formula with the plus sign.',
  'planner.step.quadraticMinus': 'Use the quadratic formula with the minus sign.',
  'planner.step.takeRoot': 'Take the root. A length is positive.',
  'planner.step.numeric':
    'The usual formulas do not solve this equation, so solve it numerically: narrow down the value until both sides agree.',
  'planner.step.numericExact':
    'The usual formulas do not solve this equation, so solve it numerically. Putting the value back in shows that it is exact.',
  'planner.step.roundCount': 'The given values are rounded, so take the nearest whole number.',
  'planner.step.drop': 'The other value, {{result}}, does not fit the problem, so drop it.',
  'planner.step.dropByRule': 'Drop the other value, {{result}}. {{reason}}',
  'planner.step.dropSwapped':
    'The other value, {{result}}, gives the same figure with its names swapped.',
  'planner.error.positive': 'Enter a value greater than 0.',
  'planner.error.count': 'Enter a whole number, 1 or greater.',
  'planner.error.angle': 'Enter an angle greater than {{min}} and less than {{max}}.',
  'planner.error.derivedPositive':
    'No such figure exists. These values give {{result}}, but that must be greater than 0.',
  'planner.error.derivedCount':
    'No such figure exists. These values give {{result}}, but that must be a whole number.',
  'planner.error.derivedAngle':
    'No such figure exists. These values give {{result}}, but that angle must lie between {{min}} and {{max}}.',
  'planner.error.ratio':
    'These values give {{result}}, but no angle has a sine or cosine above 1 or below −1.',
  'planner.error.noRoot':
    'No such figure exists. With these values, no possible {{symbol}} satisfies {{formula}}.',
  'planner.error.tooThin':
    'These values give {{result}}, so the figure is flat, or too thin to work out.',
  'planner.error.contradiction':
    'These values contradict each other: they do not satisfy {{formula}}.',
  'planner.error.clash': 'This does not agree with the other values, which give {{result}}.',
  'figure.error.addOneOf': 'Not enough is known. Add one of these: {{symbols}}.',
  'figure.error.addMore': 'Not enough is known. Fill in more of the values.',
  'figure.note.addOneOf':
    'These values do not fix the whole figure. One of these would fix the rest: {{symbols}}.',
  'figure.note.addMore': 'These values do not fix the whole figure. The rest needs more of them.',
  'figure.note.agrees': 'The other values give {{result}}, which agrees with what you typed.',
  'figure.note.pi': 'Worked with {{value}} in place of {{pi}}, as chosen in Settings.',
};
