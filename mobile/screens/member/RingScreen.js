import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ConcentricCircles from '../../components/ConcentricCircles';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import PageTitle from '../../components/PageTitle';
import BatteryBadge from '../../components/ring/BatteryBadge';
import RingIllustration from '../../components/ring/RingIllustration';
import ShareSyncLogRow from '../../components/ring/ShareSyncLogRow';
import SyncBanner from '../../components/ring/SyncBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useNow } from '../../src/hooks/useClock';
import { useRing, useSyncStatus } from '../../src/hooks/useRing';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { unpairRing } from '../../src/services/ringPairing';
import { syncRing } from '../../src/services/syncRing';
import { MISSING_VALUE, formatRelativeTime } from '../../src/utils/format';

const RingScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const context = useAppContext();
    const now = useNow();
    const showToast = useToast();
    const unpairSheet = useSheet();
    const { data: ring } = useRing();
    const { isSyncing } = useSyncStatus();
    const unpairing = useServiceMutation(unpairRing, {
        onSuccess: () => {
            navigation.goBack();
            showToast(t('ring.unpair.done'));
        },
    });
    const header = <ScreenHeader title={t('ring.details.title')} />;

    if (!ring) {
        return <Screen header={header} />;
    }

    return (
        <Screen header={header}>
            <ConcentricCircles size={190} isPulsing={isSyncing}>
                <RingIllustration size={116} />
            </ConcentricCircles>
            <PageTitle
                title={ring.name}
                text={t(`ring.states.${isSyncing ? 'syncing' : ring.state}`)}
                align="center"
            />
            <SyncBanner />
            <RowGroup>
                <ListRow
                    icon="battery-outline"
                    title={t('ring.details.battery')}
                    trailing={<BatteryBadge ring={ring} />}
                />
                <ListRow
                    icon="sync"
                    title={t('ring.details.lastSync')}
                    value={
                        ring.lastSyncAt
                            ? formatRelativeTime(ring.lastSyncAt, now)
                            : t('ring.sync.notSynced')
                    }
                />
                <ListRow
                    icon="chip"
                    title={t('ring.details.firmware')}
                    subtitle={ring.firmware ?? MISSING_VALUE}
                />
            </RowGroup>
            <Button
                variant="secondary"
                title={t('ring.details.syncNow')}
                isLoading={isSyncing}
                onPress={() => syncRing(context)}
            />
            <RowGroup>
                <ShareSyncLogRow />
                <ListRow
                    icon="link-variant-off"
                    title={t('ring.unpair.action')}
                    subtitle={t('ring.unpair.hint')}
                    isDestructive
                    onPress={unpairSheet.open}
                />
            </RowGroup>
            <ConfirmSheet
                title={t('ring.unpair.title', { name: ring.name })}
                text={t('ring.unpair.text')}
                confirmTitle={t('ring.unpair.confirm')}
                isDestructive
                onConfirm={unpairing.mutate}
                {...unpairSheet.props}
            />
        </Screen>
    );
};

export default RingScreen;
