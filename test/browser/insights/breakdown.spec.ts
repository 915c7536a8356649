import {expect, test} from '../support/fixtures';

test('Spending lists shares, refunds and the unexplained part', async ({
  app,
}) => {
  await app.openSample('untidy-month', {isOffline: true});

  await app.openTab('Insights', 'Spending');

  await expect(app.getText('€1,920.00')).toBeVisible();
  await expect(app.getButton(/^Housing 20% €400\.00/)).toBeVisible();
  await expect(app.getButton(/^No category 5% €100\.00/)).toBeVisible();
  await expect(
    app.getButton(/^Shopping More refunded.* −\u2060€80\.00/),
  ).toBeVisible();
  await expect(app.getButton(/^Unexplained 75%.* €1,500\.00/)).toBeVisible();
});

test('a typed rate brings a left-out currency into the month', async ({
  app,
}) => {
  await app.openSample('untidy-month', {isOffline: true});
  await app.openTab('Insights', 'Spending');

  await app.tapButton('Type the ALL rate');
  await app.fillField('How many ALL is 1 EUR?', '100');
  await app.tapButton('Save rate');

  await expect(app.getButton(/^Travel 2% €50\.00/)).toBeVisible();
});

test('a slice leads to its entries', async ({app, page}) => {
  await app.openSample('untidy-month');
  await app.openTab('Insights', 'Spending');

  await page
    .getByRole('img', {name: /^Ring chart/})
    .click({position: {x: 140, y: 26}});

  await expect(page.getByRole('heading', {name: 'Housing'})).toBeVisible();
});

test('Income joins sources that differ only in case and accents', async ({
  app,
}) => {
  await app.openSample('untidy-month');

  await app.openTab('Insights', 'Income');

  await expect(app.getButton(/^Café Noć 75% €300\.00/)).toBeVisible();
  await expect(app.getButton(/^No source 25% €100\.00/)).toBeVisible();
});

test('Income opens on its latest month, and steps as far as the current one', async ({
  app,
}) => {
  await app.openSample('one-month');
  await app.openTab('Insights', 'Income');
  await expect(app.getText('May 2027')).toBeVisible();

  await app.tapButton('Next month');

  await expect(app.getText('No income in this month.')).toBeVisible();
  await expect(app.getButton('Next month')).toBeDisabled();
});
