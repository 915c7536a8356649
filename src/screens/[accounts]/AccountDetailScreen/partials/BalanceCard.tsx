import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
import {Amount} from '@components/molecules/Amount';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import {useAccountSummary} from '@hooks/useAccountSummary';
import {useLens} from '@hooks/useLens';

const text = strings.accounts.detail;

export const BalanceCard = ({account}: {account: Account}) => {
  const {lens, formatAmount} = useLens();
  const {homeMoney, updateAgeText} = useAccountSummary(account);
  const isOwed = account.kind === 'debt' && account.balance <= 0;
  const toShownMoney = ({amount, currency}: Money): Money => ({
    amount: isOwed ? Math.abs(amount) : amount,
    currency,
  });
  const isForeign = lens === 'days' && homeMoney.currency !== account.currency;
  return (
    <Panel tone="brand" accessible testID="account-balance" style={styles.card}>
      <SplitRow>
        <AppText color="onBrandMuted">
          {isOwed ? text.owed : text.balance}
        </AppText>
        {!account.isInRunway && <Badge tone="brand" label={text.notInRunway} />}
      </SplitRow>
      <Amount
        money={toShownMoney({
          amount: account.balance,
          currency: account.currency,
        })}
        layout="block"
        variant="display"
        color="accent"
        worthColor="onBrand"
      />
      <SplitRow>
        <AppText variant="caption" color="onBrandMuted">
          {`${strings.accounts.updated} ${updateAgeText}`}
        </AppText>
        {isForeign && (
          <AppText variant="caption" color="onBrandMuted">
            {text.homeWorth(formatAmount(toShownMoney(homeMoney)))}
          </AppText>
        )}
      </SplitRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.xl},
});
