/**
 * @typedef {object} Executor A database or one of its transactions.
 * @property {(sql: string, parameters?: unknown[]) => Promise<{rows: object[], rowsAffected: number}>} execute
 */

// SQLite accepts at most 32,766 parameters in a statement.
const MAX_PARAMETERS = 10000;

export const selectRows = async (executor, sql, parameters) =>
    (await executor.execute(sql, parameters)).rows;

export const selectRow = async (executor, sql, parameters) =>
    (await selectRows(executor, sql, parameters))[0] ?? null;

/**
 * Runs `operation` in a transaction and returns its result, which op-sqlite discards.
 * Every write goes through here: a plain `database.execute` would join another caller's open
 * transaction. Transactions are queued, so nesting one deadlocks.
 */
export const runTransaction = async (database, operation) => {
    let result;
    await database.transaction(async (transaction) => {
        result = await operation(transaction);
    });
    return result;
};

const listParameters = (rows, columns) => {
    const parameters = [];
    for (const row of rows) {
        for (const column of columns) {
            parameters.push(row[column] ?? null);
        }
    }
    return parameters;
};

/** `table` and the keys of the first row become SQL identifiers and must not come from input. */
export const insertRows = async (transaction, table, rows, conflictClause = '') => {
    if (rows.length === 0) {
        return;
    }
    const columns = Object.keys(rows[0]);
    const placeholders = `(${columns.map(() => '?').join(',')})`;
    const chunkSize = Math.floor(MAX_PARAMETERS / columns.length);
    for (let offset = 0; offset < rows.length; offset += chunkSize) {
        const chunk = rows.slice(offset, offset + chunkSize);
        await transaction.execute(
            `INSERT INTO ${table} (${columns.join(',')})
             VALUES ${chunk.map(() => placeholders).join(',')} ${conflictClause}`,
            listParameters(chunk, columns),
        );
    }
};

/** Inserts `rows`, and overwrites the given columns of a row whose unique key exists. */
export const upsertRows = (transaction, table, rows) => {
    const assignments = Object.keys(rows[0] ?? {}).map((name) => `${name} = excluded.${name}`);
    return insertRows(
        transaction,
        table,
        rows,
        `ON CONFLICT DO UPDATE SET ${assignments.join(',')}`,
    );
};
