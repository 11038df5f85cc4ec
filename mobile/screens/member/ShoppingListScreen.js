import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardLabel from '../../components/CardLabel';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import AisleCard from '../../components/meals/AisleCard';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useToday } from '../../src/hooks/useClock';
import { useShoppingList } from '../../src/hooks/useMeals';
import { useServiceMutation } from '../../src/hooks/useService';
import { useUnits } from '../../src/hooks/useSettings';
import { shareShoppingList, toggleShoppingItem } from '../../src/services/meals/shoppingList';
import { sizes } from '../../src/theme/tokens';
import { formatRemainingDates } from '../../src/utils/mealText';

const ShoppingProgress = ({ weekStart, tickedCount, itemCount }) => {
    const { t } = useTranslation();
    const dates = formatRemainingDates(weekStart, useToday());

    return (
        <Card style={styles.progress}>
            <CardLabel icon="cart-outline">{t('meals.shopping.dates', { dates })}</CardLabel>
            <AppText variant="heading" isTabular>
                {tickedCount === itemCount
                    ? t('meals.shopping.complete')
                    : t('meals.shopping.progress', { tickedCount, itemCount })}
            </AppText>
            <ProgressBar progress={tickedCount / itemCount} color="positive" />
        </Card>
    );
};

const ShoppingListScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { weekStart } = route.params;
    const units = useUnits();
    const listQuery = useShoppingList(weekStart);
    const { mutate: toggleItem } = useServiceMutation(toggleShoppingItem);
    const { mutate: shareList } = useServiceMutation(shareShoppingList);
    const sections = listQuery.data ?? [];
    const items = sections.flatMap((section) => section.items);
    const tickedCount = items.filter((item) => item.isTicked).length;

    const shareButton = tickedCount < items.length && (
        <IconButton
            icon="share-variant-outline"
            label={t('meals.shopping.share')}
            onPress={() => shareList({ sections, units })}
        />
    );

    return (
        <Screen
            header={<ScreenHeader title={t('meals.shopping.title')} trailing={shareButton} />}
            isScrollable={items.length === 0}
        >
            {listQuery.isLoadingError && <ErrorState query={listQuery} />}
            {listQuery.isSuccess && items.length === 0 && (
                <EmptyState
                    icon="cart-check"
                    color="positive"
                    title={t('meals.shopping.emptyTitle')}
                    text={t('meals.shopping.emptyText')}
                    action={{
                        title: t('meals.shopping.emptyAction'),
                        onPress: () => navigation.goBack(),
                    }}
                />
            )}
            {items.length > 0 && (
                <FlashList
                    data={sections}
                    keyExtractor={(section) => section.aisle}
                    renderItem={({ item: section }) => (
                        <AisleCard
                            {...section}
                            onToggle={(item) => toggleItem({ weekStart, item })}
                        />
                    )}
                    ListHeaderComponent={
                        <ShoppingProgress
                            weekStart={weekStart}
                            tickedCount={tickedCount}
                            itemCount={items.length}
                        />
                    }
                    contentContainerStyle={styles.list}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    progress: { gap: 8 },
    list: { paddingHorizontal: sizes.margin, paddingTop: 4, paddingBottom: 24 },
});

export default ShoppingListScreen;
