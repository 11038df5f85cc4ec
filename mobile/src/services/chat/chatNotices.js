import { i18n } from '../../i18n';
import { cancelNotice, showNotice } from '../notices/notices';
import { loadConnections, updateCachedConnection } from './connections';

const getNoticeId = (connectionId) => `coaching.${connectionId}`;

/** Changes with each received message, but not with an own one. */
const getNoticeKey = ({ ownReadSeq, unreadCount }) => `${ownReadSeq}+${unreadCount}`;

/** Returns the notice's `body` and `route`, or null without a request or an unread message. */
const describeActivity = ({ role }, { id: connectionId, state, unreadCount }) => {
    if (role === 'trainer' && state === 'requested') {
        return {
            body: i18n.t('chat.notices.request'),
            route: { name: 'Tabs', params: { screen: 'Clients' } },
        };
    }
    if (unreadCount > 0) {
        return {
            body: i18n.t('chat.notices.messages', { count: unreadCount }),
            route: { name: 'Chat', params: { connectionId } },
        };
    }
    return null;
};

/** Shows one notice per connection. It appears on the lock screen, so it has no message text. */
export const showChatNotices = async (context) => {
    for (const connection of await loadConnections(context)) {
        const activity = describeActivity(context, connection);
        const noticeKey = getNoticeKey(connection);
        if (activity && noticeKey !== connection.noticeKey) {
            await showNotice(context, {
                kind: 'coaching',
                id: getNoticeId(connection.id),
                title: connection.otherParty.displayName,
                ...activity,
            });
            await updateCachedConnection(context, connection.id, (cached) => ({
                ...cached,
                noticeKey,
            }));
        }
    }
};

export const cancelChatNotice = (context, connectionId) =>
    cancelNotice(context, getNoticeId(connectionId));
