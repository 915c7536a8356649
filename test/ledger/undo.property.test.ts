import fc from 'fast-check';
import {addEntries, reverseEntries} from '@actions/ledger';
import {findMismatches} from '../support/findMismatches';
import {
  createChangeRequest,
  createRandomLedger,
  ignoreRefusal,
  ledgerCommandArbitrary,
} from '../support/ledgerCommands';
import {getStoredAccount} from '../support/testRuntime';

test('undoing the latest entry restores the accounts and the runway', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(ledgerCommandArbitrary, {minLength: 10, maxLength: 30}),
      ledgerCommandArbitrary,
      async (commands, lastCommand) => {
        const runtime = await createRandomLedger(commands);
        const {accounts, runway} = runtime.store.getState();
        const {entry} = await createChangeRequest(runtime, {
          ...lastCommand,
          operation: 'add',
        });
        // An earlier statement becomes the opening, which has no undo.
        fc.pre(
          entry.date >= getStoredAccount(runtime, entry.accountId).openingDay,
        );
        const transactionIds = await ignoreRefusal(
          addEntries(runtime, [entry]),
        );
        fc.pre(transactionIds !== null);

        await reverseEntries(runtime, transactionIds);

        expect(
          findMismatches({accounts, runway}, runtime.store.getState()),
        ).toEqual([]);
      },
    ),
    {numRuns: 30},
  ));
