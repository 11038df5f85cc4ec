import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePremium } from '../../src/hooks/usePremium';
import { getFirstName } from '../../src/utils/format';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Composer from './Composer';

/** The composer, or the reason why this account cannot send. */
const ChatFooter = ({ connection, onQueued }) => {
    const { t } = useTranslation();
    const { isPremium, openOffer } = usePremium();
    const name = getFirstName(connection.otherParty.displayName);

    if (connection.state !== 'active') {
        return (
            <Banner
                icon="lock-outline"
                color="textMedium"
                title={t('chat.ended.title')}
                text={t('chat.ended.text')}
            />
        );
    }
    if (isPremium) {
        return <Composer connection={connection} onQueued={onQueued} />;
    }

    return (
        <Card style={styles.offer}>
            <ListRow
                leading={<IconTile icon="crown-outline" />}
                title={t('chat.offer.title', { name })}
                subtitle={t('chat.offer.text')}
            />
            <Button isSmall title={t('chat.offer.action')} onPress={() => openOffer('messaging')} />
        </Card>
    );
};

const styles = StyleSheet.create({
    offer: { paddingTop: 4 },
});

export default ChatFooter;
