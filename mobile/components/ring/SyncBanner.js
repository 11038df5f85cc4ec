import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useNow } from '../../src/hooks/useClock';
import { useRing, useSyncStatus } from '../../src/hooks/useRing';
import { syncRing } from '../../src/services/syncRing';
import { formatRelativeTime } from '../../src/utils/format';
import Banner from '../Banner';
import { BLUETOOTH_PROBLEMS } from './bluetoothProblems';

/** Says why the last sync failed, and renders nothing otherwise. */
const SyncBanner = () => {
    const { t } = useTranslation();
    const context = useAppContext();
    const now = useNow();
    const { data: ring } = useRing();
    const { errorCode, isSyncing } = useSyncStatus();

    if (!ring || !errorCode) {
        return null;
    }

    const problem = BLUETOOTH_PROBLEMS[errorCode];
    const action = problem
        ? {
              title: t('ring.sync.turnOn'),
              onPress: () => problem.openSettings(context.adapters.system),
          }
        : {
              title: t('common.actions.retry'),
              isLoading: isSyncing,
              onPress: () => syncRing(context),
          };

    return (
        <Banner
            icon={problem?.icon ?? 'sync-alert'}
            title={t([`ring.sync.errors.${errorCode}`, 'ring.sync.errors.interrupted'])}
            text={
                ring.lastSyncAt
                    ? t('ring.sync.lastSynced', { time: formatRelativeTime(ring.lastSyncAt, now) })
                    : t('ring.sync.notSynced')
            }
            action={action}
        />
    );
};

export default SyncBanner;
