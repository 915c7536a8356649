import {getDefaultTransferAccountIds} from '@domain/ledger/transferAccounts';

const createAccount = (id, kind, fields) => ({
  id,
  kind,
  currency: 'EUR',
  archivedDay: null,
  loan: null,
  ...fields,
});

const CASH = createAccount('cash', 'cash');
const LOAN = createAccount('loan', 'debt', {loan: {}});
const CARD = createAccount('card', 'debt');
const DOLLARS = createAccount('dollars', 'bank', {currency: 'USD'});
const BANK = createAccount('bank', 'bank');

test('the default target skips debts', () => {
  expect(getDefaultTransferAccountIds([CASH, LOAN, CARD, DOLLARS], {})).toEqual(
    {accountId: 'cash', targetAccountId: 'dollars'},
  );
});

test('a card is repaid from a bank account in its currency', () => {
  const accounts = [LOAN, CASH, CARD, DOLLARS, BANK];

  expect(
    getDefaultTransferAccountIds(accounts, {targetAccountId: 'card'}),
  ).toEqual({accountId: 'bank', targetAccountId: 'card'});
});

test('a loan that is the only other account becomes the source', () => {
  expect(getDefaultTransferAccountIds([CASH, LOAN], {})).toEqual({
    accountId: 'loan',
    targetAccountId: 'cash',
  });
});
