import { splitIntoWords } from '@/services/search/words';

test.each([
  ['Équation du 2e degré', ['equation', 'du', '2', 'e', 'degre']],
  ['Koło, trójkąt', ['kolo', 'trojkat']],
  ['Größter Teiler', ['grosster', 'teiler']],
  ['Progressão', ['progressao']],
  ["Thales' theorem (semicircle)", ['thales', 'theorem', 'semicircle']],
  ['30-60-90', ['30', '60', '90']],
  [' ? ', []],
])('splitIntoWords("%s") gives %j', (text, expectedWords) => {
  expect(splitIntoWords(text)).toEqual(expectedWords);
});
