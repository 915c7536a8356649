import {queryMaxId} from '@db/queries/prices/products';
import {prepareShop} from '@db/queries/receiptShops';
import {buildDelete, buildInserts, queryFirstRow} from '@db/sql';
import {createManualPoint, type ManualPrice} from '@domain/prices/pricePoint';
import type {Database} from '@interfaces/database';
import {commitWrite, commitWriteWithResult} from '../commitWrite';
import type {ManualPriceInput} from '../forms/productForms';
import type {Runtime} from '../runtime';
import {requireProductGroup} from './requireProductGroup';

const prepareManualPriceInserts = async (
  database: Database,
  price: Omit<ManualPrice, 'id'>,
) => {
  const [root] = await requireProductGroup(database, price.productId);
  const row = {...price, id: (await queryMaxId(database, 'manual_prices')) + 1};
  return [
    ...buildInserts('manual_prices', [row]),
    ...buildInserts('price_points', [
      createManualPoint({...row, productId: root.id}),
    ]),
  ];
};

/** A `shopName` that no shop has yet creates that shop. */
export const addManualPrice = (
  runtime: Runtime,
  productId: number,
  {shopName, date, pricePerUnit}: ManualPriceInput,
): Promise<void> =>
  commitWrite(runtime, async () => {
    const {database, services} = runtime;
    const shopDetails = {
      country: 'other',
      name: shopName,
      taxId: null,
      city: null,
    };
    const preparedShop = shopName
      ? await prepareShop(database, shopDetails, services.createId())
      : null;
    const shopId = preparedShop?.shop.id ?? null;
    return [
      ...(preparedShop?.statements ?? []),
      ...(await prepareManualPriceInserts(database, {
        productId,
        shopId,
        date,
        pricePerUnit,
      })),
    ];
  });

/** Returns the deleted price, for `restoreManualPrice`; null if it does not exist. */
export const deleteManualPrice = (
  runtime: Runtime,
  priceId: number,
): Promise<ManualPrice | null> =>
  commitWriteWithResult(runtime, async () => ({
    result: await queryFirstRow<ManualPrice>(
      runtime.database,
      'SELECT * FROM manual_prices WHERE id = ?',
      [priceId],
    ),
    statements: [
      {
        sql: `DELETE FROM price_points WHERE receiptId IS NULL AND sourceId = ?
          AND productId = (SELECT rootId FROM products
            WHERE id = (SELECT productId FROM manual_prices WHERE id = ?))`,
        params: [priceId, priceId],
      },
      buildDelete('manual_prices', priceId),
    ],
  }));

export const restoreManualPrice = (
  runtime: Runtime,
  price: ManualPrice,
): Promise<void> =>
  commitWrite(runtime, () =>
    prepareManualPriceInserts(runtime.database, price),
  );
