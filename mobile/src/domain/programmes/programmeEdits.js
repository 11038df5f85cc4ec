import { createDefaultTarget, createSubstituteTarget } from '../training/exercises';
import { DAYS_PER_WEEK, findDay, getWeekNumber, listWeekDays } from '../training/programme';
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

/** The range includes `lastWeekNumber`. */
export const clearWeeks = (draft, firstWeekNumber, lastWeekNumber) => ({
    ...draft,
    days: draft.days.filter(({ dayIndex }) => {
        const weekNumber = getWeekNumber(dayIndex);
        return weekNumber < firstWeekNumber || weekNumber > lastWeekNumber;
    }),
});

/** Replaces each week after `weekNumber`, up to and including `lastWeekNumber`. */
export const copyWeek = (draft, weekNumber, lastWeekNumber) => {
    const copiedDays = listWeekDays(draft, weekNumber).flatMap((day) =>
        Array.from({ length: lastWeekNumber - weekNumber }, (_, index) => ({
            ...day,
            dayIndex: day.dayIndex + (index + 1) * DAYS_PER_WEEK,
        })),
    );
    const { days } = clearWeeks(draft, weekNumber + 1, lastWeekNumber);
    return { ...draft, days: [...days, ...copiedDays] };
};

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
