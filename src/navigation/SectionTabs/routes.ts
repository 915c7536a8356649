import type {ComponentType} from 'react';
import type {
  AccountsTabParams,
  InsightsTabParams,
  ReceiptsTabParams,
} from '@interfaces/routes';
import {AccountListScreen} from '@screens/[accounts]/AccountListScreen';
import {DebtListScreen} from '@screens/[debts]/DebtListScreen';
import {HistoryScreen} from '@screens/[history]/HistoryScreen';
import {IncomeSourcesScreen} from '@screens/[insights]/IncomeSourcesScreen';
import {InflationScreen} from '@screens/[prices]/InflationScreen';
import {ProductListScreen} from '@screens/[prices]/ProductListScreen';
import {ReceiptListScreen} from '@screens/[receipts]/ReceiptListScreen';
import {ShopListScreen} from '@screens/[prices]/ShopListScreen';
import {SpendingScreen} from '@screens/[insights]/SpendingScreen';
import {TrendScreen} from '@screens/[insights]/TrendScreen';

export const ACCOUNTS_TAB_ROUTES: Record<
  keyof AccountsTabParams,
  ComponentType
> = {
  Accounts: AccountListScreen,
  Debts: DebtListScreen,
  History: HistoryScreen,
};

export const RECEIPTS_TAB_ROUTES: Record<
  keyof ReceiptsTabParams,
  ComponentType
> = {
  Receipts: ReceiptListScreen,
  Products: ProductListScreen,
  Shops: ShopListScreen,
  Inflation: InflationScreen,
};

export const INSIGHTS_TAB_ROUTES: Record<
  keyof InsightsTabParams,
  ComponentType
> = {
  Trend: TrendScreen,
  Spending: SpendingScreen,
  Income: IncomeSourcesScreen,
};
