import axios from 'axios';
import {z} from 'zod';
import {ratesResponseSchema} from '@domain/money/ratesResponse';
import {usageReportSchema} from '@domain/usage/usageEvents';
import type {
  RatesSource,
  ReceiptResolver,
  UsageReporter,
} from '@interfaces/backendApi';
import type {FileStorage} from '@interfaces/files';
import {createReceiptResolver} from './createReceiptResolver';
import {REQUEST_TIMEOUT_MS} from './timeouts';

export interface BackendClient {
  ratesSource: RatesSource;
  resolver: ReceiptResolver;
  usageReporter: UsageReporter;
}

interface BackendClientOptions {
  baseUrl: string;
  files: FileStorage;
}

const usdRatesSchema = ratesResponseSchema
  .extend({base: z.literal('USD')})
  .refine(({rates}) => Object.keys(rates).length > 0, 'rates is empty');

export const createBackendClient = ({
  baseUrl,
  files,
}: BackendClientOptions): BackendClient => {
  const http = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});
  return {
    ratesSource: {
      fetchRates: async () => {
        const {data} = await http.get<unknown>('/rates?base=USD');
        return usdRatesSchema.parse(data);
      },
    },
    resolver: createReceiptResolver(http, files),
    usageReporter: {
      sendCounts: async counts => {
        await http.post('/usage', usageReportSchema.parse({counts}));
      },
    },
  };
};
