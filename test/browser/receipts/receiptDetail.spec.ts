import {expect, test} from '../support/fixtures';

const openReceipt = async app => {
  await app.openTab('Receipts');
  await app.tapButton(/^Market Lipa/);
};

test.describe('a receipt from last week', () => {
  test.beforeEach(async ({app}) => {
    await app.openSample('one-receipt');
    await openReceipt(app);
  });

  test('acceptance 10: a warranty that ends in 31 days has one reminder, tomorrow', async ({
    app,
    page,
  }) => {
    await page.getByRole('switch', {name: 'Warranty'}).click();
    await app.selectDate('Ends on', '2027-07-17');

    await app.tapButton('Save warranty');
    await app.tapButton('Skip');

    await expect(page.getByRole('switch')).toContainText('Reminder on 17 June');
    const notifications = await app.listScheduledNotifications();
    expect(notifications.filter(({kind}) => kind === 'warranty')).toMatchObject(
      [{triggerAt: Date.parse('2027-06-17T19:00:00+02:00')}],
    );
  });

  test('an account updated since the purchase offers two ways to log', async ({
    app,
  }) => {
    await app.selectOption('Paid from', 'Bank');
    await expect(app.getButton('Take it from the account now')).toBeVisible();

    await app.tapButton('Already in that balance');

    await expect(app.getText('Bank · Groceries · 9 Jun')).toBeVisible();
  });

  test('Add expense can link it', async ({app}) => {
    await app.tapButton('Back');
    await app.openQuickAction('Add expense');

    await app.selectOption('Receipt', 'Market Lipa');
    await app.tapButton('Save expense');

    await app.tapButton(/^Market Lipa.*€23\.40/);
    await expect(app.getText('Logged as an expense')).toBeVisible();
  });

  test('its shop can be renamed', async ({app, page}) => {
    await app.tapButton(/^Rename shop/);

    await app.fillField('Shop name', 'Corner shop');
    await app.tapButton('Save name');

    await expect(
      page.getByRole('heading', {name: 'Corner shop'}),
    ).toBeVisible();
  });

  test('its official copy opens on the authority’s host', async ({app}) => {
    await app.tapButton(/^Official copy/);

    await expect(app.getText('mapr.tax.gov.me')).toBeVisible();
  });

  test('deleting asks about the expense', async ({app}) => {
    await app.tapButton('Log total as expense · Cash');
    await app.tapButton('Delete receipt');

    await app.tapButton('Delete, and reverse the expense');

    await expect(app.getText('No receipts yet')).toBeVisible();
    await expect(app.getRunwayPill()).toHaveText('56 days');
  });
});

test('acceptance 12: auto-delete removes the photo and link, and keeps the prices', async ({
  app,
  page,
}) => {
  await app.openSample('old-receipt');
  await app.openMenuItem('Settings');
  await app.tapButton(/Auto-delete/i);
  await page.getByRole('radio', {name: '12 months'}).click();
  await expect(app.getSheet()).toContainText('1 file and 1 link will go now');

  await app.tapButton('Switch on auto-delete');
  await expect(app.getToast()).toContainText('1 file and 1 link deleted');
  await page.reload();

  await openReceipt(app);
  await expect(app.getText(/cleaned up on 16 June/)).toBeVisible();
  await expect(app.getButton(/View the photo|Official copy/)).toHaveCount(0);
  await app.tapButton(/^BANANE/);
  await expect(page.getByRole('heading', {name: 'BANANE'})).toBeVisible();
  await expect(app.getText(/€1\.50/).first()).toBeVisible();
});

test('a receipt past the auto-delete age offers no new photo', async ({
  app,
  page,
}) => {
  await app.openSample('old-receipt');
  await app.openMenuItem('Settings');
  await app.tapButton(/Auto-delete/i);
  await page.getByRole('radio', {name: '12 months'}).click();
  await app.tapButton('Switch on auto-delete');
  await app.getText(/1 link deleted/).waitFor();
  await page.reload();

  await openReceipt(app);

  await app.getText(/cleaned up on/).waitFor();
  await expect(app.getButton(/Add a photo/)).toBeHidden();
});
