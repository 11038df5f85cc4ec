import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import ErrorState from '../../components/ErrorState';
import TodayMealsCard from '../../components/meals/TodayMealsCard';
import MemberHeader from '../../components/MemberHeader';
import OfflineBanner from '../../components/OfflineBanner';
import TodayReviewCard from '../../components/review/TodayReviewCard';
import SyncBanner from '../../components/ring/SyncBanner';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import MetricGrid from '../../components/today/MetricGrid';
import PairRingHero from '../../components/today/PairRingHero';
import RecoveryHero from '../../components/today/RecoveryHero';
import TodayWorkoutCard from '../../components/training/TodayWorkoutCard';
import { useNow, useToday } from '../../src/hooks/useClock';
import { usePullToSync, useRing, useSyncStatus } from '../../src/hooks/useRing';
import { useTodayOverview } from '../../src/hooks/useTodayOverview';
import { formatDate, formatRelativeTime } from '../../src/utils/format';

// Below this width, the date and the sync status do not fit on one line.
const FULL_SUBTITLE_WIDTH = 375;

const TodayHeader = ({ today, ring }) => {
    const { t } = useTranslation();
    const now = useNow();
    const { isSyncing } = useSyncStatus();

    const { width, fontScale } = useWindowDimensions();
    const subtitleParts = [formatDate(today)];
    if (ring && isSyncing) {
        subtitleParts.push(t('ring.states.syncing'));
    } else if (ring?.lastSyncAt) {
        subtitleParts.push(
            t('ring.sync.synced', { time: formatRelativeTime(ring.lastSyncAt, now) }),
        );
    }

    const subtitle =
        width / fontScale < FULL_SUBTITLE_WIDTH ? subtitleParts.at(-1) : subtitleParts.join(' · ');
    return <MemberHeader title={t('common.tabs.Today')} subtitle={subtitle} />;
};

const TodayScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const pullToSync = usePullToSync();
    const { data: ring } = useRing();
    const overviewQuery = useTodayOverview(today);
    const overview = overviewQuery.data;

    return (
        <Screen header={<TodayHeader today={today} ring={ring} />} {...pullToSync}>
            <OfflineBanner text={t('today.offline')} />
            <SyncBanner />
            {overviewQuery.isLoadingError && <ErrorState query={overviewQuery} />}
            {overview && ring !== undefined && (
                <>
                    {ring ? (
                        <RecoveryHero
                            ring={ring}
                            recovery={overview.recovery}
                            onPress={() => navigation.navigate('Heart')}
                        />
                    ) : (
                        <PairRingHero />
                    )}
                    <MetricGrid overview={overview} hasRing={ring !== null} />
                    <SectionHeader title={t('today.plan')} />
                    <TodayWorkoutCard />
                    <TodayMealsCard />
                    <TodayReviewCard />
                </>
            )}
        </Screen>
    );
};

export default TodayScreen;
