import {getDefaultFlowAccount} from '@domain/ledger/flowAccounts';

const ACCOUNTS = [
  {id: 'loan', archivedDay: null, loan: {}},
  {id: 'archived', archivedDay: '2027-01-01', loan: null},
  {id: 'bank', archivedDay: null, loan: null},
  {id: 'cash', archivedDay: null, loan: null},
];

test.each([
  ['the first preferred account', [undefined, 'cash', 'bank'], 'cash'],
  ['never archived or a loan', ['archived', 'loan', 'cash'], 'cash'],
  ['the first usable account without a preference', [], 'bank'],
])('the default is %s', (_, preferredIds, expectedId) => {
  expect(getDefaultFlowAccount(ACCOUNTS, preferredIds).id).toBe(expectedId);
});
