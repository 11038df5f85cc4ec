const TIMINGS = ['before', 'after'];
const SLOTS_BY_WORKOUT_TIME = {
    morning: { before: 'snack', after: 'breakfast' },
    midday: { before: 'breakfast', after: 'lunch' },
    evening: { before: 'snack', after: 'dinner' },
};

export const WORKOUT_TIMES = Object.keys(SLOTS_BY_WORKOUT_TIME);
export const DEFAULT_WORKOUT_TIME = 'evening';

/** @returns {'before' | 'after' | undefined} When `meal` is eaten relative to the workout. */
export const getWorkoutTiming = (meal, workoutTime) =>
    TIMINGS.find(
        (timing) =>
            meal.slot === SLOTS_BY_WORKOUT_TIME[workoutTime][timing] && meal.slotIndex === 0,
    );

/** Returns `{timing, meal}` for the pre- and the post-workout meal, unless missing or excluded. */
export const listWorkoutMeals = (meals, workoutTime) =>
    TIMINGS.flatMap((timing) =>
        meals
            .filter((meal) => !meal.isExcluded && getWorkoutTiming(meal, workoutTime) === timing)
            .map((meal) => ({ timing, meal })),
    );
