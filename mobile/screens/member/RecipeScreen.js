import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import IngredientList from '../../components/meals/IngredientList';
import RecipeHero from '../../components/meals/RecipeHero';
import RecipeSteps from '../../components/meals/RecipeSteps';
import SwapSheet from '../../components/meals/SwapSheet';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { getMealKey } from '../../src/domain/meals/plan';
import { useToday } from '../../src/hooks/useClock';
import { useMealSwap, useMealWeek } from '../../src/hooks/useMeals';
import { useServiceMutation } from '../../src/hooks/useService';
import { setMealEaten } from '../../src/services/meals/mealWeek';
import { getWeekStart } from '../../src/utils/dates';
import { formatDate } from '../../src/utils/format';

const RecipeActions = ({ meal }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { openSwap, sheetProps } = useMealSwap();
    const { mutate: saveEaten } = useServiceMutation(setMealEaten);

    return (
        <>
            <View style={styles.actions}>
                {!meal.isEaten && meal.date >= today && (
                    <Button
                        variant="secondary"
                        icon="swap-horizontal"
                        title={t('meals.swap.action')}
                        onPress={() => openSwap(meal)}
                    />
                )}
                <Button
                    variant={meal.isEaten ? 'secondary' : 'primary'}
                    title={t(meal.isEaten ? 'meals.recipe.markUneaten' : 'meals.recipe.markEaten')}
                    onPress={() => saveEaten({ meal, isEaten: !meal.isEaten })}
                    style={styles.mainAction}
                />
            </View>
            <SwapSheet {...sheetProps} />
        </>
    );
};

const RecipeScreen = ({ route }) => {
    const { t } = useTranslation();
    const { date, mealKey } = route.params;
    const weekQuery = useMealWeek(getWeekStart(date));
    const meal = weekQuery.data?.meals.find((candidate) => getMealKey(candidate) === mealKey);
    const title = meal && `${t(`meals.slots.${meal.slot}`)} · ${formatDate(date)}`;

    return (
        <Screen
            header={<ScreenHeader title={title} />}
            footer={meal && <RecipeActions meal={meal} />}
        >
            {weekQuery.isLoadingError && <ErrorState query={weekQuery} />}
            {meal && (
                <>
                    {meal.isExcluded && (
                        <Banner
                            icon="shield-alert-outline"
                            color="danger"
                            text={t('meals.list.excludedText')}
                        />
                    )}
                    <RecipeHero meal={meal} />
                    <SectionHeader title={t('meals.recipe.ingredients')} />
                    <IngredientList meal={meal} />
                    <SectionHeader title={t('meals.recipe.method')} />
                    <RecipeSteps steps={meal.steps} />
                </>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: 8 },
    mainAction: { flex: 1 },
});

export default RecipeScreen;
