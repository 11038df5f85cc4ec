import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getCurrentWorkout } from '../../src/domain/training/enrollment';
import { getTodayStatus } from '../../src/domain/training/todayStatus';
import { useToday } from '../../src/hooks/useClock';
import { useRecovery } from '../../src/hooks/useTodayOverview';
import { useTrainingMutation, useTrainingOverview } from '../../src/hooks/useTraining';
import { useWorkoutProgress } from '../../src/hooks/useWorkoutEditor';
import { rescheduleWorkout } from '../../src/services/training/enrollments';
import { formatDate } from '../../src/utils/format';
import { joinDetails } from '../../src/utils/trainingText';
import ErrorState from '../ErrorState';
import DueWorkoutCard from './DueWorkoutCard';
import PlanCard from './PlanCard';

const formatNextWorkout = (t, enrollment) =>
    t('training.today.next', {
        title: getCurrentWorkout(enrollment).title,
        date: formatDate(enrollment.dueOn),
    });

const InProgressCard = ({ draft, isDetailed, navigation }) => {
    const { t } = useTranslation();
    const progress = useWorkoutProgress(draft);
    const action = {
        title: t('training.today.resumeWorkout'),
        onPress: () => navigation.navigate('WorkoutSession'),
    };

    return (
        <PlanCard
            isDetailed={isDetailed}
            icon="timer-outline"
            color="info"
            badge={{ icon: 'timer-outline', color: 'info', text: t('training.today.inProgress') }}
            title={draft.title}
            subtitle={t('training.setsDone', { ...progress })}
            rowAction={{ ...action, title: t('training.resume'), 'aria-label': action.title }}
            actions={[{ ...action, icon: 'play' }]}
        />
    );
};

const DoneCard = ({ todayLog, enrollment, isDetailed, navigation }) => {
    const { t } = useTranslation();
    const result = t('training.log.result', { minutes: todayLog.durationMin, rpe: todayLog.rpe });
    const openLog = () => navigation.navigate('WorkoutLog', { logId: todayLog.id });

    return (
        <PlanCard
            isDetailed={isDetailed}
            icon="check-bold"
            color="positive"
            badge={{ icon: 'check', color: 'positive', text: t('training.dayStatus.done') }}
            title={todayLog.title}
            subtitle={joinDetails(t('training.dayStatus.done'), result)}
            text={enrollment ? `${result}\n${formatNextWorkout(t, enrollment)}` : result}
            onPress={openLog}
            actions={[{ variant: 'secondary', title: t('training.today.view'), onPress: openLog }]}
        />
    );
};

const RestCard = ({ enrollment, isDetailed, navigation }) => {
    const { t } = useTranslation();
    const { mutate } = useTrainingMutation(rescheduleWorkout);

    return (
        <PlanCard
            isDetailed={isDetailed}
            icon="sofa-single-outline"
            color="sleep"
            title={t('training.today.restDay')}
            subtitle={formatNextWorkout(t, enrollment)}
            onPress={() => navigation.navigate('Train')}
            actions={[
                {
                    variant: 'secondary',
                    title: t('training.today.trainToday'),
                    onPress: () => mutate({ enrollmentId: enrollment.id, dayCount: 0 }),
                },
            ]}
        />
    );
};

const NoProgrammeCard = ({ pausedEnrollments: [pausedEnrollment], isDetailed, navigation }) => {
    const { t } = useTranslation();
    const textKey = `training.today.${pausedEnrollment ? 'paused' : 'noProgramme'}`;

    return isDetailed ? null : (
        <PlanCard
            icon="dumbbell"
            title={t(`${textKey}.title`, { title: pausedEnrollment?.programme.title })}
            subtitle={t(`${textKey}.text`)}
            onPress={() => navigation.navigate('Train')}
        />
    );
};

const CARDS_BY_STATUS = {
    inProgress: InProgressCard,
    lowRecovery: DueWorkoutCard,
    planned: DueWorkoutCard,
    done: DoneCard,
    rest: RestCard,
    noProgramme: NoProgrammeCard,
};

/** `isDetailed` selects the Train tab's larger card. */
const TodayWorkoutCard = ({ isDetailed = false }) => {
    const navigation = useNavigation();
    const today = useToday();
    const overviewQuery = useTrainingOverview();
    const { data: recovery, isPending: isRecoveryPending } = useRecovery(today);

    if (overviewQuery.isLoadingError) {
        return <ErrorState query={overviewQuery} />;
    }
    if (overviewQuery.isPending || isRecoveryPending) {
        return null;
    }
    const status = getTodayStatus(overviewQuery.data, recovery, today);
    const StatusCard = CARDS_BY_STATUS[status];
    return (
        <StatusCard
            {...overviewQuery.data}
            status={status}
            recovery={recovery}
            isDetailed={isDetailed}
            navigation={navigation}
        />
    );
};

export default TodayWorkoutCard;
