/** What a receipt's QR code states without any lookup. */
export interface ReceiptLinkFields {
  /** Upper-cased. With the country, it identifies a receipt. */
  fiscalId: string;
  /** The seller's tax id. */
  taxId: string;
  /** The seller's local time with its offset: `2026-07-11T15:51:04+02:00`. */
  dateTime: string;
  /** In major units; negative on a return. */
  total: number;
  /** Rebuilt from validated fields, so it is always on the authority's host. */
  officialUrl: string;
}

export interface CountryLinkFormat {
  currency: string;
  /** The tax authority's current host. */
  host: string;
  /** Other hosts that tills print. They only select the country. */
  aliasHosts: readonly string[];
  /** `path` is everything after the host. Returns null if it is invalid. */
  parsePath(path: string): ReceiptLinkFields | null;
}
