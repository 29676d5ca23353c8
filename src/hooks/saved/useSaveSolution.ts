import { useMemo, useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolveRequest } from '@/services/solver/core';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { isSameProblem } from '@/store/helpers/recordChanges';
import { useStoreSelector } from '@/store/StoreProvider';

interface SaveSolution {
  /** Undefined until the write has succeeded, although the store lists the record at once. */
  readonly savedRecord: SolveRecord | undefined;
  /** Saves the problem, or renames `savedRecord` if there is one. */
  readonly saveWithTitle: (title: string | null) => Promise<void>;
}

export function useSaveSolution(request: SolveRequest): SaveSolution {
  const t = useTranslate();
  const { showToast } = useToast();
  const records = useStoreSelector((state) => state.records);
  const saveSolution = useStoreSelector((state) => state.saveSolution);
  const renameRecord = useStoreSelector((state) => state.renameRecord);
  const [isSaving, setIsSaving] = useState(false);
  const matchingRecord = useMemo(
    () => records.find((record) => record.saved && isSameProblem(record, request)),
    [records, request]
  );
  const savedRecord = isSaving ? undefined : matchingRecord;

  async function saveWithTitle(title: string | null): Promise<void> {
    if (savedRecord) {
      await renameRecord(savedRecord.id, title);
      return;
    }
    setIsSaving(true);
    const isWritten = await saveSolution(request, title);
    setIsSaving(false);
    if (isWritten) showToast({ text: t('saved.saveDone') });
  }

  return { savedRecord, saveWithTitle };
}
