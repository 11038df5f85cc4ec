import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TrainerFacts from '../../components/coaching/TrainerFacts';
import TrainerIdentity from '../../components/coaching/TrainerIdentity';
import ErrorState from '../../components/ErrorState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import ProfileStatusCard from '../../components/trainer/ProfileStatusCard';
import TrainerHeader from '../../components/trainer/TrainerHeader';
import { usePullToRefetch } from '../../src/hooks/usePullToRefetch';
import { useTrainerProfile } from '../../src/hooks/useTrainerProfile';

const TrainerProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const profileQuery = useTrainerProfile();
    const pullToRefetch = usePullToRefetch(profileQuery);
    const profile = profileQuery.data;
    const isSaved = Boolean(profile?.certification);

    return (
        <Screen
            header={<TrainerHeader title={t('common.tabs.Profile')} />}
            footer={
                isSaved && (
                    <Button
                        variant="secondary"
                        icon="pencil-outline"
                        title={t('trainer.profile.edit')}
                        onPress={() => navigation.navigate('TrainerProfileEdit')}
                    />
                )
            }
            {...pullToRefetch}
        >
            {profileQuery.isPending && <Skeleton />}
            {profileQuery.isLoadingError && <ErrorState query={profileQuery} />}
            {profile && (
                <>
                    <OfflineBanner text={t('trainer.profile.offline')} />
                    <ProfileStatusCard profile={profile} />
                </>
            )}
            {isSaved && (
                <>
                    <TrainerIdentity trainer={profile} isVerified={profile.status === 'verified'} />
                    {!profile.isAcceptingClients && (
                        <Banner icon="account-off-outline" text={t('coaching.notAccepting')} />
                    )}
                    <TrainerFacts trainer={profile} />
                </>
            )}
        </Screen>
    );
};

export default TrainerProfileScreen;
