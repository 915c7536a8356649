import {faHourglassEnd} from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import {faHourglassStart} from '@fortawesome/free-solid-svg-icons/faHourglassStart';
import {faInfinity} from '@fortawesome/free-solid-svg-icons/faInfinity';
import {faScaleBalanced} from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {strings} from '@constants/languages';
import {toDay} from '@domain/calendar/day';
import {isActive} from '@domain/ledger/account';
import {getRemainingDays, type CurrentRunway} from '@domain/runway/countdown';
import {
  getEarlierBalanceDay,
  getFirstRunwayDay,
} from '@domain/runway/firstRunway';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useQuickActions} from '@hooks/useQuickActions';
import {formatDay} from '@utils/formatDate';

interface RunwayAdviceProps {
  runway: CurrentRunway;
  now: number;
}

const text = strings.runwayDetail;

/** For a runway of "—", "∞" or zero: the reason, and a button that helps. */
export const RunwayAdvice = ({runway, now}: RunwayAdviceProps) => {
  const {estimate, startDay, unratedAccountIds} = runway;
  const navigation = useAppNavigation();
  const {balance, income} = useQuickActions();
  const today = toDay(now);
  const countedAccount = useAppStore(({accounts}) =>
    accounts.find(
      account =>
        isActive(account) &&
        account.isInRunway &&
        !account.loan &&
        !unratedAccountIds.includes(account.id),
    ),
  );
  const updateAction = {label: balance.title, onPress: balance.onPress};
  const addAccountAction = {
    label: strings.accounts.add,
    onPress: () => navigation.navigate('AccountEditor'),
  };

  if (!estimate) {
    if (startDay === null || !countedAccount) {
      return (
        <EmptyState
          icon={faWallet}
          tint="blue"
          {...text.noAccounts}
          action={addAccountAction}
        />
      );
    }
    const firstRunwayDay = getFirstRunwayDay(startDay);
    return firstRunwayDay <= today ? (
      <EmptyState
        icon={faScaleBalanced}
        tint="violet"
        {...text.needsUpdate}
        action={updateAction}
      />
    ) : (
      <EmptyState
        icon={faHourglassStart}
        tint="violet"
        title={text.noHistory.title}
        message={text.noHistory.message(formatDay(firstRunwayDay, today))}
        action={{
          label: strings.balance.earlierAction,
          onPress: () =>
            navigation.navigate('UpdateBalance', {
              accountId: countedAccount.id,
              date: getEarlierBalanceDay(today),
            }),
        }}
      />
    );
  }
  if (estimate.dayCount === Infinity) {
    return (
      <EmptyState
        icon={faInfinity}
        tint="green"
        {...text.infinite}
        action={{label: income.title, onPress: income.onPress}}
      />
    );
  }
  if (estimate.dayCount === 0) {
    return (
      <EmptyState
        icon={faHourglassEnd}
        tint="orange"
        {...text.nothingLeft}
        action={addAccountAction}>
        <Button variant="text" {...updateAction} />
      </EmptyState>
    );
  }
  return getRemainingDays(estimate, now) === 0 ? (
    <EmptyState
      icon={faHourglassEnd}
      tint="orange"
      title={text.ranOutTitle}
      message={strings.home.ranOut}
      action={updateAction}
    />
  ) : null;
};
