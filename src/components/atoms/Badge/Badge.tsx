import {View} from 'react-native';
import {toTintBackground} from '@constants/colors/colors';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {AppText} from '../AppText';

const LABEL_COLORS = {
  accent: 'onAccent',
  neutral: 'textMuted',
  warning: 'warning',
  brand: 'onBrandMuted',
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof LABEL_COLORS;
}

export const Badge = ({label, tone = 'neutral'}: BadgeProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="small" color={LABEL_COLORS[tone]}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  accent: {backgroundColor: colors.accent},
  neutral: {backgroundColor: colors.chip},
  brand: {backgroundColor: colors.brandHighlight},
  warning: {backgroundColor: toTintBackground(colors.orange)},
}));
