import {unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {files} from '../files';
import {fromFileUri} from '../fileUri';
import {createId} from '../ids';

// On Android a `file://` URI from another app could name this app's own files.
export const isSharedFileUri = (url: string): boolean =>
  url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://');

/**
 * Copies a shared PDF to the cache and returns the URI of the copy. Android
 * revokes `uri` with the activity; iOS would keep the original indefinitely.
 */
export const cacheSharedPdf = async (uri: string): Promise<string> => {
  const path = `cache/incoming/${createId()}.pdf`;
  await files.importFile(uri, path);
  if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) {
    await unlink(fromFileUri(uri));
  }
  return files.getUri(path);
};
