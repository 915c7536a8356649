import {finished} from 'node:stream';
import {Semaphore, withTimeout} from 'async-mutex';
import type {FastifyPluginAsync} from 'fastify';
import {MAX_PDF_BYTES, type PdfLinkResponse} from '@api/protocol';
import {ApiError} from '../errors';
import {requireSupportedLink} from '../receipts/requireSupportedLink';
import {isImage, isPdf} from './fileType';
import {runPdfReader} from './runPdfReader';

const MAX_READER_COUNT = 2;
const MAX_REQUEST_COUNT = 16;
// With the read timeout, this stays below the app's request timeout.
const QUEUE_TIMEOUT_MS = 4000;

export const registerPdfRoutes: FastifyPluginAsync<{
  timeoutMs: number;
}> = async (server, {timeoutMs}) => {
  const busyError = new ApiError('pdfReaderBusy', 'All PDF readers are busy.');
  const readerSemaphore = withTimeout(
    new Semaphore(MAX_READER_COUNT),
    QUEUE_TIMEOUT_MS,
    busyError,
  );
  let requestCount = 0;

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    ['application/pdf', 'image/jpeg', 'image/png'],
    {parseAs: 'buffer'},
    (_request, body, done) => done(null, body),
  );

  // Runs before the body is buffered, which bounds the memory held by uploads.
  server.addHook('preParsing', async (_request, reply) => {
    if (requestCount >= MAX_REQUEST_COUNT) {
      throw busyError;
    }
    requestCount++;
    finished(reply.raw, () => requestCount--);
  });

  server.post(
    '/receipts/link',
    {bodyLimit: MAX_PDF_BYTES},
    async ({body}): Promise<PdfLinkResponse> => {
      if (!Buffer.isBuffer(body) || !(isPdf(body) || isImage(body))) {
        throw new ApiError(
          'pdfMalformed',
          'The body has no PDF, JPEG or PNG header.',
        );
      }
      const result = await readerSemaphore.runExclusive(() =>
        runPdfReader(body, timeoutMs),
      );
      return {url: requireSupportedLink(result, 'pdfHasNoLink').officialUrl};
    },
  );
};
