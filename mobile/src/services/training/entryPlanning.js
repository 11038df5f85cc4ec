import { getSettings } from '../../database/settings';
import { listExerciseLogs } from '../../database/workoutLogs';
import { planEntry } from '../../domain/training/draft';
import { createDefaultTarget } from '../../domain/training/exercises';
import { selectBaseline } from '../../domain/training/progression';
import { getDefaultUnits } from '../../domain/units';

// Bounds the search for a workout that was not a lighter day.
const BASELINE_LOG_COUNT = 4;

const loadBaseline = async ({ database }, exerciseId) =>
    selectBaseline(await listExerciseLogs(database, exerciseId, BASELINE_LOG_COUNT));

const loadUnits = async ({ adapters, database }) =>
    (await getSettings(database)).units ?? getDefaultUnits(adapters.system.locale);

/** Returns the draft entry and the prefilled sets for `target`. */
export const loadPlannedEntry = async (context, { target, loadMode }) =>
    planEntry(target, {
        baseline: await loadBaseline(context, target.exerciseId),
        units: await loadUnits(context),
        loadMode,
    });

/** An exercise added by hand has no plan, so its target is what was done last time. */
export const loadAddedEntry = async (context, { exercise, loadMode }) => {
    const baseline = await loadBaseline(context, exercise.id);
    const target = createDefaultTarget(exercise);
    if (baseline) {
        const [{ reps, seconds }] = baseline.sets;
        Object.assign(target, { sets: baseline.sets.length, reps, seconds });
    }
    const { entry, sets } = planEntry(target, {
        baseline,
        units: await loadUnits(context),
        loadMode,
    });
    return { entry: { ...entry, hasDefaultTarget: !baseline }, sets };
};
