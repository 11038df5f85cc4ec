import IconTile from '../IconTile';
import FoodIllustration from './FoodIllustration';
import { SLOT_COLORS } from './mealColors';

export const MEAL_TILE_SIZE = 52;

const MealTile = ({ meal, size = MEAL_TILE_SIZE }) =>
    meal.isExcluded ? (
        <IconTile icon="shield-alert-outline" color="danger" size={size} />
    ) : (
        <IconTile color={SLOT_COLORS[meal.slot]} size={size}>
            <FoodIllustration name={meal.illustration} size={size * 0.68} />
        </IconTile>
    );

export default MealTile;
