import {
  compareValues,
  createMessage,
  getInteger,
  getSign,
  type Message,
  type Sign,
  type Value,
} from '@/services/math';
import { createConstantAngle, type Model, type ModelQuantity } from '../model/model';
import { createAssignment } from '../state/display';
import { getKnown, type State } from '../state/state';
import { isRounded } from './comparisons';

/** Whether a derived `value` is possible for `quantity`. */
export function isInDomain(value: Value, quantity: ModelQuantity, model: Model): boolean {
  const { domain, canVanish } = quantity;
  if (domain === 'real') return true;
  if (getSign(value) < (canVanish ? 0 : 1)) return false;
  if (domain === 'count') return getInteger(value) !== null;
  return compareToMaximum(value, quantity, model) < 0;
}

/**
 * A rounded angle may tie with its maximum, as that of a needle-thin triangle does. A full turn
 * may not, because no other quantity leaves its domain there.
 */
export function isKnownInDomain(state: State, quantity: ModelQuantity): boolean {
  const { model } = state;
  const known = getKnown(state, quantity.symbol);
  if (known.move === null) return isInDomain(known.value, { ...quantity, canVanish: false }, model);
  if (isInDomain(known.value, quantity, model)) return true;
  const canTie = isRounded(known) && quantity.maxDegrees !== 360;
  return canTie && compareToMaximum(known.value, quantity, model) === 0;
}

export function describeDomain(state: State, symbol: string): Message {
  const { model } = state;
  const { domain, maxDegrees, failureKey } = model.quantities[symbol];
  const known = getKnown(state, symbol);
  const { value, move } = known;
  if (move && failureKey) return createMessage(failureKey);
  const result = createAssignment(state, symbol, value);
  if (maxDegrees !== undefined) {
    const [min, max] = [0, maxDegrees].map((degrees) =>
      createConstantAngle(degrees, model.angleUnit)
    );
    return move
      ? createMessage('planner.error.derivedAngle', { result, min, max })
      : createMessage('planner.error.angle', { min, max });
  }
  if (!move) {
    return createMessage(domain === 'count' ? 'planner.error.count' : 'planner.error.positive');
  }
  if (domain === 'count') return createMessage('planner.error.derivedCount', { result });
  return isRounded(known) && value.double === 0
    ? createMessage('planner.error.tooThin', { result })
    : createMessage('planner.error.derivedPositive', { result });
}

/** Only an angle has a maximum. */
function compareToMaximum(value: Value, { maxDegrees }: ModelQuantity, { angleUnit }: Model): Sign {
  if (maxDegrees === undefined) return -1;
  return compareValues(value, createConstantAngle(maxDegrees, angleUnit).value);
}
