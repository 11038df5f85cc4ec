import { EXERCISES, findExercise } from '../../content/exerciseLibrary';

const LOADED_EQUIPMENT = ['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable'];
const DEFAULT_SETS = 3;
const DEFAULT_REPS = 10;

/** Durations from here on are entered and shown in minutes. */
export const LONG_SET_SECONDS = 120;

/** An unknown exercise gets a weight field, which may stay empty. */
export const isLoadedExercise = (exerciseId) => {
    const exercise = findExercise(exerciseId);
    return (
        !exercise ||
        (exercise.category !== 'cardio' && LOADED_EQUIPMENT.includes(exercise.equipment))
    );
};

/** The next set of an interval exercise starts by itself when the rest ends. */
export const isIntervalExercise = (exerciseId) => findExercise(exerciseId)?.category === 'cardio';

/** @returns {import('../../api/schema').ProgrammeExercise} */
export const createDefaultTarget = ({ id, name, defaultSeconds }) => {
    const target = { exerciseId: id, name, sets: DEFAULT_SETS };
    if (!defaultSeconds) {
        return { ...target, reps: DEFAULT_REPS, restSec: 90 };
    }
    return defaultSeconds < LONG_SET_SECONDS
        ? { ...target, seconds: defaultSeconds, restSec: 45 }
        : { ...target, sets: 1, seconds: defaultSeconds, restSec: 0 };
};

/** Reps carry over. A duration does so only within a category, as 20 minutes suit no plank. */
export const createSubstituteTarget = (target, exercise) => {
    const isMeasuredAlike = exercise.defaultSeconds
        ? target.seconds && findExercise(target.exerciseId)?.category === exercise.category
        : !target.seconds;
    const defaultTarget = createDefaultTarget(exercise);
    return isMeasuredAlike
        ? { ...target, exerciseId: exercise.id, name: exercise.name }
        : { ...defaultTarget, sets: Math.min(target.sets, defaultTarget.sets) };
};

const listKnownExercises = (exerciseIds) => exerciseIds.map(findExercise).filter(Boolean);

export const listSubstitutes = (exerciseId) =>
    listKnownExercises(findExercise(exerciseId)?.substituteIds ?? []);

export const listMuscles = (exerciseIds) => {
    const exercises = listKnownExercises(exerciseIds);
    const primary = new Set(exercises.flatMap(({ primaryMuscles }) => primaryMuscles));
    const secondary = new Set(exercises.flatMap(({ secondaryMuscles }) => secondaryMuscles));
    return {
        primary: [...primary],
        secondary: [...secondary].filter((muscle) => !primary.has(muscle)),
    };
};

export const listEquipment = ({ days }) => {
    const exerciseIds = days.flatMap(({ exercises }) =>
        exercises.map(({ exerciseId }) => exerciseId),
    );
    const equipment = new Set(
        listKnownExercises(exerciseIds).map((exercise) => exercise.equipment),
    );
    return [...equipment].filter((item) => item !== 'none');
};

const toSearchKey = (text) => text.toLowerCase().replace(/[-'’\s]/g, '');

/** Matches each word of `query` against `getSearchText(exercise)`, ignoring hyphens and plurals. */
export const searchExercises = (query, getSearchText) => {
    const terms = query.split(/\s+/).map((word) => toSearchKey(word).replace(/(..)s$/, '$1'));
    return EXERCISES.filter((exercise) => {
        const searchKey = toSearchKey(getSearchText(exercise));
        return terms.every((term) => searchKey.includes(term));
    });
};
