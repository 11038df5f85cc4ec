import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '../../src/hooks/useService';
import { useSetting } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { saveSettings } from '../../src/services/settings';
import { DEFAULT_REMINDER_MINUTE } from '../../src/services/training/reminders';
import { MINUTE_MS } from '../../src/utils/dates';
import { formatTime } from '../../src/utils/format';
import { padTwoDigits } from '../../src/utils/trainingText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import NumberGrid from './NumberGrid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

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
                <NumberGrid
                    label={t('training.reminder.hour')}
                    numbers={HOURS}
                    columnCount={6}
                    formatNumber={padTwoDigits}
                    value={hour}
                    onChange={(value) => saveTime(value, minute)}
                />
                <NumberGrid
                    label={t('training.reminder.minute')}
                    numbers={MINUTES}
                    columnCount={4}
                    formatNumber={padTwoDigits}
                    value={minute}
                    onChange={(value) => saveTime(hour, value)}
                />
            </BottomSheet>
        </>
    );
};

export default WorkoutReminderRow;
