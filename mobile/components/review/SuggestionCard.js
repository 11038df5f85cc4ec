import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectSuggestion } from '../../src/domain/review/suggestion';
import { useUnits } from '../../src/hooks/useSettings';
import { useThemedStyles } from '../../src/theme';
import { formatDuration, formatNumber } from '../../src/utils/format';
import { formatTrendWeight } from '../../src/utils/weightText';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import CardLabel from '../CardLabel';

const TAB_BY_SUGGESTION = {
    lowRecovery: 'Train',
    recoveryDrop: 'Train',
    rapidWeightLoss: 'Eat',
    shortSleep: 'Sleep',
    missedWorkouts: 'Train',
    missedMeals: 'Eat',
    remainingWorkouts: 'Train',
    noWorkouts: 'Train',
};

const SuggestionCard = ({ review }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const units = useUnits();
    const { name, score, scoreChange, sleepMinutes, steps } = selectSuggestion(review);
    const tabName = TAB_BY_SUGGESTION[name];

    return (
        <Card style={styles.card}>
            <CardLabel icon="lightbulb-on-outline">{t('review.suggestion')}</CardLabel>
            <AppText role="heading" variant="heading">
                {t(`review.suggestions.${name}.title`)}
            </AppText>
            <AppText color="textMedium">
                {t(`review.suggestions.${name}.text`, {
                    score,
                    scoreDrop: -scoreChange,
                    sleep: formatDuration(sleepMinutes),
                    steps: formatNumber(steps),
                    stepGoal: formatNumber(review.stepGoal),
                    weightLoss: formatTrendWeight(review.weight.change, units),
                    workouts: review.workouts,
                    meals: review.meals,
                })}
            </AppText>
            {tabName && (
                <Button
                    variant="secondary"
                    isSmall
                    title={t(`review.openTab.${tabName}`)}
                    onPress={() => navigation.popTo('Tabs', { screen: tabName })}
                    style={styles.button}
                />
            )}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { gap: 6, borderColor: colors.brand },
        button: { marginTop: 6 },
    });

export default SuggestionCard;
