import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useGreeting } from '../../src/hooks/useGreeting';
import { useSyncStatus } from '../../src/hooks/useRing';
import { describeRecovery } from '../../src/utils/recoveryText';
import AppText from '../AppText';
import RecoveryRing from '../heart/RecoveryRing';
import HeroCard from '../HeroCard';

const describeFirstSync = (t, progress) => ({
    progress,
    color: 'brand',
    value: Math.round(progress * 100),
    unit: '%',
    caption: t('today.firstSync.caption'),
    title: t('today.firstSync.title'),
    text: t('today.firstSync.text'),
});

const RecoveryHero = ({ ring, recovery, onPress }) => {
    const { t } = useTranslation();
    const greeting = useGreeting();
    const sync = useSyncStatus();
    const ringSize = Math.min(124, useWindowDimensions().width * 0.34);
    const { title, text, ...ringProps } =
        sync.isSyncing && ring?.lastSyncAt === null
            ? describeFirstSync(t, sync.progress)
            : describeRecovery(t, recovery);

    return (
        <HeroCard onPress={onPress} style={styles.card}>
            <RecoveryRing size={ringSize} {...ringProps} />
            <View style={styles.texts}>
                <AppText variant="detail" color="textMedium" numberOfLines={2}>
                    {greeting}
                </AppText>
                <AppText variant="heading">{title}</AppText>
                <AppText variant="detail" color="textMedium">
                    {text}
                </AppText>
            </View>
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 18, minHeight: 160 },
    texts: { flex: 1, gap: 4 },
});

export default RecoveryHero;
