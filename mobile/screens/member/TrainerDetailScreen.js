import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConnectionMenu from '../../components/chat/ConnectionMenu';
import MessageButton from '../../components/coaching/MessageButton';
import RatingCard from '../../components/coaching/RatingCard';
import RequestCoachingButton from '../../components/coaching/RequestCoachingButton';
import SharingCard from '../../components/coaching/SharingCard';
import TrainerFacts from '../../components/coaching/TrainerFacts';
import TrainerIdentity from '../../components/coaching/TrainerIdentity';
import ErrorState from '../../components/ErrorState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { useConnections } from '../../src/hooks/useConnections';
import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { useTrainer } from '../../src/hooks/useTrainers';
import { cancelRequest } from '../../src/services/chat/connections';
import { getFirstName } from '../../src/utils/format';

const CancelRequestButton = ({ connection }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { mutate, isPending } = useServiceMutation(cancelRequest, {
        errorNamespace: 'coaching',
        onSuccess: () => showToast(t('coaching.request.cancelled')),
    });

    return (
        <Button
            variant="secondary"
            title={t('coaching.request.cancel')}
            isLoading={isPending}
            onPress={() => mutate(connection.id)}
        />
    );
};

const ConnectionActions = ({ trainer, connection, connections }) => {
    const { t } = useTranslation();
    const name = connection && getFirstName(connection.otherParty.displayName);

    if (connection?.state === 'active') {
        return <MessageButton connection={connection} />;
    }
    if (connection?.state === 'requested') {
        return (
            <>
                <Banner
                    icon="clock-outline"
                    title={t('coaching.request.waitingTitle')}
                    text={t('coaching.request.waitingText', { name })}
                />
                <CancelRequestButton connection={connection} />
            </>
        );
    }
    if (!trainer) {
        return null;
    }
    if (!trainer.isVerified || !trainer.isAcceptingClients) {
        return (
            <Banner
                icon="account-off-outline"
                text={t(
                    trainer.isVerified
                        ? 'coaching.errors.not_accepting_clients'
                        : 'coaching.errors.trainer_not_verified',
                )}
            />
        );
    }
    return (
        <>
            {connection?.state === 'declined' && (
                <Banner
                    icon="information-outline"
                    color="info"
                    text={t('coaching.request.declined', { name })}
                />
            )}
            <RequestCoachingButton trainer={trainer} connections={connections} />
        </>
    );
};

/** Sharing and chat use the cached connection, so they work when the profile cannot be loaded. */
const TrainerDetailScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { trainerId } = route.params;
    const trainerQuery = useTrainer(trainerId);
    const trainer = trainerQuery.data;
    const connections = useConnections().data ?? [];
    // The latest activity comes first, and an open connection is always the pair's latest.
    const connection = connections.find((candidate) => candidate.trainerId === trainerId);
    const isActive = connection?.state === 'active';
    const party = trainer ?? connection?.otherParty;

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('coaching.detail.title')}
                    trailing={
                        party && (
                            <ConnectionMenu
                                connection={connection}
                                party={party}
                                onBlocked={() => navigation.popToTop()}
                            />
                        )
                    }
                />
            }
            footer={
                <ConnectionActions
                    trainer={trainer}
                    connection={connection}
                    connections={connections}
                />
            }
        >
            {trainer && <OfflineBanner text={t('coaching.detail.offline')} />}
            {party && <TrainerIdentity trainer={party} />}
            {isActive && <SharingCard connection={connection} />}
            {trainer && <TrainerFacts trainer={trainer} />}
            {trainerQuery.isPending && <Skeleton />}
            {trainerQuery.isLoadingError && (
                <ErrorState query={trainerQuery} errorNamespace="coaching" />
            )}
            {trainer && (trainer.canRate || isActive) && <RatingCard trainer={trainer} />}
        </Screen>
    );
};

export default TrainerDetailScreen;
