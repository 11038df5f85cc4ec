import { getLastSyncLog } from '../../database/ring';
import { AppError } from '../../utils/errors';

/** Shares the last sync's packets as a file for `npm run replay`. */
export const shareSyncLog = async ({ adapters: { files }, database }) => {
    const syncLog = await getLastSyncLog(database);
    if (!syncLog) {
        throw new AppError('sync_log_missing', 'The paired ring has no lastSyncLog');
    }
    const path = await files.createFile('ringside-sync.json');
    await files.appendText(path, JSON.stringify({ syncs: [syncLog] }));
    await files.shareFiles([path], 'application/json');
};
