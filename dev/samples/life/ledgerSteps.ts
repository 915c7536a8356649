import type {Step} from '../../replay/scenario';
import {getTimeDaysAgo} from '../sample';
import {createSeededRandom, type SeededRandom} from '../seededRandom';

const CYCLE_COUNT = 13;
const CYCLE_DAYS = 30;
/** The last monthly check-in was three days ago. */
export const LIFE_DAY_COUNT = CYCLE_COUNT * CYCLE_DAYS + 3;

const CARD_EXPENSES = [
  {category: 'Car', note: 'Fuel', typicalAmount: 55},
  {category: 'Eating out', note: 'Dinner by the sea', typicalAmount: 38},
  {category: 'Health', note: 'Pharmacy', typicalAmount: 21},
  {category: 'Fun', note: 'Cinema', typicalAmount: 14},
];

type GetTime = (dayIndex: number) => string;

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
    source: random.pickItem(['Lessons', 'Print shop']),
    category: 'Sales',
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
  const id = `bank-${cycleIndex}`;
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
      id,
      account: 'Bank',
      amount: (2050 + cycleIndex * 25 + random.nextFraction() * 190).toFixed(2),
    },
    {at, do: 'name', of: id, amount: '550', category: 'Housing'},
    {
      at,
      do: 'name',
      of: id,
      amount: `${random.nextInteger(85, 130)}`,
      category: 'Bills',
    },
    {
      at,
      do: 'balance',
      account: 'Cash',
      amount: `${random.nextInteger(28, 40) * 5}`,
    },
    {
      at,
      do: 'balance',
      account: 'Card',
      amount: (110 + random.nextFraction() * 30).toFixed(2),
    },
    {at, do: 'balance', account: 'Dollars', amount: `${dollarBalance}`},
  ];
};

/** A one-off purchase, a corrected typo, a refund and a neglected account. */
const createIrregularSteps = (getTime: GetTime): Step[] => [
  {
    at: getTime(251),
    do: 'expense',
    account: 'Bank',
    amount: '260',
    category: 'Car',
    note: 'New tyres',
    oneOff: true,
  },
  {at: getTime(352), do: 'balance', account: 'Bitcoin', amount: '0.02'},
  {
    at: getTime(384),
    do: 'expense',
    id: 'shoes',
    account: 'Bank',
    amount: '79',
    category: 'Shopping',
    note: 'Walking shoes',
  },
  {at: getTime(385), do: 'correct', of: 'shoes', amount: '97'},
  {
    at: getTime(387),
    do: 'expense',
    account: 'Bank',
    amount: '12',
    category: 'Shopping',
    note: 'Returned the insoles',
    refund: true,
  },
  {at: getTime(388), do: 'balance', account: 'Car loan', amount: '7028'},
];

/** Thirteen months of a freelancer paid in dollars. The steps are not sorted. */
export const createLifeLedgerSteps = (now: number): Step[] => {
  const random = createSeededRandom(20270108);
  const getLifeTime: GetTime = dayIndex =>
    getTimeDaysAgo(now, LIFE_DAY_COUNT - dayIndex);
  const steps = [
    ...createOpeningSteps(getLifeTime(0)),
    ...createIrregularSteps(getLifeTime),
  ];

  let dollarBalance = 1500;
  for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex++) {
    const getTime: GetTime = dayIndex =>
      getLifeTime(cycleIndex * CYCLE_DAYS + dayIndex);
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
