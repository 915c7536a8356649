import {z} from 'zod';
import {CURRENCIES} from '@data/currencies';
import {parseJsonReply, requestText, UpstreamError} from '../upstream';

const FEED_TIMEOUT_MS = 8000;
const MAX_REDIRECTS = 3;

const feedSchema = z.object({
  date: z.iso.date(),
  usd: z.record(z.string(), z.unknown()),
});

// The bounds keep the quotient of any two rates finite and positive.
const rateSchema = z.number().min(1e-15).max(1e15);

export interface FeedTable {
  /** The start, in UTC, of the day that the feed states. */
  dateMs: number;
  /** Units per US dollar, by upper-case currency code. */
  usdRates: Record<string, number>;
}

/** Drops the feed's tokens, metals, withdrawn currencies and invalid values. */
export const fetchFeedTable = async (url: string): Promise<FeedTable> => {
  const text = await requestText(
    {url, maxRedirects: MAX_REDIRECTS},
    FEED_TIMEOUT_MS,
  );
  const {date, usd} = parseJsonReply(feedSchema, text);
  const entries = CURRENCIES.flatMap(({code}) => {
    const rate = rateSchema.safeParse(usd[code.toLowerCase()]).data;
    return rate && code !== 'USD' ? [[code, rate] as const] : [];
  });
  if (entries.length === 0) {
    throw new UpstreamError('the reply has no currency rates');
  }
  return {
    dateMs: Date.parse(date),
    usdRates: {...Object.fromEntries(entries), USD: 1},
  };
};
