import {TOUR_GROUPS} from '../../test/browser/screens/tours';
import {visitScreens} from '../../test/browser/screens/visitScreens';
import {waitUntilIdle} from '../../test/browser/screens/waitUntilIdle';
import {test} from '../../test/browser/support/fixtures';

const VIEWPORTS = [
  // Taller than a phone, to include what lies below the fold.
  {width: 320, height: 1100},
  {width: 390, height: 844},
];

for (const [name, group] of Object.entries(TOUR_GROUPS)) {
  test(`capture ${name}`, ({app, page}) =>
    visitScreens({app, page}, group, async screenName => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({colorScheme});
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          await waitUntilIdle(page);
          await page.screenshot({
            path: `.cache/screenshots/${viewport.width}-${colorScheme}/${name}/${screenName}.png`,
          });
        }
      }
    }));
}
