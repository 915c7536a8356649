import {createDraft, saveDraft} from '@actions/receipts/drafts';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {
  countRows,
  createQrInput,
  createReceiptRuntime,
  listReceipts,
  listStoredFiles,
  PDF,
  PHOTO,
  restartApp,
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
