import {strings} from '@constants/languages';
import type {Account, LedgerAccountKind} from '@domain/ledger/account';
import {normalizeText} from '@domain/text/normalizeText';

/** Suggests a new account's currency, and its name unless that is taken. */
export const getAccountDefaults = (
  kind: LedgerAccountKind,
  homeCurrency: string,
  accounts: readonly Account[],
) => {
  const name = strings.common.accountKinds[kind];
  const isNameTaken = accounts.some(
    account => normalizeText(account.name) === normalizeText(name),
  );
  return {
    kind,
    name: isNameTaken ? '' : name,
    currency: kind === 'crypto' ? 'BTC' : homeCurrency,
  };
};
