import fc from 'fast-check';
import {
  archiveEmptyAccount,
  editAccount,
  restoreAccount,
} from '@actions/accounts';
import {saveCategory} from '@actions/categories';
import {runForegroundWork} from '@actions/foregroundWork';
import {addEntries} from '@actions/ledger';
import {removeNamedPart} from '@actions/namedParts';
import {setManualRate, storeRates} from '@actions/rates';
import {deleteOrphanFiles} from '@actions/receipts/files';
import {updateSettings} from '@actions/settings';
import {MS_PER_DAY} from '@domain/calendar/day';
import {acceptsFlows} from '@domain/ledger/flowAccounts';
import {CADENCES, LENSES} from '@domain/settings/settings';
import {
  createBackupText,
  readStoredState,
  restoreContent,
} from '../backup/support';
import {createRowCommand, selectItem} from './commandTargets';
import {createFakeResolver} from './fakeResolver';
import {
  createRuntimeWithAccounts,
  ignoreRefusal,
  ledgerCommandArbitrary,
  runLedgerCommand,
} from './ledgerCommands';
import {expectConsistentApp} from './ledgerInvariants';
import {expectReadableReport} from './readableReport';
import {RECEIPT_COMMANDS} from './receiptCommands';
import {addTestAccount} from './testRuntime';

const CURRENCIES = ['EUR', 'USD', 'ALL', 'JPY', 'BTC'];

const selectAccount = ({store}, {targetIndex}) =>
  selectItem(store.getState().accounts, targetIndex);

const COMMANDS = {
  ...RECEIPT_COMMANDS,
  changeLedger: runLedgerCommand,
  removePart: createRowCommand('named_parts', removeNamedPart),
  addAccount: (runtime, {targetIndex, optionIndex, amount, date}) =>
    addTestAccount(runtime, {
      name: `Account ${amount % 5}`,
      kind: selectItem(['cash', 'crypto', 'debt'], targetIndex),
      currency: selectItem(CURRENCIES, optionIndex),
      balance: amount - 100_000,
      date,
    }),
  addLoan: (runtime, {targetIndex, amount, date}) => {
    const payers = runtime.store.getState().accounts.filter(acceptsFlows);
    const payingAccountId = selectItem(payers, targetIndex).id;
    return addTestAccount(runtime, {
      name: `Loan ${amount % 3}`,
      kind: 'debt',
      balance: -amount,
      loan: {apr: 12, monthlyPayment: 10_000, payingAccountId},
      date,
    });
  },
  editAccount: (runtime, command) => {
    const account = selectAccount(runtime, command);
    return editAccount(runtime, account.id, {
      ...account,
      isInRunway: !account.isInRunway,
    });
  },
  stateNegativeBalance: (runtime, command) => {
    const {amount, date} = command;
    const accountId = selectAccount(runtime, command).id;
    return addEntries(runtime, [
      {kind: 'balance', accountId, balance: -amount, date},
    ]);
  },
  archiveEmptyAccount: (runtime, command) => {
    const accountId = selectAccount(runtime, command).id;
    const date = command.keepsDate
      ? command.date
      : runtime.store.getState().today;
    return archiveEmptyAccount(runtime, accountId, {
      kind: 'balance',
      accountId,
      balance: 0,
      date,
    });
  },
  restoreAccount: createRowCommand(
    'accounts WHERE archivedDay IS NOT NULL',
    (runtime, {id}) => restoreAccount(runtime, id),
  ),
  saveCategory: (runtime, {amount}) =>
    saveCategory(runtime, {
      name: `Category ${amount % 3}`,
      type: 'expense',
      icon: 'tag',
    }),
  storeRates: (runtime, {optionIndex, amount, date}) =>
    storeRates(runtime, {
      base: 'USD',
      rates: {[selectItem(CURRENCIES, optionIndex)]: amount / 1000},
      fetchedAt: `${date}T06:00:00Z`,
    }),
  setManualRate: (runtime, {targetIndex, optionIndex, amount}) => {
    const currency = selectItem(CURRENCIES, targetIndex);
    const bases = CURRENCIES.filter(code => code !== currency);
    return setManualRate(runtime, {
      currency,
      base: selectItem(bases, optionIndex),
      rate: amount / 1000,
    });
  },
  updateSettings: (runtime, {optionIndex}) =>
    updateSettings(runtime, {
      homeCurrency: selectItem(CURRENCIES, optionIndex),
      cadence: selectItem(CADENCES, optionIndex),
      lens: selectItem(LENSES, optionIndex),
    }),
  // Relative to the start, so that the clock also moves back.
  moveClock: (runtime, {optionIndex}) => {
    runtime.setNow(Date.parse('2027-03-31T10:00') + optionIndex * MS_PER_DAY);
    // As after a restart, no screen holds a draft.
    runtime.busyReceiptIds.clear();
    return runForegroundWork(runtime);
  },
  backUpAndRestore: async runtime => {
    await deleteOrphanFiles(runtime);
    const previousState = await readStoredState(runtime);
    await restoreContent(runtime, await createBackupText(runtime));
    expect(await readStoredState(runtime)).toEqual(previousState);
  },
};

const COMMAND_WEIGHTS = {
  changeLedger: 14,
  scanReceipt: 6,
  logTotal: 2,
  mergeProducts: 3,
  setManualRate: 2,
  moveClock: 2,
};

const appCommandArbitrary = fc
  .tuple(
    ledgerCommandArbitrary,
    fc.record({
      name: fc.oneof(
        ...Object.keys(COMMANDS).map(name => ({
          arbitrary: fc.constant(name),
          weight: COMMAND_WEIGHTS[name] ?? 1,
        })),
      ),
      targetIndex: fc.nat(400),
      optionIndex: fc.nat(400),
    }),
  )
  .map(([ledgerFields, fields]) => ({...fields, ...ledgerFields}));

/** Runs random sequences of every action, and checks each invariant after each step. */
export const assertRandomWalks = (
  {runCount, minStepCount = 0, maxStepCount},
  overrides = {},
) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(appCommandArbitrary, {
        minLength: minStepCount,
        maxLength: maxStepCount,
        size: 'max',
      }),
      async commands => {
        const runtime = await createRuntimeWithAccounts({
          resolver: createFakeResolver(),
          ...overrides,
        });
        for (const command of commands) {
          await ignoreRefusal(COMMANDS[command.name](runtime, command));
          await expectConsistentApp(runtime);
        }
        await expectReadableReport(runtime);
      },
    ),
    {numRuns: runCount, unbiased: true},
  );
