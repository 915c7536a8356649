import {useState, type PropsWithChildren} from 'react';
import {Keyboard} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {OptionSheet, type SheetOption} from '@components/organisms/OptionSheet';
import {strings} from '@constants/languages';

interface FilterChipProps<Value> extends PropsWithChildren {
  title: string;
  /** The title of the option that clears the filter. */
  allTitle: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Defaults to the title of the selected option. */
  valueTitle?: string;
  onChange(value: Value | undefined): void;
}

export const FilterChip = <Value,>({
  title,
  allTitle,
  options,
  value,
  valueTitle = options.find(option => option.value === value)?.title,
  onChange,
  children,
}: FilterChipProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasOptions
        label={valueTitle ?? title}
        aria-label={strings.history.filters.chip(title, valueTitle ?? allTitle)}
        isSelected={value !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet<Value | undefined>
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{value: undefined, title: allTitle}, ...options]}
        value={value}
        onSelect={onChange}>
        {children}
      </OptionSheet>
    </>
  );
};
