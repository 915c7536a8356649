import {createBalanceSchema} from '@actions/forms/balanceForm';
import {createAmountField} from '@actions/forms/fields';
import {createFlowSchema} from '@actions/forms/flowForm';
import {createPaymentSchema} from '@actions/forms/paymentForm';
import {createTransferSchema} from '@actions/forms/transferForm';
import type {Runtime} from '@actions/runtime';
import {getAccount, isLoan} from '@domain/ledger/account';
import type {Entry} from '@domain/ledger/entry';
import {getDefaultInterest} from '@domain/ledger/loan';
import {formatAmountInput} from '@domain/money/formatMoney';
import {
  getAccountByName,
  getOrCreateCategoryId,
  getStepDay,
  submitForm,
} from '../replayContext';
import type {Step} from '../scenario';

const buildFlow = async (
  runtime: Runtime,
  step: Step<'income' | 'expense'>,
) => {
  const account = getAccountByName(runtime, step.account);
  const isExpense = step.do === 'expense';
  return submitForm(runtime, createFlowSchema, {
    kind: isExpense && step.refund ? 'refund' : step.do,
    accountId: account.id,
    amount: step.amount,
    currency: account.currency,
    accountAmount: '',
    date: getStepDay(step),
    source: step.source ?? '',
    categoryId: step.category
      ? await getOrCreateCategoryId(runtime, step.category, step.do)
      : null,
    note: step.note ?? '',
    isOneOff: isExpense && step.oneOff === true,
    isInBalance: step.inBalance ?? false,
    receiptId: null,
  });
};

const buildPayment = (runtime: Runtime, step: Step<'payment'>) => {
  const loanAccount = getAccountByName(runtime, step.loan);
  if (!isLoan(loanAccount)) {
    throw new RangeError(`Account "${step.loan}" is not a loan`);
  }
  const {accounts, converter} = runtime.store.getState();
  const {decimalMark} = runtime.services;
  const {currency} = loanAccount;
  const payer = getAccount(accounts, loanAccount.loan.payingAccountId);
  const amount = createAmountField(currency, {decimalMark}).parse(step.amount);
  const interest = {amount: getDefaultInterest(loanAccount, amount), currency};
  const paidMoney = {
    amount: converter.convertMoney({amount, currency}, payer.currency) ?? 0,
    currency: payer.currency,
  };
  return submitForm(runtime, createPaymentSchema, {
    loanId: loanAccount.id,
    accountId: payer.id,
    amount: step.amount,
    interest: step.interest ?? formatAmountInput(interest, decimalMark),
    accountAmount: formatAmountInput(paidMoney, decimalMark),
    date: getStepDay(step),
    isOneOff: false,
    isInBalance: false,
  });
};

/** Fills in and submits the form that `step` describes. */
export const buildEntry = async (
  runtime: Runtime,
  step: Step,
): Promise<Entry> => {
  switch (step.do) {
    case 'balance':
      return submitForm(runtime, createBalanceSchema, {
        accountId: getAccountByName(runtime, step.account).id,
        balance: step.amount,
        date: getStepDay(step),
      });
    case 'income':
    case 'expense':
      return buildFlow(runtime, step);
    case 'transfer':
      return submitForm(runtime, createTransferSchema, {
        accountId: getAccountByName(runtime, step.from).id,
        targetAccountId: getAccountByName(runtime, step.to).id,
        amount: step.amount,
        targetAmount: step.received ?? '',
        date: getStepDay(step),
        note: '',
        isInBalance: step.inBalance ?? false,
      });
    case 'payment':
      return buildPayment(runtime, step);
    default:
      throw new RangeError(`Step type "${step.do}" is not a ledger entry`);
  }
};
