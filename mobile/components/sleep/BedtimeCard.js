import { useTranslation } from 'react-i18next';

import { MIN_REGULARITY_NIGHTS, assessBedtimeRegularity } from '../../src/domain/sleepDetail';
import { getTickStepHours } from '../../src/domain/timeline';
import { useTrendPeriod } from '../../src/hooks/useTracking';
import { MINUTE_MS } from '../../src/utils/dates';
import { formatDate, formatDuration, formatTime } from '../../src/utils/format';
import AppText from '../AppText';
import BarChart from '../charts/BarChart';
import { createSteppedAxis } from '../charts/chartLayout';
import { createDayPoints, formatReading } from '../tracking/chartProps';
import EmptyChart from '../tracking/EmptyChart';
import TrendCard from '../tracking/TrendCard';

const RATING_COLORS = { regular: 'positive', fair: 'warning', irregular: 'danger' };

const formatMinute = (minute) => formatTime(Math.round(minute) * MINUTE_MS, 0);

/** Time runs downwards, from the earliest bedtime to the latest wake time. */
const createClockAxis = (nights) => {
    const firstHour = Math.floor(Math.min(...nights.map((night) => night.bedtimeMinute)) / 60);
    const lastHour = Math.ceil(Math.max(...nights.map((night) => night.wakeMinute)) / 60);
    const stepMinutes = getTickStepHours(lastHour - firstHour) * 60;
    return createSteppedAxis([lastHour * 60, firstHour * 60], stepMinutes, formatMinute);
};

const formatTooltip = ({ y, baseY, date }) =>
    formatReading(y, () => `${formatMinute(y)}–${formatMinute(baseY)}`, formatDate(date));

const BedtimeCard = ({ details, onSelectDate }) => {
    const { t } = useTranslation();
    const period = useTrendPeriod(details);
    const regularity = assessBedtimeRegularity(period.days);
    const cardProps = { period, label: t('tracking.bedtime.title') };

    if (!regularity) {
        const text = t('tracking.bedtime.tooFewNights', { count: MIN_REGULARITY_NIGHTS });
        return (
            <TrendCard {...cardProps}>
                <EmptyChart text={text} />
            </TrendCard>
        );
    }

    const { nights, rating } = regularity;
    const bedtime = formatMinute(regularity.bedtimeMinute);
    const wakeTime = formatMinute(regularity.wakeMinute);
    const deviation = formatDuration(regularity.deviationMinutes);
    const bars = createDayPoints(period.days, 'bedtimeMinute').map((point) => {
        const night = nights.find(({ date }) => date === point.date);
        const range = night && { y: night.bedtimeMinute, baseY: night.wakeMinute };
        return { ...point, ...range, isMuted: point.date !== details.date };
    });

    return (
        <TrendCard {...cardProps} metric={{ value: bedtime }}>
            <BarChart
                color="sleep"
                bars={bars}
                yAxis={createClockAxis(nights)}
                referenceLine={{ value: regularity.bedtimeMinute, label: bedtime }}
                summary={t('tracking.bedtime.summary', {
                    count: period.dayCount,
                    bedtime,
                    wakeTime,
                })}
                formatTooltip={formatTooltip}
                onSelect={({ date }) => onSelectDate(date)}
            />
            <AppText variant="detail" color="textMedium">
                <AppText variant="detailStrong" color={RATING_COLORS[rating]}>
                    {t(`tracking.bedtime.ratings.${rating}`)}
                </AppText>{' '}
                {t('tracking.bedtime.deviation', { deviation, wakeTime })}
            </AppText>
        </TrendCard>
    );
};

export default BedtimeCard;
