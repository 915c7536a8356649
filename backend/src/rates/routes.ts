import type {FastifyPluginAsync} from 'fastify';
import {z} from 'zod';
import {isCurrencyCode} from '@data/currencies';
import type {RatesResponse} from '@domain/money/ratesResponse';
import {ApiError, parseRequest} from '../errors';
import {createRatesCache} from './cache';
import {fetchFeedTable} from './feed';

const querySchema = z.object({base: z.string().toUpperCase().default('USD')});

interface RatesRouteOptions {
  feedUrl: string;
  getNowMs(): number;
}

export const registerRatesRoutes: FastifyPluginAsync<
  RatesRouteOptions
> = async (server, {feedUrl, getNowMs}) => {
  const cache = createRatesCache({
    fetchTable: () => fetchFeedTable(feedUrl),
    getNowMs,
    onError: ({message}) =>
      server.log.warn(`The rates feed failed: ${message}.`),
  });

  server.get('/rates', async (request): Promise<RatesResponse> => {
    const {base} = parseRequest(querySchema, request.query);
    if (!isCurrencyCode(base)) {
      throw new ApiError(
        'unknownCurrency',
        'base must be an ISO 4217 currency code or BTC.',
      );
    }
    const table = await cache.getTable();
    const baseRate = table?.usdRates[base];
    if (!table || !baseRate) {
      throw new ApiError(
        'ratesUnavailable',
        `The rates feed has supplied no rate for ${base}.`,
      );
    }
    const entries = Object.entries(table.usdRates).map(
      ([code, rate]) => [code, rate / baseRate] as const,
    );
    return {
      base,
      rates: Object.fromEntries(entries),
      fetchedAt: new Date(table.fetchedAtMs).toISOString(),
    };
  });
};
