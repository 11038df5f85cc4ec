import {
    deleteShoppingTick,
    listShoppingTicks,
    upsertShoppingTick,
} from '../../database/shoppingTicks';
import { buildShoppingList } from '../../domain/meals/shoppingList';
import { i18n } from '../../i18n';
import { getToday } from '../../utils/dates';
import { formatShoppingList } from '../../utils/mealText';
import { runMealTransaction } from './mealTransaction';
import { loadMealWeek } from './mealWeek';

export const loadShoppingList = async (context, weekStart) => {
    const [week, ticks] = await Promise.all([
        loadMealWeek(context, weekStart),
        listShoppingTicks(context.database, weekStart),
    ]);
    return buildShoppingList(week.meals, ticks, getToday(context.adapters.clock));
};

export const toggleShoppingItem = (context, { weekStart, item }) => {
    const tick = { weekStart, ingredientId: item.id, weekGrams: item.weekGrams };
    const writeTick = item.isTicked ? deleteShoppingTick : upsertShoppingTick;
    return runMealTransaction(context, (transaction) => writeTick(transaction, tick));
};

/** Shares the items that are still to buy. */
export const shareShoppingList = ({ adapters }, { sections, units }) => {
    const untickedSections = sections
        .map(({ aisle, items }) => ({ aisle, items: items.filter((item) => !item.isTicked) }))
        .filter(({ items }) => items.length > 0);
    return adapters.share.shareText({
        title: i18n.t('meals.shopping.title'),
        text: formatShoppingList(untickedSections, units),
    });
};
