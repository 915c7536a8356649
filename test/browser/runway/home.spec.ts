import {expect, test} from '../support/fixtures';

const readClockSeconds = async page => {
  const text = await page.getByTestId('countdown-clock').textContent();
  const [days, hours, minutes, seconds] = text.split(':').map(Number);
  return ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
};

test('acceptance 3: the clock loses a second every second for a minute', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openSample('one-month');
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.clock.runFor(1000);
  const initialSeconds = await readClockSeconds(page);

  for (let elapsedSeconds = 1; elapsedSeconds <= 60; elapsedSeconds++) {
    await page.clock.runFor(1000);
    await expect
      .poll(() => readClockSeconds(page))
      .toBe(initialSeconds - elapsedSeconds);
  }
});

test('acceptance 4: the BTC lens converts the money left and the burn', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');

  await page.getByRole('radio', {name: 'BTC'}).click();

  await expect(app.getHeadline()).toHaveText(/^₿0\.04695/);
  await expect(app.getText(/₿0\.00086957 a day/)).toBeVisible();
  await expect(app.getText(/€/)).toHaveCount(0);
});

test('acceptance 4: offline, a rate over a day old gets a dated badge', async ({
  app,
  page,
}) => {
  await app.openSample('old-rates', {isOffline: true});

  await page.getByRole('radio', {name: 'BTC'}).click();

  await expect(app.getText('rates from 13 Jun')).toBeVisible();
});

test('a lens without a rate is disabled, with the reason', async ({
  app,
  page,
}) => {
  await app.openSample('one-month', {isOffline: true});

  await expect(page.getByRole('radio', {name: 'BTC'})).toBeDisabled();
  await expect(app.getText(/No rate for USD or BTC yet/)).toBeVisible();
});

test('the runway keeps falling while the user is away', async ({app}) => {
  await app.openSample('one-month', {isOffline: true});

  await app.advanceClock(31);

  await expect(app.getHeadline()).toHaveText('23');
  await expect(app.getText('Last updated 31 days ago')).toBeVisible();
});

test('with no account counting, Home gives that as the reason', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');
  await app.openTab('Accounts');
  await app.tapButton('Details');
  await app.tapButton('Edit');
  await page.getByRole('switch', {name: 'Counts toward runway'}).click();
  await app.tapButton('Save account');
  await app.getToast().waitFor();
  await app.tapButton('Back');

  await app.openTab('Home');

  await expect(app.getText(/needs an account that counts/)).toBeVisible();
  await expect(app.getText(/14 days/)).toHaveCount(0);
});

test('the data survives a reload', async ({app, page}) => {
  await app.openSample('one-month');

  await page.reload();

  await expect(app.getHeadline()).toHaveText('54');
});

test('a database that will not open is reported and kept', async ({
  app,
  page,
}) => {
  await app.openSample('one-month');
  await app.setConditions({isDatabaseCorrupt: true});
  await page.reload();
  await expect(app.getText('Your data won’t open')).toBeVisible();

  await app.setConditions({isDatabaseCorrupt: false});
  await app.tapButton('Try again');

  await expect(app.getHeadline()).toHaveText('54');
});

test('the runway pill moves to the next lens', async ({app}) => {
  await app.openSample('old-rates');
  await app.openTab('Insights');

  await app.getRunwayPill().click();

  await expect(app.getRunwayPill()).toHaveText(/^\$2,934/);
});
