import {PATH_KEY} from '@actions/path';
import {RECEIPT_DIRECTORY} from '@actions/receipts/files';
import {REMINDER_STATE_KEY} from '@actions/reminders';
import {SETTINGS_KEY} from '@actions/settings';
import {USAGE_KEY} from '@actions/usage';
import {
  createBlobFileStorage,
  createMemoryBlobStore,
} from '../../dev/fakes/blobFileStorage';
import {createMemoryPreferences} from '../../dev/fakes/memoryPreferences';
import {openSqliteDatabase} from '../../dev/node/sqliteDatabase';
import {createTestRuntime} from './testRuntime';

export const PREFERENCE_KEYS = [
  SETTINGS_KEY,
  PATH_KEY,
  REMINDER_STATE_KEY,
  USAGE_KEY,
];

/** Returns a `createId` that repeats between runs, so that their rows compare equal. */
export const createIdSequence =
  (nextNumber = 1) =>
  () =>
    `00000000-0000-4000-8000-${String(nextNumber++).padStart(12, '0')}`;

/** Copies all that the app stores. Files are in base64. */
export const captureSnapshot = async ({database, services}) => {
  const preferences = {};
  for (const key of PREFERENCE_KEYS) {
    preferences[key] = await services.preferences.getItem(key);
  }
  const files = {};
  for (const path of await services.files.listFiles(RECEIPT_DIRECTORY)) {
    files[path] = await services.files.readFile(path, 'base64');
  }
  return {
    now: services.getNow(),
    databaseBytes: database.serialize(),
    preferences,
    files,
  };
};

/** Opens the app on a copy of `snapshot`, at the time of its capture. */
export const openSnapshot = async (snapshot, overrides = {}) => {
  const database = openSqliteDatabase(snapshot.databaseBytes);
  const preferences = createMemoryPreferences();
  for (const [key, value] of Object.entries(snapshot.preferences)) {
    await preferences.setItem(key, value);
  }
  const files = createBlobFileStorage(createMemoryBlobStore());
  for (const [path, data] of Object.entries(snapshot.files)) {
    await files.writeFile(path, data, 'base64');
  }
  return createTestRuntime({
    now: snapshot.now,
    openDatabase: async () => database,
    createId: createIdSequence(1_000_000),
    preferences,
    files,
    ...overrides,
  });
};
