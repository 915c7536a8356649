import {parseFormValues} from '@actions/forms/formSchema';
import {createProductSchema} from '@actions/forms/productForms';
import {editProduct} from '@actions/prices/editProduct';
import {addManualPrice} from '@actions/prices/manualPrices';
import {mergeProducts, separateProduct} from '@actions/prices/merges';
import {createTrackedProduct, trackProduct} from '@actions/prices/tracking';
import {createTestRuntime} from '../support/testRuntime';
import {
  addReceipt,
  createItem,
  getDetail,
  getProductId,
  listProductNames,
  TODAY,
} from './priceFixtures';

let runtime;

const mergeProductsByName = async (sourceName, targetName) =>
  mergeProducts(
    runtime,
    await getProductId(runtime, sourceName),
    await getProductId(runtime, targetName),
  );

const editProductByName = async (name, edit) =>
  editProduct(runtime, await getProductId(runtime, name), {
    name,
    categoryId: null,
    measure: null,
    ...edit,
  });

const listPrices = async name =>
  (await getDetail(runtime, name)).records.map(record => record.pricePerUnit);

beforeEach(async () => {
  runtime = await createTestRuntime();
  await addReceipt(runtime, [
    createItem('Kafa 250g', 3),
    createItem('Keks', 1),
  ]);
  await addReceipt(runtime, [createItem('Kafa mlj. 500g', 5)], {shop: 'Bor'});
});

test('a merge compares the shops by price per kilo', async () => {
  await mergeProductsByName('Kafa mlj. 500g', 'Kafa 250g');

  expect((await getDetail(runtime, 'Kafa 250g')).shopPrices).toMatchObject([
    {shopName: 'Bor', latestPrice: 10},
    {shopName: 'Lipa', latestPrice: 12},
  ]);
});

test('a merge applies to later scans', async () => {
  await mergeProductsByName('Kafa mlj. 500g', 'Kafa 250g');

  await addReceipt(runtime, [createItem('KAFA MLJ. 500G', 6)]);

  expect((await getDetail(runtime, 'Kafa 250g')).spent).toBe(14);
});

test('undoing a merge restores the target, its tracking included', async () => {
  const sourceId = await getProductId(runtime, 'Kafa mlj. 500g');
  await trackProduct(runtime, sourceId);
  const expected = await getDetail(runtime, 'Kafa 250g');
  await mergeProductsByName('Kafa mlj. 500g', 'Kafa 250g');

  await separateProduct(runtime, sourceId);

  expect(await getDetail(runtime, 'Kafa 250g')).toEqual(expected);
});

test('refuses to merge products with different units', async () => {
  await expect(mergeProductsByName('Keks', 'Kafa 250g')).rejects.toThrow(
    'same unit',
  );
});

test('refuses a new unit for a product with merged names', async () => {
  await mergeProductsByName('Kafa mlj. 500g', 'Kafa 250g');

  await expect(
    editProductByName('Kafa 250g', {measure: {unit: 'l', packSize: 1}}),
  ).rejects.toThrow('Separate');
});

test('a renamed product still receives scans of its printed name', async () => {
  await editProductByName('Keks', {name: 'Biscuits'});

  await addReceipt(runtime, [createItem('KEKS', 9)]);

  expect(await listProductNames(runtime, {searchText: 'keks'})).toEqual([
    'Biscuits',
  ]);
});

test('a pack size applies to past and later scans', async () => {
  await editProductByName('Keks', {measure: {unit: 'kg', packSize: 0.25}});

  await addReceipt(runtime, [createItem('Keks', 2)]);

  expect(await listPrices('Keks')).toEqual([8, 4]);
});

test('a change of unit converts manual prices', async () => {
  await addManualPrice(runtime, await getProductId(runtime, 'Keks'), {
    pricePerUnit: 2,
    date: TODAY,
    shopName: '',
  });

  await editProductByName('Keks', {measure: {unit: 'kg', packSize: 0.5}});

  expect(await listPrices('Keks')).toEqual([4, 2]);
});

test('a scan updates a tracked product that was created by hand', async () => {
  await createTrackedProduct(runtime, {
    name: 'Dizel',
    unit: 'l',
    currency: 'EUR',
  });

  await addReceipt(runtime, [createItem('DIZEL', 30, 20, 'l')]);

  expect(await getDetail(runtime, 'Dizel')).toMatchObject({
    isTracked: true,
    spent: 30,
  });
});

const parseSize = (size, sizeUnit) =>
  parseFormValues(runtime, createProductSchema, {
    name: 'Keks',
    categoryId: null,
    size,
    sizeUnit,
  });

test.each([
  ['42,5', 'g', {unit: 'kg', packSize: 0.0425}],
  ['1,500', 'ml', {unit: 'l', packSize: 1.5}],
  ['0.75', 'l', {unit: 'l', packSize: 0.75}],
  ['400', 'pcs', {unit: 'pcs', packSize: null}],
])('reads a typed size of %s %s', (size, sizeUnit, expected) => {
  expect(parseSize(size, sizeUnit).data.measure).toEqual(expected);
});

test.each(['', '0', '-1', 'big', '5000'])('refuses a size of "%s" kg', size => {
  expect(parseSize(size, 'kg').error.issues[0].path).toEqual(['size']);
});
