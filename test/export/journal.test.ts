import {exportJournal} from '@actions/export/exportJournal';
import {addEntries} from '@actions/ledger';
import {createJournalNames} from '@domain/export/journalNames';
import {replayInNode} from '../../dev/node/replayInNode';
import {readScenario, SCENARIO_PATHS} from '../support/scenarioCases';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const POSTING_PATTERN =
  /^ {4}(.+?) {2,}(-?[\d.]+) ([A-Z]{3})(?: = (-?[\d.]+) \3)?$/;

const readJournal = async runtime =>
  runtime.services.files.readFile(await exportJournal(runtime), 'utf8');

const parseMinorUnits = text => Number(text.replace('.', ''));

/** Checks that transactions balance and assertions hold in file order, as hledger does. */
const evaluateJournal = journal => {
  const balances = {};
  let assertionCount = 0;
  for (const transaction of journal
    .split('\n\n')
    .filter(block => /^\d/.test(block))) {
    const sums = {};
    for (const posting of transaction.trimEnd().split('\n').slice(1)) {
      const [, name, amount, currency, assertion] =
        posting.match(POSTING_PATTERN);
      sums[currency] = (sums[currency] ?? 0) + parseMinorUnits(amount);
      balances[name] = (balances[name] ?? 0) + parseMinorUnits(amount);
      if (assertion) {
        expect(balances[name]).toBe(parseMinorUnits(assertion));
        assertionCount++;
      }
    }
    expect(Object.values(sums).filter(sum => sum !== 0)).toEqual([]);
  }
  return {balances, assertionCount};
};

test.each(SCENARIO_PATHS.filter(path => path.startsWith('books')))(
  'the journal of %s has the balances of the app and asserts every statement',
  async path => {
    const {runtime} = await replayInNode(readScenario(path));
    const expectedBalances = runtime.store
      .getState()
      .accounts.map(({kind, name, balance}) => [
        `${kind === 'debt' ? 'liabilities' : 'assets'}:${name}`,
        balance,
      ]);
    expect(evaluateJournal(await readJournal(runtime))).toMatchObject({
      balances: Object.fromEntries(expectedBalances),
      assertionCount: (await runtime.database.query('SELECT 1 FROM statements'))
        .length,
    });
  },
);

test('a transfer whose sides fall on either side of an update keeps every assertion true', async () => {
  const at = '2027-03-10T10:00';
  const {runtime} = await replayInNode({
    now: at,
    steps: [
      {at: '2027-03-01T10:00', do: 'account', name: 'Bank', balance: '1000'},
      {at: '2027-03-01T10:00', do: 'account', name: 'Cash', balance: '100'},
      {at, do: 'balance', account: 'Bank', amount: '900'},
      {at, do: 'balance', account: 'Cash', amount: '90'},
      {at, do: 'balance', account: 'Cash', amount: '140'},
      {
        at,
        do: 'transfer',
        from: 'Bank',
        to: 'Cash',
        amount: '50',
        inBalance: true,
      },
    ],
  });
  expect(evaluateJournal(await readJournal(runtime))).toMatchObject({
    balances: {'equity:Transfers': 0, 'expenses:Unexplained': 6000},
    assertionCount: 5,
  });
});

test('a source and a note stay inside the description', async () => {
  const runtime = await createTestRuntime();
  const accountId = await addTestAccount(runtime);
  const note = 'x ; date:2020-01-01\n    assets:Bank  5 EUR';
  await addEntries(runtime, [
    {
      kind: 'expense',
      accountId,
      amount: 100,
      date: '2027-03-02',
      source: '* A|B',
      note,
    },
  ]);
  expect(await readJournal(runtime)).toContain(
    '\n2027-03-02 (2) * A｜B | x ； date:2020-01-01 assets:Bank 5 EUR\n',
  );
});

test('account names neither merge nor nest', () => {
  const accounts = ['My bank', 'My  bank', 'My bank (2)', 'My bank:tax'].map(
    name => ({id: name, name, kind: 'bank'}),
  );
  expect([...createJournalNames(accounts, []).values()]).toEqual([
    'assets:My bank',
    'assets:My bank (2)',
    'assets:My bank (2) (2)',
    'assets:My bank：tax',
  ]);
});

test('a category named Unexplained stays apart from unexplained spending', () => {
  const names = createJournalNames(
    [],
    [{id: 'own', name: 'Unexplained', type: 'expense'}],
  );
  expect(names.get('own')).toBe('expenses:Unexplained (2)');
});
