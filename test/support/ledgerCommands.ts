import fc from 'fast-check';
import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {saveNamedPart} from '@actions/namedParts';
import {storeRates} from '@actions/rates';
import {addDays} from '@domain/calendar/day';
import {LedgerError} from '@domain/ledger/LedgerError';
import {ValidationError} from '@domain/ValidationError';
import {addTestAccount, createTestRuntime} from './testRuntime';

// Few distinct dates, so that entries often share a day or precede the opening.
const dateArbitrary = fc
  .integer({min: 0, max: 11})
  .map(step => addDays('2027-03-31', -20 * step));

export const ledgerCommandArbitrary = fc.record({
  operation: fc.constantFrom('add', 'add', 'add', 'correct', 'reverse', 'name'),
  kind: fc.constantFrom(
    'balance',
    'balance',
    'income',
    'expense',
    'refund',
    'transfer',
    'payment',
  ),
  accountIndex: fc.integer({min: 0, max: 2}),
  transactionIndex: fc.nat(),
  amount: fc.integer({min: 1, max: 400_000}),
  date: dateArbitrary,
  keepsDate: fc.boolean(),
  isInBalance: fc.boolean(),
  isOneOff: fc.boolean(),
});

export const createRuntimeWithAccounts = async (overrides = {}) => {
  const runtime = await createTestRuntime(overrides);
  const date = '2026-10-02';
  await storeRates(runtime, {
    base: 'USD',
    rates: {EUR: 0.9},
    fetchedAt: '2026-11-01T12:00:00Z',
  });
  await storeRates(runtime, {
    base: 'USD',
    rates: {EUR: 0.8},
    fetchedAt: '2027-02-01T12:00:00Z',
  });
  const payingAccountId = await addTestAccount(runtime, {date});
  await addTestAccount(runtime, {name: 'Dollars', currency: 'USD', date});
  await addTestAccount(runtime, {name: 'Savings', kind: 'savings', date});
  await addTestAccount(runtime, {
    name: 'Loan',
    kind: 'debt',
    balance: -900_000,
    loan: {apr: 6, monthlyPayment: 30_000, payingAccountId},
    date,
  });
  return runtime;
};

const createEntry = (
  accounts,
  {kind, accountIndex, amount, date, isInBalance, isOneOff},
) => {
  const accountId = accounts[accountIndex].id;
  if (kind === 'balance') {
    return {kind, accountId, date, balance: amount};
  }
  const entry = {kind, accountId, amount, date, isInBalance, isOneOff};
  const target = {
    transfer: accounts[(accountIndex + 1) % 3],
    payment: accounts[3],
  }[kind];
  return target
    ? {
        ...entry,
        targetAccountId: target.id,
        targetAmount: Math.ceil(amount * 0.9),
      }
    : entry;
};

/** Turns a generated command into a change of the runtime's current ledger. */
export const createChangeRequest = async (runtime, command) => {
  const {accounts} = runtime.store.getState();
  if (command.operation === 'add') {
    return {entry: createEntry(accounts, command)};
  }
  const transactions = await runtime.database.query(
    "SELECT id, kind, accountId, date FROM transactions WHERE kind NOT IN ('adjustment', 'reversal') ORDER BY id",
  );
  const original = transactions[command.transactionIndex % transactions.length];
  if (command.operation !== 'correct') {
    return {originalId: original.id};
  }
  const entry = createEntry(accounts, {
    ...command,
    kind: original.kind,
    accountIndex: accounts.findIndex(({id}) => id === original.accountId),
    date: command.keepsDate ? original.date : command.date,
  });
  return {originalId: original.id, entry};
};

export const commitChangeRequest = (runtime, {originalId, entry}) => {
  if (!entry) {
    return reverseEntries(runtime, [originalId]);
  }
  return originalId
    ? correctEntry(runtime, originalId, entry)
    : addEntries(runtime, [entry]);
};

/** Resolves to null if the app refuses the action. */
export const ignoreRefusal = promise =>
  promise.catch(error => {
    if (error instanceof LedgerError || error instanceof ValidationError) {
      return null;
    }
    throw error;
  });

export const runLedgerCommand = async (runtime, command) => {
  const request = await createChangeRequest(runtime, command);
  const part = {
    transactionId: request.originalId,
    amount: Math.ceil(command.amount / 10),
    categoryId: 'car',
    note: '',
    isOneOff: command.isOneOff,
  };
  await ignoreRefusal(
    command.operation === 'name'
      ? saveNamedPart(runtime, part)
      : commitChangeRequest(runtime, request),
  );
};

export const createRandomLedger = async (commands, overrides = {}) => {
  const runtime = await createRuntimeWithAccounts(overrides);
  for (const command of commands) {
    await runLedgerCommand(runtime, command);
  }
  return runtime;
};
