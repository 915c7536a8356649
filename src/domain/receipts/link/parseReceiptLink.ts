import {
  COUNTRY_LINK_FORMATS,
  SUPPORTED_COUNTRIES,
  type SupportedCountry,
} from './countries';
import type {ReceiptLinkFields} from './types';
import {findUnsupportedCountry} from './unsupportedCountries';

export interface ReceiptLink extends ReceiptLinkFields {
  country: SupportedCountry;
  currency: string;
  /** The tax authority's host, which is also the host of `officialUrl`. */
  host: string;
}

export type ReceiptLinkResult =
  | {status: 'supported'; link: ReceiptLink}
  | {status: 'unsupported'; country: string}
  | {status: 'notReceipt'};

export const MAX_LINK_LENGTH = 2048;

// User info is not accepted, so `good.example@other.example` has no host.
const URL_PATTERN = /^(?:https?:\/\/)?([a-z0-9.-]+)(?::\d+)?([/?#].*)$/is;

/** Classifies `text` as a whole, such as the content of a QR code. */
export const parseReceiptLink = (text: string): ReceiptLinkResult => {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_LINK_LENGTH) {
    return {status: 'notReceipt'};
  }
  const [, hostText = '', path = ''] = URL_PATTERN.exec(trimmedText) ?? [];
  const linkHost = hostText.toLowerCase();

  for (const country of SUPPORTED_COUNTRIES) {
    const {currency, host, aliasHosts, parsePath} =
      COUNTRY_LINK_FORMATS[country];
    const fields = [host, ...aliasHosts].includes(linkHost) && parsePath(path);
    if (fields) {
      return {status: 'supported', link: {...fields, country, currency, host}};
    }
  }

  const country = findUnsupportedCountry(trimmedText, linkHost);
  return country ? {status: 'unsupported', country} : {status: 'notReceipt'};
};

/** Returns the first supported result, else the first unsupported one. */
export const selectBestResult = (
  results: readonly ReceiptLinkResult[],
): ReceiptLinkResult =>
  results.find(({status}) => status === 'supported') ??
  results.find(({status}) => status === 'unsupported') ?? {
    status: 'notReceipt',
  };
