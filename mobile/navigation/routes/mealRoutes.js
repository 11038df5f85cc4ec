import FoodEntryScreen from '../../screens/member/FoodEntryScreen';
import NutritionTargetsScreen from '../../screens/member/NutritionTargetsScreen';
import RecipeScreen from '../../screens/member/RecipeScreen';
import ShoppingListScreen from '../../screens/member/ShoppingListScreen';

export const MEAL_ROUTES = [
    { name: 'FoodEntry', component: FoodEntryScreen },
    { name: 'NutritionTargets', component: NutritionTargetsScreen },
    { name: 'Recipe', component: RecipeScreen },
    { name: 'ShoppingList', component: ShoppingListScreen },
];
