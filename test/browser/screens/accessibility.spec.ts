import {expect, test} from '../support/fixtures';
import {
  findAxeViolations,
  findOverflowingTexts,
  findSmallTargets,
  findSplitWords,
} from './findViolations';
import {TOUR_GROUPS} from './tours';
import {visitScreens} from './visitScreens';
import {waitUntilIdle} from './waitUntilIdle';

// Tall, so that virtualised lists render more than their first rows.
test.use({viewport: {width: 320, height: 900}});

for (const name of ['empty', 'money', 'receipts', 'scanning']) {
  test(`every screen is accessible at 320 points: ${name}`, ({app, page}) => {
    const colorSchemes = ['dark', 'light'];
    return visitScreens({app, page}, TOUR_GROUPS[name], async screenName => {
      expect.soft(await findSmallTargets(page), screenName).toEqual([]);
      expect.soft(await findOverflowingTexts(page), screenName).toEqual([]);
      expect.soft(await findSplitWords(page), screenName).toEqual([]);
      // Starting with the previous screen's last scheme saves a full render.
      for (const colorScheme of colorSchemes.reverse()) {
        await page.emulateMedia({colorScheme});
        await waitUntilIdle(page);
        expect
          .soft(await findAxeViolations(page), `${screenName}, ${colorScheme}`)
          .toEqual([]);
      }
    });
  });
}

test('the ticking clock changes nothing for a screen reader', async ({
  app,
  page,
}) => {
  await app.openSample('one-month', {isOffline: true});
  const clock = page.getByTestId('countdown-clock');
  const statusLine = clock.locator('..');
  const snapshotBefore = await statusLine.ariaSnapshot();

  await expect(clock).not.toHaveText(await clock.textContent());

  expect(await statusLine.ariaSnapshot()).toBe(snapshotBefore);
});
