import {z} from 'zod';
import {readStoredJson, writeStoredJson} from '@db/storedJson';
import {toDay} from '@domain/calendar/day';
import {
  USAGE_EVENT_NAMES,
  usageCountsSchema,
  type UsageCounts,
  type UsageEventName,
} from '@domain/usage/usageEvents';
import type {Runtime} from './runtime';

export const USAGE_KEY = 'usage';

const usageStateSchema = z
  .object({counts: usageCountsSchema, lastAttemptDay: z.string().nullable()})
  .catch({counts: {}, lastAttemptDay: null});

type UsageState = z.infer<typeof usageStateSchema>;

const readUsageState = async ({services}: Runtime) =>
  usageStateSchema.parse(await readStoredJson(services.preferences, USAGE_KEY));

/** Returns the stored state, or null if sharing is off or `getChanges` returns null. */
const updateUsageState = (
  runtime: Runtime,
  getChanges: (state: UsageState) => Partial<UsageState> | null,
) =>
  runtime.usageMutex.runExclusive(async () => {
    if (!runtime.store.getState().settings.isUsageSharingEnabled) {
      return null;
    }
    const previousState = await readUsageState(runtime);
    const changes = getChanges(previousState);
    if (!changes) {
      return null;
    }
    const state = {...previousState, ...changes};
    await writeStoredJson(runtime.services.preferences, USAGE_KEY, state);
    return state;
  });

const subtractCounts = (counts: UsageCounts, sentCounts: UsageCounts) =>
  Object.fromEntries(
    USAGE_EVENT_NAMES.map(
      name => [name, (counts[name] ?? 0) - (sentCounts[name] ?? 0)] as const,
    ).filter(([, count]) => count > 0),
  );

/** Returns the counts that have not been sent yet. */
export const readUsageCounts = async (runtime: Runtime): Promise<UsageCounts> =>
  (await runtime.usageMutex.runExclusive(() => readUsageState(runtime))).counts;

export const clearUsageCounts = ({
  services,
  usageMutex,
}: Runtime): Promise<void> =>
  usageMutex.runExclusive(() => services.preferences.removeItem(USAGE_KEY));

/** Does nothing while usage sharing is off. */
export const countUsageEvent = async (
  runtime: Runtime,
  name: UsageEventName,
): Promise<void> => {
  await updateUsageState(runtime, ({counts}) => ({
    counts: {...counts, [name]: (counts[name] ?? 0) + 1},
  }));
};

/** Makes at most one request a day. After a failure, the counts wait for the next day. */
export const sendUsageCounts = async (runtime: Runtime): Promise<void> => {
  const today = toDay(runtime.services.getNow());
  const report = await updateUsageState(runtime, ({counts, lastAttemptDay}) =>
    lastAttemptDay !== today && Object.keys(counts).length > 0
      ? {lastAttemptDay: today}
      : null,
  );
  if (report) {
    await runtime.services.usageReporter.sendCounts(report.counts);
    // Events counted during the request stay for the next report.
    await updateUsageState(runtime, ({counts}) => ({
      counts: subtractCounts(counts, report.counts),
    }));
  }
};
