import type { GraphRole } from '@/services/solver/core';
import type { DotStyle, StrokeStyle } from '../shapes';

// Roles differ in stroke and size as well as in color, so that no meaning rests on color alone.

export const ROLE_STROKES: Readonly<Record<GraphRole, StrokeStyle>> = {
  given: { color: 'primary', width: 1.7 },
  found: { color: 'accent', width: 2.8 },
  construction: { color: 'muted', width: 1.25, isDashed: true, isInterruptible: true },
};

export const ROLE_DOTS: Readonly<Record<GraphRole, DotStyle>> = {
  given: { color: 'primary', radius: 4 },
  found: { color: 'highlight', borderColor: 'accent', radius: 5 },
  construction: { color: 'muted', radius: 2.75 },
};
