import { createOperator, createRow, type Notation } from './notation';

const NAMED_CHARACTERS: Readonly<Record<string, string | undefined>> = {
  alpha: 'α',
  beta: 'β',
  gamma: 'γ',
  delta: 'δ',
  epsilon: 'ε',
  theta: 'θ',
  phi: 'φ',
  pi: 'π',
  Delta: 'Δ',
  infinity: '∞',
  reals: 'ℝ',
  emptySet: '∅',
  ellipsis: '…',
  angle: '∠',
};

const SYMBOL_NAME_PATTERN = /^([^\d_']+)_?([^']*)('*)$/;

/** The notation for a SymbolExpr name. */
export function convertSymbol(name: string): Notation {
  if (name.length === 1) return { kind: 'identifier', text: name };
  const match = SYMBOL_NAME_PATTERN.exec(name);
  if (!match) throw new Error(`Invalid symbol: name=${name}`);
  const [, stem, subscript, primes] = match;
  const base = convertNamePart(stem);
  const symbol: Notation = subscript
    ? { kind: 'subscript', base, script: convertNamePart(subscript) }
    : base;
  if (primes === '') return symbol;
  return createRow([symbol, ...Array.from(primes, () => createOperator('′', 'postfix'))]);
}

function convertNamePart(part: string): Notation {
  if (/^\d+$/.test(part)) return { kind: 'digits', text: part };
  return { kind: 'identifier', text: NAMED_CHARACTERS[part] ?? part };
}
