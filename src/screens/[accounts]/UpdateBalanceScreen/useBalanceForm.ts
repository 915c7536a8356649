import {useWatch} from 'react-hook-form';
import {
  createBalanceUpdateSchema,
  getBalanceUpdateMode,
  type BalanceUpdate,
  type BalanceUpdateFormValues,
} from '@actions/forms/balanceUpdateForm';
import {addEntries, correctEntry, reverseEntries} from '@actions/ledger';
import {strings} from '@constants/languages';
import {queryBookBalance} from '@db/queries/bookBalance';
import type {Day} from '@domain/calendar/day';
import {getAccount, isActive} from '@domain/ledger/account';
import {getDefaultFlowAccount} from '@domain/ledger/flowAccounts';
import {getTypedDifference, toStatedMoney} from '@domain/ledger/statedBalance';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import type {ActionFeedback} from '@hooks/useAction';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

export interface BalanceFormOptions {
  original?: Transaction;
  accountId?: string;
  date?: Day;
  /** An income form below this screen will save its own entry. */
  hasPendingIncome?: boolean;
}

export type BalanceFormState = ReturnType<typeof useBalanceForm>;

const text = strings.balance;

export const useBalanceForm = ({
  original,
  accountId,
  date,
}: BalanceFormOptions) => {
  const runtime = useRuntime();
  const {decimalMark} = runtime.services;
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const activeAccounts = accounts.filter(isActive);

  const originalLine = original?.lines[0];
  const initialAccount = getAccount(
    accounts,
    originalLine?.accountId ?? accountId ?? getDefaultFlowAccount(accounts).id,
  );
  const form = useSchemaForm(createBalanceUpdateSchema, {
    accountId: initialAccount.id,
    balance: originalLine
      ? formatAmountInput(
          toStatedMoney(initialAccount, originalLine.statedBalance!),
          decimalMark,
        )
      : '',
    date: original?.date ?? date ?? today,
    originalId: original?.id ?? null,
    isOpeningCorrection: false,
    incomeKind: 'none',
    income: '',
  });

  const values = useWatch({control: form.control}) as BalanceUpdateFormValues;
  const account = getAccount(accounts, values.accountId);
  const {currency} = account;
  const mode = getBalanceUpdateMode(values, account);
  const {data: book} = useLiveQuery(
    queryBookBalance,
    account,
    values.date,
    mode.correctedId,
  );
  const update = useFormOutput(form, createBalanceUpdateSchema);
  const preview = useChangePreview(
    update?.entries ?? [],
    mode.correctedId ?? undefined,
  );

  const getDifference = (income: string) =>
    book
      ? getTypedDifference(
          account,
          book.balance,
          {balance: values.balance, income},
          decimalMark,
        )
      : null;
  const rise = Math.max(0, getDifference('') ?? 0);
  const markIncomeEdited = usePrefill(
    form,
    'income',
    rise > 0 && mode.hasIncomeField
      ? formatAmountInput({amount: rise, currency}, decimalMark)
      : '',
    {scope: `${account.id} ${mode.isBeforeOpening}`, keepsInitialValue: false},
  );

  const saveUpdate = async ({
    entries,
    correctedId,
  }: BalanceUpdate): Promise<ActionFeedback> => {
    if (correctedId !== null) {
      await correctEntry(runtime, correctedId, entries[0]);
      return {message: strings.common.corrected};
    }
    const transactionIds = await addEntries(runtime, entries);
    // An opening cannot be reversed, so there is no undo.
    if (mode.isBeforeOpening) {
      return {message: text.savedOpening};
    }
    return {
      message: entries.length > 1 ? text.savedWithIncome : text.saved,
      undo: () => reverseEntries(runtime, transactionIds),
    };
  };

  return {
    form,
    values,
    mode,
    account,
    activeAccounts,
    today,
    book,
    difference: getDifference(mode.hasIncomeField ? values.income : ''),
    isRise: rise > 0,
    preview,
    markIncomeEdited,
    saveUpdate,
  };
};
