import {
  convertFromDegrees,
  createAngleWithUnit,
  createList,
  createPhrase,
  createRelation,
  type Expr,
} from '@/services/math';
import type { Problem } from './problem';
import type { Entry } from './readFields';
import type { Field } from './solverTypes';

/** The inputs of `problem` in one line, each after its field's symbol: r = 3, h = 4. */
export function createDefaultStatement(problem: Problem): Expr {
  const items = problem.mode.fields.flatMap((field) => {
    const entry = problem.entries.get(field.key);
    if (entry === undefined || field.kind === 'lengthUnit') return [];
    const value = displayEntry(entry, field, problem);
    if (field.symbol === undefined) return [value];
    return [createRelation(field.symbol, entry.kind === 'equation' ? ':' : '=', value)];
  });
  return createList('plain', items);
}

function displayEntry(entry: Entry, field: Field, { settings: { angleUnit } }: Problem): Expr {
  switch (entry.kind) {
    case 'number':
      if (field.kind !== 'angle') return entry.number.expr;
      return createAngleWithUnit(convertFromDegrees(entry.number.value, angleUnit), angleUnit);
    case 'numbers':
      return createList(
        field.kind === 'list' ? 'plain' : 'point',
        entry.numbers.map((number) => number.expr)
      );
    case 'equation':
      return entry.expr;
    case 'choice': {
      const options = field.kind === 'choice' ? field.options : [];
      return createPhrase(
        options.filter((option) => option.id === entry.id).map((option) => option.label)
      );
    }
  }
}
