import { useTranslation } from 'react-i18next';

import { compareWithUsualRange, computeUsualRange } from '../../src/domain/trends';
import { useTrendPeriod } from '../../src/hooks/useTracking';
import { formatNumber } from '../../src/utils/format';
import { computeMean } from '../../src/utils/math';
import Badge from '../Badge';
import { createIndexAxis } from '../charts/chartLayout';
import LineChart from '../charts/LineChart';
import { createDayChartProps, createDayPoints } from '../tracking/chartProps';
import EmptyChart from '../tracking/EmptyChart';
import TrendCard from '../tracking/TrendCard';
import UsualRangeLegend from '../tracking/UsualRangeLegend';

const COMPARISON_ICONS = { below: 'arrow-down', within: 'check', above: 'arrow-up' };

const ComparisonBadge = ({ comparison, isHigherBetter }) => {
    const { t } = useTranslation();
    const isWorse = comparison === (isHigherBetter ? 'below' : 'above');

    return (
        <Badge
            icon={COMPARISON_ICONS[comparison]}
            color={isWorse ? 'warning' : 'positive'}
            text={t(`tracking.trend.${comparison}`)}
        />
    );
};

/** `metric` is an item of HEART_METRICS. */
const HeartTrendCard = ({ metric, details, onSelectDate }) => {
    const { t } = useTranslation();
    const period = useTrendPeriod(details);
    const { name, field, color, isHigherBetter } = metric;
    const points = createDayPoints(period.days, field);
    const average = computeMean(points.map(({ y }) => y));
    const cardProps = { period, label: t(`tracking.${name}.label`) };

    if (average === null) {
        return (
            <TrendCard {...cardProps}>
                <EmptyChart text={t(`tracking.${name}.empty`)} />
            </TrendCard>
        );
    }

    const value = details.summary[field];
    const usualRange = computeUsualRange(details, field);
    const unit = t(metric.unitKey);
    const formatValue = (number) => `${formatNumber(number)} ${unit}`;

    return (
        <TrendCard {...cardProps} metric={{ value: value && formatNumber(value), unit }}>
            <LineChart
                color={color}
                height={130}
                points={points}
                xAxis={createIndexAxis(points.map(({ label }) => label))}
                band={usualRange}
                summary={t('tracking.trend.summary', {
                    name: t(`tracking.${name}.title`),
                    count: period.dayCount,
                    average: formatValue(average),
                })}
                {...createDayChartProps(formatValue, onSelectDate)}
            />
            {usualRange && (
                <UsualRangeLegend
                    color={color}
                    min={formatNumber(usualRange.min)}
                    max={formatValue(usualRange.max)}
                >
                    {value !== null && (
                        <ComparisonBadge
                            comparison={compareWithUsualRange(value, usualRange)}
                            isHigherBetter={isHigherBetter}
                        />
                    )}
                </UsualRangeLegend>
            )}
        </TrendCard>
    );
};

export default HeartTrendCard;
