import fc from 'fast-check';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { generateSolvableRequest } from './requests';

const TIMESTAMP = fc
  .date({ min: new Date('2025-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

export const SAVED_RECORD: fc.Arbitrary<SolveRecord> = fc
  .record({
    request: fc.constantFrom(...SOLVER_IDS).chain(generateSolvableRequest),
    id: fc.uuid({ version: 4 }),
    createdAt: TIMESTAMP,
    exerciseNumber: fc.integer({ min: 1, max: 999 }),
  })
  .map(({ request, id, createdAt, exerciseNumber }) => ({
    ...request,
    id,
    createdAt,
    updatedAt: createdAt,
    saved: true,
    title: `Exercise ${exerciseNumber}`,
  }));
