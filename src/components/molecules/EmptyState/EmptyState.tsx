import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Button, type ButtonAction} from '@components/atoms/Button';
import {IconTile} from '@components/atoms/IconTile';
import {Panel} from '@components/atoms/Panel';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {SPACING} from '@constants/theme/metrics';

interface EmptyStateProps extends TintedIcon, PropsWithChildren {
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Says why there is nothing to show, and what to do next. */
export const EmptyState = ({
  icon,
  tint,
  title,
  message,
  action,
  children,
}: EmptyStateProps) => (
  <Panel style={styles.panel}>
    <View style={styles.summary}>
      <IconTile icon={icon} tint={tint} size={64} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
    {action && <Button {...action} />}
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm, padding: SPACING.xl},
  summary: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md},
  title: {marginTop: SPACING.sm},
});
