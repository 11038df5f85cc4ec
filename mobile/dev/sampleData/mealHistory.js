import { replaceUneatenMeals, updateMealEaten, upsertMealPlan } from '../../src/database/mealPlans';
import { scheduleMeals } from '../../src/domain/meals/plan';
import { buildTemplatePlan } from '../../src/domain/meals/template';
import { addWeeks, getWeekEnd } from '../../src/domain/weeklySummary';
import { runMealTransaction } from '../../src/services/meals/mealTransaction';
import { loadPlanInputs } from '../../src/services/meals/planInputs';
import { getMinuteOfDay, getToday, getWeekStart } from '../../src/utils/dates';
import { createRandom } from '../random';

const EATEN_FRACTION = 0.88;
const MEAL_HOURS = { breakfast: 8, lunch: 13, dinner: 21, snack: 22 };

/** The meals come from the template, but are stored as planner output to show the usual screen. */
export const seedMealHistory = async (context, { isPremium, weekCount = 4 }) => {
    if (!isPremium) {
        return;
    }
    const { clock } = context.adapters;
    const today = getToday(clock);
    const hour = getMinuteOfDay(clock.getTime(), clock.getUtcOffset()) / 60;
    const inputs = await loadPlanInputs(context);
    const random = createRandom(weekCount);
    const isEaten = ({ date, slot }) =>
        date < today
            ? random.drawFraction() < EATEN_FRACTION
            : date === today && hour >= MEAL_HOURS[slot];

    await runMealTransaction(context, async (transaction) => {
        for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
            const weekStart = addWeeks(getWeekStart(today), -weekIndex);
            const { days, unmatchedAllergies } = buildTemplatePlan(inputs, weekStart);
            const meals = scheduleMeals(days, weekStart);
            await upsertMealPlan(transaction, {
                ...inputs,
                weekStart,
                unmatchedAllergies,
                source: 'planner',
            });
            await replaceUneatenMeals(transaction, weekStart, getWeekEnd(weekStart), meals);
            for (const meal of meals.filter(isEaten)) {
                await updateMealEaten(transaction, meal, true);
            }
        }
    });
};
