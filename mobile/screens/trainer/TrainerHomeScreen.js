import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import ListScreen from '../../components/coaching/ListScreen';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import OfflineBanner from '../../components/OfflineBanner';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import ClientRow from '../../components/trainer/ClientRow';
import OverviewHero from '../../components/trainer/OverviewHero';
import ProfileStatusCard from '../../components/trainer/ProfileStatusCard';
import RequestCard from '../../components/trainer/RequestCard';
import TrainerHeader from '../../components/trainer/TrainerHeader';
import { assessClients } from '../../src/domain/clientTrends';
import { useToday } from '../../src/hooks/useClock';
import { useConnections } from '../../src/hooks/useConnections';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { usePullToRefetch } from '../../src/hooks/usePullToRefetch';
import { useLatestSummaries } from '../../src/hooks/useSummaries';
import { useTrainerProfile } from '../../src/hooks/useTrainerProfile';
import { getWeekStart } from '../../src/utils/dates';
import { formatDate } from '../../src/utils/format';

const TrainerHomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const isOnline = useIsOnline();
    const profileQuery = useTrainerProfile();
    const connectionsQuery = useConnections();
    const summariesQuery = useLatestSummaries();
    const pullToRefetch = usePullToRefetch(profileQuery, connectionsQuery, summariesQuery);
    const connections = connectionsQuery.data;
    const summaries = summariesQuery.data;
    const hasSummaries = summaries !== undefined;
    const requests = connections?.filter(({ state }) => state === 'requested') ?? [];
    const clients = useMemo(
        () => assessClients(connections ?? [], summaries ?? [], getWeekStart(today)),
        [connections, summaries, today],
    );

    return (
        <ListScreen
            header={<TrainerHeader title={t('common.tabs.Clients')} subtitle={formatDate(today)} />}
            data={clients}
            keyExtractor={({ connection }) => connection.id}
            renderItem={({ item, index }) => (
                <ClientRow
                    client={item}
                    hasSummaries={hasSummaries}
                    isFirst={index === 0}
                    isLast={index === clients.length - 1}
                />
            )}
            {...pullToRefetch}
        >
            {connectionsQuery.isPending && <Skeleton />}
            {connectionsQuery.isError && <ErrorState query={connectionsQuery} />}
            {connections && (
                <>
                    <OfflineBanner text={t('trainer.home.offline')} />
                    <OverviewHero
                        clients={clients}
                        requestCount={requests.length}
                        hasSummaries={hasSummaries}
                    />
                    {profileQuery.data && <ProfileStatusCard profile={profileQuery.data} />}
                    {requests.length > 0 && <SectionHeader title={t('trainer.home.requests')} />}
                    {requests.map((connection) => (
                        <RequestCard key={connection.id} connection={connection} />
                    ))}
                    {clients.length > 0 ? (
                        <SectionHeader title={t('trainer.home.clients')} />
                    ) : (
                        <EmptyState
                            icon="account-group-outline"
                            title={t('trainer.home.emptyTitle')}
                            text={t('trainer.home.emptyText')}
                            action={{
                                variant: 'secondary',
                                title: t('trainer.home.viewProfile'),
                                onPress: () => navigation.navigate('Profile'),
                            }}
                        />
                    )}
                </>
            )}
            {isOnline && summariesQuery.isError && clients.length > 0 && (
                <Banner
                    icon="alert-circle-outline"
                    text={t('trainer.home.summariesFailed')}
                    action={{
                        title: t('common.actions.retry'),
                        onPress: () => summariesQuery.refetch(),
                    }}
                />
            )}
        </ListScreen>
    );
};

export default TrainerHomeScreen;
