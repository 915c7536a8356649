import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Day, Month} from '@domain/calendar/day';
import type {LedgerAccountKind} from '@domain/ledger/account';
import type {CategoryType} from '@domain/ledger/category';
import type {Period} from '@domain/prices/period';

export type AccountsTabParams = {
  Accounts: undefined;
  Debts: undefined;
  History: undefined;
};

export type ReceiptsTabParams = {
  Receipts: undefined;
  Products: undefined;
  Shops: undefined;
  Inflation: undefined;
};

export type InsightsTabParams = {
  Trend: undefined;
  Spending: undefined;
  Income: undefined;
};

export type MainTabParams = {
  Home: undefined;
  AccountsSection: NavigatorScreenParams<AccountsTabParams> | undefined;
  ReceiptsSection: NavigatorScreenParams<ReceiptsTabParams> | undefined;
  InsightsSection: NavigatorScreenParams<InsightsTabParams> | undefined;
};

export type MenuParams = {
  Tabs: NavigatorScreenParams<MainTabParams> | undefined;
  PriceInDays: undefined;
  Path: undefined;
  Streak: undefined;
  ReceiptStats: undefined;
  Categories: undefined;
  Settings: undefined;
};

/** With `correctsId`, the form corrects that transaction instead of adding one. */
interface EntryEditorParams {
  accountId?: string;
  correctsId?: number;
}

export type RootStackParams = {
  Onboarding: undefined;
  Menu: NavigatorScreenParams<MenuParams> | undefined;

  // Accounts and runway
  AccountDetail: {accountId: string};
  AccountEditor: {accountId?: string; kind?: LedgerAccountKind} | undefined;
  ArchiveAccount: {accountId: string};
  CheckIn: undefined;
  RunwayDetail: undefined;
  /** The menu's Streak screen, pushed over whatever a reminder interrupts. */
  StreakDetail: undefined;
  UpdateBalance:
    (EntryEditorParams & {date?: Day; hasPendingIncome?: boolean}) | undefined;

  // Entries and debts
  CategoryEditor: {type: CategoryType; categoryId?: string};
  ExpenseEditor: EntryEditorParams | undefined;
  IncomeEditor: EntryEditorParams | undefined;
  LoanEditor: {accountId?: string} | undefined;
  PaymentEditor: {loanId: string; correctsId?: number};
  TransferEditor: (EntryEditorParams & {targetAccountId?: string}) | undefined;

  // History
  MonthEntries: {month: Month; title: string} & (
    {categoryId: string | null} | {normalizedSource: string}
  );
  /** With `partId`, the form changes that part instead of adding one. */
  NamedPartEditor: {transactionId: number; partId?: string};
  TransactionDetail: {transactionId: number};
  UnexplainedSpending: {month?: Month} | undefined;

  // Receipts
  OfficialCopy: {url: string};
  PasteLink: undefined;
  ReceiptCleanup: undefined;
  ReceiptDetail: {receiptId: string};
  ReceiptEditor: {receiptId: string};
  ReceiptPhoto: {receiptId: string};
  /** `isExternal` marks input from another app, which is never kept without a tap. */
  ReceiptPreview: {isExternal: boolean} & (
    {source: 'qr' | 'link'; text: string} | {source: 'pdf'; uri: string}
  );
  RenameShop: {shopId: string; name: string};
  /** With `receiptId`, a photo goes to that receipt instead of starting a new one. */
  Scanner: {isPhotoOnly?: boolean; receiptId?: string} | undefined;
  WarrantyEditor: {receiptId: string};

  // Prices
  ManualPriceEditor: {productId: number};
  MergeProduct: {productId: number};
  NewProduct: {name: string};
  ProductDetail: {productId: number; period?: Period};
  ProductEditor: {productId: number};
  ShopDetail: {shopId: string; shopName: string};
  TrackProduct: undefined;

  // Settings
  About: undefined;
  Backup: undefined;
  Export: undefined;
  Rates: {currency?: string} | undefined;
  UsageData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
