const FIRST_TIMESTAMP = Date.UTC(2020, 0, 5, 12);

/** A distinct quadratic equation for each `index`. */
export function createRequest(index: number) {
  return {
    solverId: 'quadratic-equation',
    mode: 'coefficients',
    method: 'discriminant',
    inputs: { a: 1, b: 3, c: -index },
  } as const;
}

/** A saved solution titled "Problem `index`". A higher index is newer. */
export function createSavedRecord(index: number, overrides = {}) {
  const timestamp = new Date(FIRST_TIMESTAMP + index * 1000).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    ...createRequest(index),
    createdAt: timestamp,
    updatedAt: timestamp,
    saved: true,
    title: `Problem ${index}`,
    ...overrides,
  };
}

export function createHistoryRecord(index: number) {
  return createSavedRecord(index, { saved: false, title: null });
}

/** The records with the indexes from `count` down to 1. */
export function createRecords(count: number, createRecord = createSavedRecord) {
  return Array.from({ length: count }, (_, offset) => createRecord(count - offset));
}
