import {parseReceiptLink} from '@domain/receipts/link';
import {ALBANIA_LINK, FISCAL_ID, MONTENEGRO_LINK, SERBIA_LINK} from './links';

test('reads every field of a Montenegrin link', () => {
  expect(parseReceiptLink(MONTENEGRO_LINK)).toEqual({
    status: 'supported',
    link: {
      country: 'ME',
      fiscalId: FISCAL_ID,
      taxId: '09000001',
      dateTime: '2027-01-05T12:10:30+01:00',
      total: 23.45,
      currency: 'EUR',
      host: 'mapr.tax.gov.me',
      officialUrl: MONTENEGRO_LINK.replace('+', '%2B'),
    },
  });
});

test('reads an Albanian link without till parameters', () => {
  expect(parseReceiptLink(ALBANIA_LINK).link).toMatchObject({
    country: 'AL',
    taxId: 'L00000001A',
    total: 360,
    currency: 'ALL',
    officialUrl: ALBANIA_LINK.replace('+', '%2B'),
  });
});

test.each([
  ['an encoded plus', '+', '%2B'],
  ['a doubly encoded plus', '+', '%252B'],
  ['a plus decoded to a space', '+', ' '],
  ['fractional seconds', ':30+', ':30.000+'],
  ['a slash before the query', 'verify?', 'verify/?'],
  ['parameters without a fragment', '#/verify', ''],
  ['the IP address host', 'mapr.tax.gov.me', '213.149.97.151'],
  ['the former host', 'mapr.', 'efi.'],
  ['an upper-case host with a port', 'mapr.tax.gov.me', 'MAPR.TAX.GOV.ME:443'],
  ['no scheme', 'https://', ''],
])('normalizes %s', (_, original, replacement) => {
  expect(
    parseReceiptLink(MONTENEGRO_LINK.replace(original, replacement)),
  ).toEqual(parseReceiptLink(MONTENEGRO_LINK));
});

test('keeps a UTC time', () => {
  const {link} = parseReceiptLink(MONTENEGRO_LINK.replace('+01:00', 'Z'));
  expect(link.dateTime).toBe('2027-01-05T12:10:30Z');
});

test('drops an invalid till parameter from the official URL', () => {
  const {link} = parseReceiptLink(MONTENEGRO_LINK.replace('ord=41', 'ord=<b>'));
  expect(link.officialUrl).not.toContain('ord=');
});

test.each([
  ['a short fiscal id', 'EEFF', 'EE'],
  ['a tax id of another country', '09000001', 'L00000001A'],
  ['an impossible date', '01-05', '02-30'],
  ['a missing total', '&prc=23.45', ''],
  ['a total in exponent notation', '23.45', '1e9'],
  ['the test environment host', 'mapr.', 'efitest.'],
  ['the host as a subdomain', '.gov.me', '.gov.me.other.example'],
  ['the host as user info', '.gov.me', '.gov.me@other.example'],
  ['the host inside a path', 'mapr.', 'other.example/@mapr.'],
])('rejects %s', (_, original, replacement) => {
  expect(
    parseReceiptLink(MONTENEGRO_LINK.replace(original, replacement)),
  ).toEqual({status: 'notReceipt'});
});

test.each([
  '',
  'hello',
  '5901234123457',
  'WIFI:S:Home;T:WPA;P:x;;',
  'https://notaade.gr/',
])('classifies %j as not a receipt', text => {
  expect(parseReceiptLink(text)).toEqual({status: 'notReceipt'});
});

test.each([
  ['RS', SERBIA_LINK],
  ['BA', 'https://suf.poreskaupravars.org:443/v/?vl=QUJD'],
  [
    'HR',
    `https://porezna.gov.hr/rn?zki=${FISCAL_ID}&datv=20270105_1210&izn=990`,
  ],
  ['GR', 'https://www1.aade.gr/tameiakes/myweb/q1.php?SIG=ABC'],
  ['KG', 'https://tax.salyk.kg/tax-web-control/client/api/v1/ticket?sum=1'],
  ['MD', 'https://mev.sfs.md/receipt-verifier/J1/9.90/7/2027-01-05'],
  ['KZ', 'http://operator.example?i=12&f=34&s=990.00&t=20270105T121030'],
  ['SK', `O-${FISCAL_ID}`],
  ['PT', 'A:500000000*B:999999990*C:PT*D:FS*E:N*F:20270105*G:FS 2/7*O:9.90'],
  ['AT', '_R1-AT1_7_12_2027-01-05T12:10:30_9,90_0,00_0,00_0,00_0,00_x'],
  ['BG', '02000001*0012*2027-01-05*12:10:30*9.90'],
  ['ES', 'https://tax.example/wlpl/TIKE-CONT/ValidarQR?nif=1&importe=9.90'],
  ['RU', 't=20270105T1210&s=990.00&fn=1&i=2&fp=3&n=1'],
  ['SI', '1234567890'.repeat(6)],
  ['XK', `${'QUJD'.repeat(10)}|${'REVG'.repeat(20)}`],
])('recognizes the unsupported country %s', (country, text) => {
  expect(parseReceiptLink(text)).toEqual({status: 'unsupported', country});
});
