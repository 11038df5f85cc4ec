import { useState } from 'react';

import { useMonthSummaries } from '../../src/hooks/useTracking';
import { formatDate } from '../../src/utils/format';
import MonthCalendar from '../MonthCalendar';

const SummaryCalendar = ({ date, getMark, onSelect }) => {
    const [month, setMonth] = useState(formatDate(date, 'YYYY-MM'));
    const { data: summaries = [] } = useMonthSummaries(month);

    return (
        <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            selectedDate={date}
            onSelect={onSelect}
            marks={Object.fromEntries(summaries.map((summary) => [summary.date, getMark(summary)]))}
        />
    );
};

export default SummaryCalendar;
