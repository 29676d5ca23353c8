import type { Box } from './box';
import type { Point, Polyline } from './plane';

// Each function returns SVG path data. Subpaths start with an absolute move, so they can be joined.

export function formatPolylines(lines: readonly Polyline[]): string {
  let data = '';
  for (const line of lines) {
    for (let index = 0; index < line.length; index += 1) {
      data += (index === 0 ? 'M' : ' ') + formatPosition(line[index][0], line[index][1]);
    }
  }
  return data;
}

export function formatCircle(center: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1 `;
  return `M${formatPosition(center[0] - radius, center[1])}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
}

export function formatRoundedBox({ minX, minY, maxX, maxY }: Box, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `M${formatPosition(minX, minY + radius)}${arc}${radius} ${-radius}` +
    `L${formatPosition(maxX - radius, minY)}${arc}${radius} ${radius}` +
    `L${formatPosition(maxX, maxY - radius)}${arc}${-radius} ${radius}` +
    `L${formatPosition(minX + radius, maxY)}${arc}${-radius} ${-radius}z`
  );
}

/** Rounded to 0.1 dp, which is a third of a pixel on a dense screen. */
function formatPosition(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}
