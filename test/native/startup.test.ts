import {
  countMounted,
  launchApp,
  seedOnboardedDatabase,
} from './support/launchApp';
import {screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {strings} from '@constants/languages';
import {MenuDrawer} from '@navigation/MenuDrawer';
import {OnboardingScreen} from '@screens/[onboarding]/OnboardingScreen';
import {installLegacySqliteModule} from '../support/legacySqlite';

beforeEach(installLegacySqliteModule);

it('starts at onboarding on a new phone', async () => {
  await launchApp();

  expect(countMounted(OnboardingScreen)).toBe(1);
});

it('starts at the main screens when an account is stored', async () => {
  await seedOnboardedDatabase();
  await launchApp();

  expect(countMounted(MenuDrawer)).toBe(1);
});

it('shows the failure screen when the database is unreadable', async () => {
  NativeModules.SQLite.backgroundExecuteSqlBatch = (
    _args,
    _onSuccess,
    onError,
  ) => onError('database disk image is malformed');
  await launchApp();

  expect(screen.getByText(strings.errors.openFailedTitle)).toBeOnTheScreen();
});
