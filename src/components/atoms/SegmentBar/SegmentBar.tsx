import {StyleSheet, View} from 'react-native';
import type {ColorName} from '@constants/colors/colors';
import {SPACING} from '@constants/theme/metrics';
import {useColors} from '@hooks/useColors';

/** Equal segments in a row. Decorative: the text beside it gives the count. */
export const SegmentBar = ({segments}: {segments: readonly ColorName[]}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((color, index) => (
        <View
          key={index}
          style={[styles.segment, {backgroundColor: colors[color]}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: SPACING.xs},
  segment: {flex: 1, height: 8, borderRadius: 4},
});
