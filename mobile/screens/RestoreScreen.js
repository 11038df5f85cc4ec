import { useTranslation } from 'react-i18next';

import ScreenHeader from '../components/ScreenHeader';
import TransferProgress from '../components/settings/TransferProgress';
import StatusScreen from '../components/StatusScreen';
import { useProgressMutation } from '../src/hooks/useProgressMutation';
import { restoreData } from '../src/services/dataTransfer/restoreData';
import { formatError } from '../src/utils/format';

const RestoreScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const transfer = useProgressMutation(restoreData, { showsErrorToast: false });
    const header = <ScreenHeader title={t('settings.restore.title')} />;

    if (transfer.data) {
        return (
            <StatusScreen
                header={header}
                icon="check-circle-outline"
                color="positive"
                title={t('settings.restore.doneTitle')}
                text={t('settings.restore.doneText')}
                primaryAction={{
                    title: t('common.actions.done'),
                    onPress: () => navigation.popTo('Tabs'),
                }}
            />
        );
    }

    if (transfer.isError) {
        return (
            <StatusScreen
                header={header}
                icon="file-alert-outline"
                color="warning"
                title={t('settings.restore.failedTitle')}
                text={formatError(transfer.error, 'settings')}
                primaryAction={{
                    title: t('settings.restore.chooseAnother'),
                    onPress: transfer.startMutation,
                }}
            />
        );
    }

    return (
        <StatusScreen
            header={header}
            icon="archive-arrow-down-outline"
            title={t('settings.restore.heading')}
            text={t('settings.restore.text')}
            primaryAction={{
                title: t('settings.restore.action'),
                isLoading: transfer.isPending,
                onPress: transfer.startMutation,
            }}
        >
            {transfer.percent > 0 && (
                <TransferProgress
                    label={t('settings.restore.progress')}
                    percent={transfer.percent}
                />
            )}
        </StatusScreen>
    );
};

export default RestoreScreen;
