import {prepareReceiptItemInserts} from '@db/queries/receiptItems';
import {queryReceipt} from '@db/queries/receipts';
import {prepareShop, queryShopByTaxId} from '@db/queries/receiptShops';
import {buildUpdate} from '@db/sql';
import {toDay} from '@domain/calendar/day';
import type {ReceiptLink} from '@domain/receipts/link';
import {
  getLinkFields,
  getPurchaseFields,
  type Receipt,
} from '@domain/receipts/receipt';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import type {Database, SqlStatement} from '@interfaces/database';
import {commitWriteWithResult} from '../commitWrite';
import type {Runtime} from '../runtime';
import {
  assertNewFiscalId,
  assertNewPurchase,
  type DuplicateOptions,
} from './refusals';

type ReceiptColumns = Partial<Omit<Receipt, 'shopName' | 'shopCity'>>;

export const SAVED_COLUMNS = {
  status: 'saved',
  lookupFailure: null,
  nextRetryAt: null,
} as const;

/** Commits a change to a receipt, unless it was deleted. Returns the previous receipt. */
export const writeReceipt = (
  runtime: Runtime,
  receiptId: string,
  buildStatements: (receipt: Receipt) => Promise<SqlStatement[]>,
): Promise<Receipt | null> =>
  commitWriteWithResult(runtime, async () => {
    const receipt = await queryReceipt(runtime.database, receiptId);
    return {
      statements: receipt ? await buildStatements(receipt) : [],
      result: receipt,
    };
  });

/** A receipt counts as saved on the day of its scan, whenever its items arrive. */
export const buildStatusChange = (
  {id, savedDay, createdAt}: Receipt,
  columns: ReceiptColumns & Pick<Receipt, 'status'>,
): SqlStatement =>
  buildUpdate('receipts', id, {
    ...columns,
    savedDay: savedDay ?? toDay(createdAt),
  });

/** Returns the columns that `link` gives receipt `id`. Throws if it is a duplicate. */
export const prepareLinkColumns = async (
  database: Database,
  id: string,
  link: ReceiptLink,
  options: DuplicateOptions,
) => {
  await assertNewFiscalId(database, link);
  const fields = getLinkFields(link);
  const shop = await queryShopByTaxId(database, link.country, link.taxId);
  const shopName = shop?.name ?? null;
  await assertNewPurchase(database, {...fields, id, shopName}, options);
  return {...fields, shopId: shop?.id ?? null};
};

/** Prepares the shop, the receipt, its items, products and price points. */
export const prepareResolvedWrite = async (
  {database, services}: Runtime,
  receipt: Receipt,
  resolved: ResolvedReceipt,
): Promise<SqlStatement[]> => {
  const {shop, statements} = await prepareShop(
    database,
    {...resolved.shop, country: receipt.country, taxId: receipt.sellerTaxId},
    services.createId(),
  );
  const columns = {...getPurchaseFields(resolved), shopId: shop.id};
  return [
    ...statements,
    buildStatusChange(receipt, {...columns, ...SAVED_COLUMNS}),
    ...(await prepareReceiptItemInserts(database, {
      ...columns,
      receiptId: receipt.id,
      items: resolved.items,
    })),
  ];
};
