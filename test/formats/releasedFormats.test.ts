import {buildMigrationStatements} from '@db/creation/migrations';
import {openSqliteDatabase} from '../../dev/node/sqliteDatabase';
import {createReport} from '../../dev/replay/createReport';
import {readDatabase, readStoredState, restoreContent} from '../backup/support';
import {findMismatches} from '../support/findMismatches';
import {expectConsistentApp} from '../support/ledgerInvariants';
import {openSnapshot} from '../support/storageSnapshot';
import {createTestRuntime} from '../support/testRuntime';
import {
  CURRENT_FIXTURE_NAME,
  listFixtureNames,
  readFixture,
} from './fixtureFiles';

const listSchemaStatements = async database =>
  (await readDatabase(database)).schema.map(({sql}) =>
    sql?.replace(/\s+/g, ' '),
  );

test('the current schema and backup format have a fixture', () => {
  expect(listFixtureNames()).toContain(CURRENT_FIXTURE_NAME);
});

describe.each(listFixtureNames())('%s', name => {
  const {snapshot, backupText, report} = readFixture(name);
  const unmigratedDatabase = openSqliteDatabase(snapshot.databaseBytes);

  const restoreOnNewPhone = async () => {
    const runtime = await createTestRuntime({now: snapshot.now});
    await restoreContent(runtime, backupText);
    return runtime;
  };

  test('has rows in every table', async () => {
    const {rows} = await readDatabase(unmigratedDatabase);

    expect(Object.keys(rows).filter(table => rows[table].length === 0)).toEqual(
      [],
    );
  });

  test('has the schema that its migrations still produce', async () => {
    const [{user_version: version}] = await unmigratedDatabase.query(
      'PRAGMA user_version',
    );
    const database = openSqliteDatabase();

    await database.batch(buildMigrationStatements(0, version));

    expect(await listSchemaStatements(database)).toEqual(
      await listSchemaStatements(unmigratedDatabase),
    );
  });

  describe.each([
    ['opened from its database', () => openSnapshot(snapshot)],
    ['restored from its backup', restoreOnNewPhone],
  ])('%s', (_, openApp) => {
    test('keeps every row, file, setting and path step', async () => {
      expect(await readStoredState(await openApp())).toMatchObject({
        rows: (await readDatabase(unmigratedDatabase)).rows,
        files: snapshot.files,
        settings: JSON.parse(snapshot.preferences.settings),
        pathProgress: JSON.parse(snapshot.preferences.path),
      });
    });

    test('keeps every invariant', async () => {
      await expectConsistentApp(await openApp());
    });

    test('gives its expected report', async () => {
      expect(
        findMismatches(report, await createReport(await openApp())),
      ).toEqual([]);
    });
  });
});
