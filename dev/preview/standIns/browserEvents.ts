import type {EntryEvent, SystemEvents} from '@interfaces/events';
import {usePreviewState} from '../previewState';

const ENTRY_CHANNEL_NAME = 'entry';

/** Sends `event` to the app, from any window of the preview. */
export const sendEntryEvent = (event: EntryEvent): void => {
  const channel = new BroadcastChannel(ENTRY_CHANNEL_NAME);
  channel.postMessage(event);
  channel.close();
};

// As on a phone, events wait until the app listens.
const bufferedEvents: EntryEvent[] = [];
const bufferEvent = (event: EntryEvent) => {
  bufferedEvents.push(event);
};
let entryListener = bufferEvent;
new BroadcastChannel(ENTRY_CHANNEL_NAME).onmessage = ({data}) =>
  entryListener(data);

export const browserEvents: SystemEvents = {
  onEntry: listener => {
    entryListener = listener;
    bufferedEvents.splice(0).forEach(event => listener(event));
    return () => {
      entryListener = bufferEvent;
    };
  },

  // On a phone, these conditions change while the user is in another app.
  onForeground: listener =>
    usePreviewState.subscribe((state, previous) => {
      const keys = [
        'clockOffsetMs',
        'clipboardText',
        'isCameraDenied',
        'areNotificationsDenied',
      ] as const;
      if (keys.some(key => state[key] !== previous[key])) {
        listener();
      }
    }),

  onReconnect: listener =>
    usePreviewState.subscribe((state, previous) => {
      if (previous.isOffline && !state.isOffline) {
        listener();
      }
    }),
};
