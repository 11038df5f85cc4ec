import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { summarizeMealDay } from '../../src/domain/meals/plan';
import { useToday } from '../../src/hooks/useClock';
import { useMealSwap } from '../../src/hooks/useMeals';
import { getWeekStart } from '../../src/utils/dates';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import SectionHeader from '../SectionHeader';
import Skeleton from '../Skeleton';
import DayGuidance from './DayGuidance';
import DaySummaryCard from './DaySummaryCard';
import MealList from './MealList';
import PlanInvitation from './PlanInvitation';
import PlanNotices from './PlanNotices';
import SwapSheet from './SwapSheet';
import TrainingDayNotice from './TrainingDayNotice';

const MealDay = ({ week, date, isTrainingDay, isGenerating, onGenerate, onNewPlan }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { openSwap, sheetProps } = useMealSwap();
    const day = summarizeMealDay(week, date);
    const isPastDay = date < today;
    const needsPlan = !week.plan && !week.isPast;
    const hasMeals = day.meals.length > 0;

    return (
        <>
            <DaySummaryCard eaten={day.eaten} targets={week.targets} />
            {week.plan && !week.isPast && !isGenerating && (
                <PlanNotices week={week} onNewPlan={onNewPlan} />
            )}
            {!isPastDay && !isGenerating && <DayGuidance day={day} week={week} />}
            <SectionHeader
                title={t('meals.title')}
                action={{
                    title: t('meals.food.add'),
                    onPress: () => navigation.navigate('FoodEntry', { date }),
                }}
            />
            {isGenerating ? (
                <>
                    <Banner icon="chef-hat" color="brand" text={t('meals.generation.pending')} />
                    <Skeleton rowCount={4} />
                </>
            ) : (
                <>
                    <MealList
                        day={day}
                        isTrainingDay={isTrainingDay}
                        onSwap={isPastDay ? undefined : openSwap}
                    />
                    {hasMeals && isTrainingDay && !isPastDay && (
                        <TrainingDayNotice meals={day.meals} />
                    )}
                    {needsPlan && (
                        <PlanInvitation
                            isNextWeek={getWeekStart(date) > today}
                            hasEarlierPlan={week.hasEarlierPlan}
                            onGenerate={onGenerate}
                        />
                    )}
                    {!needsPlan && !hasMeals && day.foodEntries.length === 0 && (
                        <EmptyState
                            icon="silverware-fork-knife"
                            title={t('meals.list.emptyDayTitle')}
                            text={t('meals.list.emptyDayText')}
                        />
                    )}
                </>
            )}
            <SwapSheet {...sheetProps} />
        </>
    );
};

export default MealDay;
