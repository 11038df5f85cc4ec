import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayStatus } from '../../src/domain/training/enrollment';
import {
    estimateMinutes,
    getDayNumber,
    getWeekNumber,
    isLighterWeek,
    listWeekDays,
} from '../../src/domain/training/programme';
import { formatTargetWithRest, joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import CardLabel from '../CardLabel';
import PeriodNavigator from '../PeriodNavigator';
import RowGroup from '../RowGroup';
import ExerciseRow from './ExerciseRow';

const STATUS_COLORS = { done: 'positive', skipped: 'warning', next: 'brand' };

const ProgrammeDay = ({ day, status, onExercisePress }) => {
    const { t } = useTranslation();

    return (
        <RowGroup>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <CardLabel>
                        {joinDetails(
                            t('training.day', { number: getDayNumber(day.dayIndex) }),
                            t('training.minutes', { value: estimateMinutes(day) }),
                        )}
                    </CardLabel>
                    <AppText role="heading" variant="section">
                        {day.title}
                    </AppText>
                </View>
                {STATUS_COLORS[status] && (
                    <Badge color={STATUS_COLORS[status]} text={t(`training.dayStatus.${status}`)} />
                )}
            </View>
            {day.exercises.map((target, index) => (
                <ExerciseRow
                    key={index}
                    exercise={target}
                    subtitle={formatTargetWithRest(target)}
                    onPress={onExercisePress && (() => onExercisePress(target))}
                />
            ))}
        </RowGroup>
    );
};

/** Pages through the weeks of any programme. `enrollment` and `onExercisePress` are optional. */
const ProgrammeWeeks = ({ programme, enrollment, onExercisePress }) => {
    const { t } = useTranslation();
    const [number, setNumber] = useState(getWeekNumber(enrollment?.currentDay ?? 0));
    const days = listWeekDays(programme, number);

    return (
        <>
            <PeriodNavigator
                period="week"
                label={t('training.weekOf', { number, total: programme.weeks })}
                onPrevious={number > 1 ? () => setNumber(number - 1) : undefined}
                onNext={number < programme.weeks ? () => setNumber(number + 1) : undefined}
            />
            {isLighterWeek(programme, number) && (
                <Banner
                    icon="feather"
                    color="info"
                    title={t('training.programme.lighterWeek.title')}
                    text={t('training.programme.lighterWeek.text')}
                />
            )}
            {days.length === 0 && (
                <Banner
                    icon="sofa-single-outline"
                    color="info"
                    text={t('training.programme.emptyWeek')}
                />
            )}
            {days.map((day) => (
                <ProgrammeDay
                    key={day.dayIndex}
                    day={day}
                    status={enrollment && getDayStatus(enrollment, day.dayIndex)}
                    onExercisePress={onExercisePress}
                />
            ))}
        </>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 13 },
    titles: { flex: 1, gap: 2 },
});

export default ProgrammeWeeks;
