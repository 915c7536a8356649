import {expect, test} from '../support/fixtures';

const typePrice = async (app, text) => {
  await app.openSample('thirty-a-day', {isOffline: true});
  await app.openMenuItem('Price in days');
  await app.fillField('What does it cost?', text);
};

test('acceptance 5: at 30 a day, 60 costs 2.0 days', async ({app}) => {
  await typePrice(app, '60');

  await expect(app.getText('2.0 days')).toBeVisible();
  await expect(app.getText('48 hours, at €30.00 a day')).toBeVisible();
  await expect(app.getText(/^Money lasts until/)).toHaveText([
    /25 August/,
    /23 August/,
  ]);
});

test('a price with too many decimals is refused while typing', async ({
  app,
}) => {
  await typePrice(app, '6.0001');

  await expect(app.getText('EUR has at most 2 decimals.')).toBeVisible();
});

test('a price in a currency without a rate converts once the rate is typed', async ({
  app,
}) => {
  await typePrice(app, '9000');
  await app.selectOption('Currency', /Albanian/);
  await expect(app.getText(/There is no ALL rate yet/)).toBeVisible();

  await app.tapButton('Type the ALL rate');
  await app.fillField('How many ALL is 1 EUR?', '100');
  await app.tapButton('Save rate');

  await expect(app.getText('3.0 days')).toBeVisible();
});

test('Price in days is locked without a burn', async ({app}) => {
  await app.openSample('first-day');

  await app.openMenuItem('Price in days');

  await expect(app.getText('Is it worth it?')).toBeVisible();
  await expect(app.getField('What does it cost?')).toHaveCount(0);
});
