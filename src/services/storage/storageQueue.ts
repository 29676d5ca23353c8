import type { KeyFormat } from './snapshot';
import type { Storage } from './storage';
import {
  createStoredKey,
  type Change,
  type DocumentListener,
  type QueuedKey,
  type WriteResult,
} from './storedKey';

/** Lets the frame that shows a change paint first, and merges a burst of changes into one write. */
const WRITE_DELAY_MS = 150;

/** Passes the changed document to the key's listener at once, and resolves after the write. */
type KeyUpdater<Document> = (change: Change<Document>) => Promise<WriteResult>;

/** Runs every access to Storage in order, so that no write is based on a stale read. */
export interface StorageQueue {
  registerKey<Document>(
    format: KeyFormat<Document>,
    listener: DocumentListener<Document>
  ): KeyUpdater<Document>;
  /** Reads every key. A failure is reported to the key's listener, so it never rejects. */
  loadKeys(): Promise<void>;
  /** Enqueues the staged changes without waiting for WRITE_DELAY_MS. */
  flushChanges(): void;
  /** Clears the storage after every change made so far. Rejects if the storage does. */
  clearStorage(): Promise<void>;
}

export function createStorageQueue(storage: Storage): StorageQueue {
  const keys: QueuedKey[] = [];
  let lastTask: Promise<unknown> = Promise.resolve();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function flushChanges(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    for (const key of keys) void enqueueTask(key.createWriteTask());
  }

  return {
    registerKey(format, listener) {
      const key = createStoredKey(storage, format, listener);
      keys.push(key);
      return (change) => {
        flushTimer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
        return key.stageChange(change);
      };
    },
    loadKeys() {
      return enqueueTask(async () => {
        await Promise.all(keys.map((key) => key.loadDocument()));
      });
    },
    flushChanges,
    clearStorage() {
      flushChanges();
      return enqueueTask(async () => {
        await storage.clear();
        keys.forEach((key) => key.resetDocument());
      });
    },
  };
}
