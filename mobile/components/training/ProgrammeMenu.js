import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getCurrentWorkout } from '../../src/domain/training/enrollment';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { useTrainingMutation, useTrainingOverview } from '../../src/hooks/useTraining';
import {
    abandonProgramme,
    pauseProgramme,
    skipWorkout,
} from '../../src/services/training/enrollments';
import ConfirmSheet from '../ConfirmSheet';
import OptionSheet from '../OptionSheet';

/** The sheet of actions for an active or paused enrollment. */
const ProgrammeMenu = ({ enrollment, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showToast = useToast();
    const skipSheet = useSheet();
    const abandonSheet = useSheet();
    const { id: enrollmentId, state, programme } = enrollment;
    const hasOpenWorkout = useTrainingOverview().data?.draft?.enrollmentId === enrollmentId;

    const pauseMutation = useTrainingMutation(pauseProgramme, {
        onSuccess: () => showToast(t('training.pause.done')),
    });
    const abandonMutation = useTrainingMutation(abandonProgramme, {
        onSuccess: () => showToast(t('training.abandon.done')),
    });
    const skipMutation = useTrainingMutation(skipWorkout, {
        onSuccess: (result) =>
            result.state === 'completed'
                ? navigation.navigate('ProgrammeComplete', { enrollmentId })
                : showToast(t('training.skip.done')),
    });

    const options = [
        state === 'active' &&
            !hasOpenWorkout && {
                value: skipSheet.open,
                icon: 'skip-next-outline',
                label: t('training.skip.action'),
            },
        state === 'active' && {
            value: () => pauseMutation.mutate(enrollmentId),
            icon: 'pause',
            label: t('training.pause.action'),
        },
        {
            value: abandonSheet.open,
            icon: 'close-circle-outline',
            label: t('training.abandon.action'),
            isDestructive: true,
        },
    ];

    return (
        <>
            <OptionSheet
                title={programme.title}
                options={options.filter(Boolean)}
                onSelect={(runAction) => runAction()}
                {...sheetProps}
            />
            <ConfirmSheet
                title={t('training.skip.title', { title: getCurrentWorkout(enrollment).title })}
                text={t('training.skip.text')}
                confirmTitle={t('training.skip.confirm')}
                onConfirm={() => skipMutation.mutate(enrollmentId)}
                {...skipSheet.props}
            />
            <ConfirmSheet
                title={t('training.abandon.title', { title: programme.title })}
                text={t('training.abandon.text')}
                confirmTitle={t('training.abandon.confirm')}
                isDestructive
                onConfirm={() => abandonMutation.mutate(enrollmentId)}
                {...abandonSheet.props}
            />
        </>
    );
};

export default ProgrammeMenu;
