import {
  countMounted,
  launchApp,
  seedOnboardedDatabase,
  waitUntilIdle,
} from './support/launchApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {strings} from '@constants/languages';
import {clipboard} from '@device/clipboard';
import {ReceiptPreviewScreen} from '@screens/[receipts]/ReceiptPreviewScreen';
import {MONTENEGRO_LINK} from '../receiptLink/links';
import {emitNativeEvent, nativeModules} from './support/nativeModules';

const text = strings.navigation.copiedLink;
const {getString, hasWebURL} = nativeModules.RNCClipboard;

const returnToApp = async () => {
  await act(async () => {
    emitNativeEvent('appState:change', 'background');
    emitNativeEvent('appState:change', 'active');
  });
  await waitUntilIdle();
};

describe.each([
  ['with', true, text.paste],
  ['without', false, text.open],
])(
  'a copied link, %s a paste prompt',
  (_name, readRequiresPrompt, actionLabel) => {
    beforeEach(async () => {
      jest.replaceProperty(clipboard, 'readRequiresPrompt', readRequiresPrompt);
      hasWebURL.mockResolvedValue(true);
      getString.mockResolvedValue(MONTENEGRO_LINK);
      await seedOnboardedDatabase();
      await launchApp();
    });

    it('is read before a tap only if reading does not prompt', () => {
      expect(getString).toHaveBeenCalledTimes(readRequiresPrompt ? 0 : 1);
    });

    it('opens the preview after a tap', async () => {
      fireEvent.press(screen.getByText(actionLabel));
      await waitUntilIdle();

      expect(countMounted(ReceiptPreviewScreen)).toBe(1);
    });

    it('is not offered again on return to the app', async () => {
      fireEvent.press(screen.getByLabelText(strings.common.dismiss));

      await returnToApp();

      expect(screen.queryByText(actionLabel)).toBeNull();
    });
  },
);
