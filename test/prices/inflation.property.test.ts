import fc from 'fast-check';
import {addManualPrice} from '@actions/prices/manualPrices';
import {createTrackedProduct} from '@actions/prices/tracking';
import {queryTrackedInflation} from '@db/queries/prices/trackedProducts';
import {addDays} from '@domain/calendar/day';
import {formatEarlyEstimate, formatTrend} from '@utils/formatTrend';
import {createSeededRandom} from '../../dev/samples/seededRandom';
import {createTestRuntime} from '../support/testRuntime';
import {
  addReceipt,
  createItem,
  getPersonalInflation,
  TODAY,
} from './priceFixtures';

const annualRate = fc.double({min: -0.3, max: 0.8, noNaN: true});
const distinctAges = fc.uniqueArray(fc.integer({min: 0, max: 365}), {
  minLength: 2,
  maxLength: 6,
});
const basePrice = fc.integer({min: 20, max: 900});

const getPriceAtAge = (price, rate, ageDays) =>
  price * (1 + rate) ** (-ageDays / 365);

test('recovers a steady rate, whatever each shop’s price level and dates', () =>
  fc.assert(
    fc.asyncProperty(
      annualRate,
      fc.array(fc.tuple(basePrice, distinctAges), {minLength: 1, maxLength: 3}),
      async (rate, shops) => {
        const runtime = await createTestRuntime();
        for (const [shopIndex, [price, ages]] of shops.entries()) {
          for (const ageDays of ages) {
            const lineTotal = getPriceAtAge(price, rate, ageDays);
            await addReceipt(
              runtime,
              [
                createItem('Sir', lineTotal),
                createItem('Med 450g', lineTotal * 3, 2),
              ],
              {
                shop: `Shop ${shopIndex}`,
                date: addDays(TODAY, -ageDays),
              },
            );
          }
        }

        const {trend} = await getPersonalInflation(runtime);

        expect(trend.annualChange).toBeCloseTo(rate, 2);
      },
    ),
    {numRuns: 40},
  ));

test('recovers a rate to within two points from weekly prices with 5% noise', () =>
  fc.assert(
    fc.asyncProperty(
      annualRate,
      fc.integer({min: 1, max: 1e9}),
      async (rate, seed) => {
        const runtime = await createTestRuntime();
        const {nextFraction} = createSeededRandom(seed);
        for (let ageDays = 0; ageDays <= 365; ageDays += 7) {
          const items = Array.from({length: 15}, (_, index) =>
            createItem(
              `Product ${index}`,
              getPriceAtAge(5, rate, ageDays) * (0.95 + nextFraction() * 0.1),
            ),
          );
          await addReceipt(runtime, items, {date: addDays(TODAY, -ageDays)});
        }

        const {trend} = await getPersonalInflation(runtime);

        expect(Math.abs(trend.annualChange - rate)).toBeLessThan(0.02);
      },
    ),
    {numRuns: 5},
  ));

test('recovers a steady rate from manual prices alone', () =>
  fc.assert(
    fc.asyncProperty(
      annualRate,
      basePrice,
      distinctAges,
      async (rate, price, ages) => {
        const runtime = await createTestRuntime();
        const productId = await createTrackedProduct(runtime, {
          name: 'Haircut',
          unit: 'pcs',
          currency: 'EUR',
        });
        for (const ageDays of ages) {
          await addManualPrice(runtime, productId, {
            pricePerUnit: getPriceAtAge(price, rate, ageDays),
            date: addDays(TODAY, -ageDays),
            shopName: '',
          });
        }

        const {trend} = await queryTrackedInflation(runtime.database);

        expect(trend.annualChange).toBeCloseTo(rate, 5);
      },
    ),
    {numRuns: 25},
  ));

test('extreme prices a day apart never format as an absurd percentage', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0.0001, 1, 1.1, 999_999), {
        minLength: 2,
        maxLength: 4,
      }),
      async prices => {
        const runtime = await createTestRuntime();
        for (const [ageDays, price] of prices.entries()) {
          await addReceipt(
            runtime,
            [createItem('Sir', price), createItem('Med', 1)],
            {date: addDays(TODAY, -ageDays)},
          );
        }

        const {trend} = await getPersonalInflation(runtime);

        expect(
          `${formatTrend(trend, '.')} ${formatEarlyEstimate(trend, '.')}`,
        ).not.toMatch(/NaN|Infinity|e\+|\d,\d|[3-9]\d\d/);
      },
    ),
    {numRuns: 30},
  ));
