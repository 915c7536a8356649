import {expect, test} from '../support/fixtures';

const BALANCE_LABEL = 'What does the account hold?';
const EARLIER_BALANCE_LABEL = 'What did the account hold?';

const enterFirstBalance = async (app, balance) => {
  await app.tapButton('Continue with EUR');
  await app.fillField(BALANCE_LABEL, balance);
};

const finishOnboarding = async app => {
  await app.tapButton('Continue');
  await app.tapButton('Finish');
};

test.beforeEach(async ({app}) => {
  await app.openSample('empty');
  await app.tapButton('Get started');
});

test('acceptance 1: one account gives no runway, and a request for a balance', async ({
  app,
}) => {
  await enterFirstBalance(app, '3,000');

  await finishOnboarding(app);

  await expect(app.getHeadline()).toHaveText('—');
  await expect(app.getButton(/next step/i)).toContainText(/update.* balance/i);
});

test('acceptance 2: a month kept by hand gives 50 a day and 54 days', async ({
  app,
}) => {
  await enterFirstBalance(app, '3000');
  await finishOnboarding(app);
  await app.getHeadline().waitFor();
  await app.advanceClock(30);
  await app.getText('Last updated 30 days ago').waitFor();

  await app.tapButton('Add income');
  await app.fillField('Amount', '1200');
  await app.tapButton('Save income');
  await app.tapButton('Update balance');
  await app.fillField(BALANCE_LABEL, '2700');
  await app.tapButton('Save balance');

  await expect(app.getHeadline()).toHaveText('54');
  await expect(app.getText(/€50\.00 a day/)).toBeVisible();
});

test('acceptance 2: the shortcut gives 50 a day and 54 days on the first day', async ({
  app,
  page,
}) => {
  await enterFirstBalance(app, '2700');
  await page.getByRole('switch', {name: 'See my runway today'}).click();
  await app.fillField(EARLIER_BALANCE_LABEL, '3000');
  await app.fillField('What came in since then?', '1200');

  await finishOnboarding(app);

  await expect(app.getHeadline()).toHaveText('54');
  await expect(app.getText(/€50\.00 a day/)).toBeVisible();
});

test('the first account takes the currency found by search', async ({
  app,
  page,
}) => {
  await page.getByRole('searchbox').fill('lek');

  await page.getByRole('radio', {name: 'Albanian'}).click();

  await expect(app.getButton('Currency: ALL')).toBeVisible();
});

test('stepping back keeps the typed balance', async ({app}) => {
  await enterFirstBalance(app, '3000');

  await app.tapButton('Back');
  await app.tapButton('Continue with EUR');

  await expect(app.getField(BALANCE_LABEL)).toHaveValue('3000');
});
