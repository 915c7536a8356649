import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import type {TintedIcon} from '@constants/icons/tintedIcon';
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
      icon: faScaleBalanced,
      tint: 'violet',
      onPress: () =>
        navigation.navigate(hasSeveralAccounts ? 'CheckIn' : 'UpdateBalance'),
    },
    income: {
      ...text.income,
      icon: faArrowUp,
      tint: 'green',
      onPress: () => navigation.navigate('IncomeEditor'),
    },
    expense: {
      ...text.expense,
      icon: faArrowDown,
      tint: 'orange',
      onPress: () => navigation.navigate('ExpenseEditor'),
    },
    transfer: {
      ...text.transfer,
      icon: faRightLeft,
      tint: 'teal',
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
