import {format} from 'date-fns/format';
import {createWarrantySchema} from '@actions/forms/receiptForms';
import {createDraft, saveDraft} from '@actions/receipts/drafts';
import {setWarranty} from '@actions/receipts/editReceipt';
import {logReceiptTotal} from '@actions/receipts/logReceiptTotal';
import {lookUpReceipt} from '@actions/receipts/lookUpReceipt';
import type {Runtime} from '@actions/runtime';
import {queryReceipt} from '@db/queries/receipts';
import {sumBy} from '@domain/collections';
import {toMajorUnits, toMinorUnits} from '@domain/money/money';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import {ValidationError} from '@domain/ValidationError';
import type {ReceiptResolver} from '@interfaces/backendApi';
import {SAMPLE_INVOICES} from '../../backend/sampleInvoices';
import {
  getAccountByName,
  getOrCreateCategoryId,
  submitForm,
  type StepHandlers,
} from '../replayContext';
import type {Step} from '../scenario';

type ReceiptStep = Omit<Step<'receipt'>, 'do'>;

const hashToTaxId = (name: string) =>
  String(
    [...name].reduce(
      (hash, character) => (hash * 131 + character.charCodeAt(0)) % 99_999_989,
      0,
    ),
  ).padStart(8, '0');

/** A shop that the stand-in portal knows keeps its tax id, so later scans join it. */
const createShop = (name: string) => {
  const seller = Object.values(SAMPLE_INVOICES).find(
    invoice => invoice.country === 'ME' && invoice.seller.name === name,
  )?.seller;
  return {
    name,
    taxId: seller?.idNum ?? hashToTaxId(name),
    city: seller?.town ?? null,
  };
};

const createResolvedReceipt = (step: ReceiptStep): ResolvedReceipt => {
  const shop = createShop(step.shop);
  const issuedAt = new Date(step.time ?? step.at);
  const dateTime = format(issuedAt, "yyyy-MM-dd'T'HH:mm:ssxxx");
  const lineSum = sumBy(step.items, item => item.lineTotal);
  const total = toMajorUnits(toMinorUnits(lineSum, 'EUR'), 'EUR');
  return {
    shop,
    dateTime,
    currency: 'EUR',
    total,
    officialUrl: `https://mapr.tax.gov.me/ic/#/verify?iic=${step.iic}&tin=${shop.taxId}&crtd=${dateTime}&prc=${total.toFixed(2)}`,
    items: step.items.map(item => ({
      ...item,
      unitPrice: item.quantity === 0 ? 0 : item.lineTotal / item.quantity,
    })),
  };
};

/** Scans, resolves and saves the receipt that `step` describes. Returns its id. */
export const playReceiptScan = async (
  runtime: Runtime,
  step: ReceiptStep,
): Promise<string> => {
  const receipt = createResolvedReceipt(step);
  const resolver: ReceiptResolver = {
    ...runtime.services.resolver,
    resolveReceipt: async () => ({status: 'resolved', receipt}),
  };
  const receiptId = await createDraft(runtime, {
    source: 'qr',
    text: receipt.officialUrl,
  });
  const resolved = await lookUpReceipt(
    {...runtime, services: {...runtime.services, resolver}},
    receiptId,
  );
  await saveDraft(runtime, receiptId, resolved);
  return receiptId;
};

export const RECEIPT_STEP_HANDLERS: StepHandlers<'receipt' | 'warranty'> = {
  receipt: async ({runtime, receiptIds}, step) => {
    const receiptId = await playReceiptScan(runtime, step);
    if (step.id) {
      receiptIds.set(step.id, receiptId);
    }
    if (step.payFrom) {
      await logReceiptTotal(runtime, receiptId, {
        accountId: getAccountByName(runtime, step.payFrom).id,
        categoryId: await getOrCreateCategoryId(
          runtime,
          'Groceries',
          'expense',
        ),
      });
    }
  },

  warranty: async ({runtime, receiptIds}, step) => {
    const receiptId = receiptIds.get(step.of);
    const receipt =
      receiptId && (await queryReceipt(runtime.database, receiptId));
    if (!receipt) {
      // The labelled step was refused, so this step is refused too.
      throw new ValidationError(`No saved receipt has the label "${step.of}"`);
    }
    const {warrantyUntil} = submitForm(runtime, createWarrantySchema, {
      purchaseDay: receipt.date,
      warrantyUntil: step.until,
    });
    await setWarranty(runtime, receipt.id, warrantyUntil);
  },
};
