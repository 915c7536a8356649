import {readFileSync} from 'node:fs';
import {createCanvas} from '@napi-rs/canvas';
import type {PDFPageProxy} from 'pdfjs-dist';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const MAX_SCALE = 4;
const MAX_CANVAS_PIXELS = 5_000_000;
const MAX_CANVAS_SIDE = 16_000;

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: {wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer},
});

const getRenderScale = (page: PDFPageProxy): number => {
  const {width, height} = page.getViewport({scale: 1});
  return Math.min(
    MAX_SCALE,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
};

/** `image` is a JPEG or PNG file, or pixels. A damaged file gives no text. */
export const readImageQrCodes = async (
  image: Parameters<typeof readBarcodes>[0],
): Promise<string[]> => {
  const barcodes = await readBarcodes(image, {formats: ['QRCode']});
  return barcodes.map(({text}) => text);
};

/** Renders `page`, so that image and vector QR codes are read alike. */
export const readPageQrCodes = async (
  page: PDFPageProxy,
): Promise<string[]> => {
  const viewport = page.getViewport({scale: getRenderScale(page)});
  const width = Math.ceil(viewport.width);
  const height = Math.ceil(viewport.height);
  const canvas = createCanvas(width, height);
  // PDF.js renders on this canvas in Node, but its types name only the DOM's.
  await page.render({canvas: canvas as never, viewport}).promise;
  const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
  page.cleanup();
  return readImageQrCodes({
    data: data as Uint8ClampedArray<ArrayBuffer>,
    width,
    height,
    colorSpace: 'srgb',
  });
};
