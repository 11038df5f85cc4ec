import AppText from '../AppText';
import MiniLine from '../charts/MiniLine';

const PLACEHOLDER_VALUES = [2, 4, 3, 6, 4, 5, 3, 7, 5, 6];

const EmptyChart = ({ text }) => (
    <>
        <MiniLine values={PLACEHOLDER_VALUES} color="outline" height={40} />
        <AppText variant="detail" color="textMedium">
            {text}
        </AppText>
    </>
);

export default EmptyChart;
