import { insertRows, selectRow, selectRows } from './sql';

export const listConnections = async (executor) =>
    (await selectRows(executor, 'SELECT fields FROM connections')).map(({ fields }) =>
        JSON.parse(fields),
    );

export const getConnection = async (executor, connectionId) => {
    const row = await selectRow(executor, 'SELECT fields FROM connections WHERE id = ?', [
        connectionId,
    ]);
    return row && JSON.parse(row.fields);
};

export const upsertConnections = (transaction, connections) =>
    insertRows(
        transaction,
        'connections',
        connections.map((connection) => ({
            id: connection.id,
            fields: JSON.stringify(connection),
        })),
        // Assigning id too would make SQLite check the foreign key of every message.
        'ON CONFLICT DO UPDATE SET fields = excluded.fields',
    );

/** Their messages are deleted with them. */
export const deleteOtherConnections = (transaction, keptIds) =>
    transaction.execute(
        'DELETE FROM connections WHERE id NOT IN (SELECT value FROM json_each(?))',
        [JSON.stringify(keptIds)],
    );
