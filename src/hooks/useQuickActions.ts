import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {TRANSACTION_ICONS} from '@constants/icons/transactionIcons';
import {strings} from '@constants/languages';
import {isActive} from '@domain/ledger/account';
import {useAppNavigation} from './useAppNavigation';
import {useAppStore} from './useAppStore';

export interface QuickAction extends TintedIcon {
  title: string;
  subtitle: string;
  onPress(): void;
}

/** The actions behind the plus button and the buttons on Home. */
export const useQuickActions = () => {
  const navigation = useAppNavigation();
  const hasSeveralAccounts = useAppStore(
    ({accounts}) => accounts.filter(isActive).length > 1,
  );
  const text = strings.navigation.quickActions;
  return {
    balance: {
      ...text.balance,
      ...TRANSACTION_ICONS.balance,
      onPress: () =>
        navigation.navigate(hasSeveralAccounts ? 'CheckIn' : 'UpdateBalance'),
    },
    income: {
      ...text.income,
      ...TRANSACTION_ICONS.income,
      onPress: () => navigation.navigate('IncomeEditor'),
    },
    expense: {
      ...text.expense,
      ...TRANSACTION_ICONS.expense,
      onPress: () => navigation.navigate('ExpenseEditor'),
    },
    transfer: {
      ...text.transfer,
      ...TRANSACTION_ICONS.transfer,
      onPress: () => navigation.navigate('TransferEditor'),
    },
    scan: {
      ...text.scan,
      icon: faQrcode,
      tint: 'blue',
      onPress: () => navigation.navigate('Scanner'),
    },
  } satisfies Record<string, QuickAction>;
};
