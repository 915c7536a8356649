import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {StatusBar, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {BrandMark} from '@components/atoms/BrandMark';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {RADIUS, SPACING} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {useLens} from '@hooks/useLens';
import {useRuntime} from '@hooks/useRuntime';
import {MENU_ROUTES} from '../routes';

const text = strings.navigation;

const RunwayCaption = () => {
  const {context, formatRunway} = useLens();
  const now = useRuntime().services.getNow();
  return (
    <AppText variant="caption" color="accentMuted">
      {context.runway.estimate
        ? text.menuRunway(formatRunway(now))
        : text.menuTagline}
    </AppText>
  );
};

export const MenuContent = ({
  state,
  navigation,
}: DrawerContentComponentProps) => {
  const styles = useStyles();
  const isOpen = useDrawerStatus() === 'open';
  return (
    <DrawerContentScrollView role="navigation" aria-hidden={!isOpen}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <View style={styles.brand}>
        <BrandMark />
        <View style={styles.text}>
          <AppText variant="figure" color="onBrand">
            {strings.common.appName}
          </AppText>
          <RunwayCaption />
        </View>
      </View>
      {MENU_ROUTES.map(({name, icon}, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'accentMuted';
        return (
          <Touchable
            key={name}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => {
              navigation.navigate(
                name,
                name === 'Tabs' ? {screen: 'Home'} : undefined,
              );
              navigation.closeDrawer();
            }}
            style={[styles.item, isActive && styles.activeItem]}>
            <Icon icon={icon} color={color} />
            <AppText variant="strong" color={color} style={styles.text}>
              {text.menu[name]}
            </AppText>
          </Touchable>
        );
      })}
    </DrawerContentScrollView>
  );
};

const useStyles = createStylesHook(colors => ({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingTop: SPACING.xl,
    paddingBottom: 28,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  activeItem: {backgroundColor: colors.brandHighlight},
  text: {flex: 1},
}));
