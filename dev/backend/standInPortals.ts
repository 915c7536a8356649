import {setTimeout as delay} from 'node:timers/promises';
import type {FastifyPluginAsync} from 'fastify';
import {
  getInvoiceTotal,
  getLineTotal,
  SAMPLE_INVOICES,
  type SampleInvoice,
} from './sampleInvoices';
import {findInvoiceId} from './sampleReceipts';

const SLOW_REPLY_MS = 10_000;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[-+]\d\d:\d\d)$/;

const LOOKUP_PATHS = {
  ME: '/ic/api/verifyInvoice',
  AL: '/invoice-check/api/verifyInvoice',
};

const createReply = (
  invoice: SampleInvoice,
  iic: string,
  dateTime: string,
) => ({
  iic,
  totalPrice: getInvoiceTotal(invoice),
  dateTimeCreated: new Date(dateTime).toISOString().replace('Z', '+0000'),
  issuerTaxNumber: invoice.seller.idNum,
  seller: invoice.seller,
  buyer: null,
  currency: null,
  items: invoice.lines.map(line => {
    const [name, quantity, unit, unitPriceAfterVat] = line;
    return {
      name,
      quantity,
      unit,
      unitPriceAfterVat,
      priceAfterVat: getLineTotal(line),
    };
  }),
});

/** Knows only the sample receipts; any other receipt is "not reported". */
export const registerStandInPortals: FastifyPluginAsync = async server => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );

  for (const [country, path] of Object.entries(LOOKUP_PATHS)) {
    server.post<{Body: URLSearchParams}>(path, async ({body: form}, reply) => {
      const iic = form.get('iic')?.toUpperCase() ?? '';
      const dateTime = form.get('dateTimeCreated')?.replace(' ', '+') ?? '';
      if (!DATE_TIME_PATTERN.test(dateTime)) {
        return reply.status(404).send();
      }
      const invoiceId = findInvoiceId(iic);
      if (!invoiceId || invoiceId === 'notReported') {
        return '';
      }
      if (invoiceId === 'portalDown') {
        return reply.status(502).type('text/html').send('<h1>Bad Gateway</h1>');
      }
      if (invoiceId === 'slow') {
        await delay(SLOW_REPLY_MS, undefined, {ref: false});
      }
      const invoice = SAMPLE_INVOICES[invoiceId];
      const isMatch =
        invoice.country === country && invoice.seller.idNum === form.get('tin');
      return isMatch ? createReply(invoice, iic, dateTime) : '';
    });
  }
};
