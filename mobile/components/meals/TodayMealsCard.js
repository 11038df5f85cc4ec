import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMealKey, isMealPending, summarizeMealDay } from '../../src/domain/meals/plan';
import { useToday } from '../../src/hooks/useClock';
import { useMealWeek } from '../../src/hooks/useMeals';
import { useThemedStyles } from '../../src/theme';
import { getWeekStart } from '../../src/utils/dates';
import { formatNumber } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import MealTile from './MealTile';

const getTitleKey = (meals) => {
    if (meals.length === 0) {
        return 'noPlan';
    }
    if (meals.some(isMealPending)) {
        return 'next';
    }
    return meals.every((meal) => meal.isEaten) ? 'allEaten' : 'needsReview';
};

const MealLine = ({ meal }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const title = meal.isExcluded ? t('meals.list.excludedTitle') : meal.title;

    return (
        <View style={styles.line}>
            <Icon
                name={meal.isEaten ? 'check-circle' : 'circle-outline'}
                color={meal.isEaten ? 'positive' : 'textLow'}
                size={17}
            />
            <AppText
                variant="detail"
                aria-label={meal.isEaten ? t('meals.list.eaten', { title }) : title}
                style={styles.title}
            >
                {title}
            </AppText>
            <AppText variant="caption" color="textLow">
                {t(`meals.slots.${meal.slot}`)}
            </AppText>
        </View>
    );
};

const TodayMealsCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const today = useToday();
    const { data: week } = useMealWeek(getWeekStart(today));
    if (week === undefined) {
        return null;
    }

    const day = week && summarizeMealDay(week, today);
    const nextMeal = day?.meals.find(isMealPending);
    const texts = day
        ? {
              title: t(`meals.today.${getTitleKey(day.meals)}`, { title: nextMeal?.title }),
              subtitle: t('meals.today.progress', {
                  eaten: formatNumber(day.eaten.kcal),
                  target: formatNumber(week.targets.kcal),
              }),
          }
        : { title: t('meals.today.noProfileTitle'), subtitle: t('meals.today.noProfileText') };

    return (
        <Card onPress={() => navigation.navigate('Eat', { date: null })} style={styles.card}>
            <ListRow
                leading={
                    nextMeal ? (
                        <MealTile meal={nextMeal} size={44} />
                    ) : (
                        <IconTile icon="bowl-mix-outline" color="positive" />
                    )
                }
                hasChevron
                {...texts}
            />
            {day?.meals.length > 0 && (
                <View style={styles.lines}>
                    {day.meals.map((meal) => (
                        <MealLine key={getMealKey(meal)} meal={meal} />
                    ))}
                </View>
            )}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { paddingVertical: 2 },
        lines: { gap: 8, paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.outline },
        line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
        title: { flex: 1 },
    });

export default TodayMealsCard;
