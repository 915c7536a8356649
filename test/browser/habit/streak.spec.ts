import {expect, test} from '../support/fixtures';

test('acceptance 11: a skipped week uses the freeze, and the streak continues', async ({
  app,
  page,
}) => {
  await app.openSample('four-weeks');
  await app.tapButton('Streak: 4 weeks');
  await expect(page.getByTestId('freeze-count')).toHaveText('1 of 3');

  await app.advanceClock(14);

  await expect(page.getByTestId('freeze-count')).toHaveText('0 of 3');
  await expect(page.getByTestId('current-streak')).toHaveText('4 weeks');
  await expect(
    page.getByRole('img', {name: 'Week of 21 June: Frozen'}),
  ).toBeVisible();
});

test('a change of cadence moves the streak reminder', async ({app, page}) => {
  await app.openSample('four-weeks');
  await app.openMenuItem('Streak & freezes');

  await page.getByRole('radio', {name: 'Daily'}).click();

  await expect
    .poll(async () =>
      (await app.listScheduledNotifications()).filter(
        ({kind}) => kind === 'streak',
      ),
    )
    .toMatchObject([{triggerAt: Date.parse('2027-06-17T19:00:00+02:00')}]);
});
