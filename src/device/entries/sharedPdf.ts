import {unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {fromFileUri} from '../fileUri';
import {cacheIncomingFile} from '../incomingFiles';

// On Android a `file://` URI from another app could name this app's own files.
export const isSharedFileUri = (url: string): boolean =>
  url.startsWith(Platform.OS === 'ios' ? 'file://' : 'content://');

/** Returns the URI of a cached copy. iOS would keep the original indefinitely. */
export const cacheSharedPdf = async (uri: string): Promise<string> => {
  const cachedUri = await cacheIncomingFile(uri);
  if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) {
    await unlink(fromFileUri(uri));
  }
  return cachedUri;
};
