export {
  COUNTRY_LINK_FORMATS,
  SUPPORTED_COUNTRIES,
  type SupportedCountry,
} from './countries';
export {findReceiptLink} from './findReceiptLink';
export {
  parseReceiptLink,
  selectBestResult,
  type ReceiptLink,
  type ReceiptLinkResult,
} from './parseReceiptLink';
