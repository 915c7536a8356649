import * as migrations from '@db/creation/migrations';
import {createBackupText, createSmallRuntime, editBackup} from './support';

const {buildMigrationStatements, SCHEMA_VERSION} = migrations;
const NEXT_VERSION = SCHEMA_VERSION + 1;
const NEXT_MIGRATION = [
  'ALTER TABLE accounts ADD COLUMN upperName TEXT',
  'UPDATE accounts SET upperName = upper(name)',
].map(sql => ({sql}));

const buildNextStatements = (fromVersion, toVersion = NEXT_VERSION) => [
  ...buildMigrationStatements(fromVersion, toVersion),
  ...(fromVersion < NEXT_VERSION && toVersion === NEXT_VERSION
    ? NEXT_MIGRATION
    : []),
];

/** Restores `text` in a copy of the app that has one more migration. */
const restoreInNextRelease = async text => {
  jest.resetModules();
  jest.doMock('@db/creation/migrations', () => ({
    SCHEMA_VERSION: NEXT_VERSION,
    buildMigrationStatements: buildNextStatements,
    migrateDatabase: database => database.batch(buildNextStatements(0)),
  }));
  const runtime = await require('../support/testRuntime').createTestRuntime();
  await require('./support').restoreContent(runtime, text);
  return runtime.database;
};

test('a backup of an older schema passes through the later migrations', async () => {
  const database = await restoreInNextRelease(
    await createBackupText(await createSmallRuntime()),
  );
  expect(await database.query('SELECT upperName FROM accounts')).toEqual([
    {upperName: 'BANK'},
  ]);
  expect(await database.query('PRAGMA user_version')).toEqual([
    {user_version: NEXT_VERSION},
  ]);
});

test('a backup of an older schema is refused for a column that it never had', async () => {
  const text = editBackup(
    await createBackupText(await createSmallRuntime()),
    ({getTable}) =>
      getTable('loans').columns.push({name: 'colour', type: 'TEXT'}),
  );
  await expect(restoreInNextRelease(text)).rejects.toMatchObject({
    code: 'unknownSchema',
  });
});
