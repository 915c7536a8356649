import {normalizeText} from '@domain/text/normalizeText';
import type {Database, SqlStatement} from '@interfaces/database';
import {buildInserts, buildUpdate, queryFirstRow} from '../sql';

export interface ShopDetails {
  country: string;
  name: string;
  taxId: string | null;
  city: string | null;
}

interface ShopName {
  id: string;
  name: string;
}

const MAX_SUGGESTION_COUNT = 4;

const getIdentityKey = (country: string, taxIdOrName: string) =>
  `${country}:${taxIdOrName}`;

export const queryShopByTaxId = (
  database: Database,
  country: string,
  taxId: string,
): Promise<ShopName | null> =>
  queryFirstRow(database, 'SELECT id, name FROM shops WHERE identityKey = ?', [
    getIdentityKey(country, taxId),
  ]);

/** Finds the shop, or prepares to insert it as `newId`. Without a tax id, its name identifies it. */
export const prepareShop = async (
  database: Database,
  {country, name, taxId, city}: ShopDetails,
  newId: string,
): Promise<{shop: ShopName; statements: SqlStatement[]}> => {
  const normalizedName = normalizeText(name);
  const identityKey = getIdentityKey(country, taxId ?? normalizedName);
  const storedShop = taxId
    ? await queryShopByTaxId(database, country, taxId)
    : await queryFirstRow<ShopName>(
        database,
        'SELECT id, name FROM shops WHERE identityKey = ? OR normalizedName = ?',
        [identityKey, normalizedName],
      );
  const row = {id: newId, identityKey, name, normalizedName, taxId, city};
  return storedShop
    ? {shop: storedShop, statements: []}
    : {shop: row, statements: buildInserts('shops', [row])};
};

export const buildShopRename = (shopId: string, name: string): SqlStatement =>
  buildUpdate('shops', shopId, {name, normalizedName: normalizeText(name)});

/** Returns the most recently visited shops whose name contains `searchText`. */
export const queryShopSuggestions = (
  database: Database,
  searchText: string,
): Promise<ShopName[]> =>
  database.query(
    `SELECT id, name,
      (SELECT MAX(date) FROM receipts WHERE shopId = shops.id) AS lastDay
    FROM shops WHERE instr(normalizedName, ?) > 0 AND lastDay IS NOT NULL
    ORDER BY lastDay DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    [normalizeText(searchText)],
  );
