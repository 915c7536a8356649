import {findReceiptLink, parseReceiptLink} from '@domain/receipts/link';
import {ALBANIA_LINK, MONTENEGRO_LINK, SERBIA_LINK} from './links';

test.each([
  ['a sentence', `Here it is: ${MONTENEGRO_LINK}. Thanks!`],
  ['parentheses', `(${MONTENEGRO_LINK})`],
  ['typographic quotes', `„${MONTENEGRO_LINK}“`],
  ['HTML', `<a href="${MONTENEGRO_LINK.replaceAll('&', '&amp;')}">Receipt</a>`],
  ['a quoted email', `> ${MONTENEGRO_LINK.replace(/.{60}/g, '$&\r\n> ')}`],
  [
    'text with a space for the plus',
    `See ${MONTENEGRO_LINK.replace('+', ' ')}`,
  ],
  ['text whose next line is a number', `${MONTENEGRO_LINK}\n12 items`],
  ['text whose next line is a date', `${MONTENEGRO_LINK}\n05.01.27`],
  [
    'a list of links',
    `https://shop.example/\n${SERBIA_LINK}\n${MONTENEGRO_LINK}\n${ALBANIA_LINK}`,
  ],
])('finds the link in %s', (_, text) => {
  expect(findReceiptLink(text)).toEqual(parseReceiptLink(MONTENEGRO_LINK));
});

test('finds the link of an unsupported country', () => {
  expect(findReceiptLink(`Račun: ${SERBIA_LINK}`)).toEqual({
    status: 'unsupported',
    country: 'RS',
  });
});

test('ignores unrelated links', () => {
  expect(findReceiptLink('See https://shop.example/?prc=1.00').status).toBe(
    'notReceipt',
  );
});

test('searches only the first 100,000 characters', () => {
  expect(findReceiptLink('x '.repeat(50_000) + MONTENEGRO_LINK).status).toBe(
    'notReceipt',
  );
});
