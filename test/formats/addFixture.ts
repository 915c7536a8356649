import {createReport} from '../../dev/replay/createReport';
import {createBackupText} from '../backup/support';
import {createPopulatedSnapshot} from '../support/populatedApp';
import {openSnapshot} from '../support/storageSnapshot';
import {CURRENT_FIXTURE_NAME, writeFixture} from './fixtureFiles';

// The time zone in which Jest compares the report.
process.env.TZ = 'Europe/Podgorica';

const addFixture = async () => {
  const snapshot = await createPopulatedSnapshot();
  const runtime = await openSnapshot(snapshot);
  writeFixture(CURRENT_FIXTURE_NAME, {
    snapshot,
    backupText: await createBackupText(runtime),
    report: await createReport(runtime),
  });
};

addFixture();
