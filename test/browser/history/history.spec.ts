import {expect, test} from '../support/fixtures';

const openHistory = async (app, sampleId) => {
  await app.openSample(sampleId);
  await app.openTab('Accounts', 'History');
};

const getLines = app => app.getButton(/Balance after: /);
const getLine = (app, hasText) => getLines(app).filter({hasText});

const swipeLeft = async (page, row) => {
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + height / 2, {steps: 10});
  await page.mouse.up();
};

// A synthetic wheel event suspends Chromium's idle callbacks, which render the rows.
const scrollUntilRendered = (app, row) =>
  expect(async () => {
    await getLines(app).last().scrollIntoViewIfNeeded();
    expect(await row.count()).toBe(1);
  }).toPass({intervals: [250]});

test('acceptance 6: a correction shows the original, its reversal and the new line', async ({
  app,
}) => {
  await openHistory(app, 'income-to-correct');

  await getLine(app, 'Salary').click();
  await app.tapButton('Correct');
  await app.fillField('Amount', '450');
  await app.tapButton('Save correction');
  await expect(app.getButton(/^The original entry/)).toContainText('+€500.00');
  await app.tapButton('Back');

  await expect(getLines(app)).toHaveText([
    /Correction.*\+€450\.00.*€3,450\.00/,
    /Reversal.*−\u2060€500\.00.*€3,000\.00/,
    /Replaced.*\+€500\.00.*€3,500\.00/,
    /Starting balance.*€3,000\.00/,
  ]);
});

test('a swipe reverses a line on a later page, and the list keeps its position', async ({
  app,
  page,
}) => {
  await openHistory(app, 'long-history');
  await scrollUntilRendered(app, getLine(app, 'Snack 26'));

  await swipeLeft(page, getLine(app, 'Snack 26'));
  await app.tapButton('Reverse');
  await app.tapButton('Reverse it');

  await expect(getLine(app, /Reversal.*Snack 26/)).toBeInViewport();
});

test('a search keeps the running balance', async ({app, page}) => {
  await openHistory(app, 'mixed-history');

  await page.getByRole('searchbox').fill('carapic');

  await expect(getLines(app)).toHaveText([
    /Čarapić.*−\u2060€23\.48.*€3,631\.52/,
  ]);
});

test('filters combine, and can be cleared when nothing matches', async ({
  app,
}) => {
  await openHistory(app, 'mixed-history');

  await app.selectOption('Account', 'Dollars');
  await app.selectOption('Kind', 'Transfers');
  await expect(getLines(app)).toHaveText([/To Bank.*\$3,500\.00/]);
  await app.selectOption('Month', 'May 2027');
  await app.tapButton('Show everything');

  await expect(getLine(app, 'Washing machine')).toBeVisible();
});
