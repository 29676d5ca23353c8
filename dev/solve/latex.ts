import type { Notation } from '@/services/math/printing/notation';

const COMMANDS: Readonly<Record<string, string | undefined>> = {
  '−': '-',
  '·': '\\cdot ',
  '×': '\\times ',
  '±': '\\pm ',
  '≤': '\\le ',
  '≥': '\\ge ',
  '≠': '\\ne ',
  '≈': '\\approx ',
  '∈': '\\in ',
  '∉': '\\notin ',
  '∪': '\\cup ',
  '∥': '\\parallel ',
  '⊥': '\\perp ',
  '⇒': '\\Rightarrow ',
  '°': '^\\circ ',
  '′': "'",
  '∞': '\\infty ',
  ℝ: '\\mathbb{R}',
  '∅': '\\emptyset ',
  '…': '\\ldots ',
  '∠': '\\angle ',
  '{': '\\{',
  '}': '\\}',
  α: '\\alpha ',
  β: '\\beta ',
  γ: '\\gamma ',
  δ: '\\delta ',
  ε: '\\varepsilon ',
  θ: '\\theta ',
  φ: '\\varphi ',
  π: '\\pi ',
  Δ: '\\Delta ',
};

const COLUMN_SPECS = { grid: 'ccc', ladder: 'r|l', lines: 'l' } as const;

export function printNotationAsLatex(notation: Notation): string {
  switch (notation.kind) {
    case 'row':
      return notation.items.map(printNotationAsLatex).join('');
    case 'digits':
      return notation.text.replace(',', '{,}');
    case 'identifier':
    case 'operator':
      return escapeCharacter(notation.text);
    case 'function':
      return `\\operatorname{${notation.text}}`;
    case 'words':
      return `\\text{ ${notation.text} }`;
    case 'unit':
      return `\\,\\text{${notation.unit.symbol}}${notation.unit.power > 1 ? `^${notation.unit.power}` : ''}`;
    case 'fraction':
      return `\\frac${printGroup(notation.numerator)}${printGroup(notation.denominator)}`;
    case 'root':
      return `\\sqrt${notation.degree ? `[${printNotationAsLatex(notation.degree)}]` : ''}${printGroup(notation.radicand)}`;
    case 'superscript':
      return `${printNotationAsLatex(notation.base)}^${printGroup(notation.script)}`;
    case 'subscript':
      return `${printNotationAsLatex(notation.base)}_${printGroup(notation.script)}`;
    case 'fence':
      return `\\left${escapeCharacter(notation.open)}${printNotationAsLatex(notation.body)}\\right${escapeCharacter(notation.close || '.')}`;
    case 'table': {
      const rows = notation.rows.map((row) => row.map(printNotationAsLatex).join(' & '));
      return `\\begin{array}{${COLUMN_SPECS[notation.style]}}${rows.join(' \\\\ ')}\\end{array}`;
    }
    case 'arrow':
      return `\\vec${printGroup(notation.body)}`;
    case 'tint':
      return printNotationAsLatex(notation.body);
  }
}

function printGroup(notation: Notation): string {
  return `{${printNotationAsLatex(notation)}}`;
}

function escapeCharacter(character: string): string {
  return COMMANDS[character] ?? character;
}
