import { runTransaction } from '../../database/sql';
import { scanTable } from '../../database/tableScan';
import { AppError } from '../../utils/errors';
import { CSV_SHEETS } from './csvSheets';
import { trackExportProgress } from './exportProgress';

// Excel reads a file as UTF-8 only when it begins with this.
const BYTE_ORDER_MARK = '\uFEFF';

const formatCell = (value) =>
    typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : (value ?? '');

const formatLine = (values) => `${values.map(formatCell).join(',')}\r\n`;

/** Returns the file's path, or null when the sheet has no record. */
const writeSheet = async (files, executor, sheet, addProgress) => {
    let path = null;
    for await (const rows of scanTable(executor, sheet)) {
        const records = (
            await Promise.all(rows.map((row) => sheet.toRecords(row, executor)))
        ).flat();
        if (records.length > 0) {
            const header = path ? '' : BYTE_ORDER_MARK + formatLine(Object.keys(records[0]));
            path ??= await files.createFile(`ringside-${sheet.name}.csv`);
            await files.appendText(
                path,
                header + records.map(Object.values).map(formatLine).join(''),
            );
        }
        addProgress(rows);
    }
    return path;
};

/** Shares one CSV file for each kind of data. Resolves with whether they were shared. */
export const exportCsv = async ({ adapters: { files }, database }, onProgress) => {
    const paths = await runTransaction(database, async (transaction) => {
        const addProgress = await trackExportProgress(transaction, CSV_SHEETS, onProgress);
        const sheetPaths = [];
        for (const sheet of CSV_SHEETS) {
            sheetPaths.push(await writeSheet(files, transaction, sheet, addProgress));
        }
        return sheetPaths.filter(Boolean);
    });
    if (paths.length === 0) {
        throw new AppError('export_empty', 'No CSV sheet has a record');
    }
    return files.shareFiles(paths, 'text/csv');
};
