import { useTranslation } from 'react-i18next';

import { findBestSet, getLeadingField, listLogSets } from '../../src/domain/training/records';
import { fromKilograms } from '../../src/domain/units';
import { useUnits } from '../../src/hooks/useSettings';
import { useExerciseHistory } from '../../src/hooks/useTraining';
import { fromDayNumber, toDayNumber } from '../../src/utils/dates';
import { formatDate, formatNumber } from '../../src/utils/format';
import {
    formatClock,
    formatSet,
    formatWeightUnit,
    joinDetails,
} from '../../src/utils/trainingText';
import AppText from '../AppText';
import Banner from '../Banner';
import CardLabel from '../CardLabel';
import LineChart from '../charts/LineChart';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const LISTED_LOG_COUNT = 8;
const NO_BREAK_SPACE = '\u00a0';

/** One point per date, oldest first, for that date's best set. */
const listPoints = (logs, field, units) =>
    [...new Set(logs.map(({ date }) => date))]
        .sort()
        .map((date) => ({
            date,
            set: findBestSet(logs.filter((log) => log.date === date).flatMap(listLogSets)),
        }))
        .filter(({ set }) => set[field])
        .map(({ date, set }) => ({
            x: toDayNumber(date),
            y: field === 'weightKg' ? fromKilograms(set.weightKg, units) : set[field],
            text: joinDetails(formatDate(date), formatSet(set, units)),
        }));

const ExerciseHistory = ({ exerciseId }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const query = useExerciseHistory(exerciseId);

    if (!query.data) {
        return query.isError ? <ErrorState query={query} /> : null;
    }
    const { logs, bestSet } = query.data;
    if (!bestSet) {
        return (
            <EmptyState
                icon="chart-line"
                title={t('training.exercise.empty.title')}
                text={t('training.exercise.empty.text')}
            />
        );
    }

    const field = getLeadingField(bestSet);
    const points = listPoints(logs, field, units);
    const title = t(`training.exercise.chart.${field}`, { unit: formatWeightUnit(units) });
    return (
        <>
            <Banner
                icon="trophy-outline"
                title={t('training.exercise.best')}
                text={formatSet(bestSet, units)}
            />
            <CardLabel icon="chart-line">{title}</CardLabel>
            {points.length > 1 ? (
                <LineChart
                    points={points}
                    formatX={(dayNumber) => formatDate(fromDayNumber(dayNumber), 'D MMM')}
                    formatY={field === 'seconds' ? formatClock : (value) => formatNumber(value, 1)}
                    formatTooltip={({ text }) => text}
                    summary={t('training.exercise.chart.summary', {
                        title,
                        first: points[0].text,
                        last: points.at(-1).text,
                    })}
                />
            ) : (
                <AppText variant="detail" color="textMedium">
                    {t('training.exercise.chart.pending')}
                </AppText>
            )}
            <RowGroup isPlain>
                {logs.slice(0, LISTED_LOG_COUNT).map((log) => (
                    <ListRow
                        key={log.id}
                        title={joinDetails(
                            formatDate(log.date),
                            log.isLighter && t('training.lighter'),
                        )}
                        subtitle={listLogSets(log)
                            .map((set) => formatSet(set, units).replaceAll(' ', NO_BREAK_SPACE))
                            .join(', ')}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default ExerciseHistory;
