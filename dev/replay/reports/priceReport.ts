import type {Runtime} from '@actions/runtime';
import {queryPersonalInflation} from '@db/queries/prices/inflation';
import {
  queryProductDetail,
  type ProductDetail,
} from '@db/queries/prices/productDetail';
import {queryProducts} from '@db/queries/prices/products';
import {queryShopComparison} from '@db/queries/prices/shopComparison';
import {queryTrackedInflation} from '@db/queries/prices/trackedProducts';
import {MIN_DAY} from '@domain/limits';
import {isCheapest} from '@domain/prices/shopPrices';
import type {Trend} from '@domain/prices/trend';
import type {Database} from '@interfaces/database';

const reportProduct = ({
  product,
  quantity,
  spent,
  shopPrices,
  trend,
}: ProductDetail) => ({
  unit: product.unit,
  quantity,
  spent,
  prices: Object.fromEntries(
    shopPrices.map(shop => [shop.shopName, shop.latestPrice]),
  ),
  cheapest: shopPrices.find(isCheapest)?.shopName ?? null,
  annualChange: trend?.annualChange ?? null,
  early: trend?.isEarly ?? null,
  nextPurchase: product.nextPurchaseDay,
});

const reportProducts = async (database: Database) => {
  const entries: [string, ReturnType<typeof reportProduct>][] = [];
  for (const {id, name} of await queryProducts(database, 'id = rootId')) {
    const detail = await queryProductDetail(database, id, MIN_DAY);
    entries.push([name, reportProduct(detail!)]);
  }
  return Object.fromEntries(entries);
};

const reportInflation = ({trend}: {trend: Trend | null}) =>
  trend && {annualChange: trend.annualChange, early: trend.isEarly};

export const reportPrices = async ({database, store}: Runtime) => {
  const {today, converter} = store.getState();
  const shops = await queryShopComparison(database, today);
  return {
    products: await reportProducts(database),
    inflation: {
      personal: reportInflation(
        await queryPersonalInflation(database, today, converter),
      ),
      tracked: reportInflation(await queryTrackedInflation(database)),
    },
    shops: Object.fromEntries(
      shops.map(({name, index, basketCost, productCount, pricedCount}) => [
        name,
        {index, basketCost, missing: productCount - pricedCount},
      ]),
    ),
  };
};
