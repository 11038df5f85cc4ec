import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../components/ScreenHeader';
import TrainerProfileForm from '../../components/trainer/TrainerProfileForm';
import { useTrainerProfile } from '../../src/hooks/useTrainerProfile';

/** Opens only after the profile has loaded. It is a new trainer's first screen. */
const TrainerProfileEditScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { data: profile } = useTrainerProfile();
    // popTo replaces this screen when no tabs lie below it.
    const showTabs = useCallback(() => navigation.popTo('Tabs'), [navigation]);
    const header = navigation.canGoBack() ? (
        <ScreenHeader title={t('trainer.profile.edit')} />
    ) : (
        <ScreenHeader
            title={t('trainer.form.newTitle')}
            backIcon="close"
            backLabel={t('trainer.form.later')}
            onBack={showTabs}
        />
    );

    return profile && <TrainerProfileForm profile={profile} header={header} onSaved={showTabs} />;
};

export default TrainerProfileEditScreen;
