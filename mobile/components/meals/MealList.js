import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMealKey } from '../../src/domain/meals/plan';
import { getWorkoutTiming } from '../../src/domain/meals/workoutMeals';
import { useWorkoutTime } from '../../src/hooks/useMeals';
import IconTile from '../IconTile';
import RowGroup from '../RowGroup';
import FoodRow from './FoodRow';
import MealRow from './MealRow';
import { MEAL_TILE_SIZE } from './MealTile';

const MealList = ({ day, isTrainingDay, onSwap }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const workoutTime = useWorkoutTime();

    const renderMeal = (meal) => (
        <MealRow
            key={getMealKey(meal)}
            meal={meal}
            workoutTiming={isTrainingDay ? getWorkoutTiming(meal, workoutTime) : undefined}
            onSwap={onSwap}
        />
    );
    const renderSlot = ({ slot, meals }) =>
        meals.length > 0 ? (
            meals.map(renderMeal)
        ) : (
            <FoodRow
                key={slot}
                tile={<IconTile icon="food-off-outline" color="textLow" size={MEAL_TILE_SIZE} />}
                label={t(`meals.slots.${slot}`)}
                title={t('meals.list.emptySlotTitle')}
                text={t('meals.list.emptySlotText')}
            />
        );
    const renderFoodEntry = (entry) => (
        <FoodRow
            key={entry.id}
            tile={<IconTile icon="silverware-variant" size={MEAL_TILE_SIZE} />}
            label={t('meals.food.label')}
            title={entry.title}
            nutrition={entry}
            onPress={() => navigation.navigate('FoodEntry', { date: entry.date, entry })}
        />
    );

    const rows = [
        ...(day.meals.length > 0 ? day.slots.flatMap(renderSlot) : []),
        ...day.foodEntries.map(renderFoodEntry),
    ];
    return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
};

export default MealList;
