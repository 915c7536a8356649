import {expect, test} from '../support/fixtures';

const getChart = page => page.getByRole('img', {name: /^Runway chart/});

test('Trend is locked with one balance, and leads to an update', async ({
  app,
  page,
}) => {
  await app.openSample('first-day');

  await app.openTab('Insights');

  await expect(app.getButton(/^Update/)).toBeVisible();
  await expect(page.getByRole('radio', {name: '6M'})).toHaveCount(0);
});

test('two balances a week apart unlock Trend, which says why it is empty', async ({
  app,
}) => {
  await app.openSample('one-week');

  await app.openTab('Insights');

  await expect(app.getText('Nothing to draw yet')).toBeVisible();
  await expect(app.getText(/at least 14 days after/)).toBeVisible();
});

test('each range starts on its own day and ends at the headline', async ({
  app,
  page,
}) => {
  await app.openSample('ten-years');
  const headline = await app.getHeadline().textContent();
  await app.openTab('Insights');

  for (const [range, firstDate] of [
    ['6M', '16 December 2026'],
    ['1Y', '16 June 2026'],
    ['All', '6 September 2017'],
  ]) {
    await page.getByRole('radio', {name: range}).click();

    await expect(getChart(page)).toHaveAccessibleName(
      new RegExp(`on ${firstDate} to ${headline} days on 16 June`),
    );
  }
});

test('a sideways drag reads out the nearest day', async ({app, page}) => {
  await app.openSample('one-month', {isOffline: true});
  await app.advanceClock(10);
  await app.openTab('Insights');
  const {x, y, width} = await getChart(page).boundingBox();

  await page.mouse.move(x + width - 10, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + 80, {steps: 12});

  await expect(page.getByTestId('chart-readout')).toHaveText('54 days16 Jun');
});

test('a money lens charts the money left', async ({app, page}) => {
  await app.openSample('old-rates');
  await app.openTab('Insights');

  await app.getRunwayPill().click();

  await expect(getChart(page)).toHaveAccessibleName(
    /from \$3,260\.87 on 17 May to \$2,934/,
  );
  await expect(app.getText(/€/)).toHaveCount(0);
});

test('a back-dated balance redraws the past', async ({app, page}) => {
  await app.openSample('thirty-a-day');
  await app.openTab('Insights');
  await expect(getChart(page)).toHaveAccessibleName(/from 70 days on 16 June/);

  await app.openQuickAction('Update balance');
  await page.getByRole('textbox').first().fill('2000');
  await app.selectDate('Date', '2027-06-06');
  await app.tapButton(/^Save/);

  await expect(getChart(page)).toHaveAccessibleName(/from 40 days on 6 June/);
  await expect(app.getText('+30 days')).toBeVisible();
});
