import { createList, createMessage, formula, type Message } from '@/services/math';
import { getHomeSection, type SectionId, type SolverId } from '@/services/solver/catalog/sections';
import type { AnswerData } from '@/services/solver/core';
import type { Attempt } from './checkAnswer';

type Claim = 'noSolution' | 'infinite';

/** By section and not by problem, so that the buttons give nothing of the answer away. */
const CLAIMS_BY_SECTION: Readonly<Partial<Record<SectionId, readonly Claim[]>>> = {
  equations: ['noSolution', 'infinite'],
  'linear-system': ['noSolution', 'infinite'],
  'analytic-geometry': ['noSolution', 'infinite'],
  algebra: [],
};

/** The options of a choice, or else the claims that cannot be typed as a value. */
export function listPresetAttempts(
  solverId: SolverId,
  data: AnswerData | undefined
): { label: Message; attempt: Attempt }[] {
  if (data?.kind === 'choice')
    return data.options.map(({ id, label }) => ({ label, attempt: { kind: 'choice', id } }));
  const claims: readonly Claim[] = CLAIMS_BY_SECTION[getHomeSection(solverId).id] ?? ['noSolution'];
  return claims.map((kind) => ({ label: createMessage(`check.claim.${kind}`), attempt: { kind } }));
}

/** How to type an answer of this kind. It gives nothing of the answer away. */
export function describeAnswerFormat(data: AnswerData | undefined): Message {
  switch (data?.kind) {
    case 'roots':
      return createMessage('check.format.roots');
    case 'tuple':
      return createMessage('check.format.tuple', {
        example: createList(
          'point',
          [formula`x`, formula`y`, formula`z`].slice(0, data.values.length)
        ),
      });
    case 'points':
      return createMessage('check.format.points', {
        example: createList('point', [formula`x`, formula`y`]),
      });
    case 'line':
    case 'circle':
    case 'generalCircle':
      return createMessage('check.format.equation');
    case 'set':
      return createMessage('check.format.set');
    case 'factors':
      return createMessage('check.format.factors');
    case 'expression':
      return createMessage('check.format.expression', { variable: data.variable });
    default:
      return createMessage('check.format.number');
  }
}
