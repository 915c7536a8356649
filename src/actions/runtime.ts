import type {Mutex} from 'async-mutex';
import type {Database} from '@interfaces/database';
import type {CoreServices} from '@interfaces/services';
import type {AppStore} from '@store/appStore';

/** The opened app: the first argument of every action. */
export interface Runtime {
  services: CoreServices;
  database: Database;
  store: AppStore;
  /** The one write queue. It is not reentrant. */
  writeMutex: Mutex;
  /** Receipts that a screen or a running lookup holds. Retries skip them. */
  busyReceiptIds: Set<string>;
  /** These queues are separate, so that none of them delays a save. */
  pathMutex: Mutex;
  reminderMutex: Mutex;
  usageMutex: Mutex;
}
