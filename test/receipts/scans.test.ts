import {runForegroundWork} from '@actions/foregroundWork';
import {createDraft, discardDraft, saveDraft} from '@actions/receipts/drafts';
import {renameShop} from '@actions/receipts/editReceipt';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {queryReceiptItems} from '@db/queries/receiptItems';
import {createQrText, FIXED_ITEMS} from '../support/fakeResolver';
import {
  countRows,
  createQrInput,
  createReceiptRuntime,
  listReceipts,
  listStoredFiles,
  PDF,
  savePhotoReceipt,
  scanAndSave,
} from '../support/receiptFixtures';

let runtime;

beforeEach(async () => {
  runtime = await createReceiptRuntime();
});

test('a saved scan has its items', async () => {
  const receiptId = await scanAndSave(runtime);

  expect(await queryReceiptItems(runtime.database, receiptId)).toEqual(
    FIXED_ITEMS,
  );
});

test.each([
  ['2027-03-30T23:50:00-05:00', '2027-03-30', '23:50'],
  ['2027-03-30T23:50:00Z', '2027-03-31', '01:50'],
])('a code timed %s is dated %s %s', async (dateTime, date, time) => {
  await scanAndSave(runtime, createQrInput({dateTime}));

  expect(await listReceipts(runtime)).toMatchObject([{date, time}]);
});

test('only the link inside pasted text is sent', async () => {
  await scanAndSave(runtime, {
    source: 'link',
    text: 'Private note: ' + createQrText(),
  });

  expect(runtime.resolver.resolveReceipt).toHaveBeenCalledWith({
    country: 'ME',
    qrText: createQrText().replace('+', '%2B'),
  });
});

test('a return to the app leaves the draft on screen unsaved', async () => {
  await lookUpReceipt(runtime, await createDraft(runtime, createQrInput()));

  await runForegroundWork(runtime);

  expect(await listReceipts(runtime)).toEqual([]);
});

test.each([
  ['saved', receiptId => saveDraft(runtime, receiptId, null), 2],
  ['cancelled', receiptId => discardDraft(runtime, receiptId), 0],
])(
  'a late reply respects that the draft was %s',
  async (_, closeDraft, expectedItemCount) => {
    const receiptId = await createDraft(runtime, createQrInput());
    const {resolveReceipt} = runtime.resolver;
    resolveReceipt.mockImplementationOnce(async request => {
      await closeDraft(receiptId);
      return resolveReceipt(request);
    });

    await lookUpReceipt(runtime, receiptId);

    expect(await countRows(runtime, 'receipt_items')).toBe(expectedItemCount);
  },
);

test('a 422 refuses the scan and keeps nothing', async () => {
  runtime.resolver.failure = 'http422';

  await expect(scanAndSave(runtime)).rejects.toThrow(
    'Country not yet supported; save as photo receipt',
  );
  expect(await countRows(runtime, 'receipts')).toBe(0);
});

test.each([{currency: 'ZZZ'}, {total: 1e30}])(
  'the reply %j leaves the receipt pending',
  async overrides => {
    runtime.resolver.replyOverrides = overrides;

    await scanAndSave(runtime);

    expect(await listReceipts(runtime)).toMatchObject([
      {status: 'pending', total: 435},
    ]);
  },
);

test.each(['noLink', 'tooLarge', 'encrypted', 'malformed', 'tooComplex'])(
  'a PDF is refused as %s and its copy deleted',
  async status => {
    runtime.resolver.pdfResult = {status};

    await expect(scanAndSave(runtime, PDF)).rejects.toMatchObject({
      reason: status,
    });
    expect(await listStoredFiles(runtime)).toEqual([]);
  },
);

test('a renamed shop keeps its name on later scans', async () => {
  await scanAndSave(runtime);
  const [{shopId}] = await listReceipts(runtime);
  await renameShop(runtime, shopId, 'Corner shop');

  await scanAndSave(runtime, createQrInput({serialNumber: 2, total: '1.00'}));

  expect((await listReceipts(runtime)).map(({shopName}) => shopName)).toEqual([
    'Corner shop',
    'Corner shop',
  ]);
});

describe('duplicates', () => {
  test('another spelling of a pending receipt is refused offline', async () => {
    runtime.resolver.failure = 'timeout';
    const existingId = await scanAndSave(runtime);
    const text = createQrText().toLowerCase().replace('+', '%20');

    await expect(
      scanAndSave(runtime, {source: 'link', text}),
    ).rejects.toMatchObject({reason: 'duplicate', existingId});
  });

  test('the PDF of a scanned receipt is refused', async () => {
    const existingId = await scanAndSave(runtime);

    await expect(scanAndSave(runtime, PDF)).rejects.toMatchObject({
      reason: 'duplicate',
      existingId,
    });
  });

  test.each([
    [
      'a scan after a scan',
      scanAndSave,
      () => scanAndSave(runtime, createQrInput({serialNumber: 2})),
    ],
    ['a photo after a scan', scanAndSave, savePhotoReceipt],
    ['a scan after a photo', savePhotoReceipt, scanAndSave],
  ])(
    '%s with the same shop, total and time is refused',
    async (_, saveFirst, saveSecond) => {
      const existingId = await saveFirst(runtime);

      await expect(saveSecond(runtime)).rejects.toMatchObject({
        reason: 'similar',
        existingId,
      });
    },
  );

  test.each([
    ['another minute', {dateTime: '2027-03-31T09:16:00+02:00'}, {}],
    ['another seller', {taxId: '09000002'}, {}],
    ['a confirmed different purchase', {}, {isDifferentPurchase: true}],
  ])('%s is a second receipt', async (_, fields, options) => {
    await scanAndSave(runtime);

    await scanAndSave(
      runtime,
      createQrInput({serialNumber: 2, ...fields}),
      options,
    );

    expect(await listReceipts(runtime)).toHaveLength(2);
  });
});
