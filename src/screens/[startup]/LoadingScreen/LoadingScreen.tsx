import {StatusBar, View} from 'react-native';
import {BrandMark} from '@components/atoms/BrandMark';
import {strings} from '@constants/languages';
import {createStylesHook} from '@hooks/useColors';

export const LoadingScreen = () => (
  <View
    role="progressbar"
    aria-label={strings.common.loading}
    style={useStyles().screen}>
    <StatusBar barStyle="light-content" />
    <BrandMark size={88} />
  </View>
);

// Navy in both schemes, to continue the native launch screen.
const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onAccent,
  },
}));
