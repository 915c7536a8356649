import {expect, test} from '../support/fixtures';

const openLine = (app, hasText) =>
  app
    .getButton(/Balance after: /)
    .filter({hasText})
    .click();

test.beforeEach(async ({app}) => {
  await app.openSample('mixed-history');
  await app.openTab('Accounts', 'History');
});

test('a corrected update keeps its named parts', async ({app, page}) => {
  await openLine(app, '€276.52 left to name');
  await app.tapButton('Correct');
  await app.fillField('What did the account hold?', '2800');

  await app.tapButton('Save correction');

  await expect(page.getByTestId('total-card')).toHaveText(
    /Correction.*−\u2060€831\.52/,
  );
  await expect(app.getButton(/^Housing/)).toContainText('€600.00');
});

test('a transfer across currencies is corrected from its receiving side', async ({
  app,
}) => {
  await app.selectOption('Kind', 'Transfers');
  await openLine(app, 'From Dollars');
  await app.tapButton('Correct');
  await app.fillField('What arrived in Bank', '460');

  await app.tapButton('Save correction');

  await expect(app.getText('€3,210.00 after this')).toBeVisible();
  await expect(app.getText('$3,500.00 after this')).toBeVisible();
});

test('reversing a payment says which later balances absorb it', async ({
  app,
}) => {
  await app.selectOption('Kind', 'Loan payments');
  await openLine(app, 'Payment on Car loan');

  await app.tapButton('Reverse');

  await expect(app.getText(/stays as it is/)).toHaveText([
    'The Bank balance you entered for 15 June stays as it is. Unexplained spending goes up by €250.00.',
    'The Car loan balance you entered for 10 June stays as it is.',
  ]);
});

test('a refused reversal leads to the named parts that prevent it', async ({
  app,
}) => {
  await openLine(app, 'Correction');
  await app.tapButton('Reverse');

  await app.tapButton('See the named parts');

  await expect(app.getSheet()).toBeHidden();
  await expect(app.getButton(/^Housing/)).toContainText('€600.00');
});

test('reversing an update warns that its named parts go too', async ({app}) => {
  await openLine(app, '€276.52 left to name');

  await app.tapButton('Reverse');

  await expect(app.getSheet()).toContainText(
    'Its named parts, €600.00 in all, are removed too.',
  );
});
