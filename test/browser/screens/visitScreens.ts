import {test} from '../support/fixtures';
import {closeSheet, confirmDiscard} from './actions';
import {trackDatabaseRequests, waitUntilIdle} from './waitUntilIdle';

const GROUP_TIMEOUT_MS = 600_000;

const returnToTabs = async ({app, page}) => {
  if (await app.getSheet().isVisible()) {
    await closeSheet({app});
  }
  while (await app.getButton('Back').isVisible()) {
    await app.tapButton('Back');
    await waitUntilIdle(page);
    if (await app.getSheet().isVisible()) {
      await confirmDiscard({app});
      await waitUntilIdle(page);
    }
  }
  if (await page.getByRole('tablist', {name: 'Daysworth'}).isHidden()) {
    await app.openMenuItem('Home');
  }
};

/** Loads the group's sample once, and calls `onScreen(screenName)` on each screen of its tours. */
export const visitScreens = async ({app, page}, group, onScreen) => {
  test.setTimeout(GROUP_TIMEOUT_MS);
  await page.emulateMedia({reducedMotion: 'reduce'});
  await trackDatabaseRequests(page);
  await app.openSample(group.sampleId);
  for (const [tourIndex, tour] of group.tours.entries()) {
    if (tourIndex > 0) {
      await returnToTabs({app, page});
    }
    for (const [screenName, actions] of Object.entries(tour)) {
      for (const runAction of actions) {
        await runAction({app, page});
      }
      if (screenName.endsWith('-sheet')) {
        await app.getSheet().waitFor();
      }
      await waitUntilIdle(page);
      await onScreen(screenName);
    }
  }
};
