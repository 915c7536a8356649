import {setAutoDeleteMonths} from '@actions/receipts/cleanup';
import {deleteReceipt, setWarranty} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {queryReceiptDetail} from '@db/queries/receiptDetail';
import {queryReceiptPage} from '@db/queries/receiptList';
import {queryShopSuggestions} from '@db/queries/receiptShops';
import {openLegacyDatabase} from '../support/legacySqlite';
import {
  countRows,
  createReceiptRuntime,
  listReceipts,
  PDF,
  savePhotoReceipt,
  scanAndSave,
} from '../support/receiptFixtures';

let runtime;
let scanId;

beforeEach(async () => {
  runtime = await createReceiptRuntime({openDatabase: openLegacyDatabase});
  scanId = await scanAndSave(runtime, PDF);
  await logReceiptTotal(runtime, scanId, {
    accountId: runtime.accountId,
    categoryId: 'groceries',
  });
  await savePhotoReceipt(runtime, {shopName: 'Кафе', date: '2027-03-02'});
  const oldId = await savePhotoReceipt(runtime, {
    shopName: 'Tehno',
    date: '2026-01-05',
  });
  await setWarranty(runtime, oldId, '2028-01-05');
});

test.each([
  [{}, ['Market Lipa', 'Кафе', 'Tehno']],
  [{scope: 'warranties'}, ['Tehno']],
  [{scope: 'unlogged'}, ['Кафе', 'Tehno']],
  [{searchText: ' KAFE '}, ['Кафе']],
  [{searchText: 'grozdje lipa'}, ['Market Lipa']],
  [{searchText: "%'_"}, []],
])('the filter %j lists %j', async (filter, expectedNames) => {
  const receipts = await listReceipts(runtime, filter);

  expect(receipts.map(({shopName}) => shopName)).toEqual(expectedNames);
});

test('a search names the matching product', async () => {
  expect(await listReceipts(runtime, {searchText: 'grozd'})).toMatchObject([
    {matchedProduct: 'Grožđe'},
  ]);
});

test('a page extends to the start of its last month', async () => {
  const page = await queryReceiptPage(
    runtime.database,
    {searchText: '', scope: 'all'},
    1,
  );

  expect(page).toMatchObject({
    hasMore: true,
    receipts: [{date: '2027-03-31'}, {date: '2027-03-02'}],
  });
});

test('the detail has the linked expense', async () => {
  const {expense} = await queryReceiptDetail(runtime.database, scanId);

  expect(expense).toMatchObject({accountId: runtime.accountId, amount: -435});
});

test('shops are suggested by their latest receipt', async () => {
  expect(await queryShopSuggestions(runtime.database, 'a')).toMatchObject([
    {name: 'Market Lipa'},
    {name: 'Кафе'},
  ]);
});

test('cleanup counts what it deletes', async () => {
  runtime.setNow('2028-06-01T10:00');

  expect(await setAutoDeleteMonths(runtime, 12)).toEqual({
    fileCount: 2,
    linkCount: 1,
  });
});

test('deleting a receipt removes its prices', async () => {
  await deleteReceipt(runtime, scanId, {reversesExpense: true});

  expect(await countRows(runtime, 'price_points')).toBe(0);
});
