import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActivityTime } from '../../src/domain/connections';
import { describeOutboxMessage } from '../../src/domain/messages';
import { useAppContext } from '../../src/hooks/useAppContext';
import { toLocalDate } from '../../src/utils/dates';
import { formatTime } from '../../src/utils/format';
import { formatMessageDate, formatMessageText } from '../../src/utils/messageText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import PartyAvatar from '../coaching/PartyAvatar';
import PartyName from '../coaching/PartyName';
import UnreadBadge from './UnreadBadge';

const PREFIX_COLORS = {
    draft: 'brand',
    queued: 'textMedium',
    notSent: 'danger',
    own: 'textMedium',
};

/** Returns `message` and its `prefix`. An unread message has priority over unsent text. */
const selectPreview = ({ draft, lastMessage, otherParty, unreadCount }, outboxMessage) => {
    if (unreadCount === 0 && outboxMessage) {
        return { prefix: describeOutboxMessage(outboxMessage).status, message: outboxMessage };
    }
    if (unreadCount === 0 && draft.trim()) {
        return { prefix: 'draft', message: { kind: 'text', body: draft } };
    }
    const isOwn = lastMessage !== null && lastMessage.senderId !== otherParty.id;
    return { prefix: isOwn ? 'own' : null, message: lastMessage };
};

const ConversationRow = ({ connection, outboxMessage, today, onPress }) => {
    const { t } = useTranslation();
    const utcOffset = useAppContext().adapters.clock.getUtcOffset();
    const { otherParty, unreadCount } = connection;
    const isUnread = unreadCount > 0;
    const endedText = connection.state === 'ended' ? t('chat.inbox.ended') : null;

    const { prefix, message } = selectPreview(connection, outboxMessage);
    const prefixText = prefix && t(`chat.inbox.prefixes.${prefix}`);
    const previewText = message
        ? formatMessageText(message).replace(/\s+/g, ' ')
        : t('chat.noMessages');
    const timestamp = getActivityTime(connection);
    const date = toLocalDate(timestamp, utcOffset);
    const timeText =
        date === today ? formatTime(timestamp, utcOffset) : formatMessageDate(date, today);
    const labelParts = [
        otherParty.displayName,
        endedText,
        isUnread && t('chat.inbox.unread', { count: unreadCount }),
        prefix ? `${prefixText} ${previewText}` : previewText,
        timeText,
    ];

    return (
        <Card
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.card}
        >
            <PartyAvatar party={otherParty} size={48} />
            <View style={styles.texts}>
                <View style={styles.line}>
                    <PartyName party={otherParty} numberOfLines={1} />
                    <AppText
                        variant={isUnread ? 'captionStrong' : 'caption'}
                        color={isUnread ? 'brand' : 'textLow'}
                    >
                        {timeText}
                    </AppText>
                </View>
                <View style={styles.line}>
                    <AppText
                        variant={isUnread ? 'detailStrong' : 'detail'}
                        color={isUnread ? 'textHigh' : 'textMedium'}
                        numberOfLines={2}
                        style={styles.preview}
                    >
                        {prefix && (
                            <AppText variant="detailStrong" color={PREFIX_COLORS[prefix]}>
                                {`${prefixText} `}
                            </AppText>
                        )}
                        {previewText}
                    </AppText>
                    {endedText && <Badge text={endedText} color="textMedium" />}
                    <UnreadBadge count={unreadCount} />
                </View>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 10, padding: 14 },
    texts: { flex: 1, gap: 3 },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
    preview: { flex: 1 },
});

export default ConversationRow;
