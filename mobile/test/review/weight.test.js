import { seedWeightHistory } from '../../dev/sampleData/weightHistory';
import { getProfile } from '../../src/database/profile';
import { listLatestWeightEntries } from '../../src/database/weightEntries';
import { addWeightTrend } from '../../src/domain/review/weightTrend';
import { deleteWeight, loadWeightTrend, saveWeight } from '../../src/services/review/weight';
import { DAY_MS, addDays } from '../../src/utils/dates';
import { updateProfile } from '../meals/mealSupport';
import {
    createEmptyContext,
    createExportText,
    exportToText,
    restoreFromContent,
} from '../settings/support';
import { TODAY, createMemberContext } from '../support/context';

const YESTERDAY = addDays(TODAY, -1);
const TOMORROW = addDays(TODAY, 1);
const ONBOARDING_ENTRY = { date: TODAY, weightKg: 80 };

const listEntries = ({ database }) => listLatestWeightEntries(database, 10);
const getProfileWeight = async ({ database }) => (await getProfile(database)).weightKg;

describe('the trend', () => {
    const computeLastTrend = (ageDays) =>
        addWeightTrend([{ date: addDays(TODAY, -ageDays), weightKg: 83 }, ONBOARDING_ENTRY])[1]
            .trendKg;

    test('gives a 5-day-old entry half the factor of a new one', () => {
        expect(computeLastTrend(5)).toBeCloseTo(81);
    });

    test('ignores a 28-day-old entry', () => {
        expect(computeLastTrend(28)).toBe(80);
    });

    test('does not depend on the loaded range', async () => {
        const context = await createMemberContext();
        await seedWeightHistory(context, 90);

        const [entry] = await loadWeightTrend(context, TODAY, TODAY);

        expect(entry).toEqual((await loadWeightTrend(context, addDays(TODAY, -90), TODAY)).at(-1));
    });
});

describe('entries', () => {
    test('a second entry on a date replaces the first', async () => {
        const context = await createMemberContext();

        await saveWeight(context, { date: TODAY, weightKg: 79 });

        expect(await listEntries(context)).toEqual([{ date: TODAY, weightKg: 79 }]);
    });

    test('the only entry of a profile cannot be deleted', async () => {
        const context = await createMemberContext();

        await expect(deleteWeight(context, ONBOARDING_ENTRY)).rejects.toMatchObject({
            code: 'only_weight_entry',
        });
    });

    test('the only entry can be deleted without a profile', async () => {
        const context = await createEmptyContext();
        await saveWeight(context, ONBOARDING_ENTRY);

        await deleteWeight(context, ONBOARDING_ENTRY);

        expect(await listEntries(context)).toEqual([]);
    });

    test('a restore with a weight outside the range changes nothing', async () => {
        const context = await createMemberContext();
        const page = {
            table: 'weight_entries',
            columns: ['date', 'weightKg'],
            rows: [[TOMORROW, 8]],
        };

        await expect(restoreFromContent(context, createExportText([page]))).rejects.toThrow(
            'violates the schema',
        );

        expect(await listEntries(context)).toEqual([ONBOARDING_ENTRY]);
    });
});

describe("the profile's weight", () => {
    test('ignores a backdated entry', async () => {
        const context = await createMemberContext();

        await saveWeight(context, { date: YESTERDAY, weightKg: 82 });

        expect(await getProfileWeight(context)).toBe(80);
    });

    test('is the previous entry after the latest is deleted', async () => {
        const context = await createMemberContext();
        await saveWeight(context, { date: YESTERDAY, weightKg: 82 });

        await deleteWeight(context, ONBOARDING_ENTRY);

        expect(await getProfileWeight(context)).toBe(82);
    });

    test.each([
        ['later', TOMORROW, 77],
        ['earlier', YESTERDAY, 80],
    ])('is the latest entry after a restore merges one that is %s', async (_, date, expectedKg) => {
        const source = await createMemberContext({
            isoTime: `${date}T09:00:00Z`,
            profile: { weightKg: 77 },
        });
        const context = await createMemberContext();

        await restoreFromContent(context, await exportToText(source));

        expect(await listEntries(context)).toHaveLength(2);
        expect(await getProfileWeight(context)).toBe(expectedKg);
    });

    test('becomes an entry when it is edited', async () => {
        const context = await createMemberContext();
        context.adapters.clock.advanceTime(DAY_MS);

        await updateProfile(context, { weightKg: 79 });

        expect(await listEntries(context)).toEqual([
            { date: TOMORROW, weightKg: 79 },
            ONBOARDING_ENTRY,
        ]);
    });

    test('adds no entry when another field is edited', async () => {
        const context = await createMemberContext();
        context.adapters.clock.advanceTime(DAY_MS);

        await updateProfile(context, { heightCm: 181 });

        expect(await listEntries(context)).toEqual([ONBOARDING_ENTRY]);
    });

    test('can be edited after the local date moved back', async () => {
        const context = await createMemberContext();
        context.adapters.clock.setTime(`${YESTERDAY}T23:45:00-10:00`);

        await updateProfile(context, { weightKg: 79 });

        expect(await getProfileWeight(context)).toBe(79);
    });
});
