import { v4 as createUuid } from 'uuid';

import { DAY_MS, HOUR_MS, MINUTE_MS, countDaysBetween, getToday } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { clampValue, computeSum, isInRange } from '../../utils/math';
import { fromKilograms } from '../units';
import { createDefaultTarget, isLoadedExercise } from './exercises';
import { increaseWeight, proposeIncrease, reduceWeight } from './progression';
import {
    DURATION_MIN_RANGE,
    RPE_RANGE,
    getAmountUnit,
    isSetValid,
    parseSet,
    toAmount,
} from './setInput';

/**
 * A workout being logged or edited. Sets are stored by id, apart from their entries, so that
 * typing changes the identity of one set only.
 *
 * @typedef {object} Draft
 * @property {string} id Becomes the log's id.
 * @property {DraftEntry[]} entries
 * @property {Record<string, import('./setInput').DraftSet>} sets
 * @property {?string} openEntryId The expanded entry.
 * @property {?import('./timer').Timer} timer
 * @property {number} lastSetAt When the latest set was completed, or else the start.
 * @property {number} activeMs Training time up to `lastSetAt`.
 *
 * @typedef {object} DraftEntry
 * @property {string} id
 * @property {import('../../api/schema').ProgrammeExercise} target
 * @property {boolean} [hasDefaultTarget] Nobody planned `target`, so the log does not record it.
 * @property {boolean} hasWeight
 * @property {?{amount: number, units: string, rpe: number}} increase
 * @property {string[]} setIds
 */

// A longer gap between two sets is a workout left open, and does not count as training time.
const MAX_SET_GAP_MS = 2 * HOUR_MS;

const createSet = ({ id = createUuid(), amount, amountUnit, weight, units, ...fields }) => ({
    id,
    weightText: String(weight ?? ''),
    weightUnits: units,
    amountText: String(toAmount(amount, amountUnit)),
    amountUnit,
    isDone: false,
    previous: null,
    ...fields,
});

const createEntry = (target, sets, increase = null) => ({
    entry: {
        id: createUuid(),
        target,
        hasWeight: isLoadedExercise(target.exerciseId) || sets.some(({ weightText }) => weightText),
        increase,
        setIds: sets.map(({ id }) => id),
    },
    sets,
});

/**
 * Prefills weights from `baseline`, and reps or time from `target` unless `amounts` has them.
 *
 * @param {{baseline: ?object, units: string, loadMode: 'increase' | 'hold' | 'reduce'}} options
 */
export const planEntry = (target, { baseline, units, loadMode }, amounts = []) => {
    const increase = loadMode === 'increase' ? proposeIncrease(baseline, units) : 0;
    const planWeight = (weightKg) =>
        loadMode === 'reduce' && !baseline.isLighter
            ? reduceWeight(target.exerciseId, weightKg, units)
            : increaseWeight(target.exerciseId, weightKg, increase, units);
    const sets = Array.from({ length: target.sets }, (_, index) => {
        const previous = baseline?.sets[index] ?? null;
        const weightKg = (previous ?? baseline?.sets.at(-1))?.weightKg;
        return createSet({
            amount: amounts[index] ?? target,
            amountUnit: getAmountUnit(target),
            weight: weightKg && planWeight(weightKg),
            units,
            previous,
        });
    });
    return createEntry(
        target,
        sets,
        increase > 0 ? { amount: increase, units, rpe: baseline.rpe } : null,
    );
};

/** An exercise added by hand has no plan, so it repeats the baseline's sets. */
export const planAddedEntry = (exercise, options) => {
    const defaultTarget = createDefaultTarget(exercise);
    if (!options.baseline) {
        const { entry, sets } = planEntry(defaultTarget, options);
        return { entry: { ...entry, hasDefaultTarget: true }, sets };
    }
    const { sets } = options.baseline;
    const [{ reps, seconds }] = sets;
    return planEntry({ ...defaultTarget, sets: sets.length, reps, seconds }, options, sets);
};

export const indexSets = (sets) => Object.fromEntries(sets.map((set) => [set.id, set]));

export const createDraft = (fields, plannedEntries, now) => ({
    id: createUuid(),
    enrollmentId: null,
    dayIndex: null,
    loadMode: 'increase',
    entries: plannedEntries.map(({ entry }) => entry),
    sets: indexSets(plannedEntries.flatMap(({ sets }) => sets)),
    openEntryId: plannedEntries[0]?.entry.id ?? null,
    timer: null,
    lastSetAt: now,
    activeMs: 0,
    ...fields,
});

/** An empty draft for a workout that is added afterwards, at the current time of day on `date`. */
export const createPastDraft = (date, clock) =>
    createDraft(
        { loadMode: 'hold' },
        [],
        clock.getTime() - countDaysBetween(date, getToday(clock)) * DAY_MS,
    );

export const createDraftFromLog = (
    { id, title, enrollmentId, isLighter, finishedAt, exercises },
    units,
) => {
    const plannedEntries = exercises.map(({ exerciseId, name, targetSets, targetReps, sets }) => {
        const target = {
            exerciseId,
            name,
            sets: targetSets,
            reps: targetReps,
            seconds: sets[0].seconds,
            restSec: 0,
        };
        const draftSets = sets.map((set) =>
            createSet({
                id: set.id,
                amount: set,
                amountUnit: getAmountUnit(target),
                weight: set.weightKg && fromKilograms(set.weightKg, units),
                units,
                isDone: true,
                loggedWeightKg: set.weightKg,
            }),
        );
        return createEntry(target, draftSets);
    });
    const loadMode = isLighter ? 'reduce' : 'hold';
    return createDraft({ id, title, enrollmentId, loadMode }, plannedEntries, finishedAt);
};

export const findEntry = ({ entries }, entryId) => entries.find(({ id }) => id === entryId);

export const findEntryOfSet = ({ entries }, setId) =>
    entries.find(({ setIds }) => setIds.includes(setId));

export const listEntrySets = ({ sets }, { setIds }) => setIds.map((setId) => sets[setId]);

export const listSets = (draft) => draft.entries.flatMap((entry) => listEntrySets(draft, entry));

export const countDoneSets = (sets) => sets.filter(({ isDone }) => isDone).length;

export const parseDoneSets = (sets) =>
    sets.filter((set) => set.isDone && isSetValid(set)).map(parseSet);

export const getElapsedMs = ({ activeMs, lastSetAt }, now) =>
    activeMs + (isInRange(now - lastSetAt, { min: 0, max: MAX_SET_GAP_MS }) ? now - lastSetAt : 0);

/** Timed sets that were ticked off afterwards can add up to more than the clock. */
export const suggestDurationMin = (draft, now) => {
    const setMinutes =
        computeSum(parseDoneSets(listSets(draft)).map(({ seconds }) => seconds ?? 0)) / 60;
    const minutes = Math.round(Math.max(getElapsedMs(draft, now) / MINUTE_MS, setMinutes));
    return clampValue(minutes, DURATION_MIN_RANGE.min, DURATION_MIN_RANGE.max);
};

/** Returns the AppError that prevents saving, or null. */
export const validateDraft = (draft) => {
    const doneSets = listSets(draft).filter(({ isDone }) => isDone);
    const invalidSet = doneSets.find((set) => !isSetValid(set));
    if (invalidSet) {
        const { id: entryId, target } = findEntryOfSet(draft, invalidSet.id);
        return new AppError('invalid_set', `Completed set ${invalidSet.id} has an invalid value`, {
            entryId,
            name: target.name,
        });
    }
    return doneSets.length === 0 ? new AppError('no_sets', 'Draft has no completed set') : null;
};

const convertEntry = (draft, entry) => {
    const { target, hasDefaultTarget } = entry;
    const sets = parseDoneSets(listEntrySets(draft, entry));
    return {
        exerciseId: target.exerciseId,
        name: target.name,
        targetSets: hasDefaultTarget ? sets.length : target.sets,
        targetReps: (hasDefaultTarget ? sets[0] : target)?.reps ?? null,
        sets,
    };
};

/** Builds the log from the completed sets. */
export const convertDraftToLog = (draft, { date, rpe, durationMin }) => {
    const error = validateDraft(draft);
    if (error) {
        throw error;
    }
    if (!isInRange(rpe, RPE_RANGE)) {
        throw new AppError('invalid_rpe', `rpe must be from ${RPE_RANGE.min} to ${RPE_RANGE.max}`);
    }
    const exercises = draft.entries.map((entry) => convertEntry(draft, entry));
    return {
        id: draft.id,
        enrollmentId: draft.enrollmentId,
        title: draft.title,
        date,
        finishedAt: draft.lastSetAt,
        rpe,
        durationMin,
        isLighter: draft.loadMode === 'reduce',
        exercises: exercises.filter(({ sets }) => sets.length > 0),
    };
};
