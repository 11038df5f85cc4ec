import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const PROFILE = {
    goal: 'lose_fat',
    heightCm: 165,
    weightKg: 110,
    birthYear: 1980,
    sex: 'female',
    activityLevel: 1,
    dietPref: 'vegan',
    allergies: ['soy', 'brocolli'],
};
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const captureEnd = async (app, name) => {
    await app.page.mouse.move(160, 300);
    await app.page.mouse.wheel(0, 3000);
    await captureScreen(app, name);
    await app.page.mouse.wheel(0, -3000);
};

const saveProfile = (app, changes) =>
    app.callService('src/services/profile.js', 'saveProfile', {
        profile: { ...PROFILE, ...changes },
        units: 'imperial',
    });

test('Eat with a plan', async ({ app }) => {
    await app.signIn({ isPremium: true, hasHistory: true });
    await expect(app.getText(/kcal eaten$/)).toBeVisible();
    await captureEnd(app, 'meals/today');
    await app.openTab('Eat');
    await captureScreen(app, 'meals/eat');
    await captureEnd(app, 'meals/eat-end');

    await app.pressControl(/^Dinner, /);
    await captureScreen(app, 'meals/recipe');
    await captureEnd(app, 'meals/recipe-end');
    await app.pressControl('Swap');
    await expect(app.getControl(/^\d+ min, /)).toBeVisible();
    await captureScreen(app, 'meals/swap');
    await app.pressControl('Close');
    await app.pressControl('Back');

    await app.pressControl('Shopping list');
    await app.page.getByRole('checkbox').nth(1).click();
    await captureScreen(app, 'meals/shopping');
    await app.pressControl('Back');
    await app.pressControl("How it's worked out");
    await captureScreen(app, 'meals/targets');
    await app.pressControl('Back');
    await app.pressControl('New meal plan');
    await captureScreen(app, 'meals/new-plan');
    await app.pressControl('Cancel');

    await app.page.clock.setSystemTime(Date.now() + WEEK_MS);
    await app.setDeviceState({ isAppActive: false });
    await app.setDeviceState({ isAppActive: true });
    await expect(app.getText('Your last plan has ended')).toBeVisible();
    await captureScreen(app, 'meals/week-ended');
});

test('Eat for a free member', async ({ app }) => {
    await app.signIn();
    await app.openTab('Eat');
    await captureScreen(app, 'meals/free');
    await app.pressControl('Add food');
    await app.enterText('What did you eat?', 'Flat white and an almond croissant');
    await app.enterText('Fat', '2000');
    await app.pressControl('Save');
    await captureScreen(app, 'meals/food-errors');
    await app.enterText('Calories', '520');
    await app.enterText('Fat', '27,5');
    await app.pressControl('Save');
    await captureScreen(app, 'meals/food-added');
});

test('Eat with allergies and without a connection', async ({ app }) => {
    await app.signIn({ isPremium: true, profile: PROFILE, units: 'imperial' });
    await app.openTab('Eat');
    await captureScreen(app, 'meals/no-plan');

    await app.page.route(
        '**/meal-plans',
        async (route) => {
            await captureScreen(app, 'meals/generating');
            await route.continue();
        },
        { times: 1 },
    );
    await app.pressControl('Create my plan');
    await expect(app.getText(/short on protein/)).toBeVisible();
    await captureScreen(app, 'meals/notices');
    await app.pressControl(/^Lunch, /);
    await captureEnd(app, 'meals/recipe-imperial');
    await app.pressControl('Back');

    await saveProfile(app, { allergies: ['soy', 'chickpeas', 'beans', 'peas', 'onion'] });
    await captureEnd(app, 'meals/profile-changed');

    await app.page.route('**/meal-plans/alternatives*', (route) => route.fulfill({ status: 500 }));
    await app.pressControl(/^(Swap|Replace) /);
    await expect(app.getControl('Retry')).toBeVisible();
    await captureScreen(app, 'meals/swap-error');
    await app.pressControl('Close');

    await app.setDeviceState({ isOnline: false });
    await app.pressControl('New meal plan');
    await app.pressControl('Make new plan');
    await expect(app.getControl('Use offline plan')).toBeVisible();
    await captureScreen(app, 'meals/offline');
    await app.pressControl('Use offline plan');
    await expect(app.getText('No safe recipe')).toBeVisible();
    await captureEnd(app, 'meals/template');

    await saveProfile(app, { allergies: ['cumin', 'olives', 'soy', 'peas', 'berries'] });
    await app.pressControl('Replace dinner');
    await expect(app.getText('No safe alternative')).toBeVisible();
    await captureScreen(app, 'meals/swap-empty');
    await app.pressControl('Close');
    await app.pressControl('Shopping list');
    await expect(app.getText('Nothing to buy')).toBeVisible();
    await captureScreen(app, 'meals/shopping-empty');
});

test('Eat without safe recipes or a profile', async ({ app }) => {
    const allergies = [
        'soy',
        'gluten',
        'nuts',
        'fruit',
        'olives',
        'seeds',
        'beans',
        'lentils',
        'chickpeas',
        'peas',
        'corn',
        'rice',
    ];
    await app.signIn({ isPremium: true, profile: { ...PROFILE, allergies } });
    await app.openTab('Eat');
    await app.pressControl('Create my plan');
    await expect(app.getText('Not enough safe recipes')).toBeVisible();
    await captureScreen(app, 'meals/no-safe-recipes');
    await app.pressControl('Not now');

    await app.callService('src/services/deletion.js', 'deleteLocalData');
    await app.openTab('Eat');
    await captureScreen(app, 'meals/no-profile');
    await app.pressControl('Set up profile');
    await expect(app.getControl('Birth year', 'textbox')).toBeVisible();
});
