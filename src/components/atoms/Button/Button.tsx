import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {ActivityIndicator} from 'react-native';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook, useColors} from '@hooks/useColors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';

const LABEL_COLORS = {
  primary: 'accent',
  secondary: 'link',
  accent: 'onAccent',
  danger: 'negative',
  text: 'link',
} as const;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction, Omit<TouchableProps, 'onPress'> {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconDefinition;
  isBusy?: boolean;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) => {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={16} />
      )}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.brand},
  secondary: {backgroundColor: colors.chip},
  accent: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.chip},
  text: {minHeight: 44},
}));
