import { storeRingBatches } from '../../dev/sampleData/ringHistory';
import { getProfile } from '../../src/database/profile';
import { selectRows } from '../../src/database/sql';
import { countRows } from '../../src/database/tableScan';
import { EXPORTED_TABLES, MAX_LINE_BYTES } from '../../src/services/dataTransfer/exportFormat';
import { restoreData } from '../../src/services/dataTransfer/restoreData';
import { TODAY, createMemberContext } from '../support/context';
import { createDayBatch, createStepBucket } from '../support/ringData';
import {
    createEmptyContext,
    createExportText,
    createFilledContext,
    dumpDatabase,
    exportToText,
    restoreFromContent,
    storeFoodEntry,
    storeRow,
} from './support';

/** Derived from other tables, tied to this phone, or a copy of the server's state. */
const UNEXPORTED_TABLES = [
    'connections',
    'daily_summaries',
    'ring',
    'sharing_revocations',
    'sleep_sessions',
    'summary_uploads',
];

let exportText;
let expectedTables;

beforeAll(async () => {
    const context = await createFilledContext();
    await storeRow(context, 'workout_draft', { id: 1, draft: '{}' });
    exportText = await exportToText(context);
    expectedTables = await dumpDatabase(context);
});

test('every table is either exported or known not to be', async () => {
    const { database } = await createEmptyContext();

    const tables = await selectRows(
        database,
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );

    expect(tables.map(({ name }) => name).sort()).toEqual(
        [...EXPORTED_TABLES.map(({ table }) => table), ...UNEXPORTED_TABLES].sort(),
    );
});

test('the sample export has rows for every restored table', () => {
    const emptyTables = EXPORTED_TABLES.filter(
        ({ table, isExportOnly }) => !isExportOnly && !expectedTables[table],
    );

    expect(emptyTables).toEqual([]);
});

describe('restoring', () => {
    test.each([
        ['unchanged', (text) => text],
        ['saved by a Windows editor', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
        ['without its last newline', (text) => text.trimEnd()],
    ])('an export reproduces every table when it is %s', async (_name, convertText) => {
        const context = await createEmptyContext();

        await restoreFromContent(context, convertText(exportText));

        expect(await dumpDatabase(context)).toEqual(expectedTables);
    });

    test('a second restore changes nothing', async () => {
        const context = await createEmptyContext();
        await restoreFromContent(context, exportText);

        await restoreFromContent(context, exportText);

        expect(await dumpDatabase(context)).toEqual(expectedTables);
    });

    test('no copy of the file stays on the phone', async () => {
        const context = await createEmptyContext();

        await restoreFromContent(context, createExportText([]));

        expect(context.adapters.files.listPaths()).toEqual([]);
    });
});

describe('merging', () => {
    test('rows that only the phone has are preserved', async () => {
        const context = await createEmptyContext();
        await storeFoodEntry(context, 'Apple');

        await restoreFromContent(context, exportText);

        expect(await countRows(context.database, 'food_entries')).toBe(
            expectedTables.food_entries.length + 1,
        );
    });

    test("the phone's profile is preserved", async () => {
        const context = await createMemberContext({ profile: { heightCm: 171 } });

        await restoreFromContent(context, exportText);

        expect((await getProfile(context.database)).heightCm).toBe(171);
    });

    test("the file's allergies are added to those from onboarding", async () => {
        const source = await createMemberContext({ profile: { allergies: ['kiwi', 'milk'] } });
        const context = await createMemberContext({ profile: { allergies: ['peanuts', 'milk'] } });

        await restoreFromContent(context, await exportToText(source));

        const { allergies } = await getProfile(context.database);
        expect(allergies).toEqual(['peanuts', 'milk', 'kiwi']);
    });

    test('an hour keeps its higher step count', async () => {
        const context = await createEmptyContext();
        await storeRingBatches(context, [
            createDayBatch(TODAY, { stepBuckets: [createStepBucket(TODAY, 8, 1)] }),
        ]);

        await restoreFromContent(context, exportText);

        expect((await dumpDatabase(context)).step_buckets).toEqual(expectedTables.step_buckets);
    });

    test('a set that was removed from a workout does not return', async () => {
        const context = await createEmptyContext();
        await restoreFromContent(context, exportText);
        await context.database.execute('DELETE FROM workout_sets WHERE id = ?', [
            expectedTables.workout_sets[0].id,
        ]);

        await restoreFromContent(context, exportText);

        expect(await countRows(context.database, 'workout_sets')).toBe(
            expectedTables.workout_sets.length - 1,
        );
    });

    test('only one programme stays active', async () => {
        const context = await createFilledContext();

        await restoreFromContent(context, exportText);

        expect(
            await selectRows(context.database, "SELECT id FROM enrollments WHERE state = 'active'"),
        ).toHaveLength(1);
    });
});

describe('a refused file names the cause and changes nothing', () => {
    const createSettingsText = (columns, row) =>
        createExportText([{ table: 'settings', columns, rows: [row] }]);

    test.each([
        ['cut within a line', 'export_truncated', (text) => text.slice(0, text.length / 2)],
        [
            'cut before its last line',
            'export_truncated',
            (text) => text.slice(0, text.indexOf('{"checksum"')),
        ],
        ['empty', 'export_foreign', () => ''],
        ['a spreadsheet', 'export_foreign', () => 'date,steps\r\n2027-01-08,100\r\n'],
        [
            'binary without a newline',
            'export_foreign',
            () => Buffer.alloc(2 * MAX_LINE_BYTES, 0xff),
        ],
        ['newer', 'export_newer', (text) => text.replace('"version":1', '"version":99')],
        ['edited', 'export_damaged', (text) => text.replace('lose_fat', 'endurance')],
        [
            'broken in the middle',
            'export_damaged',
            (text) => text.replace('{"table":"step_buckets"', ''),
        ],
        [
            'with an unknown table',
            'export_damaged',
            () => createExportText([{ table: 'ring', columns: ['id'], rows: [[1]] }]),
        ],
        [
            'with SQL as a column name',
            'export_damaged',
            () => createSettingsText(['name) SELECT 1 --'], ['units']),
        ],
        [
            'with a missing value',
            'export_damaged',
            () => createSettingsText(['name', 'value'], ['units', null]),
        ],
    ])('%s: %s', async (_name, expectedCode, convertText) => {
        const context = await createEmptyContext();

        await expect(restoreFromContent(context, convertText(exportText))).rejects.toMatchObject({
            code: expectedCode,
        });

        expect(await dumpDatabase(context)).toEqual({});
    });

    test('oversized: refused before it is read', async () => {
        const context = await createEmptyContext();
        context.adapters.files.pickFile = async () => ({ path: 'unreadable', byteCount: 2 ** 30 });

        await expect(restoreData(context)).rejects.toMatchObject({ code: 'export_oversized' });
    });
});

test('a full disk during a restore leaves the stored data as it was', async () => {
    const context = await createMemberContext();
    const tablesBefore = await dumpDatabase(context);
    await context.database.execute('PRAGMA max_page_count = 150');

    await expect(restoreFromContent(context, exportText)).rejects.toThrow('disk is full');

    expect(await dumpDatabase(context)).toEqual(tablesBefore);
});
