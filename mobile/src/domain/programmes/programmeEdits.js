import { createDefaultTarget, createSubstituteTarget } from '../training/exercises';
import {
    DAYS_PER_WEEK,
    findDay,
    getWeekNumber,
    isLighterWeek,
    listWeekDays,
} from '../training/programme';
import { convertDraftToTarget, convertTargetToDraft } from './programmeDraft';
import { listExerciseViolations } from './programmeValidation';

const REST_DAY = { title: '', exercises: [] };

export const isRestDay = ({ title, exercises }) => title === '' && exercises.length === 0;

export const listWeekDayIndexes = (weekNumber) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, offset) => (weekNumber - 1) * DAYS_PER_WEEK + offset);

/** A rest day has an empty title and no exercises. */
export const getDraftDay = (draft, dayIndex) =>
    findDay(draft, dayIndex) ?? { ...REST_DAY, dayIndex };

export const updateDay = (draft, dayIndex, changes) => {
    const day = { ...getDraftDay(draft, dayIndex), ...changes, dayIndex };
    const otherDays = draft.days.filter((otherDay) => otherDay.dayIndex !== dayIndex);
    return { ...draft, days: isRestDay(day) ? otherDays : [...otherDays, day] };
};

export const clearDay = (draft, dayIndex) => updateDay(draft, dayIndex, REST_DAY);

export const copyDay = (draft, sourceIndex, targetIndex) =>
    updateDay(draft, targetIndex, getDraftDay(draft, sourceIndex));

export const swapDays = (draft, firstIndex, secondIndex) =>
    updateDay(copyDay(draft, firstIndex, secondIndex), firstIndex, getDraftDay(draft, secondIndex));

export const setLighterWeek = (draft, weekNumber, isLighter) => {
    const otherWeeks = draft.lighterWeeks.filter((number) => number !== weekNumber);
    return { ...draft, lighterWeeks: isLighter ? [...otherWeeks, weekNumber] : otherWeeks };
};

export const clearWeek = (draft, weekNumber) => ({
    ...setLighterWeek(draft, weekNumber, false),
    days: draft.days.filter(({ dayIndex }) => getWeekNumber(dayIndex) !== weekNumber),
});

const replaceWeek = (draft, sourceNumber, targetNumber) => {
    const copiedDays = listWeekDays(draft, sourceNumber).map((day) => ({
        ...day,
        dayIndex: day.dayIndex + (targetNumber - sourceNumber) * DAYS_PER_WEEK,
    }));
    return {
        ...setLighterWeek(draft, targetNumber, isLighterWeek(draft, sourceNumber)),
        days: [...clearWeek(draft, targetNumber).days, ...copiedDays],
    };
};

/** Replaces each week after `weekNumber`, up to and including `lastWeekNumber`. */
export const copyWeek = (draft, weekNumber, lastWeekNumber) =>
    Array.from(
        { length: lastWeekNumber - weekNumber },
        (_, index) => weekNumber + index + 1,
    ).reduce((result, targetNumber) => replaceWeek(result, weekNumber, targetNumber), draft);

export const updateExercise = (exercises, exerciseIndex, changes) =>
    exercises.map((exercise, index) =>
        index === exerciseIndex ? { ...exercise, ...changes } : exercise,
    );

export const removeExercise = (exercises, exerciseIndex) =>
    exercises.filter((_, index) => index !== exerciseIndex);

export const moveExercise = (exercises, sourceIndex, targetIndex) => {
    const reorderedExercises = removeExercise(exercises, sourceIndex);
    reorderedExercises.splice(targetIndex, 0, exercises[sourceIndex]);
    return reorderedExercises;
};

/** Valid numbers carry over where they suit `libraryExercise`. */
export const substituteExercise = (exercises, exerciseIndex, libraryExercise) => {
    const exercise = exercises[exerciseIndex];
    const target =
        listExerciseViolations(exercise).length === 0
            ? createSubstituteTarget(convertDraftToTarget(exercise), libraryExercise)
            : createDefaultTarget(libraryExercise);
    return updateExercise(exercises, exerciseIndex, convertTargetToDraft(target));
};
