import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/theme/metrics';

/** A muted line between cards. */
export const Footnote = ({children}: {children: string}) => (
  <AppText variant="caption" color="textMuted" style={styles.footnote}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({footnote: {paddingHorizontal: SPACING.xs}});
