import { createWorkoutLog } from '../../dev/sampleData/syntheticHistory';
import { replaceDailySummaries } from '../../src/database/dailySummaries';
import { insertRows, runTransaction } from '../../src/database/sql';
import { upsertWorkoutLog } from '../../src/database/workoutLogs';
import { listDates } from '../../src/utils/dates';
import { pressControl, renderApp } from '../support/renderApp';

export const WEEK_START = '2027-01-04';
export const PREVIOUS_WEEK_START = '2026-12-28';

/** Stores a daily summary with `values` for each date of the range. */
export const storeDays = ({ database }, firstDate, lastDate, values) =>
    runTransaction(database, (transaction) =>
        replaceDailySummaries(
            transaction,
            firstDate,
            lastDate,
            listDates(firstDate, lastDate).map((date) => ({ date, ...values })),
        ),
    );

export const storeWorkouts = ({ database }, dates) =>
    runTransaction(database, async (transaction) => {
        for (const date of dates) {
            await upsertWorkoutLog(transaction, createWorkoutLog({ date }));
        }
    });

export const storeDinners = ({ database }, firstDate, lastDate, { isEaten }) =>
    runTransaction(database, (transaction) =>
        insertRows(
            transaction,
            'planned_meals',
            listDates(firstDate, lastDate).map((date) => ({
                date,
                slot: 'dinner',
                slotIndex: 0,
                isEaten: Number(isEaten),
                recipe: '{}',
            })),
        ),
    );

export const openReview = async ({ adapters }) => {
    await renderApp(adapters);
    await pressControl(/^Weekly review/);
};
