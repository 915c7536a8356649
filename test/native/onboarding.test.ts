import {launchApp, waitUntilIdle} from './support/launchApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {strings} from '@constants/languages';
import {installLegacySqliteModule} from '../support/legacySqlite';

const text = strings.onboarding;

beforeEach(installLegacySqliteModule);

it('goes back one step on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  fireEvent.press(screen.getByText(text.start));
  fireEvent.press(screen.getByText(text.nextWithCurrency('EUR')));
  await waitUntilIdle();
  expect(screen.getByText(text.steps.account.title)).toBeOnTheScreen();

  // Android calls the newest listener first, until one handles the press.
  const listeners = addListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.reverse().some(listener => listener()));

  expect(screen.queryByText(text.steps.account.title)).toBeNull();
  expect(screen.getByText(text.steps.currency.title)).toBeOnTheScreen();
});
