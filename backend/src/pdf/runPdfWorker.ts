import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import type {ReceiptLinkResult} from '@domain/receipts/link';
import {ApiError} from '../errors';
import type {WorkerReply} from './worker';

const MAX_HEAP_MB = 256;

const waitForReply = async (
  worker: Worker,
  timeoutMs: number,
): Promise<WorkerReply> => {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [reply] = await once(worker, 'message', {signal});
    return reply;
  } catch (error) {
    if (signal.aborted) {
      throw new ApiError(
        'pdfTooComplex',
        `Reading the PDF took more than ${timeoutMs} ms.`,
      );
    }
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new ApiError(
        'pdfTooComplex',
        `Reading the PDF needs more than ${MAX_HEAP_MB} MB of heap.`,
      );
    }
    throw error;
  }
};

/** Each PDF gets a new thread, so none of its content outlives the request. */
export const runPdfWorker = async (
  pdfBytes: Uint8Array,
  timeoutMs: number,
): Promise<ReceiptLinkResult> => {
  const worker = new Worker(require.resolve('./worker'), {
    // A worker thread does not inherit the main thread's TypeScript loader.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MB},
    workerData: pdfBytes,
  });
  try {
    const reply = await waitForReply(worker, timeoutMs);
    if (reply.status === 'encrypted') {
      throw new ApiError('pdfEncrypted', 'The PDF requires a password.');
    }
    if (reply.status === 'malformed') {
      throw new ApiError('pdfMalformed', 'The PDF is damaged or truncated.');
    }
    return reply;
  } finally {
    await worker.terminate();
  }
};
