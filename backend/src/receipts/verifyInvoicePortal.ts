import {decodeHTMLStrict} from 'entities';
import {z} from 'zod';
import type {ResolvedItem} from '@domain/receipts/resolvedReceipt';
import {parseJsonReply, requestText, UpstreamError} from '../upstream';
import type {Portal} from './portal';
import {normalizeQuantity} from './units';

const UNNAMED_ITEM = '—';

const textSchema = z
  .string()
  .nullish()
  .transform(text =>
    decodeHTMLStrict(text ?? '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );

const lineSchema = z.object({
  name: textSchema,
  unit: textSchema,
  quantity: z.number(),
  /** The line's total, after VAT and any discount. */
  priceAfterVat: z.number(),
});

// Parsing drops every other field, including the buyer's details.
const invoiceSchema = z.object({
  iic: textSchema,
  totalPrice: z.number(),
  seller: z.object({name: textSchema, idNum: textSchema, town: textSchema}),
  items: z.array(lineSchema).nullable(),
});

const convertLine = (line: z.infer<typeof lineSchema>): ResolvedItem => {
  const {quantity, unit} = normalizeQuantity(line);
  const unitPrice = quantity === 0 ? 0 : line.priceAfterVat / quantity;
  return {
    name: line.name || UNNAMED_ITEM,
    quantity,
    unit,
    unitPrice: Number(unitPrice.toFixed(4)),
    lineTotal: line.priceAfterVat,
  };
};

/** Creates the `verifyInvoice` lookup that Montenegro and Albania share. */
export const createVerifyInvoicePortal = (path: string): Portal => ({
  fetchReceipt: async (link, {baseUrl, timeoutMs}) => {
    const form = new URLSearchParams({
      iic: link.fiscalId,
      dateTimeCreated: link.dateTime,
      tin: link.taxId,
    });
    const text = await requestText(
      {method: 'POST', baseURL: baseUrl, url: path, data: form},
      timeoutMs,
    );

    // An unknown receipt gets HTTP 200 with an empty body or `null`.
    const invoice = parseJsonReply(
      invoiceSchema.nullable(),
      text.trim() || 'null',
    );
    if (!invoice) {
      return null;
    }
    const {iic, seller, totalPrice, items} = invoice;
    if (iic && iic.toUpperCase() !== link.fiscalId) {
      throw new UpstreamError('the reply has a different iic');
    }
    const taxId = seller.idNum || link.taxId;
    return {
      shop: {name: seller.name || taxId, taxId, city: seller.town || null},
      total: totalPrice,
      items: items?.map(convertLine) ?? [],
    };
  },
});
