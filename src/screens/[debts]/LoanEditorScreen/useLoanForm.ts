import {useWatch} from 'react-hook-form';
import {addAccount, editAccount, type NewAccount} from '@actions/accounts';
import {
  createLoanPreviewSchema,
  createLoanSchema,
  toLoanFormValues,
} from '@actions/forms/loanForm';
import {strings} from '@constants/languages';
import {isLoan} from '@domain/ledger/account';
import {
  getDefaultFlowAccount,
  listFlowAccounts,
} from '@domain/ledger/flowAccounts';
import {useAppStore} from '@hooks/useAppStore';
import {useRuntime} from '@hooks/useRuntime';
import {useFormOutput, useSchemaForm} from '@hooks/useSchemaForm';

const text = strings.debts.editor;

export const useLoanForm = (accountId: string | undefined) => {
  const runtime = useRuntime();
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const homeCurrency = useAppStore(state => state.settings.homeCurrency);
  const original = accounts.filter(isLoan).find(({id}) => id === accountId);
  const form = useSchemaForm(
    createLoanSchema,
    original
      ? toLoanFormValues(original, today, runtime.services.decimalMark)
      : {
          name: '',
          currency: homeCurrency,
          owed: '',
          apr: '',
          monthlyPayment: '',
          payingAccountId: getDefaultFlowAccount(accounts).id,
          date: today,
          isInRunway: true,
        },
  );

  const saveLoan = async (account: NewAccount) => {
    if (original) {
      await editAccount(runtime, original.id, account);
      return {message: text.saved(account.name)};
    }
    await addAccount(runtime, account);
    return {message: text.added(account.name)};
  };

  return {
    form,
    original,
    currency: useWatch({control: form.control, name: 'currency'}),
    payingAccounts: listFlowAccounts(accounts),
    previewedLoan: useFormOutput(form, createLoanPreviewSchema),
    saveLoan,
  };
};
