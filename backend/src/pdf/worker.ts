import {parentPort, workerData} from 'node:worker_threads';
import {
  findReceiptLink,
  selectBestResult,
  type ReceiptLinkResult,
} from '@domain/receipts/link';
import {isImage} from './fileType';
import {findPdfLink} from './findPdfLink';
import {readImageQrCodes} from './readQrCodes';

export type WorkerReply =
  ReceiptLinkResult | {status: 'encrypted'} | {status: 'malformed'};

const findImageLink = async (imageBytes: Uint8Array) =>
  selectBestResult((await readImageQrCodes(imageBytes)).map(findReceiptLink));

const createReply = async (fileBytes: Uint8Array): Promise<WorkerReply> => {
  const findLink = isImage(fileBytes) ? findImageLink : findPdfLink;
  try {
    return await findLink(fileBytes);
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
