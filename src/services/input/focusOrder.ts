import type { ListField } from '@/services/solver/core';
import { hasText, listAllCells, listCells } from './drafts';
import type { Form } from './form';

/** The first empty cell, or the first cell if all are filled. */
export function getEntryCellId({ mode, drafts }: Form): string {
  const cells = listAllCells(mode.fields, drafts);
  return (cells.find((cell) => !hasText(drafts, cell.id)) ?? cells[0]).id;
}

/** The cell after `cellId`. The first cell follows the last. */
export function getNextCellId({ mode, drafts }: Form, cellId: string | null): string {
  const cellIds = listAllCells(mode.fields, drafts).map((cell) => cell.id);
  return cellIds[(cellIds.findIndex((id) => id === cellId) + 1) % cellIds.length];
}

export function hasCell({ mode, drafts }: Form, cellId: string): boolean {
  return listAllCells(mode.fields, drafts).some((cell) => cell.id === cellId);
}

/** The list that has room for another item, and whose last item is the filled cell `cellId`. */
export function findExtendableList(
  { mode, drafts }: Form,
  cellId: string | null
): ListField | undefined {
  return mode.fields
    .filter((field) => field.kind === 'list')
    .find((field) => {
      const cells = listCells(field, drafts);
      const lastCellId = cells[cells.length - 1].id;
      return lastCellId === cellId && hasText(drafts, lastCellId) && cells.length < field.maxCount;
    });
}
