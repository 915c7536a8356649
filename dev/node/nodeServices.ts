import {randomUUID} from 'node:crypto';
import type {Database} from '@interfaces/database';
import type {CoreServices} from '@interfaces/services';
import {
  createBlobFileStorage,
  createMemoryBlobStore,
} from '../fakes/blobFileStorage';
import {createMemoryNotifier} from '../fakes/memoryNotifier';
import {createMemoryPreferences} from '../fakes/memoryPreferences';
import {openSqliteDatabase} from './sqliteDatabase';

const rejectAsOffline = () => Promise.reject(new Error('Network is offline'));

/** Creates offline services on an in-memory database. */
export const createNodeServices = (
  overrides: Partial<CoreServices> & Pick<CoreServices, 'getNow'>,
): CoreServices => {
  let database: Database | undefined;
  return {
    openDatabase: async () => (database ??= openSqliteDatabase()),
    createId: randomUUID,
    decimalMark: '.',
    preferences: createMemoryPreferences(),
    notifier: createMemoryNotifier(overrides.getNow),
    files: createBlobFileStorage(createMemoryBlobStore()),
    ratesSource: {fetchRates: rejectAsOffline},
    resolver: {
      resolveReceipt: async () => ({status: 'unavailable'}),
      extractPhotoLink: async () => ({status: 'unavailable'}),
      extractPdfLink: async () => ({status: 'unavailable'}),
    },
    usageReporter: {sendCounts: rejectAsOffline},
    ...overrides,
  };
};
