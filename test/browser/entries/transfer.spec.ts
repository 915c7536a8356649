import {expect, test} from '../support/fixtures';

// The sample's dollar account does not count toward the runway.
test.beforeEach(async ({app}) => {
  await app.openSample('two-accounts');
  await app.openQuickAction('Transfer');
  await app.fillField('Amount', '460');
  await expect(app.getField('What arrived in Dollars')).toHaveValue('500.00');
});

test('both balances are shown before saving', async ({app}) => {
  await expect(app.getText('Balance €2,700.00 → €2,240.00')).toBeVisible();
  await expect(app.getText(/^Balance \$.* → \$/)).toBeVisible();
});

test('a save says how the runway changed', async ({app}) => {
  await app.tapButton('Save transfer');

  await expect(app.getToast()).toContainText('Runway 54 → 45 days');
});

test('choosing the target as the source swaps the accounts', async ({app}) => {
  await app.selectOption('From', 'Dollars');

  await expect(app.getButton('To: Bank')).toBeVisible();
});

test('undo reverses the save', async ({app}) => {
  await app.tapButton('Save transfer');

  await app.tapButton('Undo');

  await expect(app.getHeadline()).toHaveText('54');
});

test('a double tap saves once', async ({app, page}) => {
  await app.getButton('Save transfer').evaluate(button => {
    button.click();
    button.click();
  });
  await app.getToast().waitFor();

  await page.reload();

  await expect(app.getHeadline()).toHaveText('45');
});

test('a failed write names the cause and keeps the input', async ({
  app,
  page,
}) => {
  await app.setConditions({isDiskFull: true});

  await app.tapButton('Save transfer');

  await expect(page.getByRole('alert')).toContainText('out of space');
  await expect(app.getField('Amount')).toHaveValue('460');
});

test('leaving asks before it discards the input', async ({app}) => {
  await app.tapButton('Back');

  await app.tapButton('Discard');

  await expect(app.getHeadline()).toBeVisible();
});
