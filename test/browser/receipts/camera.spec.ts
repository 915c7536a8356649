import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';
import {createSampleQrText} from '../../../dev/backend/sampleReceipts';
import {getChromiumLaunchOptions} from '../../../dev/chromium';
import {TEST_START_TIME} from '../support/appDriver';
import {expect, test} from '../support/fixtures';

const VIDEO_PATH = path.resolve('.cache/receipt-code.y4m');
const FRAME_SIZE = 720;
const MODULE_SIZE = 8;
const QUIET_ZONE_SIZE = 100;

/** Writes a one-frame YUV 4:2:0 video of a QR code, which Chromium plays as its camera. */
const writeQrVideo = qrText => {
  const {modules} = QRCode.create(qrText);
  const luma = Buffer.alloc(FRAME_SIZE ** 2, 235);
  for (let y = 0; y < modules.size * MODULE_SIZE; y++) {
    for (let x = 0; x < modules.size * MODULE_SIZE; x++) {
      if (
        modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE))
      ) {
        luma[(y + QUIET_ZONE_SIZE) * FRAME_SIZE + x + QUIET_ZONE_SIZE] = 16;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, 128);
  mkdirSync(path.dirname(VIDEO_PATH), {recursive: true});
  writeFileSync(VIDEO_PATH, Buffer.concat([Buffer.from(header), luma, chroma]));
};

test.use({
  permissions: ['camera'],
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test.beforeAll(() =>
  writeQrVideo(createSampleQrText('groceries', Date.parse(TEST_START_TIME))),
);

test('acceptance 8: a scanned receipt is stored and its total lowers Cash', async ({
  app,
  page,
}) => {
  await app.openSample('with-cash');
  await app.tapButton('Scan receipt');
  await expect(app.getText('BANANE')).toBeVisible();

  await app.tapButton('Save receipt');
  await app.tapButton('Log total as expense · Cash');
  await expect(app.getText('Cash · Groceries · 16 Jun')).toBeVisible();
  await page.reload();

  await app.openTab('Accounts');
  await expect(page.getByRole('radio', {name: 'Cash €76.60'})).toBeVisible();
  await app.openTab('Receipts');
  await app.tapButton(/^Market Lipa 16 Jun.*€23\.40/);
  await app.tapButton('Show all 7 items');
  await expect(app.getText('MASLINOVO ULJE 0,75L')).toBeVisible();
});
