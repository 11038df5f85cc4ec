import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePremium } from '../../src/hooks/usePremium';
import { useSheet } from '../../src/hooks/useSheet';
import { useTrainingMutation, useTrainingOverview } from '../../src/hooks/useTraining';
import { resumeProgramme, startProgramme } from '../../src/services/training/enrollments';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';

/** Resumes `pausedEnrollment`, which needs no premium, or else starts `programme`. */
const ActivateProgrammeButton = ({ programme, pausedEnrollment, ...buttonProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirmSheet = useSheet();
    const { isPremium, requirePremium } = usePremium();
    const activeEnrollment = useTrainingOverview().data?.enrollment;
    const { mutate, isPending } = useTrainingMutation(
        pausedEnrollment ? resumeProgramme : startProgramme,
        {
            onSuccess: () => navigation.navigate('Tabs', { screen: 'Train' }, { pop: true }),
        },
    );
    const isLocked = Boolean(programme.premium) && !isPremium && !pausedEnrollment;
    const actionKey = pausedEnrollment ? 'resume' : 'start';

    const activateProgramme = () => mutate(pausedEnrollment?.id ?? programme);
    const requestActivation = activeEnrollment ? confirmSheet.open : activateProgramme;

    return (
        <>
            <Button
                icon={isLocked ? 'lock-outline' : undefined}
                title={t(`training.programme.${isLocked ? 'unlock' : actionKey}`)}
                isLoading={isPending}
                onPress={
                    isLocked
                        ? () => requirePremium('programmes', requestActivation)
                        : requestActivation
                }
                {...buttonProps}
            />
            <ConfirmSheet
                title={t('training.switch.title', { title: activeEnrollment?.programme.title })}
                text={t('training.switch.text', { title: programme.title })}
                confirmTitle={t('training.switch.confirm')}
                onConfirm={activateProgramme}
                {...confirmSheet.props}
            />
        </>
    );
};

export default ActivateProgrammeButton;
