import { selectRow, selectRows, upsertRows } from './sql';

export const listFoodEntries = (executor, firstDate, lastDate) =>
    selectRows(
        executor,
        'SELECT * FROM food_entries WHERE date BETWEEN ? AND ? ORDER BY date, createdAt',
        [firstDate, lastDate],
    );

export const getFirstFoodEntryDate = async (executor) =>
    (await selectRow(executor, 'SELECT min(date) AS date FROM food_entries')).date;

export const upsertFoodEntry = (transaction, entry) =>
    upsertRows(transaction, 'food_entries', [entry]);

export const deleteFoodEntry = (transaction, id) =>
    transaction.execute('DELETE FROM food_entries WHERE id = ?', [id]);
