import {expect, test} from '../support/fixtures';

test('with notifications denied, a due streak reminder on Home opens the streak', async ({
  app,
}) => {
  await app.openSample('four-weeks', {areNotificationsDenied: true});
  await app.advanceClock(11.5);

  await app.tapButton(/^The week ends today/);

  await expect(app.getText(/^This week is still open/)).toBeVisible();
});

test('a warranty reminder whose time has passed shows until it is dismissed', async ({
  app,
}) => {
  await app.openSample('scan-streak');
  const reminder = app.getText(
    'Your purchase from Market Lipa is covered until 6 July.',
  );
  await expect(reminder).toBeVisible();

  await app.tapButton('Dismiss: A warranty ends soon');

  await expect(reminder).toHaveCount(0);
});
