import {expect, test} from '../support/fixtures';

const openDebts = async (app, sampleId) => {
  await app.openSample(sampleId);
  await app.openTab('Accounts', 'Debts');
};

const getDebt = (page, name = 'Car loan') => page.getByRole('group', {name});

const tapLoanButton = (page, name) =>
  getDebt(page).getByRole('button', {name}).click();

test('a new loan shows its interest, drag and pay-off date', async ({
  app,
  page,
}) => {
  await openDebts(app, 'one-month');
  await app.tapButton('Add a loan');
  await app.fillField('What do you owe?', '6,000');
  await app.fillField('Name', 'Car loan');
  await app.fillField('Yearly interest (APR)', '12 %');
  await app.fillField('Monthly payment', '300');

  await app.tapButton('Save loan');

  await expect(app.getToast()).toContainText('Runway 54 → 48 days');
  await expect(getDebt(page)).toContainText('Interest a month€60.00');
  await expect(getDebt(page)).toContainText('Drag on runway6.0 days');
  await expect(getDebt(page)).toContainText('May 202923 payments left');
});

test('a repaid loan offers to be archived', async ({app, page}) => {
  await openDebts(app, 'debt-warnings');
  await app.tapButton('Archive loan');

  await app.tapButton('Archive account');

  await expect(app.getToast()).toContainText('Phone archived');
  await expect(getDebt(page, 'Phone')).toBeHidden();
});

test.describe('with a loan and a card', () => {
  test.beforeEach(({app}) => openDebts(app, 'debts'));

  test('a payment below the interest never clears the loan', async ({
    app,
    page,
  }) => {
    await tapLoanButton(page, 'Edit');
    await app.fillField('Monthly payment', '50');

    await app.tapButton('Save loan');

    await expect(getDebt(page)).toContainText('never clears this loan');
  });

  test('an APR over 200 is refused at the field', async ({app, page}) => {
    await tapLoanButton(page, 'Edit');
    await app.fillField('Yearly interest (APR)', '200,1');

    await app.tapButton('Save loan');

    await expect(page.getByRole('alert')).toContainText('between 0 and 200%');
  });

  test('a payment repays its principal, and can be undone', async ({
    app,
    page,
  }) => {
    await app.tapButton('Record a payment');
    await app.tapButton('Save payment');
    await expect(getDebt(page)).toContainText('€5,760.00');

    await app.tapButton('Undo');

    await expect(getDebt(page)).toContainText('€6,000.00');
  });

  test('a payment of more than is owed is refused', async ({app, page}) => {
    await app.tapButton('Record a payment');
    await app.fillField('Amount', '6060.01');

    await app.tapButton('Save payment');

    await expect(page.getByRole('alert')).toContainText('more than you owe');
  });

  test('a payment from a dollar account can be corrected', async ({
    app,
    page,
  }) => {
    await app.tapButton('Record a payment');
    await app.selectOption('Paid from', 'Dollars');
    await expect(app.getField('What left Dollars')).toHaveValue('326.09');
    await app.fillField('What left Dollars', '330');
    await app.tapButton('Save payment');
    await tapLoanButton(page, 'History');
    await page.getByRole('button', {name: '+€240.00'}).click();
    await app.tapButton('Correct');

    await app.fillField('Of that, interest', '55');
    await expect(app.getField('What left Dollars')).toHaveValue('330.00');
    await app.tapButton('Save correction');

    await expect(app.getToast()).toContainText('€5,755.00');
  });

  test('repaying a card lowers what is due', async ({app, page}) => {
    await app.tapButton('Repay card');
    await app.fillField('Amount', '200');

    await app.tapButton('Save transfer');

    await expect(getDebt(page, 'Visa')).toContainText('Nothing owed');
    await expect(page.getByTestId('debt-summary')).toContainText(
      '€300.00 is due within 30 days, which takes 6.0 days off your runway.',
    );
  });

  test('an update of what is owed changes the interest', async ({
    app,
    page,
  }) => {
    await tapLoanButton(page, 'Update owed');
    await page.getByRole('textbox').first().fill('5000');

    await app.tapButton('Save balance');

    await expect(getDebt(page)).toContainText('Interest a month€50.00');
  });
});
