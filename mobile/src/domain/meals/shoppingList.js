import { computeSum } from '../../utils/math';
import { isMealPending } from './plan';

const AISLES = [
    'produce',
    'bakery',
    'meat_fish',
    'dairy_eggs',
    'chilled',
    'grains',
    'tins_pulses',
    'nuts_seeds',
    'pantry',
    'frozen',
];
const COUNTED_UNITS = ['piece', 'slice', 'clove'];

const groupPortionsById = (meals) => {
    const groups = new Map();
    for (const portion of meals.flatMap((meal) => meal.ingredients)) {
        groups.set(portion.id, [...(groups.get(portion.id) ?? []), portion]);
    }
    return groups;
};

const sumGrams = (portions) => computeSum(portions.map(({ grams }) => grams));

/** Foods that a recipe measures in spoons or cups are bought by weight and get no measure. */
const sumMeasures = (portions) =>
    portions.every(({ measure }) => COUNTED_UNITS.includes(measure?.unit))
        ? {
              quantity: computeSum(portions.map(({ measure }) => measure.quantity)),
              unit: portions[0].measure.unit,
          }
        : null;

/**
 * Groups by aisle the ingredients of the meals still to be eaten from `firstDate`. A tick lapses
 * when a swap or a new plan raises the week's total of its ingredient.
 */
export const buildShoppingList = (weekMeals, ticks, firstDate) => {
    const weekPortions = groupPortionsById(weekMeals.filter((meal) => !meal.isExcluded));
    const tickedGrams = new Map(ticks.map((tick) => [tick.ingredientId, tick.weekGrams]));
    const pendingMeals = weekMeals.filter((meal) => meal.date >= firstDate && isMealPending(meal));

    const items = [...groupPortionsById(pendingMeals)]
        .map(([id, portions]) => {
            const [{ name, aisle }] = portions;
            const weekGrams = sumGrams(weekPortions.get(id));
            return {
                id,
                name,
                // A newer server can send an aisle that this version does not know.
                aisle: AISLES.includes(aisle) ? aisle : 'pantry',
                grams: sumGrams(portions),
                measure: sumMeasures(portions),
                weekGrams,
                isTicked: weekGrams <= (tickedGrams.get(id) ?? 0),
            };
        })
        .sort((first, second) => (first.name < second.name ? -1 : 1));

    return AISLES.map((aisle) => ({
        aisle,
        items: items.filter((item) => item.aisle === aisle),
    })).filter((section) => section.items.length > 0);
};
