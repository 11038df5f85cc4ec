import { insertRows, runTransaction, selectRows } from '../../database/sql';
import { listColumns } from '../../database/tableScan';
import { addDays, getToday } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { deriveDailyValues } from '../deriveDailyValues';
import { pauseExtraEnrollments } from '../training/enrollments';
import { EXPORTED_TABLES } from './exportFormat';
import { createDamageError, readExportFile } from './readExportFile';

/** The fraction of the progress that reading takes. Deriving daily values takes the rest. */
const READ_FRACTION = 0.8;
const INVALID_VALUE_PATTERN = /constraint failed|cannot store|datatype mismatch|malformed JSON/i;

const isSqlValue = (value) =>
    value === null || typeof value === 'number' || typeof value === 'string';

/** Column names become SQL identifiers, so each must be one of the table's own. */
const parseRows = ({ columns, rows }, tableColumns) => {
    const isRow = (row) =>
        Array.isArray(row) && row.length === columns.length && row.every(isSqlValue);
    if (
        !Array.isArray(columns) ||
        columns.length === 0 ||
        !Array.isArray(rows) ||
        !rows.every(isRow)
    ) {
        throw createDamageError('a page has invalid columns or rows');
    }
    if (!columns.every((column) => tableColumns.includes(column))) {
        throw createDamageError('a page has an unknown column');
    }
    return rows.map((values) =>
        Object.fromEntries(columns.map((column, index) => [column, values[index]])),
    );
};

const mergeRows = (transaction, source, rows) =>
    source.mergeRows
        ? source.mergeRows(transaction, rows)
        : insertRows(transaction, source.table, rows, 'ON CONFLICT DO NOTHING');

const mergePages = async (transaction, pages) => {
    // A workout that is already on the phone keeps its own sets, which may have been edited.
    const storedLogs = await selectRows(transaction, 'SELECT id FROM workout_logs');
    const storedLogIds = new Set(storedLogs.map(({ id }) => id));

    for await (const page of pages) {
        const source = EXPORTED_TABLES.find(({ table }) => table === page.table);
        if (!source) {
            throw createDamageError('a page has an unknown table');
        }
        if (!source.isExportOnly) {
            const rows = parseRows(page, await listColumns(transaction, source.table));
            const newRows = rows.filter(({ logId }) => !storedLogIds.has(logId));
            await mergeRows(transaction, source, newRows);
        }
    }
};

/** Works month by month, so memory does not grow with the history. */
const deriveAllDailyValues = async (transaction, onProgress) => {
    const months = await selectRows(
        transaction,
        `SELECT DISTINCT date(date, 'start of month') AS monthStart
         FROM (SELECT date FROM step_buckets UNION SELECT date FROM sleep_records)
         WHERE monthStart IS NOT NULL ORDER BY monthStart`,
    );
    for (const [index, { monthStart }] of months.entries()) {
        // Sleep that begins on the 31st can belong to the second day of the next month.
        await deriveDailyValues(transaction, addDays(monthStart, -1), addDays(monthStart, 32));
        onProgress((index + 1) / months.length);
    }
};

/** Merges a file that the user picks, all or nothing. Resolves with false if they cancel. */
export const restoreData = async (context, onProgress = () => {}) => {
    const { clock, files } = context.adapters;
    const file = await files.pickFile();
    if (!file) {
        return false;
    }
    try {
        await runTransaction(context.database, async (transaction) => {
            await mergePages(
                transaction,
                readExportFile(files, file, (fraction) => onProgress(READ_FRACTION * fraction)),
            );
            await deriveAllDailyValues(transaction, (fraction) =>
                onProgress(READ_FRACTION + (1 - READ_FRACTION) * fraction),
            );
            await pauseExtraEnrollments(transaction, getToday(clock));
        });
    } catch (error) {
        const isInvalidValue =
            !(error instanceof AppError) && INVALID_VALUE_PATTERN.test(error.message);
        throw isInvalidValue ? createDamageError('a value violates the schema') : error;
    } finally {
        await files.deleteFiles();
    }
    await context.queryClient.invalidateQueries();
    return true;
};
