import {postponeStep} from '@actions/path';
import {mergeProducts} from '@actions/prices/merges';
import {createDraft} from '@actions/receipts/drafts';
import {attachPhoto, saveReceiptDetails} from '@actions/receipts/editReceipt';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import {runForegroundWork} from '@actions/foregroundWork';
import {requestReminderPermission} from '@actions/reminders';
import {setLens, setUsageSharing} from '@actions/settings';
import {queryValue} from '@db/sql';
import {replayInNode} from '../../dev/node/replayInNode';
import {captureSnapshot, createIdSequence} from './storageSnapshot';

/** In the order of their first purchase. */
export const PRODUCT_IDS = {
  milk: 1,
  grapes: 2,
  cheese: 3,
  similarMilk: 4,
  mergedCheese: 5,
};

const createReceiptStep = (at, shop, milkPrice, fields = {}) => ({
  at,
  do: 'receipt',
  iic: at.replace(/\D/g, '').padStart(32, 'C'),
  shop,
  items: [
    {
      name: 'Mlijeko Lipa 2,8% 1L',
      quantity: 1,
      unit: 'pcs',
      lineTotal: milkPrice,
    },
    {name: 'Grožđe', quantity: 1.25, unit: 'kg', lineTotal: 2.5},
    {name: 'Gauda 400G', quantity: 2, unit: 'pcs', lineTotal: 7.2},
  ],
  ...fields,
});

const setStepTime = (at, steps) => steps.map(step => ({at, ...step}));

const STEPS = [
  ...setStepTime('2027-01-04T09:00', [
    {do: 'rates', rates: {EUR: 0.92, ALL: 90.5, BTC: 0.000016}},
    {do: 'settings', cadence: 'week', reminderHour: 8, autoDeleteMonths: 24},
    {do: 'account', name: 'Bank', balance: '6000'},
    {
      do: 'account',
      name: 'Lekë',
      kind: 'cash',
      currency: 'ALL',
      balance: '900',
    },
    {
      do: 'account',
      name: 'Bitcoin',
      kind: 'crypto',
      currency: 'BTC',
      balance: '0.01234567',
    },
    {do: 'account', name: 'Card', kind: 'debt', balance: '120'},
    {do: 'account', name: 'Old', balance: '0', inRunway: false},
    {do: 'archive', account: 'Old'},
    {
      do: 'loan',
      name: 'Loan',
      owed: '9000',
      apr: 6.5,
      monthlyPayment: '300',
      paidFrom: 'Bank',
    },
  ]),
  createReceiptStep('2027-01-05T12:00', 'Lipa', 0.8, {
    time: '2024-11-05T12:00',
  }),
  createReceiptStep('2027-01-06T12:00', 'Lipa', 1, {time: '2026-08-06T12:00'}),
  createReceiptStep('2027-02-10T12:00', 'Маркет Бор', 1.2, {id: 'warranty'}),
  ...setStepTime('2027-02-15T18:00', [
    {do: 'warranty', of: 'warranty', until: '2027-04-20'},
    {do: 'income', id: 'pay', account: 'Bank', amount: '1500', source: 'Work'},
    {do: 'expense', account: 'Card', amount: '45.50', category: 'Pets'},
    {do: 'expense', account: 'Card', amount: '5', refund: true, note: '"Ž" 🐈'},
    {do: 'expense', account: 'Bank', amount: '700', oneOff: true},
    {do: 'expense', id: 'mistake', account: 'Bank', amount: '99'},
    {do: 'transfer', from: 'Bank', to: 'Lekë', amount: '50', received: '4900'},
    {do: 'payment', loan: 'Loan', amount: '300'},
  ]),
  createReceiptStep('2027-03-10T12:00', 'Lipa', 1.1, {payFrom: 'Bank'}),
  createReceiptStep('2027-03-24T12:00', 'Маркет Бор', 0, {
    items: [
      {
        name: 'Mlijeko Lipa 1L 2.8%mm',
        quantity: 1,
        unit: 'pcs',
        lineTotal: 1.25,
      },
      {name: 'Sir 250G', quantity: 1, unit: 'pcs', lineTotal: 2.4},
      {name: 'Popust', quantity: 1, unit: 'pcs', lineTotal: -0.2},
    ],
  }),
  ...setStepTime('2027-03-25T18:00', [
    {do: 'rates', rates: {EUR: 0.9, ALL: 89, BTC: 0.000015}},
    {do: 'balance', id: 'update', account: 'Bank', amount: '4100'},
    {do: 'name', of: 'update', amount: '150', category: 'Car'},
    {do: 'correct', of: 'pay', amount: '1450'},
    {do: 'reverse', of: 'mistake'},
    {do: 'track', product: 'Grožđe'},
    {do: 'price', product: 'Grožđe', price: '2.20', shop: 'Pijaca'},
  ]),
];

const addReceiptFiles = async runtime => {
  const uri = 'data:image/jpeg;base64,/9j/4AAQSkZJRgD/2Q==';
  const loggedReceiptId = await queryValue(
    runtime.database,
    'SELECT MAX(receiptId) AS value FROM transactions',
  );
  await attachPhoto(runtime, loggedReceiptId, uri);
  await saveReceiptDetails(
    runtime,
    await createDraft(runtime, {source: 'photo', uri}),
    {shopName: 'Furra', date: '2026-01-20', total: 25_000, currency: 'ALL'},
  );
  // The backend is unreachable, so this receipt stays pending.
  const pdf = {source: 'pdf', uri: 'data:application/pdf;base64,JVBERi0xLjcK'};
  await lookUpReceipt(runtime, await createDraft(runtime, pdf));
};

/** Returns an app with rows in every table, every preference, photos and a PDF. */
export const createPopulatedSnapshot = async () => {
  const {runtime, report} = await replayInNode(
    {now: '2027-03-31T10:00', steps: STEPS},
    {createId: createIdSequence()},
  );
  if (report.refused.length > 0) {
    throw new Error(`STEPS has refused indexes: ${report.refused}`);
  }
  await setUsageSharing(runtime, true);
  await addReceiptFiles(runtime);
  await mergeProducts(runtime, PRODUCT_IDS.mergedCheese, PRODUCT_IDS.cheese);
  await setLens(runtime, 'BTC');
  await postponeStep(runtime, 'trend');
  await requestReminderPermission(runtime);
  await runForegroundWork(runtime);
  return captureSnapshot(runtime);
};
