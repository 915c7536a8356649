import QRCode from 'qrcode';
import {createSampleQrText} from '../../../dev/backend/sampleReceipts';
import {
  createPdf,
  drawImageQr,
  requirePassword,
} from '../../backend/support/createPdf';
import {TEST_START_TIME} from '../support/appDriver';
import {expect, test} from '../support/fixtures';

const QR_TEXT = createSampleQrText('groceries', Date.parse(TEST_START_TIME));

const scanSample = async (app, label) => {
  await app.openQuickAction('Scan receipt');
  await app.tapButton(label);
};

test.beforeEach(({app}) => app.openSample('with-cash'));

test('acceptance 9: a second scan is refused and saves nothing', async ({
  app,
}) => {
  await scanSample(app, 'Groceries at Market Lipa');
  await app.getText('BANANE').waitFor();
  await app.tapButton('Save receipt');
  await app.getText('Official copy').waitFor();
  await app.tapButton('Back');

  await scanSample(app, 'Groceries at Market Lipa');

  await expect(app.getText('You already saved this receipt')).toBeVisible();
  await expect(app.getButton('Open the saved receipt')).toBeVisible();
  await app.tapButton('Back');
  await app.openTab('Receipts');
  await expect(app.getButton(/€23\.40/)).toHaveCount(1);
});

test('an offline scan is pending until the connection returns', async ({
  app,
}) => {
  await app.setConditions({isOffline: true});
  await app.openTab('Receipts');
  await scanSample(app, 'Groceries at Super Bor');
  await app.getButton('Try now').waitFor();
  await app.tapButton('Back');
  await expect(app.getText('Pending')).toBeVisible();

  await app.setConditions({isOffline: false});

  await expect(app.getText('Super Bor')).toBeVisible();
  await expect(app.getText('Pending')).toBeHidden();
});

test('leaving the preview during a slow lookup keeps the receipt', async ({
  app,
  page,
}) => {
  const pendingRoute = new Promise(resolve =>
    page.route('**/receipts/resolve', resolve),
  );
  await app.openTab('Receipts');
  await scanSample(app, 'Groceries at Super Bor');
  await expect(app.getText('€21.10')).toBeVisible();

  await app.tapButton('Back');
  await app.getText('Pending').waitFor();
  await (await pendingRoute).continue();

  await expect(app.getText('Super Bor')).toBeVisible();
});

test('an unsupported country leads to a photo receipt', async ({app}) => {
  await scanSample(app, 'An unsupported country');
  await expect(
    app.getText('Country not yet supported; save as photo receipt'),
  ).toBeVisible();

  await app.tapButton('Save as photo receipt');
  await app.tapButton('Take a photo');
  await app.fillField('Total', '12,50');
  await app.fillField('Shop', 'Pijaca');
  await app.tapButton('Save receipt');

  await expect(app.getText('€12.50')).toBeVisible();
  await expect(app.getButton('View the photo')).toBeVisible();
});

test('going back from a new photo asks before discarding it', async ({app}) => {
  await app.openTab('Receipts');
  await scanSample(app, 'Take a photo');
  await app.getButton('View the photo').waitFor();

  await app.tapButton('Back');
  await expect(app.getText('This receipt won’t be kept.')).toBeVisible();
  await app.tapButton('Discard');

  await expect(app.getText('No receipts yet')).toBeVisible();
});

test('the code in an imported picture is read on request', async ({
  app,
  page,
}) => {
  const buffer = await QRCode.toBuffer(QR_TEXT);
  page.on('filechooser', chooser =>
    chooser.setFiles({name: 'receipt.png', mimeType: 'image/png', buffer}),
  );
  await scanSample(app, 'Import picture');

  await app.tapButton(/^Read its QR code/);

  await expect(app.getText('BANANE')).toBeVisible();
  await expect(app.getButton('View the photo')).toBeVisible();
});

test('a total in lek asks for the amount in euros', async ({app}) => {
  await scanSample(app, 'An Albanian receipt');
  await app.tapButton('Save receipt');
  await app.tapButton('Log total as expense · Cash');
  await expect(app.getField('Amount in Cash')).toHaveValue(/^\d+\.\d\d$/);

  await app.getSheet().getByRole('button', {name: 'Log total'}).click();

  await expect(app.getText('Logged as an expense')).toBeVisible();
});

test('with the camera denied, a link is read from a message', async ({app}) => {
  await app.setConditions({isCameraDenied: true});
  await app.tapButton('Scan receipt');

  await app.tapButton('Paste a link');
  await app.fillField('Receipt link', `Your receipt: ${QR_TEXT}. Thanks!`);
  await app.tapButton('Read the link');

  await expect(app.getText('BANANE')).toBeVisible();
});

test('the camera starts on return from Settings', async ({app}) => {
  await app.setConditions({isCameraDenied: true});
  await app.tapButton('Scan receipt');

  await app.tapButton('Open Settings');

  await expect(app.getButton('Take a photo')).toBeEnabled();
});

test('a shared PDF is uploaded only after a tap, and Cancel discards it', async ({
  app,
  page,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  const pdf = await createPdf(drawImageQr(QR_TEXT));
  await app.sendEntryEvent({
    type: 'pdf',
    uri: `data:application/pdf;base64,${pdf.toString('base64')}`,
  });
  await app.getText('Read this PDF?').waitFor();
  expect(requestUrls.join()).not.toContain('/api/receipts/');

  await app.tapButton('Send and read it');
  await app.getText('BANANE').waitFor();
  await app.tapButton('Cancel');
  await app.getHeadline().waitFor();
  await page.reload();

  await app.openTab('Receipts');
  await expect(app.getText('No receipts yet')).toBeVisible();
});

test('a locked PDF is refused by its cause', async ({app, page}) => {
  const buffer = await createPdf(requirePassword);
  page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'receipt.pdf',
      mimeType: 'application/pdf',
      buffer,
    }),
  );
  await app.tapButton('Scan receipt');

  await app.tapButton('Import PDF');

  await expect(app.getText('This PDF needs a password')).toBeVisible();
});
