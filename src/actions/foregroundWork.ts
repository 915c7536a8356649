import {reloadOverview} from './commitWrite';
import {refreshRates} from './rates';
import {cleanUpReceiptsOnOpen} from './receipts/cleanup';
import {recoverDrafts} from './receipts/drafts';
import {retryDueReceipts, retryReceiptsOnReconnect} from './receipts/retries';
import {syncReminders} from './reminders';
import type {Runtime} from './runtime';
import {deleteOldSharedFiles} from './export/sharedFiles';
import {sendUsageCounts} from './usage';

type Task = (runtime: Runtime) => Promise<unknown>;

const LOCAL_TASKS: Task[] = [
  reloadOverview,
  syncReminders,
  recoverDrafts,
  cleanUpReceiptsOnOpen,
  deleteOldSharedFiles,
];
const NETWORK_TASKS: Task[] = [refreshRates, retryDueReceipts, sendUsageCounts];

// A failed task changes nothing and is retried on the next run, so the other
// tasks continue.
const runTasks = async (runtime: Runtime, tasks: Task[]) => {
  await Promise.allSettled(tasks.map(runTask => runTask(runtime)));
};

/** Runs when connectivity returns. */
export const runNetworkWork = (runtime: Runtime): Promise<void> =>
  runTasks(runtime, [...NETWORK_TASKS, retryReceiptsOnReconnect]);

/** Runs at start-up and on each return to the app. */
export const runForegroundWork = async (runtime: Runtime): Promise<void> => {
  await runTasks(runtime, LOCAL_TASKS);
  await runTasks(runtime, NETWORK_TASKS);
};
