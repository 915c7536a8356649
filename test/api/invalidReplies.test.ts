import {createBackendClient} from '@api/createBackendClient';
import {startStubServer} from '../backend/support/startStubServer';
import {MONTENEGRO_LINK} from '../receiptLink/links';
import {createSingleFileStorage} from './createSingleFileStorage';

let stub;
let client;
beforeEach(async () => {
  stub = await startStubServer();
  client = createBackendClient({
    baseUrl: stub.url,
    files: createSingleFileStorage(Buffer.from('%PDF-1.7')),
  });
});
afterEach(() => stub.close());

const setReply = reply => () => {
  stub.reply = reply;
};

describe.each([
  ['is unreachable', () => stub.close()],
  ['returns HTML', setReply({body: '<html>Sign in to Wi-Fi</html>'})],
  [
    'returns another schema',
    setReply({body: {rates: 7, items: 7, url: 'https://other.example/'}}),
  ],
  ['returns 400 without a code', setReply({status: 400, body: 'Bad Request'})],
  [
    'limits the rate',
    setReply({status: 429, body: {code: 'rateLimited', message: ''}}),
  ],
])('when the backend %s', (_, configureStub) => {
  beforeEach(() => configureStub());

  test('fetchRates rejects', async () => {
    await expect(client.ratesSource.fetchRates()).rejects.toThrow();
  });

  test('resolveReceipt is unavailable', async () => {
    expect(
      await client.resolver.resolveReceipt({url: MONTENEGRO_LINK}),
    ).toEqual({status: 'unavailable'});
  });

  test('extractPdfLink is unavailable', async () => {
    expect(await client.resolver.extractPdfLink('receipts/1.pdf')).toEqual({
      status: 'unavailable',
    });
  });
});

test.each([
  ['another base', {base: 'EUR', rates: {USD: 1.1}}],
  ['an empty table', {base: 'USD', rates: {}}],
  ['a zero rate', {base: 'USD', rates: {EUR: 0}}],
])('fetchRates rejects %s', async (_, table) => {
  stub.reply = {body: {...table, fetchedAt: '2027-01-05T10:00:00Z'}};
  await expect(client.ratesSource.fetchRates()).rejects.toThrow();
});

test('sendCounts rejects on an error status', async () => {
  stub.reply = {status: 503};
  await expect(client.usageReporter.sendCounts({debtAdded: 1})).rejects.toThrow(
    '503',
  );
});

test('sendCounts does not send an unlisted event name', async () => {
  await expect(client.usageReporter.sendCounts({salary: 1})).rejects.toThrow();
  expect(stub.requests).toEqual([]);
});
