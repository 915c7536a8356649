import {z} from 'zod';

export const MAX_PDF_BYTES = 10 * 1024 * 1024;

/** The backend's error codes. Released apps depend on them, so none is renamed. */
export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  unknownCurrency: 400,
  notReceipt: 400,
  pdfMalformed: 400,
  routeNotFound: 404,
  notReported: 404,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  unsupportedCountry: 422,
  pdfHasNoLink: 422,
  pdfEncrypted: 422,
  pdfTooComplex: 422,
  rateLimited: 429,
  internalError: 500,
  ratesUnavailable: 503,
  portalUnavailable: 503,
  pdfReaderBusy: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});

/** The reply of `POST /receipts/link`. */
export const pdfLinkResponseSchema = z.object({url: z.string()});

export type PdfLinkResponse = z.infer<typeof pdfLinkResponseSchema>;
