import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../src/hooks/useClock';
import { useTheme, useThemedStyles } from '../src/theme';
import { addDays, getWeekStart, listDates } from '../src/utils/dates';
import { formatDate } from '../src/utils/format';
import AppText from './AppText';
import PeriodNavigator from './PeriodNavigator';
import Touchable from './Touchable';

const addMonths = (month, count) => moment.utc(month).add(count, 'months').format('YYYY-MM');

const CalendarDay = ({ date, today, isSelected, mark, onPress }) => {
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);
    const label = [formatDate(date, 'dddd D MMMM'), mark?.label].filter(Boolean).join(', ');

    return (
        <Touchable
            aria-label={label}
            aria-selected={isSelected}
            isDisabled={date > today}
            onPress={onPress}
            style={styles.cell}
        >
            <View
                style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
            >
                <AppText
                    variant="row"
                    color={isSelected ? 'onBrand' : 'textHigh'}
                    maxFontSizeMultiplier={1.3}
                >
                    {formatDate(date, 'D')}
                </AppText>
                <View
                    style={[
                        styles.dot,
                        mark && { backgroundColor: colors[isSelected ? 'onBrand' : mark.color] },
                    ]}
                />
            </View>
        </Touchable>
    );
};

/** `month` is 'YYYY-MM'. `marks` maps a date to the `color` and spoken `label` of its dot. */
const MonthCalendar = ({ month, onMonthChange, selectedDate, onSelect, marks = {} }) => {
    const styles = useThemedStyles(createStyles);
    const today = useToday();
    const nextMonth = addMonths(month, 1);
    const dates = listDates(getWeekStart(`${month}-01`), addDays(`${nextMonth}-01`, -1));

    return (
        <View style={styles.calendar}>
            <PeriodNavigator
                period="month"
                label={formatDate(month, 'MMMM YYYY')}
                onPrevious={() => onMonthChange(addMonths(month, -1))}
                onNext={`${nextMonth}-01` <= today ? () => onMonthChange(nextMonth) : undefined}
            />
            <View style={styles.grid}>
                {dates.slice(0, 7).map((date) => (
                    <View key={`weekday-${date}`} aria-hidden style={styles.cell}>
                        <AppText variant="label" color="textLow">
                            {formatDate(date, 'dd')}
                        </AppText>
                    </View>
                ))}
                {dates.map((date) =>
                    date.startsWith(month) ? (
                        <CalendarDay
                            key={date}
                            date={date}
                            today={today}
                            isSelected={date === selectedDate}
                            mark={marks[date]}
                            onPress={() => onSelect(date)}
                        />
                    ) : (
                        <View key={date} style={styles.cell} />
                    ),
                )}
            </View>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        calendar: { gap: 10 },
        grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
        cell: { width: '14.28%', minWidth: 0, alignItems: 'center', paddingVertical: 3 },
        day: {
            width: 40,
            height: 40,
            borderRadius: 20,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 1.5,
            borderColor: 'transparent',
        },
        today: { borderColor: colors.brand },
        selected: { backgroundColor: colors.brand },
        dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: 3 },
    });

export default MonthCalendar;
