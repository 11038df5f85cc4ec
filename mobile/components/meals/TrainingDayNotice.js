import { useTranslation } from 'react-i18next';

import { WORKOUT_TIMES, listWorkoutMeals } from '../../src/domain/meals/workoutMeals';
import { useWorkoutTime } from '../../src/hooks/useMeals';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { saveSettings } from '../../src/services/settings';
import { formatInlineSlot } from '../../src/utils/mealText';
import Banner from '../Banner';
import OptionSheet from '../OptionSheet';

const TrainingDayNotice = ({ meals }) => {
    const { t } = useTranslation();
    const workoutTime = useWorkoutTime();
    const sheet = useSheet();
    const { mutate } = useServiceMutation(saveSettings);
    const time = t(`meals.workout.times.${workoutTime}`);
    const sentences = listWorkoutMeals(meals, workoutTime).map(({ timing, meal }) =>
        t(`meals.workout.advice.${timing}`, { slot: formatInlineSlot(meal.slot) }),
    );

    return (
        <>
            <Banner
                icon="dumbbell"
                color="brand"
                title={t('meals.workout.title')}
                text={sentences.join(' ')}
                action={{
                    title: time,
                    'aria-label': t('meals.workout.changeTime', { time }),
                    onPress: sheet.open,
                }}
            />
            <OptionSheet
                {...sheet.props}
                title={t('meals.workout.timeTitle')}
                options={WORKOUT_TIMES.map((value) => ({
                    value,
                    label: t(`meals.workout.times.${value}`),
                }))}
                value={workoutTime}
                onSelect={(mealWorkoutTime) => mutate({ mealWorkoutTime })}
            />
        </>
    );
};

export default TrainingDayNotice;
