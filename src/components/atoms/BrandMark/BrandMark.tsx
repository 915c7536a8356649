import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {View} from 'react-native';
import {createStylesHook} from '@hooks/useColors';
import {Icon} from '../Icon';

export const BrandMark = ({size = 44}: {size?: number}) => (
  <View
    style={[
      useStyles().mark,
      {width: size, height: size, borderRadius: size * 0.28},
    ]}>
    <Icon icon={faHourglassHalf} color="onAccent" size={size / 2} />
  </View>
);

const useStyles = createStylesHook(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
