import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {
  getEarlierBalanceDay,
  getFirstRunwayDay,
} from '@domain/runway/firstRunway';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import type {BalanceFormState} from '../useBalanceForm';

/** Appears while the history is too short for today's balance to give a runway. */
export const EarlierBalanceNotice = ({
  form,
  values,
  account,
  today,
}: BalanceFormState) => {
  const navigation = useAppNavigation();
  const startDay = useAppStore(({runway}) => runway.startDay);
  if (
    !account.isInRunway ||
    startDay === null ||
    getFirstRunwayDay(startDay) <= today
  ) {
    return null;
  }
  const enterEarlierBalance = () => {
    const date = getEarlierBalanceDay(today);
    if (values.balance === '') {
      form.setValue('date', date);
      form.setFocus('balance');
    } else {
      // The typed balance belongs to this form's date, so it gets a second form.
      navigation.push('UpdateBalance', {accountId: account.id, date});
    }
  };
  return (
    <Notice
      message={strings.balance.earlierHint}
      action={{
        label: strings.balance.earlierAction,
        onPress: enterEarlierBalance,
      }}
    />
  );
};
