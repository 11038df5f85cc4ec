import { reportError } from './crashReports';

/** Combines unsubscribe functions into one. */
export const combineSubscriptions = (unsubscribeFunctions) => () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

export const subscribeToForeground = ({ adapters }, listener) =>
    adapters.appState.subscribe(() => adapters.appState.isActive() && listener());

export const subscribeToReconnect = ({ adapters }, listener) =>
    adapters.network.subscribe(() => adapters.network.isOnline() && listener());

/** Runs `task(context)` now, on each return to the foreground and when the network returns. */
export const runOnEachResume = (context, task) => {
    const runTask = () => task(context).catch((error) => reportError(context, error));
    runTask();
    return combineSubscriptions([
        subscribeToForeground(context, runTask),
        subscribeToReconnect(context, runTask),
    ]);
};
