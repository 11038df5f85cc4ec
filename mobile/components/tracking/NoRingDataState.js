import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRing } from '../../src/hooks/useRing';
import EmptyState from '../EmptyState';

/** An `EmptyState` whose default action is pairing, if the member has no ring. */
const NoRingDataState = ({ action, ...stateProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: ring } = useRing();
    const pairAction = ring === null && {
        title: t('today.pair.action'),
        onPress: () => navigation.navigate('PairRing'),
    };

    return <EmptyState action={action ?? pairAction} {...stateProps} />;
};

export default NoRingDataState;
