import {isAxiosError, type AxiosInstance} from 'axios';
import {parseReceiptLink} from '@domain/receipts/link';
import {resolvedReceiptSchema} from '@domain/receipts/resolvedReceipt';
import type {
  FileLinkResult,
  ReceiptResolver,
  ResolveResult,
} from '@interfaces/backendApi';
import type {FileStorage} from '@interfaces/files';
import {
  errorResponseSchema,
  MAX_PDF_BYTES,
  pdfLinkResponseSchema,
  STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from './protocol';
import {getUploadTimeoutMs} from './timeouts';

// Hermes, browsers and Node all provide `atob`; React Native's types omit it.
declare const atob: (base64: string) => string;

const RESOLVE_RESULT_BY_CODE: Partial<Record<ErrorCode, ResolveResult>> = {
  notReceipt: {status: 'notReceipt'},
  notReported: {status: 'notReported'},
};

const FILE_RESULT_BY_CODE: Partial<Record<ErrorCode, FileLinkResult>> = {
  pdfHasNoLink: {status: 'noLink'},
  unsupportedCountry: {status: 'unsupported'},
  bodyTooLarge: {status: 'tooLarge'},
  pdfEncrypted: {status: 'encrypted'},
  pdfMalformed: {status: 'malformed'},
  pdfTooComplex: {status: 'tooComplex'},
};

const UNAVAILABLE = {status: 'unavailable'} as const;

const getResponse = (error: unknown) =>
  isAxiosError<unknown>(error) ? error.response : undefined;

// A 400 or 404 from a proxy or captive portal has no code and stays retryable.
const mapErrorCode = <Result>(
  error: unknown,
  resultByCode: Partial<Record<ErrorCode, Result>>,
) => {
  const body = errorResponseSchema.safeParse(getResponse(error)?.data).data;
  return (body && resultByCode[body.code]) ?? UNAVAILABLE;
};

// An ArrayBuffer is the one binary body that axios sends unchanged through
// React Native's XMLHttpRequest, a browser's and Node's http module.
const decodeBase64 = (base64: string): ArrayBuffer => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes.buffer;
};

const extractFileLink = async (
  http: AxiosInstance,
  files: FileStorage,
  path: string,
  mimeType: string,
): Promise<FileLinkResult> => {
  try {
    const byteCount = await files.getSize(path);
    if (!byteCount) {
      return {status: 'malformed'};
    }
    if (byteCount > MAX_PDF_BYTES) {
      return {status: 'tooLarge'};
    }
    const body = decodeBase64(await files.readFile(path, 'base64'));
    const {data} = await http.post<unknown>('/receipts/link', body, {
      headers: {'Content-Type': mimeType},
      timeout: getUploadTimeoutMs(byteCount),
    });
    const {url} = pdfLinkResponseSchema.parse(data);
    return parseReceiptLink(url).status === 'supported'
      ? {status: 'found', url}
      : UNAVAILABLE;
  } catch (error) {
    return mapErrorCode(error, FILE_RESULT_BY_CODE);
  }
};

export const createReceiptResolver = (
  http: AxiosInstance,
  files: FileStorage,
): ReceiptResolver => ({
  resolveReceipt: async request => {
    try {
      const {data} = await http.post<unknown>('/receipts/resolve', request);
      return {status: 'resolved', receipt: resolvedReceiptSchema.parse(data)};
    } catch (error) {
      if (
        getResponse(error)?.status === STATUS_BY_ERROR_CODE.unsupportedCountry
      ) {
        return {status: 'unsupported'};
      }
      return mapErrorCode(error, RESOLVE_RESULT_BY_CODE);
    }
  },

  extractPdfLink: path => extractFileLink(http, files, path, 'application/pdf'),
  extractPhotoLink: path => extractFileLink(http, files, path, 'image/jpeg'),
});
