import {createDraft, discardDraft} from '@actions/receipts/drafts';
import {saveReceiptDetails} from '@actions/receipts/editReceipt';
import {readPhotoCode} from '@actions/receipts/readPhotoCode';
import {queryReceiptItems} from '@db/queries/receiptItems';
import {queryReceipt} from '@db/queries/receipts';
import {createQrText, FIXED_ITEMS} from '../support/fakeResolver';
import {
  countRows,
  createReceiptRuntime,
  PHOTO,
  savePhotoReceipt,
  scanAndSave,
} from '../support/receiptFixtures';

let runtime;
let draft;

const readCode = ({id, imagePath} = draft) =>
  readPhotoCode(runtime, id, imagePath);
const getStoredReceipt = (id = draft.id) => queryReceipt(runtime.database, id);
const setPhotoResult = result => {
  runtime.resolver.extractPhotoLink = async () => result;
};

beforeEach(async () => {
  runtime = await createReceiptRuntime();
  draft = await getStoredReceipt(await createDraft(runtime, PHOTO));
  setPhotoResult({status: 'found', url: createQrText()});
});

test('a code in a photo gives the receipt its items', async () => {
  await readCode();

  expect(await queryReceiptItems(runtime.database, draft.id)).toEqual(
    FIXED_ITEMS,
  );
});

test('a failed lookup leaves the receipt pending, with its photo and total', async () => {
  runtime.resolver.failure = 'timeout';

  await readCode();

  expect(await getStoredReceipt()).toMatchObject({
    status: 'pending',
    total: 435,
    imagePath: draft.imagePath,
  });
});

test.each([
  ['noLink', /No receipt code/],
  ['unsupported', /isn’t supported/],
  ['unavailable', /can’t be reached/],
])(
  'the result %s is reported and leaves the draft unchanged',
  async (status, message) => {
    setPhotoResult({status});

    await expect(readCode()).rejects.toThrow(message);
    expect(await getStoredReceipt()).toEqual(draft);
  },
);

test('a photo of a saved receipt is refused as a duplicate', async () => {
  const existingId = await scanAndSave(runtime);

  await expect(readCode()).rejects.toMatchObject({
    reason: 'duplicate',
    existingId,
  });
});

test('a code does not replace details that the user saved first', async () => {
  const savedReceipt = await getStoredReceipt(
    await savePhotoReceipt(runtime, {total: 999}),
  );

  await readCode(savedReceipt);

  expect(await getStoredReceipt(savedReceipt.id)).toEqual(savedReceipt);
});

test('typed details do not replace a code that was read first', async () => {
  await readCode();
  const expected = await getStoredReceipt();

  await saveReceiptDetails(runtime, draft.id, {
    shopName: 'Pijaca',
    date: '2027-03-01',
    total: 999,
    currency: 'EUR',
  });

  expect(await getStoredReceipt()).toEqual(expected);
});

test('a code does not restore a discarded draft', async () => {
  await discardDraft(runtime, draft.id);

  await readCode();

  expect(await countRows(runtime, 'receipts')).toBe(0);
});
