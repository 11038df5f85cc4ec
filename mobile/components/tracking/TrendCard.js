import { useTranslation } from 'react-i18next';

import { LONG_TREND_DAYS, SHORT_TREND_DAYS } from '../../src/domain/trends';
import SegmentedControl from '../SegmentedControl';
import MetricCard from './MetricCard';

/** A `MetricCard` with the switch of a `period` from `useTrendPeriod`. */
const TrendCard = ({ period, ...cardProps }) => {
    const { t } = useTranslation();
    const options = [SHORT_TREND_DAYS, LONG_TREND_DAYS].map((count) => ({
        value: count,
        label: t('tracking.trend.days', { count }),
    }));

    return (
        <MetricCard
            trailing={
                <SegmentedControl
                    label={t('tracking.trend.period', { name: cardProps.label })}
                    options={options}
                    value={period.dayCount}
                    onChange={period.setDayCount}
                />
            }
            {...cardProps}
        />
    );
};

export default TrendCard;
