import { getLastSeq } from '../../domain/connections';
import { i18n } from '../../i18n';
import { cancelNotice, showNotice } from '../notices/notices';
import { loadConnections, updateCachedConnection } from './connections';

const getNoticeId = (connectionId) => `coaching.${connectionId}`;

/** Returns the notice's `body` and `route`, or null if nothing is new since the last notice. */
const describeNewActivity = ({ role }, connection) => {
    const { id: connectionId, state, unreadCount, notifiedSeq } = connection;
    if (role === 'trainer' && state === 'requested' && notifiedSeq === null) {
        return {
            body: i18n.t('chat.notices.request'),
            route: { name: 'Tabs', params: { screen: 'Clients' } },
        };
    }
    if (unreadCount > 0 && getLastSeq(connection) !== notifiedSeq) {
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
        const activity = describeNewActivity(context, connection);
        if (activity) {
            await showNotice(context, {
                kind: 'coaching',
                id: getNoticeId(connection.id),
                title: connection.otherParty.displayName,
                ...activity,
            });
            await updateCachedConnection(context, connection.id, (cached) => ({
                ...cached,
                notifiedSeq: getLastSeq(connection),
            }));
        }
    }
};

export const cancelChatNotice = (context, connectionId) =>
    cancelNotice(context, getNoticeId(connectionId));
