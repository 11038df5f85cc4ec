import { addWeeks } from '../../src/domain/weeklySummary';
import { useCurrentWeekStart } from '../../src/hooks/useSummaries';
import { formatWeekLabel } from '../../src/utils/coachingText';
import PeriodNavigator from '../PeriodNavigator';

const WeekNavigator = ({ weekStart, firstWeekStart, lastWeekStart, onChange }) => {
    const currentWeekStart = useCurrentWeekStart();

    return (
        <PeriodNavigator
            period="week"
            label={formatWeekLabel(weekStart, currentWeekStart)}
            onPrevious={
                weekStart > firstWeekStart ? () => onChange(addWeeks(weekStart, -1)) : undefined
            }
            onNext={weekStart < lastWeekStart ? () => onChange(addWeeks(weekStart, 1)) : undefined}
        />
    );
};

export default WeekNavigator;
