import {expect, test} from '../support/fixtures';

const openAccounts = async (app, sampleId) => {
  await app.openSample(sampleId);
  await app.openTab('Accounts');
};

test('a new card’s amount is what is owed', async ({app, page}) => {
  await openAccounts(app, 'one-month');
  await app.tapButton('Add account');
  await page.getByRole('radio', {name: 'Card'}).click();
  await app.fillField('What do you owe?', '200');

  await app.tapButton('Save account');

  await expect(page.getByRole('radio', {name: 'Card'})).toContainText(
    '−\u2060€200.00',
  );
});

test('an edit brings an account into the runway', async ({app, page}) => {
  await openAccounts(app, 'two-accounts');
  await page.getByRole('radio', {name: 'Dollars €920.00'}).click();
  await app.tapButton('Details');
  await app.tapButton('Edit');
  await page.getByRole('switch', {name: 'Counts toward runway'}).click();

  await app.tapButton('Save account');

  await expect(app.getToast()).toContainText('Runway 54 → 72 days');
});

test.describe('archiving an account in another currency', () => {
  test.beforeEach(async ({app, page}) => {
    await openAccounts(app, 'two-accounts');
    await page.getByRole('radio', {name: 'Dollars'}).click();
    await app.tapButton('Details');
    await app.tapButton('Archive');
    await expect(app.getField('What arrived in Bank')).toHaveValue('920.00');
    await app.tapButton('Archive account');
  });

  test('moves the rest to the chosen account', async ({page}) => {
    const cards = page
      .getByRole('radiogroup', {name: 'Accounts'})
      .getByRole('radio');

    await expect(cards).toHaveText([/Bank€3,620\.00/]);
  });

  test('can be followed by restoring it', async ({app}) => {
    await app.tapButton('Archived (1)');
    await app.getSheet().getByRole('button', {name: 'Dollars'}).click();

    await app.tapButton('Restore account');

    await expect(app.getButton('Update')).toBeVisible();
  });
});

test('the only account cannot be archived', async ({app}) => {
  await openAccounts(app, 'one-month');
  await app.tapButton('Details');

  await app.tapButton('Archive');

  await expect(app.getText(/Bank is your only account/)).toBeVisible();
});
