import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';
import {TEXT_STYLES} from '@constants/theme/typography';
import {getLeadingChange, type Trend} from '@domain/prices/trend';
import {useRuntime} from '@hooks/useRuntime';
import {formatChange} from '@utils/formatPrices';
import {formatEarlyEstimate, formatTrendSpan} from '@utils/formatTrend';

const TEXT_COLORS = {
  brand: {figure: 'accent', body: 'onBrand', muted: 'onBrandMuted'},
  surface: {figure: 'text', body: 'text', muted: 'textMuted'},
} as const;

interface InflationCardProps {
  tone: keyof typeof TEXT_COLORS;
  title: string;
  trend: Trend;
  /** Says which prices the figure comes from. */
  basis: string;
}

export const InflationCard = ({
  tone,
  title,
  trend,
  basis,
}: InflationCardProps) => {
  const {decimalMark} = useRuntime().services;
  const colors = TEXT_COLORS[tone];
  return (
    <Panel accessible tone={tone} testID="inflation-card" style={styles.card}>
      <AppText color={colors.muted}>{title}</AppText>
      <AppText variant="display" color={colors.figure}>
        {formatChange(getLeadingChange(trend), decimalMark)}
        <AppText variant="heading" color={colors.figure} style={styles.span}>
          {` ${formatTrendSpan(trend)}`}
        </AppText>
      </AppText>
      {trend.isEarly && (
        <AppText color={colors.body}>
          {`${formatEarlyEstimate(trend, decimalMark)}. ${strings.inflation.earlyReason}`}
        </AppText>
      )}
      <AppText variant="caption" color={colors.muted}>
        {basis}
      </AppText>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.xl},
  // On Android, a nested text's line height applies to the whole line.
  span: {lineHeight: TEXT_STYLES.display.lineHeight},
});
