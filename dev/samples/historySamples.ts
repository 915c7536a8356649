import type {Step} from '../replay/scenario';
import {createOpeningStep} from './runwaySamples';
import {getTimeDaysAgo, type Sample} from './sample';

const account = 'Bank';

/** Has every kind of line that History can show. */
const createMixedSteps = (now: number): Step[] => {
  const getTime = (dayCount: number) => getTimeDaysAgo(now, dayCount);
  const getDay = (dayCount: number) => getTime(dayCount).slice(0, 10);
  const at = getTime(40);
  return [
    {at, do: 'rates', rates: {EUR: 0.92, BTC: 0.000016}},
    createOpeningStep(at),
    {at, do: 'account', name: 'Dollars', currency: 'USD', balance: '4000'},
    {at, do: 'account', name: 'Visa', kind: 'debt', balance: '200'},
    {
      at,
      do: 'loan',
      name: 'Car loan',
      owed: '6000',
      apr: 6,
      monthlyPayment: '250',
      paidFrom: account,
    },
    {at, do: 'balance', account, amount: '3500', date: getDay(60)},
    {at: getTime(6), do: 'payment', loan: 'Car loan', amount: '250'},
    {at: getTime(6), do: 'balance', account: 'Car loan', amount: '5790'},
    {at: getTime(5), do: 'balance', account: 'Visa', amount: '180'},
    {at: getTime(5), do: 'balance', account: 'Dollars', amount: '4000'},
    {
      at: getTime(4),
      do: 'transfer',
      from: 'Dollars',
      to: account,
      amount: '500',
      received: '455',
    },
    {
      at: getTime(3),
      do: 'income',
      id: 'invoice',
      account,
      amount: '500',
      source: 'Studio',
      category: 'Freelance',
    },
    {at: getTime(2), do: 'correct', of: 'invoice', amount: '450'},
    {at: getTime(1), do: 'balance', id: 'update', account, amount: '2755'},
    {
      at: getTime(1),
      do: 'name',
      of: 'update',
      amount: '600',
      category: 'Housing',
    },
    {
      at: getTime(0),
      do: 'expense',
      account,
      amount: '23.48',
      source: 'Čarapić',
      category: 'Groceries',
      date: getDay(2),
    },
    {
      at: getTime(0),
      do: 'expense',
      account: 'Visa',
      amount: '349',
      category: 'Household',
      note: 'Washing machine',
      oneOff: true,
    },
    {
      at: getTime(0),
      do: 'expense',
      account: 'Visa',
      amount: '19.90',
      category: 'Shopping',
      refund: true,
    },
  ];
};

export const HISTORY_SAMPLES: Sample[] = [
  {
    id: 'income-to-correct',
    label: 'An income of 500',
    createScenario: now => ({
      steps: [
        createOpeningStep(getTimeDaysAgo(now, 30)),
        {
          at: getTimeDaysAgo(now, 1),
          do: 'income',
          account,
          amount: '500',
          category: 'Salary',
        },
      ],
    }),
  },
  {
    id: 'unexplained',
    label: 'Unexplained spending of 400',
    createScenario: now => ({
      steps: [
        createOpeningStep(getTimeDaysAgo(now, 20)),
        {at: getTimeDaysAgo(now, 0), do: 'balance', account, amount: '2600'},
      ],
    }),
  },
  {
    id: 'mixed-history',
    label: 'Every kind of History line',
    createScenario: now => ({steps: createMixedSteps(now)}),
  },
  {
    id: 'long-history',
    label: '80 small expenses',
    createScenario: now => ({
      steps: [
        createOpeningStep(getTimeDaysAgo(now, 30)),
        ...Array.from({length: 80}, (_, index): Step => ({
          at: getTimeDaysAgo(now, 7 - Math.floor(index / 10)),
          do: 'expense',
          account,
          amount: '10',
          note: `Snack ${index + 1}`,
        })),
      ],
    }),
  },
];
