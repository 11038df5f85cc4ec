import { insertRows, selectRow, selectRows, upsertRows } from './sql';

/**
 * @typedef {{id: string, reps: ?number, seconds: ?number, weightKg: ?number}} LoggedSet
 * @typedef {{exerciseId: string, name: string, targetSets: number, targetReps: ?number, sets: LoggedSet[]}} LoggedExercise
 */

const parseLog = (row) => ({ ...row, isLighter: row.isLighter === 1 });

/** @returns {LoggedExercise[]} */
const groupSetRows = (rows) => {
    const exercises = new Map();
    for (const { exerciseIndex, exerciseId, name, targetSets, targetReps, ...row } of rows) {
        const key = `${exerciseIndex}:${exerciseId}`;
        if (!exercises.has(key)) {
            exercises.set(key, { exerciseId, name, targetSets, targetReps, sets: [] });
        }
        const { id, reps, seconds, weightKg } = row;
        exercises.get(key).sets.push({ id, reps, seconds, weightKg });
    }
    return [...exercises.values()];
};

/** Both ends are included. The logs come oldest first, without their exercises. */
export const listWorkoutLogs = async (executor, firstDate, lastDate) => {
    const rows = await selectRows(
        executor,
        'SELECT * FROM workout_logs WHERE date BETWEEN ? AND ? ORDER BY date, finishedAt',
        [firstDate, lastDate],
    );
    return rows.map(parseLog);
};

export const getWorkoutLog = async (executor, logId) => {
    const row = await selectRow(executor, 'SELECT * FROM workout_logs WHERE id = ?', [logId]);
    const setRows = await selectRows(
        executor,
        'SELECT * FROM workout_sets WHERE logId = ? ORDER BY exerciseIndex, setIndex',
        [logId],
    );
    return row && { ...parseLog(row), exercises: groupSetRows(setRows) };
};

/** The latest `limit` logs with the exercise, newest first. Their other exercises are omitted. */
export const listExerciseLogs = async (executor, exerciseId, limit) => {
    const rows = await selectRows(
        executor,
        `SELECT log.* FROM (
            SELECT DISTINCT finishedAt, logId FROM workout_sets
            WHERE exerciseId = ? ORDER BY finishedAt DESC LIMIT ?
        ) AS latest JOIN workout_logs AS log ON log.id = latest.logId
        ORDER BY log.finishedAt DESC`,
        [exerciseId, limit],
    );
    const setRows = await selectRows(
        executor,
        `SELECT * FROM workout_sets INDEXED BY workout_sets_by_log
        WHERE exerciseId = ? AND logId IN (SELECT value FROM json_each(?))
        ORDER BY exerciseIndex, setIndex`,
        [exerciseId, JSON.stringify(rows.map(({ id }) => id))],
    );
    return rows.map((row) => ({
        ...parseLog(row),
        exercises: groupSetRows(setRows.filter(({ logId }) => logId === row.id)),
    }));
};

/** The best set before `beforeTime`, in the order of `compareSets`. */
export const getBestSet = (executor, exerciseId, beforeTime = Number.MAX_SAFE_INTEGER) =>
    selectRow(
        executor,
        `SELECT reps, seconds, weightKg FROM workout_sets INDEXED BY workout_sets_by_result
        WHERE exerciseId = ? AND finishedAt < ?
        ORDER BY weightKg DESC, reps DESC, seconds DESC LIMIT 1`,
        [exerciseId, beforeTime],
    );

export const getEnrollmentTotals = (executor, enrollmentId) =>
    selectRow(
        executor,
        `SELECT count(*) AS workoutCount, total(durationMin) AS durationMin,
            total((SELECT count(*) FROM workout_sets WHERE logId = log.id)) AS setCount
        FROM workout_logs AS log WHERE enrollmentId = ?`,
        [enrollmentId],
    );

export const upsertWorkoutLog = async (transaction, { exercises, ...log }) => {
    const setRows = exercises.flatMap(({ sets, ...exercise }, exerciseIndex) =>
        sets.map(({ id, reps, seconds, weightKg }, setIndex) => ({
            id,
            logId: log.id,
            finishedAt: log.finishedAt,
            exerciseIndex,
            setIndex,
            ...exercise,
            reps,
            seconds,
            weightKg,
        })),
    );
    await upsertRows(transaction, 'workout_logs', [{ ...log, isLighter: log.isLighter ? 1 : 0 }]);
    await transaction.execute('DELETE FROM workout_sets WHERE logId = ?', [log.id]);
    await insertRows(transaction, 'workout_sets', setRows);
};

export const deleteWorkoutLog = (transaction, logId) =>
    transaction.execute('DELETE FROM workout_logs WHERE id = ?', [logId]);
