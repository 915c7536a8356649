import {
  countMounted,
  launchApp,
  seedOnboardedDatabase,
  waitUntilIdle,
} from './support/launchApp';
import {fireEvent, screen} from '@testing-library/react-native';
import {strings} from '@constants/languages';
import {AccountListScreen} from '@screens/[accounts]/AccountListScreen';
import {OnboardingScreen} from '@screens/[onboarding]/OnboardingScreen';
import {HomeScreen} from '@screens/[runway]/HomeScreen';
import {installLegacySqliteModule} from '../support/legacySqlite';

jest.mock('@screens/[runway]/HomeScreen', () => ({HomeScreen: jest.fn()}));
jest.mock('@screens/[onboarding]/OnboardingScreen', () => ({
  OnboardingScreen: jest.fn(),
}));

const launchWithRenderError = async component => {
  component.mockImplementation(() => {
    throw new Error('render failed');
  });
  await launchApp();
  expect(screen.getByText(strings.errors.renderFailed)).toBeOnTheScreen();
};

const pressElement = async element => {
  fireEvent.press(element);
  await waitUntilIdle();
};

beforeEach(() => {
  // React logs each error that a boundary catches, and the navigator the mocks' names.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

it('keeps the other tabs usable while Home cannot render', async () => {
  await seedOnboardedDatabase();
  await launchWithRenderError(HomeScreen);

  await pressElement(screen.getByRole('tab', {name: 'Accounts'}));

  expect(countMounted(AccountListScreen)).toBe(1);
});

it('renders a screen outside the tabs again after a retry', async () => {
  installLegacySqliteModule();
  await launchWithRenderError(OnboardingScreen);
  OnboardingScreen.mockReturnValue(null);

  await pressElement(screen.getByText(strings.common.retry));

  expect(countMounted(OnboardingScreen)).toBe(1);
});
