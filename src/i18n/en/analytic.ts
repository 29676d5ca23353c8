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
  'analytic.label.radius': 'Radius',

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
};
