import {createOneMonthSteps} from './runwaySamples';
import {getTimeDaysAgo, type Sample} from './sample';

export const ENTRY_SAMPLES: Sample[] = [
  {
    id: 'unlogged-receipt',
    label: 'A receipt to link to an expense',
    createScenario: now => ({
      steps: [
        ...createOneMonthSteps(now),
        {
          at: getTimeDaysAgo(now, 1),
          do: 'receipt',
          iic: 'E'.repeat(32),
          shop: 'Pumpa',
          items: [{name: 'EURODIZEL', quantity: 30, unit: 'l', lineTotal: 42}],
        },
      ],
    }),
  },
];
