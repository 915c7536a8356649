import {normalizeText} from '@domain/text/normalizeText';

test.each([
  ['  NIKŠIĆ   centar ', 'niksic centar'],
  ['Đevrek', 'djevrek'],
  ['Ђеврек', 'djevrek'],
  ['JОГУРТ', 'jogurt'],
  ['Bukë', 'buke'],
])('normalises %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
