import {runForegroundWork} from '@actions/foregroundWork';
import {openRuntime} from '@actions/openRuntime';
import {createDraft, saveDraft} from '@actions/receipts/drafts';
import {saveReceiptDetails} from '@actions/receipts/editReceipt';
import {RECEIPT_DIRECTORY} from '@actions/receipts/files';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {queryReceiptPage} from '@db/queries/receiptList';
import {queryValue} from '@db/sql';
import {createFakeResolver, createQrText} from './fakeResolver';
import {addTestAccount, createTestRuntime} from './testRuntime';

export const PHOTO = {source: 'photo', uri: 'data:image/jpeg,photo'};
export const PDF = {source: 'pdf', uri: 'data:application/pdf,document'};

export const createQrInput = fields => ({
  source: 'qr',
  text: createQrText(fields),
});

/** Its clock is 2027-03-31T10:00, and `accountId` holds 3,000 EUR since 1 March. */
export const createReceiptRuntime = async overrides => {
  const resolver = createFakeResolver();
  const runtime = await createTestRuntime({resolver, ...overrides});
  return {...runtime, resolver, accountId: await addTestAccount(runtime)};
};

export const scanAndSave = async (
  runtime,
  input = createQrInput(),
  options,
) => {
  const receiptId = await createDraft(runtime, input, options);
  await saveDraft(
    runtime,
    receiptId,
    await lookUpReceipt(runtime, receiptId, options),
  );
  return receiptId;
};

export const savePhotoReceipt = async (runtime, details) => {
  const receiptId = await createDraft(runtime, PHOTO);
  await saveReceiptDetails(runtime, receiptId, {
    shopName: 'market lipa',
    date: '2027-03-31',
    total: 435,
    currency: 'EUR',
    ...details,
  });
  return receiptId;
};

/** Starts the app again on the same stored data, and returns the new runtime. */
export const restartApp = async ({services}) => {
  const runtime = await openRuntime(services);
  await runForegroundWork(runtime);
  return runtime;
};

export const listReceipts = async ({database}, filter) =>
  (await queryReceiptPage(database, {searchText: '', scope: 'all', ...filter}))
    .receipts;

export const listStoredFiles = ({services}) =>
  services.files.listFiles(RECEIPT_DIRECTORY);

export const countRows = ({database}, table) =>
  queryValue(database, `SELECT COUNT(*) AS value FROM ${table}`);
