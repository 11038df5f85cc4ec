import { getSettings } from '../../database/settings';
import { listExerciseLogs } from '../../database/workoutLogs';
import { planAddedEntry, planEntry } from '../../domain/training/draft';
import { selectBaseline } from '../../domain/training/progression';
import { getDefaultUnits } from '../../domain/units';

// Bounds the search for a workout that was not a lighter day.
const BASELINE_LOG_COUNT = 4;

const loadPlanOptions = async ({ adapters, database }, exerciseId, loadMode) => ({
    baseline: selectBaseline(await listExerciseLogs(database, exerciseId, BASELINE_LOG_COUNT)),
    units: (await getSettings(database)).units ?? getDefaultUnits(adapters.system.locale),
    loadMode,
});

/** Returns the draft entry and the prefilled sets for a programme's `target`. */
export const loadPlannedEntry = async (context, { target, loadMode }) =>
    planEntry(target, await loadPlanOptions(context, target.exerciseId, loadMode));

/** Returns the draft entry and the prefilled sets for a library `exercise`. */
export const loadAddedEntry = async (context, { exercise, loadMode }) =>
    planAddedEntry(exercise, await loadPlanOptions(context, exercise.id, loadMode));
