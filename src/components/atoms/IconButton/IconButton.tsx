import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import type {ButtonAction} from '../Button';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

type IconButtonProps = ButtonAction &
  ComponentProps<typeof Icon> & {disabled?: boolean};

export const IconButton = ({
  label,
  onPress,
  disabled,
  ...iconProps
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}>
    <Icon {...iconProps} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
