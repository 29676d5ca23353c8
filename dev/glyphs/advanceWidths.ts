const TABLE_DIRECTORY_OFFSET = 12;
const TABLE_RECORD_SIZE = 16;

/** The advance width of each of `characters` in a TrueType font, in thousandths of an em. */
export function readAdvanceWidths(font: Buffer, characters: string): Record<string, number> {
  const unitsPerEm = font.readUInt16BE(findTableOffset(font, 'head') + 18);
  const metricsOffset = findTableOffset(font, 'hmtx');
  return Object.fromEntries(
    Array.from(characters, (character) => {
      const advance = font.readUInt16BE(metricsOffset + 4 * findGlyphIndex(font, character));
      return [character, Math.round((1000 * advance) / unitsPerEm)];
    })
  );
}

function findTableOffset(font: Buffer, tag: string): number {
  for (let index = 0; index < font.readUInt16BE(4); index += 1) {
    const record = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_SIZE;
    if (font.toString('ascii', record, record + 4) === tag) return font.readUInt32BE(record + 8);
  }
  throw new Error(`Font has no such table: tag=${tag}`);
}

/** Reads the first subtable of `cmap`, which must have format 4. */
function findGlyphIndex(font: Buffer, character: string): number {
  const code = character.charCodeAt(0);
  const cmapOffset = findTableOffset(font, 'cmap');
  const subtableOffset = cmapOffset + font.readUInt32BE(cmapOffset + 8);
  const arraySize = font.readUInt16BE(subtableOffset + 6);

  let endCodeOffset = subtableOffset + 14;
  while (font.readUInt16BE(endCodeOffset) < code) endCodeOffset += 2;
  const startCodeOffset = endCodeOffset + arraySize + 2;
  const startCode = font.readUInt16BE(startCodeOffset);
  if (code < startCode) throw new Error(`Font has no glyph: character=${character}`);

  const idDelta = font.readUInt16BE(startCodeOffset + arraySize);
  const rangePointer = startCodeOffset + 2 * arraySize;
  const idRangeOffset = font.readUInt16BE(rangePointer);
  const baseIndex =
    idRangeOffset === 0
      ? code
      : font.readUInt16BE(rangePointer + idRangeOffset + 2 * (code - startCode));
  return (baseIndex + idDelta) % 0x10000;
}
