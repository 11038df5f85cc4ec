import CRC32 from 'crc-32';

import { seedSampleHistory } from '../../dev/sampleData';
import { insertRows, runTransaction, selectRows } from '../../src/database/sql';
import { exportData } from '../../src/services/dataTransfer/exportData';
import { restoreData } from '../../src/services/dataTransfer/restoreData';
import { TODAY, createMemberContext, createTestAdapters, signInAccount } from '../support/context';

export const storeRow = ({ database }, table, row) =>
    runTransaction(database, (transaction) => insertRows(transaction, table, [row]));

export const storeFoodEntry = (context, title) =>
    storeRow(context, 'food_entries', {
        id: title,
        date: TODAY,
        createdAt: 1,
        title,
        kcal: 90,
        proteinG: 1,
        carbG: 20,
        fatG: 0.5,
    });

/** A member with rows in every table that an export restores. */
export const createFilledContext = async (options) => {
    const context = await createMemberContext(options);
    await seedSampleHistory(context, { isPremium: true });
    await storeFoodEntry(context, 'Crème "brûlée"\n🍮');
    await storeRow(context, 'sync_gaps', { firstSeq: 1, lastSeq: 2, detectedAt: 3 });
    await storeRow(context, 'shopping_ticks', {
        weekStart: '2020-01-06',
        ingredientId: 'egg',
        weekGrams: 100,
    });
    await storeRow(context, 'trainer_programmes', {
        id: 'programme-1',
        title: 'Base',
        goal: 'endurance',
        weeks: 4,
        workoutCount: 0,
        updatedAt: 1,
        days: '[]',
    });
    return context;
};

export const createEmptyContext = () => signInAccount(createTestAdapters());

export const exportToText = async (context) => {
    await exportData(context);
    return Object.values(context.adapters.files.sharedFiles)[0].toString();
};

export const restoreFromContent = (context, content) => {
    context.adapters.files.pickedContent = content;
    return restoreData(context);
};

/** A file of `pages` with a valid header and checksum. */
export const createExportText = (pages) => {
    const lines = [{ format: 'ringside-export', version: 1 }, ...pages].map((record) =>
        JSON.stringify(record),
    );
    return [...lines, JSON.stringify({ checksum: CRC32.str(lines.join('')) })].join('\n');
};

/** Returns the rows of every table that has any, by table name. */
export const dumpDatabase = async ({ database }) => {
    const tables = await selectRows(
        database,
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const entries = await Promise.all(
        tables.map(async ({ name }) => [
            name,
            await selectRows(database, `SELECT * FROM ${name} ORDER BY 1, 2`),
        ]),
    );
    return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
};
