import { useTranslation } from 'react-i18next';

import MemberHeader from '../../components/MemberHeader';
import BedtimeCard from '../../components/sleep/BedtimeCard';
import NapList from '../../components/sleep/NapList';
import NightCard from '../../components/sleep/NightCard';
import SleepTrendCard from '../../components/sleep/SleepTrendCard';
import DayScreen from '../../components/tracking/DayScreen';
import HeartRateCard from '../../components/tracking/HeartRateCard';
import NoRingDataState from '../../components/tracking/NoRingDataState';
import { useSleepDay } from '../../src/hooks/useTracking';
import { addDays, toLocalDate } from '../../src/utils/dates';
import { formatDate, formatDateRange, formatDuration } from '../../src/utils/format';

const getSleepMark = ({ sleepMinutes }) =>
    sleepMinutes && { color: 'sleep', label: formatDuration(sleepMinutes) };

const formatNightLabel = (t, { date, today, night }) => {
    if (night?.isDaySleep) {
        const startDate = toLocalDate(night.start, night.utcOffset);
        return `${t('tracking.sleep.daySleep')} · ${formatDate(startDate)}`;
    }
    const eveningDate = addDays(date, -1);
    const name =
        date === today
            ? t('tracking.sleep.lastNight')
            : t('tracking.sleep.weekdayNight', { weekday: formatDate(eveningDate, 'ddd') });
    return `${name} · ${formatDateRange(eveningDate, date)}`;
};

const getNoNightTextKey = ({ date, today, naps, latestSleepDate }) => {
    if (naps.length > 0) {
        return 'napsOnly';
    }
    return latestSleepDate === null || date === today ? 'empty' : 'noNight';
};

const NoNightState = ({ details, onSelectDate }) => {
    const { t } = useTranslation();
    const { date, latestSleepDate } = details;
    const textKey = getNoNightTextKey(details);
    const latestAction = {
        title: t('tracking.sleep.showLatest'),
        onPress: () => onSelectDate(latestSleepDate),
    };

    return (
        <NoRingDataState
            icon="weather-night"
            color="sleep"
            title={t(`tracking.sleep.${textKey}.title`)}
            text={t(`tracking.sleep.${textKey}.text`)}
            action={latestSleepDate && latestSleepDate < date ? latestAction : undefined}
        />
    );
};

const SleepContent = (props) => {
    const { t } = useTranslation();
    const { night, naps, summary, latestSleepDate } = props.details;
    const { restingHr } = summary;

    return (
        <>
            {night ? <NightCard night={night} summary={summary} /> : <NoNightState {...props} />}
            {naps.length > 0 && <NapList naps={naps} />}
            {latestSleepDate !== null && <SleepTrendCard {...props} />}
            {night && (
                <HeartRateCard
                    label={t('tracking.overnight.title')}
                    series={night.heartSeries}
                    timeline={night.timeline}
                    emptyText={t('tracking.overnight.empty')}
                    footnote={restingHr && t('tracking.overnight.resting', { restingHr })}
                />
            )}
            {latestSleepDate !== null && <BedtimeCard {...props} />}
        </>
    );
};

const SleepScreen = () => {
    const { t } = useTranslation();
    const day = useSleepDay();

    return (
        <DayScreen
            header={<MemberHeader title={t('common.tabs.Sleep')} />}
            day={day}
            period="night"
            label={formatNightLabel(t, day.details ?? day)}
            getMark={getSleepMark}
        >
            {day.details && <SleepContent details={day.details} onSelectDate={day.selectDate} />}
        </DayScreen>
    );
};

export default SleepScreen;
