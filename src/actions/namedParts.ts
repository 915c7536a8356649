import {strings} from '@constants/languages';
import {queryAccounts} from '@db/queries/accounts';
import {queryNamedParts} from '@db/queries/namedParts';
import {queryStatement} from '@db/queries/statements';
import {buildDelete, buildInserts} from '@db/sql';
import {assertActive, getAccount} from '@domain/ledger/account';
import {LedgerError} from '@domain/ledger/LedgerError';
import {sumAmounts, type NamedPart} from '@domain/ledger/transaction';
import {formatMoney} from '@domain/money/formatMoney';
import {ValidationError} from '@domain/ValidationError';
import {commitWrite} from './commitWrite';
import {recordActivity} from './recordActivity';
import type {Runtime} from './runtime';

const queryNameableFall = async (
  {database}: Runtime,
  transactionId: number,
) => {
  const statement = await queryStatement(database, transactionId);
  if (!statement) {
    throw new LedgerError({code: 'notNameable'});
  }
  const account = getAccount(
    await queryAccounts(database),
    statement.accountId,
  );
  assertActive(account);
  const isOpening = account.openingId === transactionId;
  if (account.loan || isOpening || statement.difference >= 0) {
    throw new LedgerError({code: 'notNameable'});
  }
  return {amount: -statement.difference, currency: account.currency};
};

/** Adds a part, or replaces the one with `partId`. */
export const saveNamedPart = async (
  runtime: Runtime,
  part: Omit<NamedPart, 'id'>,
  partId: string = runtime.services.createId(),
): Promise<void> => {
  await commitWrite(runtime, async () => {
    const fall = await queryNameableFall(runtime, part.transactionId);
    const parts = await queryNamedParts(runtime.database, part.transactionId);
    const unnamedAmount =
      fall.amount - sumAmounts(parts.filter(({id}) => id !== partId));
    if (part.amount > unnamedAmount) {
      const limitText = formatMoney(
        {amount: unnamedAmount, currency: fall.currency},
        runtime.services.decimalMark,
      );
      throw new ValidationError(
        strings.validation.partTooLarge(limitText),
        'amount',
      );
    }
    return buildInserts('named_parts', [{id: partId, ...part}], 'REPLACE');
  });
  await recordActivity(runtime, 'partNamed');
};

export const removeNamedPart = (
  runtime: Runtime,
  part: Pick<NamedPart, 'id' | 'transactionId'>,
): Promise<void> =>
  commitWrite(runtime, async () => {
    await queryNameableFall(runtime, part.transactionId);
    return [buildDelete('named_parts', part.id)];
  });
