import { useUnits } from '../../src/hooks/useSettings';
import { formatTrendWeight } from '../../src/utils/weightText';
import DifferenceBadge from '../DifferenceBadge';

/** Neutral in colour, because the desired direction depends on the member. */
const WeightChangeBadge = ({ changeKg }) => {
    const units = useUnits();
    const amount = formatTrendWeight(changeKg, units);
    const isRoundedToZero = amount === formatTrendWeight(0, units);

    return (
        <DifferenceBadge difference={isRoundedToZero ? 0 : changeKg} amount={amount} color="info" />
    );
};

export default WeightChangeBadge;
