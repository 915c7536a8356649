import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import type {Config} from './config';
import {ApiError, sendError} from './errors';
import {registerPdfRoutes} from './pdf/routes';
import {registerRatesRoutes} from './rates/routes';
import {registerReceiptRoutes} from './receipts/routes';
import {registerUsageRoutes} from './usage/routes';

const MAX_JSON_BODY_BYTES = 16 * 1024;
const UPLOAD_TIMEOUT_MS = 70_000;

interface ServerOptions {
  config: Config;
  logger?: FastifyServerOptions['logger'];
  getNowMs?: () => number;
  portalTimeoutMs?: number;
  pdfTimeoutMs?: number;
}

export const createServer = async ({
  config,
  logger = true,
  getNowMs = Date.now,
  portalTimeoutMs = 13_000,
  pdfTimeoutMs = 10_000,
}: ServerOptions): Promise<FastifyInstance> => {
  const server = Fastify({
    logger,
    // Fastify's request log includes the caller's address.
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(async () => {
    throw new ApiError('routeNotFound', 'No route has this method and path.');
  });

  await server.register(helmet);
  // The API has no cookies or credentials, so any origin may call it.
  await server.register(cors, {methods: ['GET', 'POST'], maxAge: 7200});
  await server.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {max, after}) =>
      new ApiError(
        'rateLimited',
        `More than ${max} requests per minute; retry in ${after}.`,
      ),
  });

  server.get('/health', {config: {rateLimit: false}}, async () => ({
    status: 'ok',
  }));
  server.register(registerRatesRoutes, {
    feedUrl: config.RATES_FEED_URL,
    getNowMs,
  });
  server.register(registerReceiptRoutes, {config, timeoutMs: portalTimeoutMs});
  server.register(registerPdfRoutes, {timeoutMs: pdfTimeoutMs});
  server.register(registerUsageRoutes);
  return server;
};
