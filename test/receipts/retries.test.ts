import {runForegroundWork, runNetworkWork} from '@actions/foregroundWork';
import {attachPhoto, setWarranty} from '@actions/receipts/editReceipt';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {queryReceipt} from '@db/queries/receipts';
import {
  createReceiptRuntime,
  listReceipts,
  listStoredFiles,
  PDF,
  PHOTO,
  restartApp,
  scanAndSave,
} from '../support/receiptFixtures';

let runtime;
let receiptId;

const readReceipt = () => queryReceipt(runtime.database, receiptId);
const readStatus = async () => (await readReceipt()).status;

/** Fails one more lookup at `localTime`, and lets later ones succeed. */
const failRetryAt = async localTime => {
  runtime.setNow(localTime);
  await restartApp(runtime);
  runtime.resolver.failure = null;
};

beforeEach(async () => {
  runtime = await createReceiptRuntime();
  runtime.resolver.failure = 'timeout';
  receiptId = await scanAndSave(runtime);
});

test('a timeout keeps what the code states', async () => {
  expect(await readReceipt()).toMatchObject({
    status: 'pending',
    sellerTaxId: '09000001',
    time: '09:15',
    total: 435,
  });
});

test('the next start resolves a pending receipt', async () => {
  runtime.resolver.failure = null;

  await restartApp(runtime);

  expect(await readReceipt()).toMatchObject({
    status: 'saved',
    shopName: 'Market Lipa',
  });
});

test.each([
  ['during the back-off', '2027-03-31T10:00:59', 'pending'],
  ['after the back-off', '2027-03-31T10:01', 'saved'],
  ['after the clock was set back', '2027-03-01T10:00', 'saved'],
])('a start %s (%s) leaves it %s', async (_, localTime, expectedStatus) => {
  await failRetryAt('2027-03-31T10:00');
  runtime.setNow(localTime);

  await restartApp(runtime);

  expect(await readStatus()).toBe(expectedStatus);
});

test('a reconnect skips the back-off', async () => {
  await failRetryAt('2027-03-31T10:00');

  await runNetworkWork(runtime);

  expect(await readStatus()).toBe('saved');
});

test('overlapping retries send one request', async () => {
  runtime.resolver.failure = null;
  runtime.resolver.resolveReceipt.mockClear();

  await Promise.all([
    runForegroundWork(runtime),
    runNetworkWork(runtime),
    runNetworkWork(runtime),
  ]);

  expect(runtime.resolver.resolveReceipt).toHaveBeenCalledTimes(1);
});

test('automatic retries stop after 60 days', async () => {
  await failRetryAt('2027-05-30T10:00');
  runtime.setNow('2027-06-30T10:00');

  await restartApp(runtime);

  expect(await readStatus()).toBe('unresolved');
});

test('a manual retry works after 60 days', async () => {
  await failRetryAt('2027-05-30T10:00');

  await lookUpReceipt(runtime, receiptId);

  expect(await readStatus()).toBe('saved');
});

test('a pending PDF is merged into the receipt that it duplicates', async () => {
  await scanAndSave(runtime, PDF);
  runtime.resolver.failure = null;

  await restartApp(runtime);

  expect(await listReceipts(runtime)).toHaveLength(1);
  expect(await listStoredFiles(runtime)).toEqual([
    (await readReceipt()).pdfPath,
  ]);
});

test('a pending PDF passes its photo and warranty on to its duplicate', async () => {
  const pdfReceiptId = await scanAndSave(runtime, PDF);
  await attachPhoto(runtime, pdfReceiptId, PHOTO.uri);
  await setWarranty(runtime, pdfReceiptId, '2029-03-31');
  runtime.resolver.failure = null;

  await restartApp(runtime);

  expect(await readReceipt()).toMatchObject({
    imagePath: expect.any(String),
    warrantyUntil: '2029-03-31',
  });
});
