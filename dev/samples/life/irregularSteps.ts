import type {Step} from '../../replay/scenario';

export type GetTime = (dayIndex: number) => string;

/** A week abroad, paid from a wallet that is then archived. */
const createTripSteps = (getTime: GetTime): Step[] => {
  const account = 'Lek wallet';
  const startTime = getTime(305);
  const endTime = getTime(312);
  return [
    {
      at: startTime,
      do: 'account',
      name: account,
      kind: 'cash',
      currency: 'ALL',
      balance: '0',
    },
    {
      at: startTime,
      do: 'transfer',
      from: 'Bank',
      to: account,
      amount: '180',
      received: '17800',
    },
    {at: endTime, do: 'balance', id: 'trip', account, amount: '0'},
    {
      at: endTime,
      do: 'name',
      of: 'trip',
      amount: '17800',
      category: 'Travel',
      oneOff: true,
    },
    {at: endTime, do: 'archive', account},
  ];
};

/** One-offs, mistakes, a late entry, a refund and a neglected account. */
export const createIrregularSteps = (getTime: GetTime): Step[] => [
  ...createTripSteps(getTime),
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
    at: getTime(370),
    do: 'transfer',
    id: 'duplicate',
    from: 'Bank',
    to: 'Card',
    amount: '190',
  },
  {at: getTime(371), do: 'reverse', of: 'duplicate'},
  {
    at: getTime(372),
    date: getTime(355).slice(0, 10),
    do: 'expense',
    account: 'Bank',
    amount: '60',
    category: 'Health',
    note: 'Dentist',
  },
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
