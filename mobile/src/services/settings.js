import { getSettings, upsertSettings } from '../database/settings';
import { runTransaction } from '../database/sql';
import { invalidateQueries } from './queryInvalidation';

export const getSettingsQuery = ({ database }) => ({
    queryKey: ['settings'],
    queryFn: () => getSettings(database),
    staleTime: Infinity,
    gcTime: Infinity,
});

/** Loads the settings before the first render, so that no screen shows a default first. */
export const prefetchSettings = (context) =>
    context.queryClient.fetchQuery(getSettingsQuery(context));

export const saveSettings = async (context, changes) => {
    await runTransaction(context.database, (transaction) => upsertSettings(transaction, changes));
    await invalidateQueries(context, 'settings');
};
