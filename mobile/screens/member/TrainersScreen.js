import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import DirectoryFilters from '../../components/coaching/DirectoryFilters';
import ListScreen from '../../components/coaching/ListScreen';
import OwnTrainers from '../../components/coaching/OwnTrainers';
import TrainerCard from '../../components/coaching/TrainerCard';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import MemberHeader from '../../components/MemberHeader';
import OfflineBanner from '../../components/OfflineBanner';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import { useConnections } from '../../src/hooks/useConnections';
import { useDebouncedValue } from '../../src/hooks/useDebouncedValue';
import { usePullToRefetch } from '../../src/hooks/usePullToRefetch';
import { useDirectory } from '../../src/hooks/useTrainers';
import { normalizeText } from '../../src/utils/text';

const SEARCH_DELAY_MS = 300;
const NO_FILTERS = { search: '', specialty: null, language: null };

const DirectoryFooter = ({ query, hasFilters, onClearFilters }) => {
    const { t } = useTranslation();
    const isEmpty = query.data?.length === 0;

    if (query.isPending || query.isFetchingNextPage || (isEmpty && query.isPlaceholderData)) {
        return <Skeleton />;
    }
    if (query.isLoadingError) {
        return <ErrorState query={query} />;
    }
    if (query.isFetchNextPageError) {
        return (
            <Banner
                icon="alert-circle-outline"
                text={t('coaching.directory.moreFailed')}
                action={{ title: t('common.actions.retry'), onPress: () => query.fetchNextPage() }}
            />
        );
    }
    if (!isEmpty) {
        return null;
    }
    return hasFilters ? (
        <EmptyState
            icon="account-search-outline"
            title={t('coaching.directory.noMatchTitle')}
            text={t('coaching.directory.noMatchText')}
            action={{ title: t('coaching.directory.clearFilters'), onPress: onClearFilters }}
        />
    ) : (
        <EmptyState
            icon="account-heart-outline"
            title={t('coaching.directory.emptyTitle')}
            text={t('coaching.directory.emptyText')}
            action={{ title: t('coaching.directory.checkAgain'), onPress: () => query.refetch() }}
        />
    );
};

const renderTrainer = ({ item }) => <TrainerCard trainer={item} />;

const TrainersScreen = () => {
    const { t } = useTranslation();
    const [filters, setFilters] = useState(NO_FILTERS);
    const search = useDebouncedValue(normalizeText(filters.search), SEARCH_DELAY_MS);
    const appliedFilters = { ...filters, search };
    const directoryQuery = useDirectory(appliedFilters);
    const connectionsQuery = useConnections();
    const pullToRefetch = usePullToRefetch(directoryQuery, connectionsQuery);

    const loadNextPage = () => {
        if (directoryQuery.hasNextPage && !directoryQuery.isFetchingNextPage) {
            directoryQuery.fetchNextPage();
        }
    };

    return (
        <ListScreen
            header={<MemberHeader title={t('common.tabs.Trainers')} />}
            data={directoryQuery.data}
            keyExtractor={({ id }) => id}
            renderItem={renderTrainer}
            onEndReached={loadNextPage}
            ListFooterComponent={
                <DirectoryFooter
                    query={directoryQuery}
                    hasFilters={Object.values(appliedFilters).some(Boolean)}
                    onClearFilters={() => setFilters(NO_FILTERS)}
                />
            }
            {...pullToRefetch}
        >
            <OwnTrainers connections={connectionsQuery.data ?? []} />
            <SectionHeader title={t('coaching.directory.title')} />
            <DirectoryFilters filters={filters} onChange={setFilters} />
            {directoryQuery.data && <OfflineBanner text={t('coaching.directory.offline')} />}
        </ListScreen>
    );
};

export default TrainersScreen;
