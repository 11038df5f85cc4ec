import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../src/hooks/useSettings';
import { formatIngredientAmount } from '../../src/utils/mealText';
import AppText from '../AppText';
import RowGroup from '../RowGroup';
import SelectionMark from '../SelectionMark';
import Touchable from '../Touchable';
import FoodIllustration from './FoodIllustration';

const AISLE_ILLUSTRATIONS = {
    produce: 'broccoli',
    bakery: 'flatbread',
    meat_fish: 'cut-of-meat',
    dairy_eggs: 'cheese-wedge',
    chilled: 'cup-with-straw',
    grains: 'cooked-rice',
    tins_pulses: 'canned-food',
    nuts_seeds: 'peanuts',
    pantry: 'olive',
    frozen: 'pea-pod',
};

const ShoppingRow = ({ item, onPress }) => {
    const amount = formatIngredientAmount(item, useUnits());

    return (
        <Touchable
            role="checkbox"
            aria-checked={item.isTicked}
            aria-label={`${item.name}, ${amount}`}
            onPress={onPress}
            style={styles.row}
        >
            <SelectionMark isSelected={item.isTicked} color="positive" />
            <AppText
                color={item.isTicked ? 'textLow' : 'textHigh'}
                style={[styles.name, item.isTicked && styles.ticked]}
            >
                {item.name}
            </AppText>
            <AppText variant="detailStrong" color="textMedium" align="right" style={styles.amount}>
                {amount}
            </AppText>
        </Touchable>
    );
};

const AisleCard = ({ aisle, items, onToggle }) => {
    const { t } = useTranslation();

    return (
        <View style={styles.card}>
            <RowGroup>
                <View style={styles.row}>
                    <FoodIllustration name={AISLE_ILLUSTRATIONS[aisle]} size={25} />
                    <AppText role="heading" variant="section" style={styles.name}>
                        {t(`meals.shopping.aisles.${aisle}`)}
                    </AppText>
                </View>
                {items.map((item) => (
                    <ShoppingRow key={item.id} item={item} onPress={() => onToggle(item)} />
                ))}
            </RowGroup>
        </View>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    name: { flex: 1 },
    ticked: { textDecorationLine: 'line-through' },
    amount: { maxWidth: '40%' },
});

export default AisleCard;
