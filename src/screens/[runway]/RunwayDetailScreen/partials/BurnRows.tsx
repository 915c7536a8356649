import {Footnote} from '@components/atoms/Footnote';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {getAccountIcon} from '@constants/icons/accountIcons';
import {strings} from '@constants/languages';
import {getAccount} from '@domain/ledger/account';
import {roundAmount} from '@domain/money/money';
import type {RunwayEstimate} from '@domain/runway/runway';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {formatDay} from '@utils/formatDate';

const text = strings.runwayDetail;

export const BurnRows = ({estimate}: {estimate: RunwayEstimate}) => {
  const navigation = useAppNavigation();
  const {toHomeMoney} = useLens();
  const accounts = useAppStore(state => state.accounts);
  const today = useAppStore(state => state.today);
  const burns = estimate.accountBurns
    .filter(({burnPerDay}) => roundAmount(burnPerDay) !== 0)
    .sort((left, right) => right.burnPerDay - left.burnPerDay);
  return (
    <>
      <SectionTitle title={text.burnTitle} />
      <RowGroup>
        {burns.map(({accountId, burnPerDay}) => {
          const account = getAccount(accounts, accountId);
          return (
            <ListRow
              key={accountId}
              {...getAccountIcon(account)}
              title={account.name}
              subtitle={burnPerDay < 0 && text.netRise}
              trailing={<Amount money={toHomeMoney(burnPerDay)} isRate />}
              onPress={() => navigation.navigate('AccountDetail', {accountId})}
            />
          );
        })}
        <ListRow
          title={text.burn}
          trailing={<Amount money={toHomeMoney(estimate.burnPerDay)} isRate />}
        />
      </RowGroup>
      <Footnote>
        {text.burnExplanation(
          estimate.windowDayCount,
          formatDay(estimate.activityDay, today),
        )}
      </Footnote>
    </>
  );
};
