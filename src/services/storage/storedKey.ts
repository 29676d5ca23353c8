import {
  readSnapshot,
  ValueTooLargeError,
  writeSnapshot,
  type KeyFormat,
  type Snapshot,
} from './snapshot';
import type { Storage } from './storage';

/** A pure function. It runs once for the screen, and again on what the key holds at the write. */
export type Change<Document> = (document: Document) => Document;

/** `failed` means that no read has succeeded yet. */
export type ReadStatus = 'loading' | 'ready' | 'failed';

export type WriteResult = 'written' | 'failed' | 'tooLarge';

export type DocumentListener<Document> = (document: Document, status: ReadStatus) => void;

/** What the queue needs of a key, whatever its document type. No promise here rejects. */
export interface QueuedKey {
  loadDocument(): Promise<void>;
  /** Closes the batch of changes staged since the last call, and returns the task that writes it. */
  createWriteTask(): () => Promise<void>;
  /** Records that the storage was cleared. */
  resetDocument(): void;
}

interface StoredKey<Document> extends QueuedKey {
  stageChange(change: Change<Document>): Promise<WriteResult>;
}

/** One key in memory: its last snapshot, and the changes that have not been written yet. */
export function createStoredKey<Document>(
  storage: Storage,
  format: KeyFormat<Document>,
  listener: DocumentListener<Document>
): StoredKey<Document> {
  const emptySnapshot: Snapshot<Document> = { text: null, document: format.emptyDocument };
  let snapshot = emptySnapshot;
  let status: ReadStatus = 'loading';
  let visibleDocument = format.emptyDocument;
  let failedChanges: Change<Document>[] = [];
  const pendingChanges: Change<Document>[] = [];
  const batchResolvers: ((result: WriteResult) => void)[] = [];

  function applyChanges(changes: readonly Change<Document>[]): Document {
    return changes.reduce((document, change) => change(document), snapshot.document);
  }

  function publishDocument(): void {
    visibleDocument = applyChanges([...failedChanges, ...pendingChanges]);
    listener(visibleDocument, status);
  }

  async function refreshSnapshot(): Promise<void> {
    snapshot = await readSnapshot(storage, format, snapshot);
    status = 'ready';
  }

  /** Writes the failed changes and the oldest `changeCount` pending ones. */
  async function writeChanges(changeCount: number): Promise<WriteResult> {
    const changes = [...failedChanges, ...pendingChanges.slice(0, changeCount)];
    try {
      await refreshSnapshot();
      snapshot = await writeSnapshot(storage, format, snapshot, applyChanges(changes));
      failedChanges = [];
      return 'written';
    } catch (error) {
      failedChanges = format.retriesFailedChanges ? changes : [];
      return error instanceof ValueTooLargeError ? 'tooLarge' : 'failed';
    } finally {
      pendingChanges.splice(0, changeCount);
      publishDocument();
    }
  }

  return {
    stageChange(change) {
      pendingChanges.push(change);
      visibleDocument = change(visibleDocument);
      listener(visibleDocument, status);
      return new Promise((resolve) => batchResolvers.push(resolve));
    },
    async loadDocument() {
      try {
        await refreshSnapshot();
      } catch {
        if (status === 'loading') status = 'failed';
      }
      publishDocument();
    },
    createWriteTask() {
      const resolvers = batchResolvers.splice(0);
      return async () => {
        if (resolvers.length === 0) return;
        const result = await writeChanges(resolvers.length);
        resolvers.forEach((resolve) => resolve(result));
      };
    },
    resetDocument() {
      snapshot = emptySnapshot;
      status = 'ready';
      failedChanges = [];
      publishDocument();
    },
  };
}
