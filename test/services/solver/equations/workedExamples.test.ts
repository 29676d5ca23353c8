import { printSteps } from '@test/support/printing';
import { solveSystem, solveText } from './support';

test('the steps of a linear equation', () => {
  expect(printSteps(solveText('linear-equation', '3(x-2)+1=x/2'))).toEqual([
    'Multiply both sides by 2 to clear the fractions. | 6(x − 2) + 2 = x',
    'Multiply out the bracket. | 6x − 12 + 2 = x',
    'Combine like terms. | 6x − 10 = x',
    'Move the x terms left and the numbers right. A term that changes sides changes its sign. | 6x − x = 10 | 5x = 10',
    'Divide both sides by 5, the coefficient of x. | x = 2',
    'Check: put 2 in for x. Both sides come out equal. | 3(2 − 2) + 1 = 2/2 | 1 = 1',
  ]);
});

test('the steps of a linear inequality', () => {
  expect(printSteps(solveText('linear-inequality', '(x-1)/2-x/3>2x+5'))).toEqual([
    'Multiply both sides by 6 to clear the fractions. | 3(x − 1) − 2x > 12x + 30',
    'Multiply out the bracket. | 3x − 3 − 2x > 12x + 30',
    'Combine like terms. | x − 3 > 12x + 30',
    'Move the x terms left and the numbers right. A term that changes sides changes its sign. | x − 12x > 30 + 3 | −11x > 33',
    'Divide both sides by −11. A negative divisor turns the inequality sign around. | x < −3',
    'Write these numbers as an interval. A square bracket includes its end, and a round one leaves it out. | x ∈ (−∞, −3)',
  ]);
});

test('the steps of a double inequality', () => {
  expect(printSteps(solveText('linear-inequality', '-7<=8-3x<2'))).toEqual([
    'Subtract 8 from all three parts, so that it cancels in the middle. | −7 − 8 ≤ −3x < 2 − 8 | −15 ≤ −3x < −6',
    'Divide all three parts by −3. A negative divisor turns both inequality signs around. | 5 ≥ x > 2',
    'Read it from right to left, in increasing order. | 2 < x ≤ 5',
    'Write the numbers that meet both conditions as an interval. A square bracket includes its end, and a round one leaves it out. | x ∈ (2, 5]',
  ]);
});

test('the steps of a quadratic equation by the discriminant', () => {
  expect(printSteps(solveText('quadratic-equation', 'x(x-2)=1', 'discriminant'))).toEqual([
    'Multiply out the bracket. | x² − 2x = 1',
    'Subtract 1 from both sides, so that it cancels on the right. | x² − 2x − 1 = 0',
    'Read off the coefficients, each with its sign. | a = 1, b = −2, c = −1',
    'The discriminant tells how many real roots there are. | Δ = b² − 4ac = (−2)² − 4·1·(−1) = 4 + 4 = 8',
    'The discriminant is positive, so there are two roots. The quadratic formula gives the first. | x₁ = (−b − √Δ)/(2a) = (−(−2) − √8)/(2·1) = (2 − 2√2)/2 = 1 − √2 ≈ −0.4142',
    'The other sign before the square root gives the second root. | x₂ = (−b + √Δ)/(2a) = (−(−2) + √8)/(2·1) = (2 + 2√2)/2 = 1 + √2 ≈ 2.4142',
    'The same numbers give the vertex of the parabola. | V = (−b/(2a), −Δ/(4a)) = (1, −2)',
    'Check: put 1 − √2 in for x. Both sides come out equal. | (1 − √2)(1 − √2 − 2) = 1 | 1 = 1',
    'Check: put 1 + √2 in for x. Both sides come out equal. | (1 + √2)(1 + √2 − 2) = 1 | 1 = 1',
  ]);
});

test('the steps of a quadratic equation by completing the square', () => {
  expect(printSteps(solveText('quadratic-equation', '2x^2-12x+10=0', 'completing-square'))).toEqual(
    [
      'Subtract 10 from both sides, so that it cancels on the left. | 2x² − 12x = −10',
      'Divide both sides by 2, the coefficient of x². | x² − 6x = −5',
      'Half of the coefficient of x is −3. Add (−3)² = 9 to both sides to complete the square. | x² − 6x + 9 = −5 + 9 | x² − 6x + 9 = 4',
      'The left side is now a perfect square. Write it as one. | (x − 3)² = 4',
      'Take the square root of both sides. A number and its opposite have the same square, so both signs count. | x − 3 = ±√4 | x − 3 = −2 or x − 3 = 2',
      'In each equation, move the number to the right and change its sign. | x = 1 or x = 5',
      'Check: put 1 in for x. Both sides come out equal. | 2·1² − 12·1 + 10 = 0 | 0 = 0',
      'Check: put 5 in for x. Both sides come out equal. | 2·5² − 12·5 + 10 = 0 | 0 = 0',
    ]
  );
});

test('the steps of a quadratic equation by factoring', () => {
  expect(printSteps(solveText('quadratic-equation', '4x^2+2x=12', 'factoring'))).toEqual([
    'Subtract 12 from both sides, so that it cancels on the right. | 4x² + 2x − 12 = 0',
    'Divide both sides by the common factor 2. | 2x² + x − 6 = 0',
    'The outer coefficients multiply to −12. Two numbers with that product and the sum 1 are −3 and 4. Split the middle term with them. | 2x² − 3x + 4x − 6 = 0',
    'Take a common factor out of the first two terms, and one out of the last two. | x(2x − 3) + 2(2x − 3) = 0',
    'Both parts contain the same bracket, so factor it out. | (x + 2)(2x − 3) = 0',
    'A product is zero only when one of its factors is zero. | x + 2 = 0 or 2x − 3 = 0',
    'In each equation, move the number to the right and change its sign. | x = −2 or 2x = 3',
    'Divide each equation by the coefficient of x. | x = −2 or x = 3/2',
    'Check: put −2 in for x. Both sides come out equal. | 4·(−2)² + 2·(−2) = 12 | 12 = 12',
    'Check: put 3/2 in for x. Both sides come out equal. | 4·(3/2)² + 2·3/2 = 12 | 12 = 12',
  ]);
});

test('the steps of a quadratic inequality', () => {
  expect(printSteps(solveText('quadratic-inequality', '(2-x)(x+3)>=0'))).toEqual([
    'The left side can change its sign only where it is zero, so find its zeros first. | (2 − x)(x + 3) = 0',
    'A product is zero only when one of its factors is zero. | −x + 2 = 0 or x + 3 = 0',
    'In each equation, move the number to the right and change its sign. | −x = −2 or x = −3',
    'Divide each equation by the coefficient of x. | x = 2 or x = −3',
    'The coefficient of x² is negative, so the parabola opens downward. It is above the axis between its zeros, and below it outside them.',
    'The left side must be positive or zero, so take the numbers where the parabola is above or on the axis. | x ∈ [−3, 2]',
  ]);
});

test('the steps of a linear equation with a parameter', () => {
  expect(printSteps(solveText('linear-parameter', 'k^2x-3=9x+k'))).toEqual([
    'Gather the x terms on the left and all others on the right. A term that changes sides changes its sign. | k²x − 9x = k + 3',
    'Factor out x, to see its coefficient. | (k² − 9)x = k + 3',
    'Dividing by zero is not allowed, so first find the values of k that make the coefficient of x zero. | k² − 9 = 0 | k = −3 or k = 3',
    'For every other k, divide by the coefficient of x. That gives exactly one solution. | x = (k + 3)/(k² − 9) = 1/(k − 3)',
    'For k = −3 the equation is true for every x, so it has infinitely many solutions. | 0·x = 0',
    'For k = 3 the equation is false for every x, so it has no solution. | 0·x = 6',
  ]);
});

test('the steps of a quadratic equation with a parameter', () => {
  expect(printSteps(solveText('quadratic-parameter', '(m-1)x^2+2mx+m+2=0'))).toEqual([
    'Read off the coefficients, each with its sign. | a = m − 1, b = 2m, c = m + 2',
    'Where the coefficient of x² is zero, the equation is not quadratic. Find those values of m first. | m − 1 = 0 | m = 1',
    'For m = 1 the equation is linear, and has one solution. | 2x + 3 = 0 | x = −3/2 = −1.5',
    'The discriminant tells how many real roots there are. | Δ = b² − 4ac = (2m)² − 4·(m − 1)·(m + 2) = −4m + 8',
    'The discriminant can change its sign only where it is zero. Find those values of m. In each interval that they leave, one test value shows its sign. | −4m + 8 = 0 | m = 2',
    'Where the equation is quadratic and the discriminant is positive, the quadratic formula gives two solutions. | m ∈ (−∞, 1) ∪ (1, 2) | x = (−m ± √(−m + 2))/(m − 1)',
    'Where the equation is quadratic and the discriminant is zero, the quadratic formula gives one solution. | m = 2 ⇒ x = −2',
    'Where the discriminant is negative, there is no real solution. | m ∈ (2, ∞)',
  ]);
});

test('the steps of a quadratic function', () => {
  expect(printSteps(solveText('quadratic-standard-form', 'f(x)=x^2-2x-3'))).toEqual([
    'Read off the coefficients, each with its sign. | a = 1, b = −2, c = −3',
    'The discriminant tells how many real roots there are. | Δ = b² − 4ac = (−2)² − 4·1·(−3) = 4 + 12 = 16',
    'The discriminant is positive, so there are two roots. The quadratic formula gives the first. | x₁ = (−b − √Δ)/(2a) = (−(−2) − √16)/(2·1) = (2 − 4)/2 = −2/2 = −1',
    'The other sign before the square root gives the second root. | x₂ = (−b + √Δ)/(2a) = (−(−2) + √16)/(2·1) = (2 + 4)/2 = 6/2 = 3',
    'The roots give the factored form. | y = a(x − x₁)(x − x₂) | y = (x + 1)(x − 3)',
    'The vertex lies on the axis of symmetry of the parabola, which gives its first coordinate. | p = −b/(2a) = −(−2)/(2·1) = 2/2 = 1',
    'Its second coordinate is the value of the function there. | q = −Δ/(4a) = −16/(4·1) = −16/4 = −4',
    'The vertex gives the vertex form. | y = a(x − p)² + q | y = (x − 1)² − 4',
    'The graph crosses the vertical axis where x is zero. There only the constant term of the standard form is left. | y = −3',
    'The coefficient of x² is positive, so the parabola opens upward. It is below the axis between its zeros, and above it outside them. | positive for x ∈ (−∞, −1) ∪ (3, ∞) | negative for x ∈ (−1, 3)',
    'A parabola that opens upward falls until its vertex, and rises after it. | increasing for x ∈ [1, ∞) | decreasing for x ∈ (−∞, 1]',
    'The vertex is the lowest point, so the function takes every value from there upward. | y ∈ [−4, ∞)',
  ]);
});

test('the steps of a linear function', () => {
  expect(printSteps(solveText('linear-standard-form', '4x-2y+6=0'))).toEqual([
    'Toward the slope-intercept form: Gather the y terms on the left and all others on the right. A term that changes sides changes its sign. | −2y = −4x − 6',
    'Toward the slope-intercept form: Divide both sides by −2, the coefficient of y. | y = 2x + 3',
    'Toward the standard form: Subtract 2x from both sides, so that it cancels on the right. | −2x + y = 3',
    'Toward the standard form: Change the sign of every term, so that the first one is positive. | 2x − y = −3',
    'In the slope-intercept form, the coefficient of x is the slope m. The constant b is where the line crosses the vertical axis. | m = 2, b = 3',
    'The slope is positive, so the line rises from left to right: the function is increasing.',
    'The line crosses the horizontal axis where y is zero. | 0 = 2x + 3 | x = −3/2 = −1.5',
  ]);
});

test('the steps of a system by substitution', () => {
  expect(printSteps(solveSystem('2x+3y=12', 'x-y=1', 'substitution'))).toEqual([
    'Second equation: This one is the easiest to solve for an unknown, namely x. | x − y = 1',
    'Add y to both sides, so that it cancels on the left. | x = y + 1',
    'Put y + 1 in for x in the first equation, to find y. | 2(y + 1) + 3y = 12',
    'Multiply out the bracket. | 2y + 2 + 3y = 12',
    'Combine like terms. | 5y + 2 = 12',
    'Subtract 2 from both sides, so that it cancels on the left. | 5y = 12 − 2 | 5y = 10',
    'Divide both sides by 5, the coefficient of y. | y = 2',
    'Put 2 in for y in the expression for x. | x = y + 1 = 2 + 1 = 3',
    'Check: put both values into the first equation. Both sides come out equal. | 2·3 + 3·2 = 12 | 12 = 12',
    'Check the second equation in the same way. | 3 − 2 = 1 | 1 = 1',
  ]);
});

test('the steps of a system by elimination', () => {
  expect(printSteps(solveSystem('2x+3y=12', 'x-y=1', 'elimination'))).toEqual([
    'Multiply the second equation by 2, so that the coefficients of x have the same size. | {2x + 3y = 12; 2x − 2y = 2}',
    'The x terms are equal, so subtract the second equation from the first to eliminate them. | (2x + 3y) − (2x − 2y) = 12 − 2 | 5y = 10',
    'Divide both sides by 5, the coefficient of y. | y = 2',
    'Put 2 in for y in the second equation, to find x. | x − 2 = 1',
    'Add 2 to both sides, so that it cancels on the left. | x = 1 + 2 | x = 3',
    'Check: put both values into the first equation. Both sides come out equal. | 2·3 + 3·2 = 12 | 12 = 12',
    'Check the second equation in the same way. | 3 − 2 = 1 | 1 = 1',
  ]);
});

test('the steps of a system by graph', () => {
  expect(printSteps(solveSystem('2x+3y=12', 'x-y=1', 'graph'))).toEqual([
    'First equation: Subtract 2x from both sides, so that it cancels on the left. | 3y = −2x + 12',
    'First equation: Divide both sides by 3, the coefficient of y. | y = −(2/3)x + 4',
    'First equation: These two points satisfy it. Plot them, and draw the line through them. | (0, 4), (3, 2)',
    'Second equation: Subtract x from both sides, so that it cancels on the left. | −y = −x + 1',
    'Second equation: Divide both sides by −1, the coefficient of y. | y = x − 1',
    'Second equation: These two points satisfy it. Plot them, and draw the line through them. | (0, −1), (1, 0)',
    'The point where the lines cross is on both, so it solves both equations. Read it from the graph. | P = (3, 2)',
    'Check: put both values into the first equation. Both sides come out equal. | 2·3 + 3·2 = 12 | 12 = 12',
    'Check the second equation in the same way. | 3 − 2 = 1 | 1 = 1',
  ]);
});

test('the steps of a system by determinants', () => {
  expect(printSteps(solveSystem('2x+3y=12', 'x-y=1', 'determinants'))).toEqual([
    'The coefficients of the unknowns form the main determinant. Multiply along each diagonal, and subtract. | W = |2 3; 1 −1| = 2·(−1) − 1·3 = −2 − 3 = −5',
    'Replace the column of x with the right sides. | W_x = |12 3; 1 −1| = 12·(−1) − 1·3 = −12 − 3 = −15',
    'Replace the column of y with the right sides. | W_y = |2 12; 1 1| = 2·1 − 1·12 = 2 − 12 = −10',
    'The main determinant is not zero, so Cramer’s rule gives x. | x = W_x/W = −15/(−5) = 3',
    'The main determinant is not zero, so Cramer’s rule gives y. | y = W_y/W = −10/(−5) = 2',
    'Check: put both values into the first equation. Both sides come out equal. | 2·3 + 3·2 = 12 | 12 = 12',
    'Check the second equation in the same way. | 3 − 2 = 1 | 1 = 1',
  ]);
});
