import { insertRows, selectRows } from './sql';

/** An hour only grows, so a reset or replaced ring cannot erase stored steps. */
export const upsertStepBuckets = (transaction, buckets) =>
    insertRows(
        transaction,
        'step_buckets',
        buckets,
        `ON CONFLICT DO UPDATE SET
            steps = excluded.steps,
            activeKcal = excluded.activeKcal,
            activeMinutes = excluded.activeMinutes
         WHERE excluded.steps >= steps`,
    );

export const listStepBuckets = (executor, date) =>
    selectRows(executor, 'SELECT * FROM step_buckets WHERE date = ? ORDER BY hour', [date]);

export const sumStepBucketsByDate = (executor, firstDate, lastDate) =>
    selectRows(
        executor,
        `SELECT date, sum(steps) AS steps, round(sum(activeKcal), 2) AS activeKcal,
                sum(activeMinutes) AS activeMinutes
         FROM step_buckets WHERE date BETWEEN ? AND ? GROUP BY date`,
        [firstDate, lastDate],
    );
