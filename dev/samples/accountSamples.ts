import type {Step} from '../replay/scenario';
import {getTimeDaysAgo, type Sample} from './sample';

const createOpeningSteps = (now: number): Step[] => {
  const at = getTimeDaysAgo(now, 30);
  return [
    {at, do: 'account', name: 'Bank', balance: '3000'},
    {at, do: 'account', name: 'Cash', kind: 'cash', balance: '500'},
    {at, do: 'account', name: 'Savings', kind: 'savings', balance: '3100'},
  ];
};

export const ACCOUNT_SAMPLES: Sample[] = [
  {
    id: 'check-in-due',
    label: 'Three accounts, a month old',
    createScenario: now => ({steps: createOpeningSteps(now)}),
  },
];
