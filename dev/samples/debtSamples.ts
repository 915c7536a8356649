import type {Step} from '../replay/scenario';
import {createOneMonthSteps} from './runwaySamples';
import {getTimeDaysAgo, type Sample} from './sample';

/** Costs 60 of interest in the first month. */
const createLoanStep = (at: string, paidFrom: string): Step<'loan'> => ({
  at,
  do: 'loan',
  name: 'Car loan',
  owed: '6000',
  apr: 12,
  monthlyPayment: '300',
  paidFrom,
});

export const DEBT_SAMPLES: Sample[] = [
  {
    id: 'debts',
    label: 'A loan and a card',
    createScenario: now => {
      const at = getTimeDaysAgo(now, 0);
      return {
        steps: [
          ...createOneMonthSteps(now),
          {at, do: 'account', name: 'Dollars', currency: 'USD', balance: '0'},
          {at, do: 'account', name: 'Visa', kind: 'debt', balance: '200'},
          createLoanStep(at, 'Bank'),
        ],
      };
    },
  },
  {
    id: 'debt-warnings',
    label: 'An endless loan and a repaid one',
    createScenario: now => {
      const at = getTimeDaysAgo(now, 0);
      return {
        steps: [
          ...createOneMonthSteps(now),
          {
            ...createLoanStep(at, 'Bank'),
            name: 'Interest-only mortgage on the flat in Shkodër',
            currency: 'ALL',
            owed: '12000000',
            apr: 4.5,
            monthlyPayment: '45000',
          },
          {...createLoanStep(at, 'Bank'), name: 'Phone', owed: '0'},
        ],
      };
    },
  },
];
