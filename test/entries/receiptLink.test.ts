import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {queryReceiptExpense} from '@db/queries/receiptExpenses';
import {createReceiptRuntime, scanAndSave} from '../support/receiptFixtures';

const addLinkedExpense = async () => {
  const runtime = await createReceiptRuntime();
  const expense = {
    kind: 'expense',
    accountId: runtime.accountId,
    amount: 500,
    date: '2027-03-31',
    receiptId: await scanAndSave(runtime),
  };
  const [expenseId] = await addEntries(runtime, [expense]);
  return {runtime, expense, expenseId};
};

test('a second expense for the same receipt is refused', async () => {
  const {runtime, expense} = await addLinkedExpense();

  await expect(addEntries(runtime, [expense])).rejects.toThrow(
    'already logged',
  );
});

test('a correction keeps the receipt of its original', async () => {
  const {runtime, expense, expenseId} = await addLinkedExpense();

  const transactionId = await correctEntry(runtime, expenseId, expense);

  expect(
    await queryReceiptExpense(runtime.database, expense.receiptId),
  ).toMatchObject({transactionId});
});

test('a reversal frees the receipt for another expense', async () => {
  const {runtime, expense, expenseId} = await addLinkedExpense();
  await reverseEntries(runtime, [expenseId]);

  const [transactionId] = await addEntries(runtime, [expense]);

  expect(
    await queryReceiptExpense(runtime.database, expense.receiptId),
  ).toMatchObject({transactionId});
});
