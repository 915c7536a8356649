import {
  MAX_LINK_LENGTH,
  parseReceiptLink,
  selectBestResult,
  type ReceiptLinkResult,
} from './parseReceiptLink';

const MAX_SEARCH_LENGTH = 100_000;
const MAX_URL_COUNT = 200;
const MAX_LINES_PER_URL = 16;

const URL_START_PATTERN = /https?:/gi;
const URL_CHARACTERS_PATTERN = /^[\w\n%&+./:;=?#@~-]+/;
// Includes indentation and the `>` markers of a quoted email.
const LINE_BREAK_PATTERN = /[ \t]{0,80}\r?\n[ \t>]*/g;
const SPACE_BEFORE_OFFSET_PATTERN = /(T\d\d:\d\d:\d\d) (?=\d\d:\d\d)/g;
const TRAILING_PUNCTUATION_PATTERN = /[.:;?_~-]{1,10}$/;
const TRAILING_AMOUNT_PATTERN = /\d\.\d{1,2}$/;

/** Parses the URL that starts `text` and may continue on the next lines. */
const parseWrappedUrl = (text: string): ReceiptLinkResult => {
  const [urlText = ''] = URL_CHARACTERS_PATTERN.exec(text) ?? [];
  const lines = urlText.split('\n', MAX_LINES_PER_URL);
  const candidates = lines.map((_, index) =>
    lines
      .slice(0, index + 1)
      .join('')
      .replace(TRAILING_PUNCTUATION_PATTERN, ''),
  );
  // A link that wraps inside its total is already valid without its last line,
  // so the longest candidate that ends in an amount takes precedence.
  const preferredCandidates = candidates
    .filter(candidate => TRAILING_AMOUNT_PATTERN.test(candidate))
    .reverse();
  return selectBestResult(
    [...preferredCandidates, ...candidates].map(parseReceiptLink),
  );
};

/** Like `parseReceiptLink`, but the link may be anywhere inside `text`. */
export const findReceiptLink = (text: string): ReceiptLinkResult => {
  const searchText = text
    .slice(0, MAX_SEARCH_LENGTH)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(SPACE_BEFORE_OFFSET_PATTERN, '$1+');
  const urlResults = [...searchText.matchAll(URL_START_PATTERN)]
    .slice(0, MAX_URL_COUNT)
    .map(({index}) =>
      parseWrappedUrl(searchText.slice(index, index + MAX_LINK_LENGTH)),
    );
  return selectBestResult([...urlResults, parseReceiptLink(searchText)]);
};
