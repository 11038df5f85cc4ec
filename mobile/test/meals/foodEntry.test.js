import { screen } from '@testing-library/react-native';

import { isNutrientValid } from '../../src/domain/meals/foodEntryForm';
import { saveFoodEntry } from '../../src/services/meals/foodEntries';
import { TODAY, createMemberContext } from '../support/context';
import { enterText, pressControl } from '../support/renderApp';
import { loadWeek, openEat } from './mealSupport';

const openSavedEntry = async () => {
    const context = await createMemberContext();
    await saveFoodEntry(context, {
        date: TODAY,
        title: 'Latte',
        kcal: 150,
        proteinG: 8,
        carbG: 12,
        fatG: 7,
    });
    await openEat(context);
    await pressControl(/^Also eaten, Latte/);
};

test.each([
    ['kcal', '0', true],
    ['kcal', '250.5', true],
    ['kcal', '', false],
    ['kcal', '-5', false],
    ['kcal', '5001', false],
    ['fatG', ' ', true],
    ['fatG', 'lots', false],
])('the validity of %s %j is %s', (nutrient, text, expected) => {
    expect(isNutrientValid(nutrient, text)).toBe(expected);
});

test("a free member's entry counts towards the day", async () => {
    const context = await createMemberContext();
    await openEat(context);
    await pressControl('Add food');
    await enterText('What did you eat?', ' Pizza ');
    await enterText('Calories', '1,200');
    await enterText('Protein', '40,5');

    await pressControl('Save');

    expect(await screen.findByText('1,059')).toBeOnTheScreen();
    expect((await loadWeek(context)).foodEntries).toMatchObject([
        { title: 'Pizza', kcal: 1200, proteinG: 40.5, carbG: 0 },
    ]);
});

test('a blank form shows an error at each required field', async () => {
    await openEat(await createMemberContext());
    await pressControl('Add food');

    await pressControl('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter 0 to 5,000')).toBeOnTheScreen();
});

test('an edit replaces the entry, and an excess shows as kcal over', async () => {
    await openSavedEntry();
    await enterText('Calories', '2300');

    await pressControl('Save');

    expect(await screen.findByText('kcal over')).toBeOnTheScreen();
    expect(screen.getByText('41')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
    await openSavedEntry();
    await enterText('Calories', '200');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deletion can be undone', async () => {
    await openSavedEntry();
    await pressControl('Delete');
    expect(await screen.findByText('2,259')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(await screen.findByText('2,109')).toBeOnTheScreen();
});
