import {
  countMounted,
  httpAdapter,
  launchApp,
  seedOnboardedDatabase,
  waitUntilIdle,
} from './support/launchApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {strings} from '@constants/languages';
import {openDeviceDatabase} from '@device/database';
import {StreakScreen} from '@screens/[habit]/StreakScreen';
import {ReceiptPreviewScreen} from '@screens/[receipts]/ReceiptPreviewScreen';
import {ScannerScreen} from '@screens/[receipts]/ScannerScreen';
import {MONTENEGRO_LINK} from '../receiptLink/links';
import {installLegacySqliteModule} from '../support/legacySqlite';
import {coldStart, warmStart} from './support/entryPoints';
import {writeExternalFile} from './support/fileSystemModule';

let now = Date.now();

const sharePdf = start =>
  start.openLink(
    `file://${writeExternalFile('Documents/Inbox/receipt.pdf', 'pdf')}`,
  );
const openReceiptLink = start =>
  start.openLink(`app://scan?url=${encodeURIComponent(MONTENEGRO_LINK)}`);
const tapReminder = start =>
  start.tapNotification({
    id: 'streak',
    data: {url: 'app://streak', triggerAt: String(now)},
  });

const pressButton = async label => {
  fireEvent.press(screen.getByText(label));
  await waitUntilIdle();
};

beforeEach(async () => {
  // Identical requests within two seconds count as one.
  now += 10_000;
  jest.spyOn(Date, 'now').mockReturnValue(now);
  await seedOnboardedDatabase();
});

describe.each([
  ['deep link', start => start.openLink('app://scan'), ScannerScreen],
  ['quick action', start => start.pressQuickAction(), ScannerScreen],
  ['App Intent', start => start.runScanIntent(), ScannerScreen],
  ['shared PDF', sharePdf, ReceiptPreviewScreen],
  ['reminder', tapReminder, StreakScreen],
])('%s', (_name, triggerEntry, expectedScreen) => {
  it('opens its screen once from a cold start', async () => {
    triggerEntry(coldStart);

    await launchApp();

    expect(countMounted(expectedScreen)).toBe(1);
  });

  it('opens its screen once from a warm start', async () => {
    await launchApp();

    await act(async () => triggerEntry(warmStart));
    await waitUntilIdle();

    expect(countMounted(expectedScreen)).toBe(1);
  });
});

describe('an entry point used before onboarding', () => {
  const finishOnboarding = async () => {
    const text = strings.onboarding;
    await pressButton(text.start);
    await pressButton(text.nextWithCurrency('EUR'));
    fireEvent.changeText(
      screen.getByLabelText('What does the account hold?'),
      '3000',
    );
    await pressButton(text.next);
    await pressButton(text.finish);
  };

  beforeEach(async () => {
    installLegacySqliteModule();
    coldStart.openLink('app://scan');
    await launchApp();
  });

  it('opens its screen only when onboarding is done', async () => {
    expect(countMounted(ScannerScreen)).toBe(0);

    await finishOnboarding();

    expect(countMounted(ScannerScreen)).toBe(1);
  });
});

describe.each([
  ['link', openReceiptLink, strings.scan.preview.confirmLink],
  ['PDF', sharePdf, strings.scan.preview.confirmPdf],
])('a %s from another app', (_name, triggerEntry, confirmLabel) => {
  const listUploads = () =>
    httpAdapter.mock.calls.filter(([{method}]) => method === 'post');

  beforeEach(async () => {
    triggerEntry(coldStart);
    await launchApp();
  });

  it('is uploaded only after a tap', async () => {
    expect(listUploads()).toHaveLength(0);

    await pressButton(confirmLabel);

    expect(listUploads()).toHaveLength(1);
  });

  it('is not stored when the user leaves the preview', async () => {
    fireEvent.press(screen.getByLabelText(strings.common.back));
    await waitUntilIdle();

    const database = await openDeviceDatabase();
    expect(await database.query('SELECT id FROM receipts')).toEqual([]);
  });
});
