import fc from 'fast-check';
import {editProduct} from '@actions/prices/editProduct';
import {addManualPrice, deleteManualPrice} from '@actions/prices/manualPrices';
import {mergeProducts, separateProduct} from '@actions/prices/merges';
import {deleteReceipt} from '@actions/receipts/editReceipt';
import {addDays} from '@domain/calendar/day';
import {predictNextPurchase} from '@domain/prices/nextPurchase';
import {
  createManualPoint,
  createPurchasePoints,
} from '@domain/prices/pricePoint';
import {ValidationError} from '@domain/ValidationError';
import {createTestRuntime} from '../support/testRuntime';
import {addReceipt, createItem, TODAY} from './priceFixtures';

const PRODUCT_NAMES = ['Sir 200g', 'Sir 500g', 'Gauda 250g', 'Edamer 1kg'];
const productId = fc.integer({min: 1, max: PRODUCT_NAMES.length});
const date = fc
  .integer({min: -20, max: 0})
  .map(offset => addDays(TODAY, offset));
const item = fc
  .tuple(
    fc.constantFrom(...PRODUCT_NAMES),
    fc.integer({min: -1, max: 9}),
    fc.integer({min: 1, max: 3}),
    fc.constantFrom('pcs', 'pcs', 'kg'),
  )
  .map(fields => createItem(...fields));
const measureArbitrary = fc.constantFrom(
  {unit: 'kg', packSize: 0.4},
  {unit: 'kg', packSize: 2},
  {unit: 'pcs', packSize: null},
);

const ACTIONS = {
  scan: addReceipt,
  merge: mergeProducts,
  separate: separateProduct,
  edit: editProduct,
  addPrice: addManualPrice,
  deletePrice: deleteManualPrice,
  deleteReceipt: async runtime => {
    const [receipt] = await runtime.database.query(
      'SELECT id FROM receipts ORDER BY date',
    );
    return receipt && deleteReceipt(runtime, receipt.id);
  },
};

const createCommand = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const command = fc.oneof(
  {
    weight: 3,
    arbitrary: createCommand(
      'scan',
      fc.array(item, {maxLength: 4}),
      fc.record({date}),
    ),
  },
  {weight: 3, arbitrary: createCommand('merge', productId, productId)},
  {weight: 2, arbitrary: createCommand('separate', productId)},
  createCommand(
    'edit',
    productId,
    measureArbitrary.map(value => ({
      name: 'Sir',
      categoryId: null,
      measure: value,
    })),
  ),
  createCommand(
    'addPrice',
    productId,
    date.map(day => ({date: day, pricePerUnit: 7, shopName: ''})),
  ),
  createCommand('deletePrice', fc.constant(1)),
  createCommand('deleteReceipt'),
);

const ignoreRefusal = error => {
  if (!(error instanceof ValidationError)) {
    throw error;
  }
};

const checkAfterCommands = checkDatabase =>
  fc.assert(
    fc.asyncProperty(
      fc.array(command, {minLength: 12, maxLength: 30}),
      async commands => {
        const runtime = await createTestRuntime();
        await addReceipt(
          runtime,
          PRODUCT_NAMES.map(name => createItem(name, 1)),
        );
        for (const [name, ...args] of commands) {
          await ACTIONS[name](runtime, ...args).catch(ignoreRefusal);
        }
        await checkDatabase(runtime.database);
      },
    ),
    {numRuns: 40},
  );

const describePoints = points =>
  points
    .map(point => {
      const figures = [
        point.quantity,
        point.spent,
        point.pricePerUnit,
        Math.exp(point.logPrice),
      ];
      return [
        point.productId,
        point.date,
        point.receiptId,
        ...figures.map(value => value.toFixed(8)),
      ].join(' ');
    })
    .sort();

test('stored price points always equal those derived from scratch', () =>
  checkAfterCommands(async database => {
    const lines = await database.query(
      `SELECT receipt_items.*, rootId, packSize, shopId, date, time FROM receipt_items
       JOIN products ON products.id = productId JOIN receipts ON receipts.id = receiptId`,
    );
    const manualPrices = await database.query(
      `SELECT rootId AS productId, date, pricePerUnit FROM manual_prices
       JOIN products ON products.id = manual_prices.productId`,
    );
    const expected = [
      ...createPurchasePoints(lines),
      ...manualPrices.map(createManualPoint),
    ];

    const points = await database.query('SELECT * FROM price_points');

    expect(describePoints(points)).toEqual(describePoints(expected));
  }));

test('stored next purchases always follow from the stored prices', () =>
  checkAfterCommands(async database => {
    for (const product of await database.query('SELECT * FROM products')) {
      const points = await database.query(
        'SELECT dayIndex FROM price_points WHERE productId = ? AND receiptId IS NOT NULL',
        [product.id],
      );

      expect(product).toMatchObject(
        predictNextPurchase(points.map(point => point.dayIndex)),
      );
    }
  }));
