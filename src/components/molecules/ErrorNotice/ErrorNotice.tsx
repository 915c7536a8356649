import type {ButtonAction} from '@components/atoms/Button';
import {strings} from '@constants/languages';
import {addDays} from '@domain/calendar/day';
import {LedgerError} from '@domain/ledger/LedgerError';
import {useAppNavigation, type AppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {describeError} from '@utils/describeError';
import {Notice} from '../Notice';

const getRecoveryAction = (
  {violation}: LedgerError,
  navigation: AppNavigation,
): ButtonAction | undefined => {
  switch (violation.code) {
    case 'beforeOpening':
      return {
        label: strings.errors.addEarlierBalance,
        onPress: () =>
          navigation.push('UpdateBalance', {
            accountId: violation.accountId,
            date: addDays(violation.entryDay, -1),
            hasPendingIncome: violation.isIncome,
          }),
      };
    case 'partsExceedFall':
      return {
        label: strings.errors.showNamedParts,
        onPress: () =>
          navigation.push('TransactionDetail', {
            transactionId: violation.transactionId,
          }),
      };
    default:
      return undefined;
  }
};

/** Shows an action's error, with a link to the screen that resolves it. */
export const ErrorNotice = ({error}: {error: unknown}) => {
  const navigation = useAppNavigation();
  const today = useAppStore(state => state.today);
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={describeError(error, today)}
      action={
        error instanceof LedgerError
          ? getRecoveryAction(error, navigation)
          : undefined
      }
    />
  );
};
