import {parseReceiptLink} from '@domain/receipts/link';

export const FIXED_ITEMS = [
  {
    name: 'Hljeb 500g',
    quantity: 2,
    unit: 'pcs',
    unitPrice: 0.9,
    lineTotal: 1.8,
  },
  {name: 'Grožđe', quantity: 1.7, unit: 'kg', unitPrice: 1.5, lineTotal: 2.55},
];

export const createQrText = ({
  serialNumber = 1,
  taxId = '09000001',
  dateTime = '2027-03-31T09:15:00+02:00',
  total = '4.35',
} = {}) =>
  `https://mapr.tax.gov.me/ic/#/verify?iic=${String(serialNumber).padStart(32, 'A')}&tin=${taxId}&crtd=${dateTime}&prc=${total}`;

const FAILURE_STATUSES = {
  http422: 'unsupported',
  http404: 'notReported',
  timeout: 'unavailable',
};

export const createFixedReceipt = qrText => {
  const {taxId, dateTime, currency, total, officialUrl} =
    parseReceiptLink(qrText).link;
  const shop = {name: 'Market Lipa', taxId, city: 'Budva'};
  return {shop, dateTime, currency, total, officialUrl, items: FIXED_ITEMS};
};

/** Returns a fixed receipt for any link, unless `failure` is a key of `FAILURE_STATUSES`. */
export const createFakeResolver = () => {
  const resolver = {
    failure: null,
    replyOverrides: {},
    pdfResult: {status: 'found', url: createQrText()},
    resolveReceipt: jest.fn(async ({qrText}) =>
      resolver.failure
        ? {status: FAILURE_STATUSES[resolver.failure]}
        : {
            status: 'resolved',
            receipt: {
              ...createFixedReceipt(qrText),
              ...resolver.replyOverrides,
            },
          },
    ),
    extractPdfLink: async () =>
      resolver.failure === 'timeout'
        ? {status: 'unavailable'}
        : resolver.pdfResult,
    extractPhotoLink: () => resolver.extractPdfLink(),
  };
  return resolver;
};
