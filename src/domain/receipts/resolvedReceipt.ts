import {z} from 'zod';

export const unitSchema = z.enum(['kg', 'l', 'pcs']);

const resolvedItemSchema = z.object({
  name: z.string().min(1),
  quantity: z.number(),
  unit: unitSchema,
  unitPrice: z.number(),
  lineTotal: z.number(),
});

/** The body of `POST /receipts/resolve`. Amounts are in major units. */
export const resolvedReceiptSchema = z.object({
  shop: z.object({
    name: z.string().min(1),
    taxId: z.string().nullable(),
    city: z.string().nullable(),
  }),
  dateTime: z.iso.datetime({offset: true}),
  currency: z.string().length(3),
  total: z.number(),
  officialUrl: z.string(),
  items: z.array(resolvedItemSchema),
});

export type Unit = z.infer<typeof unitSchema>;
export type ResolvedItem = z.infer<typeof resolvedItemSchema>;
export type ResolvedReceipt = z.infer<typeof resolvedReceiptSchema>;
