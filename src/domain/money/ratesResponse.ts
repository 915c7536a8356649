import {z} from 'zod';

/** The body of `GET /rates`. Each rate is in units per one `base`. */
export const ratesResponseSchema = z.object({
  base: z.string().length(3),
  rates: z.record(z.string(), z.number().positive()),
  fetchedAt: z.iso.datetime({offset: true}),
});

export type RatesResponse = z.infer<typeof ratesResponseSchema>;
