import { useTranslation } from 'react-i18next';

import Avatar from '../components/Avatar';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import RingRow from '../components/settings/RingRow';
import SignOutSheet from '../components/SignOutSheet';
import { useAccount } from '../src/hooks/useSession';
import { useSheet } from '../src/hooks/useSheet';

const SettingsScreen = () => {
    const { t } = useTranslation();
    const account = useAccount();
    const signOutSheet = useSheet();

    return (
        <Screen header={<ScreenHeader title={t('settings.title')} />}>
            <RowGroup>
                <ListRow
                    leading={<Avatar name={account.displayName} size={48} color="brand" />}
                    title={account.displayName}
                    subtitle={account.email}
                />
            </RowGroup>
            {account.role === 'member' && (
                <RowGroup>
                    <RingRow />
                </RowGroup>
            )}
            <RowGroup label={t('settings.account')}>
                <ListRow
                    icon="logout"
                    title={t('auth.signOut.action')}
                    onPress={signOutSheet.open}
                />
            </RowGroup>
            <SignOutSheet {...signOutSheet.props} />
        </Screen>
    );
};

export default SettingsScreen;
