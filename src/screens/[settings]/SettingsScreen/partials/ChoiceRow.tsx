import {useState} from 'react';
import {AppText} from '@components/atoms/AppText';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet, type SheetOption} from '@components/organisms/OptionSheet';
import type {TintedIcon} from '@constants/icons/tintedIcon';

interface ChoiceRowProps<Value> extends TintedIcon {
  title: string;
  hint?: string;
  values: readonly Value[];
  value: Value;
  describeValue(value: Value): Omit<SheetOption<Value>, 'value'>;
  onSelect(value: Value): void;
}

/** Shows a setting's value, and opens a sheet to choose another. */
export const ChoiceRow = <Value,>({
  icon,
  tint,
  title,
  hint,
  values,
  value,
  describeValue,
  onSelect,
}: ChoiceRowProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tint={tint}
        title={title}
        subtitle={describeValue(value).title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={values.map(option => ({
          ...describeValue(option),
          value: option,
        }))}
        value={value}
        onSelect={onSelect}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        {hint ? <AppText color="textMuted">{hint}</AppText> : null}
      </OptionSheet>
    </>
  );
};
