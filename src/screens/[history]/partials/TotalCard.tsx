import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Amount} from '@components/molecules/Amount';
import {FigureCard} from '@components/molecules/FigureCard';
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
  <FigureCard label={label} badge={badge} testID="total-card">
    <Amount
      money={money}
      layout="block"
      variant="display"
      color={isMuted ? 'onBrandMuted' : 'accent'}
      worthColor="onBrandMuted"
      isSigned={isSigned}
    />
    {caption ? (
      <AppText variant="caption" color="onBrandMuted" style={styles.caption}>
        {caption}
      </AppText>
    ) : null}
  </FigureCard>
);

const styles = StyleSheet.create({
  caption: {marginTop: SPACING.sm},
});
