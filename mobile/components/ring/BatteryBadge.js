import { useTranslation } from 'react-i18next';

import { isBatteryLow } from '../../src/domain/battery';
import Badge from '../Badge';

const BatteryBadge = ({ ring }) => {
    const { t } = useTranslation();
    const isLow = isBatteryLow(ring);

    return (
        <Badge
            icon={ring.isCharging ? 'battery-charging' : 'battery'}
            color={isLow ? 'danger' : 'positive'}
            text={t(isLow ? 'ring.batteryLow' : 'common.percent', { value: ring.batteryPct })}
        />
    );
};

export default BatteryBadge;
