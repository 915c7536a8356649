import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faWallet} from '@fortawesome/free-solid-svg-icons/faWallet';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {strings} from '@constants/languages';
import {isActive} from '@domain/ledger/account';
import {getRemainingAmount} from '@domain/runway/countdown';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useLens} from '@hooks/useLens';
import {useNow} from '@hooks/useNow';

const text = strings.insights.trend;
const TICK_INTERVAL_MS = 10_000;
/** Assumed spending below this threshold, in days of burn, gets no row. */
const MIN_ASSUMED_DAY_COUNT = 0.05;

export const ArithmeticRows = () => {
  const navigation = useAppNavigation();
  const now = useNow(TICK_INTERVAL_MS);
  const {context, formatAmount, toHomeMoney} = useLens();
  const {liquidAmount, debtDueAmount, estimate, unratedAccountIds} =
    context.runway;
  const accounts = useAppStore(state => state.accounts).filter(
    account =>
      account.isInRunway &&
      isActive(account) &&
      !unratedAccountIds.includes(account.id),
  );
  const liquidAccounts = accounts.filter(
    ({kind, balance}) => kind !== 'debt' || balance > 0,
  );
  const debts = accounts.filter(
    ({kind, balance}) => kind === 'debt' && balance < 0,
  );
  // Includes what the clock has counted down, so that the rows give today's point.
  const assumedSpending = estimate
    ? estimate.unseenSpending +
      Math.max(0, estimate.availableAmount) -
      getRemainingAmount(estimate, now)
    : 0;
  const hasAssumedSpending =
    assumedSpending >
    Math.abs(estimate?.burnPerDay ?? 0) * MIN_ASSUMED_DAY_COUNT;
  const openDetail = () => navigation.navigate('RunwayDetail');
  return (
    <>
      <SectionTitle
        title={text.arithmeticTitle}
        action={{label: text.details, onPress: openDetail}}
      />
      <RowGroup>
        <ListRow
          icon={faWallet}
          tint="green"
          title={text.liquid}
          subtitle={text.accountCount(liquidAccounts.length)}
          trailing={<Amount money={toHomeMoney(liquidAmount)} />}
          onPress={openDetail}
        />
        <ListRow
          icon={faCreditCard}
          tint="orange"
          title={text.debtDue}
          subtitle={text.debtCount(debts.length)}
          trailing={<Amount money={toHomeMoney(-debtDueAmount)} />}
          onPress={openDetail}
        />
        {hasAssumedSpending && (
          <ListRow
            icon={faClock}
            tint="blue"
            title={text.unseen}
            subtitle={text.unseenDetail}
            trailing={<Amount money={toHomeMoney(-assumedSpending)} />}
            onPress={openDetail}
          />
        )}
        {estimate && (
          <ListRow
            icon={faFire}
            tint="violet"
            title={text.burn}
            subtitle={text.burnDetail(
              formatAmount(
                toHomeMoney(estimate.burnPerDay * estimate.windowDayCount),
              ),
              estimate.windowDayCount,
            )}
            trailing={
              <Amount money={toHomeMoney(estimate.burnPerDay)} isRate />
            }
            onPress={openDetail}
          />
        )}
      </RowGroup>
    </>
  );
};
