import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import TrainerProfileForm from '../../components/trainer/TrainerProfileForm';
import { useTrainerProfile } from '../../src/hooks/useTrainerProfile';

/** For a new trainer this is the first screen, with no route below it. */
const TrainerProfileEditScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const profileQuery = useTrainerProfile();
    const closeScreen = useCallback(
        () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs')),
        [navigation],
    );
    const header = navigation.canGoBack() ? (
        <ScreenHeader title={t('trainer.profile.edit')} />
    ) : (
        <ScreenHeader
            title={t('trainer.form.newTitle')}
            backIcon="close"
            backLabel={t('trainer.form.later')}
            onBack={closeScreen}
        />
    );

    if (!profileQuery.data) {
        return (
            <Screen header={header}>
                {profileQuery.isError ? <ErrorState query={profileQuery} /> : <Skeleton />}
            </Screen>
        );
    }

    return <TrainerProfileForm profile={profileQuery.data} header={header} onSaved={closeScreen} />;
};

export default TrainerProfileEditScreen;
