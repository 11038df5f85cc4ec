import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useToday } from '../../src/hooks/useClock';
import { addDays } from '../../src/utils/dates';
import { formatDate } from '../../src/utils/format';
import { formatMessageDate } from '../../src/utils/messageText';
import MonthCalendar from '../MonthCalendar';
import PeriodNavigator from '../PeriodNavigator';

/** Steps through the dates up to today. Its label opens a calendar inline. */
const EntryDatePicker = ({ date, onChange }) => {
    const today = useToday();
    const [month, setMonth] = useState(null);

    const openCalendar = () => {
        Keyboard.dismiss();
        setMonth(formatDate(date, 'YYYY-MM'));
    };
    const selectDate = (newDate) => {
        onChange(newDate);
        setMonth(null);
    };

    return month ? (
        <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            selectedDate={date}
            onSelect={selectDate}
        />
    ) : (
        <PeriodNavigator
            period="day"
            label={formatMessageDate(date, today)}
            onPrevious={() => onChange(addDays(date, -1))}
            onNext={date < today ? () => onChange(addDays(date, 1)) : undefined}
            onLabelPress={openCalendar}
        />
    );
};

export default EntryDatePicker;
