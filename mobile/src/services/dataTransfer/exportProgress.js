import { countRows } from '../../database/tableScan';
import { computeSum } from '../../utils/math';

/** Returns a function that adds written rows and reports their fraction of all rows. */
export const trackExportProgress = async (executor, sources, onProgress) => {
    const totalCount = computeSum(
        await Promise.all(sources.map(({ table }) => countRows(executor, table))),
    );
    let writtenCount = 0;
    return (rows) => {
        writtenCount += rows.length;
        onProgress?.(writtenCount / totalCount);
    };
};
