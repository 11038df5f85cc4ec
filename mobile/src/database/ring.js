import { selectRow, upsertRows } from './sql';

const COLUMN_SERIALIZERS = {
    isCharging: Number,
    driverState: JSON.stringify,
    lastSyncLog: JSON.stringify,
};

const toRow = (fields) =>
    Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [
            name,
            COLUMN_SERIALIZERS[name]?.(value) ?? value,
        ]),
    );

/** Also returns an unpaired ring, whose sync position is reused if it is paired again. */
export const getLatestRing = async (executor) => {
    const row = await selectRow(
        executor,
        `SELECT deviceId, name, firmware, batteryPct, isCharging, pairedAt, lastSyncAt, lastSeq,
                state, driverState
         FROM ring`,
    );
    return (
        row && {
            ...row,
            isCharging: Boolean(row.isCharging),
            driverState: JSON.parse(row.driverState),
        }
    );
};

export const getPairedRing = async (executor) => {
    const ring = await getLatestRing(executor);
    return ring?.state === 'unpaired' ? null : ring;
};

export const replaceRing = (transaction, ring) =>
    upsertRows(transaction, 'ring', [toRow({ ...ring, id: 1, lastSyncLog: null })]);

export const updateRing = (transaction, changes) => {
    const row = toRow(changes);
    const assignments = Object.keys(row).map((column) => `${column} = ?`);
    return transaction.execute(`UPDATE ring SET ${assignments.join(',')}`, Object.values(row));
};

export const upsertSyncGap = (transaction, gap) => upsertRows(transaction, 'sync_gaps', [gap]);

export const getLastSyncLog = async (executor) =>
    JSON.parse((await selectRow(executor, 'SELECT lastSyncLog FROM ring'))?.lastSyncLog ?? null);
