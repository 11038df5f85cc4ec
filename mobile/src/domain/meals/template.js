import mealContent from '../../content/mealContent.json';
import { toDayNumber } from '../../utils/dates';
import { computeSum } from '../../utils/math';
import { mapNutrients, sumNutrition } from '../nutrition';
import { PLAN_DAY_COUNT } from './plan';
import { createSafetyCheck, findUnmatchedAllergies } from './safety';

const { ingredients, slotWeights, snackThresholdsKcal, templateMeals } = mealContent;
// The factor by which a meal may exceed its normal size to cover an empty slot.
const MAX_PORTION_GROWTH = 1.2;
const ALTERNATIVE_COUNT = 3;

const scaleIngredient = (item, factor) => {
    const { stepG, unit, unitG } = ingredients[item.id];
    const exactGrams = Math.max(1, Math.round((item.grams * factor) / stepG)) * stepG;
    const quantity = unit ? Math.round((exactGrams / unitG) * 4) / 4 : 0;
    return {
        ...item,
        grams: Math.round(exactGrams),
        measure: quantity > 0 ? { quantity, unit } : null,
    };
};

const computeItemNutrition = ({ id, grams }) =>
    mapNutrients((nutrient) => (ingredients[id].per100G[nutrient] * grams) / 100);

const scaleMeal = (meal, targetKcal) => {
    const items = meal.ingredients.map((item) => scaleIngredient(item, targetKcal / meal.kcal));
    return { ...meal, ...sumNutrition(items.map(computeItemNutrition)), ingredients: items };
};

const sumSlotWeights = (items) => computeSum(items.map(({ slot }) => slotWeights[slot]));

/** Each meal takes its weight's share of the remaining kcal, which absorbs earlier rounding. */
export const scaleMeals = (meals, targetKcal) => {
    let remainingKcal = targetKcal;
    return meals.map((meal, index) => {
        const share = slotWeights[meal.slot] / sumSlotWeights(meals.slice(index));
        const scaledMeal = scaleMeal(meal, remainingKcal * share);
        remainingKcal -= scaledMeal.kcal;
        return scaledMeal;
    });
};

/** Snacks come first, because their rounding is the coarsest. */
const listDaySlots = (kcal) => {
    const snackCount = 1 + snackThresholdsKcal.filter((threshold) => kcal >= threshold).length;
    return [
        ...Array.from({ length: snackCount }, (_, slotIndex) => ({ slot: 'snack', slotIndex })),
        ...['breakfast', 'lunch', 'dinner'].map((slot) => ({ slot, slotIndex: 0 })),
    ];
};

const buildTemplateDay = (safeMeals, kcal, dayNumber) => {
    const daySlots = listDaySlots(kcal);
    const meals = daySlots.flatMap(({ slot, slotIndex }) => {
        const pool = safeMeals.filter((meal) => meal.slot === slot);
        return pool.length > 0 ? [pool[(dayNumber + slotIndex) % pool.length]] : [];
    });
    const filledShare = sumSlotWeights(meals) / sumSlotWeights(daySlots);
    return { meals: scaleMeals(meals, kcal * Math.min(1, filledShare * MAX_PORTION_GROWTH)) };
};

/** Returns `days` and `unmatchedAllergies`, as the server's planner does. */
export const buildTemplatePlan = ({ preferences, targets }, weekStart) => {
    const safeMeals = templateMeals.filter(createSafetyCheck(preferences));
    return {
        days: Array.from({ length: PLAN_DAY_COUNT }, (_, dayIndex) =>
            buildTemplateDay(safeMeals, targets.kcal, toDayNumber(weekStart) + dayIndex),
        ),
        unmatchedAllergies: findUnmatchedAllergies(preferences.allergies, templateMeals),
    };
};

/** Returns safe meals with the kcal of `replacedMeal`, the closest in protein first. */
export const findTemplateAlternatives = (replacedMeal, preferences) => {
    const getProteinDistance = (meal) => Math.abs(meal.proteinG - replacedMeal.proteinG);
    return templateMeals
        .filter(
            (meal) => meal.slot === replacedMeal.slot && meal.recipeId !== replacedMeal.recipeId,
        )
        .filter(createSafetyCheck(preferences))
        .map((meal) => scaleMeal(meal, replacedMeal.kcal))
        .sort((first, second) => getProteinDistance(first) - getProteinDistance(second))
        .slice(0, ALTERNATIVE_COUNT);
};
