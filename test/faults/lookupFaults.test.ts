import {createDraft} from '@actions/receipts/drafts';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {readPhotoCode} from '@actions/receipts/readPhotoCode';
import {queryReceipt} from '@db/queries/receipts';
import {FAULT_MODES, runWithEachFault} from '../support/faultInjection';
import {
  countRows,
  createReceiptRuntime,
  PDF,
  PHOTO,
} from '../support/receiptFixtures';
import {expectCleanRestart} from './support';

const createRuntimeWithDraft = async input => {
  const runtime = await createReceiptRuntime();
  const draftId = await createDraft(runtime, input);
  return {...runtime, draft: await queryReceipt(runtime.database, draftId)};
};

describe.each(FAULT_MODES)('when %s', (_, isFaulty) => {
  test('an imported PDF has its items by the next start', async () => {
    const runs = runWithEachFault(
      () => createRuntimeWithDraft(PDF),
      runtime => lookUpReceipt(runtime, runtime.draft.id),
      isFaulty,
    );
    for await (const {runtime} of runs) {
      await expectCleanRestart(runtime);
      expect(await countRows(runtime, 'receipt_items')).toBe(2);
    }
  });

  test('reading a photo either fails atomically, or gives its items by the next start', async () => {
    const runs = runWithEachFault(
      () => createRuntimeWithDraft(PHOTO),
      runtime =>
        readPhotoCode(runtime, runtime.draft.id, runtime.draft.imagePath),
      isFaulty,
    );
    for await (const {runtime, error} of runs) {
      await expectCleanRestart(runtime);
      expect(await countRows(runtime, 'receipt_items')).toBe(error ? 0 : 2);
    }
  });
});
