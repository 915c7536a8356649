import type {Step} from '../replay/scenario';
import {createOneMonthSteps} from './runwaySamples';
import {getTimeDaysAgo, type Sample} from './sample';

const MONTHLY_CHECK_IN_COUNT = 120;

const createTwoBalanceSteps = (
  now: number,
  dayCount: number,
  amount: string,
): Step[] => [
  {
    at: getTimeDaysAgo(now, dayCount),
    do: 'account',
    name: 'Bank',
    balance: '3000',
  },
  {at: getTimeDaysAgo(now, 0), do: 'balance', account: 'Bank', amount},
];

const createIrregularMonthSteps = (now: number): Step[] => {
  const at = getTimeDaysAgo(now, 0);
  const expense = {at, do: 'expense', account: 'Bank'} as const;
  const income = {at, do: 'income', account: 'Bank'} as const;
  return [
    ...createOneMonthSteps(now),
    {...expense, amount: '400', category: 'Housing'},
    {...expense, amount: '100'},
    {...expense, amount: '80', category: 'Shopping', refund: true},
    {...income, amount: '200', source: 'Café Noć'},
    {...income, amount: '100', source: 'cafe noc'},
    {...income, amount: '100'},
    {at, do: 'account', name: 'Lek', currency: 'ALL', balance: '9000'},
    {...expense, account: 'Lek', amount: '5000', category: 'Travel'},
  ];
};

const createTenYearSteps = (now: number): Step[] => {
  const getTime = (monthIndex: number, daysEarlier = 0) =>
    getTimeDaysAgo(
      now,
      (MONTHLY_CHECK_IN_COUNT - monthIndex) * 30 + daysEarlier,
    );
  const steps: Step[] = [
    {at: getTime(0), do: 'account', name: 'Bank', balance: '3000'},
    // Gives a provisional runway of thousands of days until the first update.
    {at: getTime(1, 15), do: 'expense', account: 'Bank', amount: '20'},
  ];
  for (let index = 1; index <= MONTHLY_CHECK_IN_COUNT; index++) {
    const balance = 3000 + index * 70 + 1500 * Math.sin(index / 7);
    steps.push(
      {at: getTime(index, 12), do: 'income', account: 'Bank', amount: '1800'},
      {
        at: getTime(index),
        do: 'balance',
        account: 'Bank',
        amount: balance.toFixed(0),
      },
    );
  }
  return steps;
};

export const INSIGHTS_SAMPLES: Sample[] = [
  {
    id: 'thirty-a-day',
    label: 'Spends 30 a day',
    createScenario: now => ({steps: createTwoBalanceSteps(now, 30, '2100')}),
  },
  {
    id: 'one-week',
    label: 'Two balances a week apart',
    createScenario: now => ({steps: createTwoBalanceSteps(now, 7, '2800')}),
  },
  {
    id: 'untidy-month',
    label: 'A refund, no category and lek',
    createScenario: now => ({steps: createIrregularMonthSteps(now)}),
  },
  {
    id: 'ten-years',
    label: 'Ten years of monthly updates',
    createScenario: now => ({steps: createTenYearSteps(now)}),
  },
];
