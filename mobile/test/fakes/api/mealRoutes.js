import mealContent from '../../../src/content/mealContent.json';
import { SLOTS } from '../../../src/domain/meals/plan';
import { createSafetyCheck } from '../../../src/domain/meals/safety';
import { buildTemplatePlan, findTemplateAlternatives } from '../../../src/domain/meals/template';
import { fromDayNumber } from '../../../src/utils/dates';
import { Refusal } from './refusal';

/** Keeps the kcal of `meal`, so that only the allergy check can reject the result. */
const replaceWithUnsafeMeal = (meal, body) => {
    const isSafe = createSafetyCheck(body);
    const unsafeMeal = mealContent.templateMeals.find((candidate) => !isSafe(candidate));
    return { ...unsafeMeal, slot: meal.slot, kcal: meal.kcal };
};

const DEFECTS = {
    allergen: replaceWithUnsafeMeal,
    kcal: (meal, { targets }) => ({ ...meal, kcal: meal.kcal + Math.round(targets.kcal * 0.2) }),
};

/** Each reply takes the next of `server.mealDefects` ('allergen' or 'kcal') and applies it to one meal. */
export const createMealRoutes = (server) => {
    let planCount = 0;
    server.mealDefects = [];

    const applyNextDefect = (meals, body) => {
        const applyDefect = DEFECTS[server.mealDefects.shift()];
        return applyDefect ? [...meals.slice(0, -1), applyDefect(meals.at(-1), body)] : meals;
    };

    return {
        'POST /meal-plans': ({ account, body }) => {
            server.requirePremium(account);
            planCount += 1;
            const plan = buildTemplatePlan(
                { preferences: body, targets: body.targets },
                fromDayNumber(planCount),
            );
            const { meals } = plan.days.at(-1);
            if (meals.length === 0) {
                throw new Refusal(422, 'too_few_safe_recipes');
            }
            return {
                ...plan,
                days: [...plan.days.slice(0, -1), { meals: applyNextDefect(meals, body) }],
                emptySlots: SLOTS.filter((slot) => meals.every((meal) => meal.slot !== slot)).map(
                    (slot) => ({ slot, reason: 'no_safe_recipe' }),
                ),
            };
        },
        'POST /meal-plans/alternatives': ({ account, body, query }) => {
            server.requirePremium(account);
            const meal = { ...body.targets, slot: query.slot, recipeId: query.replacedRecipeId };
            return { alternatives: applyNextDefect(findTemplateAlternatives(meal, body), body) };
        },
    };
};
