import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fromKilograms } from '../../src/domain/units';
import { useUnits } from '../../src/hooks/useSettings';
import { useWeightTrend } from '../../src/hooks/useWeight';
import { fromDayNumber, toDayNumber } from '../../src/utils/dates';
import { formatDate, formatWeight } from '../../src/utils/format';
import { formatTrendWeight, splitTrendWeight } from '../../src/utils/weightText';
import LineChart from '../charts/LineChart';
import ErrorState from '../ErrorState';
import SegmentedControl from '../SegmentedControl';
import EmptyChart from '../tracking/EmptyChart';
import MetricCard from '../tracking/MetricCard';
import WeightChangeBadge from './WeightChangeBadge';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

const WeightChart = ({ entries, units }) => {
    const { t } = useTranslation();
    const listPoints = (field) =>
        entries.map((entry) => ({
            ...entry,
            x: toDayNumber(entry.date),
            y: fromKilograms(entry[field], units),
        }));
    const describeEntry = ({ date, weightKg, trendKg }) => ({
        date: formatDate(date, 'D MMM'),
        weight: formatWeight(weightKg, units),
        trend: formatTrendWeight(trendKg, units),
    });

    return (
        <LineChart
            points={listPoints('trendKg')}
            rawPoints={listPoints('weightKg')}
            color="info"
            height={180}
            formatX={(dayNumber) => formatDate(fromDayNumber(dayNumber), 'D MMM')}
            formatTooltip={(entry) => t('review.weight.tooltip', describeEntry(entry))}
            summary={t('review.weight.chart', {
                first: describeEntry(entries[0]),
                last: describeEntry(entries.at(-1)),
            })}
        />
    );
};

const WeightTrendCard = () => {
    const { t } = useTranslation();
    const units = useUnits();
    const [dayCount, setDayCount] = useState(PERIOD_DAY_COUNTS.quarter);
    const query = useWeightTrend(dayCount);
    const entries = query.data;
    if (!entries) {
        return query.isError && <ErrorState query={query} />;
    }
    const lastEntry = entries.at(-1);
    const hasTrend = entries.length > 1;

    return (
        <MetricCard
            label={t('review.weight.trend')}
            metric={{
                variant: 'display',
                parts: lastEntry && [splitTrendWeight(lastEntry.trendKg, units)],
            }}
            trailing={
                hasTrend && <WeightChangeBadge changeKg={lastEntry.trendKg - entries[0].trendKg} />
            }
            footnote={hasTrend && t('review.weight.legend')}
        >
            {hasTrend ? (
                <WeightChart entries={entries} units={units} />
            ) : (
                <EmptyChart text={t('review.weight.noTrend')} />
            )}
            <SegmentedControl
                label={t('review.weight.period')}
                options={Object.entries(PERIOD_DAY_COUNTS).map(([name, value]) => ({
                    value,
                    label: t(`review.weight.periods.${name}`),
                }))}
                value={dayCount}
                onChange={setDayCount}
            />
        </MetricCard>
    );
};

export default WeightTrendCard;
