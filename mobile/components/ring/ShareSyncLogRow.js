import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { shareSyncLog } from '../../src/services/dataTransfer/shareSyncLog';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

const ShareSyncLogRow = () => {
    const { t } = useTranslation();
    const sheet = useSheet();
    const sharing = useServiceMutation(shareSyncLog, { errorNamespace: 'settings' });

    return (
        <>
            <ListRow
                icon="file-send-outline"
                title={t('settings.syncLog.action')}
                subtitle={t('settings.syncLog.hint')}
                onPress={sheet.open}
            />
            <ConfirmSheet
                title={t('settings.syncLog.title')}
                text={t('settings.syncLog.text')}
                confirmTitle={t('settings.syncLog.confirm')}
                onConfirm={sharing.mutate}
                {...sheet.props}
            />
        </>
    );
};

export default ShareSyncLogRow;
