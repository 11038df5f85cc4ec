import { useTranslation } from 'react-i18next';

import ConversationRow from '../components/chat/ConversationRow';
import ListScreen from '../components/coaching/ListScreen';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import OfflineBanner from '../components/OfflineBanner';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import TabHeader from '../components/TabHeader';
import { hasConversation } from '../src/domain/connections';
import { useAppContext } from '../src/hooks/useAppContext';
import { useOutboxMessages } from '../src/hooks/useChat';
import { useToday } from '../src/hooks/useClock';
import { useConnections } from '../src/hooks/useConnections';
import { usePullToRefetch } from '../src/hooks/usePullToRefetch';

const COACHING_TAB_BY_ROLE = { member: 'Trainers', trainer: 'Clients' };

const InboxPlaceholder = ({ connectionsQuery, navigation }) => {
    const { t } = useTranslation();
    const { role } = useAppContext();

    if (!connectionsQuery.data) {
        return connectionsQuery.isError ? <ErrorState query={connectionsQuery} /> : <Skeleton />;
    }

    return (
        <EmptyState
            icon="chat-outline"
            title={t('chat.noMessages')}
            text={t(`chat.inbox.empty.${role}.text`)}
            action={{
                title: t(`chat.inbox.empty.${role}.action`),
                onPress: () =>
                    navigation.navigate(
                        'Tabs',
                        { screen: COACHING_TAB_BY_ROLE[role] },
                        { pop: true },
                    ),
            }}
        />
    );
};

/** A stack screen for members, and a tab for trainers. */
const InboxScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const connectionsQuery = useConnections();
    const { data: outboxMessages } = useOutboxMessages();
    const pullToRefetch = usePullToRefetch(connectionsQuery);
    const conversations = connectionsQuery.data?.filter(hasConversation);
    const Header = route.name === 'Inbox' ? ScreenHeader : TabHeader;

    return (
        <ListScreen
            header={<Header title={t('common.tabs.Messages')} />}
            data={conversations}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
                <ConversationRow
                    connection={item}
                    outboxMessage={outboxMessages?.findLast(
                        ({ connectionId }) => connectionId === item.id,
                    )}
                    today={today}
                    onPress={() => navigation.navigate('Chat', { connectionId: item.id })}
                />
            )}
            ListEmptyComponent={
                <InboxPlaceholder connectionsQuery={connectionsQuery} navigation={navigation} />
            }
            {...pullToRefetch}
        >
            {conversations && <OfflineBanner text={t('chat.offline')} />}
        </ListScreen>
    );
};

export default InboxScreen;
