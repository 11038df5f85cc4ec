/**
 * @param {import('./schema').MealPlanRequest} body
 * @returns {Promise<import('./schema').MealPlanResponse>}
 */
export const postMealPlan = async (api, body) => (await api.post('/meal-plans', body)).data;

/**
 * @param {import('./schema').MealAlternativesRequest} body
 * @param {{slot: string, replacedRecipeId: string}} params
 * @returns {Promise<import('./schema').MealAlternativesResponse>}
 */
export const postMealAlternatives = async (api, body, params) =>
    (await api.post('/meal-plans/alternatives', body, { params })).data;
