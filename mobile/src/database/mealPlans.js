import { insertRows, selectRow, selectRows, upsertRows } from './sql';

const MEAL_KEY_CONDITION = 'date = ? AND slot = ? AND slotIndex = ?';

export const getMealPlan = async (executor, weekStart) => {
    const row = await selectRow(executor, 'SELECT * FROM meal_plans WHERE weekStart = ?', [
        weekStart,
    ]);
    return (
        row && {
            ...row,
            targets: JSON.parse(row.targets),
            preferences: JSON.parse(row.preferences),
            unmatchedAllergies: JSON.parse(row.unmatchedAllergies),
        }
    );
};

export const getFirstPlannedWeekStart = async (executor) =>
    (await selectRow(executor, 'SELECT min(weekStart) AS weekStart FROM meal_plans')).weekStart;

export const upsertMealPlan = (transaction, plan) =>
    upsertRows(transaction, 'meal_plans', [
        {
            weekStart: plan.weekStart,
            source: plan.source,
            targets: JSON.stringify(plan.targets),
            preferences: JSON.stringify(plan.preferences),
            unmatchedAllergies: JSON.stringify(plan.unmatchedAllergies),
        },
    ]);

export const listPlannedMeals = async (executor, firstDate, lastDate) => {
    const rows = await selectRows(
        executor,
        'SELECT * FROM planned_meals WHERE date BETWEEN ? AND ? ORDER BY date, slot, slotIndex',
        [firstDate, lastDate],
    );
    return rows.map(({ recipe, isEaten, ...key }) => ({
        ...JSON.parse(recipe),
        ...key,
        isEaten: isEaten === 1,
    }));
};

/** Replaces the uneaten meals of the date range. An eaten meal keeps its slot. */
export const replaceUneatenMeals = async (transaction, firstDate, lastDate, meals) => {
    await transaction.execute(
        'DELETE FROM planned_meals WHERE date BETWEEN ? AND ? AND isEaten = 0',
        [firstDate, lastDate],
    );
    const rows = meals.map(({ date, slotIndex, ...recipe }) => ({
        date,
        slot: recipe.slot,
        slotIndex,
        isEaten: 0,
        recipe: JSON.stringify(recipe),
    }));
    await insertRows(transaction, 'planned_meals', rows, 'ON CONFLICT DO NOTHING');
};

export const updateMealEaten = (transaction, { date, slot, slotIndex }, isEaten) =>
    transaction.execute(`UPDATE planned_meals SET isEaten = ? WHERE ${MEAL_KEY_CONDITION}`, [
        Number(isEaten),
        date,
        slot,
        slotIndex,
    ]);

export const updateMealRecipe = (transaction, { date, slot, slotIndex }, recipe) =>
    transaction.execute(`UPDATE planned_meals SET recipe = ? WHERE ${MEAL_KEY_CONDITION}`, [
        JSON.stringify(recipe),
        date,
        slot,
        slotIndex,
    ]);

/** @returns {Promise<{plannedCount: number, eatenCount: number}>} */
export const countMealsFollowed = (executor, firstDate, lastDate) =>
    selectRow(
        executor,
        `SELECT count(*) AS plannedCount, coalesce(sum(isEaten), 0) AS eatenCount
        FROM planned_meals WHERE date BETWEEN ? AND ?`,
        [firstDate, lastDate],
    );
