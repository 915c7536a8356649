import {getEntryRoute} from '@navigation/linking';

const RECEIPT_LINK =
  'https://tax.example/#/verify?iic=AB&crtd=10:00:00%2B02:00';

test.each([
  ['app://scan', {name: 'Scanner'}],
  ['APP://Scan/', {name: 'Scanner'}],
  ['app://scan?url=%E0%A4%A', {name: 'Scanner'}],
  ['app://check-in', {name: 'CheckIn'}],
  [
    'app://receipt/ab-12',
    {name: 'ReceiptDetail', params: {receiptId: 'ab-12'}},
  ],
  ['app://receipt', null],
  ['app://erase', null],
  ['https://scan', null],
])('routes %s', (url, expected) => {
  expect(getEntryRoute({type: 'url', url})).toEqual(expected);
});

test.each([RECEIPT_LINK, encodeURIComponent(RECEIPT_LINK)])(
  'a scan link with url=%s opens an external preview',
  value => {
    expect(
      getEntryRoute({type: 'url', url: `app://scan?url=${value}`}),
    ).toEqual({
      name: 'ReceiptPreview',
      params: {source: 'link', text: RECEIPT_LINK, isExternal: true},
    });
  },
);
