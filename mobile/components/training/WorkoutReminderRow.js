import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '../../src/hooks/useService';
import { useSetting } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { saveSettings } from '../../src/services/settings';
import { DEFAULT_REMINDER_MINUTE } from '../../src/services/training/reminders';
import { MINUTE_MS } from '../../src/utils/dates';
import { formatTime } from '../../src/utils/format';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ChipSelector from '../ChipSelector';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const createOptions = (count, step) =>
    Array.from({ length: count }, (_, index) => ({
        value: index * step,
        label: String(index * step).padStart(2, '0'),
    }));

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(4, 15);

const WorkoutReminderRow = () => {
    const { t } = useTranslation();
    const sheet = useSheet();
    const { mutate } = useServiceMutation(saveSettings);
    const minuteOfDay = useSetting('workoutReminderMinute', DEFAULT_REMINDER_MINUTE);
    const [hour, minute] = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
    const time = formatTime(minuteOfDay * MINUTE_MS, 0);
    const saveTime = (newHour, newMinute) =>
        mutate({ workoutReminderMinute: newHour * 60 + newMinute });

    return (
        <>
            <ListRow
                leading={<IconTile icon="clock-outline" color="activity" size={40} />}
                title={t('training.reminder.title')}
                value={time}
                onPress={sheet.open}
            />
            <BottomSheet
                title={t('training.reminder.title')}
                text={t('training.reminder.text', { time })}
                footer={<Button title={t('common.actions.done')} onPress={sheet.close} />}
                {...sheet.props}
            >
                <ChipSelector
                    label={t('training.reminder.hour')}
                    options={HOUR_OPTIONS}
                    value={hour}
                    onChange={(value) => saveTime(value, minute)}
                />
                <ChipSelector
                    label={t('training.reminder.minute')}
                    options={MINUTE_OPTIONS}
                    value={minute}
                    onChange={(value) => saveTime(hour, value)}
                />
            </BottomSheet>
        </>
    );
};

export default WorkoutReminderRow;
