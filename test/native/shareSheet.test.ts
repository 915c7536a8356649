import {
  launchApp,
  seedOnboardedDatabase,
  waitUntilIdle,
} from './support/launchApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {ProgressSheet} from '@components/organisms/ProgressSheet';
import {strings} from '@constants/languages';
import {nativeModules} from './support/nativeModules';

const pressButton = async label => {
  fireEvent.press(screen.getByText(label, {includeHiddenElements: true}));
  await waitUntilIdle();
};

it('opens the share sheet only after iOS dismisses the progress sheet', async () => {
  const {open} = nativeModules.RNShare;
  open.mockResolvedValue({success: false});
  await seedOnboardedDatabase();
  await launchApp();
  await pressButton(strings.settings.title);
  await pressButton(strings.settings.backup);
  await pressButton(strings.backup.create);
  const sheet = screen.UNSAFE_getByType(ProgressSheet);
  expect(open).not.toHaveBeenCalled();

  await act(async () => sheet.findByType(Modal).props.onDismiss());
  await waitUntilIdle();

  expect(open).toHaveBeenCalledTimes(1);
});
