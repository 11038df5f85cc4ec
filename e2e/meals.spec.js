import { expect, test } from './support/fixtures.js';

/** A row's label reads 'LABEL, TITLE, N kcal, …'. */
const readMealRow = async (row) => {
    const [, title, kcal] = /^[^,]+, (.+), (\d+) kcal/.exec(await row.getAttribute('aria-label'));
    return { title, kcal: Number(kcal) };
};

const createPlan = async (app, profile) => {
    await app.signIn({ isPremium: true, profile });
    await app.openTab('Eat');
    await app.pressControl('Create my plan');
    await expect(app.getControl(/^Dinner, /)).toBeVisible();
};

test('a premium member generates a plan, swaps a meal and ticks it off', async ({ app }) => {
    await createPlan(app);
    // Lunch and dinner share recipes, so only a breakfast's title is unique within its day.
    const breakfast = await readMealRow(app.getControl(/^Breakfast, /));

    await app.pressControl(`Swap ${breakfast.title}`);
    const alternatives = app.page.getByRole('button', { name: /^\d+ min, / });
    await expect(alternatives).toHaveCount(3);
    const { title, kcal } = await readMealRow(alternatives.first());
    await alternatives.first().click();
    await expect(app.getText(`Swapped for ${title}`)).toBeVisible();
    await app.pressControl(`Eaten: ${title}`, 'checkbox');

    await expect(app.getText((2259 - kcal).toLocaleString('en'))).toBeVisible();
    await app.openTab('Today');
    await expect(app.getText(`${kcal} of 2,259 kcal eaten`)).toBeVisible();
});

test("the server's plan passes the app's allergy check and reports a typo", async ({ app }) => {
    await createPlan(app, { dietPref: 'vegan', allergies: ['milk', 'nuts', 'tomatoes', 'kiwwi'] });

    await expect(app.getText('No recipe mentions “kiwwi”.')).toBeVisible();
    await expect(app.getText('Offline plan in use.')).toBeHidden();
});

test('offline, a new week uses the template and keeps the eaten meal', async ({ app }) => {
    await createPlan(app);
    const { title } = await readMealRow(app.getControl(/^Snack, /));
    await app.pressControl(`Eaten: ${title}`, 'checkbox');
    await app.setDeviceState({ isOnline: false });

    await app.pressControl('New meal plan');
    await app.pressControl('Make new plan');
    await app.pressControl('Use offline plan');

    await expect(app.getText('Offline plan in use.')).toBeVisible();
    await expect(app.getControl(`Eaten: ${title}`, 'checkbox')).toBeChecked();
});

test('the shopping list keeps its ticks', async ({ app }) => {
    await createPlan(app);
    await app.pressControl('Shopping list');

    await app.page.getByRole('checkbox').first().click();
    await app.pressControl('Back');
    await app.pressControl('Shopping list');

    await expect(app.getText(/^1 of \d+ ticked$/)).toBeVisible();
});
