import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '../../src/hooks/useSettings';
import { formatIngredientAmount } from '../../src/utils/mealText';
import Banner from '../Banner';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SegmentedControl from '../SegmentedControl';

const PORTION_COUNTS = [1, 2, 3, 4];

const IngredientList = ({ meal }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const [portionCount, setPortionCount] = useState(1);
    const allergens = meal.allergens.map((name) => t(`profile.allergens.${name}`)).join(', ');

    return (
        <>
            <SegmentedControl
                label={t('meals.recipe.portions')}
                options={PORTION_COUNTS.map((count) => ({
                    value: count,
                    label: t('meals.recipe.portionCount', { count }),
                }))}
                value={portionCount}
                onChange={setPortionCount}
            />
            <RowGroup>
                {meal.ingredients.map((item) => (
                    <ListRow
                        key={item.id}
                        accessible
                        title={item.name}
                        value={formatIngredientAmount(item, units, portionCount)}
                    />
                ))}
            </RowGroup>
            <Banner
                icon="information-outline"
                color="info"
                title={
                    allergens
                        ? t('meals.recipe.allergens', { allergens })
                        : t('meals.recipe.noAllergens')
                }
                text={t('meals.recipe.allergenAdvice')}
            />
        </>
    );
};

export default IngredientList;
