import { createMessage } from '@/services/math';
import type { Answer, Interval, Working } from '../../core';
import { coversAllReals, createSetAnswer } from './sets';

export function createSolutionSetAnswer(unknown: string, intervals: readonly Interval[]): Answer {
  const heading = { key: 'set', label: createMessage('equations.label.solution') };
  return createSetAnswer(heading, unknown, intervals);
}

export function describeSolutionSet(
  intervals: readonly Interval[]
): Pick<Working, 'status' | 'message'> {
  if (intervals.length === 0) {
    return { status: 'noSolution', message: createMessage('equations.status.noSolution') };
  }
  if (coversAllReals(intervals)) {
    return { status: 'infinite', message: createMessage('equations.status.allReals') };
  }
  return { status: 'ok' };
}
