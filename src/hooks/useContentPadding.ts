import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  PLUS_BUTTON_SIZE,
  SPACING,
  TAB_BAR_OVERLAP,
} from '@constants/theme/metrics';

/** The padding that keeps scrolled content clear of the tab bar or the home bar. */
export const useContentPadding = () => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = isAboveTabBar
    ? TAB_BAR_OVERLAP + PLUS_BUTTON_SIZE / 2
    : insets.bottom;
  return {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: coveredHeight + SPACING.lg,
  };
};
