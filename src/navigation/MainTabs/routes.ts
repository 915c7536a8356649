import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChartPie} from '@fortawesome/free-solid-svg-icons/faChartPie';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faReceipt} from '@fortawesome/free-solid-svg-icons/faReceipt';
import type {ComponentType} from 'react';
import type {MainTabParams} from '@interfaces/routes';
import {HomeScreen} from '@screens/[runway]/HomeScreen';
import {
  AccountsSection,
  InsightsSection,
  ReceiptsSection,
} from '../SectionTabs';

export interface MainTabRoute {
  name: keyof MainTabParams;
  icon: IconDefinition;
  component: ComponentType;
}

export const MAIN_TAB_ROUTES: MainTabRoute[] = [
  {name: 'Home', icon: faHouse, component: HomeScreen},
  {name: 'AccountsSection', icon: faLayerGroup, component: AccountsSection},
  {name: 'ReceiptsSection', icon: faReceipt, component: ReceiptsSection},
  {name: 'InsightsSection', icon: faChartPie, component: InsightsSection},
];
