import { useTranslation } from 'react-i18next';

import { computeAverageSteps } from '../../src/domain/activity';
import { useStepGoal } from '../../src/hooks/useSettings';
import { useTrendPeriod } from '../../src/hooks/useTracking';
import { formatNumber } from '../../src/utils/format';
import BarChart from '../charts/BarChart';
import { createDayChartProps, createDayPoints } from '../tracking/chartProps';
import EmptyChart from '../tracking/EmptyChart';
import TrendCard from '../tracking/TrendCard';
import { formatStepTick, formatSteps } from './stepText';

const StepTrendCard = ({ details, onSelectDate }) => {
    const { t } = useTranslation();
    const stepGoal = useStepGoal();
    const period = useTrendPeriod(details);
    const points = createDayPoints(period.days, 'steps');
    const cardProps = { period, label: t('tracking.activity.average') };

    if (points.every(({ y }) => y === null)) {
        return (
            <TrendCard {...cardProps}>
                <EmptyChart text={t('tracking.activity.noDays')} />
            </TrendCard>
        );
    }

    const average = computeAverageSteps(period.days, details.today);
    const goalText = t('tracking.activity.goalDays', {
        reachedCount: points.filter(({ y }) => y >= stepGoal).length,
        dayCount: period.dayCount,
    });
    const includesToday = points.at(-1).date === details.today;

    return (
        <TrendCard
            {...cardProps}
            metric={{ value: average && formatNumber(average) }}
            footnote={
                includesToday ? `${goalText} ${t('tracking.activity.excludesToday')}` : goalText
            }
        >
            <BarChart
                color="activity"
                bars={points.map((point) => ({ ...point, isMuted: point.y < stepGoal }))}
                referenceLine={{ value: stepGoal, label: t('tracking.activity.goalLine') }}
                formatY={formatStepTick}
                summary={t('tracking.activity.trendSummary', { goalText })}
                {...createDayChartProps(formatSteps, onSelectDate)}
            />
        </TrendCard>
    );
};

export default StepTrendCard;
