import { mapNutrients } from '../domain/nutrition';
import { getWeekEnd } from '../domain/weeklySummary';
import { i18n } from '../i18n';
import { formatDate, formatDateRange, formatNumber } from './format';

const GRAMS_PER_OUNCE = 28.3495;
const OUNCES_PER_POUND = 16;
const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];

/** `unit` is 'kcal', 'g', 'kg', 'oz' or 'lb'. */
export const formatAmount = (value, unit, decimalCount) =>
    i18n.t(`meals.amounts.${unit}`, { value: formatNumber(value, decimalCount) });

const formatFoodWeight = (grams, units) => {
    if (units === 'metric') {
        return grams < 1000 ? formatAmount(grams, 'g') : formatAmount(grams / 1000, 'kg', 2);
    }
    const ounces = Math.max(0.1, grams / GRAMS_PER_OUNCE);
    return ounces < OUNCES_PER_POUND
        ? formatAmount(ounces, 'oz', 1)
        : formatAmount(ounces / OUNCES_PER_POUND, 'lb', 1);
};

const formatQuarters = (quantity) =>
    `${Math.floor(quantity) || ''}${QUARTER_SYMBOLS[(quantity * 4) % 4]}`;

/** Prefers the household measure. Metric cooks weigh what imperial cooks measure in cups. */
export const formatIngredientAmount = ({ grams, measure }, units, portionCount = 1) => {
    const weight = formatFoodWeight(grams * portionCount, units);
    if (!measure || (measure.unit === 'cup' && units === 'metric')) {
        return weight;
    }
    const quantity = measure.quantity * portionCount;
    return i18n.t(`meals.amounts.${measure.unit}`, {
        count: Math.ceil(quantity),
        quantity: formatQuarters(quantity),
        weight,
        defaultValue: weight,
    });
};

const formatNutrients = (nutrition) =>
    mapNutrients((nutrient) => formatNumber(nutrition[nutrient]));

export const formatNutrition = (nutrition) =>
    i18n.t('meals.nutritionLine', formatNutrients(nutrition));

export const formatSpokenNutrition = (nutrition) =>
    i18n.t('meals.spokenNutrition', formatNutrients(nutrition));

/** The slot's name for use within a sentence. */
export const formatInlineSlot = (slot) => i18n.t(`meals.slots.${slot}`).toLowerCase();

export const formatRemainingDates = (weekStart, today) => {
    const weekEnd = getWeekEnd(weekStart);
    return today >= weekEnd
        ? formatDate(weekEnd)
        : formatDateRange(today > weekStart ? today : weekStart, weekEnd);
};

export const formatShoppingList = (sections, units) => {
    const formatLine = (item) =>
        i18n.t('meals.shopping.line', {
            name: item.name,
            amount: formatIngredientAmount(item, units),
        });
    return sections
        .map(({ aisle, items }) =>
            [i18n.t(`meals.shopping.aisles.${aisle}`), ...items.map(formatLine)].join('\n'),
        )
        .join('\n\n');
};
