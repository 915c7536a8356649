import {expect, test} from '../support/fixtures';

const openLink = (app, url) => app.sendEntryEvent({type: 'url', url});

test.beforeEach(({app}) => app.openSample('one-month'));

test('an entry point closes an open sheet', async ({app}) => {
  await app.tapButton('Add');
  await app.getSheet().waitFor();

  await openLink(app, 'app://scan');

  await expect(app.getSheet()).toHaveCount(0);
});

test('a form keeps its input under the screen of a tapped reminder', async ({
  app,
}) => {
  await app.tapButton('Add income');
  await app.fillField('Amount', '120');

  await openLink(app, 'app://streak');
  await expect(app.getText('Current streak')).toBeVisible();
  await app.tapButton('Back');

  await expect(app.getField('Amount')).toHaveValue(/^120/);
});
