import {addDays, toDay} from '@domain/calendar/day';
import type {Step} from '../replay/scenario';
import {getTimeDaysAgo, type Sample} from './sample';

/** Opens an account on the first of `daysAgo`, and updates it on each of the others. */
const createUpdateSteps = (now: number, daysAgo: number[]): Step[] =>
  daysAgo.map((dayCount, index) => {
    const at = getTimeDaysAgo(now, dayCount);
    const amount = String(2700 + dayCount * 50);
    return index === 0
      ? {at, do: 'account', name: 'Bank', balance: amount}
      : {at, do: 'balance', account: 'Bank', amount};
  });

const createReceiptStep = (now: number, dayCount: number): Step => ({
  at: getTimeDaysAgo(now, dayCount),
  do: 'receipt',
  id: `receipt-${dayCount}`,
  iic: String(dayCount).padStart(32, 'A'),
  shop: 'Market Lipa',
  items: [{name: 'Hljeb 500g', quantity: 2, unit: 'pcs', lineTotal: 1.8}],
});

export const HABIT_SAMPLES: Sample[] = [
  {
    id: 'four-weeks',
    label: 'Four kept weeks and a freeze',
    createScenario: now => ({
      cadence: 'week',
      steps: createUpdateSteps(now, [21, 14, 7, 0]),
    }),
  },
  {
    id: 'daily-streak',
    label: 'A daily streak with gaps',
    createScenario: now => ({
      cadence: 'day',
      steps: createUpdateSteps(
        now,
        [40, 39, 15, 14, 11, 10, 9, 8, 6, 5, 4, 3, 2, 1],
      ),
    }),
  },
  {
    id: 'scan-streak',
    label: 'Three weeks of receipts, a warranty ending',
    createScenario: now => ({
      steps: [
        ...createUpdateSteps(now, [50]),
        ...[42, 35, 21, 14, 8, 7].map(dayCount =>
          createReceiptStep(now, dayCount),
        ),
        {
          at: getTimeDaysAgo(now, 0),
          do: 'warranty',
          of: 'receipt-7',
          until: addDays(toDay(now), 20),
        },
      ],
    }),
  },
];
