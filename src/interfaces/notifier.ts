import type {PermissionStatus} from './permission';

export interface ScheduledNotification {
  /** Stable across runs. Scheduling an existing id replaces it. */
  id: string;
  kind: 'streak' | 'warranty' | 'staleAccount';
  /** Epoch milliseconds; must be in the future. */
  triggerAt: number;
  title: string;
  body: string;
  /** The `app://` link that a tap emits as an entry event. */
  url: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listScheduled(): Promise<ScheduledNotification[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
