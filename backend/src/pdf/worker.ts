import {parentPort, workerData} from 'node:worker_threads';
import type {ReceiptLinkResult} from '@domain/receipts/link';
import {findPdfLink} from './findPdfLink';

export type WorkerReply =
  ReceiptLinkResult | {status: 'encrypted'} | {status: 'malformed'};

const createReply = async (pdfBytes: Uint8Array): Promise<WorkerReply> => {
  try {
    return await findPdfLink(pdfBytes);
  } catch (error) {
    // PDF.js exports only some of its exception classes.
    switch ((error as Error).name) {
      case 'PasswordException':
        return {status: 'encrypted'};
      case 'InvalidPDFException':
      case 'UnknownErrorException':
        return {status: 'malformed'};
      default:
        throw error;
    }
  }
};

createReply(workerData).then(reply => parentPort?.postMessage(reply));
