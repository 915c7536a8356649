import {expect, test} from '../support/fixtures';

test('shops are ranked by index, with the gaps in each basket', async ({
  app,
  page,
}) => {
  await app.openSample('two-shops');

  await app.openTab('Receipts', 'Shops');

  // The mean of 8.40 ÷ 9.70, 1.00 ÷ 1.10 and 1.90 ÷ 1.70 is 0.96.
  await expect(page.getByTestId('shop-index')).toHaveText([
    /Market Lipa.*96/,
    /Super Bor.*104/,
  ]);
  await expect(page.getByTestId('shop-basket')).toHaveText([
    /5 of 6 products/,
    /4 of 6 products/,
  ]);
});

test('a shop lists its cheaper and dearer products', async ({app, page}) => {
  await app.openSample('two-shops');
  await app.openTab('Receipts', 'Shops');
  const rows = page.getByTestId('shop-product');

  await page.getByTestId('shop-index').first().click();
  await expect(rows).toHaveText([
    /Sir gauda.*13% cheaper/,
    /Mlijeko.*9% cheaper/,
  ]);

  await page.getByRole('radio', {name: 'Dearer'}).click();
  await expect(rows).toHaveText([/Banane.*12% dearer/]);
});

test('with one shop, the tab says what unlocks it', async ({app}) => {
  await app.openSample('early-prices');

  await app.openTab('Receipts', 'Shops');

  await expect(app.getText(/same product from two shops/)).toBeVisible();
});
