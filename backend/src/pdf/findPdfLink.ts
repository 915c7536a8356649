import {dirname} from 'node:path';
import type {PDFPageProxy} from 'pdfjs-dist';
import {
  findReceiptLink,
  selectBestResult,
  type ReceiptLinkResult,
} from '@domain/receipts/link';
import {readPageQrCodes} from './readQrCodes';

const MAX_PAGE_COUNT = 5;
// An A4 page scanned at 600 dpi has 35 million pixels.
const MAX_IMAGE_PIXELS = 40_000_000;
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

const loadPages = async (pdfBytes: Uint8Array): Promise<PDFPageProxy[]> => {
  const {getDocument, VerbosityLevel} =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({
    data: pdfBytes,
    maxImageSize: MAX_IMAGE_PIXELS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    // Warnings would write parts of the document to the log.
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const length = Math.min(document.numPages, MAX_PAGE_COUNT);
  return Promise.all(
    Array.from({length}, (_, index) => document.getPage(index + 1)),
  );
};

const readAnnotationUrls = async (page: PDFPageProxy): Promise<string[]> => {
  const annotations: {unsafeUrl?: string}[] = await page.getAnnotations();
  return annotations.flatMap(({unsafeUrl}) => unsafeUrl ?? []);
};

const readText = async (page: PDFPageProxy): Promise<string[]> => {
  const {items} = await page.getTextContent();
  const fragments = items
    .filter(item => 'str' in item)
    .map(({str, hasEOL}) => (hasEOL ? `${str}\n` : str));
  return [fragments.join('')];
};

/** Tries the cheapest source first and stops at the first supported link. */
export const findPdfLink = async (
  pdfBytes: Uint8Array,
): Promise<ReceiptLinkResult> => {
  const pages = await loadPages(pdfBytes);
  let result: ReceiptLinkResult = {status: 'notReceipt'};
  for (const readCandidates of [
    readAnnotationUrls,
    readText,
    readPageQrCodes,
  ]) {
    for (const page of pages) {
      const candidates = await readCandidates(page);
      result = selectBestResult([result, ...candidates.map(findReceiptLink)]);
      if (result.status === 'supported') {
        return result;
      }
    }
  }
  return result;
};
