import {useWatch} from 'react-hook-form';
import {createTransferSchema} from '@actions/forms/transferForm';
import {getAccount, isActive} from '@domain/ledger/account';
import type {Line, Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

export interface TransferFormOptions {
  original?: Transaction;
  accountId?: string;
  targetAccountId?: string;
}

export const useTransferForm = ({
  original,
  accountId,
  targetAccountId,
}: TransferFormOptions) => {
  const {decimalMark} = useRuntime().services;
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const activeAccounts = accounts.filter(isActive);
  const findOtherAccountId = (excludedId?: string) =>
    activeAccounts.find(({id}) => id !== excludedId)!.id;
  const formatLine = (line?: Line) =>
    line
      ? formatAmountInput({...line, amount: Math.abs(line.amount)}, decimalMark)
      : '';

  const [sourceLine, targetLine] = original?.lines ?? [];
  const initialSourceId =
    sourceLine?.accountId ?? accountId ?? findOtherAccountId(targetAccountId);
  const form = useSchemaForm(createTransferSchema, {
    accountId: initialSourceId,
    targetAccountId:
      targetLine?.accountId ??
      targetAccountId ??
      findOtherAccountId(initialSourceId),
    amount: formatLine(sourceLine),
    targetAmount:
      sourceLine?.currency === targetLine?.currency
        ? ''
        : formatLine(targetLine),
    date: original?.date ?? today,
    note: original?.note ?? '',
    isInBalance: false,
  });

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

  return {
    form,
    activeAccounts,
    source,
    target,
    date,
    preview,
    markTargetAmountEdited,
  };
};
