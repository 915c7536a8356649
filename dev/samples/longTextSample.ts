import type {Step} from '../replay/scenario';
import {getTimeDaysAgo, type Sample} from './sample';

const BANK =
  'Joint current account at the cooperative bank of the Bay of Kotor';
const SAVINGS = 'Altersvorsorgewertpapierverrechnungskonto';
const CARD = 'Platinum travel rewards card for business expenses';
const LOAN = 'Thirty-year mortgage on the stone house above the old harbour';
const CATEGORY = 'Renovations, furniture and everything else for the house';
const CHEESE =
  'Sir gauda polutvrdi punomasni 45% mliječne masti narezani listići';
const SHOPS = [
  'Hipermarket Maslina i sinovi trgovina na veliko i malo Podgorica',
  'Poljoprivredna zadruga Stara Murva prodavnica broj dvadeset',
];

const createOpeningSteps = (at: string): Step[] => [
  {at, do: 'rates', rates: {EUR: 0.92, RSD: 108, BTC: 0.00002}},
  {at, do: 'account', name: BANK, balance: '987654321.98'},
  {at, do: 'account', name: CARD, kind: 'debt', balance: '12345678.90'},
  {
    at,
    do: 'account',
    name: SAVINGS,
    kind: 'savings',
    currency: 'RSD',
    balance: '87654321098.76',
  },
  {
    at,
    do: 'loan',
    name: LOAN,
    owed: '456789012.34',
    apr: 4.25,
    monthlyPayment: '3456789.01',
    paidFrom: BANK,
  },
];

const createEntrySteps = (at: string): Step[] => [
  {
    at,
    do: 'income',
    account: BANK,
    amount: '123456789.01',
    source: 'International Federation of Independent Architectural Studios',
    category: 'Freelance',
    note: 'The final invoice for the harbour project, with travel. '.repeat(8),
  },
  {at, do: 'expense', account: BANK, amount: '23456789.12', category: CATEGORY},
  {at, do: 'payment', loan: LOAN, amount: '3456789.01'},
];

const createReceiptStep = (at: string, index: number): Step => ({
  at,
  do: 'receipt',
  iic: String(index).padStart(32, 'B'),
  shop: SHOPS[index % SHOPS.length]!,
  items: [
    {
      name: CHEESE,
      quantity: 1.25,
      unit: 'kg',
      lineTotal: 987654 - index * 9876,
    },
    {name: 'Banane', quantity: 1234.567, unit: 'kg', lineTotal: 1900 + index},
  ],
});

export const LONG_TEXT_SAMPLE: Sample = {
  id: 'long-text',
  label: 'Very long names and amounts',
  createScenario: now => ({
    steps: [
      ...createOpeningSteps(getTimeDaysAgo(now, 90)),
      ...[80, 60, 40, 20].map((ageDays, index) =>
        createReceiptStep(getTimeDaysAgo(now, ageDays), index),
      ),
      ...createEntrySteps(getTimeDaysAgo(now, 5)),
      {at: getTimeDaysAgo(now, 2), do: 'track', product: CHEESE},
      {
        at: getTimeDaysAgo(now, 1),
        do: 'balance',
        account: BANK,
        amount: '976543210.87',
      },
    ],
  }),
};
