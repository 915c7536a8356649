import {addEntries} from '@actions/ledger';
import {saveNamedPart} from '@actions/namedParts';
import {queryHistoryPage} from '@db/queries/history';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const EXPENSE = -2_348;
const DISCOUNTED_EXPENSE = -900;
const INCOME = 120_000;
const TRANSFER = -7_700;
const FALL = -9_052;

let runtime;
let accountId;

beforeAll(async () => {
  runtime = await createTestRuntime();
  accountId = await addTestAccount(runtime);
  const targetAccountId = await addTestAccount(runtime, {name: 'Štednja'});
  const entries = [
    {
      kind: 'expense',
      amount: -EXPENSE,
      categoryId: 'groceries',
      source: 'Čarapić',
      note: 'Đevrek and milk',
    },
    {
      kind: 'expense',
      amount: -DISCOUNTED_EXPENSE,
      note: "50% off at Joe's_bar",
    },
    {
      kind: 'income',
      amount: INCOME,
      foreignMoney: {amount: 135_000, currency: 'USD'},
    },
    {
      kind: 'transfer',
      amount: -TRANSFER,
      targetAccountId,
      targetAmount: -TRANSFER,
    },
    {kind: 'balance', balance: 400_000},
  ];
  const transactionIds = await addEntries(
    runtime,
    entries.map(entry => ({...entry, accountId, date: '2027-03-20'})),
  );
  await saveNamedPart(runtime, {
    transactionId: transactionIds.at(-1),
    amount: 4_000,
    categoryId: 'health',
    note: 'Naočare',
    isOneOff: false,
  });
});

test.each([
  ['a source without its accents', 'CARAPIC', [EXPENSE]],
  ['a note in Cyrillic', 'ђеврек', [EXPENSE]],
  ['words from different fields, in any order', ' milk   grocer', [EXPENSE]],
  ['nothing if one word is missing', 'milk honey', []],
  ['the other account of a transfer', 'stednja', [TRANSFER]],
  ['the category of a named part', 'health', [FALL]],
  ['the note of a named part', 'naocare', [FALL]],
  ['the name of a kind', 'Transf', [TRANSFER]],
  ['updates by their title', 'unexplained spending', [FALL]],
  ['nothing for the middle of the name of a kind', 'pense', []],
  ['a percent sign as text', '%', [DISCOUNTED_EXPENSE]],
  ['an underscore as text', '_', [DISCOUNTED_EXPENSE]],
  ['an apostrophe as text', "joe's", [DISCOUNTED_EXPENSE]],
  ['an amount as it is shown', '−\u2060€23.48', [EXPENSE]],
  ['an amount with a decimal comma', '23,48', [EXPENSE]],
  ['an amount without its decimals', '23', [EXPENSE]],
  ['nothing for a neighbouring amount', '23.49', []],
  ['an amount grouped by a mark', '1,200', [INCOME]],
  ['an amount grouped by a space', '1 200', [INCOME]],
  ['a foreign amount', '$1350', [INCOME]],
  [
    'nothing for a thousand words',
    Array.from({length: 1000}, (_, index) => index).join(' '),
    [],
  ],
])('search finds %s', async (_description, searchText, expectedAmounts) => {
  const {lines} = await queryHistoryPage(runtime.database, {
    accountId,
    searchText,
  });

  expect(lines.map(({amount}) => amount)).toEqual(expectedAmounts);
});
