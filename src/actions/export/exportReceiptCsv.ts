import {strings} from '@constants/languages';
import {
  PRICE_SOURCE,
  queryExportedPrices,
  queryExportedReceipts,
  RECEIPT_SOURCE,
} from '@db/queries/export/receiptRows';
import {toMoneyCell} from '@domain/export/csv';
import type {ProgressListener} from '@interfaces/progress';
import type {Runtime} from '../runtime';
import {createCsvFile} from './createCsvFile';

export const exportReceiptsCsv = (
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> =>
  createCsvFile(
    runtime,
    {
      name: 'receipts',
      headings: strings.dataExport.receiptColumns,
      source: RECEIPT_SOURCE,
      readRows: async dayRange =>
        (await queryExportedReceipts(runtime.database, dayRange)).map(
          receipt => ({
            ...receipt,
            total: toMoneyCell(receipt.total, receipt.currency),
          }),
        ),
    },
    onProgress,
  );

export const exportPricesCsv = (
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<string> =>
  createCsvFile(
    runtime,
    {
      name: 'prices',
      headings: strings.dataExport.priceColumns,
      source: PRICE_SOURCE,
      // A typed price is not a purchase, so it has no quantity or cost.
      readRows: async productIdRange =>
        (await queryExportedPrices(runtime.database, productIdRange)).map(
          price =>
            price.receiptId ? price : {...price, quantity: null, spent: null},
        ),
    },
    onProgress,
  );
