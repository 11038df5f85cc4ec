import { v4 as createUuid } from 'uuid';

import { deleteFoodEntry, upsertFoodEntry } from '../../database/foodEntries';
import { runMealTransaction } from './mealTransaction';

/** An `entry` without an id is inserted. */
export const saveFoodEntry = (context, entry) =>
    runMealTransaction(context, (transaction) =>
        upsertFoodEntry(transaction, {
            id: createUuid(),
            createdAt: context.adapters.clock.getTime(),
            ...entry,
        }),
    );

export const removeFoodEntry = (context, id) =>
    runMealTransaction(context, (transaction) => deleteFoodEntry(transaction, id));
