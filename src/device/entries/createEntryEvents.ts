import {Platform} from 'react-native';
import type {EntryEvent, SystemEvents} from '@interfaces/events';
import {watchLinks} from './links';
import {watchNotificationTaps} from './notificationTaps';
import {watchQuickActions} from './quickActions';
import {watchScanIntent} from './scanIntent';
import {cacheSharedPdf, isSharedFileUri} from './sharedPdf';

// One request can arrive twice: the iOS intent through Linking and Settings,
// an Android link as an event and as the launch URL.
const DEDUPLICATION_WINDOW_MS = 2000;

export interface EntryEvents extends Pick<SystemEvents, 'onEntry'> {
  /**
   * Call whenever the root view mounts. Android keeps the JavaScript runtime
   * between activities, and each activity has its own launch intent.
   */
  readLaunch(): Promise<void>;
}

const toEntryEvent = async (url: string): Promise<EntryEvent> => {
  if (!isSharedFileUri(url)) {
    return {type: 'url', url};
  }
  // An unreadable URI is passed on, so that the import shows the error.
  return {type: 'pdf', uri: await cacheSharedPdf(url).catch(() => url)};
};

/** Merges all entry points, and buffers events while there is no listener. */
export const createEntryEvents = (): EntryEvents => {
  const listeners = new Set<(event: EntryEvent) => void>();
  const bufferedEvents: EntryEvent[] = [];
  let previousRequest = {url: '', time: 0};

  const emitUrl = async (url: string) => {
    const time = Date.now();
    const isDuplicate =
      url === previousRequest.url &&
      Math.abs(time - previousRequest.time) < DEDUPLICATION_WINDOW_MS;
    if (isDuplicate) {
      return;
    }
    previousRequest = {url, time};

    const event = await toEntryEvent(url);
    if (listeners.size === 0) {
      bufferedEvents.push(event);
    }
    [...listeners].forEach(listener => listener(event));
  };

  const sources = [
    watchLinks(emitUrl),
    watchQuickActions(emitUrl),
    watchNotificationTaps(emitUrl),
    ...(Platform.OS === 'ios' ? [watchScanIntent(emitUrl)] : []),
  ];

  return {
    readLaunch: async () => {
      await Promise.all(sources.map(source => source.readLaunch()));
    },
    onEntry: listener => {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
