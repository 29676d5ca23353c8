import { getAnswerDouble, printBranchAnswers, solveKnowns } from '@test/support/solveKnowns';

test.each([
  ['triangle a=4 b=13 c=15', 'area', 'A = 24'],
  ['triangle a=3 b=5 gamma=120', 'c', 'c = 7'],
  ['triangle a=7 b=7 alpha=35', 'beta', 'β = 35°'],
  ['triangle ha=20 hb=15 hc=12', 'c', 'c = 25'],
  ['triangle alpha=60 beta=60 r=1', 'a', 'a = 2√3 ≈ 3.4641'],
  ['equilateral-triangle a=6', 'area', 'A = 9√3 ≈ 15.5885'],
  ['right-triangle a=15 h=12', 'b', 'b = 20'],
  ['right-triangle r=2 R=6.5', 'a', 'a = 12'],
  ['isosceles-triangle a=12 r=3', 'b', 'b = 10'],
  ['triangle-30-60-90 area=8√3', 'c', 'c = 8'],
  ['square d=6', 'a', 'a = 3√2 ≈ 4.2426'],
  ['rectangle d=13 area=60', 'a', 'a = 12'],
  ['rhombus a=8 h=4', 'alpha', 'α = 30°'],
  ['parallelogram a=7 b=9 e=14', 'f', 'f = 8'],
  ['trapezoid a=25 b=4 c=10 d=17', 'h', 'h = 8'],
  ['trapezoid a=10 b=6 h=3 alpha=90', 'd', 'd = 5'],
  ['trapezoid b=1 d=3 alpha=90 area=3', 'a', 'a ≈ 3.7170'],
  ['right-trapezoid a=4 b=7 h=3', 'alpha', 'α = 135°'],
  ['isosceles-trapezoid a=11 b=5 h=6', 'd', 'd = 10'],
  ['kite a=5 b=12 beta=90', 'f', 'f = 120/13 ≈ 9.2308'],
  ['pentagon a=2', 'd', 'd = 1 + √5 ≈ 3.2361'],
  ['hexagon R=2', 'area', 'A = 6√3 ≈ 10.3923'],
  ['octagon R=1', 'area', 'A = 2√2 ≈ 2.8284'],
  ['dodecagon R=2', 'area', 'A = 12'],
  ['regular-polygon a=7 R=7', 'n', 'n = 6'],
  ['regular-polygon a=4 R=5.85', 'n', 'n = 9'],
  ['regular-polygon a=3 d=6', 'n', 'n = 6'],
  ['regular-polygon a=2 d=1+√5', 'n', 'n = 5'],
  ['regular-polygon a=4 d=6.47', 'n', 'n = 5'],
  ['regular-polygon a=4 d=10.45', 'n', 'n = 8'],
  ['regular-polygon n=7 R=1', 'd', 'd ≈ 1.9499'],
  ['circle perimeter=10', 'r', 'r = 5/π ≈ 1.5915'],
  ['circle-sector r=2 alpha=270', 'segmentArea', 'A_s = 2 + 3π ≈ 11.4248'],
  ['ellipse a=2 b=1', 'perimeter', 'P ≈ 9.6884'],
  ['ellipse a=4 b=4', 'perimeter', 'P = 8π ≈ 25.1327'],
  ['ellipse a=8 b=17', 'c', 'c = 15'],
  ['annulus w=1 area=9π', 'R', 'R = 5'],
  ['annulus-sector R=5 r=1 alpha=45', 'area', 'A = 3π ≈ 9.4248'],
  ['sphere volume=288π', 'r', 'r = 6'],
  ['cylinder h=3 surface=20π', 'r', 'r = 2'],
  ['cone h=12 lateral=65π', 'r', 'r = 5'],
  ['truncated-cone R=4 h=3 volume=21π', 'r', 'r = 1'],
  ['truncated-cone h=4 lateral=35π volume=52π', 'r', 'r = 2'],
  ['truncated-cone h=4 surface=64π volume=52π', 'r', 'r = 2'],
  ['truncated-cone l=5 surface=64π volume=52π', 'r', 'r = 2'],
  ['spherical-sector h=2 surface=4π', 'R', 'R = 1'],
  ['spherical-sector R=13 h=1', 'surface', 'S = 91π ≈ 285.8849'],
  ['spherical-cap a=3 volume=18π', 'h', 'h = 3'],
  ['spherical-cap R=2 h=4', 'a', 'a = 0'],
  ['spherical-wedge R=3 alpha=90', 'surface', 'S = 18π ≈ 56.5487'],
  ['spherical-lune R=3 area=6π', 'alpha', 'α = 60°'],
  ['spherical-segment a=4 b=4 h=6', 'R', 'R = 5'],
  ['spherical-segment R=5 surface=35π volume=38π/3', 'b', 'b = 3'],
  ['spherical-segment lateral=10π surface=35π volume=38π/3', 'R', 'R = 5'],
  ['spherical-zone R=4 h=1', 'area', 'A = 8π ≈ 25.1327'],
  ['cube surface=24', 'diagonal', 'D = 2√3 ≈ 3.4641'],
  ['square-prism h=1 diagonal=3', 'a', 'a = 2'],
  ['cuboid a=2 b=3 surface=52', 'h', 'h = 4'],
  ['cuboid diagonal=7 lateral=36 volume=36', 'a', 'a = 6'],
  ['cuboid diagonal=7 surface=72 volume=36', 'a', 'a = 6'],
  ['cuboid diagonal=7√3 surface=294 volume=343', 'a', 'a = 7'],
  ['triangular-prism a=5 b=5 c=6 h=2', 'surface', 'S = 56'],
  ['regular-triangular-prism a=2 h=5', 'volume', 'V = 5√3 ≈ 8.6603'],
  ['hexagonal-prism a=2 h=5', 'volume', 'V = 30√3 ≈ 51.9615'],
  ['pentagonal-prism a=1 h=1', 'volume', 'V ≈ 1.7205'],
  ['regular-tetrahedron a=3', 'h', 'h = √6 ≈ 2.4495'],
  ['triangular-pyramid a=3 e=2', 'h', 'h = 1'],
  ['square-pyramid h=12 surface=360', 'a', 'a = 10'],
  ['hexagonal-pyramid a=3 e=5', 'volume', 'V = 18√3 ≈ 31.1769'],
  ['pythagorean-theorem a=2 b=2', 'c', 'c = 2√2 ≈ 2.8284'],
  ['thales-theorem a=2 b=5 c=3', 'd', 'd = 7.5'],
  ['thales-circle d=17 a=8', 'b', 'b = 15'],
  ['law-of-sines a=5 b=10 alpha=30', 'beta', 'β = 90°'],
  ['law-of-cosines a=7 b=8 c=5', 'alpha', 'α = 60°'],
])('%s gives %s', (request, key, expected) => {
  expect(printBranchAnswers(solveKnowns(request), key)).toBe(expected);
});

test.each([
  ['triangle a=1 b=√3 alpha=30', 'c', 'c = 2 or c = 1'],
  ['triangle a=4 b=6 area=6', 'gamma', 'γ = 30° or γ = 150°'],
  ['triangle a=5.8 b=5.4 r=0.1', 'c', 'c ≈ 0.4510 or c ≈ 11.1928'],
  ['trapezoid a=4 d=2 alpha=90 area=1', 'b', 'b ≈ 2.0277 or b ≈ 5.9900'],
  ['trapezoid a=3 d=3 alpha=92 area=9', 'b', 'b ≈ 3.0034 or b ≈ 5.0901'],
  ['circle-sector r=5 chord=5', 'alpha', 'α = 60° or α = 300°'],
  ['ellipse a=5 c=3', 'b', 'b = 4 or b = √34 ≈ 5.8310'],
  ['cone l=5 volume=12π', 'r', 'r = 3 or r ≈ 4.7352'],
  ['spherical-sector R=1 surface=4π', 'h', 'h = 2 or h = 1.6'],
  ['spherical-cap R=13 a=5', 'h', 'h = 1 or h = 25'],
  ['spherical-segment R=5 a=4 b=3', 'h', 'h = 1 or h = 7'],
])('%s has two values of %s', (request, key, expected) => {
  expect(printBranchAnswers(solveKnowns(request), key)).toBe(expected);
});

test.each([
  ['triangle a=7 b=8 alpha=60', 'c', 'c = 5 or c = 3'],
  ['triangle a=13 b=15 hc=12', 'c', 'c = 14 or c = 4'],
  ['triangle a=5 b=5 hc=4', 'c', 'c = 6'],
  ['triangle a=4 b=4 gamma=45', 'alpha', 'α = 67.5°'],
  ['law-of-sines a=7 b=5 alpha=60', 'c', 'c = 8'],
  ['isosceles-triangle b=2 beta=45', 'area', 'A = √2 ≈ 1.4142'],
  ['rhombus a=5 h=4.8', 'e', 'e = 8'],
  ['parallelogram a=6 b=5 ha=4', 'f', 'f = 5'],
  ['parallelogram a=14 b=13 e=15', 'area', 'A = 168'],
])('%s keeps %s exact although an angle or a ratio is rounded', (request, key, expected) => {
  expect(printBranchAnswers(solveKnowns(request), key)).toBe(expected);
});

test.each([
  ['elliptic', 'V = 45π ≈ 141.3717'],
  ['parabolic', 'V = 43π ≈ 135.0885'],
])('a barrel with %s staves', (method, expected) => {
  expect(printBranchAnswers(solveKnowns('barrel D=4 d=2 h=15', {}, method), 'volume')).toBe(
    expected
  );
});

const RADIANS_PER_DEGREE = Math.PI / 180;

test.each([
  ['triangle a=1 b=1 gamma=1e-6', 'c', 1e-6 * RADIANS_PER_DEGREE],
  ['triangle a=2 b=1 gamma=1e-9', 'beta', 1e-9],
  ['triangle a=1 b=2 gamma=179.9999997', 'alpha', 1e-7],
  ['triangle a=1e9 b=1e9 c=1e-9', 'area', 0.5],
  ['triangle a=3e150 b=4e150 c=5e150', 'area', 6e300],
  ['triangle a=3e-150 b=4e-150 c=5e-150', 'area', 6e-300],
  ['law-of-cosines a=2 b=1 gamma=1e-6', 'beta', 1e-6],
  ['right-triangle a=1e9 b=1e-9', 'r', 5e-10],
  ['isosceles-triangle a=1e-9 b=1e9', 'beta', 1e-18 / RADIANS_PER_DEGREE],
  ['rectangle perimeter=1e9 area=1.7', 'b', 3.4e-9],
  ['cone r=1e-9 h=1e150', 'l', 1e150],
  ['cylinder h=3e-9 surface=20e-18*π', 'r', 2e-9],
  ['cylinder h=1e6 surface=1', 'r', 5e-7 / Math.PI],
  ['annulus R=1e12 area=2', 'w', 1e-12 / Math.PI],
  ['trapezoid b=1 h=4 beta=60 area=1e17', 'f', Math.hypot(1 + 4 / Math.sqrt(3), 4)],
  ['circle-sector r=1e12 arc=6', 'segmentArea', 1.8e-11],
  ['ellipse a=1e9 b=1e-9', 'perimeter', 4e9],
  ['spherical-cap R=6371000.5 a=1.3', 'h', 1.69 / 12742001],
])('%s keeps the accuracy of %s', (request, key, expected) => {
  expect(getAnswerDouble(solveKnowns(request), key) / expected).toBeCloseTo(1, 9);
});
