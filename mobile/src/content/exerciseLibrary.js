import exercises from './exercises.json';

export const EXERCISES = exercises;

export const EXERCISE_CATEGORIES = ['legs', 'push', 'pull', 'core', 'cardio', 'mobility'];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for an unknown id, which a trainer's newer app version may send. */
export const findExercise = (exerciseId) => exercisesById.get(exerciseId);
