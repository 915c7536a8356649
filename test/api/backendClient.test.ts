import QRCode from 'qrcode';
import {createBackendClient} from '@api/createBackendClient';
import {MAX_PDF_BYTES} from '@api/protocol';
import {CURRENCIES} from '@data/currencies';
import {parseReceiptLink} from '@domain/receipts/link';
import {createSampleQrText} from '../../dev/backend/sampleReceipts';
import {startDevBackend} from '../../dev/backend/startDevBackend';
import {
  createPdf,
  drawImageQr,
  drawText,
  requirePassword,
} from '../backend/support/createPdf';
import {MONTENEGRO_LINK, SERBIA_LINK} from '../receiptLink/links';
import {createSingleFileStorage} from './createSingleFileStorage';

const ISSUED_AT_MS = Date.parse('2027-01-05T12:10:30+01:00');

let backend;
beforeEach(async () => {
  backend = await startDevBackend({port: 0});
});
afterEach(() => backend.close());

const createClient = fileBytes =>
  createBackendClient({
    baseUrl: backend.url,
    files: createSingleFileStorage(fileBytes),
  });

const extractPdfLink = pdfBytes =>
  createClient(pdfBytes).resolver.extractPdfLink('receipts/1.pdf');

test('fetches a rate for every currency', async () => {
  const {rates} = await createClient().ratesSource.fetchRates();
  expect(rates).toMatchObject({USD: 1, EUR: 0.92, BTC: 0.000016});
  expect(Object.keys(rates)).toHaveLength(CURRENCIES.length);
});

test.each([40, -40])(
  'rates follow the dev clock moved by %i days',
  async dayCount => {
    const offsetMs = dayCount * 86_400_000;
    const {ratesSource} = createClient();
    await ratesSource.fetchRates();
    await fetch(`${backend.url}/dev/clock`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({offsetMs}),
    });
    const {fetchedAt} = await ratesSource.fetchRates();
    expect(
      Math.abs(Date.now() + offsetMs - Date.parse(fetchedAt)),
    ).toBeLessThan(120_000);
  },
);

test.each([
  ['groceries', 'Market Lipa', 23.4],
  ['secondShop', 'Super Bor', 21.1],
  ['appliance', 'Tehno Javor', 157.5],
  ['albanian', 'Market Bliri', 1000],
])(
  'resolves the %s sample as its QR code states',
  async (sampleId, name, total) => {
    const qrText = createSampleQrText(sampleId, ISSUED_AT_MS);
    const {link} = parseReceiptLink(qrText);
    const {receipt} = await createClient().resolver.resolveReceipt({
      country: link.country,
      qrText,
    });
    expect(link.total).toBe(total);
    expect(receipt).toMatchObject({
      shop: {name, taxId: link.taxId},
      dateTime: '2027-01-05T12:10:30+01:00',
      total,
    });
  },
);

test.each([
  ['notReported', 'notReported'],
  ['portalDown', 'unavailable'],
  ['unsupported', 'unsupported'],
  ['notReceipt', 'notReceipt'],
])('reports the %s sample as %s', async (sampleId, status) => {
  const url = createSampleQrText(sampleId, ISSUED_AT_MS);
  expect(await createClient().resolver.resolveReceipt({url})).toEqual({status});
});

test('extracts the link of a stored PDF', async () => {
  const pdfBytes = await createPdf(drawImageQr(MONTENEGRO_LINK));
  expect(await extractPdfLink(pdfBytes)).toEqual({
    status: 'found',
    url: MONTENEGRO_LINK.replace('+', '%2B'),
  });
});

test.each([
  ['noLink', () => createPdf(drawText('Thank you'))],
  ['unsupported', () => createPdf(drawText(SERBIA_LINK))],
  ['encrypted', () => createPdf(requirePassword)],
  ['malformed', () => Buffer.from('plain text')],
  ['tooLarge', () => Buffer.alloc(MAX_PDF_BYTES + 1)],
])('reports a PDF as %s', async (status, createBytes) => {
  expect(await extractPdfLink(await createBytes())).toEqual({status});
});

test('reports a missing PDF file as malformed', async () => {
  expect(await extractPdfLink(undefined)).toEqual({status: 'malformed'});
});

test.each([
  ['a receipt’s code', 'found', () => QRCode.toBuffer(MONTENEGRO_LINK)],
  ['another code', 'noLink', () => QRCode.toBuffer('https://shop.example')],
  ['damaged data', 'noLink', () => Buffer.from('ffd8ffe0000102', 'hex')],
])('reports a photo with %s as %s', async (_, status, createBytes) => {
  const {resolver} = createClient(await createBytes());
  expect(await resolver.extractPhotoLink('receipts/1.jpg')).toMatchObject({
    status,
  });
});

test('sends usage counts', async () => {
  await expect(
    createClient().usageReporter.sendCounts({receiptSaved: 2}),
  ).resolves.toBeUndefined();
});
