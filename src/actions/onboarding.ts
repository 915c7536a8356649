import type {Day} from '@domain/calendar/day';
import {getPathStep, type StepKey} from '@domain/habit/pathSteps';
import type {Settings} from '@domain/settings/settings';
import {createAccount, type NewAccount} from './accounts';
import {endAssistance, startAssistance} from './path';
import {recordActivity} from './recordActivity';
import type {Runtime} from './runtime';
import {updateSettings} from './settings';

export interface Onboarding {
  settings: Pick<Settings, 'homeCurrency' | 'cadence'>;
  /** With today's balance. */
  account: NewAccount;
  /** An earlier balance, and the income between it and today's. */
  history: {date: Day; balance: number; incomeAmount: number} | null;
}

const listLaterEntries = (
  accountId: string,
  {balance, date}: NewAccount,
  incomeAmount: number,
) => {
  const income = {
    kind: 'income',
    accountId,
    amount: incomeAmount,
    date,
  } as const;
  const update = {kind: 'balance', accountId, balance, date} as const;
  return incomeAmount > 0 ? [income, update] : [update];
};

// Otherwise the next-step card would ask for what the user has just entered.
const recordAssistedStep = async (runtime: Runtime, key: StepKey) => {
  startAssistance(runtime, key);
  await recordActivity(runtime, getPathStep(key).activity);
  endAssistance(runtime, key);
};

export const completeOnboarding = async (
  runtime: Runtime,
  {settings, account, history}: Onboarding,
): Promise<void> => {
  // Settings go first, because onboarding ends as soon as an account exists.
  await updateSettings(runtime, settings);

  const accountId = runtime.services.createId();
  const {balance, date} = history ?? account;
  const laterEntries = history
    ? listLaterEntries(accountId, account, history.incomeAmount)
    : [];
  await createAccount(
    runtime,
    accountId,
    {...account, balance, date},
    laterEntries,
  );

  for (const {kind} of laterEntries) {
    await recordAssistedStep(runtime, kind);
  }
  await recordActivity(runtime, 'accountAdded');
};
