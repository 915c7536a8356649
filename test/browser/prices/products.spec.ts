import {expect, test} from '../support/fixtures';

const getProductRows = page => page.getByTestId('product-row');
const openProduct = (page, name) =>
  getProductRows(page).filter({hasText: name}).click();

test.beforeEach(async ({app}) => {
  await app.openSample('two-shops');
  await app.openTab('Receipts', 'Products');
});

test('the period and the search narrow the totals', async ({page}) => {
  const totals = page.getByTestId('product-totals');
  await expect(totals).toContainText('€43.30');

  await page.getByRole('radio', {name: 'Month'}).click();
  await page.getByRole('searchbox', {name: 'Search products'}).fill('GAUDA');

  await expect(totals).toContainText('€19.80');
  await expect(getProductRows(page)).toHaveText([/2\skg · €9.90 per kg/]);
});

test('a product shows its trend and marks the cheapest shop', async ({
  page,
}) => {
  await openProduct(page, 'Sir gauda');

  await expect(page.getByTestId('product-trend')).toHaveText('+10% a year');
  await expect(page.getByTestId('shop-price')).toHaveText([
    /Market Lipa.*Cheapest.*€8.80/,
    /Super Bor.*€11.00.*25% dearer/,
  ]);
});

test('a money lens keeps the shelf price readable', async ({app, page}) => {
  await app.getRunwayPill().click();

  await expect(page.getByTestId('due-row')).toHaveText(
    /Cheapest at Market Lipa.*\$1.09.*€1.00 per litre/,
  );
});

test('one tap merges a likely match, and Undo separates it', async ({
  app,
  page,
}) => {
  const coffeeRows = getProductRows(page).filter({hasText: 'kafa'});

  await app.tapButton('Merge');
  await expect(coffeeRows).toHaveText([/€5.50/]);

  await app.tapButton('Undo');
  await expect(coffeeRows).toHaveCount(2);
});

test('the next likely match appears with Merge disabled', async ({
  app,
  page,
}) => {
  await app.openQuickAction('Scan receipt');
  await app.tapButton('Groceries at Market Lipa');
  await app.getText('BANANE').waitFor();
  await app.tapButton('Back');
  const badge = await app.getText(/to check$/).elementHandle();
  await expect(app.getButton('Merge')).toBeEnabled();
  const button = await app.getButton('Merge').elementHandle();

  // The state is read in the page, so that a slow machine cannot miss it.
  const isDisabled = await page.evaluate(
    ([badgeElement, buttonElement]) =>
      new Promise(resolve => {
        const countText = badgeElement.textContent;
        new MutationObserver(() => {
          if (!document.body.textContent.includes(countText)) {
            resolve(buttonElement.disabled);
          }
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        });
        buttonElement.click();
      }),
    [badge, button],
  );

  expect(isDisabled).toBe(true);
});

test('a product merged by hand can be separated later', async ({app, page}) => {
  await openProduct(page, 'Kafa mljevena');
  await app.tapButton(/Same product as/);

  await app.tapButton(/KAFA MLJEV/);
  await expect(page.getByTestId('shop-price')).toHaveCount(2);

  await app.tapButton('Separate');
  await expect(page.getByTestId('shop-price')).toHaveCount(1);
});

test('a typed pack size gives a price per kilo', async ({app, page}) => {
  await openProduct(page, 'Keks');
  await app.tapButton(/Name, size and category/);

  await page.getByRole('radio', {name: 'g', exact: true}).click();
  await app.fillField('Pack size in g', '300');
  await app.tapButton('Save product');

  await expect(page.getByTestId('shop-price')).toHaveText(/€5.00.*per kg/);
});
