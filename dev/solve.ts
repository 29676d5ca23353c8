import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { createI18n } from '@/i18n/createI18n';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { createPrintOptions } from '@/i18n/printOptions';
import { getSolver } from '@/services/solver/catalog/registry';
import { isSolverId } from '@/services/solver/catalog/sections';
import type { Inputs, Solution } from '@/services/solver/core';
import { printWorking } from '@/services/solver/solutionText';
import { solve } from '@/services/solver/solve';
import { convertAmount } from '@/services/units/convertAmount';
import { createJsonReply } from './solve/jsonReply';

const USAGE = `Usage: npm run solve -- <solver> [key=value | key=[x;y]]... [options]
       npm run solve -- units value=100 from=celsius to=fahrenheit
       npm run -s solve -- --json < requests.jsonl
Options: --mode --method --angle deg|rad --pi exact|3.14|22/7 --language --decimals
Without inputs, the mode's example is solved.`;

interface Request {
  readonly solver: string;
  readonly mode?: string;
  readonly method?: string;
  readonly inputs: Inputs;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    json: { type: 'boolean' },
    mode: { type: 'string' },
    method: { type: 'string' },
    angle: { type: 'string', default: 'deg' },
    pi: { type: 'string', default: 'exact' },
    language: { type: 'string', default: 'en' },
    decimals: { type: 'string', default: '4' },
  },
});
const settings = {
  angleUnit: z.enum(['deg', 'rad']).parse(values.angle),
  pi: z.enum(['exact', '3.14', '22/7']).parse(values.pi),
};
const language = z.enum(LANGUAGE_CODES).parse(values.language);
const printOptions = createPrintOptions(createI18n(language).t, language, Number(values.decimals));

function runRequest({ solver, mode, method, inputs }: Request): Solution {
  if (solver === 'units') {
    const { value = '', from, to } = inputs;
    return convertAmount(String(value), String(from), String(to), printOptions.decimals);
  }
  const solution = solve(solver, mode ?? null, method ?? null, inputs, settings);
  if (solution.message?.key === 'solve.internalError')
    console.error(solution.message.params?.cause);
  return solution;
}

function parseInputArgument(argument: string): [key: string, value: string | string[]] {
  const [key, ...valueParts] = argument.split('=');
  const value = valueParts.join('=');
  const listItems = /^\[(.*;.*)\]$/.exec(value)?.[1].split(';');
  return [key, listItems ?? value];
}

/** Without --mode, selects the mode with the fewest fields that has a field for every input. */
function parseRequest([solver, ...inputArguments]: string[]): Request {
  const inputs = Object.fromEntries(inputArguments.map(parseInputArgument));
  const modes = isSolverId(solver) ? getSolver(solver).modes : [];
  const candidates = modes
    .filter(({ id }) => id === (values.mode ?? id))
    .filter(({ fields }) =>
      Object.keys(inputs).every((key) => fields.some((field) => field.key === key))
    );
  if (candidates.length === 0) return { solver, mode: values.mode, inputs };
  if (inputArguments.length === 0)
    return { solver, mode: candidates[0].id, method: values.method, inputs: candidates[0].example };
  const [mode] = candidates.sort((left, right) => left.fields.length - right.fields.length);
  return { solver, mode: mode.id, method: values.method, inputs };
}

if (values.json) {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() === '') return;
    console.log(JSON.stringify(createJsonReply(runRequest(JSON.parse(line)), printOptions)));
  });
} else if (positionals.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  console.log(printWorking(runRequest(parseRequest(positionals)), printOptions));
}
