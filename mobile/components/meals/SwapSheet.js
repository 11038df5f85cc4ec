import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseThenRun } from '../../src/hooks/useCloseThenRun';
import { usePremium } from '../../src/hooks/usePremium';
import { useServiceMutation, useServiceQuery } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { loadMealAlternatives, swapMeal } from '../../src/services/meals/mealSwaps';
import { formatNumber } from '../../src/utils/format';
import { formatInlineSlot } from '../../src/utils/mealText';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import OfflineBanner from '../OfflineBanner';
import RowGroup from '../RowGroup';
import Skeleton from '../Skeleton';
import FoodRow from './FoodRow';
import MealTile from './MealTile';

const AlternativeList = ({ meal, onSelect, onPremiumRequired }) => {
    const { t } = useTranslation();
    // Not cached: each opening draws again, for the current allergies.
    const query = useServiceQuery(
        ['mealAlternatives', meal],
        (context) => loadMealAlternatives(context, meal),
        { gcTime: 0 },
    );
    const isPremiumRequired = query.error?.code === 'premium_required';

    useEffect(() => {
        if (isPremiumRequired) {
            onPremiumRequired();
        }
    }, [isPremiumRequired, onPremiumRequired]);

    if (query.isPending || isPremiumRequired) {
        return <Skeleton />;
    }
    if (query.isError) {
        return <ErrorState query={query} />;
    }
    if (query.data.length === 0) {
        return (
            <EmptyState
                icon="food-off-outline"
                title={t('meals.swap.emptyTitle')}
                text={t('meals.swap.emptyText')}
            />
        );
    }
    return (
        <>
            <AppText color="textMedium">
                {t('meals.swap.text', { kcal: formatNumber(meal.kcal) })}
            </AppText>
            <RowGroup>
                {query.data.map((alternative) => (
                    <FoodRow
                        key={alternative.recipeId}
                        tile={<MealTile meal={alternative} />}
                        label={t('meals.recipe.minutes', { count: alternative.prepMinutes })}
                        title={alternative.title}
                        nutrition={alternative}
                        onPress={() => onSelect(alternative)}
                    />
                ))}
            </RowGroup>
        </>
    );
};

const SwapSheet = ({ meal, ...sheetProps }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { openOffer } = usePremium();
    const { closeThenRun, onHidden } = useCloseThenRun(sheetProps.onClose);
    const undo = useServiceMutation(swapMeal);
    const swap = useServiceMutation(swapMeal, {
        onSuccess: (_, { replacement }) =>
            showToast(t('meals.swap.done', { title: replacement.title }), {
                onUndo: () => undo.mutate({ meal, replacement: meal }),
            }),
    });

    return (
        meal && (
            <BottomSheet
                title={t('meals.swap.title', { slot: formatInlineSlot(meal.slot) })}
                onHidden={onHidden}
                {...sheetProps}
            >
                <OfflineBanner text={t('meals.swap.offline')} />
                <AlternativeList
                    meal={meal}
                    onSelect={(replacement) =>
                        closeThenRun(() => swap.mutate({ meal, replacement }))
                    }
                    onPremiumRequired={() => closeThenRun(() => openOffer('mealPlans'))}
                />
            </BottomSheet>
        )
    );
};

export default SwapSheet;
