import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ColorName} from '@constants/colors/colors';
import {RADIUS} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';

const LABEL_COLORS = {brand: 'accent', neutral: 'text'} as const;

interface HeaderPillProps extends TouchableProps {
  label: string;
  tone: keyof typeof LABEL_COLORS;
  icon: IconDefinition;
  iconColor?: ColorName;
}

/** A figure with an icon, at the end of a page header. */
export const HeaderPill = ({
  label,
  tone,
  icon,
  iconColor = LABEL_COLORS[tone],
  ...touchableProps
}: HeaderPillProps) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.pill, styles[tone]]} {...touchableProps}>
      <Icon icon={icon} color={iconColor} size={13} />
      <AppText
        variant="label"
        color={LABEL_COLORS[tone]}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        isTabular
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '48%',
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  brand: {backgroundColor: colors.brand},
  neutral: {backgroundColor: colors.chip},
  label: {flexShrink: 1},
}));
