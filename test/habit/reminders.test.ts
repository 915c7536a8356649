import {format} from 'date-fns/format';
import {archiveEmptyAccount} from '@actions/accounts';
import {commitWrite} from '@actions/commitWrite';
import {addEntries} from '@actions/ledger';
import {openRuntime} from '@actions/openRuntime';
import {
  dismissReminder,
  requestReminderPermission,
  syncReminders,
  syncRemindersOnChange,
} from '@actions/reminders';
import {updateSettings} from '@actions/settings';
import {buildInserts} from '@db/sql';
import {addDays} from '@domain/calendar/day';
import {addTestAccount, createTestRuntime} from '../support/testRuntime';

/** Opens an account on Monday 1 March 2027, with a weekly cadence. */
const setUpReminders = async (permission = 'granted') => {
  const runtime = await createTestRuntime({now: '2027-03-01T10:00'});
  const {notifier} = runtime.services;
  jest.spyOn(notifier, 'getPermission').mockResolvedValue(permission);
  await updateSettings(runtime, {cadence: 'week'});
  const accountId = await addTestAccount(runtime);
  const updateBalanceOn = date => {
    runtime.setNow(`${date}T20:00`);
    return addEntries(runtime, [
      {kind: 'balance', accountId, balance: 100, date},
    ]);
  };
  return {runtime, notifier, accountId, updateBalanceOn};
};

const addWarranties = (runtime, endDays) =>
  commitWrite(runtime, async () =>
    buildInserts(
      'receipts',
      endDays.map((warrantyUntil, index) => ({
        id: `receipt-${index}`,
        status: 'saved',
        source: 'photo',
        country: 'other',
        date: '2027-03-01',
        createdAt: 0,
        savedDay: '2027-03-01',
        warrantyUntil,
      })),
    ),
  );

const syncSchedule = async (runtime, kind) => {
  await syncReminders(runtime);
  const notifications = await runtime.services.notifier.listScheduled();
  return notifications
    .filter(notification => !kind || notification.kind === kind)
    .map(notification => ({
      ...notification,
      time: format(notification.triggerAt, 'yyyy-MM-dd HH:mm'),
    }));
};

const syncDueReminders = async runtime => {
  await syncReminders(runtime);
  return runtime.store
    .getState()
    .inAppReminders.filter(
      ({triggerAt}) => triggerAt <= runtime.services.getNow(),
    );
};

describe('streak reminders', () => {
  test('once the hour has passed, the next period gets the reminder', async () => {
    const {runtime} = await setUpReminders();
    runtime.setNow('2027-03-14T19:00');

    expect(await syncSchedule(runtime, 'streak')).toMatchObject([
      {time: '2027-03-21 19:00', url: 'app://streak'},
    ]);
  });

  test('with a freeze, the period that would break the streak has one too', async () => {
    const {runtime, updateBalanceOn} = await setUpReminders();
    for (const date of ['2027-03-08', '2027-03-15', '2027-03-22']) {
      await updateBalanceOn(date);
    }

    expect(await syncSchedule(runtime, 'streak')).toMatchObject([
      {time: '2027-04-04 19:00'},
      {time: '2027-04-11 19:00'},
    ]);
  });
});

describe('warranty reminders', () => {
  test('one is set 30 days before the end, and links to its receipt', async () => {
    const {runtime} = await setUpReminders();
    await addWarranties(runtime, ['2027-04-01']);

    expect(await syncSchedule(runtime, 'warranty')).toMatchObject([
      {time: '2027-03-02 19:00', url: 'app://receipt/receipt-0'},
    ]);
  });

  test('one whose time has passed shows in the app, unless the warranty has ended', async () => {
    const {runtime} = await setUpReminders();
    await addWarranties(runtime, ['2027-02-28', '2027-03-01']);

    expect(await syncDueReminders(runtime)).toMatchObject([
      {receiptId: 'receipt-1'},
    ]);
  });

  test('dismissed ones stay dismissed after a restart', async () => {
    const {runtime} = await setUpReminders();
    await addWarranties(runtime, ['2027-03-10', '2027-03-11', '2027-03-12']);
    const [first, second] = await syncDueReminders(runtime);

    await dismissReminder(runtime, first.id);
    await dismissReminder(runtime, second.id);

    expect(
      await syncDueReminders(await openRuntime(runtime.services)),
    ).toMatchObject([{receiptId: 'receipt-2'}]);
  });
});

describe('stale account reminders', () => {
  test('only the stalest account gets one', async () => {
    const {runtime, accountId} = await setUpReminders();
    await addTestAccount(runtime, {name: 'Cash', date: '2027-03-02'});

    expect(await syncSchedule(runtime, 'staleAccount')).toMatchObject([
      {time: '2027-03-31 19:00', url: `app://account/${accountId}`},
    ]);
  });

  test('an ignored one returns a whole interval later, for all stale accounts', async () => {
    const {runtime} = await setUpReminders();
    await addTestAccount(runtime, {name: 'Cash', date: '2027-03-02'});
    runtime.setNow('2027-03-31T19:30');

    expect(await syncSchedule(runtime, 'staleAccount')).toMatchObject([
      {time: '2027-04-30 19:00', url: 'app://check-in'},
    ]);
  });

  test('none is scheduled on the day of a streak reminder', async () => {
    const {runtime} = await setUpReminders();
    await updateSettings(runtime, {staleDays: 13});

    expect(await syncSchedule(runtime)).toMatchObject([
      {kind: 'streak', time: '2027-03-14 19:00'},
    ]);
  });

  test('an archived account gets none', async () => {
    const {runtime} = await setUpReminders();
    await archiveEmptyAccount(
      runtime,
      await addTestAccount(runtime, {
        name: 'Old',
        balance: 0,
        date: '2027-02-01',
      }),
    );

    expect(await syncSchedule(runtime, 'staleAccount')).toMatchObject([
      {title: 'Bank needs a look'},
    ]);
  });
});

describe('the schedule', () => {
  test('it is empty before onboarding', async () => {
    expect(await syncSchedule(await createTestRuntime())).toEqual([]);
  });

  test('it holds the nearest 40', async () => {
    const {runtime} = await setUpReminders();
    await addWarranties(
      runtime,
      Array.from({length: 60}, (_, index) => addDays('2028-01-31', index)),
    );

    const schedule = await syncSchedule(runtime);

    expect(schedule).toHaveLength(40);
    expect(schedule.at(-1).url).toBe('app://receipt/receipt-37');
  });

  test('switching reminders off empties it', async () => {
    const {runtime} = await setUpReminders();
    await syncReminders(runtime);

    await updateSettings(runtime, {areRemindersEnabled: false});

    expect(await syncSchedule(runtime)).toEqual([]);
  });

  test('a new hour moves what is scheduled', async () => {
    const {runtime} = await setUpReminders();
    await syncReminders(runtime);

    await updateSettings(runtime, {reminderHour: 8});

    expect(await syncSchedule(runtime)).toMatchObject([
      {time: '2027-03-14 08:00'},
      {time: '2027-03-31 08:00'},
    ]);
  });

  test('concurrent syncs schedule each reminder once', async () => {
    const {runtime, notifier} = await setUpReminders();
    const scheduleSpy = jest.spyOn(notifier, 'schedule');

    await Promise.all([syncReminders(runtime), syncReminders(runtime)]);

    expect(scheduleSpy).toHaveBeenCalledTimes(2);
  });

  test('a notification that the phone refuses does not stop the others', async () => {
    const {runtime, notifier} = await setUpReminders();
    jest
      .spyOn(notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Refused'));

    expect(await syncSchedule(runtime)).toMatchObject([{kind: 'staleAccount'}]);
  });

  test('a save starts a sync without waiting for it', async () => {
    const {runtime, notifier, updateBalanceOn} = await setUpReminders();
    const scheduledNotification = new Promise(resolve => {
      notifier.schedule = notification => {
        resolve(notification);
        return new Promise(() => {});
      };
    });
    const unsubscribe = syncRemindersOnChange(runtime);

    await updateBalanceOn('2027-03-08');

    expect(await scheduledNotification).toMatchObject({
      id: 'streak:2027-03-21',
    });
    unsubscribe();
  });
});

describe('permission', () => {
  test('it is requested once, across restarts too', async () => {
    const {runtime, notifier} = await setUpReminders('denied');
    const requestSpy = jest.spyOn(notifier, 'requestPermission');

    await requestReminderPermission(runtime);
    await requestReminderPermission(await openRuntime(runtime.services));

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('granting it fills the schedule', async () => {
    const {runtime, notifier} = await setUpReminders();

    await requestReminderPermission(runtime);

    expect(await notifier.listScheduled()).toHaveLength(2);
  });

  test('it is not requested while reminders are off', async () => {
    const {runtime, notifier} = await setUpReminders('denied');
    const requestSpy = jest.spyOn(notifier, 'requestPermission');
    await updateSettings(runtime, {areRemindersEnabled: false});

    await requestReminderPermission(runtime);

    expect(requestSpy).not.toHaveBeenCalled();
  });

  test('when denied, nothing is scheduled', async () => {
    const {runtime} = await setUpReminders('denied');

    expect(await syncSchedule(runtime)).toEqual([]);
  });

  test.each([
    ['denied', [{kind: 'streak'}]],
    ['granted', []],
  ])(
    'when %s, the due reminders in the app are %j',
    async (permission, expected) => {
      const {runtime} = await setUpReminders(permission);
      runtime.setNow('2027-03-14T19:30');

      expect(await syncDueReminders(runtime)).toMatchObject(expected);
    },
  );

  test('when denied, keeping the period clears its reminder from the app', async () => {
    const {runtime, updateBalanceOn} = await setUpReminders('denied');

    await updateBalanceOn('2027-03-14');

    expect(await syncDueReminders(runtime)).toEqual([]);
  });
});
