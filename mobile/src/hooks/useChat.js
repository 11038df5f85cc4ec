import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { getBlocks } from '../api/connections';
import { listOutboxMessages } from '../database/messages';
import { getLastSeq } from '../domain/connections';
import { buildDraftRow, buildThreadRows } from '../domain/messages';
import { PAGE_SIZE, downloadThread, loadThread } from '../services/chat/messages';
import { markThreadRead } from '../services/chat/readCursors';
import { runChatTask } from '../services/chat/runChatTask';
import { requestNoticePermission } from '../services/notices/notices';
import { useAppContext } from './useAppContext';
import { usePremium } from './usePremium';
import { useServiceQuery } from './useService';

export const useOutboxMessages = () =>
    useServiceQuery(['messages', 'outbox'], ({ database }) => listOutboxMessages(database));

export const useBlocks = () => useServiceQuery(['blocks'], ({ api }) => getBlocks(api));

/** `rows` come from the cache, and are undefined until it is read. `downloadQuery` fills it. */
export const useThread = (connection) => {
    const utcOffset = useAppContext().adapters.clock.getUtcOffset();
    const hasComposer = usePremium().isPremium && connection.state === 'active';
    const [messageCount, setMessageCount] = useState(PAGE_SIZE);
    const { data: thread } = useServiceQuery(
        ['messages', connection.id, messageCount],
        (context) => loadThread(context, connection.id, messageCount),
        { placeholderData: keepPreviousData, gcTime: 0, throwOnError: true },
    );
    const downloadQuery = useServiceQuery(
        ['threadDownload', connection.id, getLastSeq(connection), messageCount],
        (context) => downloadThread(context, connection, messageCount).then(() => null),
        { gcTime: 0 },
    );
    const rows = useMemo(() => {
        const draftRow = hasComposer ? null : buildDraftRow(connection);
        return thread && buildThreadRows(thread, connection, utcOffset).concat(draftRow ?? []);
    }, [thread, connection, hasComposer, utcOffset]);
    const hasOlderMessages = thread?.messages[0]?.seq > 1;
    const loadOlderMessages = () => setMessageCount(thread.messages.length + PAGE_SIZE);
    return { rows, downloadQuery, hasOlderMessages, loadOlderMessages };
};

/** Marks the received messages in `rows` as read while the screen is visible. */
export const useReadReceipts = (connection, rows) => {
    const context = useAppContext();
    const { appState } = context.adapters;
    const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
    const isFocused = useIsFocused();
    const seq = rows?.findLast(({ message }) => !message.isOwn)?.message.seq;
    const isReceiptDue = isAppActive && isFocused && seq > connection.ownReadSeq;

    useEffect(() => {
        if (isReceiptDue) {
            runChatTask(context, () =>
                markThreadRead(context, { connectionId: connection.id, seq }),
            );
        }
    }, [context, connection.id, isReceiptDue, seq]);
};

/** Asks for the permission that notices of replies need. */
export const useNoticePermissionRequest = () => {
    const context = useAppContext();
    useEffect(() => {
        runChatTask(context, requestNoticePermission);
    }, [context]);
};
