import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {SplitRow} from '@components/atoms/SplitRow';
import {Amount} from '@components/molecules/Amount';
import {FigureCard} from '@components/molecules/FigureCard';
import {strings} from '@constants/languages';
import type {Account} from '@domain/ledger/account';
import type {Money} from '@domain/money/money';
import {useAccountSummary} from '@hooks/useAccountSummary';
import {useLens} from '@hooks/useLens';

const text = strings.accounts.detail;

export const AccountSummaryPanel = ({account}: {account: Account}) => {
  const {lens, formatAmount} = useLens();
  const {homeMoney, updateAgeText} = useAccountSummary(account);
  const isOwed = account.kind === 'debt' && account.balance <= 0;
  const toShownMoney = ({amount, currency}: Money): Money => ({
    amount: isOwed ? Math.abs(amount) : amount,
    currency,
  });
  const isForeign = lens === 'days' && homeMoney.currency !== account.currency;
  return (
    <FigureCard
      label={isOwed ? text.owed : text.balance}
      badge={
        !account.isInRunway && <Badge tone="brand" label={text.notInRunway} />
      }
      testID="account-balance">
      <Amount
        money={toShownMoney({
          amount: account.balance,
          currency: account.currency,
        })}
        layout="block"
        variant="display"
        color="accent"
        worthColor="onBrandMuted"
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
    </FigureCard>
  );
};
