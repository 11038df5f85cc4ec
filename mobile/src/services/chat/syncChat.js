import { getChatStore } from '../../stores/chatStore';
import { loadConnections, refreshConnections } from './connections';
import { downloadThread } from './messages';
import { defineOperationQueue } from '../operationQueue';
import { sendQueuedMessages } from './outbox';
import { uploadReadCursors } from './readCursors';
import { runChatTask } from './runChatTask';

const enqueueOperation = defineOperationQueue();

/** An ended conversation is downloaded when it is opened. */
const downloadActiveThreads = async (context) => {
    for (const connection of await loadConnections(context)) {
        if (connection.state === 'active') {
            await downloadThread(context, connection);
        }
    }
};

const downloadChanges = async (context) => {
    await refreshConnections(context);
    await enqueueOperation(context, downloadActiveThreads);
};

/** Uploads what is pending and downloads what was missed. Never rejects. */
export const syncChat = (context) => {
    getChatStore(context).setState({ isRetryDue: false });
    return Promise.all(
        [sendQueuedMessages, uploadReadCursors, downloadChanges].map((task) =>
            runChatTask(context, task),
        ),
    );
};
