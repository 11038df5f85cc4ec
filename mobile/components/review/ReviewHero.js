import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { classifyWeek } from '../../src/domain/review/suggestion';
import { SUFFICIENT_SLEEP_MINUTES } from '../../src/domain/review/weeklyReview';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import StatRow from '../StatRow';

const ReviewHero = ({ review }) => {
    const { t } = useTranslation();
    const summary = review.summaries.at(-1);

    return (
        <HeroCard>
            <AppText variant="detail" color="textMedium">
                {t(review.isFinished ? 'review.hero.finished' : 'review.hero.unfinished')}
            </AppText>
            <AppText role="heading" variant="value" style={styles.verdict}>
                {t(`review.verdicts.${classifyWeek(review)}`)}
            </AppText>
            <StatRow
                stats={Object.entries(review.goalDayCounts).map(([category, count]) => ({
                    label: t(`review.hero.${category}`, { hours: SUFFICIENT_SLEEP_MINUTES / 60 }),
                    value: summary[category].dayCount > 0 ? count : null,
                }))}
            />
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    verdict: { marginBottom: 16 },
});

export default ReviewHero;
