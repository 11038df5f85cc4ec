import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MACROS } from '../../src/domain/nutrition';
import { formatNumber } from '../../src/utils/format';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ConcentricCircles from '../ConcentricCircles';
import StatRow from '../StatRow';
import FoodIllustration from './FoodIllustration';
import { SLOT_COLORS } from './mealColors';

const RecipeHero = ({ meal }) => {
    const { t } = useTranslation();
    const macroStats = MACROS.map((macro) => ({
        label: t(`meals.nutrients.${macro}`),
        value: formatNumber(meal[macro]),
        unit: t('meals.gramSymbol'),
    }));

    return (
        <>
            <ConcentricCircles size={188} color={SLOT_COLORS[meal.slot]}>
                <FoodIllustration name={meal.illustration} size={112} />
            </ConcentricCircles>
            <AppText role="heading" variant="value" align="center">
                {meal.title}
            </AppText>
            <View style={styles.badges}>
                <Badge
                    icon="clock-outline"
                    text={t('meals.recipe.minutes', { count: meal.prepMinutes })}
                />
                {meal.diet !== 'any' && (
                    <Badge color="info" text={t(`profile.diets.${meal.diet}`)} />
                )}
                {meal.isEaten && (
                    <Badge icon="check" color="positive" text={t('meals.recipe.eaten')} />
                )}
            </View>
            <Card style={styles.stats}>
                <StatRow
                    stats={[
                        { label: t('common.units.kcal'), value: formatNumber(meal.kcal) },
                        ...macroStats,
                    ]}
                />
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
    stats: { marginTop: 4, paddingHorizontal: 4 },
});

export default RecipeHero;
