import { selectRows } from '../../src/database/sql';
import { pairRing } from '../../src/services/ringPairing';
import { syncRing } from '../../src/services/syncRing';
import { createNodeContext } from '../nodeContext';
import { LOG_ENCODERS } from '../ring/replyEncoders';

const DAILY_VALUES_SQL = `
    SELECT date, heartSampleCount, steps, sleepMinutes, napMinutes, restingHr, hrvMs, recoveryScore
    FROM (SELECT date, count(*) AS heartSampleCount FROM heart_samples GROUP BY date)
    FULL JOIN daily_summaries USING (date)
    ORDER BY date`;

/** Runs recorded syncs through the production driver, sync service and schema. */
export const replaySyncs = async (syncs) => {
    let replies = [];
    const readLog = ({ logType, daysAgo }) =>
        replies.findLast(
            (reply) =>
                reply.logType === logType && (logType === 'sleep' || reply.daysAgo === daysAgo),
        )?.packets ?? LOG_ENCODERS[logType]([], {});

    const context = await createNodeContext({
        isoTime: syncs[0].syncedAt,
        ringOptions: { readLog },
    });
    await pairRing(context, context.simulatedRing);

    const failures = [];
    for (const sync of syncs) {
        replies = sync.replies;
        context.adapters.clock.setTime(sync.syncedAt);
        const errorCode = await syncRing(context);
        if (errorCode) {
            failures.push({ syncedAt: sync.syncedAt, errorCode });
        }
    }

    const rows = await selectRows(context.database, DAILY_VALUES_SQL);
    return {
        days: Object.fromEntries(rows.map(({ date, ...values }) => [date, values])),
        failures,
    };
};
