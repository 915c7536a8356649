import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {
  getRemainingAmount,
  getRemainingDays,
  type Countdown,
} from '@domain/runway/countdown';
import {createStylesHook} from '@hooks/useColors';
import {useLens} from '@hooks/useLens';
import {formatRunwayDays} from '@utils/formatDays';

interface RunwayEquationProps {
  countdown: Countdown;
  now: number;
}

const text = strings.runwayDetail;

export const RunwayEquation = ({countdown, now}: RunwayEquationProps) => {
  const styles = useStyles();
  const {decimalMark, formatAmount, toHomeMoney} = useLens();
  const renderOperand = (label: string, valueText: string) => (
    <SplitRow>
      <AppText color="onBrandMuted">{label}</AppText>
      <AppText variant="figure" color="onBrand" isTabular style={styles.value}>
        {valueText}
      </AppText>
    </SplitRow>
  );
  return (
    <Panel tone="brand" accessible testID="runway-equation" style={styles.card}>
      {renderOperand(
        text.moneyLeft,
        formatAmount(toHomeMoney(getRemainingAmount(countdown, now))),
      )}
      {renderOperand(
        text.burn,
        `÷ ${formatAmount(toHomeMoney(Math.max(0, countdown.burnPerDay)))}`,
      )}
      <SplitRow style={styles.resultLine}>
        <AppText color="onBrandMuted">{text.result}</AppText>
        <AppText variant="display" color="accent" style={styles.value}>
          {formatRunwayDays(getRemainingDays(countdown, now), decimalMark)}
        </AppText>
      </SplitRow>
    </Panel>
  );
};

const useStyles = createStylesHook(colors => ({
  card: {gap: SPACING.sm, padding: SPACING.xl},
  value: {marginLeft: 'auto'},
  resultLine: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 2,
    borderTopColor: colors.brandHighlight,
  },
}));
