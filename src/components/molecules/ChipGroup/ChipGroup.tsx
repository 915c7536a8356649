import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconDefinition;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        isSelected={option.value === value}
        label={option.label}
        icon={option.icon}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
