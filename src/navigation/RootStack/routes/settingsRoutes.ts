import {AboutScreen} from '@screens/[settings]/AboutScreen';
import {BackupScreen} from '@screens/[settings]/BackupScreen';
import {ExportScreen} from '@screens/[settings]/ExportScreen';
import {RatesScreen} from '@screens/[settings]/RatesScreen';
import {UsageDataScreen} from '@screens/[settings]/UsageDataScreen';

export const SETTINGS_ROUTES = {
  About: AboutScreen,
  Backup: BackupScreen,
  Export: ExportScreen,
  Rates: RatesScreen,
  UsageData: UsageDataScreen,
};
