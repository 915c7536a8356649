import {eraseEverything} from '@actions/backup/eraseEverything';
import {exportJournal} from '@actions/export/exportJournal';
import {exportLedgerCsv} from '@actions/export/exportLedgerCsv';
import {
  exportPricesCsv,
  exportReceiptsCsv,
} from '@actions/export/exportReceiptCsv';
import {buildInserts} from '@db/sql';
import {addDays} from '@domain/calendar/day';
import {
  createBackupText,
  createSmallRuntime,
  editBackup,
  readStoredState,
  restoreContent,
} from '../backup/support';
import {openLegacyDatabase} from '../support/legacySqlite';
import {createTestRuntime} from '../support/testRuntime';

let modernRuntime;
let legacyRuntime;
let backupText;

beforeAll(async () => {
  modernRuntime = await createSmallRuntime();
  // More than one page of a table with a composite key.
  const rates = Array.from({length: 600}, (_, index) => ({
    currency: index % 2 === 0 ? 'CHF' : 'GBP',
    date: addDays('2025-01-01', index),
    base: 'USD',
    rate: 1 / (index + 3),
    fetchedAt: Date.parse('2025-01-01'),
    isManual: false,
  }));
  await modernRuntime.database.batch(buildInserts('rates', rates));
  backupText = await createBackupText(modernRuntime);
});

beforeEach(async () => {
  legacyRuntime = await createTestRuntime({openDatabase: openLegacyDatabase});
  await legacyRuntime.database.batch([
    {sql: 'CREATE TABLE android_metadata (locale TEXT)'},
  ]);
  await restoreContent(legacyRuntime, backupText);
});

test('a backup made on the oldest SQLite holds the rows that were restored to it', async () => {
  const runtime = await createTestRuntime();
  await restoreContent(runtime, await createBackupText(legacyRuntime));
  expect(await readStoredState(runtime)).toEqual(
    await readStoredState(modernRuntime),
  );
});

test('a swap that violates a constraint is rolled back', async () => {
  const expectedState = await readStoredState(legacyRuntime);
  const text = editBackup(backupText, ({setFirstRowValue}) =>
    setFirstRowValue('named_parts', 'categoryId', 'unknown'),
  );
  await expect(restoreContent(legacyRuntime, text)).rejects.toMatchObject({
    code: 'damaged',
  });
  expect(await readStoredState(legacyRuntime)).toEqual(expectedState);
});

test('an erase empties the ledger', async () => {
  await eraseEverything(legacyRuntime);
  expect((await readStoredState(legacyRuntime)).rows.lines).toEqual([]);
});

test('an erase keeps the table that Android owns', async () => {
  await eraseEverything(legacyRuntime);
  expect((await readStoredState(legacyRuntime)).rows).toHaveProperty(
    'android_metadata',
  );
});

test.each(
  Object.entries({
    exportJournal,
    exportLedgerCsv,
    exportPricesCsv,
    exportReceiptsCsv,
  }),
)('%s writes the same file as on a current SQLite', async (_, writeFile) => {
  const readExport = async runtime =>
    runtime.services.files.readFile(await writeFile(runtime), 'utf8');
  expect(await readExport(legacyRuntime)).toBe(await readExport(modernRuntime));
});
