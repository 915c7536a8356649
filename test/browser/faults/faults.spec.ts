import {expect, test} from '../support/fixtures';

const SECTIONS_BY_TAB = {
  Accounts: ['Accounts', 'Debts', 'History'],
  Receipts: ['Receipts', 'Products', 'Shops', 'Inflation'],
  Insights: ['Trend', 'Spending', 'Income'],
};
const MENU_ITEMS = ['Your path', 'Streak & freezes', 'Settings', 'Home'];
const FAILURE_PATTERN =
  /Something went wrong|This didn’t load|NaN|Infinity|undefined|Invalid|-\d+ days/;

const expectLoadedScreen = async page => {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await expect(page.locator('#root')).not.toContainText(FAILURE_PATTERN);
};

const visitEveryTab = async (app, page) => {
  await expectLoadedScreen(page);
  for (const [tabName, sectionNames] of Object.entries(SECTIONS_BY_TAB)) {
    for (const sectionName of sectionNames) {
      await app.openTab(tabName, sectionName);
      await expectLoadedScreen(page);
    }
  }
  await app.openTab('Home');
  for (const itemName of MENU_ITEMS) {
    await app.openMenuItem(itemName);
    await expectLoadedScreen(page);
  }
};

for (const [direction, dayCount] of [
  ['back to before the first account', -400],
  ['forward ten years', 3650],
]) {
  test(`a clock set ${direction} breaks no tab`, async ({app, page}) => {
    await app.openSample('one-receipt');

    await app.advanceClock(dayCount);
    await visitEveryTab(app, page);
    await app.advanceClock(-dayCount);

    await expect(app.getHeadline()).toContainText('56');
  });
}

test('damaged preferences and malformed backend replies break no tab', async ({
  app,
  page,
}) => {
  await page.route('**/api/rates*', route =>
    route.fulfill({
      json: {
        base: 'USD',
        rates: {EUR: 1e-320, BTC: 1e308},
        fetchedAt: '2027-06-16T06:00:00Z',
      },
    }),
  );
  await app.openSample('one-receipt');
  await page.evaluate(() => {
    localStorage['preferences:settings'] =
      '{"homeCurrency":7,"lens":"BTC","lastBackupAt":1e300}';
    localStorage['preferences:path'] =
      '{"steps":{"balance":{"status":"mastered","doneUnaidedAt":1e300}}}';
    localStorage['preferences:reminders'] = '{"dismi';
  });

  await page.reload();
  await visitEveryTab(app, page);

  await expect(app.getHeadline()).toContainText('56');
});

test.describe('in another time zone', () => {
  // Chromium allows one override at a time, and this test sets its own.
  test.use({timezoneId: ''});

  test('saved entries keep their dates', async ({app, page, context}) => {
    const devtools = await context.newCDPSession(page);
    const setTimeZone = timezoneId =>
      devtools.send('Emulation.setTimezoneOverride', {timezoneId});
    await setTimeZone('Pacific/Kiritimati');
    await app.openSample('one-receipt');
    await expect(app.getText('Wednesday, 16 Jun')).toBeVisible();

    await setTimeZone('Pacific/Pago_Pago');
    await page.reload();

    await expect(app.getText('Tuesday, 15 Jun')).toBeVisible();
    await visitEveryTab(app, page);
    await expect(app.getHeadline()).toContainText('56');
    await app.openTab('Accounts', 'History');
    await expect(app.getText(/17 May/)).toBeVisible();
  });
});
