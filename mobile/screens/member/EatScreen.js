import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import MealDay from '../../components/meals/MealDay';
import PlanErrorSheet from '../../components/meals/PlanErrorSheet';
import WeekStrip from '../../components/meals/WeekStrip';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { getWeekEnd } from '../../src/domain/weeklySummary';
import { useToday } from '../../src/hooks/useClock';
import { useMealWeek, usePlanGeneration } from '../../src/hooks/useMeals';
import { useSheet } from '../../src/hooks/useSheet';
import { useTrainingDates } from '../../src/hooks/useTrainingDates';
import { getWeekStart } from '../../src/utils/dates';
import { formatRemainingDates } from '../../src/utils/mealText';

const EatScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const date = route.params?.date ?? today;
    const weekStart = getWeekStart(date);
    const weekQuery = useMealWeek(weekStart);
    const week = weekQuery.data;
    const trainingDates = useTrainingDates(weekStart, getWeekEnd(weekStart));
    const { generatePlan, isGenerating, errorSheetProps } = usePlanGeneration(weekStart);
    const newPlanSheet = useSheet();

    // Today is stored as null, so that the selection follows it past midnight.
    const selectDate = (newDate) =>
        navigation.setParams({ date: newDate === today ? null : newDate });

    const header = (
        <TabHeader title={t('common.tabs.Eat')}>
            {week?.plan && !week.isPast && (
                <>
                    <IconButton
                        icon="cart-outline"
                        label={t('meals.shopping.title')}
                        onPress={() => navigation.navigate('ShoppingList', { weekStart })}
                    />
                    <IconButton
                        icon="calendar-refresh-outline"
                        label={t('meals.generation.action')}
                        isDisabled={isGenerating}
                        onPress={newPlanSheet.open}
                    />
                </>
            )}
        </TabHeader>
    );

    return (
        <Screen header={header}>
            <OfflineBanner text={t('meals.notices.offline')} />
            {week === null ? (
                <EmptyState
                    icon="account-edit-outline"
                    title={t('meals.noProfile.title')}
                    text={t('meals.noProfile.text')}
                    action={{
                        title: t('meals.noProfile.action'),
                        onPress: () => navigation.navigate('EditProfile'),
                    }}
                />
            ) : (
                <WeekStrip
                    date={date}
                    today={today}
                    trainingDates={trainingDates}
                    hasEarlierData={week?.hasEarlierData}
                    onChange={selectDate}
                />
            )}
            {weekQuery.isLoadingError && <ErrorState query={weekQuery} />}
            {week && (
                <MealDay
                    week={week}
                    date={date}
                    isTrainingDay={trainingDates.includes(date)}
                    isGenerating={isGenerating}
                    onGenerate={generatePlan}
                    onNewPlan={newPlanSheet.open}
                />
            )}
            <ConfirmSheet
                {...newPlanSheet.props}
                title={t('meals.generation.confirmTitle')}
                text={t('meals.generation.confirmText', {
                    dates: formatRemainingDates(weekStart, today),
                })}
                confirmTitle={t('meals.generation.confirmAction')}
                onConfirm={generatePlan}
            />
            <PlanErrorSheet {...errorSheetProps} />
        </Screen>
    );
};

export default EatScreen;
