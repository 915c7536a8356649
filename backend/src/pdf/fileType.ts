const PDF_HEADER_SEARCH_BYTES = 1024;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e47)/;

export const isPdf = (bytes: Buffer): boolean =>
  bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');

export const isImage = (bytes: Uint8Array): boolean =>
  JPEG_OR_PNG_SIGNATURE.test(Buffer.from(bytes.subarray(0, 4)).toString('hex'));
