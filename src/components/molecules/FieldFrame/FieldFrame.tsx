import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SPACING} from '@constants/theme/metrics';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  hint?: string;
}

/** Puts a label above a control, and its error or hint beneath. */
export const FieldFrame = ({
  label,
  errorMessage,
  hint,
  children,
}: FieldFrameProps) => (
  <View style={styles.frame}>
    <AppText variant="caption" color="textMuted" style={styles.text}>
      {label}
    </AppText>
    {children}
    {errorMessage ? (
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        color="negative"
        style={styles.text}>
        {errorMessage}
      </AppText>
    ) : null}
    {hint && !errorMessage ? (
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: SPACING.xs},
  text: {paddingHorizontal: SPACING.xs},
});
