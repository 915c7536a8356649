import {addMonths} from '@domain/calendar/day';
import type {Step} from '../../replay/scenario';
import {getTimeDaysAgo} from '../sample';
import {createSeededRandom, type SeededRandom} from '../seededRandom';
import {
  DUCAN_MURVA,
  LIFE_PRODUCTS,
  MARKET_LIPA,
  SUPER_BOR,
  type LifeShop,
} from './lifeProducts';

const TRIP_COUNT = 70;
const DAYS_BETWEEN_TRIPS = 5.6;
const SHOP_ROTATION = [
  MARKET_LIPA,
  SUPER_BOR,
  MARKET_LIPA,
  DUCAN_MURVA,
  SUPER_BOR,
];
const LOGGED_TRIP_INDEXES = [58, 62, 65, 67];
const APPLIANCE_AGE_DAYS = 140;

const roundToCents = (amount: number) => Number(amount.toFixed(2));
const createFiscalId = (index: number) => String(index).padStart(32, 'F');

const createItems = (shop: LifeShop, ageDays: number, random: SeededRandom) =>
  LIFE_PRODUCTS.flatMap((product, productIndex) => {
    const [name, priceToday, annualChange, probability, amount, unit] = product;
    if (random.nextFraction() > probability || shop.tillNames[name] === null) {
      return [];
    }
    // Prices deviate up to 6% from `priceLevel`, so that no shop is always the cheapest.
    const shopNumber = SHOP_ROTATION.indexOf(shop) + 1;
    const shopOffset = (((productIndex * shopNumber) % 7) - 3) * 0.02;
    const unitPrice = roundToCents(
      priceToday *
        (shop.priceLevel + shopOffset) *
        (1 + annualChange) ** (-ageDays / 365) *
        (0.99 + random.nextFraction() * 0.02),
    );
    const quantity = unit
      ? Number((amount * (0.7 + random.nextFraction() * 0.6)).toFixed(3))
      : random.nextInteger(1, amount + 1);
    return {
      name: shop.tillNames[name] ?? name,
      quantity,
      unit: unit ?? ('pcs' as const),
      lineTotal: roundToCents(unitPrice * quantity),
    };
  });

const createApplianceSteps = (at: string): Step[] => [
  {
    at,
    do: 'receipt',
    id: 'kettle',
    iic: createFiscalId(TRIP_COUNT),
    shop: SUPER_BOR.name,
    items: [
      {name: 'Kuvalo za vodu 1,7L', quantity: 1, unit: 'pcs', lineTotal: 34.9},
    ],
  },
  {at, do: 'warranty', of: 'kettle', until: addMonths(at.slice(0, 10), 24)},
];

/** Thirteen months of shopping in three shops, until yesterday. The steps are not sorted. */
export const createLifeReceiptSteps = (now: number): Step[] => {
  const random = createSeededRandom(20270109);
  const trips = Array.from({length: TRIP_COUNT}, (_, index): Step => {
    const ageDays =
      1 + Math.round((TRIP_COUNT - 1 - index) * DAYS_BETWEEN_TRIPS);
    const shop = SHOP_ROTATION[index % SHOP_ROTATION.length]!;
    return {
      at: getTimeDaysAgo(now, ageDays),
      do: 'receipt',
      iic: createFiscalId(index),
      shop: shop.name,
      items: createItems(shop, ageDays, random),
      payFrom: LOGGED_TRIP_INDEXES.includes(index) ? 'Cash' : undefined,
    };
  });
  const trackedAt = getTimeDaysAgo(now, 200);
  return [
    ...trips,
    ...createApplianceSteps(getTimeDaysAgo(now, APPLIANCE_AGE_DAYS)),
    {at: trackedAt, do: 'track', product: 'Mlijeko 2,8% 1L'},
    {at: trackedAt, do: 'track', product: 'Jaja 10/1'},
  ];
};
