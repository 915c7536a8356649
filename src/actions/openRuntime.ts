import {Mutex} from 'async-mutex';
import {migrateDatabase} from '@db/creation/migrations';
import {queryOverview} from '@db/queries/overview';
import {toDay} from '@domain/calendar/day';
import type {CoreServices} from '@interfaces/services';
import {createAppStore} from '@store/appStore';
import {resolveStagedData} from './backup/stagedData';
import {loadPathProgress} from './path';
import type {Runtime} from './runtime';
import {loadSettings} from './settings';

export const openRuntime = async (services: CoreServices): Promise<Runtime> => {
  const database = await services.openDatabase();
  await migrateDatabase(database);
  await resolveStagedData({database, services});
  const [settings, pathProgress] = await Promise.all([
    loadSettings(services.preferences, database),
    loadPathProgress(services.preferences),
  ]);
  const today = toDay(services.getNow());
  const overview = await queryOverview(database, settings.homeCurrency, today);
  return {
    services,
    database,
    store: createAppStore({...overview, settings, pathProgress, today}),
    writeMutex: new Mutex(),
    busyReceiptIds: new Set(),
    pathMutex: new Mutex(),
    reminderMutex: new Mutex(),
    usageMutex: new Mutex(),
  };
};
