import type { MessageKey } from '@/services/math/message';
import {
  SECTIONS,
  SOLVER_IDS,
  type GroupId,
  type SolverId,
} from '@/services/solver/catalog/sections';
import { createSearch } from './createSearch';

/** What every solver of a group calculates, so that "volume" finds all the solids. */
const GROUP_KEYWORD_KEYS: Readonly<Partial<Record<GroupId, MessageKey>>> = {
  triangles: 'search.planeFigureKeywords',
  quadrilaterals: 'search.planeFigureKeywords',
  'regular-polygons': 'search.planeFigureKeywords',
  circles: 'search.planeFigureKeywords',
  'solids-of-revolution': 'search.solidKeywords',
  prisms: 'search.solidKeywords',
  pyramids: 'search.solidKeywords',
};

/** Indexes the catalog in the language of `translateKey`. */
export function createSolverSearch(
  translateKey: (key: MessageKey) => string
): (query: string) => SolverId[] {
  const documents = SOLVER_IDS.map((id) => ({
    id,
    name: translateKey(`solver.${id}`),
    keywords: translateKey(`keywords.${id}`),
    categories: listCategoryKeys(id).map(translateKey).join(' '),
  }));
  return createSearch(documents, translateKey('search.stopWords'));
}

function listCategoryKeys(solverId: SolverId): MessageKey[] {
  const keys: MessageKey[] = [];
  for (const section of SECTIONS) {
    const group = section.groups.find(({ solverIds }) => solverIds.includes(solverId));
    if (!group) continue;
    keys.push(`section.${section.id}`, `group.${group.id}`);
    const keywordKey = GROUP_KEYWORD_KEYS[group.id];
    if (keywordKey) keys.push(keywordKey);
  }
  return keys;
}
