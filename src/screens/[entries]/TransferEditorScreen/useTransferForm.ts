import {useWatch} from 'react-hook-form';
import {
  createTransferSchema,
  toTransferFormValues,
} from '@actions/forms/transferForm';
import {getAccount, isActive, type Account} from '@domain/ledger/account';
import {listFlowAccounts} from '@domain/ledger/flowAccounts';
import type {Transaction} from '@domain/ledger/transaction';
import {
  getDefaultTransferAccountIds,
  type TransferAccountIds,
} from '@domain/ledger/transferAccounts';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

export interface TransferFormOptions extends Partial<TransferAccountIds> {
  original?: Transaction;
}

export const useTransferForm = ({
  original,
  ...accountIds
}: TransferFormOptions) => {
  const {decimalMark} = useRuntime().services;
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const form = useSchemaForm(
    createTransferSchema,
    original
      ? toTransferFormValues(original, decimalMark)
      : {
          ...getDefaultTransferAccountIds(accounts, accountIds),
          amount: '',
          targetAmount: '',
          date: today,
          note: '',
          isInBalance: false,
        },
  );
  const [sourceId, targetId, amountText, date] = useWatch({
    control: form.control,
    name: ['accountId', 'targetAccountId', 'amount', 'date'],
  });
  const source = getAccount(accounts, sourceId);
  const target = getAccount(accounts, targetId);
  const markTargetAmountEdited = usePrefill(
    form,
    'targetAmount',
    useConvertedAmountText(amountText, source.currency, target.currency, date),
    {
      scope: source.currency + target.currency,
      keepsInitialValue: original !== undefined,
    },
  );
  const preview = useChangePreview(
    [useFormOutput(form, createTransferSchema)],
    original?.id,
  );

  // Choosing the account that is on the other side reverses the direction.
  const handleSourceSelect = ({id}: Account) => {
    if (id === targetId && !source.loan) {
      form.setValue('targetAccountId', sourceId);
    }
  };
  const handleTargetSelect = ({id}: Account) => {
    if (id === sourceId) {
      form.setValue('accountId', targetId);
    }
  };

  return {
    form,
    sourceAccounts: accounts.filter(
      account => isActive(account) || account.id === sourceId,
    ),
    targetAccounts: listFlowAccounts(accounts, targetId),
    source,
    target,
    date,
    preview,
    markTargetAmountEdited,
    handleSourceSelect,
    handleTargetSelect,
  };
};
