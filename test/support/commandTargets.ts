export const selectItem = (items, index) => items[index % items.length];

/** Creates a command that acts on a row of `source`, or does nothing if it has none. */
export const createRowCommand =
  (source, runAction) => async (runtime, command) => {
    const rows = await runtime.database.query(
      `SELECT * FROM ${source} ORDER BY rowid`,
    );
    if (rows.length > 0) {
      await runAction(runtime, selectItem(rows, command.targetIndex), command);
    }
  };
