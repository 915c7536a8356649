import {queryPersonalInflation} from '@db/queries/prices/inflation';
import {queryProductDetail} from '@db/queries/prices/productDetail';
import {queryProductList} from '@db/queries/prices/productList';
import {prepareReceiptItemInserts} from '@db/queries/receiptItems';
import {prepareShop} from '@db/queries/receiptShops';
import {buildInserts} from '@db/sql';
import {MIN_DAY} from '@domain/limits';
import {findProductByName} from '../../dev/replay/steps/priceSteps';

export const TODAY = '2027-03-31';

export const createItem = (name, lineTotal, quantity = 1, unit = 'pcs') => ({
  name,
  lineTotal,
  quantity,
  unit,
  unitPrice: lineTotal / quantity,
});

/** Stores a receipt in any currency, without a lookup. Returns its id. */
export const addReceipt = async (
  {database, services},
  items,
  {shop = 'Lipa', date = TODAY, time = '10:00', currency = 'EUR'} = {},
) => {
  const receiptId = services.createId();
  const preparedShop = await prepareShop(
    database,
    {country: 'ME', name: shop, taxId: null, city: null},
    services.createId(),
  );
  const purchase = {shopId: preparedShop.shop.id, date, time, currency};
  await database.batch([
    ...preparedShop.statements,
    ...buildInserts('receipts', [
      {
        ...purchase,
        id: receiptId,
        status: 'saved',
        source: 'qr',
        country: 'ME',
        createdAt: 0,
      },
    ]),
    ...(await prepareReceiptItemInserts(database, {
      ...purchase,
      receiptId,
      items,
    })),
  ]);
  return receiptId;
};

export const getProductId = async (runtime, name) =>
  (await findProductByName(runtime, name)).id;

export const getDetail = async (runtime, name) =>
  queryProductDetail(
    runtime.database,
    await getProductId(runtime, name),
    MIN_DAY,
  );

export const getProductList = ({database, store}, request = {}) =>
  queryProductList(
    database,
    {
      startDay: MIN_DAY,
      searchText: '',
      sort: 'spent',
      rowLimit: 50,
      ...request,
    },
    store.getState().converter,
  );

export const listProductNames = async (runtime, request = {}) =>
  (await getProductList(runtime, request)).products.map(({name}) => name);

export const getPersonalInflation = ({database, store}) =>
  queryPersonalInflation(database, TODAY, store.getState().converter);
