import { insertRows, selectRows } from './sql';

export const EMPTY_SUMMARY = {
    steps: null,
    activeKcal: null,
    activeMinutes: null,
    sleepMinutes: null,
    napMinutes: null,
    efficiencyPct: null,
    bedtimeMinute: null,
    wakeMinute: null,
    restingHr: null,
    hrvMs: null,
    recoveryScore: null,
    advice: null,
};

/** Both ends are included. A date without steps or sleep has no row. */
export const listDailySummaries = (executor, firstDate, lastDate) =>
    selectRows(executor, 'SELECT * FROM daily_summaries WHERE date BETWEEN ? AND ? ORDER BY date', [
        firstDate,
        lastDate,
    ]);

export const replaceDailySummaries = async (transaction, firstDate, lastDate, summaries) => {
    await transaction.execute('DELETE FROM daily_summaries WHERE date BETWEEN ? AND ?', [
        firstDate,
        lastDate,
    ]);
    const rows = summaries.map((summary) => ({ ...EMPTY_SUMMARY, ...summary }));
    await insertRows(transaction, 'daily_summaries', rows);
};
