import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ConversationRow from '../components/chat/ConversationRow';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import OfflineBanner from '../components/OfflineBanner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import TabHeader from '../components/TabHeader';
import { hasConversation } from '../src/domain/connections';
import { useAppContext } from '../src/hooks/useAppContext';
import { useOutboxMessages } from '../src/hooks/useChat';
import { useToday } from '../src/hooks/useClock';
import { useConnections } from '../src/hooks/useConnections';
import { useIsOnline } from '../src/hooks/useIsOnline';
import { useServiceMutation } from '../src/hooks/useService';
import { refreshConnections } from '../src/services/chat/connections';
import { sizes } from '../src/theme/tokens';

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
    const isOnline = useIsOnline();
    const connectionsQuery = useConnections();
    const { data: outboxMessages } = useOutboxMessages();
    const refreshMutation = useServiceMutation(refreshConnections);
    const conversations = connectionsQuery.data?.filter(hasConversation);
    const Header = route.name === 'Inbox' ? ScreenHeader : TabHeader;

    return (
        <Screen isScrollable={false} header={<Header title={t('common.tabs.Messages')} />}>
            <FlashList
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
                ListHeaderComponent={
                    conversations && !isOnline ? <OfflineBanner text={t('chat.offline')} /> : null
                }
                ListHeaderComponentStyle={styles.banner}
                ListEmptyComponent={
                    <InboxPlaceholder connectionsQuery={connectionsQuery} navigation={navigation} />
                }
                // A conversation that moves to the top must come into view.
                maintainVisibleContentPosition={{ disabled: true }}
                refreshing={refreshMutation.isPending}
                onRefresh={() => refreshMutation.mutate()}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: sizes.margin, paddingTop: 4, paddingBottom: sizes.gap },
    banner: { paddingBottom: sizes.gap },
});

export default InboxScreen;
