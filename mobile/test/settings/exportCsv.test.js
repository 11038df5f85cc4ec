import { storeRingBatches } from '../../dev/sampleData/ringHistory';
import { countRows } from '../../src/database/tableScan';
import { exportCsv } from '../../src/services/dataTransfer/exportCsv';
import { TODAY } from '../support/context';
import { createDayBatch } from '../support/ringData';
import { createEmptyContext, createFilledContext, storeFoodEntry } from './support';

const exportSheetLines = async (context, name) => {
    await exportCsv(context);
    return context.adapters.files.sharedFiles[`ringside-${name}.csv`]
        .toString()
        .split('\r\n')
        .slice(0, -1);
};

test('a sheet has a byte order mark, a header, local times and empty cells for missing values', async () => {
    const context = await createEmptyContext();
    const sample = { ts: Date.parse(`${TODAY}T06:00Z`), bpm: 52, utcOffset: -300, date: TODAY };
    await storeRingBatches(context, [createDayBatch(TODAY, { heartSamples: [sample] })]);

    expect(await exportSheetLines(context, 'heart-rate')).toEqual([
        '\uFEFF"time","utcOffset","bpm","hrvMs"',
        '"2027-01-08 01:00",-300,52,',
    ]);
});

test('the workout sheet has one line per set', async () => {
    const context = await createFilledContext();

    expect(await exportSheetLines(context, 'workouts')).toHaveLength(
        1 + (await countRows(context.database, 'workout_sets')),
    );
});

test.each([
    ['=SUM(A1:A9)', `"'=SUM(A1:A9)"`],
    ['@home', `"'@home"`],
    ['1/2', `"'1/2"`],
    ['Crème "brûlée", 🍮', '"Crème ""brûlée"", 🍮"'],
])('the title %s stays text', async (title, expectedCell) => {
    const context = await createEmptyContext();
    await storeFoodEntry(context, title);

    expect((await exportSheetLines(context, 'other-food'))[1]).toBe(
        `"${TODAY}",${expectedCell},90,1,20,0.5`,
    );
});

test('an export without any record is refused', async () => {
    await expect(exportCsv(await createEmptyContext())).rejects.toMatchObject({
        code: 'export_empty',
    });
});
