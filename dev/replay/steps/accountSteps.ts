import {
  addAccount,
  archiveEmptyAccount,
  type NewAccount,
} from '@actions/accounts';
import {createAccountSchema} from '@actions/forms/accountForm';
import {createLoanSchema} from '@actions/forms/loanForm';
import {
  getAccountByName,
  getStepDay,
  submitForm,
  type ReplayContext,
  type StepHandlers,
} from '../replayContext';
import type {Step} from '../scenario';

type OpeningStep = Step<'account' | 'loan'>;

const getCommonValues = ({runtime}: ReplayContext, step: OpeningStep) => ({
  name: step.name,
  currency: step.currency ?? runtime.store.getState().settings.homeCurrency,
  date: getStepDay(step),
});

const openAccount = async (
  {runtime, entries}: ReplayContext,
  {id, at}: OpeningStep,
  account: NewAccount,
) => {
  await addAccount(runtime, account);
  if (id) {
    // An opening is corrected through the balance form.
    const {name, date} = account;
    entries.set(id, {
      transactionId: getAccountByName(runtime, name).openingId,
      step: {do: 'balance', at, date, account: name, amount: ''},
    });
  }
};

export const ACCOUNT_STEP_HANDLERS: StepHandlers<
  'account' | 'loan' | 'archive'
> = {
  account: async (context, step) => {
    const account = submitForm(context.runtime, createAccountSchema, {
      ...getCommonValues(context, step),
      kind: step.kind ?? 'bank',
      balance: step.balance,
      isInRunway: step.inRunway ?? true,
    });
    await openAccount(context, step, account);
  },

  loan: async (context, step) => {
    const account = submitForm(context.runtime, createLoanSchema, {
      ...getCommonValues(context, step),
      owed: step.owed,
      apr: String(step.apr),
      monthlyPayment: step.monthlyPayment,
      payingAccountId: getAccountByName(context.runtime, step.paidFrom).id,
      isInRunway: true,
    });
    await openAccount(context, step, account);
  },

  archive: async ({runtime}, step) =>
    archiveEmptyAccount(runtime, getAccountByName(runtime, step.account).id),
};
