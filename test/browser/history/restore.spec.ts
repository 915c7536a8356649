import {expect, test} from '../support/fixtures';

test('an open History shows the restored data after a restore replaces its accounts', async ({
  app,
  page,
}) => {
  await app.openSample('first-day');
  await app.openMenuItem('Settings');
  await app.tapButton(/^Backup and restore/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Back up now'),
  ]);
  await app.openSample('mixed-history');
  await app.openTab('Accounts', 'History');
  await app.getButton(/^Household/).waitFor();

  await app.openMenuItem('Settings');
  await app.tapButton(/^Backup and restore/);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(/^Restore from a backup/),
  ]);
  await chooser.setFiles(await download.path());
  await app.tapButton('Replace my data');
  await app.openTab('Accounts', 'History');

  await expect(app.getButton(/Balance after: /)).toHaveText([
    /Starting balance/,
  ]);
});
