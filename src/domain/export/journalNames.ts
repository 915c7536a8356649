import type {Account} from '../ledger/account';
import type {Category} from '../ledger/category';
import type {Counterpart} from './exportedEntry';

export const COUNTERPART_ACCOUNTS: Record<Counterpart, string> = {
  opening: 'equity:Opening balances',
  loanUpdate: 'equity:Loan updates',
  transfer: 'equity:Transfers',
  income: 'income:Uncategorised',
  expense: 'expenses:Uncategorised',
  unexplained: 'expenses:Unexplained',
};

// A journal has no escaping, so a character with a meaning in it is replaced
// by its full-width form. Two spaces would end an account name.
const toSingleLine = (text: string) =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replaceAll(';', '；');

export const toDescriptionText = (text: string): string =>
  toSingleLine(text).replaceAll('|', '｜');

/** Maps the id of each account and category to a journal account of its own. */
export const createJournalNames = (
  accounts: readonly Account[],
  categories: readonly Category[],
): Map<string, string> => {
  const usedNames = new Set(Object.values(COUNTERPART_ACCOUNTS));
  const claimName = (parent: string, name: string) => {
    const baseName = `${parent}:${toSingleLine(name).replaceAll(':', '：') || '?'}`;
    let uniqueName = baseName;
    for (let suffix = 2; usedNames.has(uniqueName); suffix++) {
      uniqueName = `${baseName} (${suffix})`;
    }
    usedNames.add(uniqueName);
    return uniqueName;
  };
  const names = new Map<string, string>();
  for (const {id, kind, name} of accounts) {
    names.set(id, claimName(kind === 'debt' ? 'liabilities' : 'assets', name));
  }
  for (const {id, type, name} of categories) {
    names.set(id, claimName(type === 'income' ? 'income' : 'expenses', name));
  }
  return names;
};
