import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WeekNavigator from '../../components/coaching/WeekNavigator';
import ErrorState from '../../components/ErrorState';
import CheckInButton from '../../components/review/CheckInButton';
import FindingsLink from '../../components/review/FindingsLink';
import ReviewCards from '../../components/review/ReviewCards';
import ReviewHero from '../../components/review/ReviewHero';
import SuggestionCard from '../../components/review/SuggestionCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { getLatestReviewWeekStart } from '../../src/domain/review/weeklyReview';
import { useToday } from '../../src/hooks/useClock';
import { useWeeklyReview } from '../../src/hooks/useReview';
import { usePullToSync } from '../../src/hooks/useRing';

const WeeklyReviewScreen = () => {
    const { t } = useTranslation();
    const pullToSync = usePullToSync();
    const lastWeekStart = getLatestReviewWeekStart(useToday());
    const [weekStart, setWeekStart] = useState(lastWeekStart);
    const query = useWeeklyReview(weekStart);
    const review = query.data;

    return (
        <Screen
            header={<ScreenHeader title={t('review.title')} />}
            footer={<CheckInButton weekStart={weekStart} />}
            {...pullToSync}
        >
            <WeekNavigator
                weekStart={weekStart}
                firstWeekStart={review?.firstWeekStart}
                lastWeekStart={lastWeekStart}
                onChange={setWeekStart}
            />
            {query.isLoadingError && <ErrorState query={query} />}
            {review && (
                <>
                    <ReviewHero review={review} />
                    <ReviewCards review={review} />
                    <FindingsLink />
                    <SuggestionCard review={review} />
                </>
            )}
        </Screen>
    );
};

export default WeeklyReviewScreen;
