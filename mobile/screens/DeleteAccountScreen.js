import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import ListRow from '../components/ListRow';
import OfflineBanner from '../components/OfflineBanner';
import PageTitle from '../components/PageTitle';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ToggleRow from '../components/ToggleRow';
import TopicList from '../components/TopicList';
import { useIsOnline } from '../src/hooks/useIsOnline';
import { useServiceMutation } from '../src/hooks/useService';
import { useAccount } from '../src/hooks/useSession';
import { useSheet } from '../src/hooks/useSheet';
import { useToast } from '../src/hooks/useToast';
import { deleteAccount } from '../src/services/deletion';

const SERVER_TOPIC = { name: 'server', icon: 'cloud-remove-outline', color: 'danger' };

const TOPICS = {
    member: [SERVER_TOPIC, { name: 'subscription', icon: 'credit-card-outline', color: 'warning' }],
    trainer: [SERVER_TOPIC, { name: 'clients', icon: 'account-group-outline', color: 'warning' }],
};

const DeleteAccountScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { email, role } = useAccount();
    const isOnline = useIsOnline();
    const showToast = useToast();
    const confirmSheet = useSheet();
    const [deletesLocalData, setDeletesLocalData] = useState(true);
    const deletion = useServiceMutation(deleteAccount, {
        onSuccess: () => showToast(t('settings.deleteAccount.done')),
    });

    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <Button
                    variant="danger"
                    title={t('settings.deleteAccount.submit')}
                    isDisabled={!isOnline}
                    isLoading={deletion.isPending}
                    onPress={confirmSheet.open}
                />
            }
        >
            <PageTitle title={t('settings.deleteAccount.title')} text={email} />
            <OfflineBanner text={t('auth.offline')} />
            <TopicList textKey="settings.deleteAccount.topics" topics={TOPICS[role]} />
            <RowGroup>
                <ListRow
                    icon="export-variant"
                    title={t('settings.deleteAccount.exportFirst')}
                    subtitle={t('settings.deleteAccount.exportHint')}
                    onPress={() => navigation.navigate('Export')}
                />
                <ToggleRow
                    icon="cellphone-remove"
                    title={t('settings.deleteAccount.deleteLocal')}
                    isOn={deletesLocalData}
                    onChange={setDeletesLocalData}
                />
            </RowGroup>
            <ConfirmSheet
                title={t('settings.deleteAccount.confirmTitle')}
                text={t('settings.deleteAccount.confirmText', { email })}
                confirmTitle={t('settings.deleteAccount.confirm')}
                isDestructive
                onConfirm={() => deletion.mutate({ deletesLocalData })}
                {...confirmSheet.props}
            />
        </Screen>
    );
};

export default DeleteAccountScreen;
