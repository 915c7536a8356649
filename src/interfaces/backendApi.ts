import type {RatesResponse} from '@domain/money/ratesResponse';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';

export interface RatesSource {
  /** Returns rates per US dollar. Rejects on any failure. */
  fetchRates(): Promise<RatesResponse>;
}

export type ResolveRequest = {country: string; qrText: string} | {url: string};

/** `unavailable` covers offline, timeout, rate limit and malformed replies. */
export type ResolveResult =
  | {status: 'resolved'; receipt: ResolvedReceipt}
  | {status: 'notReceipt' | 'notReported' | 'unsupported' | 'unavailable'};

export type FileLinkResult =
  | {status: 'found'; url: string}
  | {
      status:
        | 'noLink'
        | 'unsupported'
        | 'tooLarge'
        | 'encrypted'
        | 'malformed'
        | 'tooComplex'
        | 'unavailable';
    };

/** Failures are reported through `status`; no method rejects. */
export interface ReceiptResolver {
  resolveReceipt(request: ResolveRequest): Promise<ResolveResult>;
  /** `pdfPath` is a `FileStorage` path. */
  extractPdfLink(pdfPath: string): Promise<FileLinkResult>;
  extractPhotoLink(imagePath: string): Promise<FileLinkResult>;
}

export interface UsageReporter {
  /** Rejects on any failure. */
  sendCounts(counts: Record<string, number>): Promise<void>;
}
