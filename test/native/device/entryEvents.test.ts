import {
  emitNativeEvent,
  flushPromises,
  nativeModules,
  setPlatform,
} from '../support/nativeModules';
import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {EventType} from '@notifee/react-native';
import {createEntryEvents} from '@device/entries/createEntryEvents';
import {registerQuickActions} from '@device/entries/quickActions';
import {coldStart, removeEntrySources, warmStart} from '../support/entryPoints';
import {writeExternalFile} from '../support/fileSystemModule';

const SCAN_EVENT = {type: 'url', url: 'app://scan'};
const REMINDER = {id: 'streak', data: {url: 'app://streak', triggerAt: '1'}};
const REMINDER_EVENT = {type: 'url', url: 'app://streak'};

let entryEvents;
let receivedEvents;

const launchApp = async () => {
  entryEvents = createEntryEvents();
  const events = [];
  receivedEvents = events;
  entryEvents.onEntry(event => events.push(event));
  await entryEvents.readLaunch();
};

const getEvents = async () => {
  await flushPromises();
  return receivedEvents;
};

beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']}));

afterEach(removeEntrySources);

describe.each([
  ['link', start => start.openLink('app://scan'), SCAN_EVENT],
  ['quick action', start => start.pressQuickAction(), SCAN_EVENT],
  ['App Intent', start => start.runScanIntent(), SCAN_EVENT],
  ['reminder', start => start.tapNotification(REMINDER), REMINDER_EVENT],
])('%s', (_name, trigger, expected) => {
  it('emits once after a cold start', async () => {
    trigger(coldStart);
    await launchApp();

    expect(await getEvents()).toEqual([expected]);
  });

  it('emits once after a warm start', async () => {
    await launchApp();
    trigger(warmStart);

    expect(await getEvents()).toEqual([expected]);
  });

  it('emits once when reported both at launch and as an event', async () => {
    trigger(coldStart);
    await launchApp();
    jest.advanceTimersByTime(1000);
    trigger(warmStart);

    expect(await getEvents()).toEqual([expected]);
  });
});

it('emits nothing after a plain launch', async () => {
  await launchApp();

  expect(await getEvents()).toEqual([]);
});

it('buffers an event for the first listener only', async () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  const {onEntry} = createEntryEvents();
  warmStart.openLink('app://scan');
  await flushPromises();

  onEntry(firstListener);
  onEntry(secondListener);

  expect(firstListener.mock.calls).toEqual([[SCAN_EVENT]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('emits again when the user repeats a request later', async () => {
  await launchApp();
  warmStart.runScanIntent();
  jest.advanceTimersByTime(2000);
  warmStart.runScanIntent();

  expect(await getEvents()).toEqual([SCAN_EVENT, SCAN_EVENT]);
});

it('emits the launch link of a second Android activity', async () => {
  setPlatform('android');
  await launchApp();
  coldStart.openLink('app://scan');
  await entryEvents.readLaunch();

  expect(await getEvents()).toEqual([SCAN_EVENT]);
});

it('does not replay a handled reminder in a second Android activity', async () => {
  await launchApp();
  warmStart.tapNotification(REMINDER);
  jest.advanceTimersByTime(3_600_000);
  coldStart.tapNotification(REMINDER);
  await entryEvents.readLaunch();

  expect(await getEvents()).toEqual([REMINDER_EVENT]);
});

it('ignores a dismissed reminder', async () => {
  await launchApp();
  emitNativeEvent('app.notifee.notification-event', {
    type: EventType.DISMISSED,
    detail: {notification: REMINDER},
  });

  expect(await getEvents()).toEqual([]);
});

it('ignores an App Intent left from an abandoned launch', async () => {
  coldStart.runScanIntent(Date.now() - 61_000);
  await launchApp();

  expect(await getEvents()).toEqual([]);
});

it('handles the quick action that it registers', async () => {
  await launchApp();
  registerQuickActions();
  const [[action]] =
    nativeModules.RNQuickActionManager.setShortcutItems.mock.lastCall;
  emitNativeEvent('quickActionShortcut', action);

  expect(await getEvents()).toEqual([SCAN_EVENT]);
});

it('passes on the query of a scan link unchanged', async () => {
  const url =
    'app://scan?url=https%3A%2F%2Ftax.example%2F%23%2Fverify%3Ft%3D%2B02';
  await launchApp();
  warmStart.openLink(url);

  expect(await getEvents()).toEqual([{type: 'url', url}]);
});

it.each([
  ['ios', 'app://settings'],
  ['ios', 'app://scanner'],
  ['android', 'file:///databases/daysworth.db'],
])('on %s ignores the external link %s', async (platform, url) => {
  setPlatform(platform);
  await launchApp();
  warmStart.openLink(url);

  expect(await getEvents()).toEqual([]);
});

describe('shared PDF', () => {
  const readEmittedPdfs = async () =>
    (await getEvents()).map(({uri}) =>
      fs.readFileSync(fileURLToPath(uri), 'utf8'),
    );

  it('is moved out of the iOS inbox', async () => {
    const inboxPath = writeExternalFile('Documents/Inbox/Račun 1.pdf', 'pdf');
    coldStart.openLink(`file://${encodeURI(inboxPath)}`);
    await launchApp();

    expect(await readEmittedPdfs()).toEqual(['pdf']);
    expect(fs.existsSync(inboxPath)).toBe(false);
  });

  it('stays readable after Android revokes the content URI', async () => {
    setPlatform('android');
    const providerPath = writeExternalFile('mail/1', 'pdf');
    await launchApp();
    warmStart.openLink('content://mail/1');
    await flushPromises();
    fs.rmSync(providerPath);

    expect(await readEmittedPdfs()).toEqual(['pdf']);
  });

  it('is emitted with its original URI when it cannot be copied', async () => {
    setPlatform('android');
    await launchApp();
    warmStart.openLink('content://revoked');

    expect(await getEvents()).toEqual([
      {type: 'pdf', uri: 'content://revoked'},
    ]);
  });
});
