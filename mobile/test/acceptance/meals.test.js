import { screen } from '@testing-library/react-native';

import {
    createPremiumContext,
    listMealRequests,
    loadTodayMeal,
    loadWeek,
    openEat,
} from '../meals/mealSupport';
import { createMemberContext } from '../support/context';
import { pressControl } from '../support/renderApp';

test('6: male, 80 kg, 180 cm, age 30, level 3, lose fat has a target of 2,259 kcal', async () => {
    const context = await createMemberContext({
        profile: {
            sex: 'male',
            weightKg: 80,
            heightCm: 180,
            birthYear: 1997,
            activityLevel: 3,
            goal: 'lose_fat',
        },
    });

    await openEat(context);

    expect(await screen.findByText('Daily target 2,259 kcal')).toBeOnTheScreen();
});

test('7: two plans with a listed allergen lead to the template, which has none', async () => {
    const context = await createPremiumContext({ profile: { allergies: ['milk'] } });
    context.adapters.server.mealDefects = ['allergen', 'allergen'];
    await openEat(context);

    await pressControl('Create my plan');

    expect(await screen.findByText('Offline plan in use.')).toBeOnTheScreen();
    expect(screen.getByText((await loadTodayMeal(context, 'dinner')).title)).toBeOnTheScreen();
    expect(listMealRequests(context)).toHaveLength(2);
    const { meals } = await loadWeek(context);
    expect(meals).toHaveLength(12);
    expect(meals.flatMap((meal) => meal.allergens)).not.toContain('milk');
});
