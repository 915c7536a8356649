import {nativeModules} from '../support/nativeModules';
import notifee, {AlarmType, AuthorizationStatus} from '@notifee/react-native';
import {notifier} from '@device/notifier';

const notifeeModule = nativeModules.NotifeeApiModule;
const reminder = {
  id: 'warranty-1',
  kind: 'warranty',
  triggerAt: Date.now() + 3_600_000,
  title: 'Warranty ends soon',
  body: 'Kettle',
  url: 'app://receipts/1',
};

it.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (statusName, expected) => {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};
  notifeeModule.getNotificationSettings.mockResolvedValue(settings);
  notifeeModule.requestPermission.mockResolvedValue(settings);

  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

it('lists a notification as it was scheduled', async () => {
  await notifier.schedule(reminder);
  const [notification, trigger] =
    notifeeModule.createTriggerNotification.mock.lastCall;
  notifeeModule.getTriggerNotifications.mockResolvedValue([
    {notification, trigger},
  ]);

  expect(await notifier.listScheduled()).toEqual([reminder]);
});

it('uses an alarm that requires no exact-alarm permission', async () => {
  await notifier.schedule(reminder);

  expect(
    notifeeModule.createTriggerNotification.mock.lastCall[1],
  ).toMatchObject({
    timestamp: reminder.triggerAt,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('creates the Android channel that the notification uses', async () => {
  const createChannel = jest.spyOn(notifee, 'createChannel');
  const createNotification = jest.spyOn(notifee, 'createTriggerNotification');
  await notifier.schedule(reminder);

  expect(createChannel).toHaveBeenCalledWith({
    id: createNotification.mock.lastCall[0].android.channelId,
    name: 'Warranty reminders',
  });
});

it('rejects a time in the past', async () => {
  await expect(notifier.schedule({...reminder, triggerAt: 1})).rejects.toThrow(
    'must be in the future',
  );
});

it('cancels the trigger with the given id', async () => {
  await notifier.cancel(reminder.id);

  expect(notifeeModule.cancelTriggerNotification).toHaveBeenCalledWith(
    reminder.id,
  );
});
