import {expect, test} from '../support/fixtures';

test('personal inflation names what moves it', async ({app, page}) => {
  await app.openSample('two-shops');

  await app.openTab('Receipts', 'Inflation');

  // (10% of 27.80 − 10% of 5.30) ÷ 36.30, out of 43.30 spent.
  await expect(page.getByTestId('inflation-card')).toHaveText(
    /\+6.2% a year.*3 products: 84%/,
  );
  await expect(app.getButton(/Sir gauda.*\+10%/)).toBeVisible();
  await expect(app.getButton(/Banane.*−10%/)).toBeVisible();
});

test('an early figure leads with the change observed', async ({app, page}) => {
  await app.openSample('early-prices');
  await app.openTab('Receipts', 'Inflation');

  await app.tapButton('Track a product');
  await app.tapButton(/Sir gauda.*Track/);

  const earlyFigure = /\+10% in 3 weeks.*Too early for a yearly figure/;
  await expect(page.getByTestId('inflation-card')).toHaveText([
    earlyFigure,
    earlyFigure,
  ]);
});

test.describe('a product that was never scanned', () => {
  test.beforeEach(async ({app}) => {
    await app.openSample('one-month');
    await app.openTab('Receipts', 'Inflation');
    await app.tapButton('Track prices by hand');
    await app.tapButton(/Something never scanned/);
    await app.fillField('Name', 'Haircut');
    await app.tapButton('Track it');
    await app.fillField('Price per piece', '10');
    await app.selectDate('Date', '2026-06-16');
    await app.tapButton('Save price');
  });

  test('gets a yearly figure from a second manual price', async ({
    app,
    page,
  }) => {
    await app.tapButton('Add a price for Haircut');
    await app.fillField('Price per piece', '11,50');
    await app.tapButton('Save price');

    await expect(page.getByTestId('inflation-card')).toContainText(
      '+15% a year',
    );
  });

  test('loses a deleted price', async ({app}) => {
    await app.tapButton(/^Haircut/);

    await app.tapButton('Delete the price from 16 Jun 2026');

    await expect(app.getText(/^No price in this period/)).toBeVisible();
  });
});
