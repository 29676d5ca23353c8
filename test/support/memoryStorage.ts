import type { Storage } from '@/services/storage/storage';

interface MemoryStorage extends Storage {
  readonly values: Map<string, string>;
  /** While true, `get` rejects. */
  failsOnRead: boolean;
  /** While true, `set`, `remove` and `clear` reject. */
  failsOnWrite: boolean;
  /** Blocks every `get` until the returned function is called. */
  pauseReads(): () => void;
  /** Blocks every `set`, `remove` and `clear` until the returned function is called. */
  pauseWrites(): () => void;
  /** The parsed value of `key`, or null if there is none. */
  readJson(key: string): any;
}

/** A string in `initialValues` is stored as it is, and any other value as JSON. */
export function createMemoryStorage(initialValues: Record<string, unknown> = {}): MemoryStorage {
  const values = new Map<string, string>();
  for (const [key, value] of Object.entries(initialValues)) {
    values.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const barriers = { read: Promise.resolve(), write: Promise.resolve() };

  function pauseOperation(operation: keyof typeof barriers) {
    let resume = () => {};
    barriers[operation] = new Promise((resolve) => (resume = resolve));
    return resume;
  }

  async function runWrite(write: () => void) {
    await barriers.write;
    if (storage.failsOnWrite) throw new Error('Storage write failed: failsOnWrite=true');
    write();
  }

  const storage: MemoryStorage = {
    values,
    failsOnRead: false,
    failsOnWrite: false,
    pauseReads: () => pauseOperation('read'),
    pauseWrites: () => pauseOperation('write'),
    readJson: (key) => JSON.parse(values.get(key) ?? 'null'),
    async get(key) {
      // A slow read returns the value as of its start, which exposes a lost update.
      const value = values.get(key) ?? null;
      await barriers.read;
      if (storage.failsOnRead) throw new Error(`Storage read failed: key=${key}`);
      return value;
    },
    set: (key, value) => runWrite(() => values.set(key, value)),
    remove: (key) => runWrite(() => values.delete(key)),
    clear: () => runWrite(() => values.clear()),
  };
  return storage;
}
