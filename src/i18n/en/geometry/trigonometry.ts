export const trigonometry = {
  'trigonometry.ratio.sin': 'Sine',
  'trigonometry.ratio.cos': 'Cosine',
  'trigonometry.ratio.tan': 'Tangent',
  'trigonometry.ratio.cot': 'Cotangent',
  'trigonometry.quadrant': 'Quadrant',
  'trigonometry.quadrantName': 'quadrant {{numeral}}',
  'trigonometry.legs': 'Two legs',
  'trigonometry.oppositeLeg': 'Opposite leg',
  'trigonometry.adjacentLeg': 'Adjacent leg',
  'trigonometry.undefined': 'not defined',
  'trigonometry.why.wholeTurns': 'Whole turns change nothing, so bring the angle within one turn.',
  'trigonometry.why.referenceAngle':
    'The angle ends in quadrant {{numeral}}. Find the acute angle that it makes with the x-axis.',
  'trigonometry.why.compoundAngle':
    'Write {{split}}, and use the formula for a sum or difference of angles.',
  'trigonometry.why.sin':
    'The sine is the y-coordinate of the angle’s point on the unit circle: positive above the x-axis, negative below it.',
  'trigonometry.why.cos':
    'The cosine is the x-coordinate of that point: positive to the right of the y-axis, negative to the left.',
  'trigonometry.why.tan': 'The tangent is the sine divided by the cosine.',
  'trigonometry.why.cot': 'The cotangent is the cosine divided by the sine.',
  'trigonometry.why.undefined': 'Here {{zero}}, so this quotient is not defined.',
  'trigonometry.why.identity':
    'The angle’s point lies on the unit circle, so the Pythagorean theorem gives this identity.',
  'trigonometry.why.positiveRoot':
    'Solve that for {{ratio}}. In quadrant {{numeral}}, take the positive root.',
  'trigonometry.why.negativeRoot':
    'Solve that for {{ratio}}. In quadrant {{numeral}}, take the negative root.',
  'trigonometry.why.acuteAngle':
    'The inverse function of the value without its sign gives the angle to the x-axis.',
  'trigonometry.why.placeInQuadrant':
    'Measure that angle from the x-axis into quadrant {{numeral}}.',
  'trigonometry.error.range': 'A sine or cosine must lie between −1 and 1.',
  'trigonometry.error.notNegative': 'In quadrant {{numeral}}, {{ratio}} cannot be negative.',
  'trigonometry.error.notPositive': 'In quadrant {{numeral}}, {{ratio}} cannot be positive.',
};
