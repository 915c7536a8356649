import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/fixtures';

const tapRow = (page, name) => page.getByRole('button', {name}).click();

/** The preview's share sheet is a download. */
const shareFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapRow(page, buttonName),
  ]);
  await page.getByRole('dialog').waitFor({state: 'detached'});
  return readFile(await download.path(), 'utf8');
};

const pickBackup = async (page, text, buttonName = 'Restore from a backup') => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapRow(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'backup.jsonl',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
};

test.beforeEach(async ({app}) => {
  await app.openSample('one-month');
  await app.openMenuItem('Settings');
});

test('exports the history as CSV and as a journal', async ({page}) => {
  await tapRow(page, 'Export');
  expect(await shareFile(page, /^History/)).toContain(
    ',-1500.00,EUR,2700.00,Unexplained,',
  );
  expect(await shareFile(page, /^hledger journal/)).toContain(
    '-1500.00 EUR = 2700.00 EUR',
  );
});

test('a backup brings the data back at onboarding after an erase', async ({
  app,
  page,
}) => {
  await tapRow(page, 'No backup yet');
  const backupText = await shareFile(page, 'Back up now');
  await app.tapButton('Back');
  await app.tapButton('Erase everything');
  await expect(app.getSheet()).toContainText('Last backup: Today');
  await app.tapButton('Yes, erase everything');
  await expect(app.getButton('Get started')).toBeVisible();

  await pickBackup(page, backupText);
  await app.tapButton('Restore');

  await expect(app.getHeadline()).toContainText('54');
  await expect(app.getToast()).toContainText('Backup restored');
});

test('the rates are fetched again after an erase', async ({app, page}) => {
  await app.tapButton('Erase everything');
  await app.tapButton('Yes, erase everything');

  await app.tapButton('Get started');
  await app.tapButton('Continue with EUR');
  await app.fillField('What does the account hold?', '3000');
  await app.tapButton('Continue');
  await app.tapButton('Finish');

  await expect(page.getByRole('radio', {name: 'BTC'})).toBeEnabled();
});

test('a truncated backup is refused, and a whole one replaces the data after a warning', async ({
  app,
  page,
}) => {
  await tapRow(page, 'Backup and restore');
  const backupText = await shareFile(page, 'Back up now');

  await pickBackup(page, backupText.slice(0, -100));
  await expect(app.getSheet()).toContainText(
    'The end of this backup is missing',
  );
  await pickBackup(page, backupText, 'Choose another file');
  await expect(app.getSheet()).toContainText('This replaces everything');
  await app.tapButton('Replace my data');

  await expect(app.getHeadline()).toContainText('54');
});
