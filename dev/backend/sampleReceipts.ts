import {format} from 'date-fns';
import {
  getInvoiceTotal,
  SAMPLE_INVOICES,
  type SampleInvoice,
} from './sampleInvoices';

export const SAMPLE_RECEIPTS = [
  {id: 'groceries', label: 'Groceries at Market Lipa'},
  {id: 'secondShop', label: 'Groceries at Super Bor'},
  {id: 'appliance', label: 'An appliance, for a warranty'},
  {id: 'albanian', label: 'An Albanian receipt'},
  {id: 'slow', label: 'A slow portal (10 s)'},
  {id: 'notReported', label: 'Not reported yet'},
  {id: 'portalDown', label: 'The portal is down'},
  {id: 'unsupported', label: 'An unsupported country'},
  {id: 'notReceipt', label: 'Not a receipt'},
] as const;

export type SampleReceiptId = (typeof SAMPLE_RECEIPTS)[number]['id'];
type InvoiceId = keyof typeof SAMPLE_INVOICES;

const PAGE_URLS: Record<SampleInvoice['country'], string> = {
  ME: 'https://mapr.tax.gov.me/ic/',
  AL: 'https://efiskalizimi-app.tatime.gov.al/invoice-check/',
};

const INVOICE_IDS = Object.keys(SAMPLE_INVOICES) as InvoiceId[];

// The fiscal id names its sample, so the stand-in portal needs no state.
const getFiscalIdPrefix = (invoiceId: InvoiceId): string =>
  `5A3B1E${String(INVOICE_IDS.indexOf(invoiceId)).padStart(2, '0')}`;

export const findInvoiceId = (fiscalId: string): InvoiceId | undefined =>
  INVOICE_IDS.find(id => fiscalId.startsWith(getFiscalIdPrefix(id)));

/**
 * The same arguments give the same receipt, and another `issuedAtMs` gives
 * another fiscal id. The time is in the caller's zone, to keep its local day.
 */
export const createSampleQrText = (
  sampleId: SampleReceiptId,
  issuedAtMs: number,
): string => {
  const serialNumber = Math.floor(issuedAtMs)
    .toString(16)
    .toUpperCase()
    .padStart(24, '0');
  if (sampleId === 'notReceipt') {
    return 'https://market-lipa.example/loyalty';
  }
  if (sampleId === 'unsupported') {
    return `https://suf.purs.gov.rs/v/?vl=${serialNumber}`;
  }
  const invoice = SAMPLE_INVOICES[sampleId];
  const query = [
    `iic=${getFiscalIdPrefix(sampleId)}${serialNumber}`,
    `tin=${invoice.seller.idNum}`,
    `crtd=${format(issuedAtMs, "yyyy-MM-dd'T'HH:mm:ssxxx")}`,
    'ord=1042&bu=aa111aa111&cr=bb222bb222&sw=cc333cc333',
    `prc=${getInvoiceTotal(invoice).toFixed(2)}`,
  ].join('&');
  return `${PAGE_URLS[invoice.country]}#/verify?${query}`;
};
