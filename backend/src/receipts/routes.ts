import type {FastifyPluginAsync} from 'fastify';
import {z} from 'zod';
import {findReceiptLink, type ReceiptLink} from '@domain/receipts/link';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';
import type {Config} from '../config';
import {ApiError, parseRequest} from '../errors';
import {UpstreamError} from '../upstream';
import {PORTALS} from './countries';
import {requireSupportedLink} from './requireSupportedLink';

// The request's `country` is not read: the link's host determines it.
const linkTextSchema = z.union(
  [
    z.object({qrText: z.string()}).transform(({qrText}) => qrText),
    z.object({url: z.string()}).transform(({url}) => url),
  ],
  'The body must be a JSON object with the string qrText or url.',
);

interface ReceiptRouteOptions {
  config: Config;
  timeoutMs: number;
}

export const registerReceiptRoutes: FastifyPluginAsync<
  ReceiptRouteOptions
> = async (server, {config, timeoutMs}) => {
  const fetchReceipt = async (link: ReceiptLink) => {
    const baseUrl = config[`PORTAL_${link.country}_URL`];
    try {
      return await PORTALS[link.country].fetchReceipt(link, {
        baseUrl,
        timeoutMs,
      });
    } catch (error) {
      if (error instanceof UpstreamError) {
        throw new ApiError(
          'portalUnavailable',
          `The ${link.country} portal failed: ${error.message}.`,
        );
      }
      throw error;
    }
  };

  server.post(
    '/receipts/resolve',
    async (request): Promise<ResolvedReceipt> => {
      const text = parseRequest(linkTextSchema, request.body);
      const link = requireSupportedLink(findReceiptLink(text), 'notReceipt');
      const receipt = await fetchReceipt(link);
      if (!receipt) {
        throw new ApiError(
          'notReported',
          'The tax authority has no record of this receipt yet.',
        );
      }
      const {dateTime, currency, officialUrl} = link;
      return {...receipt, dateTime, currency, officialUrl};
    },
  );
};
