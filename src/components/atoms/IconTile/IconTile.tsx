import {StyleSheet, View} from 'react-native';
import {toTintBackground} from '@constants/colors/colors';
import type {TintedIcon} from '@constants/icons/tintedIcon';
import {useColors} from '@hooks/useColors';
import {Icon} from '../Icon';

export const IconTile = ({
  icon,
  tint,
  size = 44,
}: TintedIcon & {size?: number}) => {
  const backgroundColor = toTintBackground(useColors()[tint]);
  return (
    <View
      style={[
        styles.tile,
        {backgroundColor, width: size, height: size, borderRadius: size * 0.28},
      ]}>
      <Icon icon={icon} color={tint} size={Math.round(size * 0.43)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
