import { useTranslation } from 'react-i18next';

import { isLargeDrop } from '../../src/domain/clientTrends';
import { formatAmount } from '../../src/utils/coachingText';
import Badge from '../Badge';

/** `change` is the difference of a category's headline value from the week before. */
const ChangeBadge = ({ category, change, style }) => {
    const { t } = useTranslation();

    if (change === 0) {
        return <Badge text={t('trainer.client.change.none')} color="textMedium" style={style} />;
    }

    const direction = change > 0 ? 'up' : 'down';
    const dropColor = isLargeDrop(category, change) ? 'danger' : 'warning';

    return (
        <Badge
            icon={`arrow-${direction}`}
            color={change > 0 ? 'positive' : dropColor}
            text={t(`trainer.client.change.${direction}`, {
                context: category,
                amount: formatAmount(category, change),
            })}
            style={style}
        />
    );
};

export default ChangeBadge;
