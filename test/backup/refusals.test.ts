import fc from 'fast-check';
import {BackupError} from '@domain/backup/BackupError';
import {
  createBackupText,
  createSmallRuntime,
  editBackup,
  readStoredState,
  restoreContent,
} from './support';

const createEdit = edit => text => editBackup(text, edit);
const createValueEdit = (tableName, columnName, value) =>
  createEdit(({setFirstRowValue}) =>
    setFirstRowValue(tableName, columnName, value),
  );
const createFileEdit = (path, data = 'AAAA') =>
  createEdit(({records}) => records.push({type: 'file', path, data}));

let backupText;
let runtime;
let expectedState;

beforeAll(async () => {
  backupText = await createBackupText(await createSmallRuntime());
});

beforeEach(async () => {
  runtime = await createSmallRuntime({name: 'Wallet', home: 'USD'});
  expectedState = await readStoredState(runtime);
});

test.each([
  ['an empty file', 'foreign', () => ''],
  ['a JPEG', 'foreign', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x0a)],
  [
    'the JSON of another app',
    'foreign',
    () => '{"format":"other","rows":[]}\n',
  ],
  ['a file cut inside its header', 'truncated', text => text.slice(0, 100)],
  ['a file cut inside its last line', 'truncated', text => text.slice(0, -5)],
  [
    'a file without its last line',
    'truncated',
    text => text.replace(/.*\n$/, ''),
  ],
  ['a newer format', 'newer', createEdit(({header}) => header.formatVersion++)],
  ['a newer schema', 'newer', createEdit(({header}) => header.schemaVersion++)],
  ['an edited name', 'damaged', text => text.replace('"Bank"', '"Tank"')],
  ['missing rows', 'damaged', createEdit(({records}) => records[0].rows.pop())],
  [
    'a row with a missing value',
    'damaged',
    createEdit(({records}) => records[0].rows[0].pop()),
  ],
  ['text as an amount', 'damaged', createValueEdit('lines', 'amount', 'many')],
  [
    'an unknown currency',
    'damaged',
    createValueEdit('accounts', 'currency', 'ZZZ'),
  ],
  ['a malformed date', 'damaged', createValueEdit('lines', 'date', '1.3.2027')],
  ['a null name', 'damaged', createValueEdit('accounts', 'name', null)],
  [
    'a broken reference',
    'damaged',
    createValueEdit('named_parts', 'categoryId', 'unknown'),
  ],
  [
    'a file that is not base64',
    'damaged',
    createFileEdit('receipts/a.jpg', '%%%'),
  ],
  [
    'a line over the length limit',
    'damaged',
    createFileEdit('receipts/a.jpg', 'A'.repeat(8_400_000)),
  ],
  [
    'an unbalanced transaction',
    'unbalanced',
    createValueEdit('lines', 'amount', 1),
  ],
  [
    'an account without an opening',
    'unbalanced',
    createEdit(({records}) =>
      records
        .find(({table}) => table === 'lines')
        .rows.forEach(row => row.fill(null, -1)),
    ),
  ],
  [
    'an account in another currency than its lines',
    'unbalanced',
    createValueEdit('accounts', 'currency', 'USD'),
  ],
  [
    'an unknown table',
    'unknownSchema',
    createEdit(({header, getTable}) =>
      header.tables.push({...getTable('loans'), name: 'pets'}),
    ),
  ],
  [
    'an unknown column',
    'unknownSchema',
    createEdit(({getTable}) =>
      getTable('loans').columns.push({name: 'colour', type: 'TEXT'}),
    ),
  ],
  [
    'rows of an undeclared table',
    'unknownSchema',
    createEdit(({records}) =>
      records.push({type: 'rows', table: 'account_balances', rows: [['a', 1]]}),
    ),
  ],
  [
    'a table name that is not an identifier',
    'damaged',
    createEdit(({getTable}) =>
      Object.assign(getTable('loans'), {name: 'loans; --'}),
    ),
  ],
  [
    'a file in a parent directory',
    'unsafePath',
    createFileEdit('receipts/../../a.jpg'),
  ],
  [
    'a file with an absolute path',
    'unsafePath',
    createFileEdit('/receipts/a.jpg'),
  ],
  ['a file outside the receipts', 'unsafePath', createFileEdit('cache/a.jpg')],
  [
    'a row with a path in a parent directory',
    'unsafePath',
    createValueEdit('receipts', 'imagePath', '../a.jpg'),
  ],
])('refuses %s as %s and changes nothing', async (_, code, createContent) => {
  await expect(
    restoreContent(runtime, createContent(backupText)),
  ).rejects.toMatchObject({code});
  expect(await readStoredState(runtime)).toEqual(expectedState);
  expect(await runtime.services.files.listFiles('cache/restore')).toEqual([]);
});

test('refuses an oversized file without reading it', async () => {
  const {files} = runtime.services;
  jest.spyOn(files, 'getSize').mockResolvedValue(2_000_000_001);
  jest.spyOn(files, 'readRange');
  await expect(restoreContent(runtime, backupText)).rejects.toMatchObject({
    code: 'oversized',
  });
  expect(files.readRange).not.toHaveBeenCalled();
});

test('refuses a file in which any one byte changed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(backupText.length - 2),
      fc.integer({min: 1, max: 255}),
      async (index, increment) => {
        const bytes = Buffer.from(backupText);
        bytes[index] += increment;
        await expect(restoreContent(runtime, bytes)).rejects.toBeInstanceOf(
          BackupError,
        );
      },
    ),
  ));
