import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {SPACING} from '@constants/theme/metrics';

/** Lays buttons side by side, with equal widths and heights. */
export const ButtonRow = ({
  buttons,
}: {
  buttons: Parameters<typeof Button>[0][];
}) => (
  <View style={styles.row}>
    {buttons.map(buttonProps => (
      <Button key={buttonProps.label} {...buttonProps} style={styles.button} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1, paddingHorizontal: SPACING.sm},
});
