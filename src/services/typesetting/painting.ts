import type { Box, Extent } from './box';

/** Text in the interface font, with the left end of its baseline. */
interface PlacedWord {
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

/** `originX` and `originY` move the paths, so that several formulas can share one. */
export function paintBox(root: Box, originX: number = 0, originY: number = 0): TypesetFormula {
  let path = '';
  let tintedPath = '';
  const words: PlacedWord[] = [];

  function visitBox(box: Box, x: number, y: number, isTinted: boolean): void {
    const { outline, children } = box;
    if (outline) {
      const subpath = `M${Math.round(x)} ${Math.round(y)}${outline}`;
      if (isTinted) tintedPath += subpath;
      else path += subpath;
    } else if (children) {
      const tintsChildren = isTinted || box.isTinted === true;
      for (let index = 0; index < children.length; index += 1) {
        const child = children[index];
        visitBox(child.box, x + child.x, y + child.y, tintsChildren);
      }
    } else if (box.word) {
      words.push({ ...box.word, x, y });
    }
  }

  visitBox(root, originX, originY, false);
  return { width: root.width, ascent: root.ascent, descent: root.descent, path, tintedPath, words };
}
