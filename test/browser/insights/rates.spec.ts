import {expect, test} from '../support/fixtures';

const openRates = async app => {
  await app.openSample('old-rates', {isOffline: true});
  await app.openMenuItem('Settings');
  await app.tapButton(/^Exchange rates/);
};

test('a typed rate replaces an old fetched one in the list', async ({app}) => {
  await openRates(app);

  await app.tapButton('1 BTC = 57,500 EUR Bitcoin · updated 3 days ago');
  await app.fillField('How many EUR is 1 BTC?', '60 000');
  await app.tapButton('Save rate');

  await expect(
    app.getButton('1 BTC = 60,000 EUR Bitcoin · typed by you today'),
  ).toBeVisible();
});

test('a rate typed in the wrong direction gets a warning', async ({
  app,
  page,
}) => {
  await openRates(app);
  await app.tapButton(/^1 BTC/);

  await page.getByRole('radio', {name: '1 EUR = … BTC'}).click();
  await app.fillField('How many BTC is 1 EUR?', '60000');

  await expect(app.getText(/far from the last rate/)).toBeVisible();
});

test('updating the rates offline says that it failed', async ({app}) => {
  await openRates(app);

  await app.tapButton('Update rates now');

  await expect(app.getText(/Rates couldn’t be updated/)).toBeVisible();
});
