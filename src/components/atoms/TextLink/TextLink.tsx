import {StyleSheet} from 'react-native';
import type {ColorName} from '@constants/colors/colors';
import {AppText} from '../AppText';
import type {ButtonAction} from '../Button';
import {Touchable} from '../Touchable';

export const TextLink = ({
  label,
  onPress,
  color = 'link',
}: ButtonAction & {color?: ColorName}) => (
  <Touchable onPress={() => onPress()} style={styles.link}>
    <AppText variant="strong" color={color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({link: {justifyContent: 'center'}});
