import { findExercise } from '../../content/exerciseLibrary';
import { roundToDecimals } from '../../utils/math';
import { fromKilograms, toKilograms } from '../units';
import { LONG_SET_SECONDS } from './exercises';

const MAX_PROGRESSION_RPE = 8;
const LIGHT_LOAD_KG = 10;
const LIGHTER_WEIGHT_FACTOR = 0.9;
const LIGHTER_AMOUNT_FACTOR = 0.6;
const HANDHELD_EQUIPMENT = ['dumbbell', 'kettlebell'];

/** In kg for metric and lb for imperial, matching the plates and dumbbells sold in each. */
const LOAD_STEPS = {
    metric: { light: 1, handheld: 2, plates: 2.5 },
    imperial: { light: 2.5, handheld: 5, plates: 5 },
};

const roundToStep = (value, step) => Math.max(step, Math.round(value / step) * step);

const getLoadStep = (exerciseId, weightKg, units) => {
    if (weightKg < LIGHT_LOAD_KG) {
        return LOAD_STEPS[units].light;
    }
    const isHandheld = HANDHELD_EQUIPMENT.includes(findExercise(exerciseId)?.equipment);
    return LOAD_STEPS[units][isHandheld ? 'handheld' : 'plates'];
};

/**
 * Picks the performance to build on from an exercise's logs, newest first. A lighter day counts
 * only when there is nothing else, so that it does not lower the next workout.
 */
export const selectBaseline = (logs) => {
    const log = logs.find(({ isLighter }) => !isLighter) ?? logs[0];
    return log ? { ...log.exercises.at(-1), rpe: log.rpe, isLighter: log.isLighter } : null;
};

/** The load to add, in `units`, or 0 when `baseline` does not earn an increase. */
export const proposeIncrease = (baseline, units) => {
    if (!baseline?.targetReps || baseline.isLighter || baseline.rpe > MAX_PROGRESSION_RPE) {
        return 0;
    }
    const { exerciseId, sets, targetSets, targetReps } = baseline;
    const fullSets = sets.filter(({ reps, weightKg }) => reps >= targetReps && weightKg > 0);
    return fullSets.length >= targetSets
        ? getLoadStep(exerciseId, Math.max(...fullSets.map(({ weightKg }) => weightKg)), units)
        : 0;
};

/** Logs store kg only. A weight typed in lb equals a multiple of 0.5 lb to the gram. */
const inferTypedUnits = (weightKg) => {
    const pounds = roundToStep(fromKilograms(weightKg, 'imperial'), 0.5);
    return toKilograms(pounds, 'imperial') === weightKg ? 'imperial' : 'metric';
};

/** Returns the weight in `units`. One typed in the other units is first rounded to a load step. */
export const increaseWeight = (exerciseId, weightKg, increase, units) => {
    const weight = fromKilograms(weightKg, units);
    const baseWeight =
        inferTypedUnits(weightKg) === units
            ? weight
            : roundToStep(weight, getLoadStep(exerciseId, weightKg, units));
    return roundToDecimals(baseWeight + increase, 2);
};

/** Returns the weight in `units`, rounded to a load that the equipment offers. */
export const reduceWeight = (exerciseId, weightKg, units) => {
    const reducedKg = weightKg * LIGHTER_WEIGHT_FACTOR;
    const step = getLoadStep(exerciseId, reducedKg, units);
    return Math.min(
        fromKilograms(weightKg, units),
        roundToStep(fromKilograms(reducedKg, units), step),
    );
};

/** Halves the sets, rounding up. A single set is shortened instead. */
export const reduceTarget = (target) => {
    const { sets, reps, seconds } = target;
    if (sets > 1) {
        return { ...target, sets: Math.ceil(sets / 2) };
    }
    const reduceAmount = (amount, step) =>
        Math.min(amount, roundToStep(amount * LIGHTER_AMOUNT_FACTOR, step));
    return reps
        ? { ...target, reps: reduceAmount(reps, 1) }
        : { ...target, seconds: reduceAmount(seconds, seconds < LONG_SET_SECONDS ? 5 : 60) };
};
