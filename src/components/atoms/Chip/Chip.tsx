import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {View} from 'react-native';
import {RADIUS} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconDefinition;
  isSelected?: boolean;
  /** Ends with a chevron, for a chip that opens a list of options. */
  hasOptions?: boolean;
}

export const Chip = ({
  label,
  icon,
  isSelected,
  hasOptions,
  style,
  ...touchableProps
}: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View
        style={[
          styles.chip,
          hasOptions && styles.optionsChip,
          isSelected && styles.selectedChip,
        ]}>
        {icon && <Icon icon={icon} color={color} size={13} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {hasOptions && <Icon icon={faChevronDown} color={color} size={10} />}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  target: {justifyContent: 'center', maxWidth: 240},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chip,
  },
  optionsChip: {gap: 5, paddingLeft: 12, paddingRight: 10},
  selectedChip: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
}));
