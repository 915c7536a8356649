import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {Keyboard} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {useTextBoxStyles} from '@components/atoms/TextBox';
import {Touchable} from '@components/atoms/Touchable';
import {FieldFrame} from '../FieldFrame';

interface SelectBoxProps {
  label: string;
  valueText: string;
  icon?: IconDefinition;
  hint?: string;
  errorMessage?: string;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export const SelectBox = ({
  valueText,
  icon = faChevronDown,
  onPress,
  ...frameProps
}: SelectBoxProps) => {
  const styles = useTextBoxStyles();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          frameProps.errorMessage ? styles.invalidBox : null,
        ]}>
        <AppText numberOfLines={1} style={styles.input}>
          {valueText}
        </AppText>
        <Icon icon={icon} color="textMuted" size={16} />
      </Touchable>
    </FieldFrame>
  );
};
