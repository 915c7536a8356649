import {expect, test} from '../support/fixtures';

const BALANCE_LABEL = 'What does the account hold?';
const PAST_BALANCE_LABEL = 'What did the account hold?';

const openBalanceForm = async (app, sampleId) => {
  await app.openSample(sampleId);
  await app.tapButton('Update balance');
};

test('an update shows the difference and the runway before saving', async ({
  app,
  page,
}) => {
  await openBalanceForm(app, 'one-month');

  await app.fillField(BALANCE_LABEL, '2400');

  await expect(page.getByTestId('book-balance')).toContainText('€2,700.00');
  await expect(page.getByTestId('difference')).toContainText('−\u2060€300.00');
  await expect(app.getText('54 → 40 days')).toBeVisible();
});

test('a rise offers to log the missing income', async ({app, page}) => {
  await openBalanceForm(app, 'one-month');
  await app.fillField(BALANCE_LABEL, '3200');

  await page.getByRole('radio', {name: 'Income I haven’t logged'}).click();
  await expect(app.getField('What came in?')).toHaveValue('500.00');
  await app.tapButton('Save balance');

  await expect(app.getHeadline()).toHaveText('64');
});

test('a newcomer is led to an earlier balance, which has no undo', async ({
  app,
}) => {
  await openBalanceForm(app, 'first-day');

  await app.tapButton('Add an earlier balance');
  await expect(app.getText(/becomes its starting balance/)).toBeVisible();
  await app.fillField(PAST_BALANCE_LABEL, '3300');
  await app.fillField('Income from then until 16 June', '1200');
  await app.tapButton('Save balance');

  await expect(app.getToast()).toContainText('60 days');
  await expect(app.getButton('Undo')).toHaveCount(0);
});

test('on the opening day, the starting balance can be corrected', async ({
  app,
  page,
}) => {
  await openBalanceForm(app, 'first-day');
  await app.fillField(BALANCE_LABEL, '300');

  await page
    .getByRole('switch', {name: 'Correct the starting balance'})
    .click();
  await app.tapButton('Save correction');

  await expect(app.getToast()).toContainText(/Correction saved.*€300\.00/);
});

test('a correction is compared with the books before the original', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');
  await app.openTab('Accounts');
  await page.getByRole('button', {name: '−\u2060€1,500.00'}).click();
  await app.tapButton(/^Correct/);
  await expect(page.getByTestId('book-balance')).toContainText('€4,200.00');
  await app.fillField(PAST_BALANCE_LABEL, '2400');

  await app.tapButton('Save correction');

  await expect(app.getToast()).toContainText('Runway 54 → 40 days');
});

test('a month’s upkeep of three accounts takes at most 8 taps', async ({
  app,
  page,
}) => {
  await app.openSample('check-in-due');
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  // Digits go to whichever field has the focus, so moving it costs a tap.
  await app.tapButton('Update balance');
  await expect(app.getField('Holds now: Bank')).toBeFocused();
  await page.keyboard.type('2700');
  await app.tapButton('Add income: Bank');
  await page.keyboard.type('1200');
  await app.getField('Holds now: Cash').click();
  await page.keyboard.type('200');
  await page.getByRole('checkbox', {name: 'Unchanged: Savings'}).click();
  await app.tapButton('Save check-in');

  await expect(app.getToast()).toContainText('3 accounts updated');
  await expect(app.getHeadline()).toHaveText('100');
  expect(await page.evaluate(() => window.tapCount)).toBe(5);
});

test('a check-in leaves a blank account stale', async ({app}) => {
  await openBalanceForm(app, 'check-in-due');
  await app.fillField('Holds now: Bank', '2700');

  await app.tapButton('Save check-in');

  await expect(app.getText(/needs a look/)).toHaveText([
    'Cash needs a look',
    'Savings needs a look',
  ]);
});

test('undo withdraws a previewed check-in and its income', async ({app}) => {
  await openBalanceForm(app, 'check-in-due');
  await app.fillField('Holds now: Bank', '2700');
  await app.tapButton('Add income: Bank');
  await app.fillField('Income not logged yet: Bank', '1200');
  await app.getText('126 days').waitFor();
  await app.tapButton('Save check-in');

  await app.tapButton('Undo');

  await app.openTab('Accounts');
  await expect(app.getText('€6,600.00 in all')).toBeVisible();
});

test('an empty check-in is refused', async ({app, page}) => {
  await openBalanceForm(app, 'check-in-due');

  await app.tapButton('Save check-in');

  await expect(page.getByRole('alert')).toContainText('at least one account');
});
