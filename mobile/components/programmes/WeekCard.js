import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listWeekDayIndexes } from '../../src/domain/programmes/programmeEdits';
import { findDay, isLighterWeek, listWeekDays } from '../../src/domain/training/programme';
import { sizes } from '../../src/theme/tokens';
import { formatLocatedViolation } from '../../src/utils/programmeText';
import { joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import FieldError from '../FieldError';
import IconButton from '../IconButton';
import DayCell from './DayCell';

/** One row of the builder's grid. `violations` are those of the whole draft. */
const WeekCard = ({ draft, number, violations, onDayPress, onOptionsPress }) => {
    const { t } = useTranslation();
    const days = listWeekDays(draft, number);
    const isLighter = isLighterWeek(draft, number);
    const dayIndexes = listWeekDayIndexes(number);
    const weekViolations = violations.filter(({ dayIndex }) => dayIndexes.includes(dayIndex));

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <View style={styles.heading}>
                        <AppText role="heading" variant="row">
                            {t('training.week', { number })}
                        </AppText>
                        {isLighter && (
                            <Badge icon="feather" color="info" text={t('training.lighter')} />
                        )}
                    </View>
                    <AppText variant="detail" color="textMedium" numberOfLines={2}>
                        {joinDetails(...days.map(({ title }) => title.trim())) ||
                            t('programmeBuilder.workouts', { count: days.length })}
                    </AppText>
                </View>
                {(days.length > 0 || isLighter) && (
                    <IconButton
                        icon="dots-horizontal"
                        color="textMedium"
                        label={t('programmeBuilder.week.options', { number })}
                        onPress={onOptionsPress}
                    />
                )}
            </View>
            <View style={styles.days}>
                {dayIndexes.map((dayIndex) => (
                    <DayCell
                        key={dayIndex}
                        dayIndex={dayIndex}
                        day={findDay(draft, dayIndex)}
                        isInvalid={weekViolations.some(
                            (violation) => violation.dayIndex === dayIndex,
                        )}
                        onPress={onDayPress}
                    />
                ))}
            </View>
            <FieldError message={formatLocatedViolation(weekViolations[0])} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 8, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 12 },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
    titles: { flex: 1, paddingLeft: 4 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    days: { flexDirection: 'row' },
});

export default WeekCard;
