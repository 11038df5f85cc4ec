import { insertRows, selectRow, selectRows, upsertRows } from './sql';

export const listRevocations = (executor) =>
    selectRows(executor, 'SELECT connectionId, category FROM sharing_revocations');

export const insertRevocation = (transaction, { connectionId, category }) =>
    insertRows(
        transaction,
        'sharing_revocations',
        [{ connectionId, category }],
        'ON CONFLICT DO NOTHING',
    );

export const deleteRevocation = (transaction, { connectionId, category }) =>
    transaction.execute('DELETE FROM sharing_revocations WHERE connectionId = ? AND category = ?', [
        connectionId,
        category,
    ]);

export const getUploadedFields = async (executor, connectionId, weekStart) => {
    const row = await selectRow(
        executor,
        'SELECT fields FROM summary_uploads WHERE connectionId = ? AND weekStart = ?',
        [connectionId, weekStart],
    );
    return row ? JSON.parse(row.fields) : {};
};

export const upsertUploadedFields = (transaction, connectionId, weekStart, fields) =>
    upsertRows(transaction, 'summary_uploads', [
        { connectionId, weekStart, fields: JSON.stringify(fields) },
    ]);
