import {createBackup} from '@actions/backup/createBackup';
import {eraseEverything} from '@actions/backup/eraseEverything';
import {exportLedgerCsv} from '@actions/export/exportLedgerCsv';
import {runForegroundWork} from '@actions/foregroundWork';
import {openRuntime} from '@actions/openRuntime';
import {createTestRuntime} from '../support/testRuntime';
import {
  createBackupText,
  createSmallRuntime,
  readStoredState,
  restoreContent,
} from './support';

const FAULTS = [
  ['one operation fails', (index, faultIndex) => index === faultIndex],
  ['the app is killed', (index, faultIndex) => index >= faultIndex],
];

/** Returns a runtime whose database, file and preference calls fail on demand. */
const injectFaults = (runtime, shouldFail) => {
  const wrapMethods = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        (...args) =>
          shouldFail() ? Promise.reject(new Error('ENOSPC')) : method(...args),
      ]),
    );
  const {database, services} = runtime;
  return {
    ...runtime,
    database: {...database, ...wrapMethods({batch: database.batch})},
    services: {
      ...services,
      files: wrapMethods(services.files),
      preferences: wrapMethods(services.preferences),
    },
  };
};

/** Runs `runAction` once for each of its operations, with the fault at that one. */
const forEachFault = async (isFaulty, runAction, checkOutcome) => {
  for (
    let faultIndex = 0, operationCount = 1;
    faultIndex < operationCount;
    faultIndex++
  ) {
    const runtime = await createSmallRuntime({name: 'Wallet', home: 'USD'});
    const previousState = await readStoredState(runtime);
    let callCount = 0;
    const faultyRuntime = injectFaults(runtime, () =>
      isFaulty(callCount++, faultIndex),
    );
    const [{reason: error}] = await Promise.allSettled([
      runAction(faultyRuntime),
    ]);
    operationCount = callCount + 1;
    await checkOutcome({runtime, previousState, error});
  }
};

const expectAllOrNothing = async (isFaulty, runAction, completeState) => {
  const outcomes = new Set();
  await forEachFault(
    isFaulty,
    runAction,
    async ({runtime, previousState, error}) => {
      const isReplaced = !error || error.code === 'unfinished';
      const reopenedRuntime = await openRuntime(runtime.services);
      await runForegroundWork(reopenedRuntime);
      expect(await readStoredState(reopenedRuntime)).toEqual(
        isReplaced ? completeState : previousState,
      );
      outcomes.add(error?.code ?? error?.message ?? 'success');
    },
  );
  expect(outcomes).toEqual(new Set(['ENOSPC', 'unfinished', 'success']));
};

describe.each(FAULTS)('when %s', (_, isFaulty) => {
  test('a restore is all or nothing, and its error says which', async () => {
    const source = await createSmallRuntime();
    const text = await createBackupText(source);
    await expectAllOrNothing(
      isFaulty,
      runtime => restoreContent(runtime, text),
      await readStoredState(source),
    );
  });

  test('an erase is all or nothing, and its error says which', async () => {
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
])('a failed %s leaves no partial file', (_, writeFile) =>
  forEachFault(FAULTS[0][1], writeFile, async ({runtime, error}) => {
    expect(
      await runtime.services.files.listFiles('cache/exports'),
    ).toHaveLength(error ? 0 : 1);
  }),
);
