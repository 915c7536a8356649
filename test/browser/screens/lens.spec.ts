import {expect, test} from '../support/fixtures';
import {findAmountsWithoutWorth, findUnconvertedFigures} from './findFigures';
import {TOUR_GROUPS} from './tours';
import {visitScreens} from './visitScreens';
import {waitUntilIdle} from './waitUntilIdle';

const RUNWAY_LABEL = /(Switch lens|How this is worked out)$/;
const LENS_UNITS = {BTC: '₿', Days: 'days'};

/** Uses Home's switcher, which stays mounted, because a sheet covers the runway pill. */
const switchLens = async (page, name) => {
  await page
    .locator('[aria-label="Lens"] [role="radio"]', {hasText: name})
    .dispatchEvent('click');
  await expect(
    page.getByLabel(RUNWAY_LABEL).filter({visible: true}),
  ).toContainText(LENS_UNITS[name]);
  await waitUntilIdle(page);
};

for (const name of ['money', 'receipts', 'scanning']) {
  test(`the lens reaches every figure: ${name}`, ({app, page}) =>
    visitScreens({app, page}, TOUR_GROUPS[name], async screenName => {
      await switchLens(page, 'BTC');
      expect.soft(await findUnconvertedFigures(page), screenName).toEqual([]);

      await switchLens(page, 'Days');
      expect.soft(await findAmountsWithoutWorth(page), screenName).toEqual([]);
    }));
}
