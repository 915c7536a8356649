import {SCHEMA_VERSION} from '@db/creation/migrations';
import {pathProgressSchema} from '@domain/habit/pathProgress';
import {parseSettings} from '@domain/settings/settings';
import {REMINDER_STATE_KEY} from '../reminders';
import type {Runtime} from '../runtime';
import {USAGE_KEY} from '../usage';
import {replaceData} from './replaceData';

/** Returns the app to the state of a fresh install. */
export const eraseEverything = (runtime: Runtime): Promise<void> =>
  replaceData(runtime, {
    schema: {schemaVersion: SCHEMA_VERSION, tables: []},
    settings: parseSettings({}),
    pathProgress: pathProgressSchema.parse({}),
    removedPreferenceKeys: [USAGE_KEY, REMINDER_STATE_KEY],
  });
