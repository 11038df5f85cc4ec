import { isLargeDrop } from '../../src/domain/clientTrends';
import { formatAmount } from '../../src/utils/coachingText';
import DifferenceBadge from '../DifferenceBadge';

/** `change` is the difference of a category's headline value from the week before. */
const ChangeBadge = ({ category, change, style }) => {
    const dropColor = isLargeDrop(category, change) ? 'danger' : 'warning';

    return (
        <DifferenceBadge
            difference={change}
            amount={formatAmount(category, change)}
            color={change > 0 ? 'positive' : dropColor}
            textContext={category}
            style={style}
        />
    );
};

export default ChangeBadge;
