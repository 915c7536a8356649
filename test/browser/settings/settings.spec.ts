import {expect, test} from '../support/fixtures';

const getRow = (page, name) => page.getByRole('button', {name});

const selectSetting = async ({app, page}, rowName, optionName) => {
  await getRow(page, rowName).click();
  await app.getSheet().getByRole('radio', {name: optionName}).click();
  await app.getSheet().waitFor({state: 'detached'});
};

const openSettings = async (app, conditions = {}) => {
  await app.openSample('one-month', conditions);
  await app.openMenuItem('Settings');
};

test('changed settings survive a restart', async ({app, page}) => {
  const choices = {
    'Home currency': 'USD',
    'Check-in rhythm': 'Weekly',
    'Ask for a fresh balance': 'After 14 days',
    'Reminder time': '08:00',
    Theme: 'Dark',
  };
  await openSettings(app);
  for (const [rowName, optionName] of Object.entries(choices)) {
    await selectSetting({app, page}, rowName, optionName);
  }

  await page.goto('/');
  await app.openMenuItem('Settings');

  for (const [rowName, optionName] of Object.entries(choices)) {
    await expect(getRow(page, rowName)).toContainText(optionName);
  }
});

test('a change of cadence reports the recounted streak', async ({
  app,
  page,
}) => {
  await app.openSample('four-weeks');
  await app.openMenuItem('Settings');

  await selectSetting({app, page}, 'Check-in rhythm', 'Monthly');

  await expect(app.getToast()).toContainText('Streak 4 weeks → 2 months');
});

test('switching reminders off cancels the scheduled ones', async ({
  app,
  page,
}) => {
  await openSettings(app);
  await expect.poll(app.listScheduledNotifications).not.toEqual([]);
  await page.getByRole('switch', {name: 'Reminders'}).click();
  await expect.poll(app.listScheduledNotifications).toEqual([]);
});

test('denied notifications lead to the system settings', async ({app}) => {
  await openSettings(app, {areNotificationsDenied: true});
  await expect(app.getButton('Open phone settings')).toBeVisible();
});

test('usage data shows the exact message, and drops it when switched off', async ({
  app,
  page,
}) => {
  const sharingSwitch = page.getByRole('switch', {
    name: 'Share anonymous counts',
  });
  await openSettings(app);
  await getRow(page, 'Anonymous usage data Off').click();
  await sharingSwitch.click();
  await app.tapButton('Back');
  await app.getRunwayPill().click();
  await getRow(page, 'Anonymous usage data On').click();
  await expect(app.getText('{ "counts": { "lensChanged": 1 } }')).toBeVisible();

  await sharingSwitch.click();

  await expect(app.getText(/^Nothing is waiting/)).toBeVisible();
});
