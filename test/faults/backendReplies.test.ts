import {runForegroundWork} from '@actions/foregroundWork';
import {createBackendClient} from '@api/createBackendClient';
import {queryReceipt} from '@db/queries/receipts';
import {startStubServer} from '../backend/support/startStubServer';
import {
  createFixedReceipt,
  createQrText,
  FIXED_ITEMS,
} from '../support/fakeResolver';
import {scanAndSave} from '../support/receiptFixtures';
import {expectUsableApp, openPopulatedApp} from './support';

const VALID_RECEIPT = createFixedReceipt(createQrText());
const VALID_RATES = {
  base: 'USD',
  rates: {EUR: 0.8},
  fetchedAt: '2027-03-31T06:00:00Z',
};

let stub;
let runtime;
beforeEach(async () => {
  stub = await startStubServer();
  runtime = await openPopulatedApp();
  const {services} = runtime;
  Object.assign(
    services,
    createBackendClient({baseUrl: stub.url, files: services.files}),
  );
});
afterEach(() => stub.close());

const replaceItems = fields => ({items: [{...FIXED_ITEMS[0], ...fields}]});
const queryRates = () => runtime.database.query('SELECT * FROM rates');

test.each([
  ['no items field', {items: null}],
  ['a date in the year 1', {dateTime: '0001-01-01T00:00:00Z'}],
  ['a date in the year 9999', {dateTime: '9999-12-31T12:00:00+01:00'}],
  [
    'a shop name of 3 MB',
    {shop: {...VALID_RECEIPT.shop, name: 'x'.repeat(3e6)}},
  ],
  ['an item name of 3 MB', replaceItems({name: 'x'.repeat(3e6)})],
  ['an infinite price per unit', replaceItems({quantity: 1e-320})],
])('a receipt with %s stays pending until a valid reply', async (_, fields) => {
  stub.reply = {body: {...VALID_RECEIPT, ...fields}};
  const receiptId = await scanAndSave(runtime);
  expect((await queryReceipt(runtime.database, receiptId)).status).toBe(
    'pending',
  );

  stub.reply = {body: VALID_RECEIPT};
  await runForegroundWork(runtime);

  expect((await queryReceipt(runtime.database, receiptId)).status).toBe(
    'saved',
  );
});

test.each([
  ['no items', {items: []}],
  ['a blank item name', replaceItems({name: ' '})],
  ['a zero quantity', replaceItems({quantity: 0})],
  ['a zero pack size', replaceItems({name: 'Voda 0x0,0L'})],
  ['SQL as an item name', replaceItems({name: "'); DROP TABLE lines; --"})],
])('a receipt with %s is saved, and the app is usable', async (_, fields) => {
  stub.reply = {body: {...VALID_RECEIPT, ...fields}};

  const receiptId = await scanAndSave(runtime);

  expect((await queryReceipt(runtime.database, receiptId)).status).toBe(
    'saved',
  );
  await expectUsableApp(runtime);
});

test.each([
  ['a rate of 1e308', {rates: {EUR: 1e308}}],
  ['a rate of 1e-320', {rates: {ALL: 1e-320}}],
  ['a rate as text', {rates: {EUR: '0.8'}}],
  ['only unknown currencies', {rates: {ZZZ: 2, constructor: 3}}],
  ['a date in the year 999', {fetchedAt: '0999-01-01T12:00:00Z'}],
  ['a date in the year 2099', {fetchedAt: '2099-01-01T12:00:00Z'}],
])('a rate table with %s changes no stored rate', async (_, fields) => {
  const previousRates = await queryRates();
  stub.reply = {body: {...VALID_RATES, ...fields}};

  await runForegroundWork(runtime);

  expect(stub.requests.map(({url}) => url)).toContain('/rates?base=USD');
  expect(await queryRates()).toEqual(previousRates);
});
