import { z } from 'zod/v3';
import { isSolverId, type SolverId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';

/** A solve in the history or, if `saved`, a saved solution. It holds inputs and never results. */
export interface SolveRecord extends SolveRequest {
  readonly id: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly saved: boolean;
  readonly title: string | null;
}

interface FavoriteTopic {
  readonly solverId: SolverId;
  readonly addedAt: string;
}

const solverIdSchema = z.custom<SolverId>((id) => typeof id === 'string' && isSolverId(id));
const timestampSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const scalarSchema = z.union([z.string(), z.number()]);

export const requestSchema = z.object({
  solverId: solverIdSchema,
  mode: z.string(),
  method: z.string().nullable(),
  inputs: z.record(z.union([scalarSchema, z.array(scalarSchema)])),
});

const recordSchema = requestSchema.extend({
  id: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  saved: z.boolean(),
  title: z.string().nullable(),
});

const favoriteSchema = z.object({ solverId: solverIdSchema, addedAt: timestampSchema });

/**
 * A type guard leaves the entry intact, with the fields that `schema` does not know. Entries are
 * immutable, so each is validated once however often its document changes.
 */
function createEntryGuard<Entry>(schema: z.ZodType<Entry>): (entry: unknown) => entry is Entry {
  const results = new WeakMap<object, boolean>();
  return (entry): entry is Entry => {
    if (typeof entry !== 'object' || entry === null) return false;
    if (!results.has(entry)) results.set(entry, schema.safeParse(entry).success);
    return results.get(entry) === true;
  };
}

export const isSolveRequest = createEntryGuard<SolveRequest>(requestSchema);
export const isSolveRecord = createEntryGuard<SolveRecord>(recordSchema);
export const isFavoriteTopic = createEntryGuard<FavoriteTopic>(favoriteSchema);
