import {expect, test} from '../support/fixtures';
import {findOverflowingTexts, findSplitWords} from './findViolations';
import {TOUR_GROUPS} from './tours';
import {visitScreens} from './visitScreens';

test.use({viewport: {width: 320, height: 568}});

test('long names and amounts overflow on no screen', ({app, page}) =>
  visitScreens({app, page}, TOUR_GROUPS.longText, async screenName => {
    expect.soft(await findOverflowingTexts(page), screenName).toEqual([]);
  }));

test('a title stays whole beside a wide runway pill', async ({app, page}) => {
  await app.openSample('one-month');
  await page.getByRole('radio', {name: 'BTC'}).click();

  await app.openTab('Accounts');

  await expect(app.getRunwayPill()).toContainText('₿');
  await expect.poll(() => findSplitWords(page)).toEqual([]);
});

test('a toast leaves a tall footer uncovered', async ({app}) => {
  await app.openSample('with-cash', {isOffline: true});
  await app.openQuickAction('Scan receipt');

  await app.tapButton('Groceries at Super Bor');

  await expect(async () => {
    const chip = await app.getButton('Paid from: Cash').boundingBox();
    const toast = await app.getToast().boundingBox();
    expect(toast.y + toast.height).toBeLessThanOrEqual(chip.y);
  }).toPass();
});

test('a check-in shows its runway without scrolling', async ({app}) => {
  await app.openSample('check-in-due');
  await app.tapButton('Update balance');

  await app.fillField('Holds now: Bank', '2700');

  await expect(app.getText('Runway after saving')).toBeInViewport();
});
