import {queryValue} from '@db/sql';
import {readStoredJsonAtStartup, writeStoredJson} from '@db/storedJson';
import {
  parseSettings,
  type Lens,
  type Settings,
} from '@domain/settings/settings';
import type {Database} from '@interfaces/database';
import type {Preferences} from '@interfaces/preferences';
import {resolveStagedData} from './backup/stagedData';
import {refreshStore} from './commitWrite';
import {recordActivity} from './recordActivity';
import type {Runtime} from './runtime';
import {clearUsageCounts} from './usage';

export const SETTINGS_KEY = 'settings';

export const loadSettings = async (
  preferences: Preferences,
  database: Database,
): Promise<Settings> => {
  // With damaged settings, this is the best guess at the home currency.
  const firstCurrency = await queryValue<string>(
    database,
    'SELECT currency AS value FROM accounts ORDER BY sortIndex LIMIT 1',
  );
  return parseSettings(
    await readStoredJsonAtStartup(preferences, SETTINGS_KEY),
    firstCurrency ?? undefined,
  );
};

const writeSettings = async (runtime: Runtime, changes: Partial<Settings>) => {
  const {services, store} = runtime;
  // An unfinished restore or erase would overwrite `changes` at the next start.
  await resolveStagedData(runtime);
  const settings = {...store.getState().settings, ...changes};
  await writeStoredJson(services.preferences, SETTINGS_KEY, settings);
  return settings;
};

export const updateSettings = (
  runtime: Runtime,
  changes: Partial<Settings>,
): Promise<void> =>
  runtime.writeMutex.runExclusive(async () =>
    refreshStore(runtime, await writeSettings(runtime, changes)),
  );

/** Unlike other settings, the lens affects no query, so nothing is reread. */
export const setLens = async (runtime: Runtime, lens: Lens): Promise<void> => {
  await runtime.writeMutex.runExclusive(async () =>
    runtime.store.setState({settings: await writeSettings(runtime, {lens})}),
  );
  await recordActivity(runtime, 'lensChanged');
};

/** Enabling or disabling usage sharing discards the unsent counts. */
export const setUsageSharing = async (
  runtime: Runtime,
  isUsageSharingEnabled: boolean,
): Promise<void> => {
  await clearUsageCounts(runtime);
  await updateSettings(runtime, {isUsageSharingEnabled});
};
