export const REQUEST_TIMEOUT_MS = 15_000;

const MIN_UPLOAD_BYTES_PER_MS = 200;

/** The timeout includes the upload, so it grows with `byteCount`. */
export const getUploadTimeoutMs = (byteCount: number): number =>
  REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS);
