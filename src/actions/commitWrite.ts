import {queryOverview} from '@db/queries/overview';
import {toDay} from '@domain/calendar/day';
import type {Settings} from '@domain/settings/settings';
import type {SqlStatement} from '@interfaces/database';
import type {AppState} from '@store/appStore';
import type {Runtime} from './runtime';

export interface PreparedWrite<Result> {
  statements: SqlStatement[];
  result: Result;
}

/**
 * Rereads the overview; call it while holding `writeMutex`. It never rejects,
 * because a caller would treat a rejection as a failed write and repeat it.
 */
export const refreshStore = async (
  {database, services, store}: Runtime,
  settings: Settings = store.getState().settings,
  otherState: Partial<AppState> = {},
): Promise<void> => {
  const today = toDay(services.getNow());
  const overviewState = await queryOverview(
    database,
    settings.homeCurrency,
    today,
  ).then(
    overview => ({...overview, refreshError: null}),
    (refreshError: unknown) => ({refreshError}),
  );
  store.setState(({revision}) => ({
    ...overviewState,
    ...otherState,
    settings,
    today,
    revision: revision + 1,
  }));
};

/** Runs `prepareWrite` in the write queue and commits its statements atomically. */
export const commitWriteWithResult = <Result>(
  runtime: Runtime,
  prepareWrite: () => Promise<PreparedWrite<Result>>,
): Promise<Result> =>
  runtime.writeMutex.runExclusive(async () => {
    const {statements, result} = await prepareWrite();
    if (statements.length > 0) {
      await runtime.database.batch(statements);
      await refreshStore(runtime);
    }
    return result;
  });

export const commitWrite = (
  runtime: Runtime,
  buildStatements: () => Promise<SqlStatement[]>,
): Promise<void> =>
  commitWriteWithResult(runtime, async () => ({
    statements: await buildStatements(),
    result: undefined,
  }));

export const reloadOverview = (runtime: Runtime): Promise<void> =>
  runtime.writeMutex.runExclusive(() => refreshStore(runtime));
