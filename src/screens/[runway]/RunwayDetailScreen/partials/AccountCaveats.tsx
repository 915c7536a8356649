import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {isActive, type Account} from '@domain/ledger/account';
import type {CurrentRunway} from '@domain/runway/countdown';
import {getFirstUsableUpdateDay} from '@domain/runway/firstRunway';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {formatDay} from '@utils/formatDate';

const text = strings.runwayDetail;

/** Lists the accounts that make the runway provisional, and those left out of it. */
export const AccountCaveats = ({runway}: {runway: CurrentRunway}) => {
  const {estimate, startDay, unratedAccountIds} = runway;
  const {navigate} = useAppNavigation();
  const today = useAppStore(state => state.today);
  const activeAccounts = useAppStore(({accounts}) => accounts.filter(isActive));
  const provisionalAccounts = activeAccounts.filter(({id}) =>
    estimate?.provisionalAccountIds.includes(id),
  );
  const excludedAccounts = activeAccounts.filter(
    ({id, isInRunway}) => !isInRunway || unratedAccountIds.includes(id),
  );
  const openRecoveryScreen = ({id, currency, isInRunway, loan}: Account) =>
    isInRunway
      ? navigate('Rates', {currency})
      : navigate(loan ? 'LoanEditor' : 'AccountEditor', {accountId: id});
  return (
    <>
      {startDay !== null && provisionalAccounts.length > 0 && (
        <>
          <SectionTitle title={text.provisionalTitle} />
          <RowGroup>
            {provisionalAccounts.map(account => (
              <ListRow
                key={account.id}
                {...getAccountIcon(account)}
                title={account.name}
                subtitle={text.provisionalHint(
                  formatDay(getFirstUsableUpdateDay(account, startDay), today),
                )}
                onPress={() =>
                  navigate('UpdateBalance', {accountId: account.id})
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {excludedAccounts.length > 0 && (
        <SectionTitle title={text.excludedTitle} />
      )}
      <RowGroup>
        {excludedAccounts.map(account => (
          <ListRow
            key={account.id}
            {...getAccountIcon(account)}
            title={account.name}
            subtitle={
              account.isInRunway
                ? strings.home.unratedAccountDetail(account.currency)
                : text.switchedOff
            }
            onPress={() => openRecoveryScreen(account)}
          />
        ))}
      </RowGroup>
    </>
  );
};
