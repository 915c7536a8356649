import {AccountDetailScreen} from '@screens/[accounts]/AccountDetailScreen';
import {AccountEditorScreen} from '@screens/[accounts]/AccountEditorScreen';
import {ArchiveAccountScreen} from '@screens/[accounts]/ArchiveAccountScreen';
import {CheckInScreen} from '@screens/[accounts]/CheckInScreen';
import {UpdateBalanceScreen} from '@screens/[accounts]/UpdateBalanceScreen';

export const ACCOUNTS_ROUTES = {
  AccountDetail: AccountDetailScreen,
  AccountEditor: AccountEditorScreen,
  ArchiveAccount: ArchiveAccountScreen,
  CheckIn: CheckInScreen,
  UpdateBalance: UpdateBalanceScreen,
};
