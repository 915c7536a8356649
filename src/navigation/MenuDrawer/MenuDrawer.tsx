import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {widthPercentageToDP} from 'react-native-responsive-screen';
import {strings} from '@constants/languages';
import {useColors} from '@hooks/useColors';
import type {MenuParams} from '@interfaces/routes';
import {useEntryPoints} from '../entryPoints/useEntryPoints';
import {MenuContent} from './partials/MenuContent';
import {MENU_ROUTES} from './routes';

const Drawer = createDrawerNavigator<MenuParams>();
const DRAWER_WIDTH = Math.min(320, widthPercentageToDP(74));

const renderContent = (props: DrawerContentComponentProps) => (
  <MenuContent {...props} />
);

export const MenuDrawer = () => {
  const colors = useColors();
  useEntryPoints();
  return (
    <Drawer.Navigator
      drawerContent={renderContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'slide',
        drawerStyle: {width: DRAWER_WIDTH, backgroundColor: colors.brand},
        overlayAccessibilityLabel: strings.common.closeMenu,
      }}>
      {MENU_ROUTES.map(({name, component}) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
};
