import {queryReceiptExpense} from '@db/queries/receiptExpenses';
import {listFilePaths} from '@db/queries/receiptFiles';
import {prepareReceiptItemDeletes} from '@db/queries/receiptItems';
import {buildShopRename, prepareShop} from '@db/queries/receiptShops';
import {buildDelete, buildUpdate} from '@db/sql';
import type {Day} from '@domain/calendar/day';
import type {ReceiptDetails} from '@domain/receipts/receipt';
import {commitWrite} from '../commitWrite';
import {prepareLedgerWrite} from '../ledger';
import {recordActivity} from '../recordActivity';
import type {Runtime} from '../runtime';
import {deleteUnusedFiles, importReceiptFile} from './files';
import {assertNewPurchase, type DuplicateOptions} from './refusals';
import {buildStatusChange, SAVED_COLUMNS, writeReceipt} from './writeReceipt';

/** Saves what the user typed for a receipt without a code, or changes it. */
export const saveReceiptDetails = async (
  runtime: Runtime,
  receiptId: string,
  {shopName, ...fields}: ReceiptDetails,
  options: DuplicateOptions = {},
): Promise<void> => {
  const {database, services} = runtime;
  const previousReceipt = await writeReceipt(
    runtime,
    receiptId,
    async receipt => {
      // The QR code was read while the form was open. The stored prices depend
      // on the code's fields, so the typed ones are ignored.
      if (receipt.fiscalId !== null) {
        return [];
      }
      const {shop, statements} = await prepareShop(
        database,
        {country: receipt.country, name: shopName, taxId: null, city: null},
        services.createId(),
      );
      const purchase = {...receipt, ...fields, shopName: shop.name};
      await assertNewPurchase(database, purchase, options);
      const columns = {...fields, ...SAVED_COLUMNS, shopId: shop.id};
      return [...statements, buildStatusChange(receipt, columns)];
    },
  );
  if (previousReceipt?.status === 'draft') {
    await recordActivity(runtime, 'receiptSaved');
  }
};

/** Adds the receipt's photo, or replaces it. */
export const attachPhoto = async (
  runtime: Runtime,
  receiptId: string,
  uri: string,
): Promise<void> => {
  const previousReceipt = await writeReceipt(runtime, receiptId, async () => {
    const columns = await importReceiptFile(runtime, {source: 'photo', uri});
    return [buildUpdate('receipts', receiptId, columns)];
  });
  if (previousReceipt?.imagePath) {
    await deleteUnusedFiles(runtime, [previousReceipt.imagePath]);
  }
};

/** A null `warrantyUntil` switches the warranty off. */
export const setWarranty = async (
  runtime: Runtime,
  receiptId: string,
  warrantyUntil: Day | null,
): Promise<void> => {
  await commitWrite(runtime, async () => [
    buildUpdate('receipts', receiptId, {warrantyUntil}),
  ]);
  if (warrantyUntil) {
    await recordActivity(runtime, 'warrantySet');
  }
};

export const renameShop = (
  runtime: Runtime,
  shopId: string,
  name: string,
): Promise<void> =>
  commitWrite(runtime, async () => [buildShopRename(shopId, name)]);

/** Deletes a receipt with its prices and files. */
export const deleteReceipt = async (
  runtime: Runtime,
  receiptId: string,
  {reversesExpense = false} = {},
): Promise<void> => {
  const {database} = runtime;
  const previousReceipt = await writeReceipt(runtime, receiptId, async () => {
    const expense = reversesExpense
      ? await queryReceiptExpense(database, receiptId)
      : null;
    const reversal =
      expense &&
      (await prepareLedgerWrite(runtime, [
        {originalId: expense.transactionId},
      ]));
    return [
      ...(reversal?.statements ?? []),
      ...(await prepareReceiptItemDeletes(database, receiptId)),
      buildDelete('receipts', receiptId),
    ];
  });
  await deleteUnusedFiles(
    runtime,
    previousReceipt ? listFilePaths(previousReceipt) : [],
  );
};
