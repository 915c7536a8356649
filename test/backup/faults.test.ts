import {createBackup, shareBackup} from '@actions/backup/createBackup';
import {eraseEverything} from '@actions/backup/eraseEverything';
import {exportLedgerCsv} from '@actions/export/exportLedgerCsv';
import {updateSettings} from '@actions/settings';
import {
  FAULT_MODES,
  isSingleFault,
  runWithEachFault,
} from '../support/faultInjection';
import {restartApp} from '../support/receiptFixtures';
import {createTestRuntime} from '../support/testRuntime';
import {
  createBackupText,
  createSmallRuntime,
  readStoredState,
  restoreContent,
} from './support';

const expectAllOrNothing = async (isFaulty, runAction, completeState) => {
  let previousState;
  const createRuntime = async () => {
    const runtime = await createSmallRuntime({name: 'Wallet', home: 'USD'});
    previousState = await readStoredState(runtime);
    return runtime;
  };
  const outcomes = new Set();
  const runs = runWithEachFault(createRuntime, runAction, isFaulty);
  for await (const {runtime, error} of runs) {
    const isReplaced = !error || error.code === 'unfinished';
    await restartApp(runtime);
    expect(await readStoredState(runtime)).toEqual(
      isReplaced ? completeState : previousState,
    );
    outcomes.add(error?.code ?? error?.message ?? 'success');
  }
  expect(outcomes).toEqual(new Set(['ENOSPC', 'unfinished', 'success']));
};

describe.each(FAULT_MODES)('when %s', (_, isFaulty) => {
  test('a restore is atomic, and its error reports whether it committed', async () => {
    const source = await createSmallRuntime();
    const text = await createBackupText(source);
    await expectAllOrNothing(
      isFaulty,
      runtime => restoreContent(runtime, text),
      await readStoredState(source),
    );
  });

  test('a setting changed after an erase survives the next start', async () => {
    const runs = runWithEachFault(createTestRuntime, eraseEverything, isFaulty);
    for await (const {runtime} of runs) {
      await updateSettings(runtime, {homeCurrency: 'ALL'});
      const {store} = await restartApp(runtime);
      expect(store.getState().settings.homeCurrency).toBe('ALL');
    }
  });

  test('an erase is atomic, and its error reports whether it committed', async () => {
    await expectAllOrNothing(
      isFaulty,
      eraseEverything,
      await readStoredState(await createTestRuntime()),
    );
  });
});

test.each([
  ['backup', createBackup],
  ['export', exportLedgerCsv],
])('a failed %s leaves no partial file', async (_, writeFile) => {
  const runs = runWithEachFault(createSmallRuntime, writeFile, isSingleFault);
  for await (const {runtime, error} of runs) {
    expect(
      await runtime.services.files.listFiles('cache/exports'),
    ).toHaveLength(error ? 0 : 1);
  }
});

test('a shared backup is never reported as failed', async () => {
  const sharing = {shareFiles: async () => true};
  const runAction = runtime => shareBackup(runtime, sharing, 'cache/backup');
  const runs = runWithEachFault(createTestRuntime, runAction, isSingleFault);
  for await (const {error} of runs) {
    expect(error).toBeUndefined();
  }
});
