import Papa from 'papaparse';
import {exportLedgerCsv} from '@actions/export/exportLedgerCsv';
import {
  exportPricesCsv,
  exportReceiptsCsv,
} from '@actions/export/exportReceiptCsv';
import {runForegroundWork} from '@actions/foregroundWork';
import {addEntries} from '@actions/ledger';
import {addDays} from '@domain/calendar/day';
import {createSmallRuntime} from '../backup/support';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const readExport = async (runtime, writeFile) =>
  runtime.services.files.readFile(await writeFile(runtime), 'utf8');

const parseCsv = text =>
  Papa.parse(text, {header: true, skipEmptyLines: true}).data;

const exportExpenses = async (expenses, decimalMark = '.') => {
  const runtime = await createTestRuntime({decimalMark});
  const accountId = await addTestAccount(runtime);
  await addEntries(
    runtime,
    expenses.map(fields => ({
      kind: 'expense',
      accountId,
      amount: 1250,
      date: '2027-03-02',
      ...fields,
    })),
  );
  return readExport(runtime, exportLedgerCsv);
};

test('marks the file as UTF-8 and keeps accented text', async () => {
  expect(await exportExpenses([{source: 'Nikšić'}])).toMatch(
    /^\ufeffDate,.*,Nikšić,/s,
  );
});

test.each([
  '=1+1',
  '+1+1',
  '-1+1',
  '@SUM(A1)',
  ' =1+1',
  '\t=1',
  '=1+1\nsecond line',
  '-1\n=2',
])('escapes the formula in the note %j', async note => {
  expect(parseCsv(await exportExpenses([{note}]))[1].Note).toBe(`'${note}`);
});

test('keeps delimiters, quotes and line breaks inside their cell', async () => {
  const note = 'a;=1,"b"\n=2';
  expect(parseCsv(await exportExpenses([{note}]))[1].Note).toBe(note);
});

test.each([
  ['.', ',Bank,-12.50,EUR,2987.50,'],
  [',', ';Bank;-12,50;EUR;2987,50;'],
])(
  'writes a negative amount as a number with the decimal mark "%s"',
  async (decimalMark, expected) => {
    expect(await exportExpenses([{}], decimalMark)).toContain(expected);
  },
);

test('writes each line once across chunks', async () => {
  const expenses = Array.from({length: 1100}, (_, index) => ({
    amount: 100,
    date: addDays('2027-03-02', index % 7),
  }));
  const balances = parseCsv(await exportExpenses(expenses)).map(row =>
    Number(row.Balance),
  );
  expect(balances).toEqual(
    Array.from({length: 1101}, (_, index) => 3000 - index),
  );
});

test('moves a named part from Unexplained to its category', async () => {
  const rows = parseCsv(
    await readExport(await createSmallRuntime(), exportLedgerCsv),
  );
  expect(rows.map(row => [row.Type, row.Category, row.Amount])).toEqual([
    ['Starting balance', '', '3000.00'],
    ['Balance update', 'Unexplained', '-400.00'],
    ['Named part', 'Unexplained', '150.00'],
    ['Named part', 'Car', '-150.00'],
  ]);
});

test('lists each receipt with its shop, total and warranty', async () => {
  expect(
    parseCsv(await readExport(await createSmallRuntime(), exportReceiptsCsv)),
  ).toMatchObject([
    {
      Date: '2027-03-20',
      Shop: 'Lipa Nikšić',
      Total: '4.25',
      Items: '1',
      'Warranty until': '2028-03-20',
    },
  ]);
});

test('lists each price per unit', async () => {
  expect(
    parseCsv(await readExport(await createSmallRuntime(), exportPricesCsv)),
  ).toMatchObject([
    {
      Product: 'Gouda',
      'Price per unit': '8.5',
      Unit: 'kg',
      Quantity: '0.5',
      Spent: '4.25',
      Currency: 'EUR',
    },
  ]);
});

test('writes only the headings when there are no rows', async () => {
  expect(await readExport(await createTestRuntime(), exportPricesCsv)).toMatch(
    /^\ufeffDate,.*\r\n$/,
  );
});

test.each([
  ['keeps', '2027-04-01T23:00', 1],
  ['deletes', '2027-04-02T00:00', 0],
])(
  '%s a file shared on 31 March when the app opens at %s',
  async (_, time, expectedCount) => {
    const runtime = await createTestRuntime();
    await exportLedgerCsv(runtime);
    runtime.setNow(time);
    await runForegroundWork(runtime);
    expect(
      await runtime.services.files.listFiles('cache/exports'),
    ).toHaveLength(expectedCount);
  },
);
