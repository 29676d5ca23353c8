import { searchUnits } from '@/services/units/searchUnits';
import { ENGLISH } from '@test/support/printing';

test.each([
  ['length', 'm', 'meter'],
  ['length', 'mi', 'mile'],
  ['length', ' KM ', 'kilometer'],
  ['length', 'um', 'micrometer'],
  ['length', 'kilometre', 'kilometer'],
  ['length', 'foot', 'foot'],
  ['length', 'mile', 'mile'],
  ['temperature', 'f', 'fahrenheit'],
  ['temperature', 'reaumur', 'reaumur'],
  ['data', 'gib', 'gibibyte'],
  ['data', 'byte', 'byte'],
])('in %s, "%s" finds %s first', (category, query, expectedId) => {
  expect(searchUnits(category, query, ENGLISH)[0]?.id).toBe(expectedId);
});

test('a unit of another category is not found', () => {
  expect(searchUnits('mass', 'fahrenheit', ENGLISH)).toEqual([]);
});
