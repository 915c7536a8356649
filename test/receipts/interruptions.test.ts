import {setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {createDraft, saveDraft} from '@actions/receipts/drafts';
import {attachPhoto, deleteReceipt} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {queryReceiptFilePaths} from '@db/queries/receiptFiles';
import {
  countRows,
  createQrInput,
  createReceiptRuntime,
  listReceipts,
  listStoredFiles,
  PDF,
  PHOTO,
  restartApp,
  savePhotoReceipt,
  scanAndSave,
} from '../support/receiptFixtures';

const STEPS_BEFORE_CLOSING = {
  'before the request': async () => {},
  'during the request': (runtime, receiptId) =>
    new Promise(resolve => {
      runtime.resolver.resolveReceipt.mockImplementationOnce(() => {
        resolve();
        return new Promise(() => {});
      });
      lookUpReceipt(runtime, receiptId);
    }),
  'on the preview': lookUpReceipt,
  'after an early Save': (runtime, receiptId) =>
    saveDraft(runtime, receiptId, null),
};

describe.each([createQrInput(), PDF])('a $source scan', input => {
  test.each(Object.entries(STEPS_BEFORE_CLOSING))(
    'survives closing the app %s',
    async (_, runSteps) => {
      const runtime = await createReceiptRuntime();
      await runSteps(runtime, await createDraft(runtime, input));

      await restartApp(runtime);

      expect(await listReceipts(runtime)).toMatchObject([{status: 'saved'}]);
      expect(await countRows(runtime, 'receipt_items')).toBe(2);
    },
  );
});

test('a photo survives closing the app on its form', async () => {
  const runtime = await createReceiptRuntime();
  await createDraft(runtime, PHOTO);

  await restartApp(runtime);

  expect(await listReceipts(runtime)).toMatchObject([{status: 'unresolved'}]);
  expect(await listStoredFiles(runtime)).toHaveLength(1);
});

const runEveryFileAction = async runtime => {
  const receiptId = await scanAndSave(runtime, PDF);
  await logReceiptTotal(runtime, receiptId, {
    accountId: runtime.accountId,
    categoryId: null,
  });
  const photoReceiptId = await savePhotoReceipt(runtime, {date: '2025-01-01'});
  await attachPhoto(runtime, photoReceiptId, PHOTO.uri);
  await setAutoDeleteMonths(runtime, 12);
  await deleteReceipt(runtime, receiptId, {reversesExpense: true});
};

/** Fails the write numbered `failingIndex`, and returns the names of all writes made. */
const injectFault = ({database, services: {files}}, failingIndex) => {
  const operationNames = [];
  for (const [target, name] of [
    [database, 'batch'],
    [files, 'importFile'],
    [files, 'deletePath'],
  ]) {
    const runOperation = target[name];
    target[name] = async (...args) => {
      if (operationNames.push(name) === failingIndex + 1) {
        throw new Error('ENOSPC');
      }
      return runOperation(...args);
    };
  }
  return operationNames;
};

test('each failed write is reported, and leaves rows and files matching', async () => {
  const referenceRuntime = await createReceiptRuntime();
  const operationNames = injectFault(referenceRuntime, -1);
  await runEveryFileAction(referenceRuntime);
  expect(new Set(operationNames).size).toBe(3);

  for (const [index, name] of operationNames.entries()) {
    const runtime = await createReceiptRuntime();
    injectFault(runtime, index);

    const [{status}] = await Promise.allSettled([runEveryFileAction(runtime)]);
    await restartApp(runtime);

    // A file that cannot be deleted is no failure: the next start sweeps it.
    expect(status).toBe(name === 'deletePath' ? 'fulfilled' : 'rejected');
    expect((await listStoredFiles(runtime)).sort()).toEqual(
      (await queryReceiptFilePaths(runtime.database)).sort(),
    );
    const pdfReceipts = (await listReceipts(runtime)).filter(
      ({source}) => source === 'pdf',
    );
    expect(await countRows(runtime, 'price_points')).toBe(
      pdfReceipts.length * 2,
    );
  }
});
