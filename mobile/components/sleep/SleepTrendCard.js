import { useTranslation } from 'react-i18next';

import { SLEEP_TARGET_MINUTES } from '../../src/domain/recovery';
import { computeUsualRange } from '../../src/domain/trends';
import { useTrendPeriod } from '../../src/hooks/useTracking';
import { formatDuration, splitDuration } from '../../src/utils/format';
import { computeMean } from '../../src/utils/math';
import BarChart from '../charts/BarChart';
import { createSteppedAxis } from '../charts/chartLayout';
import { createDayChartProps, createDayPoints } from '../tracking/chartProps';
import EmptyChart from '../tracking/EmptyChart';
import TrendCard from '../tracking/TrendCard';
import UsualRangeLegend from '../tracking/UsualRangeLegend';

const TICK_STEP_MINUTES = 180;

const SleepTrendCard = ({ details, onSelectDate }) => {
    const { t } = useTranslation();
    const period = useTrendPeriod(details);
    const points = createDayPoints(period.days, 'sleepMinutes');
    const values = points.map(({ y }) => y);
    const average = computeMean(values);
    const usualRange = computeUsualRange(details, 'sleepMinutes');
    const cardProps = { period, label: t('tracking.sleep.average') };

    if (average === null) {
        return (
            <TrendCard {...cardProps}>
                <EmptyChart text={t('tracking.sleep.noNights')} />
            </TrendCard>
        );
    }

    return (
        <TrendCard {...cardProps} metric={{ parts: splitDuration(average) }}>
            <BarChart
                color="sleep"
                height={130}
                bars={points.map((point) => ({ ...point, isMuted: point.date !== details.date }))}
                band={usualRange}
                yAxis={createSteppedAxis(
                    [0, Math.max(SLEEP_TARGET_MINUTES + 60, usualRange?.max ?? 0, ...values)],
                    TICK_STEP_MINUTES,
                    (minutes) => `${minutes / 60}${t('common.units.hourSymbol')}`,
                )}
                summary={t('tracking.sleep.trendSummary', {
                    count: period.dayCount,
                    average: formatDuration(average),
                })}
                {...createDayChartProps(formatDuration, onSelectDate)}
            />
            {usualRange && (
                <UsualRangeLegend
                    color="sleep"
                    min={formatDuration(usualRange.min)}
                    max={formatDuration(usualRange.max)}
                />
            )}
        </TrendCard>
    );
};

export default SleepTrendCard;
