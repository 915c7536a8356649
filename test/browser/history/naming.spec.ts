import {expect, test} from '../support/fixtures';

const AMOUNT_LABEL = 'How much of it?';

// Names 150 of the sample's 400 as Car, and returns to the breakdown.
test.beforeEach(async ({app, page}) => {
  await app.openSample('unexplained');
  await app.openTab('Insights', 'Spending');
  await app.tapButton(/^Unexplained/);
  await app.tapButton(/^Bank/);
  await app.fillField(AMOUNT_LABEL, '150');
  await page.getByRole('radio', {name: 'Car', exact: true}).click();
  await app.tapButton('Save part');
  await expect(app.getToast()).toContainText('Unexplained €400.00 → €250.00');
  await expect(app.getButton(/^Bank/)).toContainText('€150.00 named');
  await app.tapButton('Back');
});

const openNamedPart = async app => {
  await app.tapButton(/^Car/);
  await app.tapButton(/^Named part.*€150\.00/);
  await app.tapButton(/^Car/);
};

test('acceptance 7: naming a part changes the breakdown and not the balance', async ({
  app,
}) => {
  await expect(app.getButton(/^Car/)).toContainText('€150.00');
  await expect(app.getButton(/^Unexplained/)).toContainText('€250.00');

  await app.openTab('Accounts');

  await expect(app.getText('€2,600.00 in all')).toBeVisible();
});

test('a part can grow to the whole fall, and no further', async ({app}) => {
  await openNamedPart(app);

  await app.fillField(AMOUNT_LABEL, '400.01');
  await app.tapButton('Save part');
  await expect(app.getText('Only €400.00 is left to name.')).toBeVisible();
  await app.tapButton('All of it');
  await app.tapButton('Save part');

  await expect(app.getToast()).toContainText('Unexplained €250.00 → €0.00');
  await expect(app.getButton(/^Car/)).toContainText('€400.00');
});

test('removing an edited part returns its saved amount to Unexplained', async ({
  app,
}) => {
  await openNamedPart(app);
  await app.fillField(AMOUNT_LABEL, '20');

  await app.tapButton('Remove this part');

  await expect(app.getToast()).toContainText('Unexplained €250.00 → €400.00');
  await expect(app.getText('Where it went')).toBeVisible();
  await expect(app.getButton(/^Car/)).toBeHidden();
});
