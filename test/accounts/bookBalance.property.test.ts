import fc from 'fast-check';
import {addEntries, correctEntry} from '@actions/ledger';
import {queryBookBalance} from '@db/queries/bookBalance';
import {queryStatement} from '@db/queries/statements';
import {
  addTestAccount,
  createTestRuntime,
  getStoredAccount,
} from '../support/testRuntime';

const amountArbitrary = fc.integer({min: 1, max: 100_000});
const dateArbitrary = fc
  .integer({min: 1, max: 5})
  .map(day => `2027-03-0${day}`);
const updateArbitrary = fc.record({
  kind: fc.constant('balance'),
  balance: amountArbitrary,
  date: dateArbitrary,
});
const flowArbitrary = fc.record({
  kind: fc.constantFrom('income', 'expense'),
  amount: amountArbitrary,
  date: dateArbitrary,
  isInBalance: fc.boolean(),
});

test('the book balance predicts the saved difference of an update or correction', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(updateArbitrary, flowArbitrary)),
      updateArbitrary,
      fc.nat(3),
      async (entries, update, correctedIndex) => {
        const runtime = await createTestRuntime();
        const accountId = await addTestAccount(runtime);
        const updateIds = [];
        for (const entry of entries) {
          const transactionIds = await addEntries(runtime, [
            {...entry, accountId},
          ]);
          updateIds.push(...(entry.kind === 'balance' ? transactionIds : []));
        }
        const correctedId = updateIds[correctedIndex] ?? null;
        const book = await queryBookBalance(
          runtime.database,
          getStoredAccount(runtime, accountId),
          update.date,
          correctedId,
        );

        const savedId = correctedId
          ? await correctEntry(runtime, correctedId, {...update, accountId})
          : (await addEntries(runtime, [{...update, accountId}]))[0];

        const {difference} = await queryStatement(runtime.database, savedId);
        expect(update.balance - book.balance).toBe(difference);
      },
    ),
  ));
