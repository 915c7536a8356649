import type {ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Panel} from '@components/atoms/Panel';
import {SplitRow} from '@components/atoms/SplitRow';
import {SPACING} from '@constants/theme/metrics';

interface FigureCardProps extends Pick<
  ViewProps,
  'aria-live' | 'children' | 'testID'
> {
  label: string;
  badge?: ReactNode;
}

/** The navy card with a screen's key figure. A screen reader reads it as one element. */
export const FigureCard = ({
  label,
  badge,
  children,
  ...viewProps
}: FigureCardProps) => (
  <Panel tone="brand" accessible style={styles.card} {...viewProps}>
    <SplitRow>
      <AppText color="onBrandMuted" style={styles.label}>
        {label}
      </AppText>
      {badge}
    </SplitRow>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.xl},
  label: {flexShrink: 1},
});
