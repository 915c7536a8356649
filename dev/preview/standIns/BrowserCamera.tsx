import {View} from 'react-native';

export const BrowserCamera = () => <View />;
