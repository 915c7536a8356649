import {addEntries} from '@actions/ledger';
import {describeChange} from '@utils/describeChange';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

test.each([
  ['bank', 20_000, 'expense', 'Main · Balance €200.00 → €155.00'],
  ['debt', -20_000, 'expense', 'Main · Owed €200.00 → €245.00'],
  ['debt', -4500, 'refund', 'Main · Owed €45.00 → €0.00'],
  ['debt', 0, 'refund', 'Main · Balance €0.00 → €45.00'],
])(
  'describes a %s account at %i after one %s',
  async (accountKind, balance, kind, expected) => {
    const runtime = await createTestRuntime();
    const {store, services} = runtime;
    const accountId = await addTestAccount(runtime, {
      name: 'Main',
      kind: accountKind,
      balance,
      date: '2027-03-31',
    });
    const previousState = store.getState();

    await addEntries(runtime, [
      {kind, accountId, amount: 4500, date: '2027-03-31'},
    ]);

    expect(
      describeChange(previousState, store.getState(), services.getNow(), '.'),
    ).toBe(expected);
  },
);
