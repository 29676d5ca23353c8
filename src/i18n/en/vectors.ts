export const vectors = {
  'vectors.mode.2d': '2D',
  'vectors.mode.3d': '3D',

  'vectors.label.point': 'Point',
  'vectors.label.startPoint': 'Start point',
  'vectors.label.endPoint': 'End point',
  'vectors.label.vector': 'Vector',
  'vectors.label.multiplier': 'Multiplier',
  'vectors.label.length': 'Length',
  'vectors.label.unitVector': 'Unit vector',
  'vectors.label.direction': 'Direction',
  'vectors.label.sum': 'Sum',
  'vectors.label.difference': 'Difference',
  'vectors.label.angle': 'Angle',
  'vectors.label.projection': 'Projection of u on v',

  'vectors.answer.noDirection': 'None: the zero vector has no direction',
  'vectors.error.lengthNotPositive': 'The length must be greater than zero.',

  'vectors.step.sum': 'To add two vectors, add their matching components.',
  'vectors.step.difference': 'To subtract two vectors, subtract their matching components.',
  'vectors.step.multiple': 'To scale {{vector}}, multiply each of its components by {{factor}}.',
  'vectors.step.between':
    'For the vector from {{start}} to {{end}}, subtract the coordinates of its start from those of its end.',
  'vectors.step.length':
    'The components of {{vector}} are at right angles, so the Pythagorean theorem gives its length.',
  'vectors.step.unitVector':
    'Divide each component of {{vector}} by its length. This keeps the direction and gives a unit vector.',
  'vectors.step.alongX':
    'The vector lies along the x-axis. Its direction is measured counterclockwise from the positive x-axis.',
  'vectors.step.alongY':
    'The vector lies along the y-axis. Its direction is measured counterclockwise from the positive x-axis.',
  'vectors.step.directionUpRight':
    'The direction is the angle from the positive x-axis. Its tangent is the y-component over the x-component.',
  'vectors.step.directionLeft':
    'The direction is the angle from the positive x-axis. The vector points to the left, so add {{offset}} to the inverse tangent.',
  'vectors.step.directionDownRight':
    'The direction is the angle from the positive x-axis. The inverse tangent is negative here, so add {{offset}}.',
  'vectors.step.horizontalComponent':
    'The cosine of the direction tells how much of the length goes along the x-axis.',
  'vectors.step.verticalComponent':
    'The sine of the direction tells how much of the length goes along the y-axis.',
  'vectors.step.dotProduct':
    'For the dot product, multiply the matching components and add the products.',
  'vectors.step.perpendicular': 'The dot product is zero, so the vectors are perpendicular.',
  'vectors.step.cosine':
    'The dot product divided by both lengths is the cosine of the angle between the vectors.',
  'vectors.step.arccosine': 'The inverse cosine gives the angle.',
  'vectors.step.projectionFactor':
    'The projection of {{first}} on {{second}} is a multiple of {{second}}. The factor is the dot product over the squared length of {{second}}.',
  'vectors.step.projection': 'Multiply {{second}} by this factor to get the projection.',
  'vectors.step.determinant':
    'Write the cross product as a determinant: the unit vectors of the axes, then a row for each vector.',
  'vectors.step.minor':
    'Cover the row and the column of {{unit}}. The determinant that is left gives its component.',
  'vectors.step.negatedMinor':
    'Cover the row and the column of {{unit}}. The signs alternate, so this determinant takes a minus.',
  'vectors.step.crossProduct':
    'Put the three components together. The result is perpendicular to both vectors.',
  'vectors.step.zeroCrossProduct':
    'All three components are zero, so one of the vectors is a multiple of the other.',
  'vectors.step.noUnitVector':
    'A length of zero cannot be divided by, so the zero vector has no unit vector.',
  'vectors.step.noDirection': 'The zero vector points nowhere, so it has no direction.',
  'vectors.step.noAngle':
    'The zero vector has no direction, so it makes no angle with another vector.',
  'vectors.step.noProjection':
    'The zero vector has no direction, so nothing can be projected on it.',
};
