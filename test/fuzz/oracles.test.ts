import { getSolver } from '@/services/solver/catalog/registry';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';
import { DEFAULT_MATH_SETTINGS, solveRequest } from '@/services/solver/solve';
import { Fault } from '../../dev/fuzz/fault';
import { verifySolution } from '../../dev/fuzz/oracles/verifySolution';

const FACTORS = [2, 0.5, -3];

/** One copy of `inputs` for each input, with the first number of that input multiplied. */
function scaleInputs(inputs, factor) {
  const scaleInput = (input) => {
    if (Array.isArray(input)) return [scaleInput(input[0]), ...input.slice(1)];
    return typeof input === 'number' ? input * factor : input;
  };
  return Object.keys(inputs).map((key) => ({ ...inputs, [key]: scaleInput(inputs[key]) }));
}

test.each(SOLVER_IDS)('the oracle of %s rejects the solution of another problem', (solverId) => {
  const [mode] = getSolver(solverId).modes;
  const request = { solverId, mode: mode.id, method: null, inputs: mode.example };
  const solution = solveRequest(request, DEFAULT_MATH_SETTINGS);
  const verifyAgainstOtherInputs = () => {
    for (const inputs of FACTORS.flatMap((factor) => scaleInputs(mode.example, factor))) {
      verifySolution({ ...request, inputs }, mode, DEFAULT_MATH_SETTINGS, solution);
    }
  };
  expect(verifyAgainstOtherInputs).toThrow(Fault);
});
