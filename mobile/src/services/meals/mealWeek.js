import { getFirstFoodEntryDate, listFoodEntries } from '../../database/foodEntries';
import {
    getFirstPlannedWeekStart,
    getMealPlan,
    listPlannedMeals,
    updateMealEaten,
} from '../../database/mealPlans';
import { findChangedInput, getPlanEnd, markExcludedMeals } from '../../domain/meals/plan';
import { getToday } from '../../utils/dates';
import { runMealTransaction } from './mealTransaction';
import { loadPlanInputs } from './planInputs';

/** Checks the saved meals against the current profile on every read. Null without a profile. */
export const loadMealWeek = async (context, weekStart) => {
    const { adapters, database } = context;
    const weekEnd = getPlanEnd(weekStart);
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
    return {
        plan,
        meals: markExcludedMeals(meals, inputs.preferences),
        foodEntries,
        targets: isPast && plan ? plan.targets : inputs.targets,
        changedInput: plan && findChangedInput(plan, inputs),
        unmatchedAllergies: inputs.preferences.allergies.filter((entry) =>
            plan?.unmatchedAllergies.includes(entry),
        ),
        isPast,
        hasEarlierPlan: isEarlier(firstPlanDate),
        hasEarlierData: [firstPlanDate, firstEntryDate].some(isEarlier),
    };
};

export const setMealEaten = (context, { meal, isEaten }) =>
    runMealTransaction(context, (transaction) => updateMealEaten(transaction, meal, isEaten));
