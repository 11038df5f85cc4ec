import { postMealAlternatives } from '../../api/mealPlans';
import { updateMealRecipe } from '../../database/mealPlans';
import { createSafetyCheck } from '../../domain/meals/safety';
import { findTemplateAlternatives } from '../../domain/meals/template';
import { mapNutrients } from '../../domain/nutrition';
import { runMealTransaction } from './mealTransaction';
import { loadPlanInputs } from './planInputs';

/** Offline, the alternatives come from the template. */
export const loadMealAlternatives = async (context, meal) => {
    const { preferences } = await loadPlanInputs(context);
    try {
        const { alternatives } = await postMealAlternatives(
            context.api,
            { ...preferences, targets: mapNutrients((nutrient) => meal[nutrient]) },
            { slot: meal.slot, replacedRecipeId: meal.recipeId },
        );
        return alternatives.filter(createSafetyCheck(preferences));
    } catch (error) {
        if (error.code === 'offline') {
            return findTemplateAlternatives(meal, preferences);
        }
        throw error;
    }
};

export const swapMeal = (context, { meal, replacement }) => {
    // Undo passes a scheduled meal, whose position and state are not part of its recipe.
    const { date, slotIndex, isEaten, isExcluded, ...recipe } = replacement;
    return runMealTransaction(context, (transaction) =>
        updateMealRecipe(transaction, meal, recipe),
    );
};
