import { convertAmount, convertText, convertToUnit } from '@/services/units/convertAmount';
import { getUnit, listUnits, UNIT_CATEGORIES } from '@/services/units/unitTable';
import { printAnswer, printMessage, printSteps } from '@test/support/printing';

test.each([
  [
    100,
    'mile-per-hour',
    'kilometer-per-hour',
    '1 mph = 1.609344 km/h | 100·1.609344 = 160.9344 km/h',
  ],
  [127, 'centimeter', 'inch', '1 in = 2.54 cm | 127/2.54 = 50 in'],
  [2800, 'gram', 'kilogram', '1 kg = 1000 g | 2800/1000 = 2.8 kg'],
  [44, 'foot-per-second', 'mile-per-hour', '1 ft/s = 15/22 mph | 44·15/22 = 30 mph'],
  [2, 'psi', 'torr', '1 psi ≈ 51.71493257 Torr | 2·51.71493257 ≈ 103.4299 Torr'],
  [5, 'meter', 'nanometer', '1 m = 10⁹ nm | 5·10⁹ = 5000000000 nm'],
  [3, 'week', 'day', '1 wk = 7 d | 3·7 = 21 d'],
  [-40, 'celsius', 'fahrenheit', 'T_F = (9/5)T_C + 32 | 9/5·(−40) + 32 = −40 °F'],
  [100, 'fahrenheit', 'celsius', 'T_C = (5/9)(T_F − 32) | (5/9)(100 − 32) ≈ 37.7778 °C'],
  [300, 'kelvin', 'celsius', 'T_C = T_K − 273.15 | 300 − 273.15 = 26.85 °C'],
  [50, 'fahrenheit', 'kelvin', 'T_K = (5/9)(T_F + 459.67) | (5/9)(50 + 459.67) = 283.15 K'],
  [80, 'reaumur', 'celsius', 'T_C = (5/4)T_Re | 5/4·80 = 100 °C'],
])('%s %s to %s is worked as %s', (input, fromId, toId, expectedWorking) => {
  const [step] = printSteps(convertAmount(input, fromId, toId, 4));
  expect(step.split(' | ').slice(1).join(' | ')).toBe(expectedWorking);
});

test.each([
  ['meter', 'centimeter', 'Find how many cm make 1 m, and multiply by that.'],
  ['centimeter', 'meter', 'Find how many cm make 1 m, and divide by that.'],
  ['meter', 'meter', 'Both units are the same, so the amount does not change.'],
  [
    'celsius',
    'fahrenheit',
    'Water freezes at 0 °C, which is 32 °F. A rise of 5 °C is a rise of 9 °F.',
  ],
  ['kelvin', 'rankine', 'Absolute zero is 0 K, which is 0 °R. A rise of 5 K is a rise of 9 °R.'],
])('%s to %s is explained as: %s', (fromId, toId, expectedSentence) => {
  const [step] = printSteps(convertAmount(1, fromId, toId, 4));
  expect(step.split(' | ')[0]).toBe(expectedSentence);
});

test.each([
  ['-273.15', 'celsius'],
  ['-459.67', 'fahrenheit'],
  ['-218.52', 'reaumur'],
  ['0', 'rankine'],
])('absolute zero is accepted as %s %s', (input, fromId) => {
  expect(printAnswer(convertAmount(input, fromId, 'kelvin', 4), 'value')).toMatch(/ = 0 K$/);
});

test.each([
  [
    '-273.1500000000000001',
    'celsius',
    'kelvin',
    'Nothing is colder than absolute zero, which is −273.15 °C.',
  ],
  ['-1e-30', 'kelvin', 'kelvin', 'Nothing is colder than absolute zero, which is 0 K.'],
  ['1', 'meter', 'second', 'These two units do not measure the same thing.'],
  ['1', 'meter', 'cubit', 'Choose a unit from the list.'],
  ['', 'meter', 'foot', 'Enter a value.'],
  ['1/0', 'meter', 'foot', 'This divides by zero'],
  ['1e300', 'parsec', 'picometer', 'too large'],
])('"%s" %s to %s is refused: %s', (input, fromId, toId, expectedMessage) => {
  const solution = convertAmount(input, fromId, toId, 4);
  expect(solution.status).toBe('invalid');
  expect(printMessage(solution)).toContain(expectedMessage);
});

test.each(UNIT_CATEGORIES)('every pair of %s units has printable working', (category) => {
  const units = listUnits(category);
  const steps = units.flatMap((from) =>
    units.flatMap((to) => printSteps(convertAmount('12.5', from.id, to.id, 4)))
  );
  expect(steps).toHaveLength(units.length ** 2);
  expect(steps.filter((step) => /NaN|undefined|\{\{|units\./.test(step))).toEqual([]);
});

test('an overflow in one unit leaves the other rows of the table intact', () => {
  const meter = getUnit('meter');
  const conversion = convertText('1e297', meter, meter, { decimals: 4, decimalMark: '.' });
  const overflowingUnits = listUnits('length').filter(
    (unit) => convertToUnit(conversion, unit, 4) === null
  );
  expect(overflowingUnits.map(({ id }) => id)).toEqual(['picometer']);
});
