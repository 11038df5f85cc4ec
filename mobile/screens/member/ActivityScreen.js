import { useTranslation } from 'react-i18next';

import ActivityStats from '../../components/activity/ActivityStats';
import StepGoalSheet from '../../components/activity/StepGoalSheet';
import StepsCard from '../../components/activity/StepsCard';
import { formatSteps } from '../../components/activity/stepText';
import StepTrendCard from '../../components/activity/StepTrendCard';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import DayScreen from '../../components/tracking/DayScreen';
import NoRingDataState from '../../components/tracking/NoRingDataState';
import { useStepGoal } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { useActivityDay } from '../../src/hooks/useTracking';
import { formatNumber } from '../../src/utils/format';

const DayActivity = ({ details, onEditGoal }) => {
    const { t } = useTranslation();
    const stepGoal = useStepGoal();
    const { date, today, summary, hours, idleStretch, wasWorn } = details;

    if (wasWorn) {
        return (
            <>
                <StepsCard steps={summary.steps ?? 0} hours={hours} onEditGoal={onEditGoal} />
                <ActivityStats summary={summary} idleStretch={idleStretch} />
            </>
        );
    }

    return (
        <>
            <NoRingDataState
                icon="shoe-print"
                color="activity"
                title={t(`tracking.activity.empty.${date === today ? 'today' : 'past'}`)}
                text={t('tracking.activity.empty.text')}
            />
            <RowGroup>
                <ListRow
                    icon="flag-outline"
                    title={t('tracking.stepGoal.title')}
                    value={formatNumber(stepGoal)}
                    onPress={onEditGoal}
                />
            </RowGroup>
        </>
    );
};

const ActivityScreen = () => {
    const { t } = useTranslation();
    const day = useActivityDay();
    const stepGoal = useStepGoal();
    const goalSheet = useSheet();

    const getStepMark = ({ steps }) =>
        steps === null
            ? null
            : { color: steps >= stepGoal ? 'activity' : 'textLow', label: formatSteps(steps) };

    return (
        <>
            <DayScreen
                header={<ScreenHeader title={t('tracking.activity.title')} />}
                day={day}
                getMark={getStepMark}
            >
                {day.details && (
                    <>
                        <DayActivity details={day.details} onEditGoal={goalSheet.open} />
                        <StepTrendCard details={day.details} onSelectDate={day.selectDate} />
                    </>
                )}
            </DayScreen>
            <StepGoalSheet {...goalSheet.props} />
        </>
    );
};

export default ActivityScreen;
