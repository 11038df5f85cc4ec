import { useTranslation } from 'react-i18next';

import { getCurrentWorkout } from '../../src/domain/training/enrollment';
import { estimateMinutes, getWeekNumber } from '../../src/domain/training/programme';
import { useToast } from '../../src/hooks/useToast';
import { useStartWorkout, useTrainingMutation } from '../../src/hooks/useTraining';
import { rescheduleWorkout } from '../../src/services/training/enrollments';
import { startPlannedWorkout } from '../../src/services/training/workoutSession';
import { ADVICE_COLORS, formatRecoveryReason } from '../../src/utils/recoveryText';
import { joinDetails } from '../../src/utils/trainingText';
import PlanCard from './PlanCard';

const ADVICE_ICONS = { trainHard: 'arrow-up', asPlanned: 'check', takeItEasy: 'arrow-down' };

const DueWorkoutCard = ({ status, enrollment, recovery, isDetailed }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const startWorkout = useStartWorkout(startPlannedWorkout);
    const { mutate: undoRest } = useTrainingMutation(rescheduleWorkout);
    const { mutate: takeRest } = useTrainingMutation(rescheduleWorkout, {
        onSuccess: ({ id }) =>
            showToast(t('training.today.movedToTomorrow'), {
                onUndo: () => undoRest({ enrollmentId: id, dayCount: 0 }),
            }),
    });
    const workout = getCurrentWorkout(enrollment);
    const badge = recovery?.advice && {
        icon: ADVICE_ICONS[recovery.advice],
        color: ADVICE_COLORS[recovery.advice],
        text: t('training.today.recovery', { score: recovery.score }),
    };

    if (status === 'lowRecovery') {
        return (
            <PlanCard
                isDetailed
                badge={badge}
                title={workout.title}
                text={t('training.today.lowRecovery', { reason: formatRecoveryReason(recovery) })}
                actions={[
                    {
                        title: t('training.today.goLighter'),
                        onPress: () => startWorkout({ isLighter: true }),
                    },
                    {
                        variant: 'secondary',
                        title: t('training.today.rest'),
                        onPress: () => takeRest({ enrollmentId: enrollment.id, dayCount: 1 }),
                    },
                    {
                        variant: 'secondary',
                        title: t('training.today.asPlanned'),
                        onPress: () => startWorkout(),
                    },
                ]}
            />
        );
    }

    const duration = t('training.minutes', { value: estimateMinutes(workout) });
    const action = { title: t('training.today.startWorkout'), onPress: () => startWorkout() };
    return (
        <PlanCard
            isDetailed={isDetailed}
            icon="dumbbell"
            badge={badge}
            title={workout.title}
            subtitle={joinDetails(
                t('training.week', { number: getWeekNumber(workout.dayIndex) }),
                duration,
            )}
            text={joinDetails(duration, workout.exercises.map(({ name }) => name).join(', '))}
            rowAction={{ ...action, title: t('training.today.start'), 'aria-label': action.title }}
            actions={[{ ...action, icon: 'play' }]}
        />
    );
};

export default DueWorkoutCard;
