import {Settings} from 'react-native';
import type {EntrySource} from './entrySource';
import {SCAN_LINK} from './scanLink';

// ScanRequest.swift writes epoch milliseconds to this UserDefaults key.
const REQUESTED_AT_KEY = 'scanRequestedAt';
// An older request belongs to a launch that the user abandoned.
const MAX_REQUEST_AGE_MS = 60_000;

/** iOS only: Siri, the Action button and Control Center. */
export const watchScanIntent: EntrySource = emitUrl => {
  const consumeRequest = () => {
    const requestedAt: number | undefined = Settings.get(REQUESTED_AT_KEY);
    if (!requestedAt) {
      return;
    }
    Settings.set({[REQUESTED_AT_KEY]: 0});
    if (Date.now() - requestedAt <= MAX_REQUEST_AGE_MS) {
      emitUrl(SCAN_LINK);
    }
  };

  Settings.watchKeys(REQUESTED_AT_KEY, consumeRequest);
  return {readLaunch: async () => consumeRequest()};
};
