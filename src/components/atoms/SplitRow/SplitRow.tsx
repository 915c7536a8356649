import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '@constants/theme/metrics';

/** Puts its children at both ends of a line, and wraps them when they do not fit. */
export const SplitRow = ({style, ...viewProps}: ViewProps) => (
  <View style={[styles.row, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
