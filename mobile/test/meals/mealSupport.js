import mealContent from '../../src/content/mealContent.json';
import { getProfile } from '../../src/database/profile';
import { generateMealPlan } from '../../src/services/meals/generateMealPlan';
import { loadMealWeek } from '../../src/services/meals/mealWeek';
import { saveProfile } from '../../src/services/profile';
import { getWeekStart } from '../../src/utils/dates';
import { TODAY, createMemberContext } from '../support/context';
import { pressControl, renderApp } from '../support/renderApp';

export const WEEK_START = getWeekStart(TODAY);
/** Together with a vegan diet, these exclude every template recipe. */
export const EXHAUSTIVE_ALLERGIES = ['cumin', 'olives', 'soy', 'peas', 'berries'];

export const getTemplateMeal = (recipeId) =>
    mealContent.templateMeals.find((meal) => meal.recipeId === recipeId);

export const createPremiumContext = async (options) => {
    const context = await createMemberContext(options);
    context.adapters.server.grantPremium(context.accountId);
    return context;
};

export const createPlannedContext = async (options) => {
    const context = await createPremiumContext(options);
    await generateMealPlan(context, WEEK_START);
    return context;
};

export const loadWeek = (context) => loadMealWeek(context, WEEK_START);

export const loadTodayMeal = async (context, slot) =>
    (await loadWeek(context)).meals.find((meal) => meal.date === TODAY && meal.slot === slot);

export const updateProfile = async (context, changes) =>
    saveProfile(context, {
        profile: { ...(await getProfile(context.database)), ...changes },
        units: 'metric',
    });

export const listMealRequests = ({ adapters }) =>
    adapters.server.requests.filter(({ routeName }) => routeName.startsWith('POST /meal-plans'));

export const openEat = async ({ adapters }) => {
    await renderApp(adapters);
    await pressControl('Eat', /button|tab/);
};
