import { insertRows, selectRow } from './sql';

export const getWorkoutDraft = async (executor) => {
    const row = await selectRow(executor, 'SELECT draft FROM workout_draft');
    return row && JSON.parse(row.draft);
};

export const insertWorkoutDraft = (transaction, draft) =>
    insertRows(transaction, 'workout_draft', [{ id: 1, draft: JSON.stringify(draft) }]);

/** Never inserts, so a save that is queued behind Finish cannot bring the draft back. */
export const updateWorkoutDraft = (transaction, draft) =>
    transaction.execute('UPDATE workout_draft SET draft = ?', [JSON.stringify(draft)]);

export const deleteWorkoutDraft = (transaction) => transaction.execute('DELETE FROM workout_draft');
