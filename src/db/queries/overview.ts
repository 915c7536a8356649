import type {Day} from '@domain/calendar/day';
import type {Account} from '@domain/ledger/account';
import type {Category} from '@domain/ledger/category';
import {
  createConverter,
  type Converter,
  type StoredRate,
} from '@domain/money/rates';
import type {CurrentRunway} from '@domain/runway/countdown';
import type {Database} from '@interfaces/database';
import {queryAccounts} from './accounts';
import {queryCategories} from './categories';
import {queryLatestRates} from './rates';
import {queryCurrentRunway} from './runway';

/** The data that every screen needs, which the store keeps in memory. */
export interface Overview {
  accounts: Account[];
  categories: Category[];
  latestRates: StoredRate[];
  /** Converts at the latest rates. */
  converter: Converter;
  runway: CurrentRunway;
}

export const queryOverview = async (
  database: Database,
  homeCurrency: string,
  today: Day,
): Promise<Overview> => {
  const [accounts, categories, latestRates] = await Promise.all([
    queryAccounts(database),
    queryCategories(database),
    queryLatestRates(database),
  ]);
  const converter = createConverter(latestRates);
  const runway = await queryCurrentRunway(
    database,
    {accounts, homeCurrency, converter},
    today,
  );
  return {accounts, categories, latestRates, converter, runway};
};
