import type { Box, Extent } from './box';

/** Text in the interface font, with the left end of its baseline. */
export interface PlacedWord {
  readonly text: string;
  readonly fontSize: number;
  readonly x: number;
  readonly y: number;
}

/** What to draw, in font units. The origin is the left end of the first baseline. */
export interface TypesetFormula extends Extent {
  /** One SVG path with every glyph and rule that is not tinted. */
  readonly path: string;
  readonly tintedPath: string;
  readonly words: readonly PlacedWord[];
}

export function paintBox(root: Box): TypesetFormula {
  let path = '';
  let tintedPath = '';
  const words: PlacedWord[] = [];

  function visitBox(box: Box, x: number, y: number, isParentTinted: boolean): void {
    const isTinted = isParentTinted || box.isTinted === true;
    if (box.outline) {
      const subpath = `M${Math.round(x)} ${Math.round(y)}${box.outline}`;
      if (isTinted) tintedPath += subpath;
      else path += subpath;
    }
    if (box.word) words.push({ ...box.word, x, y });
    box.children?.forEach((child) => visitBox(child.box, x + child.x, y + child.y, isTinted));
  }

  visitBox(root, 0, 0, false);
  return { width: root.width, ascent: root.ascent, descent: root.descent, path, tintedPath, words };
}
