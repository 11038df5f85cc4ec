import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addWeeks, getWeekEnd } from '../../src/domain/weeklySummary';
import { useThemedStyles } from '../../src/theme';
import { getTint } from '../../src/theme/colors';
import { getWeekStart, listDates } from '../../src/utils/dates';
import { formatDate, formatDateRange } from '../../src/utils/format';
import AppText from '../AppText';
import Icon from '../Icon';
import PeriodNavigator from '../PeriodNavigator';
import Touchable from '../Touchable';

const DayButton = ({ date, isSelected, isToday, isTrainingDay, onPress }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const spokenDate = formatDate(date, 'dddd D MMMM');
    const getColor = (color) => (isSelected ? 'onBrand' : color);

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={
                isTrainingDay ? t('meals.week.trainingDay', { date: spokenDate }) : spokenDate
            }
            onPress={onPress}
            style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
        >
            <AppText variant="caption" color={getColor('textMedium')} maxFontSizeMultiplier={1.3}>
                {formatDate(date, 'ddd')}
            </AppText>
            <AppText variant="button" color={getColor('textHigh')} maxFontSizeMultiplier={1.3}>
                {formatDate(date, 'D')}
            </AppText>
            <View style={styles.marker}>
                {isTrainingDay && <Icon name="dumbbell" size={12} color={getColor('brand')} />}
            </View>
        </Touchable>
    );
};

/** Selects a date, from the first week with data to next week. */
const WeekStrip = ({ date, today, trainingDates, hasEarlierData, onChange }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const weekStart = getWeekStart(date);
    const weekEnd = getWeekEnd(weekStart);
    const isNextWeek = weekStart > today;
    const label =
        weekEnd < today
            ? formatDateRange(weekStart, weekEnd)
            : t(isNextWeek ? 'meals.week.next' : 'meals.week.current');

    const shiftWeek = (weekCount) => {
        const newWeekStart = addWeeks(weekStart, weekCount);
        onChange(newWeekStart === getWeekStart(today) ? today : newWeekStart);
    };

    return (
        <View style={styles.strip}>
            <PeriodNavigator
                period="week"
                label={label}
                onPrevious={isNextWeek || hasEarlierData ? () => shiftWeek(-1) : undefined}
                onNext={isNextWeek ? undefined : () => shiftWeek(1)}
            />
            <View role="radiogroup" aria-label={label} style={styles.days}>
                {listDates(weekStart, weekEnd).map((dayDate) => (
                    <DayButton
                        key={dayDate}
                        date={dayDate}
                        isSelected={dayDate === date}
                        isToday={dayDate === today}
                        isTrainingDay={trainingDates.includes(dayDate)}
                        onPress={() => onChange(dayDate)}
                    />
                ))}
            </View>
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        strip: { gap: 4 },
        days: { flexDirection: 'row', gap: 2 },
        day: {
            flex: 1,
            minWidth: 0,
            alignItems: 'center',
            paddingTop: 9,
            paddingBottom: 3,
            borderRadius: sizes.controlRadius,
        },
        today: { backgroundColor: getTint(colors.brand) },
        selected: { backgroundColor: colors.brand },
        marker: { minHeight: 12 },
    });

export default WeekStrip;
