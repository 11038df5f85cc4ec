import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadCount } from '../../src/hooks/useConnections';
import { useGreeting } from '../../src/hooks/useGreeting';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import StatRow from '../StatRow';

const OverviewHero = ({ clients, requestCount, hasSummaries }) => {
    const { t } = useTranslation();
    const greeting = useGreeting();
    const unreadCount = useUnreadCount();
    const isCaughtUp = hasSummaries && clients.length > 0;
    const [headline, count] = [
        ['flagged', clients.filter((client) => client.flag).length],
        ['waiting', requestCount],
        ['unread', unreadCount],
    ].find(([, itemCount]) => itemCount > 0) ?? [isCaughtUp ? 'caughtUp' : 'overview'];

    return (
        <HeroCard>
            <AppText variant="detail" color="textMedium">
                {greeting}
            </AppText>
            <AppText variant="value" style={styles.headline}>
                {t(`trainer.home.${headline}`, { count })}
            </AppText>
            <StatRow
                stats={[
                    { label: t('trainer.home.stats.clients'), value: clients.length },
                    { label: t('trainer.home.stats.requests'), value: requestCount },
                    { label: t('trainer.home.stats.unread'), value: unreadCount },
                ]}
            />
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    headline: { marginBottom: 16 },
});

export default OverviewHero;
