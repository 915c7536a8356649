import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {strings} from '@constants/languages';
import {
  PLUS_BUTTON_SIZE,
  RADIUS,
  SPACING,
  TAB_BAR_OVERLAP,
} from '@constants/theme/metrics';
import {createStylesHook} from '@hooks/useColors';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {MAIN_TAB_ROUTES, type MainTabRoute} from '../routes';
import {PlusButton} from './PlusButton';

const PRELOAD_INTERVAL_MS = 200;

export const MainTabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const styles = useStyles();

  // Mounting the other tabs after start-up, one at a time, shortens their first tap.
  useEffect(() => {
    const timers = MAIN_TAB_ROUTES.slice(1).map(({name}, index) =>
      setTimeout(
        () => navigation.preload(name),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [navigation]);
  const isNarrow = useIsNarrow();

  const renderTab = ({name, icon}: MainTabRoute) => {
    const isActive = state.routeNames[state.index] === name;
    const color = isActive ? 'accent' : 'accentMuted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={[
          styles.tab,
          isNarrow && styles.narrowTab,
          isActive && styles.activeTab,
        ]}>
        <Icon icon={icon} color={color} />
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}>
          {strings.navigation.tabs[name]}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, SPACING.md)},
      ]}>
      <View
        role="tablist"
        aria-label={strings.common.appName}
        style={styles.tabs}>
        {MAIN_TAB_ROUTES.slice(0, 2).map(renderTab)}
        <View style={styles.plusGap} />
        {MAIN_TAB_ROUTES.slice(2).map(renderTab)}
      </View>
      <PlusButton />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    marginTop: -TAB_BAR_OVERLAP,
    paddingTop: SPACING.md,
    paddingHorizontal: 10,
    borderTopLeftRadius: TAB_BAR_OVERLAP,
    borderTopRightRadius: TAB_BAR_OVERLAP,
    backgroundColor: colors.brand,
  },
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 54,
    borderRadius: RADIUS.pill,
  },
  // A circle would cut through the ends of the label.
  narrowTab: {borderRadius: RADIUS.card},
  activeTab: {backgroundColor: colors.brandHighlight},
  plusGap: {width: PLUS_BUTTON_SIZE - SPACING.md},
}));
