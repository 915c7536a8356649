import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Footnote} from '@components/atoms/Footnote';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {RowGroup} from '@components/molecules/RowGroup';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {sumAmounts} from '@domain/ledger/transaction';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLens} from '@hooks/useLens';
import {BreakdownDonut} from '../../BreakdownDonut';
import type {BreakdownRow} from '../breakdownRows';

export interface BreakdownTexts {
  totalLabel: string;
  emptyMonthMessage: string;
}

interface BreakdownFiguresProps extends BreakdownTexts {
  rows: readonly BreakdownRow[];
  currency: string;
  hasConversions: boolean;
  unratedCurrencies: string[];
  header: ReactNode;
}

const text = strings.insights.breakdown;

const describeRow = ({amount, detail}: BreakdownRow, grossAmount: number) => {
  const share =
    amount > 0 && text.share(Math.round((100 * amount) / grossAmount));
  return [share, detail].filter(Boolean).join(' · ');
};

export const BreakdownFigures = ({
  rows,
  currency,
  hasConversions,
  unratedCurrencies,
  header,
  totalLabel,
  emptyMonthMessage,
}: BreakdownFiguresProps) => {
  const navigation = useAppNavigation();
  const {formatAmount, lens} = useLens();
  const toMoney = (amount: number) => ({amount, currency});
  const slices = rows.filter(({amount}) => amount > 0);
  const grossAmount = sumAmounts(slices);
  const netAmount = sumAmounts(rows);
  const [unratedCurrency] = unratedCurrencies;
  return (
    <>
      <Panel style={styles.card}>
        {header}
        <BreakdownDonut slices={slices} label={text.chart}>
          <AppText variant="caption" color="textMuted" isCentered>
            {totalLabel}
          </AppText>
          <Amount
            money={toMoney(netAmount)}
            layout="block"
            variant="title"
            isCentered
          />
        </BreakdownDonut>
        {netAmount < grossAmount && (
          <AppText variant="caption" color="textMuted" isCentered>
            {text.netTotal(
              formatAmount(toMoney(grossAmount)),
              formatAmount(toMoney(grossAmount - netAmount)),
            )}
          </AppText>
        )}
        {rows.length === 0 && !unratedCurrency && (
          <AppText color="textMuted" isCentered>
            {emptyMonthMessage}
          </AppText>
        )}
      </Panel>
      {unratedCurrency && (
        <Notice
          tone="warning"
          message={text.unrated(unratedCurrencies)}
          action={{
            label: strings.rates.typeRate(unratedCurrency),
            onPress: () =>
              navigation.navigate('Rates', {currency: unratedCurrency}),
          }}
        />
      )}
      <RowGroup>
        {rows.map(row => (
          <ListRow
            key={row.key}
            icon={row.icon}
            tint={row.tint}
            title={row.title}
            subtitle={describeRow(row, grossAmount)}
            trailing={<Amount money={toMoney(row.amount)} />}
            onPress={row.onPress}
          />
        ))}
      </RowGroup>
      {hasConversions && rows.length > 0 && (
        <Footnote>
          {lens === 'days' ? text.datedRates : text.latestRates}
        </Footnote>
      )}
    </>
  );
};

const styles = StyleSheet.create({card: {gap: SPACING.md}});
