import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import type {ColorName} from '@constants/colors/colors';
import {SPACING} from '@constants/theme/metrics';

interface FigureCellProps extends PropsWithChildren {
  label: string;
  labelColor?: ColorName;
}

export const FigureGrid = ({children}: PropsWithChildren) => (
  <View style={styles.grid}>{children}</View>
);

export const FigureCell = ({
  label,
  labelColor = 'textMuted',
  children,
}: FigureCellProps) => (
  <View accessible style={styles.cell}>
    <AppText variant="caption" color={labelColor}>
      {label}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  cell: {width: '50%', paddingRight: SPACING.sm},
});
