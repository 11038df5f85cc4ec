import { postMealPlan } from '../../api/mealPlans';
import { replaceUneatenMeals, upsertMealPlan } from '../../database/mealPlans';
import { buildPlanRequest, isPlanValid, scheduleMeals } from '../../domain/meals/plan';
import { buildTemplatePlan } from '../../domain/meals/template';
import { getWeekEnd } from '../../domain/weeklySummary';
import { getToday } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { runMealTransaction } from './mealTransaction';
import { loadPlanInputs } from './planInputs';

const MAX_ATTEMPT_COUNT = 2;

/** Days before today and eaten meals stay unchanged. */
const storeMealPlan = async (context, { days, ...plan }) => {
    const today = getToday(context.adapters.clock);
    const meals = scheduleMeals(days, plan.weekStart).filter(({ date }) => date >= today);
    if (meals.length === 0) {
        throw new AppError('too_few_safe_recipes', 'The plan has no meal on or after today');
    }
    await runMealTransaction(context, async (transaction) => {
        await upsertMealPlan(transaction, plan);
        await replaceUneatenMeals(transaction, meals[0].date, getWeekEnd(plan.weekStart), meals);
    });
};

export const applyTemplatePlan = async (context, weekStart) => {
    const inputs = await loadPlanInputs(context);
    const template = buildTemplatePlan(inputs, weekStart);
    await storeMealPlan(context, { ...template, ...inputs, weekStart, source: 'template' });
};

/** Stores the server's plan, or the template after two invalid ones. A failed request rejects. */
export const generateMealPlan = async (context, weekStart) => {
    const inputs = await loadPlanInputs(context);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
        const response = await postMealPlan(context.api, buildPlanRequest(inputs));
        if (isPlanValid(response.days, inputs)) {
            return storeMealPlan(context, { ...response, ...inputs, weekStart, source: 'planner' });
        }
    }
    return applyTemplatePlan(context, weekStart);
};
