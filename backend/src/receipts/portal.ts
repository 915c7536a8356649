import type {ReceiptLink} from '@domain/receipts/link';
import type {ResolvedReceipt} from '@domain/receipts/resolvedReceipt';

export interface PortalOptions {
  /** Replaces the portal's `https://host`, and may carry a path prefix. */
  baseUrl: string;
  timeoutMs: number;
}

export type PortalReceipt = Pick<ResolvedReceipt, 'shop' | 'total' | 'items'>;

/** A tax authority's receipt lookup. */
export interface Portal {
  /**
   * Returns null if the authority has no such receipt, and rejects with an
   * `UpstreamError` if it gives no usable reply.
   */
  fetchReceipt(
    link: ReceiptLink,
    options: PortalOptions,
  ): Promise<PortalReceipt | null>;
}
