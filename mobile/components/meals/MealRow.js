import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMealKey } from '../../src/domain/meals/plan';
import { useServiceMutation } from '../../src/hooks/useService';
import { setMealEaten } from '../../src/services/meals/mealWeek';
import { formatInlineSlot } from '../../src/utils/mealText';
import Badge from '../Badge';
import IconButton from '../IconButton';
import FoodRow from './FoodRow';
import MealTile from './MealTile';

/** Without `onSwap`, as on a past day, the row has no swap button. */
const MealRow = ({ meal, workoutTiming, onSwap }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { mutate: saveEaten } = useServiceMutation(setMealEaten);
    const { title, isEaten } = meal;
    const rowProps = { tile: <MealTile meal={meal} />, label: t(`meals.slots.${meal.slot}`) };

    const renderSwapButton = (label, color) =>
        onSwap && (
            <IconButton
                icon="swap-horizontal"
                color={color}
                label={label}
                onPress={() => onSwap(meal)}
            />
        );

    if (meal.isExcluded) {
        return (
            <FoodRow
                {...rowProps}
                title={t('meals.list.excludedTitle')}
                text={t('meals.list.excludedText')}
            >
                {renderSwapButton(
                    t('meals.list.replace', { slot: formatInlineSlot(meal.slot) }),
                    'brand',
                )}
            </FoodRow>
        );
    }

    return (
        <FoodRow
            {...rowProps}
            title={title}
            nutrition={meal}
            badge={
                workoutTiming && (
                    <Badge icon="dumbbell" text={t(`meals.workout.${workoutTiming}`)} />
                )
            }
            onPress={() =>
                navigation.navigate('Recipe', { date: meal.date, mealKey: getMealKey(meal) })
            }
        >
            {!isEaten && renderSwapButton(t('meals.list.swap', { title }), 'textLow')}
            <IconButton
                role="checkbox"
                aria-checked={isEaten}
                icon={isEaten ? 'check-circle' : 'circle-outline'}
                color={isEaten ? 'positive' : 'textLow'}
                size={27}
                label={t('meals.list.eaten', { title })}
                onPress={() => saveEaten({ meal, isEaten: !isEaten })}
            />
        </FoodRow>
    );
};

export default MealRow;
