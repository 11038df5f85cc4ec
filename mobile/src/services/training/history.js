import {
    deleteWorkoutLog,
    getBestSet,
    getWorkoutLog,
    listExerciseLogs,
    upsertWorkoutLog,
} from '../../database/workoutLogs';
import { convertDraftToLog } from '../../domain/training/draft';
import { findRecords } from '../../domain/training/records';
import { runTrainingTransaction } from './trainingTransaction';

const EXERCISE_LOG_COUNT = 30;

/** Resolves the log with the personal records that it set, or null. */
export const loadLogDetail = async ({ database }, logId) => {
    const log = await getWorkoutLog(database, logId);
    if (!log) {
        return null;
    }
    const previousBests = await Promise.all(
        log.exercises.map(async ({ exerciseId }) => [
            exerciseId,
            await getBestSet(database, exerciseId, log.finishedAt),
        ]),
    );
    return { log, records: findRecords(log.exercises, new Map(previousBests)) };
};

export const loadExerciseHistory = async ({ database }, exerciseId) => ({
    logs: await listExerciseLogs(database, exerciseId, EXERCISE_LOG_COUNT),
    bestSet: await getBestSet(database, exerciseId),
});

export const saveLog = (context, log) =>
    runTrainingTransaction(context, (transaction) => upsertWorkoutLog(transaction, log));

export const saveLogDraft = async (context, { draft, ...details }) =>
    saveLog(context, convertDraftToLog(draft, details));

/** The programme's progress stays as it is. */
export const deleteLog = (context, { id }) =>
    runTrainingTransaction(context, (transaction) => deleteWorkoutLog(transaction, id));
