import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBookBookmark} from '@fortawesome/free-solid-svg-icons/faBookBookmark';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faRoute} from '@fortawesome/free-solid-svg-icons/faRoute';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import type {ComponentType} from 'react';
import type {MenuParams} from '@interfaces/routes';
import {CategoryListScreen} from '@screens/[categories]/CategoryListScreen';
import {PathScreen} from '@screens/[habit]/PathScreen';
import {PriceInDaysScreen} from '@screens/[insights]/PriceInDaysScreen';
import {ReceiptStatsScreen} from '@screens/[habit]/ReceiptStatsScreen';
import {SettingsScreen} from '@screens/[settings]/SettingsScreen';
import {StreakScreen} from '@screens/[habit]/StreakScreen';
import {MainTabs} from '../MainTabs';

interface MenuRoute {
  name: keyof MenuParams;
  icon: IconDefinition;
  component: ComponentType;
}

export const MENU_ROUTES: MenuRoute[] = [
  {name: 'Tabs', icon: faHouse, component: MainTabs},
  {name: 'PriceInDays', icon: faTag, component: PriceInDaysScreen},
  {name: 'Path', icon: faRoute, component: PathScreen},
  {name: 'Streak', icon: faFire, component: StreakScreen},
  {name: 'ReceiptStats', icon: faShareNodes, component: ReceiptStatsScreen},
  {name: 'Categories', icon: faBookBookmark, component: CategoryListScreen},
  {name: 'Settings', icon: faGear, component: SettingsScreen},
];
