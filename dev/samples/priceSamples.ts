import type {Step} from '../replay/scenario';
import {getTimeDaysAgo, type Sample} from './sample';

type Line = [name: string, lineTotal: number, unit?: 'kg'];
type Trip = [ageDays: number, shop: string, ...lines: Line[]];

const createSample = (id: string, label: string, trips: Trip[]): Sample => ({
  id,
  label,
  createScenario: now => ({
    steps: [
      {
        at: getTimeDaysAgo(now, 365),
        do: 'account',
        name: 'Cash',
        kind: 'cash',
        balance: '300',
      },
      ...trips.map(([ageDays, shop, ...lines], index): Step => ({
        at: getTimeDaysAgo(now, ageDays),
        do: 'receipt',
        iic: String(index).padStart(32, 'E'),
        shop,
        items: lines.map(([name, lineTotal, unit]) => ({
          name,
          lineTotal,
          quantity: 1,
          unit: unit ?? 'pcs',
        })),
      })),
      {
        at: getTimeDaysAgo(now, 0),
        do: 'rates',
        rates: {EUR: 0.92, BTC: 0.000016},
      },
    ],
  }),
});

export const PRICE_SAMPLES: Sample[] = [
  createSample('two-shops', 'A year of prices in two shops', [
    [365, 'Market Lipa', ['Sir gauda', 8, 'kg'], ['Banane', 2, 'kg']],
    [16, 'Super Bor', ['Mlijeko 1L', 1.2], ['KAFA MLJEV. 200G', 3]],
    [11, 'Market Lipa', ['Mlijeko 1L', 1], ['Kafa mljevena 200g', 2.5]],
    [6, 'Market Lipa', ['Mlijeko 1L', 1], ['Keks', 1.5]],
    [2, 'Super Bor', ['Sir gauda', 11, 'kg'], ['Banane', 1.5, 'kg']],
    [0, 'Market Lipa', ['Sir gauda', 8.8, 'kg'], ['Banane', 1.8, 'kg']],
  ]),
  createSample('early-prices', 'Three weeks of prices', [
    [21, 'Market Lipa', ['Sir gauda', 8, 'kg']],
    [0, 'Market Lipa', ['Sir gauda', 8.8, 'kg']],
  ]),
];
