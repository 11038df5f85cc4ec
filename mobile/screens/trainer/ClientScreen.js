import { useTranslation } from 'react-i18next';

import ConnectionMenu from '../../components/chat/ConnectionMenu';
import MessageButton from '../../components/coaching/MessageButton';
import ErrorState from '../../components/ErrorState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import StatusScreen from '../../components/StatusScreen';
import ClientSummaries from '../../components/trainer/ClientSummaries';
import { useConnections } from '../../src/hooks/useConnections';
import { usePullToRefetch } from '../../src/hooks/usePullToRefetch';
import { useClientSummaries } from '../../src/hooks/useSummaries';

/** `route.params` has `connectionId`, and optionally the `weekStart` to open. */
const ClientScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const connection = useConnections().data?.find(({ id }) => id === params.connectionId);
    const summariesQuery = useClientSummaries(params.connectionId);
    const pullToRefetch = usePullToRefetch(summariesQuery);

    if (connection?.state !== 'active') {
        return (
            <StatusScreen
                header={<ScreenHeader title={t('trainer.client.title')} />}
                icon="account-remove-outline"
                title={t('trainer.client.endedTitle')}
                text={t('trainer.client.endedText')}
                primaryAction={{
                    title: t('trainer.client.endedAction'),
                    onPress: () => navigation.popTo('Tabs', { screen: 'Clients' }),
                }}
            />
        );
    }

    return (
        <Screen
            header={
                <ScreenHeader
                    title={connection.otherParty.displayName}
                    trailing={<ConnectionMenu connection={connection} />}
                />
            }
            footer={<MessageButton connection={connection} />}
            {...pullToRefetch}
        >
            {summariesQuery.isPending && <Skeleton />}
            {summariesQuery.isLoadingError && <ErrorState query={summariesQuery} />}
            {summariesQuery.data && (
                <>
                    <OfflineBanner text={t('trainer.client.offline')} />
                    <ClientSummaries
                        connection={connection}
                        summaries={summariesQuery.data}
                        initialWeekStart={params.weekStart}
                    />
                </>
            )}
        </Screen>
    );
};

export default ClientScreen;
