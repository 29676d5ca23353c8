import svgpath from 'svgpath';
import { getDistance, getSegments, sampleRange, type Point } from '@/services/drawing/plane';
import { evaluateBezier, fitBezier, type Bezier } from './bezier';

/** A line gets this share of the tolerance, because the eye notices a slanted stem or a facet. */
const LINE_TOLERANCE_SHARE = 0.75;

/** The distance between the samples of a curve, in multiples of the tolerance. */
const SAMPLE_SPACING = 3;

/**
 * A short relative path in integers that stays within `tolerance` of `path`. The result has no
 * close commands, which a filled path does not need.
 */
export function simplifyPath(path: string, tolerance: number): string {
  const subpaths = readSubpaths(path).map((curves) => simplifySubpath(curves, tolerance));
  return formatRelativePath(subpaths);
}

function readSubpaths(path: string): Bezier[][] {
  const subpaths: Bezier[][] = [];
  svgpath(path)
    .abs()
    .unshort()
    .iterate(([command, ...parameters], _, x, y) => {
      if (command === 'M') subpaths.push([]);
      if (command === 'M' || command === 'Z') return;
      const numbers: number[] = parameters;
      if (command === 'H') numbers.push(y);
      if (command === 'V') numbers.unshift(x);
      const curve: Point[] = [[x, y]];
      for (let index = 0; index < numbers.length; index += 2) {
        curve.push([numbers[index], numbers[index + 1]]);
      }
      if (measureControlPolygon(curve) > 0) subpaths[subpaths.length - 1].push(curve);
    });
  return subpaths.filter((curves) => curves.length > 0);
}

/** Replaces runs of `curves` by single curves. Dynamic programming finds the shortest text. */
function simplifySubpath(curves: readonly Bezier[], tolerance: number): Bezier[] {
  const samples = curves.map((curve) => sampleCurve(curve, SAMPLE_SPACING * tolerance));
  const measureText = (subpath: Bezier[]): number => formatRelativePath([subpath]).length;
  const shortestPrefixes: Bezier[][] = [[]];
  for (let end = 1; end <= curves.length; end += 1) {
    const candidates = [[...shortestPrefixes[end - 1], curves[end - 1]]];
    for (let start = end - 1; start >= 0; start -= 1) {
      const runSamples = [curves[start][0], ...samples.slice(start, end).flat()];
      const curve =
        fitBezier(runSamples, 1, LINE_TOLERANCE_SHARE * tolerance) ??
        fitBezier(runSamples, 2, tolerance) ??
        fitBezier(runSamples, 3, tolerance);
      if (curve === null) break;
      candidates.push([...shortestPrefixes[start], curve]);
    }
    const lengths = candidates.map(measureText);
    shortestPrefixes.push(candidates[lengths.indexOf(Math.min(...lengths))]);
  }
  return shortestPrefixes[curves.length];
}

/** Leaves out the start, which is the end of the previous curve. */
function sampleCurve(curve: Bezier, spacing: number): Point[] {
  const stepCount = Math.max(3, Math.ceil(measureControlPolygon(curve) / spacing));
  return sampleRange(0, 1, stepCount)
    .slice(1)
    .map((parameter) => evaluateBezier(curve, parameter));
}

function measureControlPolygon(curve: Bezier): number {
  return getSegments(curve).reduce((length, [from, to]) => length + getDistance(from, to), 0);
}

function formatRelativePath(subpaths: readonly (readonly Bezier[])[]): string {
  const commands = subpaths.flatMap((curves) => [
    `M${curves[0][0].join(' ')}`,
    ...curves.map(([, ...points]) => 'LQC'[points.length - 1] + points.flat().join(' ')),
  ]);
  // Rounding precedes rel(), so that errors do not accumulate along the path.
  return svgpath(commands.join(''))
    .round(0)
    .rel()
    .iterate((segment) => {
      if (segment[0] !== 'l') return [segment];
      const [, dx, dy] = segment;
      if (dy === 0) return [['h', dx]];
      return dx === 0 ? [['v', dy]] : [segment];
    })
    .toString()
    .replace(/^M/, 'm');
}
