import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadCount } from '../../src/hooks/useConnections';
import IconButton from '../IconButton';
import UnreadBadge from './UnreadBadge';

const InboxButton = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const unreadCount = useUnreadCount();

    return (
        <IconButton
            icon="chat-outline"
            size={26}
            label={t('chat.inbox.buttonLabel', { count: unreadCount })}
            onPress={() => navigation.navigate('Inbox')}
        >
            <UnreadBadge count={unreadCount} style={styles.badge} />
        </IconButton>
    );
};

const styles = StyleSheet.create({
    badge: { position: 'absolute', top: 3, right: 3 },
});

export default InboxButton;
