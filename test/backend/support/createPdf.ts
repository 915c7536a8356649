import {PDFDocument, PDFHexString, PDFName, PDFString} from 'pdf-lib';
import QRCode from 'qrcode';

/** Creates a PDF with one A4 page for each of the `drawPage` callbacks. */
export const createPdf = async (...drawPageCallbacks) => {
  const document = await PDFDocument.create();
  for (const drawPage of drawPageCallbacks) {
    await drawPage(document.addPage());
  }
  return Buffer.from(await document.save());
};

export const drawText = text => page =>
  page.drawText(text, {x: 40, y: 780, size: 9, lineHeight: 12});

export const addLinkAnnotation = url => page => {
  const {context} = page.doc;
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [40, 700, 200, 720],
    A: {S: 'URI', URI: PDFString.of(url)},
  });
  page.node.addAnnot(context.register(annotation));
};

export const drawImageQr =
  (text, {x = 60, size = 120} = {}) =>
  async page => {
    const image = await page.doc.embedPng(await QRCode.toDataURL(text));
    page.drawImage(image, {x, y: 300, width: size, height: size});
  };

export const drawVectorQr =
  (text, {size = 120} = {}) =>
  page => {
    const {modules} = QRCode.create(text);
    const moduleSize = size / modules.size;
    modules.data.forEach((isDark, index) => {
      if (isDark) {
        page.drawRectangle({
          x: 60 + (index % modules.size) * moduleSize,
          y: 500 - Math.floor(index / modules.size) * moduleSize,
          width: moduleSize,
          height: moduleSize,
        });
      }
    });
  };

/** Adds an encryption dictionary that the empty password does not satisfy. */
export const requirePassword = page => {
  const {context} = page.doc;
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -44,
    O: hash,
    U: hash,
  });
};

/** Rasterizing these shapes blocks in one native call for a minute or more. */
export const drawManyShapes = page => {
  const {context} = page.doc;
  const operators = '0.5 g 0 0 m 590 20 l 300 830 l f\n'.repeat(200_000);
  page.node.set(
    PDFName.of('Contents'),
    context.register(context.flateStream(operators)),
  );
};
