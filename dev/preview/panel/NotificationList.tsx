import {format} from 'date-fns/format';
import {useSyncExternalStore} from 'react';
import type {ScheduledNotification} from '@interfaces/notifier';
import {sendEntryEvent} from '../standIns/browserEvents';
import {SCHEDULE_KEY} from '../standIns/browserNotifier';

const KIND_LABELS: Record<ScheduledNotification['kind'], string> = {
  warranty: 'Warranty',
  streak: 'Streak',
  staleAccount: 'Stale account',
};

const subscribeToStorage = (listener: () => void) => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
const readSchedule = () => localStorage.getItem(SCHEDULE_KEY) ?? '[]';

export const NotificationList = () => {
  const schedule: ScheduledNotification[] = JSON.parse(
    useSyncExternalStore(subscribeToStorage, readSchedule),
  );
  schedule.sort((left, right) => left.triggerAt - right.triggerAt);
  return (
    <>
      <h2>Scheduled notifications</h2>
      {Object.entries(KIND_LABELS).map(([kind, label]) => {
        const notifications = schedule.filter(item => item.kind === kind);
        return (
          <details key={kind} open={notifications.length > 0}>
            <summary>
              {label}: {notifications.length}
            </summary>
            {notifications.map(({id, title, body, triggerAt, url}) => (
              <div key={id} className="notification" title={body}>
                <span>
                  {format(triggerAt, 'EEE d MMM yyyy, HH:mm')}
                  <br />
                  {title}
                </span>
                <button onClick={() => sendEntryEvent({type: 'url', url})}>
                  Tap
                </button>
              </div>
            ))}
          </details>
        );
      })}
    </>
  );
};
