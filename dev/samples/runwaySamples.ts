import type {Step} from '../replay/scenario';
import {getTimeDaysAgo, type Sample} from './sample';

export const createOpeningStep = (at: string): Step => ({
  at,
  do: 'account',
  id: 'opening',
  name: 'Bank',
  balance: '3000',
});

/** Spends 50 a day and leaves 2,700, which is 54 days. */
export const createOneMonthSteps = (now: number): Step[] => [
  createOpeningStep(getTimeDaysAgo(now, 30)),
  {
    at: getTimeDaysAgo(now, 16),
    do: 'income',
    account: 'Bank',
    amount: '1200',
    source: 'Studio',
    category: 'Salary',
  },
  {
    at: getTimeDaysAgo(now, 0),
    do: 'balance',
    id: 'update',
    account: 'Bank',
    amount: '2700',
  },
];

export const RUNWAY_SAMPLES: Sample[] = [
  {id: 'empty', label: 'Fresh install', createScenario: () => ({steps: []})},
  {
    id: 'first-day',
    label: 'One account, no history',
    createScenario: now => ({
      steps: [createOpeningStep(getTimeDaysAgo(now, 0))],
    }),
  },
  {
    id: 'one-month',
    label: 'One month: 54 days',
    createScenario: now => ({steps: createOneMonthSteps(now)}),
  },
  {
    id: 'two-accounts',
    label: 'Euro and dollar accounts',
    createScenario: now => ({
      steps: [
        ...createOneMonthSteps(now),
        {
          at: getTimeDaysAgo(now, 0),
          do: 'account',
          name: 'Dollars',
          kind: 'savings',
          currency: 'USD',
          balance: '1000',
          inRunway: false,
        },
      ],
    }),
  },
  {
    id: 'old-rates',
    label: 'Old rates (go offline first)',
    createScenario: now => ({
      steps: [
        {
          at: getTimeDaysAgo(now, 3),
          do: 'rates',
          rates: {EUR: 0.92, BTC: 0.000016},
        },
        ...createOneMonthSteps(now),
      ],
    }),
  },
];
