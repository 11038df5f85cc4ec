import { getWorkoutLog } from '../../database/workoutLogs';
import { MINUTE_MS } from '../../utils/dates';

// A spreadsheet would run this as a formula, or convert it to a number or a date.
const CONVERTIBLE_TEXT_PATTERN = /^\s*[=+\-@]|^[\t\r]|^[\d\s.,:/%eE+-]+$/;

const protectText = (text) => (CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text);

const formatLocalTime = (timestamp, utcOffset) =>
    new Date(timestamp + utcOffset * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');

const toNutritionCells = ({ title, kcal, proteinG, carbG, fatG }) => ({
    title: protectText(title),
    kcal,
    proteinG,
    carbG,
    fatG,
});

const listSetRecords = async ({ id, date, title, rpe, durationMin }, executor) => {
    const { exercises } = await getWorkoutLog(executor, id);
    return exercises.flatMap(({ name, sets }) =>
        sets.map(({ reps, seconds, weightKg }, index) => ({
            date,
            workout: protectText(title),
            durationMin,
            rpe,
            exercise: protectText(name),
            set: index + 1,
            reps,
            seconds,
            weightKg,
        })),
    );
};

/** `toRecords(row, executor)` returns one record or several. A record's keys are the header. */
export const CSV_SHEETS = [
    {
        name: 'days',
        table: 'daily_summaries',
        toRecords: ({ bedtimeMinute, wakeMinute, advice, ...summary }) => summary,
    },
    {
        name: 'sleep',
        table: 'sleep_sessions',
        toRecords: (session) => ({
            date: session.date,
            start: formatLocalTime(session.start, session.utcOffset),
            end: formatLocalTime(session.end, session.endUtcOffset),
            kind: session.isNap ? 'nap' : 'session',
            isInNight: session.isInNight,
            asleepMinutes: session.asleepMinutes,
            efficiencyPct: session.efficiencyPct,
        }),
    },
    {
        name: 'heart-rate',
        table: 'heart_samples',
        pageSize: 2000,
        toRecords: ({ ts, utcOffset, bpm, hrvMs }) => ({
            time: formatLocalTime(ts, utcOffset),
            utcOffset,
            bpm,
            hrvMs,
        }),
    },
    {
        name: 'steps',
        table: 'step_buckets',
        toRecords: ({ hourStart, ...bucket }) => bucket,
    },
    {
        name: 'workouts',
        table: 'workout_logs',
        pageSize: 50,
        sortColumns: ['date', 'finishedAt'],
        toRecords: listSetRecords,
    },
    {
        name: 'meals',
        table: 'planned_meals',
        pageSize: 100,
        toRecords: ({ date, slot, isEaten, recipe }) => ({
            date,
            slot,
            isEaten,
            ...toNutritionCells(JSON.parse(recipe)),
        }),
    },
    {
        name: 'other-food',
        table: 'food_entries',
        sortColumns: ['date', 'createdAt'],
        toRecords: (entry) => ({ date: entry.date, ...toNutritionCells(entry) }),
    },
    { name: 'weight', table: 'weight_entries', toRecords: (entry) => entry },
];
