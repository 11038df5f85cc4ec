import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChatFooter from '../components/chat/ChatFooter';
import ChatHeader from '../components/chat/ChatHeader';
import MessageList from '../components/chat/MessageList';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import OfflineBanner from '../components/OfflineBanner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import { useNoticePermissionRequest } from '../src/hooks/useChat';
import { useConnections } from '../src/hooks/useConnections';
import { useIsOnline } from '../src/hooks/useIsOnline';
import { sizes } from '../src/theme/tokens';

const ChatScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const listRef = useRef(null);
    const connectionsQuery = useConnections();
    const connection = connectionsQuery.data?.find(({ id }) => id === route.params.connectionId);
    useNoticePermissionRequest();

    if (!connection) {
        return (
            <Screen header={<ScreenHeader title={t('common.tabs.Messages')} />}>
                {connectionsQuery.isPending && <Skeleton />}
                {connectionsQuery.isError && <ErrorState query={connectionsQuery} />}
                {connectionsQuery.data && (
                    <EmptyState
                        icon="chat-remove-outline"
                        title={t('chat.unavailable.title')}
                        text={t('chat.unavailable.text')}
                        action={{
                            title: t('common.actions.close'),
                            onPress: () => navigation.popToTop(),
                        }}
                    />
                )}
            </Screen>
        );
    }

    return (
        <Screen
            isScrollable={false}
            header={<ChatHeader connection={connection} />}
            footer={
                <ChatFooter
                    connection={connection}
                    onQueued={() => listRef.current?.scrollToEnd()}
                />
            }
        >
            {!isOnline && (
                <View style={styles.banner}>
                    <OfflineBanner text={t('chat.offline')} />
                </View>
            )}
            <MessageList connection={connection} listRef={listRef} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    banner: { paddingHorizontal: sizes.margin, paddingVertical: 10 },
});

export default ChatScreen;
