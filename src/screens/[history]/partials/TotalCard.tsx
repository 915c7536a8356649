import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {Amount} from '@components/molecules/Amount';
import {SPACING} from '@constants/theme/metrics';
import type {Money} from '@domain/money/money';

interface TotalCardProps {
  label: string;
  money: Money;
  isSigned?: boolean;
  /** For an amount that no longer counts. */
  isMuted?: boolean;
  badge?: ReactNode;
  caption?: string;
}

/** The navy card with a screen's main amount. */
export const TotalCard = ({
  label,
  money,
  isSigned,
  isMuted,
  badge,
  caption,
}: TotalCardProps) => (
  <Panel tone="brand" accessible testID="total-card" style={styles.card}>
    <View style={styles.labelLine}>
      <AppText variant="strong" color="onBrand" style={styles.label}>
        {label}
      </AppText>
      {badge}
    </View>
    <Amount
      money={money}
      layout="block"
      variant="display"
      color={isMuted ? 'onBrandMuted' : 'accent'}
      worthColor="onBrandMuted"
      isSigned={isSigned}
    />
    {caption ? (
      <AppText variant="caption" color="onBrand" style={styles.caption}>
        {caption}
      </AppText>
    ) : null}
  </Panel>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.xl},
  labelLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  label: {flex: 1},
  caption: {marginTop: SPACING.sm},
});
