import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootStackParams} from '@interfaces/routes';

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

export const useAppNavigation = useNavigation<AppNavigation>;
