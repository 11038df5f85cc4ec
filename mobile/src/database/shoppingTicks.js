import { selectRows, upsertRows } from './sql';

export const listShoppingTicks = (executor, weekStart) =>
    selectRows(executor, 'SELECT * FROM shopping_ticks WHERE weekStart = ?', [weekStart]);

export const upsertShoppingTick = (transaction, tick) =>
    upsertRows(transaction, 'shopping_ticks', [tick]);

export const deleteShoppingTick = (transaction, { weekStart, ingredientId }) =>
    transaction.execute('DELETE FROM shopping_ticks WHERE weekStart = ? AND ingredientId = ?', [
        weekStart,
        ingredientId,
    ]);
