import {attachPhoto} from '@actions/receipts/editReceipt';
import {queryReceiptsByStatus} from '@db/queries/receipts';
import {getLineTotal, SAMPLE_INVOICES} from '../backend/sampleInvoices';
import type {Step} from '../replay/scenario';
import {drawReceiptPhoto} from './drawReceiptPhoto';
import {createOneMonthSteps} from './runwaySamples';
import {getTimeDaysAgo, type Sample} from './sample';

const createCashSteps = (now: number): Step[] => [
  ...createOneMonthSteps(now),
  {
    at: getTimeDaysAgo(now, 0),
    do: 'account',
    name: 'Cash',
    kind: 'cash',
    balance: '100',
  },
];

const createGroceriesStep = (now: number, ageInDays: number): Step => {
  const {seller, lines} = SAMPLE_INVOICES.groceries;
  return {
    at: getTimeDaysAgo(now, 0),
    do: 'receipt',
    iic: String(ageInDays).padStart(32, 'A'),
    shop: seller.name,
    time: getTimeDaysAgo(now, ageInDays),
    items: lines.map(line => {
      const [name, quantity, unit] = line;
      return {
        name,
        quantity,
        unit: unit === 'KG' ? 'kg' : 'pcs',
        lineTotal: getLineTotal(line),
      };
    }),
  };
};

export const OLD_RECEIPT_SAMPLE: Sample = {
  id: 'old-receipt',
  label: 'A 13-month-old receipt with photo and link',
  createScenario: now => ({
    steps: [...createCashSteps(now), createGroceriesStep(now, 396)],
  }),
  finishSetup: async runtime => {
    const [receipt] = await queryReceiptsByStatus(runtime.database, 'saved');
    await attachPhoto(runtime, receipt!.id, drawReceiptPhoto());
  },
};

export const RECEIPT_SAMPLES: Sample[] = [
  {
    id: 'with-cash',
    label: 'Bank and Cash, ready to scan',
    createScenario: now => ({steps: createCashSteps(now)}),
  },
  {
    id: 'one-receipt',
    label: 'One receipt from last week',
    createScenario: now => ({
      steps: [...createCashSteps(now), createGroceriesStep(now, 7)],
    }),
  },
  OLD_RECEIPT_SAMPLE,
];
