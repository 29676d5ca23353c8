import {
  centerOnAxis,
  createRule,
  getHeight,
  groupBoxes,
  RULE_THICKNESS,
  stackBoxes,
  type Box,
  type PlacedBox,
} from './box';

interface TableFormat {
  readonly margin: number;
  readonly columnGap: number;
  /** The share of a column's free width that lies left of a cell: 0 aligns left and 1 right. */
  readonly getAlignment: (columnIndex: number) => number;
}

const TABLE_FORMATS = {
  grid: { margin: 170, columnGap: 900, getAlignment: () => 0.5 },
  ladder: { margin: 0, columnGap: 900, getAlignment: (columnIndex) => (columnIndex === 0 ? 1 : 0) },
  lines: { margin: 0, columnGap: 900, getAlignment: () => 0 },
} satisfies Record<string, TableFormat>;

/** Gives rows of digits and letters the same height, whatever their ascenders and descenders. */
const STRUT: PlacedBox = { box: { width: 0, ascent: 720, descent: 200 }, x: 0, y: 0 };

/** Aligns the cells of `rows` in columns, and centers the table on the axis. */
export function layoutTable(
  rows: readonly (readonly Box[])[],
  tableStyle: keyof typeof TABLE_FORMATS,
  scale: number
): Box {
  const { margin, columnGap, getAlignment }: TableFormat = TABLE_FORMATS[tableStyle];
  const columnWidths: number[] = [];
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      columnWidths[index] = Math.max(columnWidths[index] ?? 0, cell.width);
    });
  }

  const alignCells = (cells: readonly Box[]): Box => {
    const children = [STRUT];
    let columnX = margin;
    cells.forEach((box, index) => {
      const freeWidth = columnWidths[index] - box.width;
      children.push({ box, x: columnX + freeWidth * getAlignment(index), y: 0 });
      columnX += columnWidths[index] + columnGap;
    });
    return groupBoxes(children, margin);
  };

  const table = stackBoxes(rows.map(alignCells));
  const children: PlacedBox[] = [{ box: table, x: 0, y: 0 }];
  if (tableStyle === 'ladder') {
    const rule = createRule(RULE_THICKNESS, getHeight(table));
    const x = columnWidths[0] + (columnGap - RULE_THICKNESS) / 2;
    children.push({ box: rule, x, y: table.descent });
  }
  return centerOnAxis(groupBoxes(children), scale);
}
