// Generic reads for export and restore. `table` and column names must not come from input.

import { selectRow, selectRows } from './sql';

export const countRows = async (executor, table) =>
    (await selectRow(executor, `SELECT count(*) AS rowCount FROM ${table}`)).rowCount;

export const listColumns = async (executor, table) =>
    (await selectRows(executor, 'SELECT name FROM pragma_table_info(?)', [table])).map(
        ({ name }) => name,
    );

const listKeyColumns = async (executor, table) =>
    (
        await selectRows(
            executor,
            'SELECT name FROM pragma_table_info(?) WHERE pk > 0 ORDER BY pk',
            [table],
        )
    ).map(({ name }) => name);

/** Yields all rows in pages, ordered by `sortColumns` and then by primary key. */
export async function* scanTable(executor, { table, pageSize = 500, sortColumns = [] }) {
    const columns = [...sortColumns, ...(await listKeyColumns(executor, table))];
    const afterCursor = `WHERE (${columns.join(',')}) > (${columns.map(() => '?').join(',')})`;
    let cursor = [];
    while (true) {
        const rows = await selectRows(
            executor,
            `SELECT * FROM ${table} ${cursor.length > 0 ? afterCursor : ''}
             ORDER BY ${columns.join(',')} LIMIT ?`,
            [...cursor, pageSize],
        );
        if (rows.length === 0) {
            return;
        }
        yield rows;
        cursor = columns.map((column) => rows.at(-1)[column]);
    }
}
