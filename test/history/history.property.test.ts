import fc from 'fast-check';
import {queryHistoryPage} from '@db/queries/history';
import {queryMonthBreakdown} from '@db/queries/monthBreakdown';
import {queryMonthEntries} from '@db/queries/monthEntries';
import {queryTransactionDetail} from '@db/queries/transactionDetail';
import {queryUnexplainedUpdates} from '@db/queries/unexplainedUpdates';
import {HISTORY_KINDS} from '@domain/history/historyLine';
import {
  createRandomLedger,
  ledgerCommandArbitrary,
} from '../support/ledgerCommands';

const MONTHS = ['2026-09', '2026-10', '2026-12', '2027-01', '2027-03'];

const commandsArbitrary = fc.array(ledgerCommandArbitrary, {
  minLength: 25,
  maxLength: 50,
});
const toOptional = arbitrary => fc.option(arbitrary, {nil: undefined, freq: 2});
const filterArbitrary = fc.record({
  accountIndex: toOptional(fc.integer({min: 0, max: 3})),
  kind: toOptional(fc.constantFrom(...HISTORY_KINDS)),
  categoryId: toOptional(toOptional(fc.constantFrom('car', 'debtPayments'))),
  month: toOptional(toOptional(fc.constantFrom(...MONTHS))),
  searchText: toOptional(toOptional(fc.constant('dollars'))),
  pageSize: fc.integer({min: 1, max: 9}),
});

/** Sums every stored line from the oldest, then filters in memory. */
const listExpectedBalances = async ({database, store}, filter) => {
  const transactions = await database.query('SELECT * FROM transactions');
  const parts = await database.query('SELECT * FROM named_parts');
  const lines = await database.query(
    'SELECT * FROM lines WHERE accountId IS NOT NULL ORDER BY date, position, id',
  );
  const dollarAccountId = store.getState().accounts[1].id;
  const findTransaction = id =>
    transactions.find(transaction => transaction.id === id);
  const listKinds = ({id, kind, reversesId, correctsId, adjustsId}) => [
    kind === 'adjustment' ? 'balance' : findTransaction(reversesId ?? id).kind,
    (reversesId ||
      correctsId ||
      transactions.some(other => other.reversesId === (adjustsId ?? id))) &&
      'correction',
  ];
  const isMatch = line => {
    const transaction = findTransaction(line.transactionId);
    const isInTransaction = ({transactionId}) =>
      transactionId === transaction.id;
    return (
      [undefined, line.accountId].includes(filter.accountId) &&
      [undefined, line.date.slice(0, 7)].includes(filter.month) &&
      [undefined, ...listKinds(transaction)].includes(filter.kind) &&
      (!filter.categoryId ||
        [transaction, ...parts.filter(isInTransaction)].some(
          ({categoryId}) => categoryId === filter.categoryId,
        )) &&
      (!filter.searchText ||
        lines
          .filter(isInTransaction)
          .some(({accountId}) => accountId === dollarAccountId))
    );
  };

  const balances = {};
  const expectedBalances = [];
  for (const line of lines) {
    balances[line.accountId] = (balances[line.accountId] ?? 0) + line.amount;
    if (isMatch(line)) {
      expectedBalances.unshift([line.id, balances[line.accountId]]);
    }
  }
  return expectedBalances;
};

const listPagedBalances = async ({database}, filter, pageSize) => {
  const lines = [];
  let cursor = null;
  do {
    const page = await queryHistoryPage(database, filter, cursor, pageSize);
    lines.push(...page.lines);
    cursor = page.nextCursor;
  } while (cursor);
  return lines.map(({id, balance}) => [id, balance]);
};

test('paging under any filter gives each matching line once, with its running balance', () =>
  fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      fc.array(filterArbitrary, {minLength: 12}),
      async (commands, filters) => {
        const runtime = await createRandomLedger(commands);
        const {accounts} = runtime.store.getState();

        for (const {accountIndex, pageSize, ...fields} of filters) {
          const filter = {...fields, accountId: accounts[accountIndex]?.id};
          expect(await listPagedBalances(runtime, filter, pageSize)).toEqual(
            await listExpectedBalances(runtime, filter),
          );
        }
      },
    ),
    {numRuns: 25},
  ));

test('the updates of a month add up to the unexplained line of its breakdown', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const {database} = await createRandomLedger(commands);

      for (const month of MONTHS) {
        const breakdown = await queryMonthBreakdown(database, month, 'EUR');
        const {total} = await queryUnexplainedUpdates(database, month, 'EUR');
        expect(total.amount).toBe(breakdown.unexplainedAmount);
      }
    }),
    {numRuns: 15},
  ));

test('the entries behind a breakdown line add up to it', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const {database} = await createRandomLedger(commands);

      for (const month of MONTHS) {
        const {spending, income} = await queryMonthBreakdown(
          database,
          month,
          'EUR',
        );
        for (const breakdownLine of [...spending, ...income]) {
          const {total} = await queryMonthEntries(
            database,
            month,
            breakdownLine,
            'EUR',
          );
          expect(total.amount).toBe(breakdownLine.amount);
        }
      }
    }),
    {numRuns: 15},
  ));

test('an original and its reversal or correction link to each other', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const {database} = await createRandomLedger(commands);
      const queryLinkedIds = async id =>
        (await queryTransactionDetail(database, id)).links.map(
          ({line}) => line.transactionId,
        );
      const pairs = await database.query(
        'SELECT id, COALESCE(reversesId, correctsId) AS originalId FROM transactions WHERE originalId IS NOT NULL',
      );

      for (const {id, originalId} of pairs) {
        expect(await queryLinkedIds(id)).toContain(originalId);
        expect(await queryLinkedIds(originalId)).toContain(id);
      }
    }),
    {numRuns: 10},
  ));
