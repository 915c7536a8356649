import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCoins} from '@fortawesome/free-solid-svg-icons/faCoins';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {AppText} from '@components/atoms/AppText';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import {countDaysBetween} from '@domain/calendar/day';
import {getAccount, getStaleDay, isActive} from '@domain/ledger/account';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

const text = strings.home;

export const HomeRows = () => {
  const navigation = useAppNavigation();
  const today = useAppStore(state => state.today);
  const unratedAccounts = useAppStore(({accounts, runway}) =>
    runway.unratedAccountIds.map(id => getAccount(accounts, id)),
  );
  const staleAccounts = useAppStore(({accounts, settings}) =>
    accounts.filter(
      account =>
        isActive(account) && getStaleDay(account, settings.staleDays) <= today,
    ),
  );
  return (
    <RowGroup>
      {unratedAccounts.map(({id, name, currency}) => (
        <ListRow
          key={id}
          icon={faCoins}
          tint="gold"
          title={text.unratedAccount(name)}
          subtitle={text.unratedAccountDetail(currency)}
          onPress={() => navigation.navigate('Rates', {currency})}
        />
      ))}
      {staleAccounts.map(({id, name, lastStatementDay}) => (
        <ListRow
          key={id}
          icon={faClock}
          tint="orange"
          title={text.staleAccount(name)}
          subtitle={text.staleAccountDetail(
            countDaysBetween(lastStatementDay, today),
          )}
          trailing={
            <AppText variant="strong" color="link">
              {text.update}
            </AppText>
          }
          onPress={() => navigation.navigate('UpdateBalance', {accountId: id})}
        />
      ))}
      <ListRow
        icon={faTag}
        title={strings.navigation.menu.PriceInDays}
        subtitle={text.priceInDaysDetail}
        onPress={() => navigation.popTo('Menu', {screen: 'PriceInDays'})}
      />
    </RowGroup>
  );
};
