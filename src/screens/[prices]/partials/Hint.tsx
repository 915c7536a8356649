import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/theme/metrics';

/** A muted line between cards. */
export const Hint = ({children}: {children: string}) => (
  <AppText variant="caption" color="textMuted" style={styles.hint}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({hint: {paddingHorizontal: SPACING.xs}});
