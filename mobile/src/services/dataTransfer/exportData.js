import CRC32 from 'crc-32';

import { runTransaction } from '../../database/sql';
import { scanTable } from '../../database/tableScan';
import { getToday } from '../../utils/dates';
import { EXPORTED_TABLES, FORMAT_NAME, FORMAT_VERSION } from './exportFormat';
import { trackExportProgress } from './exportProgress';

/** Writes the export file page by page and shares it. Resolves with whether it was shared. */
export const exportData = async ({ adapters, database }, onProgress) => {
    const { clock, files } = adapters;
    const path = await files.createFile(`ringside-${getToday(clock)}.jsonl`);
    let checksum = 0;
    const writeRecord = (record) => {
        const line = JSON.stringify(record);
        checksum = CRC32.str(line, checksum);
        return files.appendText(path, `${line}\n`);
    };

    await writeRecord({
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        exportedAt: new Date(clock.getTime()).toISOString(),
    });
    // The transaction holds other writes back, so the file is one consistent snapshot.
    await runTransaction(database, async (transaction) => {
        const addProgress = await trackExportProgress(transaction, EXPORTED_TABLES, onProgress);
        for (const source of EXPORTED_TABLES) {
            for await (const rows of scanTable(transaction, source)) {
                await writeRecord({
                    table: source.table,
                    columns: Object.keys(rows[0]),
                    rows: rows.map(Object.values),
                });
                addProgress(rows);
            }
        }
    });
    await writeRecord({ checksum });
    return files.shareFiles([path], 'application/octet-stream');
};
