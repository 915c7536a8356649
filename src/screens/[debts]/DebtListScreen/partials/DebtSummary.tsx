import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {Notice} from '@components/molecules/Notice';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import type {Account} from '@domain/ledger/account';
import {calculateDebtTotals} from '@domain/ledger/debtTotals';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useLens} from '@hooks/useLens';
import {FigureCell, FigureGrid} from '../../partials/FigureCell';
import {useFormatDrag} from '../../useFormatDrag';

const {figures, summary: text} = strings.debts;

const RunwayEffect = () => {
  const {context, formatAmount, toHomeMoney} = useLens();
  const dueMoney = toHomeMoney(context.runway.debtDueAmount);
  const dragText = useFormatDrag()(dueMoney);
  if (dueMoney.amount === 0) {
    return text.nothingDue;
  }
  return dragText
    ? text.dueInDays(formatAmount(dueMoney), dragText)
    : text.due(formatAmount(dueMoney));
};

const MonthlyTotal = ({label, amount}: {label: string; amount: number}) => (
  <FigureCell label={label} labelColor="onBrandMuted">
    <Amount
      money={useLens().toHomeMoney(amount)}
      layout="block"
      variant="heading"
      color="onBrand"
      worthColor="onBrandMuted"
    />
  </FigureCell>
);

export const DebtSummary = ({debts}: {debts: readonly Account[]}) => {
  const navigation = useAppNavigation();
  const {context, toHomeMoney} = useLens();
  const {owed, monthlyInterest, monthlyService, unratedDebts} =
    calculateDebtTotals(
      debts,
      context.converter,
      context.settings.homeCurrency,
    );
  return (
    <>
      <Panel tone="brand" testID="debt-summary" style={styles.panel}>
        <View accessible>
          <AppText color="onBrandMuted">{text.owed}</AppText>
          <Amount
            money={toHomeMoney(owed)}
            layout="block"
            variant="display"
            color="accent"
            worthColor="onBrandMuted"
          />
        </View>
        {monthlyService + monthlyInterest > 0 && (
          <FigureGrid>
            <MonthlyTotal label={text.service} amount={monthlyService} />
            <MonthlyTotal label={figures.interest} amount={monthlyInterest} />
          </FigureGrid>
        )}
        <AppText variant="caption" color="onBrand">
          <RunwayEffect />
        </AppText>
      </Panel>
      {unratedDebts.length > 0 && (
        <Notice
          tone="warning"
          message={text.unrated(unratedDebts.map(({name}) => name).join(', '))}
          action={{
            label: text.addRate,
            onPress: () =>
              navigation.navigate('Rates', {
                currency: unratedDebts[0]?.currency,
              }),
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {gap: SPACING.md, padding: SPACING.xl},
});
