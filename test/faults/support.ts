import {addEntries} from '@actions/ledger';
import {REMINDER_STATE_KEY} from '@actions/reminders';
import {queryReceiptFilePaths} from '@db/queries/receiptFiles';
import {getAccountByName} from '../../dev/replay/replayContext';
import {readStoredState} from '../backup/support';
import {expectConsistentApp} from '../support/ledgerInvariants';
import {createPopulatedSnapshot} from '../support/populatedApp';
import {expectReadableReport} from '../support/readableReport';
import {listStoredFiles, restartApp} from '../support/receiptFixtures';
import {openSnapshot} from '../support/storageSnapshot';

let snapshot;

/** Opens a new copy of the populated app. Its clock is 2027-03-31T10:00. */
export const openPopulatedApp = async (overrides = {}) => {
  snapshot ??= await createPopulatedSnapshot();
  return openSnapshot(snapshot, overrides);
};

/** Leaves out what no action waits for: completed steps, usage counts and orphan files. */
export const readUserData = async runtime => {
  const {rows, files, settings, pathProgress} = await readStoredState(runtime);
  const filePaths = await queryReceiptFilePaths(runtime.database);
  return {
    rows,
    settings,
    files: filePaths.map(path => files[path]),
    isPathEndDismissed: pathProgress.isEndDismissed,
    postponedSteps: Object.entries(pathProgress.steps).filter(
      ([, {status}]) => status === 'postponed',
    ),
    reminders: await runtime.services.preferences.getItem(REMINDER_STATE_KEY),
  };
};

export const expectCleanRestart = async runtime => {
  await expectConsistentApp(await restartApp(runtime));
  expect((await listStoredFiles(runtime)).sort()).toEqual(
    (await queryReceiptFilePaths(runtime.database)).sort(),
  );
};

/** The screens' queries give figures, and a balance can be saved for today. */
export const expectUsableApp = async runtime => {
  await expectReadableReport(runtime);
  const accountId = getAccountByName(runtime, 'Lekë').id;
  const date = runtime.store.getState().today;
  await addEntries(runtime, [{kind: 'balance', accountId, balance: 100, date}]);
  await expectConsistentApp(runtime);
};
