import {PassThrough} from 'node:stream';
import {degrees} from 'pdf-lib';
import {MAX_PDF_BYTES} from '@api/protocol';
import {MONTENEGRO_LINK as LINK, SERBIA_LINK} from '../receiptLink/links';
import {
  addLinkAnnotation,
  createPdf,
  drawImageQr,
  drawManyShapes,
  drawText,
  drawVectorQr,
  requirePassword,
} from './support/createPdf';
import {getStatusAndCode, setUpBackend} from './support/setUpBackend';

const postPdf = ({server}, body) =>
  server.inject({
    method: 'POST',
    url: '/receipts/link',
    headers: {'content-type': 'application/pdf'},
    body,
  });

const createSmallPages = length =>
  Array.from({length}, () => page => page.setSize(50, 50));

const drawSeveralCodes = async page => {
  await drawImageQr('https://shop.example/loyalty')(page);
  await drawImageQr(SERBIA_LINK, {x: 220})(page);
  await drawImageQr(LINK, {x: 380})(page);
};

const drawRotatedPage = page => {
  page.setRotation(degrees(90));
  drawVectorQr(LINK)(page);
};

const drawOversizedPage = page => {
  page.setSize(14_000, 14_000);
  return drawImageQr(LINK, {size: 3000})(page);
};

describe('POST /receipts/link', () => {
  // A loaded test machine must not reach the timeout.
  const backend = setUpBackend({pdfTimeoutMs: 100_000});

  test.each([
    ['an annotation', [addLinkAnnotation(LINK)]],
    [
      'wrapped text',
      [drawText(`Verify: ${LINK.replace(/.{70}/g, '$&\n')}\nThank you`)],
    ],
    ['a small QR image', [drawImageQr(LINK, {size: 60})]],
    ['a small vector QR code', [drawVectorQr(LINK, {size: 60})]],
    ['one of several QR codes', [drawSeveralCodes]],
    ['a rotated page', [drawRotatedPage]],
    ['an oversized page', [drawOversizedPage]],
    ['the fifth page', [...createSmallPages(4), drawImageQr(LINK)]],
  ])('finds the link in %s', async (_, pages) => {
    const response = await postPdf(backend, await createPdf(...pages));
    expect(response.json()).toEqual({url: LINK.replace('+', '%2B')});
  });

  test.each([
    [
      'a link on the sixth page',
      () => createPdf(...createSmallPages(5), addLinkAnnotation(LINK)),
      [422, 'pdfHasNoLink'],
    ],
    [
      'an unsupported country',
      () => createPdf(drawImageQr(SERBIA_LINK)),
      [422, 'unsupportedCountry'],
    ],
    [
      'an encrypted file',
      () => createPdf(requirePassword),
      [422, 'pdfEncrypted'],
    ],
    [
      'a truncated file',
      async () => (await createPdf(drawText(LINK))).subarray(0, 200),
      [400, 'pdfMalformed'],
    ],
    ['another file type', () => Buffer.from('GIF89a'), [400, 'pdfMalformed']],
    ['an empty body', () => Buffer.alloc(0), [400, 'pdfMalformed']],
    [
      'more than 10 MB',
      () => Buffer.alloc(MAX_PDF_BYTES + 1),
      [413, 'bodyTooLarge'],
    ],
  ])('refuses %s', async (_, createBody, expected) => {
    expect(
      getStatusAndCode(await postPdf(backend, await createBody())),
    ).toEqual(expected);
  });
});

describe('with 16 uploads in progress', () => {
  const backend = setUpBackend();
  let finishUploads;

  beforeEach(async () => {
    await backend.server.ready();
    const streams = Array.from({length: 16}, () => new PassThrough());
    const responses = Promise.all(
      streams.map(stream => postPdf(backend, stream)),
    );
    finishUploads = () => {
      streams.forEach(stream => stream.end());
      return responses;
    };
    await new Promise(setImmediate);
  });
  afterEach(() => finishUploads());

  test('another upload is refused as busy', async () => {
    expect(getStatusAndCode(await postPdf(backend, 'text'))).toEqual([
      503,
      'pdfReaderBusy',
    ]);
  });

  test('an upload is read again once they finish', async () => {
    await finishUploads();
    expect(getStatusAndCode(await postPdf(backend, 'text'))).toEqual([
      400,
      'pdfMalformed',
    ]);
  });
});

describe.each([
  ['before the reader has started', 1],
  ['during rendering', 4000],
])('a timeout %s', (_, pdfTimeoutMs) => {
  const backend = setUpBackend({pdfTimeoutMs});

  test('refuses the PDF as too complex', async () => {
    const response = await postPdf(backend, await createPdf(drawManyShapes));
    expect(getStatusAndCode(response)).toEqual([422, 'pdfTooComplex']);
  });
});
