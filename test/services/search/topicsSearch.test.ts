import { createI18n } from '@/i18n/createI18n';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { createTopicsSearch } from '@/services/search/topicsSearch';
import { SOLVER_IDS } from '@/services/solver/catalog/sections';

function createSearchIn(language) {
  const { t } = createI18n(language);
  const decimalMark = language === 'en' ? '.' : ',';
  return createTopicsSearch({ decimalMark, translate: ({ key }) => t(key) });
}

const searchTopics = createSearchIn('en');

describe('units', () => {
  test.each([
    ['celsius', { category: 'temperature', from: 'celsius' }],
    ['temperature', { category: 'temperature' }],
    ['unit converter', {}],
    ['kg', { category: 'mass', from: 'kilogram' }],
    ['km to miles', { category: 'length', from: 'kilometer', to: 'mile' }],
    ['convert metres in feet', { category: 'length', from: 'meter', to: 'foot' }],
    ['in to cm', { category: 'length', from: 'inch', to: 'centimeter' }],
    ['mW to MW', { category: 'power', from: 'milliwatt', to: 'megawatt' }],
    [
      'm/s to miles per hour',
      { category: 'velocity', from: 'meter-per-second', to: 'mile-per-hour' },
    ],
    ['-3.5°C to f', { category: 'temperature', from: 'celsius', to: 'fahrenheit', amount: '-3.5' }],
  ])('"%s" offers the conversion %j', (query, expected) => {
    expect(searchTopics(query).conversion).toEqual(expected);
  });

  test.each([
    ['de', 'km in Meilen umrechnen'],
    ['es', 'kilómetros a millas'],
    ['fr', 'kilomètres en miles'],
    ['pl', 'km na mile'],
    ['pt', 'km para milhas'],
  ])('in %s, "%s" converts kilometers to miles', (language, query) => {
    expect(createSearchIn(language)(query).conversion).toMatchObject({
      from: 'kilometer',
      to: 'mile',
    });
  });

  test('a pair of units finds no solver', () => {
    expect(searchTopics('km to miles').solverIds).toEqual([]);
  });

  test.each(['c', 'pa', 'second degree equation', 'vector length', '30 60 90', '2m=4', '2t-1'])(
    '"%s" offers no conversion',
    (query) => {
      expect(searchTopics(query).conversion).toBeFalsy();
    }
  );

  test.each(LANGUAGE_CODES)('no solver name in %s offers a conversion', (language) => {
    const { t } = createI18n(language);
    const search = createSearchIn(language);
    const names = SOLVER_IDS.map((solverId) => t(`solver.${solverId}`));

    expect(names.filter((name) => search(name).conversion)).toEqual([]);
  });
});

describe('equations', () => {
  test.each([
    ['en', 'x+y=3,x-y=1', 'x+y=3', 'x-y=1'],
    ['en', 'x+y=3,2x-y=1', 'x+y=3', '2x-y=1'],
    ['en', 'x+y=3 and x-y=1', 'x+y=3', 'x-y=1'],
    ['en', 'x+y=3, AND -x+y=1', 'x+y=3', '-x+y=1'],
    ['de', 'x+y=3,5,x-y=1', 'x+y=3.5', 'x-y=1'],
    ['es', 'x = 3 + y y x + y = 1', 'x = 3 + y', 'x + y = 1'],
  ])('in %s, "%s" is the system of %s and %s', (language, query, first, second) => {
    expect(createSearchIn(language)(query).request.inputs).toEqual({ first, second });
  });

  test.each([
    ['x^3=8', 'equations.refusal.degree'],
    ['x^3>8', 'equations.refusal.degree'],
    ['3/x=6', 'polynomial.unknownInDenominator'],
    ['x2-4=0', 'reader.missingOperator'],
    ['x+y+z=3', 'search.severalUnknowns'],
    ['x^2=y; x=y', 'equations.refusal.notLinear'],
    ['x+y=3; x2=y', 'reader.missingOperator'],
  ])('"%s" is refused with %s', (query, expectedKey) => {
    expect(searchTopics(query).issue.message.key).toBe(expectedKey);
  });

  test.each(['2x +', '2x =', '7 = 2(x', '2x = 3 -', 'x+y=3; x'])('"%s" is incomplete', (query) => {
    expect(searchTopics(query).isComplete).toBe(false);
  });
});
