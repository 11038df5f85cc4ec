import { insertRows, selectRows, upsertRows } from './sql';

export const upsertSleepRecords = (transaction, records) =>
    upsertRows(
        transaction,
        'sleep_records',
        records.map((record) => ({ ...record, segments: JSON.stringify(record.segments) })),
    );

/** Takes rows as they are stored. Of two records with one start, the longer stays. */
export const mergeSleepRecordRows = (transaction, rows) =>
    insertRows(
        transaction,
        'sleep_records',
        rows,
        `ON CONFLICT DO UPDATE SET segments = excluded.segments, endUtcOffset = excluded.endUtcOffset
         WHERE excluded.segments ->> '$[#-1].end' > segments ->> '$[#-1].end'`,
    );

/** Returns the records that begin in the interval. */
export const listSleepRecords = async (executor, { start, end }) => {
    const rows = await selectRows(
        executor,
        'SELECT * FROM sleep_records WHERE start >= ? AND start < ? ORDER BY start',
        [start, end],
    );
    return rows.map((row) => ({ ...row, segments: JSON.parse(row.segments) }));
};

export const replaceSleepSessions = async (transaction, firstDate, lastDate, sessions) => {
    await transaction.execute('DELETE FROM sleep_sessions WHERE date BETWEEN ? AND ?', [
        firstDate,
        lastDate,
    ]);
    const rows = sessions.map((session) => ({
        ...session,
        isNap: Number(session.isNap),
        isInNight: Number(session.isInNight),
        stages: JSON.stringify(session.stages),
    }));
    await insertRows(transaction, 'sleep_sessions', rows);
};

export const listSleepSessions = async (executor, date) => {
    const rows = await selectRows(
        executor,
        'SELECT * FROM sleep_sessions WHERE date = ? ORDER BY start',
        [date],
    );
    return rows.map((row) => ({
        ...row,
        isNap: Boolean(row.isNap),
        isInNight: Boolean(row.isInNight),
        stages: JSON.parse(row.stages),
    }));
};
