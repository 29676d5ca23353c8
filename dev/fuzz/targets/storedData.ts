import fc from 'fast-check';
import { z } from 'zod/v3';
import { createStore } from 'zustand';
import { createForm } from '@/services/input/form';
import { validateForm } from '@/services/input/formValidation';
import { getSolver } from '@/services/solver/catalog/registry';
import { isSolverId } from '@/services/solver/catalog/sections';
import type { Storage } from '@/services/storage/storage';
import { createStorageQueue } from '@/services/storage/storageQueue';
import { listRecords } from '@/store/helpers/recordChanges';
import { createFavoritesSlice } from '@/store/slices/favoritesSlice';
import { createLastInputsSlice } from '@/store/slices/lastInputsSlice';
import { createSettingsSlice } from '@/store/slices/settingsSlice';
import type { StoreState } from '@/store/types';
import STORED_DOCUMENTS from '../../../test/fixtures/storedFormat1.json';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { assertProperty } from '../fault';
import { GARBAGE_TEXT, mutateText } from '../generators/text';
import { assertIntactMessage, verifyText } from '../oracles/verifyDisplay';
import { createEnglishOptions } from '../printOptions';
import { createTrials } from '../trial';
import { solveAndVerify } from './solvers';

const FOREIGN_VALUE = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  GARBAGE_TEXT,
  fc.constantFrom('constructor', 'toString', 'cone', 'any', 'text')
);

/** One key, whose text is damaged as JSON or as characters. */
const DAMAGED_ENTRY = fc.oneof(
  ...Object.entries(STORED_DOCUMENTS).map(([key, document]) => {
    const text = fc.oneof(
      { arbitrary: replaceOneNode(document).map((damaged) => JSON.stringify(damaged)), weight: 3 },
      mutateText(fc.constant(JSON.stringify(document)))
    );
    return fc.record({ key: fc.constant(key), text });
  })
);

export const STORED_DATA_TRIALS = createTrials(DAMAGED_ENTRY, async ({ key, text }) => {
  const storage = createMemoryStorage({ [key]: text });
  const { settings, favorites, lastInputs, records } = await loadState(storage);
  assertProperty(storage.values.get(key) === text, 'Reading changed the stored text');
  assertProperty(favorites.every(isSolverId), 'Favorite is not a solver');
  const options = createEnglishOptions({ decimals: settings.decimals, decimalMark: ',' });
  for (const request of [...records, ...Object.values(lastInputs)]) {
    const solution = solveAndVerify(request, settings);
    verifyText(solution, options, false);
    const form = createForm(getSolver(request.solverId), request, { ...settings, ...options });
    validateForm(form, () => solution).forEach(({ message }) =>
      assertIntactMessage(message, options)
    );
  }
});

function replaceOneNode(node: unknown): fc.Arbitrary<unknown> {
  if (typeof node !== 'object' || node === null) return FOREIGN_VALUE;
  const variants = Object.entries(node).map(([key, child]) =>
    replaceOneNode(child).map((replacement) =>
      Object.assign(structuredClone(node), { [key]: replacement })
    )
  );
  return fc.oneof(FOREIGN_VALUE, ...variants);
}

/** The records slice imports a native module, so its key is registered here. */
async function loadState(storage: Storage): Promise<StoreState> {
  const queue = createStorageQueue(storage);
  const store = createStore<StoreState>((set, get) => {
    const context = { set, get, queue };
    const recordsFormat = { key: 'records', schema: z.array(z.unknown()), emptyDocument: [] };
    queue.registerKey<unknown[]>(recordsFormat, (entries) =>
      set({ records: listRecords(entries) })
    );
    return {
      ...createSettingsSlice(context),
      ...createFavoritesSlice(context),
      ...createLastInputsSlice(context),
    } as StoreState;
  });
  await queue.loadKeys();
  return store.getState();
}
