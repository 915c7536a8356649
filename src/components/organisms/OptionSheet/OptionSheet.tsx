import type {ReactNode} from 'react';
import {View} from 'react-native';
import {OptionRow} from '@components/molecules/OptionRow';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {Sheet, type SheetProps} from '../Sheet';

export interface SheetOption<Value> extends Partial<TintedIcon> {
  value: Value;
  title: string;
  subtitle?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** Picks one of a few options, and closes. */
export const OptionSheet = <Value,>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) => (
  <Sheet {...sheetProps}>
    {children}
    <View role="radiogroup" aria-label={sheetProps.title}>
      {options.map(({value: optionValue, ...rowProps}) => (
        <OptionRow
          key={String(optionValue)}
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(optionValue);
          }}
        />
      ))}
    </View>
  </Sheet>
);
