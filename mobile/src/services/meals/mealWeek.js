import { getFirstFoodEntryDate, listFoodEntries } from '../../database/foodEntries';
import {
    getFirstPlannedWeekStart,
    getMealPlan,
    listPlannedMeals,
    updateMealEaten,
} from '../../database/mealPlans';
import { findChangedInput, markExcludedMeals } from '../../domain/meals/plan';
import { findUnmatchedAllergies } from '../../domain/meals/safety';
import { getWeekEnd } from '../../domain/weeklySummary';
import { getToday } from '../../utils/dates';
import { runMealTransaction } from './mealTransaction';
import { loadPlanInputs } from './planInputs';

/** Checks the saved meals against the current profile on every read. Null without a profile. */
export const loadMealWeek = async (context, weekStart) => {
    const { adapters, database } = context;
    const weekEnd = getWeekEnd(weekStart);
    const [inputs, plan, meals, foodEntries, firstPlanDate, firstEntryDate] = await Promise.all([
        loadPlanInputs(context),
        getMealPlan(database, weekStart),
        listPlannedMeals(database, weekStart, weekEnd),
        listFoodEntries(database, weekStart, weekEnd),
        getFirstPlannedWeekStart(database),
        getFirstFoodEntryDate(database),
    ]);
    if (!inputs) {
        return null;
    }
    const isPast = weekEnd < getToday(adapters.clock);
    const isEarlier = (date) => date !== null && date < weekStart;
    const changedInput = plan && findChangedInput(plan, inputs);
    return {
        plan,
        meals: markExcludedMeals(meals, inputs.preferences),
        foodEntries,
        targets: isPast && plan ? plan.targets : inputs.targets,
        changedInput,
        unmatchedAllergies: changedInput
            ? findUnmatchedAllergies(inputs.preferences.allergies, meals)
            : plan?.unmatchedAllergies,
        isPast,
        hasEarlierPlan: isEarlier(firstPlanDate),
        hasEarlierData: [firstPlanDate, firstEntryDate].some(isEarlier),
    };
};

export const setMealEaten = (context, { meal, isEaten }) =>
    runMealTransaction(context, (transaction) => updateMealEaten(transaction, meal, isEaten));
