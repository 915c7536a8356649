/** The only link that other apps may open. */
export const SCAN_LINK = 'app://scan';

export const isScanLink = (url: string): boolean =>
  url.replace(/\/?(\?.*)?$/, '').toLowerCase() === SCAN_LINK;
