import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import MonthCalendar from '../../components/MonthCalendar';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import StatRow from '../../components/StatRow';
import { useToday } from '../../src/hooks/useClock';
import { useMonthLogs } from '../../src/hooks/useTraining';
import { formatDate, formatNumber, splitDuration } from '../../src/utils/format';
import { computeMean, computeSum } from '../../src/utils/math';
import { joinDetails } from '../../src/utils/trainingText';

const MonthStats = ({ logs }) => {
    const { t } = useTranslation();
    const totalMinutes = computeSum(logs.map(({ durationMin }) => durationMin));
    const averageRpe = computeMean(logs.map(({ rpe }) => rpe));

    return (
        <StatRow
            stats={[
                { label: t('training.stats.workouts'), value: logs.length },
                { label: t('training.stats.time'), parts: splitDuration(totalMinutes) },
                { label: t('training.stats.averageRpe'), value: formatNumber(averageRpe, 1) },
            ]}
        />
    );
};

const WorkoutHistoryScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const [{ month, date }, setSelection] = useState({ month: today.slice(0, 7) });
    const query = useMonthLogs(month);
    const monthLogs = query.data ?? [];
    const logs = monthLogs.filter((log) => !date || log.date === date).reverse();
    const marks = Object.fromEntries(
        monthLogs.map((log) => [log.date, { color: 'positive', label: log.title }]),
    );
    const newLogDate = date ?? today;

    const header = (
        <ScreenHeader
            title={t('training.history.title')}
            trailing={
                <IconButton
                    icon="chart-line"
                    label={t('training.history.charts')}
                    onPress={() => navigation.navigate('Exercises', { initialTab: 'history' })}
                />
            }
        />
    );

    return (
        <Screen header={header}>
            <Card style={styles.calendar}>
                <MonthCalendar
                    month={month}
                    onMonthChange={(newMonth) => setSelection({ month: newMonth })}
                    selectedDate={date}
                    onSelect={(newDate) => setSelection({ month, date: newDate })}
                    marks={marks}
                />
                {monthLogs.length > 0 && <MonthStats logs={monthLogs} />}
            </Card>
            <SectionHeader
                title={date ? formatDate(date) : formatDate(month, 'MMMM')}
                action={
                    date && {
                        title: t('training.history.wholeMonth'),
                        onPress: () => setSelection({ month }),
                    }
                }
            />
            {query.isLoadingError && <ErrorState query={query} />}
            {query.data && (
                <RowGroup>
                    {logs.length === 0 && (
                        <ListRow
                            leading={<IconTile icon="calendar-blank-outline" color="textLow" />}
                            title={t('training.history.empty.title')}
                            subtitle={t('training.history.empty.text')}
                        />
                    )}
                    {logs.map((log) => (
                        <ListRow
                            key={log.id}
                            leading={
                                <IconTile
                                    icon={log.isLighter ? 'feather' : 'dumbbell'}
                                    color={log.isLighter ? 'info' : 'brand'}
                                />
                            }
                            title={log.title}
                            subtitle={joinDetails(
                                formatDate(log.date),
                                t('training.log.result', {
                                    minutes: log.durationMin,
                                    rpe: log.rpe,
                                }),
                            )}
                            onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
                        />
                    ))}
                </RowGroup>
            )}
            <Button
                variant="secondary"
                isSmall
                icon="plus"
                title={t('training.history.add', { date: formatDate(newLogDate, 'D MMM') })}
                onPress={() => navigation.navigate('WorkoutLogEdit', { date: newLogDate })}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    calendar: { gap: 10 },
});

export default WorkoutHistoryScreen;
