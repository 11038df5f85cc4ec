import { QueryObserver } from '@tanstack/react-query';

import { getPairedRing } from '../../database/ring';
import { combineSubscriptions } from '../appEvents';
import { reportError } from '../crashReports';
import { getSettingsQuery } from '../settings';
import { isKindEnabled } from './noticeKinds';
import { requestNoticePermission } from './notices';
import { updateRingNotices } from './ringNotices';

const handleRingChange = async (context, ring) => {
    // The permission first matters once a ring has synced. iOS schedules nothing before it is given.
    if (ring?.lastSyncAt) {
        await requestNoticePermission(context);
    }
    await updateRingNotices(context);
};

/** Calls `listener` whenever the query's data changes. */
const observeQuery = ({ queryClient }, query, listener) =>
    new QueryObserver(queryClient, { ...query, notifyOnChangeProps: ['data'] }).subscribe(
        ({ data }) => listener(data),
    );

/** Follows pairing, syncs, unpairing and the switches. Returns the function that stops it. */
export const startNoticeTasks = (context) => {
    const handleError = (error) => reportError(context, error);
    const ringQuery = {
        queryKey: ['ring', 'notices'],
        queryFn: () => getPairedRing(context.database),
    };
    const switchQuery = {
        ...getSettingsQuery(context),
        select: (settings) => isKindEnabled(settings, 'syncOverdue'),
    };
    return combineSubscriptions([
        observeQuery(context, ringQuery, (ring) =>
            handleRingChange(context, ring).catch(handleError),
        ),
        observeQuery(context, switchQuery, () => updateRingNotices(context).catch(handleError)),
    ]);
};
