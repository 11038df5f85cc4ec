import { addDays } from '../../utils/dates';
import { sumNutrition } from '../nutrition';
import { createSafetyCheck } from './safety';

export const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'];
export const PLAN_DAY_COUNT = 7;

const TARGET_TOLERANCE = 0.1;
const REQUEST_STEP_G = 10;

export const getMealPreferences = ({ goal, dietPref, allergies }) => ({
    goal,
    diet: dietPref,
    allergies: [...allergies].sort(),
});

const roundToRequestStep = (grams) => Math.round(grams / REQUEST_STEP_G) * REQUEST_STEP_G;

/** Exact protein, or exact carbs together with kcal, would reveal the body weight. */
export const buildPlanRequest = ({ preferences, targets }) => ({
    ...preferences,
    targets: {
        ...targets,
        proteinG: roundToRequestStep(targets.proteinG),
        carbG: roundToRequestStep(targets.carbG),
    },
});

export const isPlanValid = (days, { preferences, targets }) => {
    const isSafe = createSafetyCheck(preferences);
    const meetsKcalTarget = (meals) =>
        Math.abs(sumNutrition(meals).kcal - targets.kcal) <= targets.kcal * TARGET_TOLERANCE;
    return (
        days.length === PLAN_DAY_COUNT &&
        days.every(({ meals }) => meetsKcalTarget(meals) && meals.every(isSafe))
    );
};

/** Flattens `days`, and gives each meal its `date` and its index within its slot. */
export const scheduleMeals = (days, weekStart) =>
    days.flatMap(({ meals }, dayIndex) =>
        SLOTS.flatMap((slot) =>
            meals
                .filter((meal) => meal.slot === slot)
                .map((meal, slotIndex) => ({
                    ...meal,
                    date: addDays(weekStart, dayIndex),
                    slotIndex,
                })),
        ),
    );

/** @returns {'targets' | 'preferences' | undefined} The input that has changed since `plan`. */
export const findChangedInput = (plan, inputs) =>
    ['targets', 'preferences'].find(
        (name) => JSON.stringify(plan[name]) !== JSON.stringify(inputs[name]),
    );

/** Returns how far `amount` is below `target`, or 0 within the tolerance. */
export const computeShortfall = (amount, target) =>
    amount < target * (1 - TARGET_TOLERANCE) ? target - amount : 0;

/** Sets `isExcluded` on uneaten meals that `preferences` rule out. Eaten meals are history. */
export const markExcludedMeals = (meals, preferences) => {
    const isSafe = createSafetyCheck(preferences);
    return meals.map((meal) => ({ ...meal, isExcluded: !meal.isEaten && !isSafe(meal) }));
};

export const isMealPending = (meal) => !meal.isEaten && !meal.isExcluded;

export const getMealKey = ({ date, slot, slotIndex }) => `${date}/${slot}/${slotIndex}`;

export const summarizeMealDay = (week, date) => {
    const dayMeals = week.meals.filter((meal) => meal.date === date);
    const slots = SLOTS.map((slot) => ({
        slot,
        meals: dayMeals.filter((meal) => meal.slot === slot),
    }));
    const meals = slots.flatMap((entry) => entry.meals);
    const foodEntries = week.foodEntries.filter((entry) => entry.date === date);
    return {
        date,
        slots,
        meals,
        foodEntries,
        eaten: sumNutrition([...meals.filter((meal) => meal.isEaten), ...foodEntries]),
        planned: sumNutrition([...meals.filter((meal) => !meal.isExcluded), ...foodEntries]),
    };
};
