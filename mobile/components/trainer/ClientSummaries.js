import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES_BY_PRIORITY, TREND_WEEK_COUNT } from '../../src/domain/clientTrends';
import { findWeek } from '../../src/domain/weeklySummary';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useToday } from '../../src/hooks/useClock';
import { useCurrentWeekStart } from '../../src/hooks/useSummaries';
import { toLocalDate } from '../../src/utils/dates';
import { formatDate, formatTime, getFirstName } from '../../src/utils/format';
import AppText from '../AppText';
import WeekNavigator from '../coaching/WeekNavigator';
import SummaryCard from './SummaryCard';
import UnsharedCategoryCard from './UnsharedCategoryCard';

const SummaryFootnote = ({ updatedAt }) => {
    const { t } = useTranslation();
    const today = useToday();
    const utcOffset = useAppContext().adapters.clock.getUtcOffset();
    const date = toLocalDate(Date.parse(updatedAt), utcOffset);

    return (
        <AppText variant="caption" color="textMedium" align="center">
            {t(date === today ? 'trainer.client.updatedToday' : 'trainer.client.updatedOn', {
                date: formatDate(date),
                time: formatTime(Date.parse(updatedAt), utcOffset),
            })}
            {'\n'}
            {t('trainer.client.legend', { count: TREND_WEEK_COUNT })}
        </AppText>
    );
};

/** Opens on `initialWeekStart`, or else on the latest of `summaries`, which are newest first. */
const ClientSummaries = ({ connection, summaries, initialWeekStart }) => {
    const currentWeekStart = useCurrentWeekStart();
    const [selectedWeekStart, setSelectedWeekStart] = useState(initialWeekStart);
    const weekStart = selectedWeekStart ?? summaries[0]?.weekStart ?? currentWeekStart;
    // A client further east can be a week ahead of the trainer.
    const weekStarts = [currentWeekStart, ...summaries.map((summary) => summary.weekStart)].sort();
    const updatedAt = findWeek(summaries, weekStart)?.updatedAt;
    const isShared = (category) => connection.sharing[category];

    return (
        <>
            {CATEGORIES_BY_PRIORITY.some(isShared) && (
                <WeekNavigator
                    weekStart={weekStart}
                    firstWeekStart={weekStarts[0]}
                    lastWeekStart={weekStarts.at(-1)}
                    onChange={setSelectedWeekStart}
                />
            )}
            {CATEGORIES_BY_PRIORITY.filter(isShared).map((category) => (
                <SummaryCard
                    key={category}
                    category={category}
                    summaries={summaries}
                    weekStart={weekStart}
                />
            ))}
            {CATEGORIES_BY_PRIORITY.filter((category) => !isShared(category)).map((category) => (
                <UnsharedCategoryCard
                    key={category}
                    category={category}
                    clientName={getFirstName(connection.otherParty.displayName)}
                />
            ))}
            {updatedAt && <SummaryFootnote updatedAt={updatedAt} />}
        </>
    );
};

export default ClientSummaries;
