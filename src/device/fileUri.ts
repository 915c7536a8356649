const FILE_SCHEME = 'file://';

/** Accepts an absolute path or a URI, as libraries differ between platforms. */
export const toFileUri = (location: string): string =>
  location.startsWith('/')
    ? FILE_SCHEME + location.split('/').map(encodeURIComponent).join('/')
    : location;

/**
 * react-native-fs strips `file://` without percent-decoding. A `content://`
 * URI is returned unchanged.
 */
export const fromFileUri = (uri: string): string =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
