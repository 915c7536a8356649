import type {FileStorage} from '@interfaces/files';

// Hermes implements `atob` and `btoa` natively, whereas the file library converts
// UTF-8 in JavaScript. React Native's typings omit them.
declare const atob: (base64: string) => string;
declare const btoa: (bytes: string) => string;

/** Returns a string with one character for each byte. */
export const readBytes = async (
  files: FileStorage,
  path: string,
  byteOffset: number,
  byteCount: number,
): Promise<string> =>
  atob(await files.readRange(path, byteOffset, byteCount, 'base64'));

export const appendBytes = (
  files: FileStorage,
  path: string,
  bytes: string,
): Promise<void> => files.appendFile(path, btoa(bytes), 'base64');

export const isBase64 = (text: string): boolean => {
  try {
    atob(text);
    return true;
  } catch {
    return false;
  }
};
