import { useTranslation } from 'react-i18next';

import LineChart from '../charts/LineChart';
import { createTimeAxis, formatReading, formatTimelineTime } from './chartProps';
import EmptyChart from './EmptyChart';
import MetricCard from './MetricCard';

/** Charts a heart `series` on its `timeline`, or shows `emptyText` when `series` is null. */
const HeartRateCard = ({ series, timeline, emptyText, ...cardProps }) => {
    const { t } = useTranslation();

    if (!series) {
        return (
            <MetricCard {...cardProps}>
                <EmptyChart text={emptyText} />
            </MetricCard>
        );
    }

    const { points, minBpm, maxBpm } = series;
    const unit = t('common.units.bpm');
    const formatBpm = (bpm) => `${bpm} ${unit}`;

    return (
        <MetricCard
            metric={{ value: minBpm === maxBpm ? minBpm : `${minBpm}–${maxBpm}`, unit }}
            {...cardProps}
        >
            <LineChart
                color="heart"
                points={points}
                xAxis={createTimeAxis(timeline)}
                summary={t('tracking.heartRate.summary', { name: cardProps.label, minBpm, maxBpm })}
                formatTooltip={({ x, y }) =>
                    formatReading(y, formatBpm, formatTimelineTime(timeline, x))
                }
            />
        </MetricCard>
    );
};

export default HeartRateCard;
