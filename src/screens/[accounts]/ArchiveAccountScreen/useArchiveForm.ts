import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';
import {previewArchive} from '@actions/accounts';
import {
  createArchiveSchema,
  type ArchiveRequest,
} from '@actions/forms/archiveForm';
import type {Day} from '@domain/calendar/day';
import {getAccount, type Account} from '@domain/ledger/account';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {Money} from '@domain/money/money';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

export interface ArchiveFormOptions {
  account: Account;
  /** The accounts that can take the remainder; at least one. */
  otherAccounts: Account[];
  /** The date of the closing entry. */
  date: Day;
}

export const useArchiveForm = ({
  account,
  otherAccounts,
  date,
}: ArchiveFormOptions) => {
  const runtime = useRuntime();
  const {currency} = account;
  const suggestedAccount =
    otherAccounts.find(({id}) => id === account.loan?.payingAccountId) ??
    otherAccounts.find(candidate => candidate.currency === currency) ??
    otherAccounts[0]!;
  const form = useSchemaForm(createArchiveSchema, {
    accountId: account.id,
    date,
    isMoved: true,
    otherAccountId: suggestedAccount.id,
    otherAmount: '',
    isInBalance: false,
    isOneOff: false,
  });
  const other = getAccount(
    otherAccounts,
    useWatch({control: form.control, name: 'otherAccountId'}),
  );

  const remainder: Money = {amount: Math.abs(account.balance), currency};
  const markOtherAmountEdited = usePrefill(
    form,
    'otherAmount',
    useConvertedAmountText(
      formatAmountInput(remainder, runtime.services.decimalMark),
      currency,
      other.currency,
      date,
    ),
    {scope: other.currency, keepsInitialValue: false},
  );

  const queryRunway = useCallback(
    async (_database: unknown, request: ArchiveRequest | null) =>
      request
        ? previewArchive(runtime, request.accountId, request.closingEntry)
        : undefined,
    [runtime],
  );
  const {data: runway} = useLiveQuery(
    queryRunway,
    useFormOutput(form, createArchiveSchema),
  );

  return {form, other, remainder, runway, markOtherAmountEdited};
};
