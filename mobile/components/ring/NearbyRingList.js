import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../src/theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import CardLabel from '../CardLabel';
import Icon from '../Icon';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Skeleton from '../Skeleton';
import RingIllustration from './RingIllustration';

const SIGNAL_LEVELS = [
    { name: 'strong', minRssi: -65, icon: 'signal-cellular-3', color: 'positive' },
    { name: 'fair', minRssi: -80, icon: 'signal-cellular-2', color: 'positive' },
    { name: 'weak', minRssi: -Infinity, icon: 'signal-cellular-1', color: 'warning' },
];

const NearbyRingRow = ({ ring, onPress }) => {
    const { t } = useTranslation();
    // A ring that is already connected to the phone has no RSSI.
    const level = SIGNAL_LEVELS.find(({ minRssi }) => (ring.rssi ?? 0) >= minRssi);

    return (
        <ListRow
            leading={<RingIllustration size={46} />}
            title={ring.name}
            subtitle={t(`ring.pair.signal.${level.name}`)}
            trailing={<Icon name={level.icon} color={level.color} />}
            onPress={onPress}
        />
    );
};

const NearbyRingList = ({ scan, onSelect }) => {
    const { t } = useTranslation();

    return (
        <View>
            <View style={styles.header}>
                <CardLabel>{t('ring.pair.nearby')}</CardLabel>
                {scan.remainingSeconds > 0 ? (
                    <AppText variant="detail" color="textMedium" isTabular>
                        {t('ring.pair.secondsLeft', { count: scan.remainingSeconds })}
                    </AppText>
                ) : (
                    <Button
                        variant="text"
                        isSmall
                        title={t('ring.pair.scanAgain')}
                        onPress={scan.restartScan}
                    />
                )}
            </View>
            {scan.rings.length === 0 ? (
                <Skeleton rowCount={1} />
            ) : (
                <RowGroup>
                    {scan.rings.map((ring) => (
                        <NearbyRingRow
                            key={ring.deviceId}
                            ring={ring}
                            onPress={() => onSelect(ring)}
                        />
                    ))}
                </RowGroup>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: sizes.touchTarget,
        marginTop: -12,
    },
});

export default NearbyRingList;
