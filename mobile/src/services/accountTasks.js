import { combineSubscriptions, runOnEachResume, subscribeToForeground } from './appEvents';
import { renewSession } from './authentication';
import { syncRing } from './syncRing';

const refetchQueries = ({ queryClient }) =>
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });

const startRingSync = (context) => {
    syncRing(context);
    return subscribeToForeground(context, () => syncRing(context));
};

/** Starts the work that runs while an account is signed in. Returns the function that stops it. */
export const startAccountTasks = (context) =>
    combineSubscriptions([
        runOnEachResume(context, refetchQueries),
        runOnEachResume(context, renewSession),
        startRingSync(context),
    ]);
