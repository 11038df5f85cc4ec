import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useReadReceipts, useThread } from '../../src/hooks/useChat';
import { useToday } from '../../src/hooks/useClock';
import { useSheet } from '../../src/hooks/useSheet';
import { useTheme } from '../../src/theme';
import { getFirstName } from '../../src/utils/format';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';
import MessageRow from './MessageRow';
import UnsentMessageSheet from './UnsentMessageSheet';

const CONTENT_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const ThreadPlaceholder = ({ connection, downloadQuery }) => {
    const { t } = useTranslation();
    const name = getFirstName(connection.otherParty.displayName);
    const isActive = connection.state === 'active';

    if (connection.lastMessage) {
        return downloadQuery.isError ? <ErrorState query={downloadQuery} /> : <Skeleton />;
    }

    return (
        <EmptyState
            icon={isActive ? 'hand-wave-outline' : 'chat-outline'}
            title={isActive ? t('chat.empty.title', { name }) : t('chat.empty.endedTitle')}
            text={isActive ? t('chat.empty.text') : t('chat.empty.endedText', { name })}
        />
    );
};

const OlderMessagesStatus = ({ downloadQuery }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <View style={styles.status}>
            {downloadQuery.isError ? (
                <Banner
                    icon="history"
                    color="textMedium"
                    text={t('chat.olderMessagesFailed')}
                    action={{
                        title: t('common.actions.retry'),
                        onPress: () => downloadQuery.refetch(),
                    }}
                />
            ) : (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
            )}
        </View>
    );
};

const MessageList = ({ connection, listRef }) => {
    const today = useToday();
    const { rows, downloadQuery, hasOlderMessages, loadOlderMessages } = useThread(connection);
    const unsentSheet = useSheet();
    const [unsentMessage, setUnsentMessage] = useState(null);
    useReadReceipts(connection, rows);

    const openUnsentSheet = (message) => {
        setUnsentMessage(message);
        unsentSheet.open();
    };

    return (
        <>
            {rows?.length === 0 && (
                <ScrollView contentContainerStyle={styles.placeholder}>
                    <ThreadPlaceholder connection={connection} downloadQuery={downloadQuery} />
                </ScrollView>
            )}
            {rows?.length > 0 && (
                <FlashList
                    ref={listRef}
                    data={rows}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.message.kind}
                    renderItem={({ item }) => (
                        <MessageRow
                            row={item}
                            connection={connection}
                            today={today}
                            onUnsentPress={openUnsentSheet}
                        />
                    )}
                    ListHeaderComponent={
                        hasOlderMessages ? (
                            <OlderMessagesStatus downloadQuery={downloadQuery} />
                        ) : null
                    }
                    maintainVisibleContentPosition={CONTENT_POSITION}
                    onStartReached={hasOlderMessages ? loadOlderMessages : undefined}
                    onStartReachedThreshold={1}
                    keyboardDismissMode="on-drag"
                    keyboardShouldPersistTaps="handled"
                />
            )}
            <UnsentMessageSheet
                {...unsentSheet.props}
                message={unsentMessage}
                canRetry={connection.state === 'active'}
            />
        </>
    );
};

const styles = StyleSheet.create({
    placeholder: { flexGrow: 1, justifyContent: 'center', padding: 16 },
    status: { justifyContent: 'center', minHeight: 64, paddingHorizontal: 16 },
});

export default MessageList;
