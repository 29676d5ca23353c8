import fc from 'fast-check';
import { areValuesEqual, createValue, getRational, ONE, subtractValues } from '@/services/math';
import { readNumber } from '@/services/math/reader/readText';
import { convertValue } from '@/services/units/convertValue';
import { getUnit, listUnits, UNIT_CATEGORIES } from '@/services/units/unitTable';

const ALL_UNITS = UNIT_CATEGORIES.flatMap(listUnits);

test('there are 163 distinct units in nine categories', () => {
  expect(UNIT_CATEGORIES).toHaveLength(9);
  expect(new Set(ALL_UNITS.map(({ id }) => id)).size).toBe(163);
});

test.each(UNIT_CATEGORIES)('the units of %s have distinct symbols', (category) => {
  const symbols = listUnits(category).map(({ symbol }) => symbol);
  expect([...new Set(symbols)]).toEqual(symbols);
});

test.each([
  ['mile', '1609.344', 'meter'],
  ['furlong', '10', 'chain'],
  ['light-year', '9460730472580800', 'meter'],
  ['parsec', '648000/π', 'astronomical-unit'],
  ['ounce', '28.349523125', 'gram'],
  ['troy-ounce', '31.1034768', 'gram'],
  ['long-ton', '1016.0469088', 'kilogram'],
  ['knot', '463/900', 'meter-per-second'],
  ['horsepower', '745.69987158227022', 'watt'],
  ['metric-horsepower', '735.49875', 'watt'],
  ['millimeter-of-mercury', '133.322387415', 'pascal'],
  ['millimeter-of-water', '9.80665', 'pascal'],
  ['technical-atmosphere', '98066.5', 'pascal'],
  ['psi', '144', 'pound-per-square-foot'],
  ['month', '30.4375', 'day'],
  ['kilowatt-hour', '3600000', 'joule'],
  ['electronvolt', '1.602176634e-19', 'joule'],
  ['foot-pound', '1.3558179483314004', 'joule'],
  ['kibibyte', '1.024', 'kilobyte'],
  ['exbibyte', '1152921504606846976', 'byte'],
])('1 %s is exactly %s %s', (fromId, expectedText, toId) => {
  const actual = convertValue(ONE, getUnit(fromId), getUnit(toId));
  const difference = subtractValues(actual, readNumber(expectedText).value);
  expect(String(getRational(difference))).toBe('0');
});

test('converting to any unit and back gives the same exact amount', () => {
  const unitPairs = fc
    .constantFrom(...ALL_UNITS)
    .chain((from) => fc.tuple(fc.constant(from), fc.constantFrom(...listUnits(from.category))));
  fc.assert(
    fc.property(unitPairs, fc.integer(), ([from, to], hundredths) => {
      const amount = createValue(hundredths / 100);
      const roundTrip = convertValue(convertValue(amount, from, to), to, from);
      return roundTrip.exact !== null && areValuesEqual(roundTrip, amount);
    }),
    { numRuns: 1000 }
  );
});
