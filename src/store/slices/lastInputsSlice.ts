import { z } from 'zod/v3';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';
import type { KeyFormat } from '@/services/storage/snapshot';
import { isSolveRequest } from '../helpers/entrySchemas';
import { reuseIfEqual } from '../helpers/reuseIfEqual';
import type { SliceContext } from '../types';

type LastInputs = Readonly<Partial<Record<SolverId, SolveRequest>>>;

export interface LastInputsSlice {
  lastInputs: LastInputs;
  /** Cheap enough to call on every key press. */
  rememberInputs: (request: SolveRequest) => void;
}

const LAST_INPUTS_FORMAT: KeyFormat<Readonly<Record<string, unknown>>> = {
  key: 'lastInputs',
  schema: z.record(z.unknown()),
  emptyDocument: {},
  retriesFailedChanges: true,
};

export function createLastInputsSlice({ set, get, queue }: SliceContext): LastInputsSlice {
  const updateEntries = queue.registerKey(LAST_INPUTS_FORMAT, (entries) => {
    const knownEntries: Readonly<Record<string, unknown>> = get().lastInputs;
    // A key press changes one entry, so the others are not validated again.
    const validEntries = Object.entries(entries).filter(
      ([solverId, entry]) =>
        entry === knownEntries[solverId] || (isSolveRequest(entry) && entry.solverId === solverId)
    );
    set({
      lastInputs: reuseIfEqual<LastInputs>(get().lastInputs, Object.fromEntries(validEntries)),
    });
  });
  let hasLastWriteFailed = false;

  return {
    lastInputs: {},
    rememberInputs: async ({ solverId, mode, method, inputs }) => {
      const entry = { ...get().lastInputs[solverId], solverId, mode, method, inputs };
      const result = await updateEntries((entries) => ({ ...entries, [solverId]: entry }));
      const hasFailed = result !== 'written';
      // Consecutive failures are reported once, so that typing does not raise a toast for each key.
      if (hasFailed && !hasLastWriteFailed) set({ storageFailure: 'failed' });
      hasLastWriteFailed = hasFailed;
    },
  };
}
