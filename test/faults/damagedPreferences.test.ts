import {PATH_KEY} from '@actions/path';
import {SETTINGS_KEY, updateSettings} from '@actions/settings';
import {parseSettings} from '@domain/settings/settings';
import {restartApp} from '../support/receiptFixtures';
import {PREFERENCE_KEYS} from '../support/storageSnapshot';
import {expectUsableApp, openPopulatedApp, readUserData} from './support';

const restartWithPreference = async (key, value) => {
  const runtime = await openPopulatedApp();
  await runtime.services.preferences.setItem(key, JSON.stringify(value));
  return (await restartApp(runtime)).store.getState();
};

describe.each([
  '',
  '{"homeCurr',
  'null',
  '[]',
  '7',
  '{"steps":[1],"counts":2}',
])('with every preference replaced by %j', text => {
  let runtime;
  let previousData;
  beforeEach(async () => {
    const previousRuntime = await openPopulatedApp();
    previousData = await readUserData(previousRuntime);
    for (const key of PREFERENCE_KEYS) {
      await previousRuntime.services.preferences.setItem(key, text);
    }
    runtime = await restartApp(previousRuntime);
  });

  test('the data is intact, with default settings', async () => {
    const {rows, files} = previousData;
    expect(await readUserData(runtime)).toMatchObject({
      rows,
      files,
      settings: parseSettings({}),
    });
  });

  test('the app is usable', async () => {
    await updateSettings(runtime, {isUsageSharingEnabled: true});
    await expectUsableApp(runtime);
  });
});

test.each([
  {homeCurrency: 'constructor'},
  {lens: 'XAU'},
  {staleDays: -1},
  {reminderHour: 24},
  {receiptAutoDeleteMonths: 0},
  {isUsageSharingEnabled: 'false'},
  {lastBackupAt: 1e300},
])(
  'the setting %j takes its default, and the others are kept',
  async damagedField => {
    const {settings} = await restartWithPreference(SETTINGS_KEY, {
      cadence: 'day',
      ...damagedField,
    });

    expect(settings).toEqual(parseSettings({cadence: 'day'}));
  },
);

test.each([
  null,
  {status: 'finished'},
  {status: 'mastered', doneUnaidedAt: 1e300},
])(
  'the path step %j is dropped, and the others are kept',
  async damagedStep => {
    const income = {status: 'done_assisted'};

    const {pathProgress} = await restartWithPreference(PATH_KEY, {
      steps: {income, balance: damagedStep},
    });

    expect(pathProgress.steps).toEqual({income});
  },
);
