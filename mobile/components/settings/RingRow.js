import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRing } from '../../src/hooks/useRing';
import ListRow from '../ListRow';
import BatteryBadge from '../ring/BatteryBadge';
import RingIllustration from '../ring/RingIllustration';

const RingRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: ring } = useRing();

    return (
        <ListRow
            leading={<RingIllustration size={48} />}
            title={ring ? ring.name : t('today.pair.title')}
            subtitle={ring ? t(`ring.states.${ring.state}`) : t('ring.states.unpaired')}
            trailing={ring && <BatteryBadge ring={ring} />}
            onPress={() => navigation.navigate(ring ? 'Ring' : 'PairRing')}
        />
    );
};

export default RingRow;
