import { collectSymbolNames } from '@/services/math';
import type { ChoiceField, Field, ListField } from '@/services/solver/core';

export type CellSyntax = 'number' | 'angle' | 'equation';

/** One text input. A tuple or a list has several, and a choice has none. */
export interface Cell {
  readonly id: string;
  readonly syntax: CellSyntax;
}

/**
 * What was entered in all modes of a solver, as typed. Modes share a text where they share a cell
 * id: `u.x` is in both 2D and 3D, while a line's `k.A` and `k.m` stay apart.
 */
export interface Drafts {
  /** By cell id. The id of a chosen option or unit is under its field key. */
  readonly texts: Readonly<Record<string, string | undefined>>;
  /** The length of each list, by field key. */
  readonly itemCounts: Readonly<Record<string, number | undefined>>;
  /** The keys of the lines and circles that are typed as equations. */
  readonly equationKeys: readonly string[];
}

export const EMPTY_DRAFTS: Drafts = { texts: {}, itemCounts: {}, equationKeys: [] };

export function listCells(field: Field, drafts: Drafts): Cell[] {
  switch (field.kind) {
    case 'number':
    case 'integer':
      return [{ id: field.key, syntax: 'number' }];
    case 'angle':
    case 'equation':
      return [{ id: field.key, syntax: field.kind }];
    case 'tuple':
      if (drafts.equationKeys.includes(field.key)) return [{ id: field.key, syntax: 'equation' }];
      return field.components.map((component) =>
        createItemCell(field, collectSymbolNames(component).join())
      );
    case 'list':
      return Array.from({ length: getItemCount(field, drafts) }, (_, index) =>
        createItemCell(field, String(index))
      );
    case 'choice':
    case 'lengthUnit':
      return [];
  }
}

/** The cells of `fields` in reading order. */
export function listAllCells(fields: readonly Field[], drafts: Drafts): Cell[] {
  return fields.flatMap((field) => listCells(field, drafts));
}

/** The cells that make up the input of `field`. The blank items of a list are left out. */
export function listInputCells(field: Field, drafts: Drafts): Cell[] {
  const cells = listCells(field, drafts);
  return field.kind === 'list' ? cells.filter((cell) => hasText(drafts, cell.id)) : cells;
}

export function getText(drafts: Drafts, cellId: string): string {
  return drafts.texts[cellId] ?? '';
}

export function hasText(drafts: Drafts, cellId: string): boolean {
  return getText(drafts, cellId).trim() !== '';
}

export function setText(drafts: Drafts, cellId: string, text: string): Drafts {
  return { ...drafts, texts: { ...drafts.texts, [cellId]: text } };
}

/** The first option counts as chosen until another is. */
export function getChoiceId(field: ChoiceField, drafts: Drafts): string {
  const chosenOption = field.options.find((option) => option.id === getText(drafts, field.key));
  return (chosenOption ?? field.options[0]).id;
}

export function getFieldTexts(field: Field, drafts: Drafts): string[] {
  return listCells(field, drafts).map((cell) => getText(drafts, cell.id));
}

/** Fills the cells of `field` in order and empties the remaining ones. A list is resized to fit. */
export function setFieldTexts(field: Field, drafts: Drafts, texts: readonly string[]): Drafts {
  const resized =
    field.kind === 'list'
      ? { ...drafts, itemCounts: { ...drafts.itemCounts, [field.key]: texts.length } }
      : drafts;
  return listCells(field, resized).reduce(
    (result, cell, index) => setText(result, cell.id, texts[index] ?? ''),
    resized
  );
}

export function setEquationEntry(drafts: Drafts, fieldKey: string, isEquation: boolean): Drafts {
  const otherKeys = drafts.equationKeys.filter((key) => key !== fieldKey);
  return { ...drafts, equationKeys: isEquation ? [...otherKeys, fieldKey] : otherKeys };
}

export function appendListItem(field: ListField, drafts: Drafts): Drafts {
  return setFieldTexts(field, drafts, [...getFieldTexts(field, drafts), '']);
}

export function removeListItem(field: ListField, drafts: Drafts, itemIndex: number): Drafts {
  const texts = getFieldTexts(field, drafts).filter((_, index) => index !== itemIndex);
  return setFieldTexts(field, drafts, texts);
}

function getItemCount(field: ListField, drafts: Drafts): number {
  return Math.max(field.minCount, drafts.itemCounts[field.key] ?? 0);
}

function createItemCell(field: Field, itemName: string): Cell {
  return { id: `${field.key}.${itemName}`, syntax: 'number' };
}
