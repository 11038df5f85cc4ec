import { getUtcOffsetAt, listHourTicks } from '../../src/domain/timeline';
import { SHORT_TREND_DAYS } from '../../src/domain/trends';
import { i18n } from '../../src/i18n';
import { formatDate, formatTime } from '../../src/utils/format';

export const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

export const formatTimelineTime = (timeline, timestamp) =>
    formatTime(timestamp, getUtcOffsetAt(timeline, timestamp));

export const formatTimelineRange = (timeline, { start, end }) =>
    `${formatTimelineTime(timeline, start)}–${formatTimelineTime(timeline, end)}`;

export const createTimeAxis = (timeline) => ({
    domain: [timeline.start, timeline.end],
    ticks: listHourTicks(timeline).map((value) => {
        const label = formatTimelineTime(timeline, value);
        const isEndOfDay = value === timeline.end && label === formatHour(0);
        return { value, label: isEndOfDay ? formatHour(24) : label };
    }),
});

/** Every weekday of a short period, or the last date of each full week of a long one. */
const listDayLabels = (days) =>
    days.map(({ date }, index) => {
        if (days.length <= SHORT_TREND_DAYS) {
            return formatDate(date, 'ddd');
        }
        const endsFullWeek = index >= 6 && (days.length - 1 - index) % 7 === 0;
        return endsFullWeek ? formatDate(date, 'D MMM') : null;
    });

/** Converts one `field` of daily summaries into the points of a line or bar chart. */
export const createDayPoints = (days, field) => {
    const labels = listDayLabels(days);
    return days.map((day, x) => ({ x, y: day[field] ?? null, date: day.date, label: labels[x] }));
};

/** The tooltip of a point: its value, or that it has none, and its `position` in time. */
export const formatReading = (value, formatValue, position) =>
    `${value === null ? i18n.t('tracking.noData') : formatValue(value)} · ${position}`;

/** The tooltip and tap props of a chart with one point per date. */
export const createDayChartProps = (formatValue, onSelectDate) => ({
    formatTooltip: ({ y, date }) => formatReading(y, formatValue, formatDate(date)),
    onSelect: ({ date }) => onSelectDate(date),
});
