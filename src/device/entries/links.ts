import {Linking} from 'react-native';
import type {EntrySource} from './entrySource';
import {isScanLink} from './scanLink';
import {isSharedFileUri} from './sharedPdf';

export const watchLinks: EntrySource = emitUrl => {
  const handleUrl = (url?: string | null) => {
    if (url && (isScanLink(url) || isSharedFileUri(url))) {
      emitUrl(url);
    }
  };

  Linking.addEventListener('url', ({url}) => handleUrl(url));
  return {readLaunch: async () => handleUrl(await Linking.getInitialURL())};
};
