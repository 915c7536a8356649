import type {Day} from '@domain/calendar/day';
import {sumBy} from '@domain/collections';
import type {Converter} from '@domain/money/rates';
import {
  calculateInflation,
  type Contribution,
  type WeightedTrend,
} from '@domain/prices/inflation';
import {getPeriodStartDay} from '@domain/prices/period';
import {MIN_PRICE_DIFFERENCE} from '@domain/prices/priceMark';
import type {Product} from '@domain/prices/product';
import {
  calculateTrend,
  getLeadingChange,
  type Trend,
} from '@domain/prices/trend';
import type {Database} from '@interfaces/database';
import {queryCurrencyWeights} from './currencyWeights';
import {queryProductChunkFilters} from './productChunks';
import {formatIdList, PERIOD_PURCHASES, queryProducts} from './products';
import {querySeriesFits} from './seriesFits';

export type Contributor = Contribution & {product: Product};

export interface PersonalInflation {
  trend: Trend | null;
  productCount: number;
  /** The share of receipt spending on products that have a trend. */
  coverage: number;
  risingProducts: Contributor[];
  fallingProducts: Contributor[];
  /** Left out, because spending in them cannot be weighted without a rate. */
  excludedCurrencies: string[];
}

const CONTRIBUTOR_COUNT = 3;

const queryContributors = async (
  database: Database,
  contributions: Contribution[],
  sign: 1 | -1,
): Promise<Contributor[]> => {
  const largestContributions = contributions
    .filter(
      ({contribution, trend}) =>
        sign * contribution > 0 &&
        sign * getLeadingChange(trend) >= MIN_PRICE_DIFFERENCE,
    )
    .sort((left, right) => sign * (right.contribution - left.contribution))
    .slice(0, CONTRIBUTOR_COUNT);
  const idList = formatIdList(
    largestContributions.map(({productId}) => productId),
  );
  const products = await queryProducts(database, `id IN (${idList})`);
  return largestContributions.map(contribution => ({
    ...contribution,
    product: products.find(({id}) => id === contribution.productId)!,
  }));
};

const queryProductSpending = (
  database: Database,
  productFilter: string,
  startDay: Day,
) =>
  database.query<{productId: number; currency: string; spent: number}>(
    `SELECT productId, currency, SUM(spent) AS spent FROM ${PERIOD_PURCHASES}
     WHERE ${productFilter} GROUP BY products.id`,
    [startDay],
  );

export const queryPersonalInflation = async (
  database: Database,
  today: Day,
  converter: Converter,
): Promise<PersonalInflation> => {
  const startDay = getPeriodStartDay('year', today);
  const currencyWeights = await queryCurrencyWeights(database, converter);
  const excludedCurrencies = new Set<string>();
  const products: WeightedTrend[] = [];
  let totalWeight = 0;
  for (const productFilter of await queryProductChunkFilters(database)) {
    const [spending, fits] = await Promise.all([
      queryProductSpending(database, productFilter, startDay),
      querySeriesFits(database, {
        productFilter,
        startDay,
        includesManualPrices: false,
      }),
    ]);
    for (const {productId, currency, spent} of spending) {
      const weight = spent * (currencyWeights.get(currency) ?? 0);
      const trend = calculateTrend(fits.get(productId) ?? []);
      totalWeight += weight;
      if (weight === 0) {
        excludedCurrencies.add(currency);
      } else if (trend) {
        products.push({productId, trend, weight});
      }
    }
  }
  const {trend, contributions} = calculateInflation(products);
  return {
    trend,
    productCount: products.length,
    coverage: trend ? sumBy(products, ({weight}) => weight) / totalWeight : 0,
    risingProducts: await queryContributors(database, contributions, 1),
    fallingProducts: await queryContributors(database, contributions, -1),
    excludedCurrencies: [...excludedCurrencies],
  };
};
