import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import type {ButtonAction} from '@components/atoms/Button';
import {TextLink} from '@components/atoms/TextLink';
import {SPACING} from '@constants/theme/metrics';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
}

export const SectionTitle = ({title, action}: SectionTitleProps) => (
  <View style={[styles.row, action && styles.rowWithAction]}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {action && <TextLink {...action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  // The link's touch target supplies the spacing.
  rowWithAction: {marginTop: 0, marginBottom: -SPACING.md},
  title: {flex: 1},
});
