import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faSnowflake} from '@fortawesome/free-solid-svg-icons/faSnowflake';
import {View, type ViewProps} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {toTintBackground, type ColorName} from '@constants/colors/colors';
import {RADIUS} from '@constants/theme/metrics';
import type {PeriodStatus} from '@domain/habit/streak';
import {createStylesHook} from '@hooks/useColors';

const APPEARANCES: Record<
  PeriodStatus,
  {icon?: IconDefinition; color: ColorName}
> = {
  kept: {icon: faFire, color: 'onAccent'},
  frozen: {icon: faSnowflake, color: 'text'},
  missed: {icon: faMinus, color: 'textMuted'},
  running: {icon: faHourglassHalf, color: 'link'},
  outside: {color: 'textMuted'},
};

interface PeriodCellProps extends ViewProps {
  status: PeriodStatus;
  label?: string;
}

/** Each status has its own icon, so that colour is not the only cue. */
export const PeriodCell = ({
  status,
  label,
  style,
  ...viewProps
}: PeriodCellProps) => {
  const styles = useStyles();
  const {icon, color} = APPEARANCES[status];
  return (
    <View style={[styles.cell, styles[status], style]} {...viewProps}>
      {icon && (
        <Icon
          icon={icon}
          color={status === 'frozen' ? 'blue' : color}
          size={12}
        />
      )}
      {label ? (
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.input,
  },
  kept: {backgroundColor: colors.accent},
  frozen: {backgroundColor: toTintBackground(colors.blue)},
  missed: {backgroundColor: colors.chip},
  running: {borderWidth: 1.5, borderColor: colors.link},
  outside: {borderWidth: 1, borderColor: colors.divider},
}));
