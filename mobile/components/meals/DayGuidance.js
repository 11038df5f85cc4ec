import { useTranslation } from 'react-i18next';

import { computeShortfall } from '../../src/domain/meals/plan';
import { useRecovery } from '../../src/hooks/useTodayOverview';
import { formatNumber } from '../../src/utils/format';
import Banner from '../Banner';

const DayGuidance = ({ day, week: { targets, changedInput } }) => {
    const { t } = useTranslation();
    const { data: recovery } = useRecovery(day.date);
    const shortfall = ['kcal', 'proteinG']
        .map((nutrient) => ({
            nutrient,
            amount: computeShortfall(day.planned[nutrient], targets[nutrient]),
        }))
        .find(({ amount }) => amount > 0);

    return (
        <>
            {recovery?.advice === 'takeItEasy' && (
                <Banner
                    icon="heart-pulse"
                    color="danger"
                    title={t('meals.notices.lowRecoveryTitle')}
                    text={t('meals.notices.lowRecoveryText')}
                />
            )}
            {shortfall && day.meals.length > 0 && !changedInput && (
                <Banner
                    icon="scale-unbalanced"
                    title={t(`meals.notices.shortfall.${shortfall.nutrient}.title`, {
                        amount: formatNumber(shortfall.amount),
                    })}
                    text={t(`meals.notices.shortfall.${shortfall.nutrient}.text`)}
                />
            )}
        </>
    );
};

export default DayGuidance;
