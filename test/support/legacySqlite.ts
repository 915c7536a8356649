import {NativeModules} from 'react-native';
import SQL from 'sql.js';
import {openDeviceDatabase} from '@device/database';

// SQLitePlugin.java selects the binding rules by the statement's first word.
const WRITE_KEYWORDS = ['insert', 'update', 'delete'];
const MAX_PARAMETER_COUNT = 999;

const isWrite = sql =>
  WRITE_KEYWORDS.includes(sql.trim().split(/\s/)[0].toLowerCase());

const toTextParameter = value => (value === null ? '' : String(value));

const readRows = (engine, sql, params) => {
  const statement = engine.prepare(sql);
  try {
    statement.bind(params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

const executeStatement = (engine, {sql, params}) => {
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(`too many SQL variables: ${params.length}`);
  }
  if (isWrite(sql)) {
    readRows(engine, sql, params);
    return {};
  }
  return {rows: readRows(engine, sql, params.map(toTextParameter))};
};

// As in the patched module, the statements after a failed one fail unexecuted.
const executeBatch = (engine, statements) => {
  let failure;
  return statements.map(statement => {
    try {
      return (
        failure ?? {
          type: 'success',
          result: executeStatement(engine, statement),
        }
      );
    } catch (error) {
      const message = `${error.message ?? error}, in: ${statement.sql}`;
      failure = {type: 'error', result: {message}};
      return failure;
    }
  });
};

// The native bridge delivers `undefined` array elements as null.
const serializeForBridge = value => JSON.parse(JSON.stringify(value));

/**
 * Replaces `NativeModules.SQLite` with an empty SQLite 3.8.7 database that
 * follows the Android module's binding rules. Android 7 ships SQLite 3.9.
 * Connections opened earlier use the new database from then on.
 */
export const installLegacySqliteModule = () => {
  NativeModules.SQLite?.dispose();
  const engine = new SQL.Database();
  NativeModules.SQLite = {
    open: (_options, onSuccess) => Promise.resolve().then(onSuccess),
    backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
      Promise.resolve(executeBatch(engine, serializeForBridge(executes))).then(
        onSuccess,
      ),
    // This build of sql.js has a fixed heap of 16 MB.
    dispose: () => engine.close(),
  };
};

/** Opens an empty database through the real driver's JavaScript. */
export const openLegacyDatabase = () => {
  installLegacySqliteModule();
  return openDeviceDatabase();
};
