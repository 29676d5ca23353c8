import { createMessage, type Message } from '@/services/math';
import { getHomeSection, type SectionId, type SolverId } from '@/services/solver/catalog/sections';
import type { ChoiceOption } from '@/services/solver/core';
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
  choices: readonly ChoiceOption[] | null
): { label: Message; attempt: Attempt }[] {
  if (choices)
    return choices.map((option) => ({ label: option.label, attempt: { kind: 'choice', option } }));
  const claims: readonly Claim[] = CLAIMS_BY_SECTION[getHomeSection(solverId).id] ?? ['noSolution'];
  return claims.map((kind) => ({ label: createMessage(`check.claim.${kind}`), attempt: { kind } }));
}
