import type {ComponentType} from 'react';
import type {RootScreenProps, RootStackParams} from '@interfaces/routes';
import {ACCOUNTS_ROUTES} from './accountsRoutes';
import {CATEGORIES_ROUTES} from './categoriesRoutes';
import {DEBTS_ROUTES} from './debtsRoutes';
import {ENTRIES_ROUTES} from './entriesRoutes';
import {HISTORY_ROUTES} from './historyRoutes';
import {PRICES_ROUTES} from './pricesRoutes';
import {RECEIPTS_ROUTES} from './receiptsRoutes';
import {RUNWAY_ROUTES} from './runwayRoutes';
import {SETTINGS_ROUTES} from './settingsRoutes';

type InnerRouteName = Exclude<keyof RootStackParams, 'Onboarding' | 'Menu'>;

export const INNER_ROUTES: {
  [Name in InnerRouteName]: ComponentType<RootScreenProps<Name>>;
} = {
  ...ACCOUNTS_ROUTES,
  ...CATEGORIES_ROUTES,
  ...DEBTS_ROUTES,
  ...ENTRIES_ROUTES,
  ...HISTORY_ROUTES,
  ...PRICES_ROUTES,
  ...RECEIPTS_ROUTES,
  ...RUNWAY_ROUTES,
  ...SETTINGS_ROUTES,
};
