import {createBackup} from '@actions/backup/createBackup';
import {importBackup, restoreBackup} from '@actions/backup/restoreBackup';
import {loadPathProgress} from '@actions/path';
import {attachPhoto} from '@actions/receipts/editReceipt';
import {loadSettings} from '@actions/settings';
import {INITIAL_CHECKSUM, updateChecksum} from '@domain/backup/checksum';
import {encodeLine} from '@domain/backup/format';
import {replayInNode} from '../../dev/node/replayInNode';

export const NOW = '2027-03-31T10:00';

export const toDataUri = content =>
  `data:application/octet-stream;base64,${Buffer.from(content).toString('base64')}`;

/** An account, an update with a named part, and a receipt with a photo. */
export const createSmallRuntime = async (
  {name = 'Bank', home = 'EUR'} = {},
  serviceOverrides = {},
) => {
  const at = '2027-03-20T10:00';
  const items = [{name: 'Gouda', quantity: 0.5, unit: 'kg', lineTotal: 4.25}];
  const steps = [
    {at: '2027-03-01T10:00', do: 'account', name, balance: '3000'},
    {at, do: 'rates', rates: {EUR: 0.92, BTC: 0.000016}},
    {at, do: 'balance', id: 'update', account: name, amount: '2600'},
    {at, do: 'name', of: 'update', amount: '150', category: 'Car'},
    {
      at,
      do: 'receipt',
      id: 'receipt',
      iic: 'A'.repeat(32),
      shop: 'Lipa Nikšić',
      items,
    },
    {at, do: 'warranty', of: 'receipt', until: '2028-03-20'},
  ];
  const {runtime, report} = await replayInNode(
    {home, now: NOW, steps},
    serviceOverrides,
  );
  expect(report.refused).toEqual([]);
  const [{id}] = await runtime.database.query('SELECT id FROM receipts');
  await attachPhoto(runtime, id, toDataUri(`photo for ${name}`));
  return runtime;
};

export const createBackupText = async runtime =>
  runtime.services.files.readFile(await createBackup(runtime), 'utf8');

export const restoreContent = async (runtime, content, onProgress?) =>
  restoreBackup(
    runtime,
    await importBackup(runtime, toDataUri(content)),
    onProgress,
  );

/** Applies `edit` to the parsed lines, then writes a checksum that matches. */
export const editBackup = (text, edit) => {
  const [header, ...records] = text
    .trim()
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
  const getTable = name => header.tables.find(table => table.name === name);
  const setFirstRowValue = (tableName, columnName, value) => {
    const index = getTable(tableName).columns.findIndex(
      ({name}) => name === columnName,
    );
    records.find(({table}) => table === tableName).rows[0][index] = value;
  };
  edit({header, records, getTable, setFirstRowValue});
  const lines = [header, ...records].map(encodeLine);
  const checksum = lines.reduce(updateChecksum, INITIAL_CHECKSUM);
  return [...lines, encodeLine({type: 'end', checksum}), ''].join('\n');
};

export const readDatabase = async database => {
  const schema = await database.query(
    'SELECT type, name, sql FROM sqlite_master ORDER BY name',
  );
  const rows = {};
  for (const {name} of schema.filter(({type}) => type === 'table')) {
    rows[name] = await database.query(`SELECT * FROM ${name} NOT INDEXED`);
  }
  return {schema, rows};
};

/** Reads the schema, rows, permanent files, settings and path from storage. */
export const readStoredState = async ({database, services}) => {
  const files = {};
  for (const directory of ['receipts', 'staged/receipts']) {
    for (const path of await services.files.listFiles(directory)) {
      files[path] = await services.files.readFile(path, 'base64');
    }
  }
  return {
    ...(await readDatabase(database)),
    files,
    settings: {
      ...(await loadSettings(services.preferences, database)),
      lastBackupAt: null,
    },
    pathProgress: await loadPathProgress(services.preferences),
  };
};
