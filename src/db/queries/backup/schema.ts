import type {BackupTable} from '@domain/backup/format';
import type {Database, SqlStatement} from '@interfaces/database';

/** Tables with this prefix exist only during a restore or an erase. */
export const STAGING_PREFIX = 'staged_';

const INSERT_TARGET_PATTERN = /\bINTO\s+(\w+)/gi;

export interface TableSchema extends Omit<BackupTable, 'rowCount'> {
  /** The columns in whose order SQLite stores the rows. */
  keyColumns: string[];
  referencedTables: string[];
}

interface SchemaObject {
  name: string;
  sql: string;
}

// Android adds its own table to every database.
const querySchemaObjects = (
  database: Database,
  type: 'table' | 'trigger' | 'view',
) =>
  database.query<SchemaObject>(
    `SELECT name, sql FROM sqlite_master
    WHERE type = ? AND name NOT GLOB 'sqlite_*' AND name <> 'android_metadata'
    ORDER BY name`,
    [type],
  );

const isStagingTable = ({name}: SchemaObject) =>
  name.startsWith(STAGING_PREFIX);

const queryTableSchema = async (
  database: Database,
  table: SchemaObject,
): Promise<TableSchema> => {
  const [columns, foreignKeys] = await Promise.all([
    database.query<{name: string; type: string; pk: number}>(
      `PRAGMA table_info(${table.name})`,
    ),
    database.query<{table: string}>(`PRAGMA foreign_key_list(${table.name})`),
  ]);
  const primaryKey = columns
    .filter(({pk}) => pk > 0)
    .sort((left, right) => left.pk - right.pk)
    .map(({name}) => name);
  return {
    name: table.name,
    columns: columns.map(({name, type}) => ({name, type})),
    keyColumns: /WITHOUT ROWID/i.test(table.sql) ? primaryKey : ['rowid'],
    referencedTables: foreignKeys.map(foreignKey => foreignKey.table),
  };
};

const sortByReferences = (tables: TableSchema[]) => {
  const sortedTables = new Set<TableSchema>();
  const visitTable = (table: TableSchema) => {
    tables
      .filter(
        other => other !== table && table.referencedTables.includes(other.name),
      )
      .forEach(visitTable);
    sortedTables.add(table);
  };
  tables.forEach(visitTable);
  return [...sortedTables];
};

const queryAppTables = async (database: Database) => {
  const tables = await querySchemaObjects(database, 'table');
  return sortByReferences(
    await Promise.all(
      tables
        .filter(table => !isStagingTable(table))
        .map(table => queryTableSchema(database, table)),
    ),
  );
};

/**
 * Each table follows the tables that it references. Tables that a trigger
 * inserts into are left out, because restoring the others refills them.
 */
export const queryBackupTables = async (
  database: Database,
): Promise<TableSchema[]> => {
  const triggers = await querySchemaObjects(database, 'trigger');
  const derivedNames = triggers.flatMap(({sql}) =>
    Array.from(sql.matchAll(INSERT_TARGET_PATTERN), match => match[1]),
  );
  const tables = await queryAppTables(database);
  return tables.filter(({name}) => !derivedNames.includes(name));
};

export const queryStagingTableNames = async (
  database: Database,
): Promise<string[]> =>
  (await querySchemaObjects(database, 'table'))
    .filter(isStagingTable)
    .map(({name}) => name);

export const buildTableDrop = (name: string): SqlStatement => ({
  sql: `DROP TABLE ${name}`,
});

/** The ledger's triggers reject DELETE, but dropping a table fires none. */
export const prepareSchemaDrop = async (
  database: Database,
): Promise<SqlStatement[]> => {
  const views = await querySchemaObjects(database, 'view');
  const tables = await queryAppTables(database);
  return [
    ...views.map(({name}) => ({sql: `DROP VIEW ${name}`})),
    ...tables.toReversed().map(({name}) => buildTableDrop(name)),
  ];
};
