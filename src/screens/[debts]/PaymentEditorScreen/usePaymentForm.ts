import {useWatch} from 'react-hook-form';
import {createAmountField} from '@actions/forms/fields';
import {
  createPaymentSchema,
  toPaymentFormValues,
} from '@actions/forms/paymentForm';
import {getAccount, isLoan} from '@domain/ledger/account';
import {
  getDefaultFlowAccount,
  listFlowAccounts,
} from '@domain/ledger/flowAccounts';
import {getDefaultInterest, getDefaultPayment} from '@domain/ledger/loan';
import type {Transaction} from '@domain/ledger/transaction';
import {formatAmountInput} from '@domain/money/formatMoney';
import {useAppStore} from '@hooks/useAppStore';
import {useChangePreview} from '@hooks/useChangePreview';
import {useConvertedAmountText} from '@hooks/useConvertedAmountText';
import {usePrefill} from '@hooks/usePrefill';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

export interface PaymentFormOptions {
  loanId: string;
  original?: Transaction;
}

export const usePaymentForm = ({loanId, original}: PaymentFormOptions) => {
  const {decimalMark} = useRuntime().services;
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const loanAccount = accounts.filter(isLoan).find(({id}) => id === loanId)!;
  const {currency, loan} = loanAccount;
  const formatInput = (amount: number) =>
    formatAmountInput({amount, currency}, decimalMark);

  const defaultPayment = getDefaultPayment(loanAccount);
  const form = useSchemaForm(
    createPaymentSchema,
    original
      ? toPaymentFormValues(original, decimalMark)
      : {
          loanId,
          accountId: getDefaultFlowAccount(accounts, [loan.payingAccountId]).id,
          amount: defaultPayment > 0 ? formatInput(defaultPayment) : '',
          interest: formatInput(
            getDefaultInterest(loanAccount, defaultPayment),
          ),
          accountAmount: '',
          date: today,
          isOneOff: false,
          isInBalance: false,
        },
  );

  const [accountId, amountText, date] = useWatch({
    control: form.control,
    name: ['accountId', 'amount', 'date'],
  });
  const payingAccount = getAccount(accounts, accountId);
  const keepsInitialValue = original !== undefined;
  const {data: amount = defaultPayment} = createAmountField(currency, {
    decimalMark,
  }).safeParse(amountText);
  const markInterestEdited = usePrefill(
    form,
    'interest',
    formatInput(getDefaultInterest(loanAccount, amount)),
    {scope: loanId, keepsInitialValue},
  );
  const markAccountAmountEdited = usePrefill(
    form,
    'accountAmount',
    useConvertedAmountText(amountText, currency, payingAccount.currency, date),
    {
      scope: payingAccount.currency + (original ? amountText : ''),
      keepsInitialValue,
    },
  );
  const entry = useFormOutput(form, createPaymentSchema);

  return {
    form,
    loanAccount,
    payingAccount,
    payingAccounts: listFlowAccounts(accounts, accountId),
    date,
    entry,
    preview: useChangePreview([entry], original?.id).data,
    markInterestEdited,
    markAccountAmountEdited,
  };
};
