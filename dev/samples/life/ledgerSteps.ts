import type {Step} from '../../replay/scenario';
import {getTimeDaysAgo} from '../sample';
import {createSeededRandom, type SeededRandom} from '../seededRandom';
import {createIrregularSteps, type GetTime} from './irregularSteps';

const CYCLE_COUNT = 13;
const CYCLE_DAYS = 30;
/** The last monthly check-in was three days ago. */
const LIFE_DAY_COUNT = CYCLE_COUNT * CYCLE_DAYS + 3;

const CARD_EXPENSES = [
  {category: 'Car', note: 'Fuel', typicalAmount: 55},
  {category: 'Eating out', note: 'Dinner by the sea', typicalAmount: 38},
  {category: 'Health', note: 'Pharmacy', typicalAmount: 21},
  {category: 'Fun', note: 'Cinema', typicalAmount: 14},
];

const createOpeningSteps = (at: string): Step[] => [
  {at, do: 'rates', rates: {EUR: 0.9, ALL: 90, BTC: 0.00002}},
  {at, do: 'account', name: 'Bank', balance: '2100'},
  {at, do: 'account', name: 'Cash', kind: 'cash', balance: '180'},
  {at, do: 'account', name: 'Dollars', currency: 'USD', balance: '1500'},
  {
    at,
    do: 'account',
    name: 'Bitcoin',
    kind: 'crypto',
    currency: 'BTC',
    balance: '0.02',
  },
  {at, do: 'account', name: 'Card', kind: 'debt', balance: '120'},
  {
    at,
    do: 'loan',
    name: 'Car loan',
    owed: '9600',
    apr: 6,
    monthlyPayment: '240',
    paidFrom: 'Bank',
  },
];

const createIncomeSteps = (
  getTime: GetTime,
  invoiceAmount: number,
  random: SeededRandom,
): Step[] => [
  {
    at: getTime(19),
    do: 'income',
    account: 'Dollars',
    amount: `${invoiceAmount}`,
    source: 'Design studio',
    category: 'Freelance',
    note: 'Monthly invoice',
  },
  {
    at: getTime(20),
    do: 'transfer',
    from: 'Dollars',
    to: 'Bank',
    amount: '1850',
    received: `${random.nextInteger(1670, 1710)}`,
  },
  {
    at: getTime(25),
    do: 'income',
    account: 'Bank',
    amount: `${random.nextInteger(8, 26) * 10}`,
    source: random.pickItem(['Stock photos', 'Print shop']),
    category: 'Sales',
  },
  {
    at: getTime(27),
    do: 'income',
    account: 'Cash',
    amount: '60',
    source: 'Drawing lessons',
    category: 'Freelance',
  },
];

const createSpendingSteps = (
  getTime: GetTime,
  random: SeededRandom,
): Step[] => [
  {at: getTime(2), do: 'transfer', from: 'Bank', to: 'Cash', amount: '350'},
  {at: getTime(10), do: 'transfer', from: 'Bank', to: 'Card', amount: '190'},
  {at: getTime(22), do: 'payment', loan: 'Car loan', amount: '240'},
  ...CARD_EXPENSES.map(({typicalAmount, ...fields}): Step => ({
    ...fields,
    at: getTime(random.nextInteger(1, CYCLE_DAYS)),
    do: 'expense',
    account: 'Card',
    amount: (typicalAmount * (0.8 + random.nextFraction() * 0.4)).toFixed(2),
  })),
];

const createCheckInSteps = (
  at: string,
  dollarBalance: number,
  cycleIndex: number,
  random: SeededRandom,
): Step[] => {
  const bankId = `bank-${cycleIndex}`;
  const cashId = `cash-${cycleIndex}`;
  const rates = {
    EUR: 0.9 + random.nextFraction() * 0.03,
    ALL: 92,
    BTC: 0.00002 - cycleIndex * 0.0000003,
  };
  return [
    {at, do: 'rates', rates},
    {
      at,
      do: 'balance',
      id: bankId,
      account: 'Bank',
      amount: (2050 + cycleIndex * 25 + random.nextFraction() * 190).toFixed(2),
    },
    {at, do: 'name', of: bankId, amount: '550', category: 'Housing'},
    {
      at,
      do: 'name',
      of: bankId,
      amount: `${random.nextInteger(85, 130)}`,
      category: 'Bills',
    },
    {
      at,
      do: 'balance',
      id: cashId,
      account: 'Cash',
      amount: `${random.nextInteger(28, 40) * 5}`,
    },
    {at, do: 'name', of: cashId, amount: '260', category: 'Groceries'},
    {
      at,
      do: 'balance',
      account: 'Card',
      amount: (110 + random.nextFraction() * 30).toFixed(2),
    },
    {at, do: 'balance', account: 'Dollars', amount: `${dollarBalance}`},
  ];
};

/** Thirteen months of a freelancer paid in dollars. The steps are not sorted. */
export const createLifeLedgerSteps = (now: number): Step[] => {
  const random = createSeededRandom(20270108);
  const getTimeAtDayIndex: GetTime = dayIndex =>
    getTimeDaysAgo(now, LIFE_DAY_COUNT - dayIndex);
  const steps = [
    ...createOpeningSteps(getTimeAtDayIndex(0)),
    ...createIrregularSteps(getTimeAtDayIndex),
  ];

  let dollarBalance = 1500;
  for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex++) {
    const getTime: GetTime = dayIndex =>
      getTimeAtDayIndex(cycleIndex * CYCLE_DAYS + dayIndex);
    const invoiceAmount = random.nextInteger(34, 50) * 50;
    dollarBalance += invoiceAmount - 1850 - random.nextInteger(20, 45);
    steps.push(
      ...createIncomeSteps(getTime, invoiceAmount, random),
      ...createSpendingSteps(getTime, random),
      ...createCheckInSteps(
        getTime(CYCLE_DAYS),
        dollarBalance,
        cycleIndex,
        random,
      ),
    );
  }
  return steps;
};
