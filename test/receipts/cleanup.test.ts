import fc from 'fast-check';
import {setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {attachPhoto, setWarranty} from '@actions/receipts/editReceipt';
import {queryReceipt} from '@db/queries/receipts';
import {addDays, addMonths, fromDayIndex} from '@domain/calendar/day';
import {getOldestKeptDay} from '@domain/receipts/cleanup';
import {
  countRows,
  createReceiptRuntime,
  listStoredFiles,
  PDF,
  PHOTO,
  restartApp,
  scanAndSave,
} from '../support/receiptFixtures';

let runtime;

beforeEach(async () => {
  runtime = await createReceiptRuntime();
});

const cleanUpAfter13Months = () => {
  runtime.setNow('2028-04-30T10:00');
  return setAutoDeleteMonths(runtime, 12);
};

test('the oldest kept day is the first whose months have not passed', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 20_000, max: 23_000}),
      fc.integer({min: 1, max: 120}),
      (dayIndex, monthCount) => {
        const today = fromDayIndex(dayIndex);
        const day = getOldestKeptDay(today, monthCount);

        expect(
          [addDays(day, -1), day].map(
            date => addMonths(date, monthCount) < today,
          ),
        ).toEqual([true, false]);
      },
    ),
    {numRuns: 2000},
  );
});

test.each([
  [null, '2037-03-31', 1],
  [12, '2028-03-31', 1],
  [12, '2028-04-01', 0],
])(
  'with a setting of %s, a start on %s leaves %i files',
  async (monthCount, day, expectedCount) => {
    await scanAndSave(runtime, PDF);
    await setAutoDeleteMonths(runtime, monthCount);
    runtime.setNow(day + 'T10:00');

    await restartApp(runtime);

    expect(await listStoredFiles(runtime)).toHaveLength(expectedCount);
  },
);

test('cleanup clears the files and the link', async () => {
  const receiptId = await scanAndSave(runtime, PDF);
  await attachPhoto(runtime, receiptId, PHOTO.uri);

  expect(await cleanUpAfter13Months()).toEqual({fileCount: 2, linkCount: 1});
  expect(await queryReceipt(runtime.database, receiptId)).toMatchObject({
    imagePath: null,
    pdfPath: null,
    officialUrl: null,
    qrText: null,
  });
});

test('cleanup keeps the prices', async () => {
  await scanAndSave(runtime, PDF);

  expect(await cleanUpAfter13Months()).toMatchObject({linkCount: 1});
  expect(await countRows(runtime, 'price_points')).toBe(2);
});

test('cleanup skips a receipt with a warranty', async () => {
  await setWarranty(runtime, await scanAndSave(runtime, PDF), '2029-03-31');

  expect(await cleanUpAfter13Months()).toEqual({fileCount: 0, linkCount: 0});
});

test('cleanup skips a pending receipt', async () => {
  runtime.resolver.failure = 'timeout';
  await scanAndSave(runtime);

  expect(await cleanUpAfter13Months()).toEqual({fileCount: 0, linkCount: 0});
});

test('a cleaned-up receipt is still a duplicate', async () => {
  await scanAndSave(runtime);
  await cleanUpAfter13Months();

  await expect(scanAndSave(runtime)).rejects.toMatchObject({
    reason: 'duplicate',
  });
});
