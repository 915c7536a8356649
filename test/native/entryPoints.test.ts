import {
  countMounted,
  launchApp,
  seedOnboardedDatabase,
  waitUntilIdle,
} from './support/launchApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {StreakScreen} from '@screens/[habit]/StreakScreen';
import {ReceiptPreviewScreen} from '@screens/[receipts]/ReceiptPreviewScreen';
import {ScannerScreen} from '@screens/[receipts]/ScannerScreen';
import {coldStart, warmStart} from './support/entryPoints';
import {writeExternalFile} from './support/fileSystemModule';
import {nativeModules} from './support/nativeModules';

let now = Date.now();

const sharePdf = start =>
  start.openLink(
    `file://${writeExternalFile('Documents/Inbox/receipt.pdf', 'pdf')}`,
  );
const tapReminder = start =>
  start.tapNotification({
    id: 'streak',
    data: {url: 'app://streak', triggerAt: String(now)},
  });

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

describe('a link copied on iOS', () => {
  beforeEach(async () => {
    nativeModules.RNCClipboard.getString.mockClear();
    nativeModules.RNCClipboard.hasWebURL.mockResolvedValueOnce(true);
    await launchApp();
  });

  it('is not read before a tap', () => {
    expect(nativeModules.RNCClipboard.getString).not.toHaveBeenCalled();
  });

  it('opens the preview after a tap', async () => {
    fireEvent.press(screen.getByText('Paste'));
    await waitUntilIdle();

    expect(countMounted(ReceiptPreviewScreen)).toBe(1);
  });
});
