import type {EntryEvent} from '@interfaces/events';
import type {RootStackParams} from '@interfaces/routes';

export type EntryRequest = EntryEvent | {type: 'clipboard'; text: string};

export type EntryRoute = {
  [Name in keyof RootStackParams]: {name: Name; params?: RootStackParams[Name]};
}[keyof RootStackParams];

const APP_URL_PATTERN = /^app:\/\/([a-z-]+)(?:\/([\w-]+))?\/?(?:\?(.*))?$/i;

const getLinkPreviewRoute = (text: string): EntryRoute => ({
  name: 'ReceiptPreview',
  params: {source: 'link', text, isExternal: true},
});

const readReceiptLink = (query: string) => {
  const value = /(?:^|&)url=(.+)/.exec(query)?.[1] ?? '';
  // An unencoded link has `&` in it, and so takes up the rest of the query.
  if (value.includes('://')) {
    return value;
  }
  try {
    return decodeURIComponent(value.split('&')[0]!);
  } catch {
    return '';
  }
};

const getUrlRoute = (url: string): EntryRoute | null => {
  const [, host = '', id, query = ''] = APP_URL_PATTERN.exec(url) ?? [];
  switch (host.toLowerCase()) {
    case 'scan': {
      const receiptLink = readReceiptLink(query);
      return receiptLink ? getLinkPreviewRoute(receiptLink) : {name: 'Scanner'};
    }
    case 'check-in':
      return {name: 'CheckIn'};
    case 'streak':
      return {name: 'StreakDetail'};
    case 'receipt':
      return id ? {name: 'ReceiptDetail', params: {receiptId: id}} : null;
    case 'account':
      return id ? {name: 'UpdateBalance', params: {accountId: id}} : null;
    default:
      return null;
  }
};

/** Maps every entry point to a screen. None of these screens writes without a tap. */
export const getEntryRoute = (request: EntryRequest): EntryRoute | null => {
  switch (request.type) {
    case 'url':
      return getUrlRoute(request.url);
    case 'clipboard':
      return getLinkPreviewRoute(request.text);
    case 'pdf':
      return {
        name: 'ReceiptPreview',
        params: {source: 'pdf', uri: request.uri, isExternal: true},
      };
  }
};
