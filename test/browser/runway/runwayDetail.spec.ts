import {expect, test} from '../support/fixtures';

test('the headline opens its arithmetic, including the time since', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');
  await app.advanceClock(10);

  await app.getHeadline().click();

  await expect(page.getByTestId('runway-equation')).toHaveText(
    /€2,(199|200)\.\d\d.*÷ €50\.00.*44 days/,
  );
  await expect(app.getText(/^10\.0 days at your usual pace/)).toBeVisible();
});

test('without a runway, the button leads to an earlier balance', async ({
  app,
  page,
}) => {
  await app.openSample('first-day');
  await app.getHeadline().click();

  await app.tapButton('Add an earlier balance');
  await app.fillField('What did the account hold?', '4500');
  await app.tapButton('Save balance');

  await expect(page.getByTestId('runway-equation')).toContainText('60 days');
});
