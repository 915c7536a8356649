import {z} from 'zod';

/** Far beyond any real rate, and small enough that no conversion overflows. */
const MAX_RATE = 1e15;

/** The body of `GET /rates`. Each rate is in units per one `base`. */
export const ratesResponseSchema = z.object({
  base: z.string().length(3),
  rates: z.record(
    z.string(),
    z
      .number()
      .min(1 / MAX_RATE)
      .max(MAX_RATE),
  ),
  fetchedAt: z.iso.datetime({offset: true}),
});

export type RatesResponse = z.infer<typeof ratesResponseSchema>;
