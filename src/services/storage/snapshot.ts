import type { ZodType } from 'zod/v3';
import { ensureFormatVersion, hasNewerFormat } from './formatVersion';
import type { Storage } from './storage';

/** Android cannot read back a value of more than about 2 MB. */
export const MAX_VALUE_BYTES = 1_500_000;

/** How one key is stored. Its document is the parsed JSON, with entries of any shape. */
export interface KeyFormat<Document> {
  readonly key: string;
  /** Validates only the outer array or object, so that a damaged entry affects no other. */
  readonly schema: ZodType<Document>;
  readonly emptyDocument: Document;
  /** If set, a change whose write failed stays in effect and is retried with the next write. */
  readonly retriesFailedChanges?: boolean;
  /** Removes expendable entries from a document that is `excessByteCount` over MAX_VALUE_BYTES. */
  readonly evictEntries?: (document: Document, excessByteCount: number) => Document;
}

/** The content of a key at its last read or write. */
export interface Snapshot<Document> {
  readonly text: string | null;
  readonly document: Document;
  /** Set if `text` is not a document. `document` is then empty. */
  readonly isDamaged?: boolean;
}

export class ValueTooLargeError extends Error {}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * Returns `previous`, without parsing, if the stored text is unchanged. Rejects if the key cannot
 * be read, or if it holds a newer format that this version cannot parse.
 */
export async function readSnapshot<Document>(
  storage: Storage,
  format: KeyFormat<Document>,
  previous: Snapshot<Document>
): Promise<Snapshot<Document>> {
  const text = await storage.get(format.key);
  if (text === previous.text) return previous;
  if (text === null) return { text, document: format.emptyDocument };
  try {
    return { text, document: format.schema.parse(JSON.parse(text)) };
  } catch (error) {
    if (await hasNewerFormat(storage)) throw error;
    return { text, document: format.emptyDocument, isDamaged: true };
  }
}

/** Replaces `current` with `document`. Rejects with ValueTooLargeError or the storage's error. */
export async function writeSnapshot<Document>(
  storage: Storage,
  format: KeyFormat<Document>,
  current: Snapshot<Document>,
  document: Document
): Promise<Snapshot<Document>> {
  const next = serializeDocument(format, document, current.text ?? '');
  if (next.text === current.text) return next;
  if (current.isDamaged) await backUpDamagedText(storage, format.key, current.text ?? '');
  await ensureFormatVersion(storage);
  await storage.set(format.key, next.text);
  return next;
}

function serializeDocument<Document>(
  format: KeyFormat<Document>,
  fullDocument: Document,
  currentText: string
): { text: string; document: Document } {
  const fullText = JSON.stringify(fullDocument);
  const excessByteCount = countBytes(fullText) - MAX_VALUE_BYTES;
  if (excessByteCount <= 0) return { text: fullText, document: fullDocument };

  const document = format.evictEntries?.(fullDocument, excessByteCount) ?? fullDocument;
  const text = JSON.stringify(document);
  const byteCount = countBytes(text);
  // A value that is already over the limit may still shrink.
  if (byteCount > Math.max(MAX_VALUE_BYTES, countBytes(currentText))) {
    throw new ValueTooLargeError(`Value is too large: key=${format.key}, byteCount=${byteCount}`);
  }
  return { text, document };
}

/** Copies `text` to the first of `<key>.damaged.1`, `<key>.damaged.2`, … that holds no other. */
async function backUpDamagedText(storage: Storage, key: string, text: string): Promise<void> {
  for (let backupNumber = 1; ; backupNumber += 1) {
    const backupKey = `${key}.damaged.${backupNumber}`;
    const existingText = await storage.get(backupKey);
    if (existingText === null || existingText === text) return storage.set(backupKey, text);
  }
}
