import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../src/hooks/useAppContext';
import { formatTime } from '../../src/utils/format';
import { formatMessageDate } from '../../src/utils/messageText';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgrammeCard from '../programmes/ProgrammeCard';
import CheckInCard from '../review/CheckInCard';
import Touchable from '../Touchable';
import TextBubble from './TextBubble';

/** Each component gets `message`, a ThreadMessage of src/domain/messages.js, and `connection`. */
const CONTENT_BY_KIND = {
    text: TextBubble,
    check_in: CheckInCard,
    programme: ProgrammeCard,
};

const UNSENT_APPEARANCES = {
    notSent: { icon: 'alert-circle', color: 'danger' },
    draft: { icon: 'pencil-outline', color: 'brand' },
};

const UnsentFooter = ({ status, onPress }) => {
    const { t } = useTranslation();
    const { icon, color } = UNSENT_APPEARANCES[status];
    const statusText = t(`chat.statuses.${status}`);

    return (
        <Touchable aria-label={t('chat.unsent.label', { status: statusText })} onPress={onPress}>
            <View style={styles.footer}>
                <Icon name={icon} size={14} color={color} />
                <AppText variant="captionStrong" color={color}>
                    {statusText}
                </AppText>
                <AppText variant="caption" color="textLow">
                    {t('chat.unsent.hint')}
                </AppText>
            </View>
        </Touchable>
    );
};

const MessageFooter = ({ message, senderName, onUnsentPress }) => {
    const { t } = useTranslation();
    const { clock } = useAppContext().adapters;

    if (message.status in UNSENT_APPEARANCES) {
        return <UnsentFooter status={message.status} onPress={() => onUnsentPress(message)} />;
    }

    const time = formatTime(message.timestamp, clock.getUtcOffset());

    return (
        <View style={styles.footer}>
            {message.status === 'queued' && <Icon name="clock-outline" size={13} color="textLow" />}
            <AppText
                variant="caption"
                color="textLow"
                aria-label={
                    message.isOwn ? undefined : t('chat.receivedLabel', { name: senderName, time })
                }
            >
                {t(`chat.statuses.${message.status}`, { time })}
            </AppText>
        </View>
    );
};

const MessageRow = ({
    row: { message, dateHeading, hasFooter },
    connection,
    today,
    onUnsentPress,
}) => {
    const Content = CONTENT_BY_KIND[message.kind];

    return (
        <View style={[styles.row, message.isOwn && styles.ownRow]}>
            {dateHeading && (
                <AppText role="heading" variant="label" color="textLow" style={styles.date}>
                    {formatMessageDate(dateHeading, today)}
                </AppText>
            )}
            <Content message={message} connection={connection} />
            {hasFooter && (
                <MessageFooter
                    message={message}
                    senderName={connection.otherParty.displayName}
                    onUnsentPress={onUnsentPress}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', paddingHorizontal: 16, paddingBottom: 3 },
    ownRow: { alignItems: 'flex-end' },
    date: { alignSelf: 'center', marginTop: 8, marginBottom: 12 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 4,
        paddingTop: 4,
        paddingBottom: 8,
    },
});

export default MessageRow;
