/** The equations of a system, or else `text` alone. */
export function splitEquations(text: string): string[] {
  const parts = text.split(/;|,\s|\n/).filter((part) => part.trim() !== '');
  return parts.length === 1 ? splitAtBareComma(parts[0]) : parts;
}

/** Splits between two equals signs, at the only comma or the only one that is no decimal mark. */
function splitAtBareComma(text: string): string[] {
  const sides = text.split('=');
  if (sides.length !== 3) return [text];
  const [left, middle, right] = sides;
  const halves = [middle.split(','), middle.replace(/(\D),|,(?=\D)/g, '$1;').split(';')].find(
    (pieces) => pieces.length === 2
  );
  return halves ? [`${left}=${halves[0]}`, `${halves[1]}=${right}`] : [text];
}
