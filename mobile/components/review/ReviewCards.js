import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TREND_WEEK_COUNT } from '../../src/domain/clientTrends';
import { useUnits } from '../../src/hooks/useSettings';
import { CATEGORY_APPEARANCES } from '../../src/utils/coachingText';
import { formatNumber } from '../../src/utils/format';
import { formatTrendWeight, splitTrendWeight } from '../../src/utils/weightText';
import AppText from '../AppText';
import MiniLine from '../charts/MiniLine';
import DifferenceBadge from '../DifferenceBadge';
import ChangeBadge from '../trainer/ChangeBadge';
import SummaryCard from '../trainer/SummaryCard';
import WeeklyMetricCard from '../WeeklyMetricCard';
import WeightChangeBadge from './WeightChangeBadge';

const RING_CATEGORIES = ['sleep', 'recovery', 'activity'];

const WorkoutTotalsCard = ({ workouts: { values, value, change, plannedCount }, totals }) => {
    const { t } = useTranslation();
    const plannedText = plannedCount > 0 && t('review.workouts.planned', { count: plannedCount });
    const details = ['totalMinutes', 'averageRpe'].map((name) =>
        t(`trainer.client.details.${name}`, { value: formatNumber(totals[name], 1) }),
    );

    return (
        <WeeklyMetricCard
            {...CATEGORY_APPEARANCES.workouts}
            title={t('coaching.categories.workouts')}
            badge={(value > 0 || change < 0) && <ChangeBadge category="workouts" change={change} />}
            metric={{ value, unit: plannedText }}
            trendValues={values}
            formatValue={formatNumber}
            details={
                value > 0
                    ? details.join(' · ')
                    : t(plannedText ? 'review.workouts.noneLogged' : 'review.workouts.nonePlanned')
            }
        />
    );
};

const MealsFollowedCard = ({ meals: { values, value, change, eatenCount, plannedCount } }) => {
    const { t } = useTranslation();
    const hasPlan = plannedCount > 0;

    return (
        <WeeklyMetricCard
            icon="bowl-mix-outline"
            color="positive"
            title={t('review.meals.title')}
            badge={
                change !== null && (
                    <DifferenceBadge
                        difference={change}
                        amount={t('review.points', { count: Math.abs(change) })}
                        color={change > 0 ? 'positive' : 'warning'}
                    />
                )
            }
            metric={hasPlan && { value, unit: '%' }}
            trendValues={values}
            formatValue={(percentage) => t('common.percent', { value: percentage })}
            details={t(hasPlan ? 'review.meals.details' : 'review.meals.noPlan', {
                eatenCount,
                count: plannedCount,
            })}
        />
    );
};

const WeightCard = ({ weight: { values, value, change } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const knownValues = values.filter(Number.isFinite);

    return (
        <WeeklyMetricCard
            icon="scale-bathroom"
            color="info"
            title={t('review.weight.title')}
            badge={change !== null && <WeightChangeBadge changeKg={change} />}
            metric={value !== null && { parts: [splitTrendWeight(value, units)] }}
            trendValues={values}
            formatValue={(weightKg) => formatTrendWeight(weightKg, units)}
            chart={
                knownValues.length > 1 ? (
                    <MiniLine values={knownValues} color="info" height={46} />
                ) : null
            }
            details={t(value === null ? 'review.weight.noEntries' : 'review.weight.details')}
            onPress={() => navigation.navigate('Weight')}
        />
    );
};

const ReviewCards = ({ review }) => {
    const { t } = useTranslation();
    const { summaries, weekStart } = review;

    return (
        <>
            {RING_CATEGORIES.map((category) => (
                <SummaryCard
                    key={category}
                    category={category}
                    summaries={summaries}
                    weekStart={weekStart}
                />
            ))}
            <WorkoutTotalsCard workouts={review.workouts} totals={summaries.at(-1).workouts} />
            <MealsFollowedCard meals={review.meals} />
            <WeightCard weight={review.weight} />
            <AppText variant="caption" color="textMedium" align="center">
                {t(review.isFinished ? 'trainer.client.legend' : 'review.unfinishedLegend', {
                    count: TREND_WEEK_COUNT,
                })}
            </AppText>
        </>
    );
};

export default ReviewCards;
