import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_ACTIVE_CONNECTIONS } from '../../src/domain/connections';
import { useSharedCategories } from '../../src/hooks/useSummaries';
import { formatSharingCount } from '../../src/utils/coachingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Touchable from '../Touchable';
import MessageButton from './MessageButton';
import PartyAvatar from './PartyAvatar';
import PartyName from './PartyName';

const OwnTrainerCard = ({ connection }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sharedCategories = useSharedCategories(connection);
    const { otherParty: trainer } = connection;
    const isActive = connection.state === 'active';
    const status = isActive ? formatSharingCount(sharedCategories) : t('coaching.own.requested');

    return (
        <Card style={[styles.row, styles.card]}>
            <Touchable
                aria-label={t('coaching.own.open', { name: trainer.displayName, status })}
                onPress={() => navigation.navigate('TrainerDetail', { trainerId: trainer.id })}
                style={[styles.row, styles.fill]}
            >
                <PartyAvatar party={trainer} size={48} />
                <View style={styles.fill}>
                    <PartyName party={trainer} numberOfLines={2} />
                    <AppText variant="detail" color="textMedium">
                        {status}
                    </AppText>
                </View>
            </Touchable>
            {isActive ? (
                <MessageButton
                    connection={connection}
                    isSmall
                    icon={null}
                    title={t('coaching.message')}
                    aria-label={t('coaching.messageName', { name: trainer.displayName })}
                    style={styles.button}
                />
            ) : (
                <Badge icon="clock-outline" color="warning" text={t('coaching.own.waiting')} />
            )}
        </Card>
    );
};

/** The member's active trainers, then the open requests. */
const OwnTrainers = ({ connections }) => {
    const { t } = useTranslation();
    const activeConnections = connections.filter(({ state }) => state === 'active');
    const requests = connections.filter(({ state }) => state === 'requested');

    if (activeConnections.length + requests.length === 0) {
        return null;
    }

    return (
        <>
            <View style={styles.row}>
                <AppText role="heading" variant="label" color="textLow" style={styles.fill}>
                    {t('coaching.own.title')}
                </AppText>
                <AppText variant="detail" color="textMedium">
                    {t('coaching.own.count', {
                        count: activeConnections.length,
                        max: MAX_ACTIVE_CONNECTIONS,
                    })}
                </AppText>
            </View>
            {[...activeConnections, ...requests].map((connection) => (
                <OwnTrainerCard key={connection.id} connection={connection} />
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    card: { padding: 14 },
    fill: { flex: 1 },
    button: { paddingHorizontal: 12 },
});

export default OwnTrainers;
