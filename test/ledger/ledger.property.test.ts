import fc from 'fast-check';
import {addEntries, previewChanges} from '@actions/ledger';
import {queryRunwaySeries} from '@db/queries/runway';
import {addDays} from '@domain/calendar/day';
import {calculateRunway} from '@domain/runway/runway';
import {
  commitChangeRequest,
  createChangeRequest,
  createRandomLedger,
  ignoreRefusal,
  ledgerCommandArbitrary,
} from '../support/ledgerCommands';
import {findViolatedInvariants} from '../support/ledgerInvariants';
import {findMismatches} from '../support/findMismatches';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

const commandsArbitrary = fc.array(ledgerCommandArbitrary, {
  minLength: 10,
  maxLength: 40,
});

test('any sequence of changes keeps every ledger invariant', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async commands => {
      const runtime = await createRandomLedger(commands);

      expect(await findViolatedInvariants(runtime.database)).toEqual([]);
    }),
    {numRuns: 60},
  ));

test('the order in which dated entries are logged does not change the runway', () => {
  const entries = [
    {kind: 'income', amount: 120_000, date: '2027-03-15'},
    {kind: 'expense', amount: 7_000, date: '2027-03-09'},
    {kind: 'refund', amount: 2_000, date: '2027-03-25'},
    {kind: 'balance', balance: 250_000, date: '2027-03-10'},
    {kind: 'balance', balance: 330_000, date: '2027-03-20'},
    {kind: 'balance', balance: 270_000, date: '2027-03-31'},
  ];
  return fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(entries, {minLength: entries.length}),
      async shuffledEntries => {
        const runtime = await createTestRuntime();
        const accountId = await addTestAccount(runtime);

        for (const entry of shuffledEntries) {
          await addEntries(runtime, [{...entry, accountId}]);
        }

        expect(runtime.store.getState().runway.estimate.dayCount).toBeCloseTo(
          54,
        );
      },
    ),
    {numRuns: 40},
  );
});

test('a preview gives the runway that saving then gives', () =>
  fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      ledgerCommandArbitrary,
      async (commands, lastCommand) => {
        const runtime = await createRandomLedger(commands);
        const request = await createChangeRequest(runtime, lastCommand);
        const preview = await ignoreRefusal(previewChanges(runtime, [request]));
        fc.pre(preview !== null);

        await commitChangeRequest(runtime, request);

        const {runway} = runtime.store.getState();
        expect(findMismatches(runway, preview.runway)).toEqual([]);
      },
    ),
    {numRuns: 60},
  ));

test('reading only the recent rows gives the same runway as reading them all', () =>
  fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      fc.integer({min: 0, max: 150}),
      async (commands, daysAgo) => {
        const {database, store} = await createRandomLedger(commands);
        const input = {...store.getState(), homeCurrency: 'EUR'};
        const day = addDays('2027-03-31', -daysAgo);

        const recentSeries = await queryRunwaySeries(database, input, day);
        const fullSeries = await queryRunwaySeries(
          database,
          input,
          '2000-01-01',
        );

        expect(
          findMismatches(
            calculateRunway(fullSeries, 'EUR', day),
            calculateRunway(recentSeries, 'EUR', day),
          ),
        ).toEqual([]);
      },
    ),
    {numRuns: 60},
  ));
