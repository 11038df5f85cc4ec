import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { usePullToSync } from '../../src/hooks/useRing';
import { useSheet } from '../../src/hooks/useSheet';
import { addDays, countDaysBetween } from '../../src/utils/dates';
import { formatDate } from '../../src/utils/format';
import BottomSheet from '../BottomSheet';
import ErrorState from '../ErrorState';
import PeriodNavigator from '../PeriodNavigator';
import SyncBanner from '../ring/SyncBanner';
import Screen from '../Screen';
import SummaryCalendar from './SummaryCalendar';

const RELATIVE_DAY_KEYS = ['common.time.today', 'common.time.yesterday'];

const formatDayLabel = (t, date, today) => {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(date, today)];
    return relativeKey ? `${t(relativeKey)} · ${formatDate(date)}` : formatDate(date);
};

/**
 * The frame of a screen that shows one day of ring data. `day` comes from a hook in useTracking,
 * and `getMark(summary)` returns the calendar's mark of a date.
 */
const DayScreen = ({ header, day, period = 'day', label, getMark, children }) => {
    const { t } = useTranslation();
    const pullToSync = usePullToSync();
    const calendarSheet = useSheet();
    const scrollRef = useRef(null);
    const isMotionReduced = useReducedMotion();
    const { date, today, query, selectDate } = day;
    const year = formatDate(date, 'YYYY');
    const dayLabel = label ?? formatDayLabel(t, date, today);

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }, [date, isMotionReduced]);

    const handleCalendarSelect = (newDate) => {
        selectDate(newDate);
        calendarSheet.close();
    };

    return (
        <>
            <Screen header={header} scrollRef={scrollRef} {...pullToSync}>
                <SyncBanner />
                <PeriodNavigator
                    period={period}
                    label={today.startsWith(year) ? dayLabel : `${dayLabel} ${year}`}
                    onPrevious={() => selectDate(addDays(date, -1))}
                    onNext={date < today ? () => selectDate(addDays(date, 1)) : undefined}
                    onLabelPress={calendarSheet.open}
                />
                {query.isLoadingError ? <ErrorState query={query} /> : children}
            </Screen>
            <BottomSheet title={t(`tracking.calendar.${period}`)} {...calendarSheet.props}>
                <SummaryCalendar date={date} getMark={getMark} onSelect={handleCalendarSelect} />
            </BottomSheet>
        </>
    );
};

export default DayScreen;
