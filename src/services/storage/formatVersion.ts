import type { Storage } from './storage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** The format that this app writes. docs/stored-data.md describes it. */
const FORMAT_VERSION = 1;

/** A missing or damaged version counts as format 1. */
export async function hasNewerFormat(storage: Storage): Promise<boolean> {
  return Number(await storage.get(FORMAT_VERSION_KEY)) > FORMAT_VERSION;
}

/** Writes FORMAT_VERSION unless the stored version is the same or newer. */
export async function ensureFormatVersion(storage: Storage): Promise<void> {
  const isCurrent = Number(await storage.get(FORMAT_VERSION_KEY)) >= FORMAT_VERSION;
  if (!isCurrent) await storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
}
