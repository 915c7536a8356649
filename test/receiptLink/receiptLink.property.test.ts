import fc from 'fast-check';
import {findReceiptLink, parseReceiptLink} from '@domain/receipts/link';
import {MONTENEGRO_LINK} from './links';

const sellerArbitrary = fc.oneof(
  fc.record({
    page: fc.constant('mapr.tax.gov.me/ic'),
    taxId: fc.stringMatching(/^(\d{8}|\d{13})$/),
  }),
  fc.record({
    page: fc.constant('efiskalizimi-app.tatime.gov.al/invoice-check'),
    taxId: fc.stringMatching(/^[J-M]\d{8}[A-Z]$/),
  }),
);

const linkArbitrary = fc
  .record({
    seller: sellerArbitrary,
    fiscalId: fc.stringMatching(/^[0-9a-fA-F]{32}$/),
    date: fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    }),
    cents: fc.integer({min: -1e6, max: 1e9}),
    plus: fc.constantFrom('+', '%2B', '%2b', '%20'),
    colon: fc.constantFrom(':', '%3A'),
    separator: fc.constantFrom('&', '&amp;'),
  })
  .map(({seller, fiscalId, date, cents, plus, colon, separator}) => {
    const dateTime = `${date.toISOString().slice(0, 19)}+02:00`;
    const query = [
      `iic=${fiscalId}`,
      `tin=${seller.taxId}`,
      `crtd=${dateTime.replace('+', plus).replaceAll(':', colon)}`,
      `prc=${(cents / 100).toFixed(2)}`,
    ].join(separator);
    return {
      text: `https://${seller.page}/#/verify?${query}`,
      expected: {
        fiscalId: fiscalId.toUpperCase(),
        taxId: seller.taxId,
        dateTime,
        total: cents / 100,
      },
    };
  });

test('every spelling of a link gives the same fields', () => {
  fc.assert(
    fc.property(linkArbitrary, ({text, expected}) => {
      expect(parseReceiptLink(text).link).toMatchObject(expected);
    }),
  );
});

test('the official URL parses to the same link', () => {
  fc.assert(
    fc.property(linkArbitrary, ({text}) => {
      const {link} = parseReceiptLink(text);
      expect(parseReceiptLink(link.officialUrl).link).toEqual(link);
    }),
  );
});

test('a link is found inside any text', () => {
  const punctuationArbitrary = fc.constantFrom('', '.', ',', '!', ').', '…');
  fc.assert(
    fc.property(
      linkArbitrary,
      fc.string(),
      punctuationArbitrary,
      fc.string(),
      ({text, expected}, prefix, punctuation, suffix) => {
        const message = `${prefix} ${text}${punctuation} ${suffix}`;
        expect(findReceiptLink(message).link).toMatchObject(expected);
      },
    ),
  );
});

test('a link wrapped at any line width is found', () => {
  fc.assert(
    fc.property(
      linkArbitrary,
      fc.integer({min: 20, max: 160}),
      ({text, expected}, width) => {
        const wrappedText = text.replace(
          new RegExp(`.{${width}}`, 'g'),
          '$&\n',
        );
        expect(findReceiptLink(`${wrappedText}\n3 items`).link).toMatchObject(
          expected,
        );
      },
    ),
    {numRuns: 500},
  );
});

test('no edit of a link moves the official URL off the authority host', () => {
  fc.assert(
    fc.property(
      fc.nat(MONTENEGRO_LINK.length),
      fc.string(),
      (index, insertion) => {
        const text =
          MONTENEGRO_LINK.slice(0, index) +
          insertion +
          MONTENEGRO_LINK.slice(index);
        const result = findReceiptLink(text);
        fc.pre(result.status === 'supported');
        expect(result.link.officialUrl).toMatch(
          /^https:\/\/mapr\.tax\.gov\.me\/ic\/#\/verify\?[\w%&=:.-]+$/,
        );
      },
    ),
  );
});
