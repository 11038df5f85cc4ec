import { screen } from '@testing-library/react-native';

import { seedSyntheticHistory } from '../../dev/sampleData/syntheticHistory';
import { getWeightEntry } from '../../src/database/weightEntries';
import { saveWeight } from '../../src/services/review/weight';
import { TODAY, createMemberContext } from '../support/context';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { PREVIOUS_WEEK_START, WEEK_START, openReview, storeDays } from './support';

const YESTERDAY = '2027-01-07';

const logWeight = async (text) => {
    await pressControl('Log weight');
    await enterText('Weight', text);
    await pressControl('Save');
};

describe('the weekly review', () => {
    const openTwoWeekReview = async (options) => {
        const context = await createMemberContext(options);
        await storeDays(context, PREVIOUS_WEEK_START, TODAY, { sleepMinutes: 450 });
        await storeDays(context, WEEK_START, TODAY, { sleepMinutes: 382 });
        await openReview(context);
    };

    test('shows the change from the week before, and a suggestion', async () => {
        await openTwoWeekReview();

        expect(await screen.findByText('Down 1h 08m')).toBeOnTheScreen();
        expect(screen.getByText(/^You slept 6h 22m a night/)).toBeOnTheScreen();
    });

    test('goes back to the first week with data', async () => {
        await openTwoWeekReview();

        await pressControl('Previous week');

        expect(await screen.findByText('7 nights')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    });

    test('opens the finished week on a Monday', async () => {
        await openTwoWeekReview({ isoTime: '2027-01-11T08:00:00Z' });

        expect(await screen.findByText('Your week')).toBeOnTheScreen();
        expect(screen.getByText('Last week · 4–10 Jan')).toBeOnTheScreen();
    });

    test('shows a weight that was logged on the screen above it', async () => {
        await openReview(await createMemberContext());
        await pressControl(/See all entries/);

        await logWeight('78.5');
        await pressControl('Back');

        expect(await screen.findByLabelText(/^Weight over 8 weeks: .* 78.5 kg$/)).toBeOnTheScreen();
    });
});

describe('personal findings', () => {
    const openFindings = async (options) => {
        const context = await createMemberContext();
        await seedSyntheticHistory(context, 1, options);
        await openReview(context);
        await pressControl(/^Personal findings/);
    };

    test('say that the bedtime finding overlaps with the recovery formula', async () => {
        await openFindings({ effectPoints: 20 });

        expect(await screen.findByText(/points lower after late nights$/)).toBeOnTheScreen();
        expect(screen.getByText(/time asleep is part of your recovery score/)).toBeOnTheScreen();
    });

    test('say how many more days are needed', async () => {
        await openFindings({ dayCount: 20, effectPoints: 20 });

        expect(await screen.findByText('8 more days needed')).toBeOnTheScreen();
    });
});

describe('weight', () => {
    const openWeight = async (context) => {
        await renderApp(context.adapters);
        await pressControl(/^Weight/);
    };

    test('an entry with a decimal comma changes the calorie target', async () => {
        await openWeight(await createMemberContext());

        await logWeight(' 78,5 ');

        expect(await screen.findByText('2,236 kcal a day')).toBeOnTheScreen();
    });

    test('pounds are stored as kilograms and shown unchanged', async () => {
        const { adapters, database } = await createMemberContext({ units: 'imperial' });
        await renderApp(adapters);

        await logWeight('170.2');

        expect(await screen.findByText('170.2 lb · Today')).toBeOnTheScreen();
        expect((await getWeightEntry(database, TODAY)).weightKg).toBe(77.201);
    });

    test('a value outside the range shows the limits', async () => {
        await openWeight(await createMemberContext());

        await logWeight('800');

        expect(await screen.findByText('Enter a weight between 30 and 300 kg')).toBeOnTheScreen();
    });

    test('an entry can be incremented and backdated', async () => {
        const context = await createMemberContext();
        await renderApp(context.adapters);

        await pressControl('Log weight');
        await pressControl('Previous day');
        await pressControl('+0.1');
        await pressControl('Save');

        expect((await getWeightEntry(context.database, YESTERDAY)).weightKg).toBe(80.1);
    });

    test('a deletion can be undone', async () => {
        const context = await createMemberContext();
        await saveWeight(context, { date: YESTERDAY, weightKg: 82 });
        await openWeight(context);
        await pressControl('Today, 80 kg');
        await pressControl('Delete entry');
        await screen.findByText('Your target, from your latest 82 kg');

        await pressControl('Undo');

        expect(await screen.findByText('Your target, from your latest 80 kg')).toBeOnTheScreen();
    });
});
