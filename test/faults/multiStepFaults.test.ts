import {runForegroundWork} from '@actions/foregroundWork';
import {addEntries} from '@actions/ledger';
import {completeOnboarding} from '@actions/onboarding';
import {openRuntime} from '@actions/openRuntime';
import {setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {strings} from '@constants/languages';
import {describeError} from '@utils/describeError';
import {createNodeServices} from '../../dev/node/nodeServices';
import {readStoredState} from '../backup/support';
import {createFakeResolver} from '../support/fakeResolver';
import {FAULT_MODES, runWithEachFault} from '../support/faultInjection';
import {countRows, restartApp} from '../support/receiptFixtures';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';
import {createReport} from '../../dev/replay/createReport';
import {expectCleanRestart, openPopulatedApp, readUserData} from './support';

const ONBOARDING = {
  settings: {homeCurrency: 'ALL', cadence: 'week'},
  account: {
    name: 'Bank',
    kind: 'bank',
    currency: 'EUR',
    isInRunway: true,
    loan: null,
    balance: 270_000,
    date: '2027-03-31',
  },
  history: {date: '2027-03-01', balance: 300_000, incomeAmount: 120_000},
};

const startApp = ({database, services}) =>
  openRuntime({...services, openDatabase: async () => database});

// Rates, a pending PDF, expired receipts and a usage report are all due.
const openAppWithDueWork = () =>
  openPopulatedApp({
    now: '2028-03-31T10:00',
    resolver: createFakeResolver(),
    ratesSource: {
      fetchRates: async () => ({
        base: 'USD',
        rates: {EUR: 0.8},
        fetchedAt: '2028-03-31T06:00:00Z',
      }),
    },
    usageReporter: {sendCounts: async () => {}},
  });

describe.each(FAULT_MODES)('when %s', (_, isFaulty) => {
  test('the first start can be repeated', async () => {
    const expectedState = await readStoredState(await createTestRuntime());
    const createStorage = async () => {
      const services = createNodeServices({getNow: Date.now});
      return {services, database: await services.openDatabase()};
    };
    for await (const {runtime} of runWithEachFault(
      createStorage,
      startApp,
      isFaulty,
    )) {
      expect(await readStoredState(await restartApp(runtime))).toEqual(
        expectedState,
      );
    }
  });

  test('a later start still opens the data', async () => {
    for await (const {error} of runWithEachFault(
      openPopulatedApp,
      startApp,
      isFaulty,
    )) {
      expect(error).toBeUndefined();
    }
  });

  test('onboarding either ends with all its answers, or fails and starts again', async () => {
    const runs = runWithEachFault(
      createTestRuntime,
      runtime => completeOnboarding(runtime, ONBOARDING),
      isFaulty,
    );
    for await (const {runtime, error} of runs) {
      const {store} = await restartApp(runtime);
      expect(store.getState()).toMatchObject(
        error
          ? {accounts: []}
          : {accounts: [{balance: 270_000}], settings: ONBOARDING.settings},
      );
      expect(await countRows(runtime, 'transactions')).toBe(error ? 0 : 3);
    }
  });

  test('switching auto-delete on either fails atomically, or has deleted by the next start', async () => {
    const runAction = runtime => setAutoDeleteMonths(runtime, 6);
    const referenceRuntime = await openPopulatedApp();
    const previousData = await readUserData(referenceRuntime);
    await runAction(referenceRuntime);
    const completeData = await readUserData(referenceRuntime);

    const runs = runWithEachFault(openPopulatedApp, runAction, isFaulty);
    for await (const {runtime, error} of runs) {
      await expectCleanRestart(runtime);
      expect(await readUserData(runtime)).toEqual(
        error ? previousData : completeData,
      );
    }
  });

  test('the start-up work never rejects, and the next start completes it', async () => {
    const expectedReport = await createReport(await openAppWithDueWork());

    const runs = runWithEachFault(
      openAppWithDueWork,
      runForegroundWork,
      isFaulty,
    );
    for await (const {runtime, error} of runs) {
      expect(error).toBeUndefined();
      await expectCleanRestart(runtime);
      expect(await createReport(runtime)).toEqual(expectedReport);
    }
  });
});

test('a save whose reread fails succeeds, and open screens rerun their queries', async () => {
  const runtime = await createTestRuntime();
  const {database, store} = runtime;
  const accountId = await addTestAccount(runtime);
  const {revision} = store.getState();
  const readError = new Error('disk I/O error');
  const runBatch = database.batch;
  database.batch = async statements => {
    await runBatch(statements);
    jest.spyOn(database, 'query').mockRejectedValueOnce(readError);
  };

  await addEntries(runtime, [
    {kind: 'income', accountId, amount: 100, date: '2027-03-31'},
  ]);

  expect(store.getState()).toMatchObject({
    revision: revision + 1,
    refreshError: readError,
  });
});

test.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “Data” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('"%s" is described as full storage', message => {
  expect(describeError(new Error(message))).toBe(strings.errors.storageFull);
});
