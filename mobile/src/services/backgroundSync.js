// Runs without a component tree, and on Android while JavaScript timers are suspended.

import { SECOND_MS } from '../utils/dates';
import { syncChatInBackground } from './chat/chatTasks';
import { reportError } from './crashReports';
import { updateRingNotices } from './notices/ringNotices';
import { cancelRingOperations } from './ringConnection';
import { restoreSession } from './session';
import { syncSharing } from './sharing/sharingTasks';
import { syncRing } from './syncRing';

// The system allows about 30 s for the whole task.
const RING_BUDGET_MS = 20 * SECOND_MS;

const runStep = (context, step) => step(context).catch((error) => reportError(context, error));

const syncMemberData = async (context, deadline) => {
    await syncRing(context, { deadline });
    await runStep(context, updateRingNotices);
    await runStep(context, syncSharing);
};

const runBackgroundSync = async (appContext) => {
    const deadline = appContext.adapters.clock.getTime() + RING_BUDGET_MS;
    const context = await restoreSession(appContext);
    if (context) {
        await Promise.all([
            runStep(context, syncChatInBackground),
            context.role === 'member' && syncMemberData(context, deadline),
        ]);
    }
};

/** Disconnects from a silent ring. In the foreground the driver's own timeouts do that. */
const abortBackgroundSync = async ({ adapters, sessionStore }) => {
    const { accountContext } = sessionStore.getState();
    if (accountContext && !adapters.appState.isActive()) {
        await cancelRingOperations(accountContext);
    }
};

export const registerBackgroundSync = (appContext) =>
    appContext.adapters.backgroundTasks.registerTask({
        runTask: () => runBackgroundSync(appContext),
        abortTask: () => abortBackgroundSync(appContext),
    });
