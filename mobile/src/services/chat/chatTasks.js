import { connectEventSocket } from '../../api/eventSocket';
import { getChatStore } from '../../stores/chatStore';
import { SECOND_MS } from '../../utils/dates';
import { combineSubscriptions } from '../appEvents';
import { requestNoticePermission } from '../notices/notices';
import { handleChatEvent } from './chatEvents';
import { showChatNotices } from './chatNotices';
import { refreshConnections } from './connections';
import { sendQueuedMessages } from './outbox';
import { uploadReadCursors } from './readCursors';
import { runChatTask } from './runChatTask';
import { syncChat } from './syncChat';

export const RETRY_INTERVAL_MS = 10 * SECOND_MS;

const startLiveUpdates = (context) => {
    // The queue must also drain on a network that blocks WebSockets.
    runChatTask(context, sendQueuedMessages);
    const retryTimer = setInterval(
        () => getChatStore(context).getState().isRetryDue && syncChat(context),
        RETRY_INTERVAL_MS,
    );
    const closeSocket = connectEventSocket({
        server: context.adapters.server,
        getToken: () => context.sessionStore.getState().token,
        onEvent: (event) => runChatTask(context, () => handleChatEvent(context, event)),
        // The request's 401 signs out, unless the token was renewed after the socket opened.
        onUnauthorized: () => runChatTask(context, refreshConnections),
    });
    return combineSubscriptions([closeSocket, () => clearInterval(retryTimer)]);
};

/** Runs live updates while the app is in the foreground and online. */
export const startChatTasks = (context) => {
    const { appState, network } = context.adapters;
    let stopLiveUpdates = null;
    const applyDeviceState = () => {
        stopLiveUpdates?.();
        stopLiveUpdates =
            appState.isActive() && network.isOnline() ? startLiveUpdates(context) : null;
    };
    applyDeviceState();
    // A trainer's first request arrives before any action of theirs could ask for the permission.
    if (context.role === 'trainer') {
        runChatTask(context, requestNoticePermission);
    }
    return combineSubscriptions([
        appState.subscribe(applyDeviceState),
        network.subscribe(applyDeviceState),
        () => stopLiveUpdates?.(),
    ]);
};

const notifyOfNewActivity = async (context) => {
    await refreshConnections(context);
    await showChatNotices(context);
};

/** Uses no timer and no socket, and never rejects. */
export const syncChatInBackground = (context) =>
    Promise.all(
        [sendQueuedMessages, uploadReadCursors, notifyOfNewActivity].map((task) =>
            runChatTask(context, task),
        ),
    );
