import {expect, test} from '../support/fixtures';

const getCategory = (page, name) =>
  page.getByRole('radio', {name, exact: true});

const selectCurrency = async (app, code) => {
  await app.tapButton(/^Currency: /);
  await app.getSheet().getByLabel('Name, code or symbol').fill(code);
  await app.getSheet().getByRole('radio').first().click();
  await app.getSheet().waitFor({state: 'detached'});
};

test.describe('Add income', () => {
  test.beforeEach(async ({app}) => {
    await app.openSample('two-accounts');
    await app.openQuickAction('Add income');
    await app.fillField('Amount', '500');
  });

  test('an amount is enough, and the save matches its preview', async ({
    app,
  }) => {
    await expect(app.getText('54 → 64 days')).toBeVisible();
    await expect(app.getText('Balance €2,700.00 → €3,200.00')).toBeVisible();

    await app.tapButton('Save income');

    await expect(app.getHeadline()).toHaveText('64');
  });

  test('a recent source brings its last category', async ({app, page}) => {
    await app.tapButton('Studio');

    await expect(app.getField('Source')).toHaveValue('Studio');
    await expect(getCategory(page, 'Salary')).toBeChecked();
    await expect(
      app.getText('Category: Salary, the same as last time'),
    ).toBeVisible();
  });

  test('the next income starts on the account last used', async ({app}) => {
    await app.selectOption('Paid into', 'Dollars');
    await app.tapButton('Save income');

    await app.openQuickAction('Add income');

    await expect(app.getButton('Currency: USD')).toBeVisible();
    await expect(app.getText('Balance $1,500.00')).toBeVisible();
  });

  test('income already in the balance raises the burn instead', async ({
    app,
    page,
  }) => {
    await app.fillField('Amount', '300');
    await page.getByRole('switch', {name: 'Already in that day'}).click();

    await app.tapButton('Save income');

    // 2,700 ÷ ((1,500 + 300) ÷ 30)
    await expect(app.getHeadline()).toHaveText('45');
  });

  test('a change of currency checks the amount again', async ({app}) => {
    await app.fillField('Amount', '0.005');
    await app.tapButton('Save income');
    await expect(app.getText('EUR has at most 2 decimals.')).toBeVisible();

    await selectCurrency(app, 'BTC');

    await expect(app.getText('Reads as ₿0.00500000')).toBeVisible();
  });

  test('a date before the opening leads to an earlier balance', async ({
    app,
    page,
  }) => {
    await app.selectDate('Date', '2027-05-01');
    await app.tapButton('Save income');
    await expect(page.getByRole('alert')).toContainText(
      'Bank starts on 17 May',
    );

    await app.tapButton('Add an earlier balance');
    await expect(app.getButton('Date: 30 April')).toBeVisible();
    await expect(app.getField(/^Other income/)).toBeVisible();
    await page.getByRole('textbox').first().fill('3400');
    await app.tapButton('Save balance');
    await app.tapButton('Save income');

    await expect(app.getToast()).toContainText('Income saved');
  });

  test('another currency keeps both amounts for a correction', async ({
    app,
    page,
  }) => {
    await selectCurrency(app, 'USD');
    await expect(app.getField('What arrived in Bank')).toHaveValue('460.00');
    await app.fillField('What arrived in Bank', '455');
    await app.fillField('Source', 'Abroad');
    await app.tapButton('Save income');

    await app.openTab('Accounts', 'History');
    await page.getByRole('button', {name: 'Abroad'}).click();
    await app.tapButton('Correct');

    await expect(app.getButton('Currency: USD')).toBeVisible();
    await expect(app.getField('Amount')).toHaveValue('500.00');
    await expect(app.getField('What arrived in Bank')).toHaveValue('455.00');
  });
});

test.describe('Add expense', () => {
  test.beforeEach(async ({app}) => {
    await app.openSample('unlogged-receipt');
    await app.openQuickAction('Add expense');
  });

  test('a tapped category overrides the note', async ({app, page}) => {
    await app.fillField('Note', 'Kirija za jun');
    await expect(
      app.getText('Category: Housing, suggested by your note'),
    ).toBeVisible();

    await getCategory(page, 'Travel').click();
    await app.fillField('Note', 'Gorivo');

    await expect(app.getText('Category')).toBeVisible();
    await expect(getCategory(page, 'Travel')).toBeChecked();
  });

  test('a new category comes back selected', async ({app, page}) => {
    await app.tapButton('New category');
    await app.fillField('Name', 'Pets');

    await app.tapButton('Save category');

    await expect(getCategory(page, 'Pets')).toBeChecked();
  });

  test('a one-off leaves the burn unchanged, and can be undone', async ({
    app,
    page,
  }) => {
    await app.fillField('Amount', '700');
    await page.getByRole('switch', {name: 'One-off'}).click();
    await app.tapButton('Save expense');
    await expect(app.getHeadline()).toHaveText('40');

    await app.tapButton('Undo');

    await expect(app.getHeadline()).toHaveText('54');
  });

  test('a refund raises the balance and lowers the burn', async ({
    app,
    page,
  }) => {
    await app.fillField('Amount', '300');
    await page.getByRole('switch', {name: 'Refund'}).click();

    await app.tapButton('Save refund');

    await expect(app.getHeadline()).toHaveText('75');
  });

  test('a linked receipt fills in the form', async ({app}) => {
    await app.selectOption('Receipt', 'Pumpa');

    await expect(app.getField('Amount')).toHaveValue('42.00');
    await expect(app.getField('Shop')).toHaveValue('Pumpa');
    await expect(app.getButton('Date: Yesterday, 15 June')).toBeVisible();
    await expect(
      app.getText('Category: Car, suggested by the receipt'),
    ).toBeVisible();
  });

  test('each limit has its message at the field', async ({app, page}) => {
    await app.fillField('Amount', '10000000000000');
    await app.fillField('Shop', 'a'.repeat(81));
    await app.fillField('Note', 'a'.repeat(501));

    await app.tapButton('Save expense');

    await expect(page.getByRole('alert')).toHaveText([
      'That amount is too large to keep exactly.',
      'Keep this to 80 characters.',
      'Keep this to 500 characters.',
    ]);
  });
});
